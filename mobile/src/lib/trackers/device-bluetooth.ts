import type { Bluetooth } from './bluetooth';

export const createBluetooth = (): Bluetooth => ({});
