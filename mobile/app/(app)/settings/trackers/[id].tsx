import { RouteRecord } from '../../../../src/components/shell/route-record';
import { TrackerDetail } from '../../../../src/components/trackers/tracker-detail';

export default function TrackerScreen() {
  return (
    <RouteRecord type="tracker" parent="/settings/trackers">
      {(tracker) => <TrackerDetail tracker={tracker} />}
    </RouteRecord>
  );
}
