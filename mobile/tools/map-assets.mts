import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { range } from 'es-toolkit';
import { unzipSync, zipSync } from 'fflate';
import { MAP_FONTS, WORLD_FILE } from '../src/lib/maps/bundled';
import { buildIfStale } from './vector-tiles.mjs';
import { buildWorldOverview } from './world-overview.mjs';

const load = createRequire(import.meta.url);
const here = (path: string) => join(import.meta.dirname, path);

/** Phones get this as one asset, and unpack it on first use. */
const BUNDLE = here('../assets/generated/map-assets.zip');
const ATLAS = load.resolve('world-atlas/countries-50m.json');
const TYPEFACES = {
  [MAP_FONTS.regular]: load.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  [MAP_FONTS.bold]: load.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
};

/** Latin and punctuation. A browser draws other scripts with its own fonts. */
const FOR_BROWSERS = /\.pmtiles$|\/(0|256|8192)-\d+\.pbf$/;

/** All 256 ranges, most of them empty: on phones, one that is missing blanks every tile that asks for it. */
async function drawGlyphs(name: string, typefacePath: string) {
  const drawRange = promisify(load('fontnik').range);
  const font = await readFile(typefacePath);
  return Promise.all(
    range(0, 65_536, 256).map(async (start) => [
      `fonts/${name}/${start}-${start + 255}.pbf`,
      await drawRange({ font, start, end: start + 255 }),
    ]),
  );
}

async function buildBundle() {
  const glyphs = Promise.all(Object.entries(TYPEFACES).map(([name, path]) => drawGlyphs(name, path)));
  const world = await buildWorldOverview(ATLAS);
  // Not compressed, because the app's package is, and inflating is slow without a JIT.
  return zipSync(
    { [WORLD_FILE]: world, ...Object.fromEntries((await glyphs).flat()) },
    { level: 0, mtime: '2020-01-01' },
  );
}

export async function prepareMapAssets(publicFolder: string) {
  const recipes = ['map-assets.mts', 'world-overview.mts', '../src/lib/maps/bundled.ts'].map(here);
  await buildIfStale(BUNDLE, [...recipes, ATLAS, ...Object.values(TYPEFACES)], buildBundle);

  const folder = join(publicFolder, 'map-assets');
  const files = unzipSync(await readFile(BUNDLE), { filter: ({ name }) => FOR_BROWSERS.test(name) });
  for (const [name, bytes] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), bytes);
  }
  await cp(load.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'), join(folder, 'maplibre-gl-worker.mjs'));
}
