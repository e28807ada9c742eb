import { field, type TimeEntry } from '@bringsel/core';
import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { monthOf } from '../roster/month-stepper';
import { spanOfMonth } from '../roster/roster-data';

export const SPANS = ['month', 'year', 'all', 'custom'] as const;

const ifValid = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

const paramsSchema = z.object({
  whose: z.enum(['mine', 'team']).catch('mine'),
  span: z.enum(SPANS).catch('month'),
  /** A day in the month or year that is shown, or the first of a custom span. */
  from: ifValid(field.day()),
  to: ifValid(field.day()),
  category: ifValid(z.string()),
  member: ifValid(field.id()),
});

export type TimesheetFilter = ReturnType<typeof useTimesheetFilter>;

/** The filter lives in the address, so it survives a reload. */
export function useTimesheetFilter(today: string, maySeeTeam: boolean) {
  const {
    whose,
    span,
    from = today,
    to = today,
    category,
    member,
  } = paramsSchema.parse(useLocalSearchParams());
  const year = from.slice(0, 4);
  const days = {
    month: spanOfMonth(monthOf(from)),
    year: { first: `${year}-01-01`, last: `${year}-12-31` },
    all: undefined,
    custom: { first: from, last: to },
  }[span];
  const set = (params: Partial<z.infer<typeof paramsSchema>>) => router.setParams(params);

  /** Moves the filter as far as it takes to show an entry that was just saved. */
  function reveal(entry: TimeEntry) {
    const isOutside = days && (entry.date < days.first || entry.date > days.last);
    set({
      ...(isOutside && { span: 'month', from: entry.date }),
      ...(category !== entry.category && { category: undefined }),
      ...(member !== entry.userId && { member: undefined }),
    });
  }

  return { whose: maySeeTeam ? whose : ('mine' as const), span, from, days, category, member, set, reveal };
}
