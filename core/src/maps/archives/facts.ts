import { unescape } from 'es-toolkit';
import { Compression, TileType } from 'pmtiles';
import { z } from 'zod';
import type { Bounds } from '../../geo';
import { Refusal } from '../../refusal';
import { tileSetSchema, type TileSet } from '../tile-set';
import { damagedMap, unsupportedTiles } from './bytes';

const MAX_ATTRIBUTION_LENGTH = 300;

/** What an archive says about itself. */
export type ArchiveFacts = {
  tileType: TileType;
  tileCompression: Compression;
  bbox: Bounds;
  minZoom: number;
  maxZoom: number;
  attribution: string;
  tileSize: number;
  layers: string[];
};

/** Attributions come as HTML, and are shown as text. */
const plainText = (html: string) =>
  unescape(html.replace(/<[^<>]*>/g, (tag) => (tag.startsWith('<http') ? tag.slice(1, -1) : ' ')))
    .replaceAll('&copy;', '©')
    .replace(/(\s|&nbsp;)+/g, ' ')
    .trim()
    .slice(0, MAX_ATTRIBUTION_LENGTH);

const metadataSchema = z.object({
  attribution: z.string().transform(plainText).catch(''),
  tileSize: z.coerce.number().pipe(z.literal(512)).or(z.literal(256)).catch(256),
  vector_layers: z.array(z.object({ id: z.string() })).catch([]),
});

export function readMetadata(metadata: unknown) {
  const { vector_layers, ...rest } = metadataSchema.parse(metadata);
  return { ...rest, layers: vector_layers.map(({ id }) => id) };
}

function kindOf({ tileType, tileCompression, layers }: ArchiveFacts): TileSet['kind'] {
  if (tileCompression > Compression.Gzip) throw unsupportedTiles();
  if ([TileType.Png, TileType.Jpeg, TileType.Webp].includes(tileType)) return 'raster';
  if (tileType !== TileType.Mvt) throw unsupportedTiles();
  if (layers.includes('transportation')) return 'openmaptiles';
  // Protomaps before version 4 had a `natural` layer, and other names for every property.
  if (layers.includes('earth') && layers.includes('roads') && !layers.includes('natural')) return 'protomaps';
  throw new Refusal('map_schema_unknown', 'Vector tiles must follow the Protomaps 4 or OpenMapTiles schema.');
}

/** Refuses what the app could not draw. */
export function tileSetOf(facts: ArchiveFacts): TileSet {
  const { data } = tileSetSchema.safeParse({ ...facts, kind: kindOf(facts) });
  if (!data) throw damagedMap();
  return data;
}
