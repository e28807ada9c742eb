import { maxBy, pick } from 'es-toolkit';
import type { z } from 'zod';
import type { RecordReader } from '../definition';
import { field } from '../fields';
import type { Dog } from '../personal';
import type { Alert } from './alert';
import { alertResponseSchema, type AlertResponse } from './alert-response';

/** The arrival times that take one tap, in the app and on the answer page. */
export const USUAL_ETAS_MIN = [10, 15, 30, 45, 60, 90] as const;

/** What the socket event `alert.respond` carries. */
export const alertAnswerSchema = alertResponseSchema
  .pick({ alertId: true, answer: true, etaMin: true, dogId: true })
  .extend({ answeredAt: field.instant().optional() });
export type AlertAnswer = z.infer<typeof alertAnswerSchema>;

export const arrivalOf = ({ answeredAt, etaMin }: AlertResponse) =>
  etaMin === null ? null : answeredAt + etaMin * 60_000;

type Given = Pick<AlertResponse, 'alertId' | 'userId' | 'answer' | 'answeredAt' | 'etaMin'>;

/** Whoever stays at home has no arrival time and brings no dog. */
export const responseDraft = (given: Given, dog: Dog | null) => ({
  ...pick(given, ['alertId', 'userId', 'answer', 'answeredAt']),
  ...(given.answer === 'available'
    ? { etaMin: given.etaMin, dogId: dog?.id ?? null, dogName: dog?.name ?? '' }
    : { etaMin: null, dogId: null, dogName: '' }),
});

export type DogChoice = { dogs: Dog[]; usualDogId: string | null };

/** The member's working dogs, and the one to start from: the last they took to such a search, else one in the team. */
export async function dogsForAlert(userId: string, alert: Alert, records: RecordReader): Promise<DogChoice> {
  const { orgId, searchType } = alert;
  const dogs = await records.find('dog', { ownerUserId: userId, retired: false });
  dogs.sort((one, other) => one.name.localeCompare(other.name));

  const accepted = await records.find('alertResponse', { userId, answer: 'available' });
  const current = accepted.find(({ alertId }) => alertId === alert.id);
  if (current) return { dogs, usualDogId: current.dogId };

  const alike = await records.find('alert', {
    orgId,
    searchType,
    id: { in: accepted.map(({ alertId }) => alertId) },
  });
  const last = maxBy(
    accepted.filter(({ alertId, dogId }) => dogId && alike.some(({ id }) => id === alertId)),
    ({ answeredAt }) => answeredAt,
  );
  const shared = dogs.filter((dog) => dog.orgId === orgId);
  const [qualified] = await records.find('qualification', {
    searchType,
    dogId: { in: shared.map(({ id }) => id) },
  });
  const usual =
    dogs.find(({ id }) => id === last?.dogId) ??
    shared.find(({ id }) => id === qualified?.dogId) ??
    shared[0];
  return { dogs, usualDogId: usual?.id ?? null };
}
