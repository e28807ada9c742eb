import { Refusal, type AreaChoice, type MapSource } from '@bringsel/core';
import { cutArea, damagedMap, openArchive, tileSetOf, type Cut } from '@bringsel/core/map-archives';
import { LRUCache } from 'lru-cache';
import { TileType } from 'pmtiles';
import type { Context } from '../context';
import { digest } from '../secrets';
import { StartupProblem } from '../startup';
import { openLocalFile, openRemoteFile, UPSTREAM_TIMEOUT_MS } from './archive-files';
import { isAddress, isTileTemplate, type SourceSetting } from './settings';

const CONTENT_TYPES: Partial<Record<TileType, string>> = {
  [TileType.Mvt]: 'application/vnd.mapbox-vector-tile',
  [TileType.Png]: 'image/png',
  [TileType.Jpeg]: 'image/jpeg',
  [TileType.Webp]: 'image/webp',
};

interface Source {
  describe(): Promise<MapSource>;
  readTile(zoom: number, x: number, y: number): Promise<{ bytes: Uint8Array; type: string } | null>;
  cut(choice: AreaChoice): Promise<Cut & { version: string }>;
}

function archiveSource({ id, name, location, attribution }: SourceSetting): Source {
  let opening: ReturnType<typeof openSource> | undefined;

  async function openSource() {
    const file = await (isAddress(location) ? openRemoteFile : openLocalFile)(location);
    const archive = await openArchive(file.read);
    if (archive.tileDataEnd > file.size) throw damagedMap();
    archive.facts.attribution = attribution ?? archive.facts.attribution;
    const cuts = new LRUCache<string, Cut>({ max: 16, ttl: 10 * 60_000, updateAgeOnGet: true });
    return { file, archive, cuts, tiles: tileSetOf(archive.facts) };
  }

  /** Opens the archive on first use, and again after it was replaced or could not be opened. */
  async function withArchive<Result>(
    work: (opened: Awaited<ReturnType<typeof openSource>>) => Promise<Result>,
    mayRetry = true,
  ): Promise<Result> {
    opening ??= openSource().catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
    try {
      return await work(await opening);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'map_changed' && mayRetry)) throw error;
      opening = undefined;
      return withArchive(work, false);
    }
  }

  return {
    describe: () => withArchive(async ({ tiles }) => ({ ...tiles, id, name, downloadable: true })),
    readTile: (zoom, x, y) =>
      withArchive(async ({ archive }) => {
        const bytes = await archive.readTile(zoom, x, y);
        return bytes && { bytes, type: CONTENT_TYPES[archive.facts.tileType]! };
      }),
    cut: ({ bbox, minZoom, maxZoom }) =>
      withArchive(async ({ file, archive, cuts }) => {
        // A cached index would not notice that the file has been replaced.
        await file.read(0, 1);
        const key = JSON.stringify([bbox, minZoom, maxZoom]);
        const cut = cuts.get(key) ?? (await cutArea(archive, { bbox, minZoom, maxZoom }));
        cuts.set(key, cut);
        return { ...cut, version: digest(JSON.stringify([file.version, cut.sizeBytes, cut.tiles])) };
      }),
  };
}

/** Tiles pass through this server, so a key in the address stays here and the provider sees no user. */
function tileServiceSource(
  { id, name, location, attribution = '', maxZoom }: SourceSetting,
  publicUrl: string,
): Source {
  const tiles = { kind: 'raster', minZoom: 0, maxZoom, tileSize: 256, attribution } as const;
  return {
    describe: async () => ({ ...tiles, bbox: [-180, -85, 180, 85], id, name, downloadable: false }),
    async readTile(z, x, y) {
      const address = location.replace(/\{([zxy])\}/g, (_, axis: 'z' | 'x' | 'y') =>
        String({ z, x, y }[axis]),
      );
      const response = await fetch(address, {
        headers: { 'user-agent': `Bringsel (${publicUrl})` },
        signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
      });
      const type = response.headers.get('content-type')?.match(/^image\/(png|jpe?g|webp)/)?.[0];
      if (response.ok && type) return { bytes: new Uint8Array(await response.arrayBuffer()), type };
      await response.body?.cancel();
      if (response.status === 404 || response.status === 204) return null;
      throw new Error(`The tile service answered with status ${response.status} and no picture.`);
    },
    cut: () => Promise.reject(new Refusal('map_view_only', 'This map may be viewed, but not downloaded.')),
  };
}

export type Sources = Awaited<ReturnType<typeof openSources>>;

export async function openSources({ settings, log }: Context) {
  const sources = new Map<string, Source>();
  for (const setting of settings.MAP_SOURCES) {
    const { id, location } = setting;
    const source = isTileTemplate(location)
      ? tileServiceSource(setting, settings.PUBLIC_URL)
      : archiveSource(setting);
    sources.set(id, source);
    // Addresses are tried on first use: another host's outage must not keep this server from starting.
    if (isAddress(location)) continue;
    await source.describe().catch(({ message }: Error) => {
      throw new StartupProblem(
        `MAP_SOURCES: ${location} is not a PMTiles archive that can be used. ${message}`,
      );
    });
  }

  async function use<Result>(id: string, work: (source: Source) => Promise<Result>) {
    const source = sources.get(id);
    if (!source) throw new Refusal('map_source_gone', 'The server has no such map.', { status: 404 });
    return work(source).catch((error: Error) => {
      if (error instanceof Refusal) throw error;
      log.warn({ map: id }, `A map could not be read: ${error.message}`);
      throw new Refusal('map_unavailable', 'The server cannot read this map right now.', { status: 503 });
    });
  }

  async function list() {
    const described = [...sources].map(([id, source]) =>
      source.describe().catch(({ message }: Error) => log.warn({ map: id }, `A map is left out: ${message}`)),
    );
    return (await Promise.all(described)).filter((source) => source !== undefined);
  }

  return { use, list };
}
