import { patternOf, type MapPlan } from '@bringsel/core';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../lib/session/hooks';
import { PlanPickerSheet } from '../../planner/plan-picker-sheet';
import { Button, Column, EmptyView, showToast } from '../../ui';
import type { MissionProps } from '../mission-route';

export function AddAssignments({ mission, deployment: { teams } }: MissionProps) {
  const { t } = useTranslation();
  const { store } = useSession();
  const [choosingPlan, setChoosingPlan] = useState(false);
  const { id: missionId, searchType } = mission;

  async function takeAreasOf(plan: MapPlan) {
    const areas = plan.areas.filter(
      ({ polygon }) => !teams.some(({ areaPolygon }) => isEqual(areaPolygon, polygon)),
    );
    const added = await store.transact(async (records) => {
      const saved = [];
      for (const area of areas) {
        const shape = { name: area.name, areaPolygon: area.polygon, pattern: patternOf(plan, area) };
        saved.push(
          await records.save('assignment', {
            ...shape,
            missionId,
            searchType,
            createdAt: store.now() + saved.length,
          }),
        );
      }
      return saved;
    });
    const undo = () => Promise.all(added.map(({ id }) => store.remove('assignment', id)));
    showToast(t('assignments.takenFromPlan', { count: added.length }), added.length > 0 ? undo : undefined);
  }

  return (
    <Column gap="sm">
      {teams.length === 0 && (
        <EmptyView icon={Pentagon} title={t('assignments.empty')} text={t('assignments.emptyHint')} />
      )}
      <Button
        kind={teams.length === 0 ? 'main' : 'plain'}
        icon={Plus}
        label={t('assignments.add')}
        onPress={() => router.push(`/missions/${missionId}/assignments/new`)}
      />
      <Button kind="quiet" label={t('assignments.fromPlan')} onPress={() => setChoosingPlan(true)} />
      {choosingPlan && (
        <PlanPickerSheet
          offers={({ areas }) => areas.length > 0}
          onPick={takeAreasOf}
          onClose={() => setChoosingPlan(false)}
        />
      )}
    </Column>
  );
}
