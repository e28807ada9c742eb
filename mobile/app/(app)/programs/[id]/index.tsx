import { ProgramDetail } from '../../../../src/components/programs/program-detail';
import { RouteRecord } from '../../../../src/components/shell/route-record';

export default function ProgramScreen() {
  return (
    <RouteRecord type="program" parent="/programs">
      {(program) => <ProgramDetail program={program} />}
    </RouteRecord>
  );
}
