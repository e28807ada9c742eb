import { clocksOfDays, dayOnClock } from '@bringsel/core';
import { sumBy } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNameOf } from '../../lib/team/use-people';
import { useFormat } from '../../lib/use-format';
import { corner, size, space, themedStyles } from '../../theme';
import { monthOf, MonthStepper } from '../roster/month-stepper';
import { PeriodPicker } from '../roster/period-field';
import { Card, Chip, Choices, Column, Inline, Sheet, Text, Touchable } from '../ui';
import { describeCategory } from './categories';
import type { Total, Totals } from './timesheet-data';
import { SPANS, type TimesheetFilter } from './use-timesheet-filter';

/** The filters, and the totals of what they let through. Pressing a total narrows the list to it. */
export function TimesheetSummary({ filter, totals }: { filter: TimesheetFilter; totals?: Totals }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const nameOf = useNameOf();
  const [choosingMember, setChoosingMember] = useState(false);
  const { span, from, days, category, member, whose, set } = filter;

  return (
    <>
      <Choices
        filter
        label={t('timesheet.period')}
        options={SPANS.map((value) => ({ value, label: t(`timesheet.spans.${value}`) }))}
        value={span}
        onChange={(next) =>
          set({ span: next, ...(next === 'custom' && { from: days?.first, to: days?.last }) })
        }
      />
      {span === 'custom' && days && (
        <PeriodPicker
          value={clocksOfDays(days.first, days.last)}
          error={days.last < days.first ? t('errors.period_backwards') : undefined}
          onChange={({ start, end }) => set({ from: dayOnClock(start), to: dayOnClock(end) })}
        />
      )}
      <Card gap="none" style={styles.card}>
        {(span === 'month' || span === 'year') && (
          <MonthStepper
            unit={span}
            month={monthOf(from)}
            onChange={(month) => set({ from: `${month}-01` })}
          />
        )}
        <Column gap="none" align="center" style={styles.sum}>
          <Text variant="title" tabular>
            {totals ? format.duration(sumBy(totals.byCategory, ({ hours }) => hours) * 3600) : ' '}
          </Text>
          <Text variant="note" tone="muted">
            {totals ? t('timesheet.onDays', { count: totals.byDay.length }) : ' '}
          </Text>
        </Column>
        {totals && !category && (
          <Shares
            totals={totals.byCategory}
            nameOf={describeCategory}
            onPress={(key) => set({ category: key })}
          />
        )}
      </Card>
      {(whose === 'team' || !!category) && (
        <Inline wrap>
          {whose === 'team' &&
            (member ? (
              <Chip selected icon={X} label={nameOf(member)} onPress={() => set({ member: undefined })} />
            ) : (
              <Chip
                icon={Users}
                label={t('timesheet.byMember')}
                disabled={!totals?.byMember.length}
                onPress={() => setChoosingMember(true)}
              />
            ))}
          {!!category && (
            <Chip
              selected
              icon={X}
              label={describeCategory(category)}
              onPress={() => set({ category: undefined })}
            />
          )}
        </Inline>
      )}
      {choosingMember && totals && (
        <Sheet title={t('timesheet.byMember')} onClose={() => setChoosingMember(false)}>
          <Shares
            totals={totals.byMember}
            nameOf={nameOf}
            onPress={(key) => {
              setChoosingMember(false);
              set({ member: key });
            }}
          />
        </Sheet>
      )}
    </>
  );
}

type SharesProps = { totals: Total[]; nameOf(key: string): string; onPress(key: string): void };

function Shares({ totals, nameOf, onPress }: SharesProps) {
  const format = useFormat();
  const styles = useStyles();
  return (
    <View>
      {totals.map(({ key, hours }) => (
        <Touchable key={key} style={styles.share} onPress={() => onPress(key)}>
          <Inline>
            <Text variant="compact" numberOfLines={1} grow>
              {nameOf(key)}
            </Text>
            <Text variant="compact" tone="muted" tabular>
              {format.duration(hours * 3600)}
            </Text>
          </Inline>
          <View style={[styles.bar, { width: `${(100 * hours) / totals[0]!.hours}%` }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  card: { padding: space.xs, paddingBottom: space.sm },
  sum: { paddingVertical: space.sm },
  share: {
    minHeight: size.touch,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: corner.small,
  },
  bar: { height: space.xs, borderRadius: corner.round, backgroundColor: color.accent },
}));
