import { RouteRecord } from '../../../../src/components/shell/route-record';
import { HandOver } from '../../../../src/components/trails/hand-over/hand-over';

export default function HandOverScreen() {
  return (
    <RouteRecord type="track" parent="/tracks">
      {(track) => <HandOver track={track} />}
    </RouteRecord>
  );
}
