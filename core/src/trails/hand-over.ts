import { v5 as nameBasedUuid } from 'uuid';
import { z } from 'zod';
import type { Segments } from '../geo';
import { field, type TrackWaypoint } from '../records';

/** A runner's track on its way to the handler. */
export type HandedTrail = {
  name: string;
  /** The name of whoever hands it over. */
  from: string;
  blind: boolean;
  segments: Segments;
  waypoints: TrackWaypoint[];
};

/** Always the same for one person's copy of one trail, so that handing it over twice makes one track. */
export const copyId = (originalId: string, recipientId: string) => nameBasedUuid(recipientId, originalId);

/** The fields of the handler's copy. */
export const receivedFields = ({ name, from, blind, waypoints }: Omit<HandedTrail, 'segments'>) => ({
  name,
  waypoints,
  receivedFrom: from,
  blind: blind ? ('hidden' as const) : null,
});

export const sendTrackSchema = z.object({
  recipientId: field.id(),
  blind: z.boolean().default(false),
  name: field
    .name(200)
    .describe('The name of the copy. That of a blind trail should not tell where it leads.'),
});

export const trackSentSchema = z.object({ alreadySent: z.boolean() });
