import { Refusal } from '@bringsel/core';
import type { Bluetooth } from './bluetooth';

const refuse = () => Promise.reject(new Refusal('no_bluetooth', 'Bluetooth trackers need the phone app.'));

/** Few browsers have Bluetooth, and those cannot find a paired tracker again without the user's help. */
export const createBluetooth = (): Bluetooth => ({
  isSupported: false,
  state: async () => 'unsupported',
  requestAccess: async () => 'unsupported',
  scan: refuse,
  listen: refuse,
});
