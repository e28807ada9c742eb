import {
  arrivalOf,
  dayInZone,
  type Alert,
  type AlertChannel,
  type AlertResponse,
  type AvailabilityState,
} from '@bringsel/core';
import { groupBy, keyBy, sortBy } from 'es-toolkit';
import type { LocalReader } from '../db/reader';
import { listMembers, type Member } from '../team/use-people';
import { wasRefused } from './news';

export type CalledMember = Member & {
  response?: AlertResponse;
  reachedBy: AlertChannel[];
  /** What their roster says for the day. */
  availability?: AvailabilityState;
};

export type RollCall = Record<'coming' | 'silent' | 'unavailable', CalledMember[]>;

export const ROLL_CALL_TOPICS = ['alertResponse', 'alertReceipt', 'availability', 'membership', 'user'];

/** Everyone in the team by their answer, those coming in the order that they will arrive. */
export async function readRollCall(
  records: LocalReader,
  { id: alertId, orgId, raisedById }: Alert,
  now: number,
): Promise<RollCall> {
  const organization = await records.get('organization', orgId);
  const date = dayInZone(now, organization?.timeZone ?? 'UTC');
  const byUser = ({ userId }: { userId: string }) => userId;
  const answers = await records.find('alertResponse', { alertId });
  const responses = keyBy(
    answers.filter((answer) => !wasRefused(answer)),
    byUser,
  );
  const receipts = groupBy(await records.find('alertReceipt', { alertId }), byUser);
  const today = keyBy(await records.find('availability', { orgId, date }), byUser);

  const called = (await listMembers(records, orgId)).map((member): CalledMember => ({
    ...member,
    response: responses[member.id],
    reachedBy: (receipts[member.id] ?? []).map(({ via }) => via).sort(),
    availability: today[member.id]?.state,
  }));
  const answering = (answer?: AlertResponse['answer']) =>
    called.filter(({ response }) => response?.answer === answer);
  // The commander phones those first who are likely to come.
  const callingOrder = ['available', 'limited', undefined, 'off'];
  return {
    coming: sortBy(answering('available'), [({ response }) => arrivalOf(response!) ?? Infinity]),
    silent: sortBy(
      answering().filter(({ id }) => id !== raisedById),
      [({ availability }) => callingOrder.indexOf(availability)],
    ),
    unavailable: answering('unavailable'),
  };
}
