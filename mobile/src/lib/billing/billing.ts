import type { Entitlement, PremiumPlan } from '@bringsel/core';

/** `price` is worded by the store, in the buyer's currency. */
export type Offer = { plan: PremiumPlan; price: string };

/** Every entitlement that these calls return is the server's word. */
export interface Billing {
  /** The server's name for the store that sells on this device. A browser has none. */
  readonly store: string | null;
  getOffers(): Promise<Offer[]>;
  getEntitlement(): Promise<Entitlement>;
  /** Rejects with a `Refusal` if the user cancels or the store refuses. */
  purchase(plan: PremiumPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  close?(): void;
}
