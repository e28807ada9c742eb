import { NOBODY, WITH_TRAINER, only, MEMBERS_OWN, row, inModule } from './rights';
import { TEAM } from './world';

export function organizationRows({ orgId }) {
  const seat = (userId) => ({ orgId, userId, roles: ['member'], status: 'active' });
  const byAdmins = { ...only('admin'), read: TEAM, delete: NOBODY, standing: true };
  return [
    row('organization', 'its modules', () => ({ id: orgId }), { modules: [] }, byAdmins),
    row('membership', "a member's roles", seat, { roles: ['commander'] }, { ...byAdmins, author: 'member' }),
    row(
      'membership',
      'its end',
      seat,
      { status: 'removed' },
      { ...byAdmins, author: 'member', change: ['member', 'admin'] },
    ),
    row(
      'invitation',
      'an open one',
      (invitedById) => ({ orgId, invitedById, email: 'new@example.org', roles: [], expiresAt: 1 }),
      { roles: ['admin'] },
      { author: 'admin', read: ['admin'], make: NOBODY, change: NOBODY, delete: ['admin'] },
    ),
  ];
}

export function trainingRows({
  orgId,
  sessionId,
  programId,
  handlerId,
  sharedDogId,
  trainingRecordId,
  teamEnrollmentId,
  milestoneId,
}) {
  const byTrainers = { ...only('trainer'), read: TEAM };
  return inModule('training', [
    row(
      'session',
      'a planned one',
      () => ({ orgId, title: 'Rubble', start: 1, end: 2 }),
      { cancelled: true },
      byTrainers,
    ),
    row(
      'sessionAnswer',
      'a yes',
      (userId) => ({ sessionId, userId, attending: true }),
      { attending: false },
      MEMBERS_OWN,
    ),
    row(
      'attendance',
      "the handler's",
      () => ({ sessionId, userId: handlerId, present: false }),
      { present: true },
      byTrainers,
    ),
    row('program', "the team's", () => ({ orgId, name: 'Basics' }), { name: 'Renamed' }, byTrainers),
    row('enrollment', "in the team's program", () => ({ programId, dogId: sharedDogId }), null, {
      author: 'trainer',
      read: WITH_TRAINER,
      make: WITH_TRAINER,
      change: WITH_TRAINER,
    }),
    row(
      'reachedMilestone',
      "in the team's program",
      (trainerId) => ({ enrollmentId: teamEnrollmentId, milestoneId, trainerId, date: '2026-01-01' }),
      (trainerId) => ({ trainerId, date: '2026-01-02' }),
      { ...byTrainers, read: WITH_TRAINER },
    ),
    row(
      'feedback',
      "on a shared dog's training",
      (trainerId) => ({ orgId, trainingRecordId, handlerId, trainerId, text: 'Good', createdAt: 1 }),
      { text: 'Better' },
      { ...byTrainers, read: WITH_TRAINER },
    ),
  ]);
}

export function rosterRows({ orgId, slotId }) {
  const planners = ['commander', 'admin'];
  return inModule('roster', [
    row(
      'availability',
      'a day',
      (userId) => ({ orgId, userId, date: '2027-06-01', state: 'off' }),
      { state: 'available' },
      MEMBERS_OWN,
    ),
    row(
      'dutySlot',
      'a shift',
      () => ({ orgId, title: 'Night', start: 1, end: 2 }),
      { needed: 3 },
      { author: 'admin', read: TEAM, make: planners, change: planners },
    ),
    row('dutySignup', 'for a shift', (userId) => ({ slotId, userId }), null, {
      ...MEMBERS_OWN,
      makeForAuthor: planners,
      change: ['handler', ...planners],
    }),
    row(
      'timeEntry',
      'some hours',
      (userId) => ({ orgId, userId, date: '2026-06-01', hours: 2, category: 'duty' }),
      { hours: 3 },
      { ...MEMBERS_OWN, read: ['handler', 'admin'] },
    ),
  ]);
}

export const equipmentRows = ({ orgId, equipmentId }) =>
  inModule('equipment', [
    row(
      'equipment',
      'an item',
      () => ({ orgId, name: 'Radio', kind: 'gear' }),
      { status: 'repair' },
      { ...only('admin'), read: TEAM },
    ),
    row(
      'reservation',
      'of the van',
      (userId) => ({ equipmentId, userId, from: 1, to: 2 }),
      { to: 3 },
      { ...MEMBERS_OWN, makeForAuthor: ['admin'], change: ['handler', 'admin'] },
    ),
  ]);
