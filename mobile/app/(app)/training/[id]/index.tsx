import { RouteRecord } from '../../../../src/components/shell/route-record';
import { TrainingDetail } from '../../../../src/components/training/training-detail';

export default function TrainingScreen() {
  return (
    <RouteRecord type="trainingRecord" parent="/training">
      {(training) => <TrainingDetail training={training} />}
    </RouteRecord>
  );
}
