import dayjs from 'dayjs';
import { groupBy } from 'es-toolkit';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogEntry } from '../../lib/missions';
import { EventRow } from '../missions/log/event-row';
import { Choices, Column, EmptyView, Loaded, PagedRows, Text } from '../ui';
import type { Review } from './use-review';

const FILTERS = {
  all: () => true,
  reports: ({ kind }: LogEntry) => kind !== 'status',
  late: ({ late }: LogEntry) => late,
};
type Filter = keyof typeof FILTERS;

export function TimelinePanel({
  review: { log, entries },
  onShow,
}: {
  review: Review;
  onShow(entry: LogEntry): void;
}) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>('all');
  const options = (Object.keys(FILTERS) as Filter[])
    .filter((value) => entries.some(FILTERS[value]))
    .map((value) => ({ value, label: t(`review.filters.${value}`) }));
  const days = groupBy(entries.filter(FILTERS[filter]), ({ t: time }) => dayjs(time).format('dddd, LL'));
  return (
    <Loaded query={log}>
      {() => (
        <>
          {entries.length === 0 && <EmptyView icon={ScrollText} title={t('missionLog.empty')} />}
          {options.length > 1 && (
            <Choices
              filter
              label={t('review.filter')}
              options={options}
              value={filter}
              onChange={setFilter}
            />
          )}
          {Object.entries(days).map(([day, ofDay]) => (
            <Column key={day} gap="sm">
              <Text variant="label" tone="muted" role="heading" aria-level={2}>
                {day}
              </Text>
              <PagedRows items={ofDay} first={100}>
                {(entry) => <EventRow key={entry.id} entry={entry} onPress={() => onShow(entry)} />}
              </PagedRows>
            </Column>
          ))}
        </>
      )}
    </Loaded>
  );
}
