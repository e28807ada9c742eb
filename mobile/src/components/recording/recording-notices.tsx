import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useRecorderState, useRecording } from '../../lib/recording';
import { describeSaveProblem } from '../../lib/recording/describe-problem';
import { locationAccess } from '../../lib/recording/location-access';
import { useLocationPrompt } from '../../lib/recording/location-prompts';
import type { Feed } from '../../lib/recording/recording';
import { Inline, Notice, Row, RowGroup, Tag } from '../ui';
import { useLocationBlocked } from './use-location-blocked';

function SettingsNotice(words: { title?: string; text: string }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      {...words}
      action={{ label: t('recording.openSettings'), onPress: locationAccess.openSettings }}
    />
  );
}

function SourceNotice({ feed }: { feed: Feed }) {
  const { t } = useTranslation();
  const warning = useRecorderState((state) => state[feed].warning);
  // These two come and go, and show in the tracker's row.
  if (!warning || warning === 'reconnecting' || warning === 'offline') return null;
  const text = t(`recording.warnings.${warning}`);
  if (warning === 'bluetoothOff') return <Notice tone="caution" text={text} />;
  if (warning === 'foregroundOnly') {
    // The user may have chosen this, so it stays small enough to live with.
    return (
      <RowGroup>
        <Row
          icon={CircleAlert}
          tone="caution"
          title={t('recording.keepOnScreen')}
          subtitle={text}
          onPress={locationAccess.openSettings}
        />
      </RowGroup>
    );
  }
  if (warning !== 'pageMustStayOpen') return <SettingsNotice text={text} />;
  return (
    <Inline>
      <Tag tone="caution" label={text} />
    </Inline>
  );
}

export function RecordingNotices() {
  const { t } = useTranslation();
  const isIdle = !useRecording();
  const problem = useRecorderState((state) => state.problem);
  const isExplained = useLocationPrompt(({ prompt }) => !!prompt);
  const { data: blocked } = useLocationBlocked();
  if (problem)
    return <Notice tone="danger" title={t('recording.notSaving')} text={describeSaveProblem(problem)} />;
  if (isIdle && blocked && !isExplained) {
    return (
      <SettingsNotice
        title={t('recording.prompts.locationDenied.title')}
        text={t('recording.prompts.locationDenied.text')}
      />
    );
  }
  return (
    <>
      <SourceNotice feed="phone" />
      <SourceNotice feed="tracker" />
    </>
  );
}
