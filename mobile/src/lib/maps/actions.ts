import { MAX_MAP_NAME_LENGTH, MAX_OFFLINE_MAPS, tooManyMaps, type OfflineArea } from '@bringsel/core';
import { getDocumentAsync } from 'expo-document-picker';
import { create } from 'zustand';
import { reportFault } from '../crash-reports';
import { randomId } from '../ids';
import type { AppSession } from '../session/app-session';
import { areaPath } from './downloads';
import { downloadsOf } from './feature';
import { importMap } from './import-map';
import { mapFolderOf, openPickedMap } from './map-files';
import { addStoredMap, changeStoredMap, listStoredMaps, type StoredMap } from './stored-maps';

export const useRunningImport = create<{ running: { id: string; name: string; cancel(): void } | null }>(
  () => ({ running: null }),
);

async function assertBelowLimit({ store }: AppSession) {
  const kept = (await listStoredMaps(store)).filter(({ status }) => status !== 'removed');
  if (kept.length >= MAX_OFFLINE_MAPS) throw tooManyMaps();
}

export async function downloadArea(session: AppSession, { id, name, sizeBytes, ...area }: OfflineArea) {
  const { store } = session;
  await assertBelowLimit(session);
  const fileName = `${randomId()}.pmtiles`;
  await addStoredMap(store, {
    id,
    name,
    status: 'queued',
    area,
    bbox: area.bbox,
    sizeBytes,
    fileName,
    addedAt: store.now(),
  });
  void downloadsOf(session).run();
}

export async function retryDownload(session: AppSession, { id }: StoredMap) {
  await changeStoredMap(session.store, id, { status: 'queued', refusal: null });
  void downloadsOf(session).run();
}

export async function renameMap({ api, store }: AppSession, { id, area }: StoredMap, name: string) {
  await changeStoredMap(store, id, { name });
  // The account's copy of the name only labels the area on other devices, so this does not wait for a connection.
  if (area) api.put(areaPath(id), { ...area, name }).catch(reportFault);
}

/** Resolves to the new map's id, or to null if the user cancels. */
export async function pickAndImportMap(session: AppSession) {
  // Phones know no type for these files, so a filter would grey them out.
  // A browser would read the whole file into memory for `base64`.
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked) return null;
  const source = openPickedMap(picked);
  const id = randomId();
  const name = picked.name.replace(/(.)\.\w+$/, '$1').slice(0, MAX_MAP_NAME_LENGTH);
  const cancelling = new AbortController();
  useRunningImport.setState({ running: { id, name, cancel: () => cancelling.abort() } });
  try {
    await assertBelowLimit(session);
    await importMap(session.store, mapFolderOf(session.storageId), {
      id,
      name,
      source,
      signal: cancelling.signal,
    });
    return id;
  } catch (error) {
    if (cancelling.signal.aborted) return null;
    throw error;
  } finally {
    useRunningImport.setState({ running: null });
    source.close();
  }
}
