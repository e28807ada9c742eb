import { PREMIUM_PLANS } from '@bringsel/core';
import { invalidReceipt, type Store } from '@bringsel/server/src/billing/store';
import type { Stores } from '@bringsel/server/src/billing/stores';
import dayjs from 'dayjs';

/** Takes any receipt of the form `<user id>/<plan>` as a subscription that was paid just now. */
const sandboxStore: Store = {
  referenceInReceipt: async (receipt) => receipt,
  referenceInNotification: async () => null,
  async lookUp(reference) {
    const [buyerId = '', named] = reference.split('/');
    const plan = PREMIUM_PLANS.find((known) => known === named);
    if (!plan) throw invalidReceipt();
    const paidUntil = dayjs().add(1, plan === 'yearly' ? 'year' : 'month');
    return { buyerId, plan, paidUntil: paidUntil.valueOf(), renewal: 'automatic' };
  },
};

export const sandboxStores = (): Stores => new Map([['sandbox', sandboxStore]]);
