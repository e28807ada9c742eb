import { FIRST_WARNING_DAYS, type ReminderItem } from '@bringsel/core';
import dayjs from 'dayjs';
import Award from 'lucide-react-native/icons/award';
import Bell from 'lucide-react-native/icons/bell';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { reminderSubject, reminderTitle, setTicked } from '../../lib/reminders/reminders';
import { useSession } from '../../lib/session/hooks';
import { useFormat } from '../../lib/use-format';
import { useToday } from '../../lib/use-today';
import { IconButton, Row, showToast } from '../ui';

const ICONS = { vaccination: Syringe, qualification: Award, custom: Bell };
const TONES = { due: 'caution', upcoming: 'accent', done: 'muted' } as const;

export function ReminderRow({ item, onOpen }: { item: ReminderItem; onOpen(item: ReminderItem): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, userId } = useSession();
  const daysLeft = dayjs(item.deadline).diff(useToday(), 'day');
  const title = reminderTitle(item);
  const done = item.state === 'done';
  const overdue = daysLeft < 0 && !done;

  async function toggle() {
    await setTicked(store, userId, item, !done);
    if (!done) showToast(t('reminders.ticked'), () => setTicked(store, userId, item, false));
  }

  return (
    <Row
      icon={ICONS[item.kind]}
      tone={overdue ? 'danger' : TONES[item.state]}
      title={reminderSubject(item)}
      subtitle={joinParts(
        item.dog?.name,
        overdue && t('reminders.overdue'),
        daysLeft >= 0 && daysLeft <= FIRST_WARNING_DAYS && t('reminders.inDays', { count: daysLeft }),
        format.date(item.deadline),
      )}
      onPress={() => onOpen(item)}
      action={
        (item.kind === 'custom' || item.state !== 'upcoming') && (
          <IconButton
            icon={done ? CircleCheck : Circle}
            tone={done ? 'good' : 'muted'}
            label={t(done ? 'reminders.untick' : 'reminders.tick', { title })}
            onPress={toggle}
          />
        )
      }
    />
  );
}
