import type { Stamped } from '../sync';
import type { RecordReader, Reference } from './definition';
import { definitionOf, RECORD_TYPES, type RecordKey, type RecordType } from './registry';

export type Link = RecordKey & { field: string; onDelete: Reference['onDelete'] };

const referencesOf = (type: RecordType) =>
  Object.entries(definitionOf(type).references ?? {}) as [string, Reference][];

/** By convention, a field that holds several ids ends in `Ids`. */
const holdsList = (field: string) => field.endsWith('Ids');

export function linksOf(type: RecordType, record: Stamped | null): Link[] {
  return referencesOf(type).flatMap(([field, { to, onDelete }]) =>
    [record?.[field]]
      .flat()
      .filter((id) => typeof id === 'string')
      .map((id) => ({ type: to, id, field, onDelete })),
  );
}

export function addedLinks(type: RecordType, before: Stamped | null, after: Stamped | null): Link[] {
  const known = new Set(linksOf(type, before).map(({ field, id }) => field + id));
  return linksOf(type, after).filter(({ field, id }) => !known.has(field + id));
}

export function withoutLink(record: Stamped, { field, id }: Pick<Link, 'field' | 'id'>): Stamped {
  const value = record[field];
  return { ...record, [field]: Array.isArray(value) ? value.filter((other) => other !== id) : null };
}

export type Dependant = { type: RecordType; record: Stamped; link: Link };

/** Every record that links to `target`. */
export async function dependantsOf(target: RecordKey, records: RecordReader): Promise<Dependant[]> {
  const dependants: Dependant[] = [];
  for (const type of RECORD_TYPES) {
    for (const [field, { to, onDelete }] of referencesOf(type)) {
      if (to !== target.type) continue;
      const link = { ...target, field, onDelete };
      const found = await records.find(type, { [field]: holdsList(field) ? { has: target.id } : target.id });
      for (const record of found) dependants.push({ type, record, link });
    }
  }
  return dependants;
}

/** `after` is null for a record that goes too, and otherwise the record without its links to what goes. */
export type DeletionEffect = { type: RecordType; before: Stamped; after: Stamped | null };

/** What else changes when `target` is deleted: unlinking first, then deletions, dependants before their parents. */
export async function deletionEffects(target: RecordKey, records: RecordReader): Promise<DeletionEffect[]> {
  const doomed = new Set([target.type + target.id]);
  const deletions: DeletionEffect[] = [];
  const unlinked = new Map<string, DeletionEffect>();

  async function follow(parent: RecordKey) {
    for (const { type, record, link } of await dependantsOf(parent, records)) {
      const key = type + record.id;
      if (doomed.has(key)) continue;
      if (link.onDelete === 'unlink') {
        unlinked.set(key, {
          type,
          before: record,
          after: withoutLink(unlinked.get(key)?.after ?? record, link),
        });
        continue;
      }
      doomed.add(key);
      await follow({ type, id: record.id });
      deletions.push({ type, before: record, after: null });
    }
  }

  await follow(target);
  return [...unlinked.values(), ...deletions];
}
