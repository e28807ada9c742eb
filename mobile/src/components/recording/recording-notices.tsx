import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useRecorderState, useRecording } from '../../lib/recording';
import { describeSaveProblem } from '../../lib/recording/describe-problem';
import { locationAccess } from '../../lib/recording/location-access';
import { explain, useLocationPrompt } from '../../lib/recording/location-prompts';
import type { SourceWarning } from '../../lib/recording/position-source';
import { Inline, Notice, Row, RowGroup, Tag } from '../ui';
import { usePositionPreview } from './position-preview';
import { useLocationBlocked } from './use-location-blocked';

function SettingsNotice({ about, ...words }: { about: SourceWarning; title?: string; text: string }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      {...words}
      action={{ label: t('recording.openSettings'), onPress: () => locationAccess.openSettings(about) }}
    />
  );
}

function SourceNotice({ warning }: { warning: SourceWarning | null }) {
  const { t } = useTranslation();
  // These two come and go, and show in the tracker's row.
  if (!warning || warning === 'reconnecting' || warning === 'offline') return null;
  const text = t(`recording.warnings.${warning}`);
  switch (warning) {
    case 'bluetoothOff':
      return <Notice tone="caution" text={text} />;
    case 'pageMustStayOpen':
      return (
        <Inline>
          <Tag tone="caution" label={text} />
        </Inline>
      );
    // The user may have chosen these, so they stay small enough to live with.
    case 'foregroundOnly':
    case 'batteryOptimised':
    case 'batterySaver':
      return (
        <RowGroup>
          <Row
            icon={CircleAlert}
            tone="caution"
            title={t(warning === 'foregroundOnly' ? 'recording.keepOnScreen' : 'recording.mayLeaveGaps')}
            subtitle={text}
            onPress={() =>
              warning === 'batteryOptimised' ? void explain(warning) : locationAccess.openSettings(warning)
            }
          />
        </RowGroup>
      );
    default:
      return <SettingsNotice about={warning} text={text} />;
  }
}

function NoticesBeforeStart() {
  const { t } = useTranslation();
  const warning = usePositionPreview((preview) => preview.warning);
  const isExplained = useLocationPrompt(({ prompt }) => !!prompt);
  const obstacle = useLocationBlocked().data ? 'locationDenied' : warning === 'locationOff' && warning;
  // Start will ask for a permission that is missing but not blocked.
  if (!obstacle) return warning !== 'locationDenied' && <SourceNotice warning={warning} />;
  if (isExplained) return null;
  return (
    <SettingsNotice
      about={obstacle}
      title={t(`recording.prompts.${obstacle}.title`)}
      text={t(`recording.prompts.${obstacle}.text`)}
    />
  );
}

const isAboutPower = (warning: SourceWarning | null) =>
  warning === 'batteryOptimised' || warning === 'batterySaver';

/** It showed before Start, so during the recording it leaves the map free. */
export function PowerNotice() {
  const warning = useRecorderState(({ phone }) => phone.warning);
  return isAboutPower(warning) && <SourceNotice warning={warning} />;
}

export function RecordingNotices() {
  const { t } = useTranslation();
  const isIdle = !useRecording();
  const problem = useRecorderState((state) => state.problem);
  const phoneWarning = useRecorderState(({ phone }) => phone.warning);
  const trackerWarning = useRecorderState(({ tracker }) => tracker.warning);
  if (problem)
    return <Notice tone="danger" title={t('recording.notSaving')} text={describeSaveProblem(problem)} />;
  if (isIdle) return <NoticesBeforeStart />;
  return (
    <>
      {!isAboutPower(phoneWarning) && <SourceNotice warning={phoneWarning} />}
      <SourceNotice warning={trackerWarning} />
    </>
  );
}
