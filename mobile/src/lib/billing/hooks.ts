import { stillPremium } from '@bringsel/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalQuery } from '../db/hooks';
import { queryKeys } from '../query-client';
import { useSession } from '../session/hooks';
import { fetchShop } from './billing-api';
import { billingOf, ENTITLEMENT, knownEntitlement } from './entitlement';

export function useEntitlement() {
  const session = useSession();
  return useLocalQuery({ topics: [ENTITLEMENT], key: [], read: () => knownEntitlement(session) });
}

export function usePremium(): boolean {
  const { store } = useSession();
  const { data } = useEntitlement();
  return !!data && stillPremium(data, store.now());
}

/** `offers` is null where nothing can be bought, so that nobody pays for what the server cannot confirm. */
export function useShop() {
  const session = useSession();
  return useQuery({
    queryKey: queryKeys.server('shop'),
    async queryFn() {
      const billing = billingOf(session);
      const shop = await fetchShop(session.api);
      const sellsHere = billing.store !== null && shop.stores.includes(billing.store);
      return { ...shop, offers: sellsHere ? await billing.getOffers() : null };
    },
  });
}
