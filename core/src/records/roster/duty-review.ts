import { groupBy } from 'es-toolkit';
import type { AvailabilityState } from './availability';
import { periodOfDuty, type DutySignup, type DutySlot } from './duty';
import { daysOfPeriod } from './period';

/** States by user id, then by day. */
export type TeamAvailability = Record<string, Record<string, AvailabilityState>>;

export type DutyClash = { userId: string } & ({ offOn: string } | { alsoOn: DutySlot });

export type ReviewedDuty = DutySlot & { userIds: string[]; missing: number; clashes: DutyClash[] };

type Roster = { slots: DutySlot[]; signups: DutySignup[]; availability: TeamAvailability; timeZone: string };

/** Finds each slot's gap, and who on it is off that day or on another slot at the same time. */
export function reviewDuties({ slots, signups, availability, timeZone }: Roster): ReviewedDuty[] {
  const signupsBySlot = groupBy(signups, ({ slotId }) => slotId);
  const peopleOn = ({ id }: DutySlot) => (signupsBySlot[id] ?? []).map(({ userId }) => userId);

  return slots.map((slot) => {
    const userIds = peopleOn(slot);
    const days = daysOfPeriod(periodOfDuty(slot), timeZone);
    const simultaneous = slots.filter(
      (other) => other !== slot && other.start < slot.end && other.end > slot.start,
    );
    const clashes = userIds.flatMap((userId): DutyClash[] => {
      const offOn = days.find((day) => availability[userId]?.[day] === 'off');
      if (offOn) return [{ userId, offOn }];
      const alsoOn = simultaneous.find((other) => peopleOn(other).includes(userId));
      return alsoOn ? [{ userId, alsoOn }] : [];
    });
    return { ...slot, userIds, missing: Math.max(0, slot.needed - userIds.length), clashes };
  });
}
