import { z } from 'zod';

const LAST_INSTANT = Date.UTC(2200, 0, 1);

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .overwrite((value) => value.replace(UNSTORABLE, '').trim());

const lat = () => z.number().min(-90).max(90);
const lon = () => z.number().min(-180).max(180);

/** The building blocks of record and request schemas. */
export const field = {
  id: () => z.uuid().lowercase(),
  /** Epoch milliseconds. */
  instant: () => z.int().min(0).max(LAST_INSTANT),
  /** A calendar day, `YYYY-MM-DD`, the same in every time zone. */
  day: () => z.iso.date().refine((day) => day >= '1900' && day < '2200', 'date_out_of_range'),
  text,
  name: (maxLength = 120) => text(maxLength).min(1),
  notes: () => text(10_000).default(''),
  lat,
  lon,
  latLon: () => z.object({ lat: lat(), lon: lon() }),
  photoUrl: () => z.templateLiteral(['/media/', z.uuid()]),
  optional: <Schema extends z.ZodType>(schema: Schema) => schema.nullable().prefault(null),
};

export const recordSchema = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object({ id: field.id(), updatedAt: field.instant(), ...shape });

export const SEARCH_TYPES = [
  'mantrailing',
  'area',
  'rubble',
  'avalanche',
  'cadaver',
  'object',
  'drone',
] as const;
export type SearchType = (typeof SEARCH_TYPES)[number];
