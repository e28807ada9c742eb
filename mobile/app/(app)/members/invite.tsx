import { InviteForm } from '../../../src/components/team/invite-form';
import { RoleGate } from '../../../src/components/team/role-gate';

export default function InviteScreen() {
  return <RoleGate needs="admin">{({ id }) => <InviteForm orgId={id} />}</RoleGate>;
}
