import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { forbidden, Refusal } from '../../refusal';
import type { RecordDefinition, RecordReader, Write } from '../definition';
import { field, recordSchema, SEARCH_TYPES } from '../fields';
import { toRole, toUser } from '../grants';

export const TRAINING_TYPES = [...SEARCH_TYPES, 'obedience'] as const;
export type TrainingType = (typeof TRAINING_TYPES)[number];

export const TRAINING_RESULTS = ['success', 'partial', 'fail'] as const;
export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;
export const TERRAINS = [
  'forest',
  'field',
  'urban',
  'building',
  'rubble',
  'mountain',
  'snow',
  'water',
] as const;
export const WINDS = ['calm', 'light', 'moderate', 'strong'] as const;
export const PRECIPITATIONS = ['dry', 'fog', 'drizzle', 'rain', 'snow'] as const;
export const BLINDINGS = ['known', 'blind', 'doubleBlind'] as const;

const tally = () => field.optional(z.int().min(0).max(99));

export const trainingRecordSchema = recordSchema({
  dogId: field.id(),
  handlerId: field.id(),
  sessionId: field.optional(field.id()),
  date: field.instant(),
  type: z.enum(TRAINING_TYPES),
  difficulty: z.int().min(1).max(5),
  result: z.enum(TRAINING_RESULTS),
  score: field.optional(z.int().min(0).max(100)),
  /** Who gave the score: the handler or a trainer. */
  assessorId: field.optional(field.id()),
  notes: field.notes(),
  trackIds: z.array(field.id()).max(50).default([]),
  durationMin: field.optional(z.int().min(0).max(10_080)),
  trailAgeMin: field.optional(z.int().min(0).max(525_600)),
  place: field.text(200).default(''),
  terrain: field.optional(z.enum(TERRAINS)),
  temperatureC: field.optional(z.number().min(-60).max(60)),
  wind: field.optional(z.enum(WINDS)),
  precipitation: field.optional(z.enum(PRECIPITATIONS)),
  blinding: field.optional(z.enum(BLINDINGS)),
  scentArticle: field.text(200).default(''),
  hidesPlaced: tally(),
  hidesFound: tally(),
  falseAlerts: tally(),
  nextFocus: field.text(1_000).default(''),
});
export type TrainingRecord = z.infer<typeof trainingRecordSchema>;

async function handlerAndTrainers({ handlerId, dogId }: TrainingRecord, records: RecordReader) {
  const orgId = (await records.get('dog', dogId))?.orgId;
  return [toUser(handlerId), ...(orgId ? [toRole(orgId, 'trainer', 'training')] : [])];
}

/** A trainer may write an assessment of a shared dog and score its training. All else is the handler's. */
function checkTrainerWrite({ before, after }: Write<TrainingRecord>) {
  if (!after) throw forbidden();
  const { score, assessorId, updatedAt } = after;
  const allowed = before
    ? isEqual(after, { ...before, score, assessorId, updatedAt })
    : after.trackIds.length === 0;
  if (!allowed) throw forbidden();
}

export const trainingRecord: RecordDefinition<typeof trainingRecordSchema> = {
  schema: trainingRecordSchema,
  references: {
    dogId: { to: 'dog', onDelete: 'cascade' },
    handlerId: { to: 'user', onDelete: 'cascade' },
    assessorId: { to: 'user', onDelete: 'unlink' },
    sessionId: { to: 'session', onDelete: 'unlink' },
    trackIds: { to: 'track', onDelete: 'unlink' },
  },
  fixed: ['handlerId'],
  indexes: [['handlerId', 'date'], ['dogId', 'date'], ['sessionId']],
  async readers(training, records) {
    const session = await records.get('session', training.sessionId);
    const sessionGoers = session ? [toRole(session.orgId, 'member', 'training')] : [];
    return [...(await handlerAndTrainers(training, records)), ...sessionGoers];
  },
  writers: handlerAndTrainers,
  async check(write, records) {
    const { actor, before, after } = write;
    if ((before ?? after)?.handlerId !== actor.userId) checkTrainerWrite(write);
    if (!after) return;

    const rescored = after.score !== before?.score || after.assessorId !== before.assessorId;
    if (rescored && after.assessorId !== null && after.assessorId !== actor.userId) throw forbidden();

    const trained = await records.get('dog', after.dogId);
    if (trained && trained.ownerUserId !== after.handlerId) throw forbidden();
    // Linking a track shows it to the training's readers, so only its owner's training may.
    const tracks = await records.find('track', { id: { in: after.trackIds } });
    if (tracks.some(({ ownerId }) => ownerId !== after.handlerId)) throw forbidden();

    if (after.hidesPlaced !== null && (after.hidesFound ?? 0) > after.hidesPlaced) {
      throw new Refusal('more_found_than_placed', 'More hides were found than placed.', {
        details: { field: 'hidesFound' },
      });
    }
  },
};
