import { createAuthApi } from './lib/api/auth-api';
import { createStoreBilling } from './lib/billing/store-billing';
import { sqliteFiles } from './lib/db/sqlite-files';
import { connectSocket } from './lib/realtime/socket';
import { defaultServerUrl } from './lib/session/default-server';
import { createBluetooth } from './lib/trackers/device-bluetooth';
import type { Services } from './services';

export const realServices: Services = {
  defaultServerUrl,
  createAuthApi,
  connectRealtime: connectSocket,
  databaseFiles: sqliteFiles,
  createBilling: createStoreBilling,
  createBluetooth,
  now: Date.now,
};
