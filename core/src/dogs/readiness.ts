import type { Dog, Qualification, SearchType, Vaccination } from '../records';
import { currentQualifications, currentVaccinations } from './validity';

export type Obstacle =
  | { kind: 'away' | 'unqualified' | 'unvaccinated' }
  | {
      kind: 'qualificationExpired' | 'handlerQualificationExpired' | 'vaccinationOverdue';
      subject: string;
      date: string;
    };

export type DogTeam = {
  dog: Dog;
  away: boolean;
  /** The dog's and its handler's. */
  qualifications: readonly Qualification[];
  vaccinations: readonly Vaccination[];
};

/** Why a dog team cannot deploy for that kind of search, or for any if it is null. Empty if it can. */
export function obstaclesFor(team: DogTeam, searchType: SearchType | null, today: string): Obstacle[] {
  const held = currentQualifications(team.qualifications.filter(({ issuedOn }) => issuedOn <= today));
  const given = currentVaccinations(team.vaccinations.filter(({ givenOn }) => givenOn <= today));
  const clearances = held.filter(
    (one) => one.dogId && one.searchType && (searchType ?? one.searchType) === one.searchType,
  );
  const expired = (kind: 'qualificationExpired' | 'handlerQualificationExpired', some: Qualification[]) =>
    some.flatMap(({ type, expiresOn }) =>
      expiresOn && expiresOn < today ? { kind, subject: type, date: expiresOn } : [],
    );
  const lapsed = expired('qualificationExpired', clearances);

  const obstacles: Obstacle[] = [];
  if (team.away) obstacles.push({ kind: 'away' });
  if (clearances.length === 0) obstacles.push({ kind: 'unqualified' });
  if (lapsed.length === clearances.length) obstacles.push(...lapsed);
  obstacles.push(
    ...expired(
      'handlerQualificationExpired',
      held.filter(({ dogId }) => !dogId),
    ),
  );
  if (given.length === 0) obstacles.push({ kind: 'unvaccinated' });
  for (const { vaccine, dueOn } of given) {
    if (dueOn < today) obstacles.push({ kind: 'vaccinationOverdue', subject: vaccine, date: dueOn });
  }
  return obstacles;
}
