import { Refusal } from '@bringsel/core';
import type { Services } from '../../services';
import { fetchEntitlement } from './billing-api';

/** A browser has no store. It learns from the server what was bought on a phone. */
export const createStoreBilling: Services['createBilling'] = ({ api }) => ({
  store: null,
  getOffers: async () => [],
  getEntitlement: () => fetchEntitlement(api),
  restore: () => fetchEntitlement(api),
  purchase: () => Promise.reject(new Refusal('store_unavailable', 'Subscribe in the phone app.')),
});
