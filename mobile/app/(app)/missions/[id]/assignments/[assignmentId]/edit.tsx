import { AssignmentForm } from '../../../../../../src/components/missions/assignments/assignment-form';
import { AssignmentRoute } from '../../../../../../src/components/missions/assignments/assignment-route';

export default function EditAssignmentScreen() {
  return (
    <AssignmentRoute>{(loaded, team) => <AssignmentForm {...loaded} assignment={team} />}</AssignmentRoute>
  );
}
