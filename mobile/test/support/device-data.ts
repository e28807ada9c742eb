import { randomUUID } from 'node:crypto';
import { addStoredMap } from '../../src/lib/maps/stored-maps';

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
