import { TeamGate } from '../../../src/components/shell/team-gate';
import { MemberList } from '../../../src/components/team/member-list';

export default function MembersScreen() {
  return <TeamGate>{(organization) => <MemberList organization={organization} />}</TeamGate>;
}
