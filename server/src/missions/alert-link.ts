import { missionForAlert, parseRecord } from '@bringsel/core';
import type { Context } from '../context';
import { logChange } from './status-log';

/** An alert opens its mission, a stand-down recalls its teams, and the mission's end closes the alert. */
export function followAlerts({ records: service }: Context) {
  service.onWrite('alert', async ({ actor, before, after }, records) => {
    if (!after) return;
    if (!before && !(await records.get('mission', after.id))) {
      // The oldest stamp, so that whatever the commander has planned offline meanwhile wins.
      await records.put('mission', parseRecord('mission', { ...missionForAlert(after), updatedAt: 0 }), null);
    }
    const mission = await records.get('mission', after.id);
    if (after.stoodDownAt && !before?.stoodDownAt && mission?.alertId && mission.status !== 'closed')
      await logChange(records, actor, { missionId: mission.id, change: 'stoodDown', t: after.stoodDownAt });
  });

  // An answer has no link to the mission, so the feed needs a write to ask again who reads it.
  service.onStore('alertResponse', async ({ before, after }, records) => {
    if ((before?.answer === 'available') === (after?.answer === 'available')) return;
    const { alertId: missionId, userId } = (after ?? before)!;
    if ((await records.find('checkIn', { missionId, userId })).length > 0) return;
    const mission = await records.get('mission', missionId);
    if (mission?.alertId) await records.put('mission', mission, null);
  });

  service.onWrite('mission', async ({ before, after }, records) => {
    if (after && after.status !== 'closed') return;
    const alert = await records.get('alert', (after ?? before)!.alertId);
    if (alert?.status === 'open') await records.update('alert', alert.id, { status: 'closed' });
  });
}
