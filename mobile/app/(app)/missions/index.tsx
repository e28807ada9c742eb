import { MissionList } from '../../../src/components/missions/mission-list';
import { TeamGate } from '../../../src/components/shell/team-gate';

export default function MissionsScreen() {
  return (
    <TeamGate module="operations">{(organization) => <MissionList organization={organization} />}</TeamGate>
  );
}
