import {
  instantOfWallClock,
  sessionSchema,
  shiftDay,
  timeOnClock,
  wallClockAt,
  type Session,
} from '@bringsel/core';
import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dayOf } from '../../lib/format';
import { useSession } from '../../lib/session/hooks';
import { useNow } from '../../lib/use-now';
import {
  ChoiceField,
  editedValues,
  FormScreen,
  InstantField,
  TextField,
  useSchemaForm,
  type Form,
} from '../forms';
import { PlaceField } from '../places/place-field';
import { PlanField } from '../planner/plan-field';
import { cityOfTimeZone, deviceTimeZone, deviceWallClock } from '../team/time-zones';
import { goBack, Notice } from '../ui';
import { ParticipantsField } from './participants-field';
import { useTimeZoneOf } from './use-session-time';

const USUAL = { startHour: 18, hours: 2 };
const WEEK_COUNTS = [1, 4, 8, 12];

/** The pickers work in the device's zone, so `start` and `end` here are when it shows the team's time of day. */
const formSchema = sessionSchema
  .omit({ id: true, updatedAt: true, orgId: true, cancelled: true })
  .extend({ weeks: z.int() });
type Values = z.input<typeof formSchema>;

function initialValues(session: Session | undefined, timeZone: string): Values {
  const inPicker = (instant: number) => dayjs(wallClockAt(instant, timeZone)).valueOf();
  if (session) return { ...session, start: inPicker(session.start), end: inPicker(session.end), weeks: 1 };
  const start = dayjs().add(1, 'day').hour(USUAL.startHour).startOf('hour');
  return {
    title: '',
    start: start.valueOf(),
    end: start.add(USUAL.hours, 'hour').valueOf(),
    participantIds: [],
    weeks: 1,
  };
}

/** Moving the start moves the end along. */
function useSteadyLength(form: Form<Values, z.output<typeof formSchema>>) {
  useEffect(() => {
    let lastStart = form.getValues('start');
    return form.subscribe({
      name: 'start',
      formState: { values: true },
      callback({ values: { start, end } }) {
        const shift = start - lastStart;
        lastStart = start;
        if (shift !== 0) form.setValue('end', end + shift, { shouldDirty: true });
      },
    });
  }, [form]);
}

export function SessionForm({ orgId, session }: { orgId: string; session?: Session }) {
  const { t } = useTranslation();
  const { store } = useSession();
  const now = useNow();
  const timeZone = useTimeZoneOf(orgId);
  const [initial] = useState(() => initialValues(session, timeZone));
  const form = useSchemaForm(formSchema, initial);
  const parent = session ? `/sessions/${session.id}` : '/sessions';
  useSteadyLength(form);

  function teamInstant(picked: number, weeksLater: number) {
    const day = shiftDay(dayOf(picked), 7 * weeksLater);
    return instantOfWallClock(`${day}T${timeOnClock(deviceWallClock(picked))}`, timeZone);
  }

  async function save(values: z.output<typeof formSchema>) {
    await store.transact(async (records) => {
      for (const week of range(values.weeks)) {
        const timed = {
          ...values,
          start: teamInstant(values.start, week),
          end: teamInstant(values.end, week),
        };
        if (session) await records.update('session', session.id, editedValues(form, timed));
        else await records.save('session', { ...timed, orgId });
      }
    });
    goBack(parent);
  }

  return (
    <FormScreen
      title={t(session ? 'sessions.edit' : 'sessions.add')}
      parent={parent}
      form={form}
      onSubmit={save}
    >
      <TextField
        form={form}
        name="title"
        label={t('sessions.title')}
        placeholder={t('sessions.titleExample')}
        autoFocus={!session}
      />
      <InstantField
        form={form}
        name="start"
        label={t('sessions.start')}
        hint={
          timeZone === deviceTimeZone()
            ? undefined
            : t('sessions.zoneHint', { city: cityOfTimeZone(timeZone) })
        }
      />
      <InstantField form={form} name="end" label={t('sessions.end')} />
      <TextField
        form={form}
        name="place"
        label={t('sessions.meetingPoint')}
        placeholder={t('sessions.placeExample')}
      />
      <PlaceField form={form} name="meetingPoint" label={t('sessions.onMap')} />
      <PlanField
        form={form}
        name="planId"
        label={t('sessions.plan')}
        hint={t('sessions.planHint')}
        orgId={orgId}
      />
      <ParticipantsField form={form} name="participantIds" label={t('sessions.participants')} orgId={orgId} />
      <TextField
        form={form}
        name="notes"
        label={t('common.notes')}
        placeholder={t('sessions.notesExample')}
        multiline
      />
      {session && !session.cancelled && session.end > now && <Notice text={t('sessions.mailsChange')} />}
      {!session && (
        <ChoiceField
          form={form}
          name="weeks"
          label={t('sessions.repeat')}
          options={WEEK_COUNTS.map((count) => ({ value: count, label: t('sessions.weeks', { count }) }))}
        />
      )}
    </FormScreen>
  );
}
