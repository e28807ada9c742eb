import type { DeviceFeature } from '../session/app-session';

export const mapsFeature: DeviceFeature = { name: 'maps' };
