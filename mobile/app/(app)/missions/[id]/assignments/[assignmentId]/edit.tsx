import { AssignmentForm } from '../../../../../../src/components/missions/assignments/assignment-form';
import { AssignmentRoute } from '../../../../../../src/components/missions/assignments/assignment-route';
import { CommandGate } from '../../../../../../src/components/missions/command-gate';

export default function EditAssignmentScreen() {
  return (
    <AssignmentRoute>
      {(loaded, team) => (
        <CommandGate mission={loaded.mission}>
          <AssignmentForm {...loaded} assignment={team} />
        </CommandGate>
      )}
    </AssignmentRoute>
  );
}
