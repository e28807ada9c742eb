import type { PremiumFeature } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { Column } from '../ui';
import { Checkout } from './checkout';
import { FEATURE_ICONS, FeatureList } from './feature-list';
import { PremiumHeading } from './premium-heading';

/** `feature` is what the user was about to do. */
export function Paywall({ feature }: { feature?: PremiumFeature }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {feature ? (
        <PremiumHeading
          icon={FEATURE_ICONS[feature]}
          title={t(`billing.features.${feature}.needed`)}
          text={t(`billing.features.${feature}.benefit`)}
        />
      ) : (
        <PremiumHeading title={t('billing.onFreeTier')} text={t('billing.staysFree')} />
      )}
      <FeatureList except={feature} />
      <Checkout />
    </Column>
  );
}
