import type { Organization, Period } from '@bringsel/core';
import { useLocalQuery } from '../../lib/db/hooks';
import { readAvailability, readDuties, spanOfMonth } from './roster-data';

/** What each view of the roster is given. */
export type RosterView = {
  organization: Organization;
  today: string;
  month: string;
  onMonthChange(month: string): void;
};

/** The whole team's, or one member's. */
export const useAvailability = (orgId: string, month: string, userId?: string) =>
  useLocalQuery({
    topics: ['availability'],
    key: ['month', orgId, month, userId],
    read: (store) =>
      readAvailability(store, orgId, { ...spanOfMonth(month), userIds: userId ? [userId] : undefined }),
    keepPrevious: true,
  });

export const useDuties = (organization: Organization, period: Period) =>
  useLocalQuery({
    topics: ['dutySlot', 'dutySignup', 'availability'],
    key: ['duties', organization.id, period],
    read: (store) => readDuties(store, organization, period),
  });
