import { TRACKER_INTAKE_PATH } from '@bringsel/core';
import { grantPremium } from '../src/billing/entitlements';

/** Sends one fix as the OsmAnd protocol does. */
export function reportFix(server, secret, { lat, lon, t, acc = 5 }, more = {}) {
  const query = new URLSearchParams({ id: secret, lat, lon, timestamp: t, accuracy: acc, ...more });
  return server.anonymous.post(`${TRACKER_INTAKE_PATH}?${query}`);
}

/** Gives the user Premium and a paired network tracker. */
export async function pairTracker(server, user, fields = {}) {
  await grantPremium(server.context, user.id);
  const tracker = await user.put('tracker', { ownerId: user.id, name: 'Collar', kind: 'network', ...fields });
  const { secret } = (await user.post(`/api/trackers/${tracker.id}/secret`)).body;
  return {
    tracker,
    secret,
    latest: async () => (await user.get(`/api/trackers/${tracker.id}`)).body.latest,
    async report(...fixes) {
      const statuses = [];
      for (const fix of fixes) statuses.push((await reportFix(server, secret, fix)).status);
      return statuses;
    },
  };
}
