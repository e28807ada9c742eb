import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { usePremium } from '../../lib/billing';
import { Tag } from '../ui';

/** Marks a control that would open the paywall. Those who have Premium see nothing. */
export function PremiumTag() {
  const { t } = useTranslation();
  return usePremium() ? null : <Tag tone="accent" icon={Sparkles} label={t('billing.premium')} />;
}
