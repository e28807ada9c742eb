import { dayOnClock, timeOnClock, type ClockPeriod } from '@bringsel/core';
import dayjs from 'dayjs';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../lib/format';
import { DatePicker, useField, type Form } from '../forms';
import { Column, Inline, Labelled, Text } from '../ui';
import { asTimeOfDay, describeForeignClock } from './describe-period';
import { withEndTime, withStart } from './edit-period';

type PickerProps = {
  value: ClockPeriod;
  onChange(value: ClockPeriod): void;
  labels?: [string, string];
  error?: string;
};

export function PeriodPicker({ value, onChange, labels, error }: PickerProps) {
  const { t } = useTranslation();
  const { start, end, wholeDays } = value;
  const edges = [
    {
      label: labels?.[0] ?? t(wholeDays ? 'roster.firstDay' : 'roster.start'),
      clock: start,
      withDay: (day: string) => withStart(value, `${day}T${timeOnClock(start)}`),
      withTime: (time: string) => withStart(value, `${dayOnClock(start)}T${time}`),
    },
    {
      label: labels?.[1] ?? t(wholeDays ? 'roster.lastDay' : 'roster.end'),
      clock: end,
      withDay: (day: string) => ({ ...value, end: `${day}T${timeOnClock(end)}` }),
      withTime: (time: string) => withEndTime(value, time),
    },
  ].map(({ label, clock, withDay, withTime }) => (
    <Column key={label} grow={wholeDays}>
      <Labelled label={label}>
        <Inline>
          <DatePicker
            mode="date"
            label={wholeDays ? label : t('forms.dateOf', { label })}
            invalid={!!error}
            value={dayjs(dayOnClock(clock))}
            onChange={(picked) => picked && onChange(withDay(dayOf(picked)))}
          />
          {!wholeDays && (
            <DatePicker
              mode="time"
              label={t('forms.timeOf', { label })}
              invalid={!!error}
              value={asTimeOfDay(clock)}
              onChange={(picked) => picked && onChange(withTime(picked.format('HH:mm')))}
            />
          )}
        </Inline>
      </Labelled>
    </Column>
  ));

  return (
    <Column gap="sm">
      {wholeDays ? <Inline>{edges}</Inline> : <Column>{edges}</Column>}
      {!!error && (
        <Text variant="note" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

/** Edits the form's `period`, by the team's clock. */
export function PeriodField<Values extends FieldValues & { period: ClockPeriod }, Output>({
  form,
  timeZone,
}: {
  form: Form<Values, Output>;
  timeZone: string;
}) {
  const { value, onChange, error } = useField(form, 'period' as Path<Values>);
  const hint = !value.wholeDays && describeForeignClock(timeZone);
  return (
    <Column gap="sm">
      <PeriodPicker value={value} onChange={onChange} error={error} />
      {!!hint && (
        <Text variant="note" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
