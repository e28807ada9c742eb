import { field, type Organization } from '@bringsel/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { Column, Inline, readingColumn, Screen, Segmented, useScreenFrame, useWideScreen } from '../ui';
import { RestingWhileCovered } from '../ui/resting-while-covered';
import { DutyList } from './duty-list';
import { monthOf } from './month-stepper';
import { MyDays } from './my-days';
import { TeamDay } from './team-day';
import { TeamGrid } from './team-grid';
import type { RosterView } from './use-roster';
import { useTeamToday } from './use-team-today';

const VIEWS = ['mine', 'team', 'duty'] as const;

/** A phone shows one view at a time. A wide screen puts the same views beside the team's grid. */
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

  return (
    <Screen title={t('nav.roster')} parent="/team" layout={wide ? 'fill' : 'list'}>
      <RestingWhileCovered>
        <Inline grow gap="none" align="stretch">
          {wide && <TeamGrid {...shown} />}
          <Column gap="sm" grow={!wide} style={wide && styles.panel}>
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
            {view === 'team' && <TeamDay {...shown} />}
            {view === 'duty' && <DutyList {...shown} />}
          </Column>
        </Inline>
      </RestingWhileCovered>
    </Screen>
  );
}

const styles = StyleSheet.create({ panel: { width: size.sidePanel } });
