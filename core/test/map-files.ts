import { gzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { tilesCovering, writeArchiveIndex } from '../src/maps/archives';

/** Like a browser's, it spoils the spare bytes that it is handed. */
export const sourceOf = (bytes) => ({
  size: bytes.length,
  async read(offset, length, spare?) {
    spare?.fill(0);
    return Buffer.from(bytes.subarray(offset, offset + length));
  },
});

/** Every `[zoom, x, y]` within the box, in the order of an archive. */
export function tilesWithin(bbox, minZoom, maxZoom) {
  const tiles = [];
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const { left, top, right, bottom } = tilesCovering(bbox, zoom);
    for (let x = left; x <= right; x++) {
      for (let y = top; y <= bottom; y++) tiles.push({ id: zxyToTileId(zoom, x, y), position: [zoom, x, y] });
    }
  }
  return tiles.sort((one, other) => one.id - other.id).map(({ position }) => position);
}

/** Begins like a PNG, and says which tile it is. */
export const namedTile = (position, length = 40) =>
  Buffer.alloc(length, `\x89PNG ${position.join('/')} `, 'latin1');

export function vectorTile(...layerNames) {
  const writer = new PbfWriter();
  for (const name of layerNames) writer.writeMessage(3, () => writer.writeStringField(1, name), null);
  return Buffer.from(writer.finish());
}

/** The two ends of a raster archive that covers the box with tiles of `lengthOf(position)` bytes. */
export function rasterIndex(extent, lengthOf) {
  const positions = tilesWithin(extent.bbox, extent.minZoom, extent.maxZoom);
  let dataLength = 0;
  const entries = positions.map((position) => {
    const length = lengthOf(position);
    return {
      tileId: zxyToTileId(...position),
      offset: (dataLength += length) - length,
      length,
      runLength: 1,
    };
  });
  const facts = { tileType: TileType.Png, tileCompression: Compression.None, tileSize: 256, layers: [] };
  return {
    ...writeArchiveIndex(entries, dataLength, { ...facts, attribution: 'Test map', ...extent }),
    positions,
    dataLength,
  };
}

export function pmtilesFile(extent, tileAt = namedTile) {
  const { head, tail, positions } = rasterIndex(extent, (position) => tileAt(position).length);
  return Buffer.concat([head, ...positions.map((position) => tileAt(position)), tail]);
}

/** As the common tools lay their files out. */
export const MBTILES_LAYOUTS = {
  flat: {
    create: 'create table tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob)',
    inserts: ['insert into tiles values (@zoom, @x, @row, @data)'],
  },
  quoted: {
    create: `CREATE TABLE "tiles" ([tile_data] BLOB NOT NULL, -- the picture, as it is
      "tile_row" NUMERIC(10, 0), \`tile_column\` INTEGER, "zoom_level" INTEGER,
      CONSTRAINT position PRIMARY KEY (zoom_level, tile_column, tile_row)) WITHOUT ROWID`,
    inserts: ['insert into tiles values (@data, @row, @x, @zoom)'],
  },
  tippecanoe: {
    create: `create table map (zoom_level integer, tile_column integer, tile_row integer, tile_id text);
      create table images (zoom_level integer, tile_data blob, tile_id text);
      create table grids (zoom_level integer, tile_column integer, tile_row integer, grid blob)`,
    inserts: [
      `insert into map values (@zoom, @x, @row, 'h' || @id)`,
      `insert into images values (@zoom, @data, 'h' || @id)`,
    ],
  },
  planetiler: {
    create: `create table tiles_shallow (zoom_level integer, tile_column integer, tile_row integer,
        tile_data_id integer, primary key (zoom_level, tile_column, tile_row)) without rowid;
      create table tiles_data (tile_data_id integer primary key, tile_data blob)`,
    inserts: [
      'insert into tiles_shallow values (@zoom, @x, @row, @id)',
      'insert into tiles_data values (@id, @data)',
    ],
  },
};

/** Returns the file's bytes, unless it is written to `path`. */
export function mbtilesFile(
  positions,
  { layout = 'flat', tileAt = namedTile, metadata = {}, pageSize = 4096, path = undefined } = {},
) {
  const database = new Database(path);
  database.exec(`pragma page_size = ${pageSize}; begin; create table metadata (name text, value text);
    ${MBTILES_LAYOUTS[layout].create}`);
  for (const entry of Object.entries(metadata))
    database.prepare('insert into metadata values (?, ?)').run(entry);
  const inserts = MBTILES_LAYOUTS[layout].inserts.map((sql) => database.prepare(sql));
  positions.forEach(([zoom, x, y], id) => {
    const values = { zoom, x, row: 2 ** zoom - 1 - y, id, data: tileAt([zoom, x, y]) };
    for (const insert of inserts) insert.run(values);
  });
  database.exec('commit');
  const bytes = path ? null : database.serialize();
  database.close();
  return bytes;
}

export const packedVectorTile = (...layerNames) => gzipSync(vectorTile(...layerNames));
