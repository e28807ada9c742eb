import { RouteRecord } from '../../../../src/components/shell/route-record';
import { TrackDetail } from '../../../../src/components/tracks/track-detail';

export default function TrackScreen() {
  return (
    <RouteRecord type="track" parent="/tracks">
      {(track) => <TrackDetail track={track} />}
    </RouteRecord>
  );
}
