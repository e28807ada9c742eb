import { dayInZone } from '@bringsel/core';
import type { Feature } from '../context';

/** Whoever leaves a team no longer fills its duties or holds its equipment. Their past stays. */
export const roster: Feature = (_app, { records: service }) => {
  service.onWrite('membership', async ({ before, after }, records) => {
    if (before?.status !== 'active' || after?.status !== 'removed') return;
    const { orgId, userId } = after;
    const { timeZone } = (await records.get('organization', orgId))!;
    const ahead = { gt: records.now };
    const among = (found: { id: string }[]) => ({ in: found.map(({ id }) => id) });

    const slotId = among(await records.find('dutySlot', { orgId, end: ahead }));
    for (const { id } of await records.find('dutySignup', { userId, slotId }))
      await records.remove('dutySignup', id);

    const equipmentId = among(await records.find('equipment', { orgId }));
    for (const { id } of await records.find('reservation', { userId, equipmentId, to: ahead }))
      await records.remove('reservation', id);

    const date = { gte: dayInZone(records.now, timeZone) };
    for (const { id } of await records.find('availability', { orgId, userId, date }))
      await records.remove('availability', id);
  });
};
