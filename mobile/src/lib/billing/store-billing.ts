import { planOfProduct, Refusal, type Entitlement } from '@bringsel/core';
import { finishTransaction, purchaseUpdatedListener, type Purchase } from 'expo-iap';
import { Platform } from 'react-native';
import type { Services } from '../../services';
import { reportFault } from '../crash-reports';
import { confirmPurchase, fetchEntitlement, fetchShop } from './billing-api';
import { buyerOf, buyInStore, ownedPurchases, storeOffers } from './phone-store';

export const createStoreBilling: Services['createBilling'] = ({ api, userId }) => {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  let buying = false;

  /** A purchase is finished only after the server has it. Until then the store keeps offering it. */
  async function redeem(purchase: Purchase): Promise<Entitlement> {
    if (purchase.purchaseState === 'pending' || !purchase.purchaseToken) {
      throw new Refusal('purchase_pending', 'The store is still waiting for the payment.');
    }
    const entitlement = await confirmPurchase(api, { store, receipt: purchase.purchaseToken });
    await finishTransaction({ purchase, isConsumable: false }).catch(reportFault);
    return entitlement;
  }

  async function redeemAll(purchases: Purchase[]): Promise<Entitlement | undefined> {
    let entitlement;
    for (const purchase of purchases) entitlement = await redeem(purchase);
    return entitlement;
  }

  /** The connection can break between paying and telling the server. */
  async function redeemUnreported() {
    if (buying || !(await fetchShop(api)).stores.includes(store)) return;
    return redeemAll((await ownedPurchases()).filter((purchase) => buyerOf(purchase) === userId));
  }

  // Renewals, and payments that were approved later, arrive unasked.
  const updates = purchaseUpdatedListener((purchase) => {
    if (buying || !planOfProduct(purchase.productId) || buyerOf(purchase) !== userId) return;
    redeem(purchase).catch(reportFault);
  });

  return {
    store,
    getOffers: storeOffers,
    close: () => updates.remove(),

    async getEntitlement() {
      const entitlement = await fetchEntitlement(api);
      return entitlement.premium
        ? entitlement
        : ((await redeemUnreported().catch(reportFault)) ?? entitlement);
    },

    async purchase(plan) {
      buying = true;
      try {
        return await redeem(await buyInStore(plan, userId));
      } finally {
        buying = false;
      }
    },

    restore: async () => (await redeemAll(await ownedPurchases({ afresh: true }))) ?? fetchEntitlement(api),
  };
};
