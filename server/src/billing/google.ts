import { planOfProduct, type Renewal } from '@bringsel/core';
import { maxBy } from 'es-toolkit';
import { z } from 'zod';
import { callStore, invalidReceipt, type Store } from './store';

export type GoogleAccess = { packageName: string; apiUrl: string; accessToken(): Promise<string> };

/** The states in which the buyer has access. A cancelled subscription runs to the end of what was paid. */
const RENEWAL_BY_STATE: Record<string, Renewal> = {
  SUBSCRIPTION_STATE_ACTIVE: 'automatic',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'overdue',
  SUBSCRIPTION_STATE_CANCELED: 'none',
};

/** It becomes part of an address, so it may hold no slash and may not be `..`. */
const tokenSchema = z.string().regex(/^[\w-][\w.-]{0,1999}$/);

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.string().transform(Date.parse).default(0) }),
  ),
});

const pushSchema = z.object({ message: z.object({ data: z.string() }) });
const aboutPurchase = z.object({ purchaseToken: tokenSchema }).optional();
const notificationSchema = z.object({
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

export function googleStore({ packageName, apiUrl, accessToken }: GoogleAccess): Store {
  const call = async (method: 'GET' | 'POST', path: string) =>
    callStore(
      method,
      `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      await accessToken(),
    );

  return {
    async referenceInReceipt(token) {
      if (!tokenSchema.safeParse(token).success) throw invalidReceipt();
      return token;
    },

    async referenceInNotification(body) {
      try {
        const json = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
        const about = notificationSchema.parse(JSON.parse(json));
        return (about.subscriptionNotification ?? about.voidedPurchaseNotification)?.purchaseToken ?? null;
      } catch {
        throw invalidReceipt();
      }
    },

    async lookUp(token) {
      const purchase = purchaseSchema.parse(JSON.parse(await call('GET', `subscriptionsv2/tokens/${token}`)));
      const item = maxBy(purchase.lineItems, ({ expiryTime }) => expiryTime);
      const plan = item && planOfProduct(item.productId);
      if (!plan) throw invalidReceipt();

      const renewal = RENEWAL_BY_STATE[purchase.subscriptionState];
      const bought = {
        plan,
        buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      };
      if (!renewal) return { ...bought, paidUntil: null, renewal: 'none' };
      // Google refunds a purchase that is not acknowledged within three days.
      const acknowledge =
        purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
          ? () => call('POST', `subscriptions/${item.productId}/tokens/${token}:acknowledge`)
          : undefined;
      return {
        ...bought,
        paidUntil: item.expiryTime,
        renewal,
        replaces: purchase.linkedPurchaseToken,
        acknowledge,
      };
    },
  };
}
