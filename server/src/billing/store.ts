import { Refusal, type PremiumPlan, type Renewal } from '@bringsel/core';

const STORE_TIMEOUT_MS = 10_000;
const UNKNOWN_TO_STORE = [400, 404, 410];

export type StoreVerdict = {
  /** The account that the app named when it bought. A code redeemed in the store has none. */
  buyerId: string | null;
  plan: PremiumPlan;
  /** Null once it has expired, or was refunded or put on hold. */
  paidUntil: number | null;
  renewal: Renewal;
  /** The reference of a subscription that this one took over from. */
  replaces?: string;
  /** Tells the store that the buyer has got what they paid for. */
  acknowledge?(): Promise<unknown>;
};

/**
 * Receipts and notifications only say which subscription is meant. Its state always comes from `lookUp`,
 * so an old receipt or a repeated notification cannot undo a refund.
 */
export interface Store {
  referenceInReceipt(receipt: string): Promise<string>;
  /** Null for a notification that is about no subscription. */
  referenceInNotification(body: unknown): Promise<string | null>;
  lookUp(reference: string): Promise<StoreVerdict>;
}

export const invalidReceipt = () =>
  new Refusal('receipt_invalid', 'The store does not confirm this purchase.');

/** Only "no such purchase" is a `Refusal`. Any other failure may pass, and must not end a subscription. */
export async function callStore(method: 'GET' | 'POST', url: string, token: string): Promise<string> {
  const response = await fetch(url, {
    method,
    headers: { authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  const answer = await response.text();
  if (UNKNOWN_TO_STORE.includes(response.status)) throw invalidReceipt();
  if (!response.ok) throw new Error(`The store answered with status ${response.status}`);
  return answer;
}
