import { daysOfMonth } from '@bringsel/core';
import dayjs from 'dayjs';
import { chunk, range } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { corner, size, space, themedStyles, useTheme, WASH, type Tone } from '../../theme';
import { Card, Text, Touchable } from '../ui';
import { describeDay } from './describe-period';
import { MonthStepper } from './month-stepper';
import { useDaySweep } from './use-day-sweep';

const ROW_HEIGHT = size.control + space.xs;
/** The grid cannot grow much, so neither can its text. */
const LARGEST_FONT_SCALE = 1.2;

export type DayLook = { words: string; tone?: Tone; icon?: LucideIcon; figure?: string };

type Props = {
  month: string;
  onMonthChange(month: string): void;
  today: string;
  selected?: string;
  lookOf(day: string): DayLook;
  onPick(days: string[]): unknown;
  /** Dragging picks a run of days. */
  sweeps?: boolean;
  /** Pressing "Mon" picks all the month's Mondays. */
  picksWeekdays?: boolean;
};

export function MonthCalendar({
  month,
  onMonthChange,
  today,
  selected,
  lookOf,
  onPick,
  sweeps,
  picksWeekdays,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = daysOfMonth(month);
  const weekStart = dayjs(days[0]).startOf('week');
  const blanksBefore = (dayjs(days[0]).day() - weekStart.day() + 7) % 7;
  const weeks = chunk(range(-blanksBefore, days.length), 7).map(([first]) =>
    range(7).map((column) => days[first! + column]),
  );
  const sweep = useDaySweep({ days, blanksBefore, rowHeight: ROW_HEIGHT }, onPick);

  const weekdays = range(7).map((column) => {
    const weekday = weekStart.add(column, 'day');
    const name = (
      <Text
        variant="label"
        tone={picksWeekdays ? 'accent' : 'muted'}
        maxFontSizeMultiplier={LARGEST_FONT_SCALE}
      >
        {weekday.format('dd')}
      </Text>
    );
    if (!picksWeekdays)
      return (
        <View key={column} style={styles.cell}>
          {name}
        </View>
      );
    return (
      <Touchable
        key={column}
        aria-label={t('roster.every', { weekday: weekday.format('dddd') })}
        style={styles.cell}
        onPress={() => onPick(weeks.flatMap((week) => week[column] ?? []))}
      >
        {name}
      </Touchable>
    );
  });

  const grid = (
    <View collapsable={false} onLayout={sweep.onLayout}>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell
                key={column}
                day={day}
                look={lookOf(day)}
                isToday={day === today}
                marked={day === selected || sweep.swept.includes(day)}
                onPress={() => sweep.isDragging() || onPick([day])}
              />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );

  return (
    <Card gap="none" style={styles.card}>
      <MonthStepper month={month} onChange={onMonthChange} />
      <View style={[styles.week, !picksWeekdays && styles.low]}>{weekdays}</View>
      {sweeps ? <GestureDetector gesture={sweep.gesture}>{grid}</GestureDetector> : grid}
    </Card>
  );
}

type CellProps = { day: string; look: DayLook; isToday: boolean; marked: boolean; onPress(): unknown };

function DayCell({ day, look: { words, tone, icon: Icon, figure }, isToday, marked, onPress }: CellProps) {
  const { color } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${describeDay(day)}: ${words}`}
      filled={!!tone || marked}
      style={[
        styles.cell,
        styles.day,
        tone && { backgroundColor: color[WASH[tone]] },
        isToday && styles.today,
        marked && styles.marked,
      ]}
      onPress={onPress}
    >
      <Text variant={isToday ? 'strong' : 'compact'} tabular maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
        {Number(day.slice(-2))}
      </Text>
      {Icon && <Icon size={size.smallIcon} color={color[tone ?? 'muted']} />}
      {!!figure && (
        <Text variant="tiny" tone={tone ?? 'muted'} maxFontSizeMultiplier={LARGEST_FONT_SCALE}>
          {figure}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((color) => ({
  card: { padding: space.xs },
  week: { flexDirection: 'row', height: ROW_HEIGHT, gap: space.hair, padding: space.hair / 2 },
  low: { height: space.xl },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
    borderWidth: space.hair,
    borderColor: 'transparent',
  },
  day: { justifyContent: 'flex-start', paddingTop: space.hair },
  today: { borderColor: color.outline },
  marked: { borderColor: color.accent, backgroundColor: color.selection },
}));
