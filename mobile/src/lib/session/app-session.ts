import type { Services } from '../../services';
import type { Api } from '../api/client';
import type { Migrations } from '../db/migrate';
import type { LocalStore } from '../db/store';
import type { Upload } from '../db/transaction';
import type { Realtime } from '../realtime/realtime';
import type { SyncEngine } from '../sync/engine';

/** Everything that belongs to the signed-in account on this device. */
export interface AppSession {
  userId: string;
  serverUrl: string;
  /** Names this account's files and folders on the device. */
  storageId: string;
  /** For libraries that make their own requests. All else uses `api`. */
  token: string;
  api: Api;
  store: LocalStore;
  sync: SyncEngine;
  realtime: Realtime;
  services: Services;
}

/** What a feature keeps or runs on the device, beside its synced records. */
export interface DeviceFeature extends Migrations {
  /** Each sends one kind of queued upload. Sending the same one twice must be harmless. */
  uploaders?: Record<string, (session: AppSession, upload: Upload, signal: AbortSignal) => Promise<unknown>>;
  /** Runs when the account opens, also without a screen. Returns how to stop. */
  start?(session: AppSession): () => unknown;
  /** Whether it holds work, outside the sync queue, that would be lost with the account's data. */
  holdsUnsentWork?(session: AppSession): Promise<boolean>;
  /** Deletes the account's files outside its database, which is closed by then. */
  erase?(session: AppSession): Promise<unknown>;
}
