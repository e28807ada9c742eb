import { INVITATION_VALID_DAYS } from '@bringsel/core';
import dayjs from 'dayjs';
import { seedFeedback, seedPrograms } from './programs';
import type { Sample } from './sample';
import { seedSessions } from './sessions';

export async function seedTeamLife(sample: Sample) {
  const { records, organization, admin } = sample;
  await seedSessions(sample);
  await seedPrograms(sample);
  await seedFeedback(sample);
  await records.save('invitation', {
    orgId: organization.id,
    email: 'felix@bringsel.test',
    roles: [],
    invitedById: admin.id,
    expiresAt: dayjs(records.now)
      .add(INVITATION_VALID_DAYS - 3, 'day')
      .valueOf(),
  });
}
