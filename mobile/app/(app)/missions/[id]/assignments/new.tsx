import { AssignmentForm } from '../../../../../src/components/missions/assignments/assignment-form';
import { MissionRoute } from '../../../../../src/components/missions/mission-route';

export default function NewAssignmentScreen() {
  return <MissionRoute>{(loaded) => <AssignmentForm {...loaded} />}</MissionRoute>;
}
