import { PlanEditor } from '../../../src/components/planner/plan-editor';
import { PlanViewer } from '../../../src/components/planner/plan-viewer';
import { RouteRecord } from '../../../src/components/shell/route-record';
import { useSession } from '../../../src/lib/session/hooks';

export default function PlanScreen() {
  const { userId } = useSession();
  return (
    <RouteRecord type="mapPlan" parent="/map">
      {(plan) =>
        plan.ownerId === userId ? (
          <PlanEditor key={plan.id} plan={plan} />
        ) : (
          <PlanViewer key={plan.id} plan={plan} />
        )
      }
    </RouteRecord>
  );
}
