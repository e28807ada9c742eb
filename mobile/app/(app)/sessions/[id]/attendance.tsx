import { AttendanceList } from '../../../../src/components/sessions/attendance-list';
import { TrainersSession } from '../../../../src/components/sessions/trainers-session';

export default function AttendanceScreen() {
  return <TrainersSession>{(session) => <AttendanceList session={session} />}</TrainersSession>;
}
