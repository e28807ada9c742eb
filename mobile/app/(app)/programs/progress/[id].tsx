import { ProgressDetail } from '../../../../src/components/programs/progress-detail';
import { RouteRecord } from '../../../../src/components/shell/route-record';

export default function ProgramProgressScreen() {
  return (
    <RouteRecord type="enrollment" parent="/programs">
      {(enrollment) => <ProgressDetail enrollment={enrollment} />}
    </RouteRecord>
  );
}
