import type { Archive } from '@bringsel/core/src/maps/archives';
import type { AddProtocolAction } from 'maplibre-gl';
import { WORLD_FILE } from '../../../lib/maps/bundled';
import { loadArchives } from '../../../lib/maps/load-archives';
import { mapFolderOf, sourceOf } from '../../../lib/maps/map-files.web';

const opened = new Map<string, Promise<Archive>>();

async function open(place: string, name: string) {
  const file =
    name === WORLD_FILE
      ? sourceOf(await (await fetch(`/${place}/${name}`)).blob())
      : await mapFolderOf(place).open(name);
  return (await loadArchives()).openArchive(file.read);
}

/** Reads a tile of the bundled overview or of a stored map. */
export const readArchiveTile: AddProtocolAction = async ({ url }) => {
  const [place = '', name = '', ...position] = url.split('/').slice(2);
  const { gunzip, isGzip } = await loadArchives();
  if (!opened.has(name)) opened.set(name, open(place, name));
  try {
    const tile = await (
      await opened.get(name)!
    ).readTile(...(position.map(Number) as [number, number, number]));
    return { data: new Uint8Array(tile && isGzip(tile) ? gunzip(tile) : (tile ?? [])).buffer };
  } catch (error) {
    opened.delete(name);
    throw error;
  }
};
