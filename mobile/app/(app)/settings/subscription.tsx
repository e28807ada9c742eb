import { useTranslation } from 'react-i18next';
import { Paywall } from '../../../src/components/billing/paywall';
import { SubscriptionStatus } from '../../../src/components/billing/subscription-status';
import { Card, Loaded, Screen } from '../../../src/components/ui';
import { useEntitlement, usePremium } from '../../../src/lib/billing/hooks';

export default function SubscriptionScreen() {
  const { t } = useTranslation();
  const premium = usePremium();
  return (
    <Screen title={t('billing.subscription')} parent="/settings">
      <Loaded query={useEntitlement()}>
        {(entitlement) => <Card>{premium ? <SubscriptionStatus {...entitlement} /> : <Paywall />}</Card>}
      </Loaded>
    </Screen>
  );
}
