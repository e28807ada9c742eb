import { Refusal, refusalSchema, reservationSchema } from '@bringsel/core';
import i18next from 'i18next';
import { z } from 'zod';
import { describePeriod } from '../roster/describe-period';

const overlapSchema = refusalSchema.extend({
  code: z.literal('reservation_overlap'),
  details: reservationSchema
    .pick({ from: true, to: true, firstDay: true, lastDay: true })
    .extend({ item: z.string(), holder: z.string().nullable(), timeZone: z.string() }),
});

/** Puts into words when the other reservation runs, for `describeError`. Other errors pass through. */
export function withHeldPeriod(error: unknown): unknown {
  const overlap = overlapSchema.safeParse(error).data;
  if (!overlap) return error;
  const { item, holder, timeZone, ...held } = overlap.details;
  return new Refusal(overlap.code, overlap.message, {
    details: {
      context: 'dated',
      item,
      holder: holder ?? i18next.t('common.formerMember'),
      period: describePeriod(held, timeZone),
    },
  });
}
