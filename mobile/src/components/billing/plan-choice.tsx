import type { PremiumPlan } from '@bringsel/core';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import type { Offer } from '../../lib/billing/billing';
import { corner, size, space, themedStyles, useTheme } from '../../theme';
import { Inline, Text, Touchable } from '../ui';

type Props = { offers: Offer[]; value: PremiumPlan | undefined; onChange(plan: PremiumPlan): void };

export function PlanChoice({ offers, value, onChange }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  return (
    <Inline role="radiogroup" aria-label={t('billing.plan')} align="stretch">
      {offers.map(({ plan, price }) => {
        const chosen = plan === value;
        const Mark = chosen ? CircleCheck : Circle;
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={chosen}
            filled={chosen}
            onPress={() => onChange(plan)}
            style={[styles.plan, chosen && styles.chosen]}
          >
            <Inline>
              <Text variant="label" grow>
                {t(`billing.plans.${plan}.name`)}
              </Text>
              <Mark size={size.icon} color={chosen ? color.accent : color.outline} />
            </Inline>
            <Text variant="heading">{price}</Text>
            <Text variant="note" tone="muted">
              {t(`billing.plans.${plan}.period`)}
            </Text>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles((color) => ({
  plan: {
    flex: 1,
    gap: space.hair,
    padding: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: color.outline,
  },
  chosen: { borderColor: color.accent, backgroundColor: color.selection },
}));
