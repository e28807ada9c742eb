import { grantPremium } from '@bringsel/server/src/billing/entitlements';
import type { Sample } from './sample';

/** The whole team has Premium. The solo login stays on the free tier, to try the paywall. */
export async function seedPremium({ context, records, members }: Sample) {
  for (const { id } of members) await grantPremium({ ...context, db: records.db }, id);
}
