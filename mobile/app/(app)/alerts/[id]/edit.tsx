import { AlertForm } from '../../../../src/components/alerts/alert-form';
import { RouteRecord } from '../../../../src/components/shell/route-record';

export default function EditAlertScreen() {
  return (
    <RouteRecord type="alert" parent="/alerts">
      {(alert) => <AlertForm orgId={alert.orgId} alert={alert} />}
    </RouteRecord>
  );
}
