import {
  copyId,
  receivedFields,
  trackSentSchema,
  type ScannedTrail,
  type sendTrackSchema,
} from '@bringsel/core';
import type { z } from 'zod';
import type { AppSession } from '../session/app-session';
import { saveTrack } from '../tracks/points';

/** Gives a teammate a copy. The server makes it, so the track has to get there first. */
export async function sendTrack(
  { api, sync }: AppSession,
  trackId: string,
  terms: z.input<typeof sendTrackSchema>,
) {
  await sync.syncNow();
  return trackSentSchema.parse((await api.post(`/api/tracks/${trackId}/send`, terms)).data);
}

/** Scanning the same codes again leads to the same track. */
export function keepScannedTrail({ store, userId }: AppSession, trail: ScannedTrail) {
  const id = copyId(trail.digest, userId);
  const fields = { ...receivedFields(trail), id, role: 'runner', source: 'phone' } as const;
  return store.transact(
    async (transaction) =>
      (await transaction.get('track', id)) ?? saveTrack(transaction, fields, trail.segments),
  );
}
