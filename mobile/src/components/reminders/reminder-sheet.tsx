import { reminderSchema, type ReminderItem } from '@bringsel/core';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { addToCalendar } from '../../lib/calendar';
import { joinParts } from '../../lib/format';
import { reminderSubject, reminderTitle } from '../../lib/reminders/reminders';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { useToday } from '../../lib/use-today';
import { DayField, FormSheet, TextField, useSchemaForm } from '../forms';
import { RemoveButton } from '../sync/remove-button';
import { Button, Sheet, Text } from '../ui';

const formSchema = reminderSchema.pick({ text: true, dueOn: true });

type Props = { item: ReminderItem; onClose(): void };

/** Without an item, it adds a custom reminder. */
export function ReminderSheet({ item, onClose }: Partial<Props> & Pick<Props, 'onClose'>) {
  if (item && item.kind !== 'custom') return <GeneratedSheet item={item} onClose={onClose} />;
  return <CustomSheet item={item} onClose={onClose} />;
}

function GeneratedSheet({ item, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const part = item.kind === 'vaccination' ? 'vaccinations' : 'qualifications';
  const openSource = () => {
    onClose();
    router.push(item.dog ? `/dogs/${item.dog.id}/${part}` : '/qualifications');
  };
  return (
    <Sheet title={joinParts(reminderSubject(item), item.dog?.name)} onClose={onClose}>
      <Text tone="muted">{t(`reminders.endsBy.${part}`, { date: format.date(item.deadline) })}</Text>
      <Button label={t(`reminders.open.${part}`)} onPress={openSource} />
      <CalendarButton item={item} />
    </Sheet>
  );
}

function CustomSheet({ item, onClose }: Partial<Props> & Pick<Props, 'onClose'>) {
  const { t } = useTranslation();
  const { store, userId } = useSession();
  const today = useToday();
  const form = useSchemaForm(formSchema, { text: item?.subject ?? '', dueOn: item?.deadline ?? today });
  return (
    <FormSheet
      title={t(item ? 'recordTypes.reminder' : 'reminders.add')}
      form={form}
      onSubmit={(values) => {
        const done = item?.state === 'done' && values.dueOn === item.deadline;
        return store.save('reminder', { ...values, id: item?.id, userId, done });
      }}
      onClose={onClose}
      extra={
        item && (
          <>
            <CalendarButton item={item} />
            <RemoveButton type="reminder" id={item.id} message={t('reminders.deleted')} onRemoved={onClose} />
          </>
        )
      }
    >
      <TextField form={form} name="text" label={t('reminders.text')} placeholder={t('reminders.example')} />
      <DayField form={form} name="dueOn" label={t('reminders.dueOn')} />
    </FormSheet>
  );
}

function CalendarButton({ item }: Pick<Props, 'item'>) {
  const { t } = useTranslation();
  const day = dayjs(item.deadline).valueOf();
  return (
    <Button
      kind="plain"
      icon={CalendarPlus}
      label={t('reminders.calendar')}
      onPress={() => addToCalendar({ title: reminderTitle(item), start: day, end: day, allDay: true })}
    />
  );
}
