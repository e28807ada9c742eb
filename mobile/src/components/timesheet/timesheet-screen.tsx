import type { Organization, TimeEntry, Where } from '@bringsel/core';
import { memoize } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery, useRecordList } from '../../lib/db/hooks';
import { joinParts } from '../../lib/format';
import { useHasRole, useSession } from '../../lib/session/hooks';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { useTeamToday } from '../roster/use-team-today';
import { IconButton, List, Screen, Segmented } from '../ui';
import { exportTimesheet } from './export-timesheet';
import { HourOffers } from './hour-offers';
import { TimeEntryRow } from './time-entry-row';
import { TimeEntrySheet } from './time-entry-sheet';
import { readTotals } from './timesheet-data';
import { TimesheetSummary } from './timesheet-summary';
import { useTimesheetFilter } from './use-timesheet-filter';

export function TimesheetScreen({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useNameOf();
  const { store, userId } = useSession();
  const today = useTeamToday(organization);
  const isAdmin = useHasRole(organization.id, 'admin');
  const filter = useTimesheetFilter(today, isAdmin);
  const [editing, setEditing] = useState<TimeEntry | 'new' | null>(null);
  const ofTeam = filter.whose === 'team';

  const where: Where<TimeEntry> = {
    orgId: organization.id,
    date: { gte: filter.days?.first, lte: filter.days?.last },
    userId: ofTeam ? filter.member : userId,
    category: filter.category,
  };
  const entries = useRecordList('timeEntry', { where, orderBy: 'date', descending: true });
  const {
    data: totals,
    error,
    refetch,
  } = useLocalQuery({
    topics: ['timeEntry'],
    key: ['totals', where],
    read: (records) => readTotals(records, where),
    keepPrevious: true,
  });
  const headingOn = memoize((date: string) => {
    const total = totals?.byDay.find(({ key }) => key === date);
    return joinParts(format.day(date), total && format.duration(total.hours * 3600));
  });

  async function exportShown() {
    const title = joinParts(
      t('nav.timesheet'),
      ofTeam ? organization.name : nameOf(userId),
      filter.days?.first,
      filter.days?.last,
    );
    await exportTimesheet(title, await store.list('timeEntry', { where, orderBy: 'date' }), nameOf);
  }

  return (
    <Screen
      title={t('nav.timesheet')}
      parent="/team"
      layout="list"
      actions={
        <>
          <IconButton
            icon={Download}
            label={t('timesheet.export')}
            disabled={!entries.data?.length}
            onPress={exportShown}
          />
          <IconButton kind="main" icon={Plus} label={t('timesheet.add')} onPress={() => setEditing('new')} />
        </>
      }
      toolbar={
        isAdmin && (
          <Segmented
            options={(['mine', 'team'] as const).map((value) => ({
              value,
              label: t(`timesheet.whose.${value}`),
            }))}
            value={filter.whose}
            onChange={(whose) => filter.set({ whose, member: undefined })}
          />
        )
      }
    >
      <List
        query={{
          ...entries,
          data: totals && entries.data,
          error: entries.error ?? error,
          refetch: () => Promise.all([entries.refetch(), refetch()]),
        }}
        header={
          <>
            <TimesheetSummary filter={filter} totals={totals} />
            {!ofTeam && <HourOffers organization={organization} />}
          </>
        }
        headingOf={({ date }) => headingOn(date)}
        renderRow={(entry) => {
          const isMine = entry.userId === userId;
          return (
            <TimeEntryRow
              entry={entry}
              memberName={ofTeam || !isMine ? nameOf(entry.userId) : undefined}
              onPress={isMine ? setEditing : undefined}
            />
          );
        }}
        empty={{
          icon: Clock,
          title: t('timesheet.empty'),
          text: t('timesheet.emptyHint'),
          action: { label: t('timesheet.addFirst'), onPress: () => setEditing('new') },
        }}
      />
      {editing && (
        <TimeEntrySheet
          orgId={organization.id}
          entry={editing === 'new' ? undefined : editing}
          today={today}
          onSaved={filter.reveal}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
