import dayjs from 'dayjs';
import { sortBy } from 'es-toolkit';
import type { Dog, Qualification, Reminder, Vaccination } from '../records';
import { currentQualifications, currentVaccinations } from './validity';

export const FIRST_WARNING_DAYS = 30;

/** Days from the deadline. The last one brings back what was ticked and still not seen to. */
const STAGE_OFFSETS = [-FIRST_WARNING_DAYS, -7, 1];

export type ReminderSources = {
  dogs: readonly Dog[];
  vaccinations: readonly Vaccination[];
  qualifications: readonly Qualification[];
  reminders: readonly Reminder[];
};

export type ReminderItem = {
  /** The id of the vaccination, qualification or custom reminder. */
  id: string;
  kind: 'vaccination' | 'qualification' | 'custom';
  subject: string;
  dog: Dog | null;
  deadline: string;
  state: 'due' | 'upcoming' | 'done';
  /** The day on which the reminder that is now due, or was last ticked, came up. */
  cameUpOn: string | null;
  /** The days on which it is still to come up. */
  comesUpOn: string[];
};

/** One item per thing to remember, soonest first. */
export function reminderItems(sources: ReminderSources, today: string): ReminderItem[] {
  const custom = sources.reminders
    .filter(({ sourceId }) => !sourceId)
    .map((stored) => customItem(stored, today));
  return sortBy([...generatedItems(sources, today), ...custom], ['deadline', 'subject']);
}

function customItem({ id, text, dueOn, done }: Reminder, today: string): ReminderItem {
  const ahead = dueOn > today;
  const open = ahead ? 'upcoming' : 'due';
  return {
    id,
    kind: 'custom',
    subject: text,
    dog: null,
    deadline: dueOn,
    state: done ? 'done' : open,
    cameUpOn: ahead ? null : dueOn,
    comesUpOn: ahead && !done ? [dueOn] : [],
  };
}

function generatedItems({ dogs, vaccinations, qualifications, reminders }: ReminderSources, today: string) {
  const ticks = new Set(
    reminders.filter(({ done }) => done).map(({ sourceId, dueOn }) => `${sourceId} ${dueOn}`),
  );

  function itemFor(
    kind: ReminderItem['kind'],
    { id, dogId }: Vaccination | Qualification,
    subject: string,
    deadline: string | null,
  ): ReminderItem[] {
    const dog = dogs.find((candidate) => candidate.id === dogId && !candidate.retired) ?? null;
    if (!deadline || (dogId && !dog)) return [];
    const stages = STAGE_OFFSETS.map((days) => dayjs(deadline).add(days, 'day').format('YYYY-MM-DD'));
    const cameUpOn = stages.findLast((day) => day <= today) ?? null;
    const comesUpOn = stages.filter((day) => day > today);
    const resting = comesUpOn.length > 0 ? 'upcoming' : 'done';
    const state = cameUpOn && !ticks.has(`${id} ${cameUpOn}`) ? 'due' : resting;
    return [{ id, kind, subject, dog, deadline, state, cameUpOn, comesUpOn }];
  }

  return [
    ...currentVaccinations(vaccinations).flatMap((given) =>
      itemFor('vaccination', given, given.vaccine, given.dueOn),
    ),
    ...currentQualifications(qualifications).flatMap((held) =>
      itemFor('qualification', held, held.type, held.expiresOn),
    ),
  ];
}
