import { AssignmentDetail } from '../../../../../../src/components/missions/assignments/assignment-detail';
import { AssignmentRoute } from '../../../../../../src/components/missions/assignments/assignment-route';

export default function AssignmentScreen() {
  return <AssignmentRoute>{(loaded, team) => <AssignmentDetail {...loaded} team={team} />}</AssignmentRoute>;
}
