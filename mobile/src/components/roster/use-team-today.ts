import { dayInZone, type Organization } from '@bringsel/core';
import { useNow } from '../../lib/use-now';

export const useTeamToday = ({ timeZone }: Pick<Organization, 'timeZone'>) => dayInZone(useNow(), timeZone);
