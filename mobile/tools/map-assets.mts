import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export async function prepareMapAssets(publicFolder: string) {
  const worker = fileURLToPath(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
  await cp(worker, join(publicFolder, 'map-assets/maplibre-gl-worker.mjs'));
}
