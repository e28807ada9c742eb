import { changedFields, isCalling } from '@bringsel/core';
import type { Context } from '../context';

/** Open apps get alerts and answers in the socket's own message, so they need not wait for a sync. */
export function announceAlerts({ records: service, sockets }: Context) {
  service.onWrite('alert', async ({ before, after }, records) => {
    if (before || !after || !isCalling(after, records.now)) return;
    const members = await records.find('membership', { orgId: after.orgId, status: 'active' });
    await sockets.send(
      records.db,
      members.map(({ userId }) => userId),
      'alert.created',
      after,
    );
  });

  service.onWrite('alertResponse', async ({ before, after }, records) => {
    if (!after || (before && changedFields(before, after).length === 0)) return;
    const { orgId } = (await records.get('alert', after.alertId))!;
    const commanders = await records.find('membership', {
      orgId,
      status: 'active',
      roles: { has: 'commander' },
    });
    await sockets.send(
      records.db,
      [after, ...commanders].map(({ userId }) => userId),
      'alert.response',
      after,
    );
  });
}
