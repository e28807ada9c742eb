import { useMembers } from '../../lib/team/use-people';
import { useAvailability } from './use-roster';

/** `query` has the members once their availability has loaded too. */
export function useTeamMonth(orgId: string, month: string) {
  const members = useMembers(orgId);
  const availability = useAvailability(orgId, month);
  const stateOf = (userId: string, day: string) => availability.data?.[userId]?.[day];
  return {
    query: {
      data: availability.data && members.data,
      error: members.error ?? availability.error,
      refetch: () => Promise.all([members.refetch(), availability.refetch()]),
    },
    stateOf,
    availableOn: (day: string) =>
      members.data?.filter(({ id }) => stateOf(id, day) === 'available').length ?? 0,
  };
}
