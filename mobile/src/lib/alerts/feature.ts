import type { DeviceFeature } from '../session/app-session';

export const alertsFeature: DeviceFeature = { name: 'alerts' };
