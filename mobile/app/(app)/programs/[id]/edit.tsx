import { ProgramForm } from '../../../../src/components/programs/program-form';
import { RouteRecord } from '../../../../src/components/shell/route-record';

export default function EditProgramScreen() {
  return (
    <RouteRecord type="program" parent="/programs">
      {(program) => <ProgramForm program={program} />}
    </RouteRecord>
  );
}
