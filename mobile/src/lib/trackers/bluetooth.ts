export type BluetoothState = 'ready' | 'off' | 'denied' | 'unsupported';

export type NearbyTracker = { deviceId: string; name: string | null };

/** NMEA 0183 over the Nordic UART service, or the standard Location and Navigation service. */
export type TrackerProtocol = 'nmea' | 'locationAndSpeed';

export interface LinkListener {
  onData(protocol: TrackerProtocol, bytes: Uint8Array): void;
  onBattery(percent: number): void;
}

export interface Bluetooth {
  /** False where trackers cannot be reached at all. Reading it asks the user nothing. */
  readonly isSupported: boolean;
  state(): Promise<BluetoothState>;
  /** Lets the system ask for its permission, if it has not yet. */
  requestAccess(): Promise<BluetoothState>;
  /** Reports trackers, some repeatedly, until `signal` aborts. Rejects if the scan breaks off. */
  scan(onFound: (tracker: NearbyTracker) => void, signal: AbortSignal): Promise<void>;
  /** Connects and listens. It settles when the link is gone or `signal` aborts. */
  listen(deviceId: string, listener: LinkListener, signal: AbortSignal): Promise<void>;
}

export const whenAborted = (signal: AbortSignal) =>
  new Promise<void>((resolve) =>
    signal.aborted ? resolve() : signal.addEventListener('abort', () => resolve()),
  );
