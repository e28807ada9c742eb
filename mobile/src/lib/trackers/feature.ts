import type { DeviceFeature } from '../session/app-session';

export const trackersFeature: DeviceFeature = { name: 'trackers' };
