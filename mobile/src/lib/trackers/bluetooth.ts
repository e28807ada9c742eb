export type Bluetooth = Record<string, never>;
