import { TRACK_ROLES } from '@bringsel/core';
import { useTranslation } from 'react-i18next';
import { useMyDogs } from '../dogs/use-dogs';

/** The roles and dogs that a track can have. A retired dog is offered only to a track that has it already. */
export function useTrackOptions(currentDogId: string | null = null) {
  const { t } = useTranslation();
  const { data: myDogs = [] } = useMyDogs();
  const dogs = myDogs.filter(({ id, retired }) => !retired || id === currentDogId);
  return {
    roles: TRACK_ROLES.map((role) => ({ value: role, label: t(`trackRoles.${role}`) })),
    dogs: [
      ...dogs.map(({ id, name }) => ({ value: id, label: name })),
      { value: null, label: t('common.noDog') },
    ],
  };
}
