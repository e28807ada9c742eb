import { MAP_PART_BYTES, OFFLINE_AREAS_PATH, Refusal, type AreaFile } from '@bringsel/core';
import { isFinalRefusal } from '../api/client';
import { isStorageFull } from '../describe-error';
import type { AppSession } from '../session/app-session';
import { RetryingJob } from '../sync/retrying-job';
import { loadArchives } from './load-archives';
import { assertRoomFor, type MapFolder } from './map-folder';
import { partFetcher } from './part-fetcher';
import { reportProgress } from './progress';
import { changeStoredMap, forgetStoredMap, listStoredMaps, type StoredMap } from './stored-maps';

const PART_TIMEOUT_MS = 4 * 60_000;
/** The next attempt announces the area afresh, which mends these. */
const PASSING_REFUSALS = ['map_changed', 'not_found'];

export const areaPath = (id: string) => `${OFFLINE_AREAS_PATH}/${id}`;

/** The file's own length says where to go on, so a lost connection or a restart costs one part at most. */
async function download(session: AppSession, folder: MapFolder, map: StoredMap, signal: AbortSignal) {
  const { api, store } = session;
  const { id, name, area, fileName } = map;
  const storedBytes = async () => (await folder.open(fileName)).size;
  reportProgress(id, (await storedBytes()) / map.sizeBytes);
  const { sizeBytes, version } = (await api.put<AreaFile>(areaPath(id), { ...area, name }, { signal })).data;
  if (version !== map.version) await folder.remove(fileName);
  await assertRoomFor(sizeBytes - (await storedBytes()), folder);
  await changeStoredMap(store, id, { status: 'downloading', sizeBytes, version });

  const fetchPart = partFetcher(session);
  for (
    let index = Math.floor((await storedBytes()) / MAP_PART_BYTES);
    index * MAP_PART_BYTES < sizeBytes;
    index++
  ) {
    reportProgress(id, (index * MAP_PART_BYTES) / sizeBytes);
    const path = `${areaPath(id)}/parts/${index}?version=${encodeURIComponent(version)}`;
    const part = await fetchPart(path, { timeout: PART_TIMEOUT_MS, signal });
    // A hotspot's login page also comes with status 200.
    if (part.length !== Math.min(MAP_PART_BYTES, sizeBytes - index * MAP_PART_BYTES))
      throw new Error('A part was cut short.');
    await folder.writePart(fileName, index, part);
  }
  const tiles = await (await loadArchives()).checkStoredMap(await folder.open(fileName));
  await changeStoredMap(store, id, { status: 'ready', tiles, bbox: tiles.bbox });
}

function reasonToGiveUp(error: unknown) {
  if (isStorageFull(error)) return new Refusal('storage_full', 'The device is out of storage.');
  return isFinalRefusal(error) && !PASSING_REFUSALS.includes(error.code) ? error : null;
}

export type Downloads = ReturnType<typeof createDownloads>;

/** Works through removed and waiting maps, one at a time, and tries again with backoff while the server is away. */
export function createDownloads(session: AppSession, folder: MapFolder) {
  const { api, store } = session;
  let current = { id: '', abort: new AbortController() };
  let stopped = false;

  async function clearAway(removed: StoredMap[], signal: AbortSignal) {
    for (const { fileName } of removed) await folder.remove(fileName);
    for (const { id, area } of removed) {
      if (area) await api.delete(areaPath(id), { signal });
      await forgetStoredMap(store, id);
    }
  }

  const job = new RetryingJob(async () => {
    // An area whose source is down must not hold up the others.
    const postponed = new Map<string, unknown>();
    while (!stopped) {
      const maps = await listStoredMaps(store);
      const next = maps.find(
        ({ id, status }) => (status === 'queued' || status === 'downloading') && !postponed.has(id),
      );
      current = { id: next?.id ?? '', abort: new AbortController() };
      const { signal } = current.abort;
      // Removals go first, since they free the account's one area without Premium.
      await clearAway(
        maps.filter(({ status }) => status === 'removed'),
        signal,
      );
      if (!next || stopped) break;
      await download(session, folder, next, signal).catch(async (error: unknown) => {
        if (signal.aborted) return;
        const refusal = reasonToGiveUp(error);
        if (refusal) await folder.remove(next.fileName);
        else postponed.set(next.id, error);
        await changeStoredMap(store, next.id, {
          status: refusal ? 'failed' : 'queued',
          refusal: refusal?.toJSON(),
        });
      });
    }
    if (postponed.size > 0) throw [...postponed.values()][0];
  });

  return {
    run: () => job.runNow(),
    async remove(id: string) {
      await changeStoredMap(store, id, { status: 'removed' });
      if (current.id === id) current.abort.abort();
      void job.runNow();
    },
    stop() {
      stopped = true;
      current.abort.abort();
      return job.stop();
    },
  };
}
