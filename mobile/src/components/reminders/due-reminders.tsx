import type { ReminderItem } from '@bringsel/core';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnceArrived } from '../sync/use-once-arrived';
import { Row, RowGroup, Section } from '../ui';
import { ReminderRow } from './reminder-row';
import { ReminderSheet } from './reminder-sheet';
import { useReminders } from './use-reminders';

export function DueReminders() {
  const { t } = useTranslation();
  const due = useOnceArrived(useReminders()).data?.filter(({ state }) => state === 'due');
  const [opened, setOpened] = useState<ReminderItem>();
  const seeAll = () => router.push('/reminders');
  if (!due) return null;
  return (
    <Section
      title={t('nav.reminders')}
      action={due.length > 0 && { label: t('reminders.all'), onPress: seeAll }}
    >
      <RowGroup>
        {due.length === 0 && (
          <Row
            icon={Bell}
            tone="good"
            title={t('reminders.noneDue')}
            subtitle={t('reminders.noneDueHint')}
            onPress={seeAll}
          />
        )}
        {due.map((item) => (
          <ReminderRow key={item.id} item={item} onOpen={setOpened} />
        ))}
      </RowGroup>
      {opened && <ReminderSheet item={opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}
