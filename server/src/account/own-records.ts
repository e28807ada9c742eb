import { concealIfHidden, deletionEffects, linksOf, loadActor, mayRead } from '@bringsel/core';
import type { RecordOf, RecordReader, RecordType, Stamped, Track } from '@bringsel/core';
import { keyBy } from 'es-toolkit';

export type OwnRecords = { [Type in RecordType]?: RecordOf<Type>[] };

/** All that would go with the account, and what names the user and would stay, as far as they may read it. */
export async function ownRecordsOf(userId: string, records: RecordReader): Promise<OwnRecords> {
  const actor = await loadActor(userId, records);
  const own: Partial<Record<RecordType, Stamped[]>> = { user: await records.find('user', { id: userId }) };
  const effects = await deletionEffects({ type: 'user', id: userId }, records);
  // The last effect on a record is its fate.
  for (const { type, before, after } of Object.values(
    keyBy(effects, (effect) => effect.type + effect.before.id),
  )) {
    const namesUser = linksOf(type, before).some(({ id }) => id === userId);
    if (after && !(namesUser && (await mayRead(actor, type, before, records)))) continue;
    (own[type] ??= []).push(type === 'track' ? concealIfHidden(before as Track) : before);
  }
  return own as OwnRecords;
}
