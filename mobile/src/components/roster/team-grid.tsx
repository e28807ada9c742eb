import { daysOfMonth } from '@bringsel/core';
import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../lib/session/hooks';
import { corner, space, themedStyles } from '../../theme';
import { Card, Column, Loaded, Text } from '../ui';
import { DayStrip } from './day-strip';
import type { RosterView } from './use-roster';
import { useTeamMonth } from './use-team-month';

const NAME_WIDTH = 144;
const SCROLL_BAR_WIDTH = space.lg;
/** With less, the days' numbers touch. */
export const NARROWEST_GRID = NAME_WIDTH + 31 * 18 + SCROLL_BAR_WIDTH;

/** The whole month fits `width`, so the names never scroll away. */
export function TeamGrid({ organization, month, today, width }: RosterView & { width: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  const { query, stateOf, availableOn } = useTeamMonth(organization.id, month);
  const days = daysOfMonth(month);
  const dayWidth = (width - NAME_WIDTH - SCROLL_BAR_WIDTH) / days.length;

  const head = () => (
    <View style={[styles.row, styles.head]}>
      <Column justify="space-between" gap="none" style={styles.name}>
        <Text variant="label">{dayjs(days[0]).format('MMMM YYYY')}</Text>
        <Text variant="tiny" tone="good">
          {t('roster.states.available')}
        </Text>
      </Column>
      {days.map((day) => {
        const date = dayjs(day);
        return (
          <View
            key={day}
            style={[
              styles.day,
              { width: dayWidth },
              date.day() % 6 === 0 && styles.weekend,
              day === today && styles.today,
            ]}
          >
            <Text variant="tiny" tone={day === today ? 'onFill' : 'ink'} centered>
              {`${date.format('dd')[0]}\n${date.date()}`}
            </Text>
            <Text variant="tiny" tone={day === today ? 'onFill' : 'good'} centered>
              {availableOn(day)}
            </Text>
          </View>
        );
      })}
    </View>
  );

  return (
    <View style={styles.frame}>
      <Loaded query={query}>
        {(members) => (
          <Card flush grow role="group" aria-label={t('roster.grid')}>
            {head()}
            <FlashList
              data={members}
              tabIndex={0}
              keyExtractor={({ id }) => id}
              renderItem={({ item: { id, displayName } }) => (
                <View style={[styles.row, styles.member]}>
                  <Text variant={id === userId ? 'label' : 'note'} numberOfLines={2} style={styles.name}>
                    {displayName}
                  </Text>
                  <DayStrip
                    states={days.map((day) => stateOf(id, day))}
                    dayWidth={dayWidth}
                    name={displayName}
                  />
                </View>
              )}
            />
          </Card>
        )}
      </Loaded>
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  frame: { flex: 1, paddingLeft: space.gutter, paddingBottom: space.gutter },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: color.divider },
  head: { paddingVertical: space.sm },
  member: { alignItems: 'center' },
  name: { width: NAME_WIDTH, paddingVertical: space.xs, paddingHorizontal: space.md },
  day: { gap: space.xs, paddingVertical: space.xs, borderRadius: corner.tiny },
  weekend: { backgroundColor: color.tint },
  today: { backgroundColor: color.accent },
}));
