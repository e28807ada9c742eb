import { Refusal, type PremiumPlan, type Shop } from '@bringsel/core';
import { useMutation } from '@tanstack/react-query';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Offer } from '../../lib/billing/billing';
import { buyPremium, restorePremium } from '../../lib/billing/entitlement';
import { useShop } from '../../lib/billing/hooks';
import { reportFault } from '../../lib/crash-reports';
import { describeError } from '../../lib/describe-error';
import { useAccount, useSession } from '../../lib/session/hooks';
import { Button, Column, Inline, Notice, showToast, SkeletonRows, Text } from '../ui';
import { PlanChoice } from './plan-choice';

/** Nothing went wrong, so these are not shown in red. */
const CALM_OUTCOMES = ['purchase_cancelled', 'purchase_pending', 'no_subscription'];

export function Checkout() {
  const { t } = useTranslation();
  const { data: shop, error, refetch } = useShop();
  if (shop && shop.offers?.length !== 0) return <ShopCounter {...shop} />;
  if (!shop && !error) return <SkeletonRows />;
  return (
    <Notice
      tone="caution"
      title={t('billing.noPrices')}
      text={error ? describeError(error) : t('errors.store_unavailable')}
      action={{ label: t('common.retry'), onPress: () => refetch() }}
    />
  );
}

function ShopCounter({ offers, stores, termsUrl, privacyUrl }: Shop & { offers: Offer[] | null }) {
  const { t } = useTranslation();
  const session = useSession();
  const { email } = useAccount();
  const [plan, setPlan] = useState<PremiumPlan | undefined>(offers?.[0]?.plan);
  const { mutateAsync, error, isPending } = useMutation({
    mutationFn: (bought: PremiumPlan | null) =>
      bought ? buyPremium(session, bought) : restorePremium(session),
    onSuccess: () => showToast(t('billing.unlocked')),
  });
  const attempt = (bought: PremiumPlan | null) => !isPending && mutateAsync(bought).catch(reportFault);
  const isCalm = error instanceof Refusal && CALM_OUTCOMES.includes(error.code);

  return (
    <Column gap="md">
      {offers && <PlanChoice offers={offers} value={plan} onChange={setPlan} />}
      {!offers && stores.length > 0 && (
        <Notice icon={Smartphone} title={t('billing.onPhone')} text={t('billing.onPhoneHint', { email })} />
      )}
      {stores.length === 0 && (
        <Notice
          icon={Server}
          title={t('billing.fromOperator')}
          text={t('billing.fromOperatorHint', { email })}
        />
      )}
      {error && <Notice tone={isCalm ? 'caution' : 'danger'} text={describeError(error)} />}
      <Column gap="xs">
        {plan && <Button label={t('billing.subscribe')} onPress={() => attempt(plan)} />}
        <Button
          kind={offers ? 'quiet' : 'plain'}
          label={t('billing.restore')}
          onPress={() => attempt(null)}
        />
        {offers && (
          <Text variant="note" tone="muted" centered>
            {t('billing.smallPrint')}
          </Text>
        )}
        <Inline justify="center" gap="none" wrap>
          {!!termsUrl && (
            <Button kind="quiet" label={t('billing.terms')} onPress={() => Linking.openURL(termsUrl)} />
          )}
          {!!privacyUrl && (
            <Button kind="quiet" label={t('billing.privacy')} onPress={() => Linking.openURL(privacyUrl)} />
          )}
        </Inline>
      </Column>
    </Column>
  );
}
