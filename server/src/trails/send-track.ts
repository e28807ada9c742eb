import {
  assertNotHidden,
  copyId,
  decodeChunks,
  encodeChunks,
  notFound,
  receivedFields,
  Refusal,
} from '@bringsel/core';
import type { sendTrackSchema, User } from '@bringsel/core';
import { omit } from 'es-toolkit';
import type { z } from 'zod';
import type { RecordTransaction } from '../records/transaction';
import { appendChunks, readChunks } from '../tracks/chunks';

export async function sendTrack(
  records: RecordTransaction,
  senderId: string,
  trackId: string,
  { recipientId, name, blind }: z.output<typeof sendTrackSchema>,
) {
  const [track, sender] = [await records.get('track', trackId), await records.get('user', senderId)];
  if (!sender || track?.ownerId !== senderId) throw notFound();
  assertNotHidden(track);

  const memberships = await records.find('membership', { userId: senderId, status: 'active' });
  const orgIds = memberships.map(({ orgId }) => orgId);
  const shared = await records.find('membership', {
    userId: recipientId,
    status: 'active',
    orgId: { in: orgIds },
  });
  if (shared.length === 0 || recipientId === senderId) {
    throw new Refusal('not_a_teammate', 'The recipient is no teammate of yours.', { status: 403 });
  }

  const id = copyId(trackId, recipientId);
  if (await records.get('track', id)) return { alreadySent: true };

  const arrived = await readChunks(records.db, trackId, { limit: track.chunkCount });
  if (track.status !== 'finished' || arrived.length < track.chunkCount) {
    throw new Refusal('track_not_arrived', 'The track has not fully arrived yet.', { status: 409 });
  }
  // Encoded afresh, so that the copy holds nothing that a rewind took back.
  const chunks = encodeChunks(decodeChunks(arrived));
  const copy = await records.save('track', {
    ...omit(track, ['dogId', 'partnerTrackId', 'trackerId', 'trackerWindows', 'revealedAt']),
    ...receivedFields({ name, blind, from: sender.displayName, waypoints: track.waypoints }),
    id,
    ownerId: recipientId,
    chunkCount: chunks.length,
  });
  await appendChunks(records.db, copy, 0, chunks);
  return { alreadySent: false };
}

/** When an account is deleted, its teammates keep the tracks that it gave them, without its name. */
export async function forgetSender(records: RecordTransaction, { id, displayName }: User) {
  const orgIds = records.writes
    .filter(({ type, before }) => type === 'membership' && before?.userId === id)
    .map(({ before }) => String(before!.orgId));
  const teammates = await records.find('membership', { orgId: { in: orgIds } });
  const copies = await records.find('track', {
    ownerId: { in: teammates.map(({ userId }) => userId) },
    receivedFrom: displayName,
  });
  for (const copy of copies) await records.update('track', copy.id, { receivedFrom: null });
}
