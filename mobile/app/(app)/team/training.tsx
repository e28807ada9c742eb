import { RoleGate } from '../../../src/components/team/role-gate';
import { TeamTraining } from '../../../src/components/team/team-training';

export default function TeamTrainingScreen() {
  return (
    <RoleGate needs="trainer" module="training">
      {({ id }) => <TeamTraining orgId={id} />}
    </RoleGate>
  );
}
