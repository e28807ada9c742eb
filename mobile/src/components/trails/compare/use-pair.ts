import { likelyPartners, type Track } from '@bringsel/core';
import { useLocalQuery } from '../../../lib/db/hooks';
import type { LocalReader } from '../../../lib/db/reader';

export type Side = 'runner' | 'dog';

/** On a line, the handler's track stands for the dog's. */
export const ROLES_OF = { runner: ['runner'], dog: ['dog', 'handler'] } as const;

const OLDEST_TRAIL_MS = 14 * 24 * 3_600_000;

async function partnersOf(records: LocalReader, track: Track | null, side: Side) {
  if (!track) return [];
  const role = { in: ROLES_OF[side] };
  const trainings = await records.find('trainingRecord', {
    handlerId: track.ownerId,
    trackIds: { has: track.id },
  });
  const linkedIds = [...trainings.flatMap(({ trackIds }) => trackIds), track.partnerTrackId ?? ''];
  const linked = await records.find('track', { role, id: { in: linkedIds } });
  const recent = await records.find('track', {
    role,
    date: { gte: track.date - OLDEST_TRAIL_MS, lte: track.date + OLDEST_TRAIL_MS },
  });
  return likelyPartners(track, [...linked, ...recent.filter(({ id }) => !linkedIds.includes(id))], linkedIds);
}

/** The two tracks to compare. A side that was not chosen gets the likeliest partner of the other. */
export const usePair = (runnerId: string | null, dogId: string | null) =>
  useLocalQuery({
    topics: ['track', 'trainingRecord'],
    key: ['pair', runnerId, dogId],
    keepPrevious: true,
    async read(store) {
      const [runner, dog] = [await store.get('track', runnerId), await store.get('track', dogId)];
      const likely = {
        runner: (await partnersOf(store, dog, 'runner'))[0] ?? null,
        dog: (await partnersOf(store, runner, 'dog'))[0] ?? null,
      };
      return { runner: runner ?? likely.runner, dog: dog ?? likely.dog, likely };
    },
  });

export type Pair = NonNullable<ReturnType<typeof usePair>['data']>;
