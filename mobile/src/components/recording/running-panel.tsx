import { isAccurate, isHiddenTrail, type Track } from '@bringsel/core';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { feelTap } from '../../lib/haptics';
import { useSharing } from '../../lib/missions/use-sharing';
import { resumeRecording, useRecorder, useRecorderState, type Recording } from '../../lib/recording';
import { currentAccuracy } from '../../lib/recording/recording';
import { useRecordingSeconds } from '../../lib/recording/use-recording-seconds';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { useRevealTrail } from '../trails/use-reveal-trail';
import { Button, confirm, Figures, IconButton, Inline, Row, RowGroup, showError } from '../ui';
import { finishRecording } from './finished-sheet';
import { MarkButtons } from './mark-buttons';
import { PowerNotice } from './recording-notices';
import { TrackerBearingRow } from './tracker-bearing-row';
import { TrailRow } from './trail-row';
import { useServerWrittenTrack } from './use-server-written-track';

function LiveFigures({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();
  const seconds = useRecordingSeconds() ?? 0;
  const distanceM = useRecorderState((state) => state[recording.tracks[0].feed].distanceM);
  const fix = useRecorderState(({ phone, tracker }) =>
    tracker.fix?.acc && recording.tracks.length === 1 ? tracker.fix : phone.fix,
  );
  const fromServer = useServerWrittenTrack(recording);
  const acc = currentAccuracy(fix, store.now());
  return (
    <Figures
      large
      figures={[
        { label: t('recording.time'), value: format.stopwatch(seconds) },
        { label: t('recording.distance'), value: format.distance(fromServer?.distanceM ?? distanceM) },
        {
          label: t(acc === null ? 'recording.noFix' : 'recording.accuracy'),
          value: acc === null ? '–' : `±${format.distance(acc)}`,
          tone: acc !== null && isAccurate({ acc }) ? 'ink' : 'caution',
        },
      ]}
    />
  );
}

export function RunningPanel({ recording, trail }: { recording: Recording; trail: Track | null }) {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const reveal = useRevealTrail();
  const sharing = useSharing();
  const isRunning = recording.state === 'running';

  // Not awaited: the button would ignore the next press until the disk has caught up.
  function toggle() {
    feelTap();
    (isRunning ? recorder.pause() : resumeRecording()).catch(showError);
  }

  // A press in a pocket only opens the question, and nearly any further one closes it.
  async function stop() {
    const sure = await confirm({
      title: t('recording.stopTitle'),
      text: isRunning ? t('recording.stopText') : undefined,
      confirmLabel: t('recording.stopConfirm'),
      cancelLabel: t(isRunning ? 'recording.stopCancel' : 'common.cancel'),
    });
    if (sure) await finishRecording();
  }

  return (
    <>
      <LiveFigures recording={recording} />
      {recording.tracker && (
        <RowGroup>
          <TrackerBearingRow tracker={recording.tracker} dogId={recording.tracks[0].dogId} />
        </RowGroup>
      )}
      <MarkButtons role={recording.tracks[0].role} />
      <Inline>
        <Button
          large
          kind={isRunning ? 'plain' : 'accent'}
          icon={isRunning ? Pause : Play}
          label={t(isRunning ? 'recording.pause' : 'recording.resume')}
          onPress={toggle}
          style={styles.half}
        />
        <Button large icon={Square} label={t('recording.stop')} onPress={stop} style={styles.half} />
      </Inline>
      <PowerNotice />
      {!!(trail || sharing) && (
        <RowGroup>
          {sharing && (
            <Row
              icon={Radio}
              tone="good"
              title={t('searching.sharing')}
              onPress={() => router.push(`/missions/${sharing.missionId}`)}
            />
          )}
          {trail && (
            <TrailRow
              trail={trail}
              action={
                isHiddenTrail(trail) && (
                  <IconButton icon={Eye} label={t('recording.reveal')} onPress={() => reveal(trail)} />
                )
              }
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
