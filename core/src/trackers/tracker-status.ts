import { z } from 'zod';

export const TRACKER_INTAKE_PATH = '/api/trackers/positions';
/** The socket event that brings a network tracker's newest position to its owner. */
export const TRACKER_POSITION = 'tracker.position';

const measured = z.number().nullable();

const trackerPositionSchema = z.object({
  trackerId: z.string(),
  t: z.number(),
  lat: z.number(),
  lon: z.number(),
  ele: measured,
  acc: measured,
  speed: measured,
  battery: measured,
});
export type TrackerPosition = z.infer<typeof trackerPositionSchema>;

export const trackerStatusSchema = z.object({
  address: z.string().describe('Where the tracker sends its positions.'),
  hasSecret: z.boolean(),
  latest: trackerPositionSchema.nullable(),
});
export type TrackerStatus = z.infer<typeof trackerStatusSchema>;

export const trackerSecretSchema = z.object({ secret: z.string().describe('Shown only this once.') });
