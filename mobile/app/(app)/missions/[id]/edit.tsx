import { MissionForm } from '../../../../src/components/missions/mission-form';
import { MissionRoute } from '../../../../src/components/missions/mission-route';

export default function EditMissionScreen() {
  return (
    <MissionRoute>{({ mission }) => <MissionForm orgId={mission.orgId} mission={mission} />}</MissionRoute>
  );
}
