import { ENTITLEMENT_CHANGED } from '@bringsel/core';
import type { DeviceFeature } from '../session/app-session';
import { billingOf, refreshEntitlement } from './entitlement';

export const billingFeature: DeviceFeature = {
  name: 'billing',
  start(session) {
    // If this fails, what the device last heard stays in force and the next connection asks again.
    const refresh = () => refreshEntitlement(session).catch(() => {});
    const stops = ['ready', ENTITLEMENT_CHANGED].map((event) => session.realtime.on(event, refresh));
    const billing = billingOf(session);
    return () => {
      stops.forEach((stop) => stop());
      billing.close?.();
    };
  },
};
