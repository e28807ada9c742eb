import { MissionForm } from '../../../src/components/missions/mission-form';
import { TeamGate } from '../../../src/components/shell/team-gate';

export default function NewMissionScreen() {
  return <TeamGate module="operations">{({ id }) => <MissionForm orgId={id} />}</TeamGate>;
}
