import type { Archive } from '@bringsel/core/map-archives';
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
  const tile = await opened
    .get(name)!
    .then((archive) => archive.readTile(...(position.map(Number) as [number, number, number])))
    .catch((error: unknown) => {
      opened.delete(name);
      throw error;
    });
  // MapLibre answers a failed tile by enlarging a coarser one. In the overview, no tile means open sea.
  if (!tile && name !== WORLD_FILE) throw new Error('The map has no such tile.');
  return { data: new Uint8Array(tile && isGzip(tile) ? gunzip(tile) : (tile ?? [])).buffer };
};
