import type { Track } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useRecording } from '../../lib/recording';
import { useSession } from '../../lib/session/hooks';
import { finishFromAfar, hasFallenSilent, lastHeardOf } from '../../lib/tracks/unfinished';
import { useFormat } from '../../lib/use-format';
import { useNow } from '../../lib/use-now';
import { StateTag } from '../recording/state-tag';
import { Notice, Tag } from '../ui';

/** Only the recording device knows the state for sure. */
function useStateOf(track: Track) {
  const recording = useRecording();
  const now = useNow();
  if (recording?.tracks.some(({ id }) => id === track.id)) return recording.state;
  return hasFallenSilent(track, now) ? 'silent' : 'running';
}

export function UnfinishedTag({ track }: { track: Track }) {
  const { t } = useTranslation();
  const state = useStateOf(track);
  return state === 'silent' ? (
    <Tag tone="caution" label={t('tracks.unfinished')} />
  ) : (
    <StateTag state={state} />
  );
}

export function SilenceNotice({ track, mine }: { track: Track; mine: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  if (useStateOf(track) !== 'silent') return null;
  return (
    <Notice
      tone="caution"
      title={t('tracks.silentSince', { when: format.dateAndTime(lastHeardOf(track)) })}
      text={t(mine ? 'tracks.silentMine' : 'tracks.silent')}
      action={mine ? { label: t('tracks.finish'), onPress: () => finishFromAfar(session, track) } : undefined}
    />
  );
}
