import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../lib/describe-error';
import { useProgress } from '../../lib/maps/progress';
import type { StoredMap } from '../../lib/maps/stored-maps';
import { useIsLive } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { Column, ProgressBar, Tag, Text } from '../ui';

const TONES = { queued: 'caution', downloading: 'accent', ready: 'good', failed: 'danger' } as const;

export const isUnderWay = ({ status }: StoredMap) => status === 'queued' || status === 'downloading';

export function MapStateTag({ map: { status } }: { map: StoredMap }) {
  const { t } = useTranslation();
  return status !== 'removed' && <Tag label={t(`offlineMaps.states.${status}`)} tone={TONES[status]} />;
}

/** Keeps the screen on, since a phone that locks stops the work. */
export function WorkingBar({ mapId, label }: { mapId: string; label: string }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <ProgressBar share={useProgress((shares) => shares[mapId] ?? 0)} label={label} />;
}

/** How far a download has come, or why it failed. */
export function MapProgress({ map }: { map: StoredMap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const connected = useIsLive();
  const share = useProgress((shares) => shares[map.id] ?? 0);
  if (map.status === 'failed') {
    return (
      <Text variant="note" tone="danger">
        {describeError(map.refusal)}
      </Text>
    );
  }
  if (!isUnderWay(map)) return null;
  return (
    <Column gap="xs">
      {map.status === 'downloading' && (
        <WorkingBar mapId={map.id} label={t('offlineMaps.states.downloading')} />
      )}
      <Text variant="note" tone="muted" tabular>
        {map.status === 'queued' && !connected
          ? t('offlineMaps.waitsForConnection')
          : t('offlineMaps.received', {
              part: format.bytes(share * map.sizeBytes),
              whole: format.bytes(map.sizeBytes),
            })}
      </Text>
    </Column>
  );
}
