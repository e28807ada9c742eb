import { SessionDetail } from '../../../../src/components/sessions/session-detail';
import { RouteRecord } from '../../../../src/components/shell/route-record';

export default function SessionScreen() {
  return (
    <RouteRecord type="session" parent="/sessions">
      {(session) => <SessionDetail session={session} />}
    </RouteRecord>
  );
}
