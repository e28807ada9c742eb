import { MAP_SOURCES_PATH, mapSourceSchema } from '@bringsel/core';
import { isEqual } from 'es-toolkit';
import type { AppSession } from '../session/app-session';

export const MAP_SOURCES = 'mapSources';

/** The list is kept on the device, so a map opens without asking the server. */
export async function refreshMapSources({ api, store }: AppSession, signal?: AbortSignal) {
  const { data } = await api.get<{ sources: unknown[] }>(MAP_SOURCES_PATH, { signal });
  // A newer server may offer a kind of map that this version cannot draw.
  const sources = data.sources.flatMap((source) => mapSourceSchema.safeParse(source).data ?? []);
  if (isEqual(sources, await store.kept(MAP_SOURCES))) return;
  await store.transact(async (transaction) => {
    await transaction.keep(MAP_SOURCES, sources);
    transaction.touch(MAP_SOURCES);
  });
}
