import type { PremiumFeature } from '@bringsel/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement, usePremium } from '../../lib/billing/hooks';
import { Card, Loaded, Screen, type ScreenProps } from '../ui';
import { Paywall } from './paywall';

type Props = Pick<ScreenProps, 'parent'> & { feature: PremiumFeature; children: ReactNode };

/** Goes around a whole screen. A free user gets the paywall in its place, at the same address. */
export function PremiumGate({ feature, parent, children }: Props) {
  const { t } = useTranslation();
  const entitlement = useEntitlement();
  if (usePremium()) return children;
  return (
    <Screen title={t('billing.title')} parent={parent}>
      <Loaded query={entitlement}>
        {() => (
          <Card>
            <Paywall feature={feature} />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
