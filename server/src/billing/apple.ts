import type { KeyObject, X509Certificate } from 'node:crypto';
import { planOfProduct } from '@bringsel/core';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { readSignedByApple } from './apple-signature';
import { callStore, invalidReceipt, type Store, type StoreVerdict } from './store';

export type AppleAccess = {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  root: X509Certificate;
  /** The App Store Server API of each environment whose purchases count. */
  apiUrls: Record<string, string>;
};

const STATUS = { active: 1, gracePeriod: 4 };

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(statusSchema) })) });
const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});
const envelopeSchema = z.object({ signedPayload: z.string() }).catch({ signedPayload: '' });
const notificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

export function appleStore({ bundleId, issuerId, keyId, privateKey, root, apiUrls }: AppleAccess): Store {
  const transactionSchema = z.object({
    bundleId: z.literal(bundleId),
    environment: z.enum(Object.keys(apiUrls)),
    originalTransactionId: z.string().regex(/^\d+$/),
    productId: z.string(),
    appAccountToken: z.string().toLowerCase().optional(),
    expiresDate: z.number(),
    revocationDate: z.number().optional(),
  });

  const apiToken = () =>
    new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);

  async function referenceInReceipt(jws: string) {
    const { environment, originalTransactionId } = await readSignedByApple(jws, root, transactionSchema);
    return `${environment}:${originalTransactionId}`;
  }

  async function statusOf(reference: string) {
    const [environment, id] = reference.split(':');
    const apiUrl = apiUrls[environment!];
    if (!apiUrl) throw invalidReceipt();
    const answer = await callStore('GET', `${apiUrl}/inApps/v1/subscriptions/${id}`, await apiToken());
    const status = statusesSchema
      .parse(JSON.parse(answer))
      .data.flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === id);
    if (!status) throw invalidReceipt();
    return status;
  }

  return {
    referenceInReceipt,

    async referenceInNotification(body) {
      const { signedPayload } = envelopeSchema.parse(body);
      const { data } = await readSignedByApple(signedPayload, root, notificationSchema);
      return data?.signedTransactionInfo ? referenceInReceipt(data.signedTransactionInfo) : null;
    },

    async lookUp(reference): Promise<StoreVerdict> {
      const { status, signedTransactionInfo, signedRenewalInfo } = await statusOf(reference);
      const transaction = await readSignedByApple(signedTransactionInfo, root, transactionSchema);
      const next = await readSignedByApple(signedRenewalInfo, root, renewalSchema);
      const plan = planOfProduct(transaction.productId);
      if (!plan) throw invalidReceipt();

      const bought = { plan, buyerId: transaction.appAccountToken || null };
      if (status === STATUS.active && !transaction.revocationDate) {
        const renewal = next.autoRenewStatus === 1 ? 'automatic' : 'none';
        return { ...bought, paidUntil: transaction.expiresDate, renewal };
      }
      if (status === STATUS.gracePeriod && next.gracePeriodExpiresDate) {
        return { ...bought, paidUntil: next.gracePeriodExpiresDate, renewal: 'overdue' };
      }
      return { ...bought, paidUntil: null, renewal: 'none' };
    },
  };
}
