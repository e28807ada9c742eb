import { randomUUID } from 'node:crypto';
import { addStoredMap, listStoredMaps } from '../../src/lib/maps/stored-maps';

/** What a route's parameter stands for, by the folder that it lies in. A new such folder needs a line here. */
const RECORD_IN_FOLDER = {
  alerts: 'alert',
  assignments: 'assignment',
  dogs: 'dog',
  equipment: 'equipment',
  members: 'user',
  missions: 'mission',
  plans: 'mapPlan',
  programs: 'program',
  progress: 'enrollment',
  sessions: 'session',
  trackers: 'tracker',
  tracks: 'track',
  training: 'trainingRecord',
};

/** What the sample team lacks, because it belongs to a device. */
export async function addDeviceData({ store, userId }) {
  await store.save('tracker', { ownerId: userId, name: 'Harness', kind: 'network' });
  const bbox = [8.4, 49.4, 8.5, 49.5];
  await addStoredMap(store, {
    id: randomUUID(),
    name: 'Forest',
    status: 'failed',
    refusal: { code: 'offline', message: '', details: {} },
    area: { sourceId: 'sample', bbox, minZoom: 8, maxZoom: 15 },
    bbox,
    sizeBytes: 4e6,
    fileName: 'forest.pmtiles',
    addedAt: store.now(),
  });
}

function thingsIn(folder, store) {
  if (folder === 'invite') return [{ id: 'UNKNOWN' }];
  if (folder === 'offline-maps') return listStoredMaps(store);
  expect(RECORD_IN_FOLDER).toHaveProperty(folder);
  return store.list(RECORD_IN_FOLDER[folder]);
}

/** One address for each state of the route's records, such as a running and a closed mission. The user's own win. */
export async function addressesOf(route, { store, userId }) {
  const [parameter, folder] = [...route.matchAll(/(?<=([\w-]+)\/)\[\w+\]/g)].at(-1) ?? [];
  if (!parameter) return [route];
  const things = await thingsIn(folder, store);
  expect(things).not.toEqual([]);
  const own = things.filter((thing) => Object.values(thing).includes(userId));
  const byState = new Map([...things, ...own].map((thing) => [thing.status, thing]));
  return [...byState.values()].map(({ id, missionId }) =>
    route.replace(parameter, id).replace('[id]', missionId),
  );
}
