import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buildIfStale, tileFeatures } from '../../mobile/tools/vector-tiles.mjs';
import { drawLandscape, SAMPLE_BBOX } from './landscape';

/** Writes the sample map into the folder and returns its `MAP_SOURCES` value. */
export async function writeSampleMap(folder: string): Promise<string> {
  const path = join(folder, 'sample-ground.pmtiles');
  const recipes = (await readdir(import.meta.dirname)).map((name) => join(import.meta.dirname, name));
  const extent = {
    bbox: SAMPLE_BBOX,
    minZoom: 8,
    maxZoom: 15,
    attribution: 'Sample map of an invented place',
  };
  await buildIfStale(path, recipes, async () => tileFeatures(drawLandscape(), extent));
  return `${path} | Sample training ground`;
}
