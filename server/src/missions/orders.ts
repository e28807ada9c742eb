import { MISSION_ORDERS, missionStateOf, participantIds, type Mission } from '@bringsel/core';
import { difference } from 'es-toolkit';
import type { Context } from '../context';
import type { RecordTransaction } from '../records/transaction';
import { audienceIds } from './audiences';
import { defineOrderMails, mailOrder, type MailedOrder } from './order-mails';

/** The alert's own mail tells those who accepted it of a stand-down. */
async function recipientsOf(order: MailedOrder, mission: Mission, records: RecordTransaction) {
  const audience = await audienceIds(mission, records);
  const involved = [...(await participantIds(mission, records)), mission.commanderId];
  const toldByAlert =
    order === 'stoodDown'
      ? await records.find('alertResponse', { alertId: mission.id, answer: 'available' })
      : [];
  return difference(
    audience.filter((userId) => involved.includes(userId)),
    toldByAlert.map(({ userId }) => userId),
  );
}

/** Tells open apps at once, and closed ones by mail. */
export function announceOrders(context: Context) {
  const { records: service, sockets } = context;
  defineOrderMails(context);

  async function announce(
    records: RecordTransaction,
    mission: Mission,
    order?: MailedOrder,
    byUserId?: string | null,
  ) {
    const audience = await audienceIds(mission, records);
    await sockets.send(records.db, audience, 'mission.status', await missionStateOf(mission, records));
    if (!order || !byUserId) return;
    const recipients = difference(await recipientsOf(order, mission, records), [byUserId]);
    await mailOrder(records.db, mission.id, order, recipients);
  }

  service.onWrite('mission', async ({ actor, before, after }, records) => {
    if (!before || !after || before.status === after.status) return;
    await announce(records, after, after.status === 'closed' ? 'closed' : undefined, actor?.userId);
  });

  service.onWrite('missionEvent', async ({ before, after }, records) => {
    if (before || after?.kind !== 'help') return;
    const { id, commanderId } = (await records.get('mission', after.missionId))!;
    const corrected = await records.get('missionEvent', after.correctsId);
    if (commanderId && commanderId !== after.authorId && corrected?.kind !== 'help')
      await mailOrder(records.db, id, 'help', [commanderId]);
  });

  service.onWrite('missionEvent', async ({ actor, before, after }, records) => {
    const order = MISSION_ORDERS.find((change) => change === after?.change);
    if (before || !after || !order) return;
    const mission = (await records.get('mission', after.missionId))!;
    const overtaken = await records.find('missionEvent', {
      missionId: mission.id,
      change: { in: MISSION_ORDERS },
      t: { gt: after.t },
    });
    if (mission.status === 'closed' || overtaken.length > 0) return;
    await announce(records, mission, order, order === 'stoodDown' ? after.authorId : actor?.userId);
  });
}
