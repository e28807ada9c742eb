import type { DeviceFeature } from '../session/app-session';
import { removeCachedCopies } from './cached-copies';

export const accountFeature: DeviceFeature = { name: 'account', erase: removeCachedCopies };
