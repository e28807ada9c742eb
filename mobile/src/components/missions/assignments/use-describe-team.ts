import { useTranslation } from 'react-i18next';
import type { Team } from '../../../lib/missions/deployment';
import { useNameOf } from '../../../lib/team/use-people';

/** Who is on the team, as "Anna Weber, Noah Becker with Kira". */
export function useDescribeTeam() {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  return ({ memberIds, helperNames, dogName }: Team) => {
    const people = [...memberIds.map(nameOf), ...helperNames].join(', ');
    if (!people) return dogName || t('assignments.noTeam');
    return dogName ? t('assignments.withDog', { people, dog: dogName }) : people;
  };
}
