import { planOfProduct, PREMIUM_PLANS, productIdOf, Refusal, type PremiumPlan } from '@bringsel/core';
import {
  ErrorCode,
  fetchProducts,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import type { ProductSubscription, Purchase, PurchaseAndroid, PurchaseIOS } from 'expo-iap';

const REFUSAL_BY_STORE_CODE: Record<string, string> = {
  [ErrorCode.UserCancelled]: 'purchase_cancelled',
  [ErrorCode.DeferredPayment]: 'purchase_pending',
  [ErrorCode.Pending]: 'purchase_pending',
  [ErrorCode.AlreadyOwned]: 'purchase_already_owned',
  [ErrorCode.NetworkError]: 'store_unavailable',
};

/** Connecting again is harmless, and mends a connection that Google Play has dropped. */
async function inStore<Result>(work: () => Promise<Result>, otherFailures = 'store_unavailable') {
  try {
    await initConnection();
    return await work();
  } catch (error) {
    const { code = '', message } = error as Error & { code?: string };
    throw new Refusal(REFUSAL_BY_STORE_CODE[code] ?? otherFailures, message);
  }
}

/** The account that a purchase was made for. iOS writes the id in capitals. */
export const buyerOf = (purchase: Purchase) =>
  (
    (purchase as PurchaseIOS).appAccountToken ?? (purchase as PurchaseAndroid).obfuscatedAccountIdAndroid
  )?.toLowerCase();

/** Google lists promotions beside the base plan, which is the offer with a single price. */
function basePlanOf(product: ProductSubscription) {
  if (product.platform !== 'android') return undefined;
  return product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

export async function storeOffers() {
  const skus = PREMIUM_PLANS.map(productIdOf);
  const products = (await inStore(() => fetchProducts({ skus, type: 'subs' }))) as
    ProductSubscription[] | null;
  return PREMIUM_PLANS.flatMap((plan) => {
    const product = products?.find(({ id }) => id === productIdOf(plan));
    if (!product) return [];
    const basePlan = basePlanOf(product);
    return { plan, price: (basePlan ?? product).displayPrice, offerToken: basePlan?.offerTokenAndroid };
  });
}

/** `afresh` syncs with the store first, for which iOS asks the user to sign in. */
export const ownedPurchases = ({ afresh = false } = {}) =>
  inStore(async () => {
    if (afresh) await restorePurchases();
    return (await getAvailablePurchases()).filter(({ productId }) => planOfProduct(productId));
  });

/** Shows the store's payment sheet. */
export async function buyInStore(plan: PremiumPlan, userId: string): Promise<Purchase> {
  const sku = productIdOf(plan);
  const offerToken = (await storeOffers()).find((offer) => offer.plan === plan)?.offerToken;
  const request = {
    apple: { sku, appAccountToken: userId },
    google: {
      skus: [sku],
      obfuscatedAccountId: userId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : undefined,
    },
  };

  const listeners: { remove(): void }[] = [];
  const outcome = () =>
    new Promise<Purchase>((resolve, reject) => {
      const take = (purchase: Purchase | null) => purchase?.productId === sku && resolve(purchase);
      listeners.push(purchaseUpdatedListener(take), purchaseErrorListener(reject));
      // iOS sends no event for a transaction that it has delivered before, and only returns it.
      requestPurchase({ type: 'subs', request }).then((returned) => [returned].flat().forEach(take), reject);
    });
  return inStore(outcome, 'purchase_refused').finally(() =>
    listeners.forEach((listener) => listener.remove()),
  );
}
