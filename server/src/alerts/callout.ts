import { derivedId, loadActor, mayRead } from '@bringsel/core';
import type { Alert, AlertResponse, Organization, RecordReader, User } from '@bringsel/core';

export type CalloutKey = { alertId: string; userId: string };

/** One alert as it concerns one member. */
export type Callout = {
  alert: Alert;
  organization: Organization;
  user: User;
  response: AlertResponse | null;
};

/** Null once the member has left, or the module is off. */
export async function loadCallout(key: CalloutKey, records: RecordReader): Promise<Callout | null> {
  const alert = await records.get('alert', key.alertId);
  if (!alert || !(await mayRead(await loadActor(key.userId, records), 'alert', alert, records))) return null;
  return {
    alert,
    organization: (await records.get('organization', alert.orgId))!,
    user: (await records.get('user', key.userId))!,
    response: await records.get('alertResponse', derivedId('alertResponse', key)),
  };
}
