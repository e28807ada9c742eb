import { field, type Organization } from '@bringsel/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '../../theme';
import { Column, Inline, readingColumn, Screen, Segmented, useScreenFrame, useWideScreen } from '../ui';
import { DutyList } from './duty-list';
import { monthOf, MonthStepper } from './month-stepper';
import { MyDays } from './my-days';
import { TeamDay } from './team-day';
import { NARROWEST_GRID, TeamGrid } from './team-grid';
import type { RosterView } from './use-roster';
import { useTeamToday } from './use-team-today';

const VIEWS = ['mine', 'team', 'duty'] as const;

/** Where there is room, the views stand beside the team's grid. On a small laptop the grid is the team's view. */
export function RosterScreen({ organization }: { organization: Organization }) {
  const { t } = useTranslation();
  const wide = useWideScreen();
  const { bottom } = useScreenFrame();
  const params = useLocalSearchParams<{ view?: string; month?: string }>();
  const today = useTeamToday(organization);
  const view = VIEWS.find((name) => name === params.view) ?? 'mine';
  const month = monthOf(field.day().safeParse(`${params.month}-01`).data ?? today);
  const shown: RosterView = {
    organization,
    today,
    month,
    onMonthChange: (next) => router.setParams({ month: next }),
  };
  const room = useWindowDimensions().width - size.sidebar - space.gutter;
  const sideBySide = room - size.sidePanel >= NARROWEST_GRID;
  const gridIsView = wide && !sideBySide;

  return (
    <Screen title={t('nav.roster')} parent="/team" layout={sideBySide ? 'fill' : 'list'}>
      <Inline grow gap="none" align="stretch">
        {sideBySide && <TeamGrid {...shown} width={room - size.sidePanel} />}
        <Column gap="sm" grow={!sideBySide} style={sideBySide && styles.panel}>
          <View style={readingColumn}>
            <Segmented
              options={VIEWS.map((value) => ({ value, label: t(`roster.views.${value}`) }))}
              value={view}
              onChange={(next) => router.setParams({ view: next })}
            />
          </View>
          {view === 'mine' && (
            <ScrollView
              contentContainerStyle={[
                readingColumn,
                { paddingTop: space.xs, paddingBottom: space.xl + bottom },
              ]}
            >
              <MyDays {...shown} />
            </ScrollView>
          )}
          {view === 'team' && gridIsView && (
            <Column gap="sm" grow style={styles.grid}>
              <View style={styles.stepper}>
                <MonthStepper month={month} onChange={shown.onMonthChange} />
              </View>
              <TeamGrid {...shown} width={room - space.gutter} />
            </Column>
          )}
          {view === 'team' && !gridIsView && <TeamDay {...shown} />}
          {view === 'duty' && <DutyList {...shown} />}
        </Column>
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { width: size.sidePanel },
  grid: { paddingRight: space.gutter },
  stepper: { alignSelf: 'center', width: size.sidePanel, paddingLeft: space.gutter },
});
