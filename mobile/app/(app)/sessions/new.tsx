import { SessionForm } from '../../../src/components/sessions/session-form';
import { RoleGate } from '../../../src/components/team/role-gate';

export default function NewSessionScreen() {
  return (
    <RoleGate needs="trainer" module="training">
      {({ id }) => <SessionForm orgId={id} />}
    </RoleGate>
  );
}
