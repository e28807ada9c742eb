import { entitlementSchema, shopSchema, type PurchaseProof } from '@bringsel/core';
import type { Api } from '../api/client';

// Parsed, so that a hotspot's login page can never pass for "no Premium".
export const fetchEntitlement = async (api: Api) =>
  entitlementSchema.parse((await api.get('/api/billing/entitlement')).data);

export const confirmPurchase = async (api: Api, proof: PurchaseProof) =>
  entitlementSchema.parse((await api.post('/api/billing/purchases', proof)).data);

export const fetchShop = async (api: Api) => shopSchema.parse((await api.get('/api/billing/shop')).data);
