import { clockPeriodSchema, clocksOfPeriod, dutySlotSchema, periodOfDuty, shiftDay } from '@bringsel/core';
import type { Organization, ReviewedDuty } from '@bringsel/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSession } from '../../lib/session/hooks';
import { useMembers } from '../../lib/team/use-people';
import { ChoiceField, FormSheet, MultiChoiceField, NumberField, TextField, useSchemaForm } from '../forms';
import { RemoveButton } from '../sync/remove-button';
import { Fold } from '../ui';
import { monthOf } from './month-stepper';
import { PeriodField } from './period-field';
import { saveDuty } from './roster-data';

const MAX_REPEATS = 62;
const REPEAT_DAYS = { once: 0, daily: 1, weekly: 7 };

const formSchema = dutySlotSchema.pick({ title: true, needed: true }).extend({
  period: clockPeriodSchema,
  userIds: z.array(z.string()),
  everyDays: z.int(),
  times: z.int().min(1).max(MAX_REPEATS),
});

type Props = {
  organization: Organization;
  duty?: ReviewedDuty;
  /** Where a new duty starts. */
  day: string;
  onSavedIn(month: string): void;
  onClose(): void;
};

export function DutySheet({ organization, duty, day, onSavedIn, onClose }: Props) {
  const { t } = useTranslation();
  const { store } = useSession();
  const { timeZone } = organization;
  const { data: members = [] } = useMembers(organization.id);
  const form = useSchemaForm(formSchema, {
    title: duty?.title ?? t('roster.onCall'),
    needed: duty?.needed ?? 2,
    userIds: duty?.userIds ?? [],
    period: duty
      ? clocksOfPeriod(periodOfDuty(duty), timeZone)
      : { start: `${day}T18:00`, end: `${shiftDay(day, 1)}T06:00`, wholeDays: false },
    everyDays: REPEAT_DAYS.once,
    times: 4,
  });
  const [everyDays, userIds] = useWatch({ control: form.control, name: ['everyDays', 'userIds'] });

  return (
    <FormSheet
      title={t(duty ? 'roster.editDuty' : 'roster.addDuty')}
      form={form}
      onSubmit={async (plan) => {
        await saveDuty(store, organization, plan, duty);
        onSavedIn(monthOf(plan.period.start));
      }}
      onClose={onClose}
      extra={
        duty && (
          <RemoveButton type="dutySlot" id={duty.id} message={t('roster.dutyDeleted')} onRemoved={onClose} />
        )
      }
    >
      <TextField form={form} name="title" label={t('common.name')} />
      <PeriodField form={form} timeZone={timeZone} />
      <NumberField form={form} name="needed" label={t('roster.needed')} />
      {!duty && (
        <ChoiceField
          form={form}
          name="everyDays"
          label={t('roster.repeat')}
          options={(['once', 'daily', 'weekly'] as const).map((name) => ({
            value: REPEAT_DAYS[name],
            label: t(`roster.repeats.${name}`),
          }))}
        />
      )}
      {(everyDays > 0 || form.formState.errors.times) && (
        <NumberField form={form} name="times" label={t('roster.times')} />
      )}
      <Fold title={t('roster.assign', { chosen: userIds.length })}>
        <MultiChoiceField
          form={form}
          name="userIds"
          label={t('nav.members')}
          options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        />
      </Fold>
    </FormSheet>
  );
}
