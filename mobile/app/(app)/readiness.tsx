import { ReadinessScreen } from '../../src/components/dog-record/readiness-screen';
import { TeamGate } from '../../src/components/shell/team-gate';

export default function ReadinessRoute() {
  return <TeamGate>{(organization) => <ReadinessScreen organization={organization} />}</TeamGate>;
}
