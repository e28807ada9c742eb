import { isEqual } from 'es-toolkit';
import type { Context } from '../context';

/** Whoever still reads the alert, or its answer page, must not drive to a meeting point that the mission has moved. */
export function followMeetingPoint({ records: service }: Context) {
  service.onWrite('mission', async ({ before, after }, records) => {
    if (!before || !after || isEqual(before.meetingPoint, after.meetingPoint)) return;
    const { alertId, meetingPoint } = after;
    const alert = await records.get('alert', alertId);
    if (alert && !isEqual(alert.meetingPoint, meetingPoint))
      await records.update('alert', alert.id, { meetingPoint });
  });
}
