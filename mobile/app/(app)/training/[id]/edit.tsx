import { RouteRecord } from '../../../../src/components/shell/route-record';
import { TrainingForm } from '../../../../src/components/training/training-form';

export default function EditTrainingScreen() {
  return (
    <RouteRecord type="trainingRecord" parent="/training">
      {(training) => <TrainingForm draft={training} />}
    </RouteRecord>
  );
}
