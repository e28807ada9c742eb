import type { PremiumFeature } from '@bringsel/core';
import { create } from 'zustand';
import { currentSession } from '../session/state';
import { isPremium } from './entitlement';

type PaywallRequest = { feature: PremiumFeature; resolve(unlocked: boolean): void };

export const usePaywallRequest = create<{ request: PaywallRequest | null }>(() => ({ request: null }));

export function closePaywall(unlocked: boolean) {
  const { request } = usePaywallRequest.getState();
  usePaywallRequest.setState({ request: null });
  request?.resolve(unlocked);
}

/**
 * `if (await requirePremium('gpxExport')) …`. For a free user, the paywall opens over the screen, which keeps
 * its state. Resolves to true once they have Premium, and to false if they close it.
 */
export async function requirePremium(feature: PremiumFeature): Promise<boolean> {
  const session = await currentSession();
  if (!session) return false;
  if (await isPremium(session)) return true;
  closePaywall(false);
  return new Promise((resolve) => usePaywallRequest.setState({ request: { feature, resolve } }));
}
