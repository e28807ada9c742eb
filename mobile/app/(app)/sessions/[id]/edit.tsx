import { SessionForm } from '../../../../src/components/sessions/session-form';
import { TrainersSession } from '../../../../src/components/sessions/trainers-session';

export default function EditSessionScreen() {
  return (
    <TrainersSession>{(session) => <SessionForm orgId={session.orgId} session={session} />}</TrainersSession>
  );
}
