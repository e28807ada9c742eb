import {
  checkWrite,
  derivedId,
  loadActor,
  parseRecord,
  responseDraft,
  type AlertAnswer,
} from '@bringsel/core';
import type { Context } from '../context';

/** Stores an answer that came by socket or from the answer page, under the same rules as one that is synced. */
export const recordAnswer = ({ records: service }: Context, userId: string, given: AlertAnswer) =>
  service.transact(userId, async (records) => {
    const id = derivedId('alertResponse', { alertId: given.alertId, userId });
    const before = await records.get('alertResponse', id);
    // The app also syncs each answer, so this one or a later one may be here already.
    if (before && given.answeredAt !== undefined && given.answeredAt <= before.answeredAt) return;

    const answeredAt = Math.min(given.answeredAt ?? Infinity, records.now);
    const after = parseRecord('alertResponse', {
      ...responseDraft({ ...given, userId, answeredAt }, await records.get('dog', given.dogId)),
      id,
      updatedAt: Math.max(answeredAt, (before?.updatedAt ?? 0) + 1),
    });
    const actor = await loadActor(userId, records);
    await checkWrite('alertResponse', { actor, before, after }, records);
    await records.put('alertResponse', after, actor);
  });
