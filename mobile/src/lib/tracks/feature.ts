import type { DeviceFeature } from '../session/app-session';

export const tracksFeature: DeviceFeature = { name: 'tracks' };
