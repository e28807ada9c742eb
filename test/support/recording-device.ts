import { randomUUID } from 'node:crypto';
import { Recorder } from '../../mobile/src/lib/recording/recorder';
import { recordingTables } from '../../mobile/src/lib/recording/tables';
import { tracksFeature } from '../../mobile/src/lib/tracks/feature';
import { loadSegments } from '../../mobile/src/lib/tracks/points';
import { openDevice } from './device';

/** A device with the app's own recorder. Fixes go in through `sinks`, and `walk` moves the clock along with them. */
export async function openRecordingDevice(
  server,
  user,
  { folder = undefined, clock = { now: Date.now() }, ...parts } = {},
) {
  const device = await openDevice(server, user, {
    features: [tracksFeature, recordingTables],
    now: () => clock.now,
    folder,
  });
  // Hours pass in a moment here, which the server's clock would undo.
  device.store.setClock = async () => {};
  const sinks = {};
  const faults = [];
  const recorder = new Recorder(device.store, {
    phoneSource: async (sink) => void (sinks.phone = sink),
    trackerSource: () => async (sink) => void (sinks.tracker = sink),
    onPosition: async () => {},
    onFault: (fault) => faults.push(fault),
    randomId: randomUUID,
    ...parts,
  });
  await recorder.open();
  const { close } = device;
  return Object.assign(device, {
    ...{ recorder, sinks, faults, clock },
    pointsOf: async ({ id }) => loadSegments(device, await device.store.get('track', id)),
    async walk(fixes, feed = 'phone') {
      for (const fix of fixes) {
        clock.now = fix.t;
        await sinks[feed].fixes([fix]);
      }
    },
    /** As a kill does: nothing more is written. */
    async kill() {
      await close();
      await recorder.close();
    },
  });
}
