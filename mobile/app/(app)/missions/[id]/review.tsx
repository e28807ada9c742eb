import { MissionReview } from '../../../../src/components/review/mission-review';
import { RouteRecord } from '../../../../src/components/shell/route-record';

export default function ReviewScreen() {
  return (
    <RouteRecord type="mission" parent="/missions">
      {(mission) => <MissionReview key={mission.id} mission={mission} />}
    </RouteRecord>
  );
}
