import { isEqual } from 'es-toolkit';
import { forbidden } from '../refusal';
import type { Stamped } from '../sync';
import type { RecordReader, Write } from './definition';
import { actorWith, holdsAny, type Actor } from './grants';
import { addedLinks, type Link } from './references';
import { definitionOf, derivedId, type RecordType } from './registry';

export async function loadActor(userId: string, records: RecordReader): Promise<Actor> {
  const seats = [];
  for (const { orgId, roles } of await records.find('membership', { userId, status: 'active' })) {
    const organization = await records.get('organization', orgId);
    if (organization) seats.push({ orgId, roles, modules: organization.modules });
  }
  return actorWith(userId, seats);
}

export const mayRead = async (actor: Actor, type: RecordType, record: Stamped, records: RecordReader) =>
  holdsAny(actor, await definitionOf(type).readers(record, records));

export const mayWrite = async (actor: Actor, type: RecordType, record: Stamped, records: RecordReader) =>
  holdsAny(actor, await definitionOf(type).writers(record, records));

export const changedFields = <Body extends Stamped>(before: Body, after: Body) =>
  Object.keys(after).filter((name) => name !== 'updatedAt' && !isEqual(before[name], after[name]));

/** False for a record that sits on an id which is derived for another. */
export const hasOwnId = (type: RecordType, record: Stamped) =>
  !definitionOf(type).identity || record.id === derivedId(type, record);

/** Throws a `Refusal` unless the write is permitted and keeps the type's rules. */
export async function checkWrite(type: RecordType, write: Write<Stamped>, records: RecordReader) {
  const { actor, before, after } = write;
  const definition = definitionOf(type);
  for (const version of [before, after]) {
    if (version && !(await mayWrite(actor, type, version, records))) throw forbidden();
  }
  const fixed = [...(definition.identity ?? []), ...(definition.fixed ?? [])];
  if (before && after && changedFields(before, after).some((name) => fixed.includes(name))) throw forbidden();
  if (!before && after && !hasOwnId(type, after)) throw forbidden();
  await definition.check?.(write, records);
}

/** Someone who lost access to a team while offline keeps their dog, plan or training, without its link to the team. */
const sharesWithTeam = ({ type, onDelete }: Link) =>
  onDelete === 'unlink' && (type === 'organization' || type === 'session');

/**
 * Refuses links to what the writer cannot read, and returns those that lead nowhere.
 * Only the server can tell the two apart, since a device holds nothing that its user cannot read.
 */
export async function checkLinks(
  type: RecordType,
  { actor, before, after }: Write<Stamped>,
  records: RecordReader,
) {
  const dangling = [];
  for (const link of addedLinks(type, before, after)) {
    const target = await records.get(link.type, link.id);
    if (target && (await mayRead(actor, link.type, target, records))) continue;
    if (target && !sharesWithTeam(link)) throw forbidden();
    dangling.push(link);
  }
  return dangling;
}
