import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsLive } from '../../lib/session/hooks';
import { Notice } from '../ui';

/** Goes above what a live screen last knew. */
export function LiveNotice() {
  const { t } = useTranslation();
  return !useIsLive() && <Notice tone="caution" icon={CloudOff} title={t('common.liveNeedsConnection')} />;
}
