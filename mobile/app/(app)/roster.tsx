import { RosterScreen } from '../../src/components/roster/roster-screen';
import { TeamGate } from '../../src/components/shell/team-gate';

export default function Roster() {
  return (
    <TeamGate module="roster">
      {(organization) => <RosterScreen key={organization.id} organization={organization} />}
    </TeamGate>
  );
}
