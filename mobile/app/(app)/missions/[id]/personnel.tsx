import { useTranslation } from 'react-i18next';
import { MissionRoute } from '../../../../src/components/missions/mission-route';
import { PersonnelList } from '../../../../src/components/missions/personnel/personnel-list';
import { Screen } from '../../../../src/components/ui';

export default function PersonnelScreen() {
  const { t } = useTranslation();
  return (
    <MissionRoute>
      {(loaded) => (
        <Screen title={t('personnel.title')} parent={`/missions/${loaded.mission.id}`}>
          <PersonnelList {...loaded} />
        </Screen>
      )}
    </MissionRoute>
  );
}
