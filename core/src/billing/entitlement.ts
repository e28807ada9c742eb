import { z } from 'zod';
import { PREMIUM_PLANS } from './shop';

export const ENTITLEMENT_CHANGED = 'entitlement.changed';

/** The `source` of Premium that was not bought in a store. */
export const OPERATOR_GRANT = 'operator';

/** `overdue` is the store's grace period: the payment failed, and the store is still trying. */
export const RENEWALS = ['automatic', 'overdue', 'none'] as const;
export type Renewal = (typeof RENEWALS)[number];

/** How long a device without a connection trusts that a subscription has renewed. */
const OFFLINE_RENEWAL_TRUST_MS = 30 * 86_400_000;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.number().nullable(),
  source: z.string().nullable().describe('`apple`, `google` or `operator`.'),
  plan: z.enum(PREMIUM_PLANS).nullable(),
  renewal: z.enum(RENEWALS),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_TIER: Entitlement = {
  premium: false,
  expiresAt: null,
  source: null,
  plan: null,
  renewal: 'none',
};

/** Whether what the server last said still holds. A renewal date that passes in the forest locks nothing. */
export function stillPremium({ premium, expiresAt, renewal }: Entitlement, now: number): boolean {
  const trustMs = renewal === 'automatic' ? OFFLINE_RENEWAL_TRUST_MS : 0;
  return premium && (expiresAt === null || now < expiresAt + trustMs);
}
