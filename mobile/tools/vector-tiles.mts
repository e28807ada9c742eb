import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { tilesCovering, writeArchiveIndex, type ArchiveFacts } from '@bringsel/core/map-archives';
import { mapValues, pickBy } from 'es-toolkit';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';
import vtPbf from 'vt-pbf';

type Extent = Pick<ArchiveFacts, 'bbox' | 'minZoom' | 'maxZoom' | 'attribution'>;

/** Cuts layers of GeoJSON features into a PMTiles archive of vector tiles. */
export function tileFeatures(layers: Record<string, Feature[]>, extent: Extent): Buffer {
  const tilers = mapValues(
    layers,
    (features) =>
      new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: extent.maxZoom, tolerance: 2 }),
  );
  const tiles: Buffer[] = [];
  const entries: Entry[] = [];
  let offset = 0;
  for (let zoom = extent.minZoom; zoom <= extent.maxZoom; zoom++) {
    const { left, top, right, bottom } = tilesCovering(extent.bbox, zoom);
    for (let x = left; x <= right; x++) {
      for (let y = top; y <= bottom; y++) {
        const cut = pickBy(
          mapValues(tilers, (tiler) => tiler.getTile(zoom, x, y)),
          (tile) => !!tile?.features.length,
        );
        if (Object.keys(cut).length === 0) continue;
        const tile = gzipSync(vtPbf.fromGeojsonVt(cut as never, { version: 2 }));
        tiles.push(tile);
        entries.push({ tileId: zxyToTileId(zoom, x, y), offset, length: tile.length, runLength: 1 });
        offset += tile.length;
      }
    }
  }
  entries.sort((one, other) => one.tileId - other.tileId);
  const format = { tileType: TileType.Mvt, tileCompression: Compression.Gzip, tileSize: 512 };
  const { head, tail } = writeArchiveIndex(entries, offset, {
    ...extent,
    ...format,
    layers: Object.keys(layers),
  });
  return Buffer.concat([head, ...tiles, tail]);
}

/** Builds the file unless it is newer than all its inputs. Several processes may do so at once. */
export async function buildIfStale(path: string, inputs: string[], build: () => Promise<Uint8Array>) {
  const builtAt = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if ([import.meta.filename, ...inputs].every((input) => statSync(input).mtimeMs < builtAt)) return;
  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, await build());
  await rename(draft, path);
}
