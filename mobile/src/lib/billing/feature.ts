import type { DeviceFeature } from '../session/app-session';

export const billingFeature: DeviceFeature = { name: 'billing' };
