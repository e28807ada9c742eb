import { AlertDetail } from '../../../../src/components/alerts/alert-detail';
import { RouteRecord } from '../../../../src/components/shell/route-record';

export default function AlertScreen() {
  return (
    <RouteRecord type="alert" parent="/alerts">
      {(alert) => <AlertDetail key={alert.id} alert={alert} />}
    </RouteRecord>
  );
}
