import { sortBy } from 'es-toolkit';
import { useLocalQuery } from '../../lib/db/hooks';
import { loadReminders, REMINDER_TOPICS } from '../../lib/reminders/reminders';
import { useSession } from '../../lib/session/hooks';
import { useToday } from '../../lib/use-today';

const STATES = ['due', 'upcoming', 'done'];

export function useReminders() {
  const { userId } = useSession();
  const today = useToday();
  return useLocalQuery({
    topics: REMINDER_TOPICS,
    key: ['reminders', today],
    read: async (store) =>
      sortBy(await loadReminders(store, userId, today), [({ state }) => STATES.indexOf(state)]),
    keepPrevious: true,
  });
}
