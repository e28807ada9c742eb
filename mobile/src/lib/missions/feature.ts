import type { DeviceFeature } from '../session/app-session';
import { DOWNLOAD_TABLES } from './track-downloads';

export const missionsFeature: DeviceFeature = { name: 'missions', migrations: [DOWNLOAD_TABLES] };
