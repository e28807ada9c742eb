import { AlertForm } from '../../../src/components/alerts/alert-form';
import { RoleGate } from '../../../src/components/team/role-gate';

export default function NewAlertScreen() {
  return (
    <RoleGate needs="commander" module="operations">
      {({ id }) => <AlertForm orgId={id} />}
    </RoleGate>
  );
}
