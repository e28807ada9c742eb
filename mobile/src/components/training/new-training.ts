import { factsFromTracks, type DraftOf } from '@bringsel/core';
import { clamp } from 'es-toolkit';
import type { LocalStore } from '../../lib/db/store';

/** Where the user came from: a dog, a session or tracks, whose ids are joined by commas. */
export type TrainingOrigin = { dogId?: string; sessionId?: string; trackIds?: string };

const LATEST = { orderBy: 'date', descending: true, limit: 1 } as const;

/** A training that can be saved as it is: what its origin tells, and otherwise as last time. Null without a dog. */
export async function newTraining(
  store: LocalStore,
  userId: string,
  origin: TrainingOrigin,
): Promise<DraftOf<'trainingRecord'> | null> {
  const tracks = await store.find('track', {
    ownerId: userId,
    id: { in: origin.trackIds?.split(',') ?? [] },
  });
  const facts = factsFromTracks(tracks);
  const [lastOfAll] = await store.list('trainingRecord', { where: { handlerId: userId }, ...LATEST });
  const ownDogs = await store.list('dog', { where: { ownerUserId: userId }, orderBy: 'retired' });
  const dog =
    (await store.get('dog', origin.dogId || (facts.dogId ?? null))) ??
    ownDogs.find(({ id, retired }) => id === lastOfAll?.dogId && !retired) ??
    ownDogs[0];
  if (!dog) return null;

  const [last] = await store.list('trainingRecord', { where: { dogId: dog.id }, ...LATEST });
  const session = await store.get('session', origin.sessionId ?? null);
  return {
    date: session ? clamp(store.now(), session.start, session.end) : store.now(),
    type: last?.type ?? 'area',
    difficulty: last?.difficulty ?? 3,
    result: 'success',
    ...facts,
    dogId: dog.id,
    handlerId: dog.ownerUserId,
    sessionId: session?.id,
    trackIds: tracks.map(({ id }) => id),
  };
}
