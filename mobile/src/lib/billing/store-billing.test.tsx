import { FREE_TIER, Refusal } from '@bringsel/core';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createStoreBilling } from './store-billing';

const userId = '5f0c2a54-7b1e-4c3d-9a8f-0e1d2c3b4a59';
const store = Platform.select({ ios: 'apple', android: 'google' });
const PREMIUM = { premium: true, expiresAt: 2e12, source: store, plan: 'monthly', renewal: 'automatic' };

const purchaseBy = (buyerId, fields = {}) => ({
  productId: 'premium_monthly',
  purchaseState: 'purchased',
  purchaseToken: 'receipt',
  ...Platform.select({
    ios: { appAccountToken: buyerId.toUpperCase() },
    android: { obfuscatedAccountIdAndroid: buyerId },
  }),
  ...fields,
});

const googleOffer = (offerTokenAndroid, ...prices) => ({
  offerTokenAndroid,
  displayPrice: prices[0],
  pricingPhasesAndroid: { pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice })) },
});

const product = Platform.select({
  ios: { id: 'premium_monthly', platform: 'ios', displayPrice: '4,49 €' },
  android: {
    id: 'premium_monthly',
    platform: 'android',
    displayPrice: 'Free',
    subscriptionOffers: [googleOffer('trial', 'Free', '4,49 €'), googleOffer('base', '4,49 €')],
  },
});

function emitterFor(addListener) {
  const listeners = new Set();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return async (event) => listeners.forEach((listener) => listener(event));
}

let api, billing, deliver, fail;
beforeEach(() => {
  jest.clearAllMocks();
  deliver = emitterFor(iap.purchaseUpdatedListener);
  fail = emitterFor(iap.purchaseErrorListener);
  iap.fetchProducts.mockResolvedValue([product]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockImplementation(() => deliver(purchaseBy(userId)));
  const shop = { stores: [store], termsUrl: null, privacyUrl: null };
  api = {
    get: async (path) => ({ data: path.endsWith('shop') ? shop : FREE_TIER }),
    post: jest.fn(async () => ({ data: PREMIUM })),
  };
  billing = createStoreBilling({ api, userId });
});

it('offers the plans that the store has, at their regular price', async () => {
  expect(await billing.getOffers()).toMatchObject([{ plan: 'monthly', price: '4,49 €' }]);
});

it("buys in the account's name, and finishes once the server has confirmed", async () => {
  expect(await billing.purchase('monthly')).toEqual(PREMIUM);
  const sku = 'premium_monthly';
  expect(iap.requestPurchase.mock.calls[0][0].request[store]).toEqual(
    Platform.select({
      ios: { sku, appAccountToken: userId },
      android: {
        skus: [sku],
        obfuscatedAccountId: userId,
        subscriptionOffers: [{ sku, offerToken: 'base' }],
      },
    }),
  );
  expect(api.post.mock.calls).toEqual([['/api/billing/purchases', { store, receipt: 'receipt' }]]);
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

it('takes a purchase that is returned without an event', async () => {
  iap.requestPurchase.mockResolvedValue(purchaseBy(userId));
  expect(await billing.purchase('monthly')).toEqual(PREMIUM);
});

it.each([
  ['user-cancelled', 'purchase_cancelled'],
  ['deferred-payment', 'purchase_pending'],
  ['billing-unavailable', 'purchase_refused'],
])('words %s as %s', async (storeCode, code) => {
  iap.requestPurchase.mockImplementation(() => fail({ code: storeCode, message: '' }));
  await expect(billing.purchase('monthly')).rejects.toMatchObject({ code });
  expect(api.post).not.toHaveBeenCalled();
});

it('reports a pending payment only once it has gone through', async () => {
  iap.requestPurchase.mockImplementation(() => deliver(purchaseBy(userId, { purchaseState: 'pending' })));
  await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'purchase_pending' });
  expect(api.post).not.toHaveBeenCalled();
  await deliver(purchaseBy(userId));
  expect(api.post).toHaveBeenCalledTimes(1);
});

it('does not lose a purchase when the connection breaks after paying', async () => {
  api.post.mockRejectedValueOnce(new Refusal('offline', ''));
  await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'offline' });
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  iap.getAvailablePurchases.mockResolvedValue([purchaseBy(userId)]);
  expect(await billing.getEntitlement()).toEqual(PREMIUM);
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

it("presents another account's purchase only when asked to restore", async () => {
  iap.getAvailablePurchases.mockResolvedValue([purchaseBy('an earlier account')]);
  expect(await billing.getEntitlement()).toEqual(FREE_TIER);
  expect(iap.restorePurchases).not.toHaveBeenCalled();
  expect(await billing.restore()).toEqual(PREMIUM);
  expect(iap.restorePurchases).toHaveBeenCalled();
});
