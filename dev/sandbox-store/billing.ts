import { Refusal } from '@bringsel/core';
import { confirm } from '@bringsel/mobile/src/components/ui';
import { confirmPurchase, fetchEntitlement } from '@bringsel/mobile/src/lib/billing/billing-api';
import type { Services } from '@bringsel/mobile/src/services';

const store = 'sandbox';

/** A dialog plays the store's payment sheet, so that buying, cancelling and a declined card can all be tried. */
export const createSandboxBilling: Services['createBilling'] = ({ api, userId }) => ({
  store,
  getOffers: async () => [
    { plan: 'yearly', price: '€39.99' },
    { plan: 'monthly', price: '€4.49' },
  ],
  getEntitlement: () => fetchEntitlement(api),
  restore: () => fetchEntitlement(api),

  async purchase(plan) {
    let refusal = 'purchase_cancelled';
    const paid = await confirm({
      title: 'Sandbox store',
      text: `Bringsel Premium, ${plan}. No money changes hands.`,
      confirmLabel: 'Pay',
      alternative: { label: 'Decline the card', onPress: () => (refusal = 'purchase_refused') },
    });
    if (!paid) throw new Refusal(refusal, 'Nothing was bought.');
    return confirmPurchase(api, { store, receipt: `${userId}/${plan}` });
  },
});
