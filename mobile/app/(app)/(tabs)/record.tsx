import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MapLayout } from '../../../src/components/map';
import { useRunPositionPreview } from '../../../src/components/recording/position-preview';
import { ReceptionTag } from '../../../src/components/recording/reception-tag';
import { RecordingMap } from '../../../src/components/recording/recording-map';
import { RecordingNotices } from '../../../src/components/recording/recording-notices';
import { RunningPanel } from '../../../src/components/recording/running-panel';
import { SetupPanel } from '../../../src/components/recording/setup-panel';
import { StateTag } from '../../../src/components/recording/state-tag';
import { Screen } from '../../../src/components/ui';
import { useRecord } from '../../../src/lib/db/hooks';
import { useRecording } from '../../../src/lib/recording';

/** Enough for Stop to show on a small phone, below the tracker's row and the marks. */
const RUNNING_SHARE = 0.74;
const SETUP_SHARE = 0.62;

export default function RecordScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ trailId?: string }>();
  const recording = useRecording();
  const trail = useRecord('track', recording ? recording.trailId : params.trailId).data ?? null;
  useRunPositionPreview();
  return (
    <Screen
      title={t('nav.record')}
      layout="fill"
      actions={recording ? <StateTag state={recording.state} /> : <ReceptionTag />}
    >
      <MapLayout
        label={t('recording.controls')}
        map={useIsFocused() && <RecordingMap recording={recording} trail={trail} />}
        top={<RecordingNotices />}
        maxShare={recording ? RUNNING_SHARE : SETUP_SHARE}
      >
        {recording ? <RunningPanel recording={recording} trail={trail} /> : <SetupPanel trail={trail} />}
      </MapLayout>
    </Screen>
  );
}
