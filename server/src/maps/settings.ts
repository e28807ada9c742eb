import { basename } from 'node:path';
import { MAX_TILE_ZOOM } from '@bringsel/core';
import { kebabCase, uniqBy } from 'es-toolkit';
import { z } from 'zod';

export const isAddress = (location: string) => /^https?:\/\//i.test(location);
export const isTileTemplate = (location: string) => location.includes('{z}');

function nameFor(location: string) {
  if (!isAddress(location) || !URL.canParse(location)) return basename(location, '.pmtiles');
  const { hostname, pathname } = new URL(location);
  return isTileTemplate(location) ? hostname : basename(pathname, '.pmtiles');
}

function readEntry(entry: string): z.input<typeof entrySchema> {
  const [location = '', given, attribution, maxZoom] = entry
    .split('|')
    .map((part) => part.trim() || undefined);
  const name = given ?? nameFor(location);
  return { id: kebabCase(name), name, location, attribution, maxZoom };
}

const entrySchema = z
  .object({
    id: z.string().min(1, 'Write each map as: file or address | name | attribution'),
    name: z.string().max(60, "A map's name may have 60 characters"),
    location: z.string(),
    attribution: z.string().optional(),
    maxZoom: z.coerce
      .number<string | undefined>('The fourth part is the last zoom level')
      .int()
      .min(0)
      .max(MAX_TILE_ZOOM)
      .default(18),
  })
  .refine(({ location }) => !isAddress(location) || URL.canParse(location), 'This is not a valid address')
  .refine(
    ({ location }) =>
      !isTileTemplate(location) || (isAddress(location) && /\{x\}/.test(location) && /\{y\}/.test(location)),
    'A tile address starts with https:// and holds {z}, {x} and {y}',
  )
  .refine(
    ({ location, attribution }) => !isTileTemplate(location) || attribution,
    'A tile address needs its attribution: address | name | attribution',
  );

export type SourceSetting = z.infer<typeof entrySchema>;

export const mapSettings = {
  MAP_SOURCES: z
    .string()
    .default('')
    .transform((text) =>
      text
        .split(/[;\n]/)
        .filter((entry) => entry.trim())
        .map(readEntry),
    )
    .pipe(z.array(entrySchema))
    .refine((all) => uniqBy(all, ({ id }) => id).length === all.length, 'Give each map a name of its own'),
};
