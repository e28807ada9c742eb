import { intersection, maxBy, sortBy } from 'es-toolkit';
import { gzipSync } from 'fflate';
import { PbfReader } from 'pbf';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';
import { MAX_MAP_TILES } from '../offline-area';
import { bboxSchema, MAX_TILE_ZOOM } from '../tile-set';
import { damagedMap, emptyMap, gunzip, isGzip, startsWith, tooManyTiles, unknownMap } from './bytes';
import type { ByteSource } from './bytes';
import { readMetadata, tileSetOf, type ArchiveFacts } from './facts';
import { openSqliteFile, type SqliteRow, type SqliteTable } from './sqlite-file';
import { boundsOfTiles, overlapOf, type TileBox } from './tile-grid';

const POSITION = ['zoom_level', 'tile_column', 'tile_row'];

const TILE_MARKS: [string, TileType][] = [
  ['\x89PNG', TileType.Png],
  ['\xff\xd8\xff', TileType.Jpeg],
  ['RIFF', TileType.Webp],
  ['\x1a', TileType.Mvt],
];

/** Judges by the bytes, since the metadata often names no format. Throws if the tile does not parse. */
export function inspectTile(stored: Uint8Array) {
  const tile = isGzip(stored) ? gunzip(stored) : stored;
  const tileType =
    tile.length === 0
      ? TileType.Mvt
      : (TILE_MARKS.find(([mark]) => startsWith(tile, mark))?.[1] ?? TileType.Unknown);
  const layers: string[] = [];
  if (tileType === TileType.Mvt) {
    const reader = new PbfReader(tile);
    const readName = (tag: number) => void (tag === 1 && layers.push(reader.readString()));
    reader.readFields((tag) => void (tag === 3 && reader.readMessage(readName, null)), null);
  }
  return { tileType, layers };
}

/** `tiles` is a table, or a view that joins a table of positions to one of images on the columns they share. */
function findTileTables(tables: SqliteTable[]) {
  const has = (table: SqliteTable, columns: string[]) =>
    columns.every((name) => table.columns.includes(name));
  const images = tables.find((table) => has(table, ['tile_data']));
  if (!images) throw unknownMap();
  if (has(images, POSITION)) return { images, positions: null, key: [] };
  const keyOf = (table: SqliteTable) => intersection(table.columns, images.columns);
  const positions = maxBy(
    tables.filter((table) => has(table, POSITION)),
    (table) => keyOf(table).length,
  );
  if (!positions || keyOf(positions).length === 0) throw unknownMap();
  return { images, positions, key: keyOf(positions) };
}

/** Hands each tile to `append`, and returns the index of what it appended. */
export async function copyMbtiles(source: ByteSource, append: (bytes: Uint8Array) => Promise<void>) {
  const file = await openSqliteFile(source);
  const metadataTable = file.tables.find(({ name }) => name === 'metadata');
  // A GeoPackage has the same tile columns on another grid, and no such table.
  if (!metadataTable) throw unknownMap();
  const { images, positions, key } = findTileTables(file.tables);
  const metadata = new Map<unknown, string>();
  await file.eachRow(metadataTable, ({ name, value }) => value && metadata.set(name, String(value)));
  const told = readMetadata({ ...Object.fromEntries(metadata), ...JSON.parse(metadata.get('json') ?? '{}') });

  const entries = new Map<number, Entry>();
  const boxes = new Map<number, TileBox>();
  const spots = new Map<string, Pick<Entry, 'offset' | 'length'>>();
  const keyOf = (row: SqliteRow) => key.map((column) => row[column]).join();
  let facts: ArchiveFacts | undefined;
  let dataLength = 0;

  function place(row: SqliteRow, spot: Pick<Entry, 'offset' | 'length'> | undefined) {
    const [zoom, x, rowFromSouth] = POSITION.map((column) => Number(row[column])) as [number, number, number];
    const y = 2 ** zoom - 1 - rowFromSouth;
    if (![zoom, x, y].every(Number.isInteger) || zoom > MAX_TILE_ZOOM) throw damagedMap();
    // Some tools write a margin of tiles beyond the edge of the world.
    if (!spot || Math.min(x, y) < 0 || Math.max(x, y) >= 2 ** zoom) return;
    const tileId = zxyToTileId(zoom, x, y);
    if (entries.set(tileId, { tileId, ...spot, runLength: 1 }).size > MAX_MAP_TILES) throw tooManyTiles();
    const { left = x, top = y, right = x, bottom = y } = boxes.get(zoom) ?? {};
    boxes.set(zoom, {
      zoom,
      left: Math.min(left, x),
      top: Math.min(top, y),
      right: Math.max(right, x),
      bottom: Math.max(bottom, y),
    });
  }

  await file.eachRow(images, async (row) => {
    const tile = row.tile_data;
    if (!(tile instanceof Uint8Array) || tile.length === 0) return;
    facts ??= factsFromFirstTile(tile, told);
    const isVector = facts.tileType === TileType.Mvt;
    if (isVector && told.layers.length === 0)
      facts.layers = [...new Set([...facts.layers, ...inspectTile(tile).layers])];
    const stored = isVector && !isGzip(tile) ? gzipSync(tile, { level: 0 }) : tile;
    const spot = { offset: dataLength, length: stored.length };
    dataLength += stored.length;
    if (!positions) place(row, spot);
    else if (spots.set(keyOf(row), spot).size > MAX_MAP_TILES) throw tooManyTiles();
    await append(stored);
  });
  if (positions) await file.eachRow(positions, (row) => place(row, spots.get(keyOf(row))));
  if (!facts || entries.size === 0) throw emptyMap();

  const levels = sortBy([...boxes.values()], ['zoom']);
  const covered = boundsOfTiles(levels.at(-1)!);
  const claimed = bboxSchema.safeParse(metadata.get('bounds')?.split(',').map(Number)).data;
  // Many files claim the whole world, whatever they hold.
  const believable = claimed && claimed[2] - claimed[0] < 359 && overlapOf(claimed, covered);
  return {
    entries: [...entries.values()],
    facts: {
      ...facts,
      bbox: believable ? claimed : covered,
      minZoom: levels[0]!.zoom,
      maxZoom: levels.at(-1)!.zoom,
    },
  };
}

function factsFromFirstTile(tile: Uint8Array, told: ReturnType<typeof readMetadata>): ArchiveFacts {
  const { tileType } = inspectTile(tile);
  const tileCompression = tileType === TileType.Mvt || isGzip(tile) ? Compression.Gzip : Compression.None;
  const facts: ArchiveFacts = {
    ...told,
    tileType,
    tileCompression,
    bbox: [-180, -85, 180, 85],
    minZoom: 0,
    maxZoom: 0,
  };
  // What cannot be drawn is refused before the long copy, where the metadata allows it.
  if (tileType !== TileType.Mvt || told.layers.length > 0) tileSetOf(facts);
  return facts;
}
