import type { Tracker } from '@bringsel/core';
import { memoize } from 'es-toolkit';
import type { Services } from '../../services';
import type { AppSession } from '../session/app-session';
import { bluetoothSource } from './bluetooth-source';
import { networkSource } from './network-source';

const radioOf = memoize((services: Services) => services.createBluetooth());

export const bluetoothOf = ({ services }: AppSession) => radioOf(services);

export const trackerSource = (
  session: AppSession,
  { id, kind, deviceId }: Pick<Tracker, 'id' | 'kind' | 'deviceId'>,
) =>
  kind === 'network'
    ? networkSource(session, id)
    : bluetoothSource(bluetoothOf(session), deviceId ?? '', () => session.store.now());
