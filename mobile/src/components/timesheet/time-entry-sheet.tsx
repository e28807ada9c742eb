import {
  hoursAsTyped,
  parseHours,
  timeEntrySchema,
  USUAL_TIME_CATEGORIES,
  type TimeEntry,
} from '@bringsel/core';
import { union } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useLocalQuery } from '../../lib/db/hooks';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { ChoiceField, DayField, FormSheet, TextField, useSchemaForm } from '../forms';
import { RemoveButton } from '../sync/remove-button';
import { describeCategory, matchCategory } from './categories';
import { readTotals } from './timesheet-data';

const formSchema = timeEntrySchema.pick({ date: true, category: true, notes: true }).extend({
  hours: z
    .string()
    .transform(parseHours)
    .pipe(
      z
        .number('hours_unreadable')
        .refine((hours) => timeEntrySchema.shape.hours.safeParse(hours).success, 'hours_out_of_range'),
    ),
});

/** Android's number pads have no colon. */
const KEYPAD_WITH_COLON = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

type Props = {
  orgId: string;
  entry?: TimeEntry;
  today: string;
  onSaved(entry: TimeEntry): void;
  onClose(): void;
};

export function TimeEntrySheet({ orgId, entry, today, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, userId } = useSession();
  const form = useSchemaForm(
    formSchema,
    entry
      ? { ...entry, hours: hoursAsTyped(entry.hours) }
      : { date: today, hours: '', category: 'training', notes: '' },
  );
  const [typedHours, category] = useWatch({ control: form.control, name: ['hours', 'category'] });
  const hours = parseHours(typedHours);

  const [naming, setNaming] = useState(false);
  if (category === '' && !naming) setNaming(true);
  const { data: totals } = useLocalQuery({
    topics: ['timeEntry'],
    key: ['categories', orgId],
    read: () => readTotals(store, { orgId, userId }),
  });
  const categories = union<string>(USUAL_TIME_CATEGORIES, totals?.byCategory.map(({ key }) => key) ?? []);

  return (
    <FormSheet
      title={t(entry ? 'timesheet.edit' : 'timesheet.add')}
      form={form}
      onSubmit={async (values) =>
        onSaved(
          await store.save('timeEntry', {
            ...values,
            id: entry?.id,
            orgId,
            userId,
            category: matchCategory(values.category, categories),
          }),
        )
      }
      onClose={onClose}
      extra={
        entry && (
          <RemoveButton type="timeEntry" id={entry.id} message={t('timesheet.deleted')} onRemoved={onClose} />
        )
      }
    >
      <TextField
        form={form}
        name="hours"
        label={t('timesheet.hours')}
        // "1.30" is 1 h 18 min, which whoever meant half past should see.
        hint={hours ? format.duration(hours * 3600) : t('timesheet.hoursExample')}
        keyboardType={KEYPAD_WITH_COLON}
        autoCorrect={false}
      />
      <DayField form={form} name="date" label={t('timesheet.date')} />
      {naming ? (
        <TextField form={form} name="category" label={t('timesheet.category')} autoFocus />
      ) : (
        <ChoiceField
          form={form}
          name="category"
          label={t('timesheet.category')}
          options={[
            ...categories.map((value) => ({ value, label: describeCategory(value) })),
            { value: '', label: t('timesheet.otherCategory'), icon: Plus },
          ]}
        />
      )}
      <TextField form={form} name="notes" label={t('common.notes')} />
    </FormSheet>
  );
}
