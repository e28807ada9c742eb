import type { DeviceFeature } from '../session/app-session';

export const recordingFeature: DeviceFeature = { name: 'recording' };
