import { OrganizationSettings } from '../../../src/components/team/organization-settings';
import { RoleGate } from '../../../src/components/team/role-gate';

export default function OrganizationSettingsScreen() {
  return (
    <RoleGate needs="admin">
      {(organization) => <OrganizationSettings organization={organization} />}
    </RoleGate>
  );
}
