import type { DeviceFeature } from '../session/app-session';

export const missionsFeature: DeviceFeature = { name: 'missions' };
