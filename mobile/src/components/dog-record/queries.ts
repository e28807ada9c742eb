import {
  currentQualifications,
  currentVaccinations,
  GOAL_STATUSES,
  type Qualification,
  type Where,
} from '@bringsel/core';
import { sortBy } from 'es-toolkit';
import { useLocalQuery } from '../../lib/db/hooks';
import { currentFirst } from './current-first';

export const useQualifications = (where: Where<Qualification>) =>
  useLocalQuery({
    topics: ['qualification'],
    key: ['currentFirst', where],
    async read(store) {
      const all = await store.find('qualification', where);
      return currentFirst(all, currentQualifications(all), 'issuedOn');
    },
  });

export const useVaccinations = (dogId: string) =>
  useLocalQuery({
    topics: ['vaccination'],
    key: ['currentFirst', dogId],
    async read(store) {
      const all = await store.find('vaccination', { dogId });
      return currentFirst(all, currentVaccinations(all), 'givenOn');
    },
  });

export const useGoals = (dogId: string) =>
  useLocalQuery({
    topics: ['goal'],
    key: ['openFirst', dogId],
    read: async (store) =>
      sortBy(await store.find('goal', { dogId }), [
        ({ status }) => GOAL_STATUSES.indexOf(status),
        ({ targetDate }) => !targetDate,
        'targetDate',
      ]),
  });
