import { router, usePathname } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { endSharing } from '../../../lib/missions/sharing';
import { useSharing } from '../../../lib/missions/use-sharing';
import { resumeRecording, useRecording } from '../../../lib/recording';
import { useIsLive, useSession } from '../../../lib/session/hooks';
import { ButtonPair } from '../../planner/editor/button-pair';
import { Notice, showToast } from '../../ui';

/** Shows for as long as this device shares its position. */
export function SharingNotice() {
  const { t } = useTranslation();
  const { store } = useSession();
  const sharing = useSharing();
  const isLive = useIsLive();
  const interrupted = useRecording()?.state === 'interrupted';
  const onMission = usePathname().startsWith('/missions');
  if (!sharing) return null;

  const stop = {
    label: t('searching.stopSharing'),
    onPress: () => store.transact(endSharing).then(() => showToast(t('searching.recordingGoesOn'))),
  };
  if (interrupted) {
    return (
      <Notice tone="danger" title={t('searching.notSharing')} text={t('searching.interrupted')}>
        <ButtonPair other={stop} main={{ label: t('searching.goOn'), onPress: resumeRecording }} />
      </Notice>
    );
  }
  const [label, href] = onMission
    ? [t('searching.toRecording'), '/record']
    : [t('missions.open'), `/missions/${sharing.missionId}`];
  return (
    <Notice
      tone="good"
      icon={Radio}
      title={t('searching.sharing')}
      text={t(isLive ? 'searching.sharingHint' : 'searching.sharingOffline')}
    >
      <ButtonPair other={stop} main={{ kind: 'plain', label, onPress: () => router.navigate(href) }} />
    </Notice>
  );
}
