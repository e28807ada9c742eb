import { haversineM, localPlane, type Fix, type LatLon } from '@bringsel/core';
import { whenAborted, type LinkListener } from '@bringsel/mobile/src/lib/trackers/bluetooth';
import type { Services } from '@bringsel/mobile/src/services';
import { chunk, delay } from 'es-toolkit';
import * as Location from 'expo-location';
import { GROUND_CENTER } from '../sample-map/ground';
import { bytesOf, locationAndSpeedFor, nmeaFor } from './signals';

const NOTIFICATION_BYTES = 20;
/** The dog runs out of range now and then, to show the reconnect and its gap. */
const IN_RANGE_S = 150;
const OUT_OF_RANGE_MS = 12_000;

const COLLARS: Record<string, { name: string; send(fix: Fix, to: LinkListener): void }> = {
  'simulated-nmea': {
    name: 'Simulated collar (NMEA)',
    send: (fix, { onData }) =>
      chunk([...bytesOf(nmeaFor(fix))], NOTIFICATION_BYTES).forEach((piece) =>
        onData('nmea', Uint8Array.from(piece)),
      ),
  },
  'simulated-lns': {
    name: 'Simulated collar (LNS)',
    send: (fix, { onData }) => onData('locationAndSpeed', locationAndSpeedFor(fix)),
  },
};

/** The dog works around whoever tries this, or else on the sample ground. */
async function homeGround(): Promise<LatLon> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return GROUND_CENTER;
  const found = await Promise.race([Location.getCurrentPositionAsync().catch(() => {}), delay(3_000)]);
  return found ? { lat: found.coords.latitude, lon: found.coords.longitude } : GROUND_CENTER;
}

function quarteringDog(home: LatLon, t: number): Fix {
  const at = (seconds: number) =>
    localPlane(home).toLatLon(
      45 * Math.sin(seconds / 16) + 4 * Math.cos(seconds / 2.5),
      70 * Math.sin(seconds / 95) + 4 * Math.sin(seconds / 2.5),
    );
  const here = at(t / 1000);
  return { ...here, t, ele: 104, acc: null, speed: haversineM(at(t / 1000 - 1), here) };
}

export const createSimulatedBluetooth: Services['createBluetooth'] = () => {
  let home: Promise<LatLon> | undefined;
  let backInRangeAt = 0;
  let battery = 87;
  return {
    isSupported: true,
    state: async () => 'ready',
    requestAccess: async () => 'ready',
    async scan(onFound, signal) {
      for (const [deviceId, { name }] of Object.entries(COLLARS)) {
        await delay(600);
        if (!signal.aborted) onFound({ deviceId, name });
      }
      await whenAborted(signal);
    },
    async listen(deviceId, listener, signal) {
      const collar = COLLARS[deviceId];
      if (!collar || Date.now() < backInRangeAt) throw new Error('Out of range');
      const ground = await (home ??= homeGround());
      listener.onBattery((battery = Math.max(5, battery - 1)));
      for (let second = 0; second < IN_RANGE_S; second++) {
        if (signal.aborted) return;
        collar.send(quarteringDog(ground, Date.now()), listener);
        await delay(1_000);
      }
      backInRangeAt = Date.now() + OUT_OF_RANGE_MS;
    },
  };
};
