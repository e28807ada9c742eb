import { InvitationList } from '../../../src/components/team/invitation-list';
import { RoleGate } from '../../../src/components/team/role-gate';

export default function InvitationsScreen() {
  return <RoleGate needs="admin">{({ id }) => <InvitationList orgId={id} />}</RoleGate>;
}
