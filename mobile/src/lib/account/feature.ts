import { ACCOUNT_DELETED } from '@bringsel/core';
import { reportFault } from '../crash-reports';
import type { DeviceFeature } from '../session/app-session';
import { removeSharedCopies } from './shared-copies';

export const accountFeature: DeviceFeature = {
  name: 'account',
  start: (session) =>
    session.realtime.on(ACCOUNT_DELETED, () =>
      // Loaded late, because signing out lists the device's features, this one included.
      import('./delete-account').then(({ eraseFromDevice }) => eraseFromDevice(session)).catch(reportFault),
    ),
  erase: removeSharedCopies,
};
