import { z } from 'zod';
import { field } from '../fields';
import { MISSION_STATUSES } from './mission';
import { MISSION_ORDERS } from './mission-event';

export const MAX_POSITIONS_PER_UPLOAD = 1_000;

const liveFixSchema = field.latLon().extend({
  t: field.instant(),
  acc: field.optional(z.number().min(0)),
  /** Percent. */
  battery: field.optional(z.int().min(0).max(100)),
});
export type LiveFix = z.infer<typeof liveFixSchema>;

/** Whose position it is: the sender's own or, with `role: 'dog'`, that of their dog's tracker. */
export const carrierSchema = z.object({
  role: z.enum(['handler', 'dog']).default('handler'),
  dogId: field.optional(field.id()),
});
export type Carrier = z.infer<typeof carrierSchema> & { userId: string };

export const carrierKey = ({ userId, role, dogId }: Carrier) =>
  role === 'dog' ? `${userId} dog ${dogId ?? ''}` : userId;

export const sentPositionSchema = liveFixSchema.extend(carrierSchema.shape);
export type SentPosition = z.infer<typeof sentPositionSchema>;
export type LivePosition = SentPosition & Carrier;

/** What the server sends as `position`: all that it took in at about the same moment. */
export type PositionNews = { missionId: string; positions: LivePosition[] };

/** Sent as `mission.status`, and in reply to a position upload. */
export const missionStateSchema = z.object({
  missionId: z.string(),
  status: z.enum(MISSION_STATUSES),
  /** What everyone was last told. */
  order: z
    .object({ t: z.number(), authorId: z.string().nullable(), reason: z.enum([...MISSION_ORDERS, 'closed']) })
    .nullable(),
});
export type MissionState = z.infer<typeof missionStateSchema>;

export const positionReplySchema = missionStateSchema.extend({
  /** False once the sender has stopped sharing or was checked out, or the mission has closed. */
  sharing: z.boolean(),
});
export type PositionReply = z.infer<typeof positionReplySchema>;

export const trailsReplySchema = z.object({
  /** Pass it as `since` to get only what has changed. */
  cursor: z.number(),
  trails: z.array(
    z.object({
      key: z.string(),
      userId: z.string().nullable(),
      role: z.enum(['handler', 'dog']),
      dogId: z.string().nullable(),
      /** `packFixes`, in base64. */
      fixes: z.string(),
    }),
  ),
});
export type TrailsReply = z.infer<typeof trailsReplySchema>;
