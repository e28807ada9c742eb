import { AssignmentForm } from '../../../../../src/components/missions/assignments/assignment-form';
import { MissionRoute } from '../../../../../src/components/missions/mission-route';
import { CommandGate } from '../../../../../src/components/missions/command-gate';

export default function NewAssignmentScreen() {
  return (
    <MissionRoute>
      {(loaded) => (
        <CommandGate mission={loaded.mission}>
          <AssignmentForm {...loaded} />
        </CommandGate>
      )}
    </MissionRoute>
  );
}
