import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../lib/missions/deployment';
import { EmptyView, Screen } from '../../ui';
import { MissionRoute, type MissionProps } from '../mission-route';

export function AssignmentRoute({ children }: { children(loaded: MissionProps, team: Team): ReactNode }) {
  const { t } = useTranslation();
  const { id, assignmentId } = useLocalSearchParams<{ id: string; assignmentId: string }>();
  return (
    <MissionRoute>
      {(loaded) => {
        const team = loaded.deployment.teams.find((one) => one.id === assignmentId);
        if (team) return children(loaded, team);
        return (
          <Screen title={t('recordTypes.assignment')} parent={`/missions/${id}`}>
            <EmptyView icon={SearchX} title={t('common.gone')} text={t('common.goneHint')} />
          </Screen>
        );
      }}
    </MissionRoute>
  );
}
