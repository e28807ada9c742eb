import { v5 as nameBasedUuid } from 'uuid';
import type { z } from 'zod';
import { invalidInput } from '../refusal';
import type { Stamped } from '../sync';
import { alertRecords } from './alerts';
import type { RecordDefinition } from './definition';
import { dogRecordRecords } from './dog-record';
import { missionRecords } from './missions';
import { personalRecords } from './personal';
import { planRecords } from './plans';
import { rosterRecords } from './roster';
import { teamRecords } from './team';
import { trackingRecords } from './tracking';

const definitions = {
  ...personalRecords,
  ...dogRecordRecords,
  ...trackingRecords,
  ...planRecords,
  ...teamRecords,
  ...rosterRecords,
  ...alertRecords,
  ...missionRecords,
};

type SchemaOf<Type extends RecordType> = (typeof definitions)[Type]['schema'];
type Records = { [Type in RecordType]: z.output<SchemaOf<Type>> };
type Drafts = { [Type in RecordType]: Omit<z.input<SchemaOf<Type>>, 'id' | 'updatedAt'> & { id?: string } };

export type RecordType = keyof typeof definitions;
export type RecordOf<Type extends RecordType> = Records[Type];
/** What it takes to make a record: fields with defaults may be left out. */
export type DraftOf<Type extends RecordType> = Drafts[Type];
export type RecordKey = { type: RecordType; id: string };

export const RECORD_TYPES = Object.keys(definitions) as RecordType[];

export const isRecordType = (type: string): type is RecordType => Object.hasOwn(definitions, type);

/** A definition as seen by code that handles every type alike. */
export const definitionOf = (type: RecordType) =>
  definitions[type] as unknown as RecordDefinition<z.ZodType<Stamped>>;

export function parseRecord(type: RecordType, body: unknown): Stamped {
  const parsed = definitionOf(type).schema.safeParse(body);
  if (!parsed.success) throw invalidInput(parsed.error.issues);
  return parsed.data;
}

const ID_NAMESPACE = '6f1d3c0e-52b7-4a59-9d0b-7be1c2a4f8d3';

/** The id that a record of a type with an `identity` must have. */
export function derivedId<Type extends RecordType>(type: Type, fields: Partial<RecordOf<Type>>): string {
  const values: Record<string, unknown> = fields;
  const parts = (definitionOf(type).identity ?? []).map((name) => values[name]);
  return nameBasedUuid(JSON.stringify([type, ...parts]), ID_NAMESPACE);
}

export const idForDraft = (type: RecordType, draft: { id?: string }, randomId: () => string) =>
  draft.id ?? (definitionOf(type).identity ? derivedId(type, draft) : randomId());
