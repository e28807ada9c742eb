import { OPERATOR_GRANT, type Entitlement } from '@bringsel/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { Button, Column, Notice, Text } from '../ui';
import { FeatureList } from './feature-list';
import { PremiumHeading } from './premium-heading';

/** A phone opens these in its store app. */
const SUBSCRIPTION_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

export function SubscriptionStatus({ source, plan, expiresAt, renewal }: Entitlement) {
  const { t } = useTranslation();
  const format = useFormat();
  const terms = joinParts(
    source === OPERATOR_GRANT && t('billing.granted'),
    plan && t(`billing.plans.${plan}.name`),
    expiresAt !== null && t(`billing.status.${renewal}`, { date: format.date(expiresAt) }),
  );
  return (
    <Column gap="lg">
      <PremiumHeading title={t('billing.active')} text={terms} />
      {renewal === 'overdue' && <Notice tone="caution" text={t('billing.overdue')} />}
      <FeatureList />
      <ManageInStoreButton source={source} />
      {expiresAt !== null && (
        <Text variant="note" tone="muted">
          {t('billing.afterExpiry')}
        </Text>
      )}
    </Column>
  );
}

export function ManageInStoreButton({ source }: Pick<Entitlement, 'source'>) {
  const { t } = useTranslation();
  if (source !== 'apple' && source !== 'google') return null;
  return (
    <Button
      kind="plain"
      icon={ExternalLink}
      label={t(`billing.manageIn.${source}`)}
      onPress={() => Linking.openURL(SUBSCRIPTION_PAGES[source])}
    />
  );
}
