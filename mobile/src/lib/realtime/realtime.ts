import type { StoreApi } from 'zustand/vanilla';

export interface Realtime {
  readonly status: StoreApi<{ connected: boolean }>;
  /** `ready` comes after each connect and reconnect: fetch what was missed then. */
  on<Data = unknown>(event: string, listener: (data: Data) => void): () => void;
  /** False if there is no connection. Nothing is queued. */
  send(event: string, data?: unknown): boolean;
  /** Skips the backoff, when there is reason to think that the network is back. */
  reconnectNow(): void;
  close(): void;
}
