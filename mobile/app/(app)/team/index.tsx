import { NoTeam } from '../../../src/components/team/no-team';
import { TeamOverview } from '../../../src/components/team/team-overview';
import { useActiveOrganization } from '../../../src/lib/session/hooks';

export default function TeamScreen() {
  const organization = useActiveOrganization();
  return organization ? <TeamOverview organization={organization} /> : <NoTeam />;
}
