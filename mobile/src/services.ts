import type { AuthApi } from './lib/api/auth-api';
import type { Billing } from './lib/billing/billing';
import type { DatabaseFiles } from './lib/db/driver';
import type { Realtime } from './lib/realtime/realtime';
import type { AppSession } from './lib/session/app-session';
import type { Bluetooth } from './lib/trackers/bluetooth';

/** What the app needs from outside. Each entry point hands in its own. */
export interface Services {
  /** Empty in a phone build that leaves the choice to its user. */
  defaultServerUrl: string;
  createAuthApi(serverUrl: string): AuthApi;
  connectRealtime(serverUrl: string, token: string, onSignedOut: () => void): Realtime;
  databaseFiles: DatabaseFiles;
  createBilling(session: AppSession): Billing;
  createBluetooth(): Bluetooth;
  now(): number;
}
