import type { ReminderItem } from '@bringsel/core';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationOffer } from '../../src/components/shell/notification-offer';
import { ReminderRow } from '../../src/components/reminders/reminder-row';
import { ReminderSheet } from '../../src/components/reminders/reminder-sheet';
import { useReminders } from '../../src/components/reminders/use-reminders';
import { IconButton, List, Screen } from '../../src/components/ui';

export default function RemindersScreen() {
  const { t } = useTranslation();
  const query = useReminders();
  const [opened, setOpened] = useState<{ item?: ReminderItem }>();
  const add = { label: t('reminders.add'), onPress: () => setOpened({}) };
  const hasSome = !!query.data?.length;
  return (
    <Screen
      title={t('nav.reminders')}
      layout="list"
      actions={hasSome && <IconButton kind="main" icon={Plus} {...add} />}
    >
      <List
        query={query}
        footer={hasSome && <NotificationOffer reason={t('reminders.allowHint')} />}
        headingOf={({ state }) => t(`reminders.states.${state}`)}
        renderRow={(item) => <ReminderRow item={item} onOpen={() => setOpened({ item })} />}
        empty={{ icon: Bell, title: t('reminders.empty'), text: t('reminders.emptyHint'), action: add }}
      />
      {opened && <ReminderSheet item={opened.item} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
