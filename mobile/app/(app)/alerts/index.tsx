import { AlertList } from '../../../src/components/alerts/alert-list';
import { TeamGate } from '../../../src/components/shell/team-gate';

export default function AlertsScreen() {
  return (
    <TeamGate module="operations">{(organization) => <AlertList organization={organization} />}</TeamGate>
  );
}
