import { MAP_PART_BYTES } from '@bringsel/core';
import type { ByteSource } from '@bringsel/core/map-archives';
import { delay } from 'es-toolkit';
import type { LocalStore } from '../db/store';
import { loadArchives } from './load-archives';
import { assertRoomFor, type MapFolder } from './map-folder';
import { reportProgress } from './progress';
import { addStoredMap } from './stored-maps';

type MapImport = {
  id: string;
  name: string;
  source: ByteSource;
  signal: AbortSignal;
};

/** The map is listed only once it is whole and checked. A failure leaves nothing behind. */
export async function importMap(
  store: LocalStore,
  folder: MapFolder,
  { id, name, source, signal }: MapImport,
) {
  const { convertMapFile, checkStoredMap } = await loadArchives();
  const fileName = `${id}.pmtiles`;
  let parts = 0;
  await assertRoomFor(source.size, folder);
  try {
    await convertMapFile(source, async (index, bytes) => {
      await folder.writePart(fileName, index, bytes);
      reportProgress(id, (++parts * MAP_PART_BYTES) / source.size);
      // A phone's file calls return at once, so this is where the screen and Cancel get their turn.
      await delay(0, { signal });
    });
    const file = await folder.open(fileName);
    const tiles = await checkStoredMap(file);
    await addStoredMap(store, {
      id,
      name,
      status: 'ready',
      fileName,
      tiles,
      bbox: tiles.bbox,
      sizeBytes: file.size,
      addedAt: store.now(),
    });
  } catch (error) {
    await folder.remove(fileName);
    throw error;
  }
}
