import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePremium } from '../../lib/billing';
import { closePaywall, usePaywallRequest } from '../../lib/billing/gate';
import { Sheet } from '../ui';
import { Paywall } from './paywall';

/** Shows the paywall that `requirePremium` asks for. Premium from anywhere, such as another device, closes it. */
export function PaywallHost() {
  const { t } = useTranslation();
  const { request } = usePaywallRequest();
  const premium = usePremium();
  const pathname = usePathname();

  useEffect(() => {
    if (request && premium) closePaywall(true);
  }, [request, premium]);
  useEffect(() => () => closePaywall(false), [pathname]);

  if (!request) return null;
  return (
    <Sheet title={t('billing.title')} onClose={() => closePaywall(false)}>
      <Paywall feature={request.feature} />
    </Sheet>
  );
}
