import { TeamGate } from '../../src/components/shell/team-gate';
import { TimesheetScreen } from '../../src/components/timesheet/timesheet-screen';

export default function Timesheet() {
  return (
    <TeamGate module="roster">
      {(organization) => <TimesheetScreen key={organization.id} organization={organization} />}
    </TeamGate>
  );
}
