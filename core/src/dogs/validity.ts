import { orderBy, uniqBy } from 'es-toolkit';
import type { Qualification, Vaccination } from '../records';

/** "First aid" and "first-aid" are the same thing. */
const kindOf = (name: string) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s.-]/g, '');

/** Leaves out each vaccination that a booster has followed. */
export const currentVaccinations = <Item extends Vaccination>(vaccinations: readonly Item[]) =>
  uniqBy(
    orderBy(vaccinations, ['givenOn', 'dueOn', 'id'], ['desc']),
    ({ dogId, vaccine }) => dogId + kindOf(vaccine),
  );

/** Leaves out each qualification that has been renewed. */
export const currentQualifications = <Item extends Qualification>(qualifications: readonly Item[]) =>
  uniqBy(
    orderBy(qualifications, ['issuedOn', 'updatedAt', 'id'], ['desc']),
    ({ ownerId, dogId, type, searchType }) => [dogId ?? ownerId, kindOf(type), searchType].join(),
  );
