import { SessionList } from '../../../src/components/sessions/session-list';
import { TeamGate } from '../../../src/components/shell/team-gate';

export default function SessionsScreen() {
  return (
    <TeamGate module="training">{(organization) => <SessionList organization={organization} />}</TeamGate>
  );
}
