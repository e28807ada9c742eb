// Who may do what, as the product promises it. Nothing here is taken from the rules that it checks.
//
// A row is about one record, `fields(id of its author)`:
//   read, change, delete   who may do so to the author's record; `delete` is as `change` unless given
//   make                   who may make one, in their own name where it carries a name
//   makeForAuthor          who else may make one in the author's name
//   edit                   the change that is tried
//   standing               the record is part of the world, so making it is not tried
//   module, withoutModule  with that module off, no rights are left but those in `withoutModule`
//   beside                 a second record, which links to this one
//   portable               its owner may take it to another of their organizations
import { EVERYONE, SEARCH, TEAM, TRAINING } from './world';

const NOBODY = [];
const HANDLER = ['handler'];
const WITH_TRAINER = ['handler', 'trainer'];
const WITH_COMMANDER = ['handler', 'commander'];
const ON_MISSION = ['handler', 'searcher', 'commander'];

const only = (role) => ({ author: role, make: [role], change: [role] });
const PRIVATE = { ...only('handler'), read: HANDLER };
const ANYONES_OWN = { ...PRIVATE, make: EVERYONE };
const MEMBERS_OWN = { ...PRIVATE, read: TEAM, make: TEAM };

/** A personal record, whose `rights` the training module widens. */
const openedByTraining = (rights, wider) => ({
  ...rights,
  ...wider,
  module: 'training',
  withoutModule: rights,
});

const row = (type, what, fields, edit, rights) => ({ type, what, fields, edit, ...rights });
const inModule = (module, rows) => rows.map((entry) => ({ ...entry, module }));

function personalRows({ orgId, sessionId, handlerId, sharedDogId, privateDogId }) {
  const renamed = { name: 'Renamed' };
  const noted = { notes: 'Changed' };
  const training = (dogId, more = {}) => ({ ...TRAINING, dogId, handlerId, ...more });
  const track = (ownerId) => ({ ownerId, name: 'Trail', role: 'dog', source: 'phone', date: 1 });
  const linkedFrom =
    (fields) =>
    ({ id }) => ['trainingRecord', { ...fields, trackIds: [id] }];
  const qualification = (dogId) => (ownerId) => ({ ownerId, dogId, type: 'Exam', issuedOn: '2026-01-01' });
  const vaccination = (dogId) => () => ({
    dogId,
    vaccine: 'Rabies',
    givenOn: '2026-01-01',
    dueOn: '2029-01-01',
  });
  const goal = (dogId) => () => ({ dogId, text: 'Pass the exam' });
  const shared = { ...MEMBERS_OWN, portable: true };
  const sharedTraining = openedByTraining(PRIVATE, { read: WITH_TRAINER, make: WITH_TRAINER });

  return [
    row(
      'user',
      'a profile',
      (id) => ({ id, displayName: 'Anna', createdAt: 1 }),
      { phone: '112' },
      { ...MEMBERS_OWN, delete: NOBODY, standing: true },
    ),
    row(
      'pager',
      'a second address',
      (userId) => ({ userId, address: 'a@example.org' }),
      { address: 'b@example.org' },
      ANYONES_OWN,
    ),
    row(
      'tracker',
      'on a shared dog',
      (ownerId) => ({
        ownerId,
        dogId: ownerId === handlerId ? sharedDogId : null,
        name: 'Collar',
        kind: 'bluetooth',
      }),
      renamed,
      ANYONES_OWN,
    ),
    row(
      'reminder',
      'a custom one',
      (userId) => ({ userId, dueOn: '2027-01-01', text: 'Vet' }),
      { done: true },
      ANYONES_OWN,
    ),
    row(
      'feedbackReceipt',
      'a mark as read',
      (userId) => ({ userId, feedbackId: handlerId }),
      null,
      ANYONES_OWN,
    ),
    row('dog', 'a personal one', (ownerUserId) => ({ ownerUserId, name: 'Aska' }), renamed, ANYONES_OWN),
    row('dog', 'a shared one', (ownerUserId) => ({ ownerUserId, orgId, name: 'Aska' }), renamed, shared),
    row('mapPlan', 'a personal one', (ownerId) => ({ ownerId, name: 'Quarry' }), renamed, ANYONES_OWN),
    row('mapPlan', 'a shared one', (ownerId) => ({ ownerId, orgId, name: 'Quarry' }), renamed, shared),
    row(
      'qualification',
      "a person's",
      qualification(null),
      { type: 'Radio' },
      { ...ANYONES_OWN, read: TEAM },
    ),
    row('qualification', "a personal dog's", qualification(privateDogId), { type: 'Rubble' }, PRIVATE),
    row(
      'qualification',
      "a shared dog's",
      qualification(sharedDogId),
      { type: 'Rubble' },
      { ...PRIVATE, read: TEAM },
    ),
    row('vaccination', "a personal dog's", vaccination(privateDogId), { vaccine: 'Lepto' }, PRIVATE),
    row(
      'vaccination',
      "a shared dog's",
      vaccination(sharedDogId),
      { vaccine: 'Lepto' },
      { ...PRIVATE, read: TEAM },
    ),
    row('goal', "a personal dog's", goal(privateDogId), { status: 'met' }, PRIVATE),
    row(
      'goal',
      "a shared dog's",
      goal(sharedDogId),
      { status: 'met' },
      openedByTraining(PRIVATE, { read: WITH_TRAINER }),
    ),
    row('trainingRecord', "a personal dog's", () => training(privateDogId), noted, PRIVATE),
    row('trainingRecord', "a shared dog's", () => training(sharedDogId), noted, sharedTraining),
    row(
      'trainingRecord',
      "a shared dog's score",
      () => training(sharedDogId),
      (assessorId) => ({ score: 80, assessorId }),
      { ...sharedTraining, change: WITH_TRAINER, delete: HANDLER },
    ),
    row(
      'trainingRecord',
      'one from a session',
      () => training(privateDogId, { sessionId }),
      noted,
      openedByTraining({ ...PRIVATE, make: NOBODY }, { read: TEAM, make: HANDLER, portable: true }),
    ),
    row('track', 'one that is linked to nothing', track, renamed, ANYONES_OWN),
    row('track', "one in a personal dog's training", track, renamed, {
      ...ANYONES_OWN,
      beside: linkedFrom(training(privateDogId)),
    }),
    row(
      'track',
      "one in a shared dog's training",
      track,
      renamed,
      openedByTraining(ANYONES_OWN, { read: WITH_TRAINER, beside: linkedFrom(training(sharedDogId)) }),
    ),
    row(
      'track',
      'one from a session',
      track,
      renamed,
      openedByTraining(ANYONES_OWN, {
        read: TEAM,
        beside: linkedFrom(training(privateDogId, { sessionId })),
      }),
    ),
  ];
}

function personalProgramRows({ sharedDogId, personalProgramId, personalEnrollmentId, milestoneId }) {
  return [
    row(
      'program',
      'a personal one',
      (ownerId) => ({ ownerId, name: 'Basics' }),
      { name: 'Renamed' },
      ANYONES_OWN,
    ),
    row(
      'enrollment',
      'in a personal program',
      () => ({ programId: personalProgramId, dogId: sharedDogId }),
      null,
      PRIVATE,
    ),
    row(
      'reachedMilestone',
      'in a personal program',
      (trainerId) => ({ enrollmentId: personalEnrollmentId, milestoneId, trainerId, date: '2026-01-01' }),
      { date: '2026-01-02' },
      PRIVATE,
    ),
  ];
}

function organizationRows({ orgId }) {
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

function trainingRows({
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

function rosterRows({ orgId, slotId }) {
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

const equipmentRows = ({ orgId, equipmentId }) =>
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

function alertRows({ orgId, unansweredAlertId: alertId, handlerId }) {
  const byRadio = (enteredById) => ({
    etaMin: 30,
    enteredById: enteredById === handlerId ? null : enteredById,
  });
  return inModule('operations', [
    row(
      'alert',
      'an open one',
      (raisedById) => ({ ...SEARCH, orgId, raisedById }),
      { briefing: 'Changed' },
      { ...only('commander'), read: TEAM, delete: NOBODY },
    ),
    row(
      'alertResponse',
      'a yes',
      (userId) => ({ alertId, userId, answer: 'available', answeredAt: 1 }),
      byRadio,
      { ...MEMBERS_OWN, change: WITH_COMMANDER, delete: NOBODY },
    ),
    row('alertReceipt', "from a member's app", (userId) => ({ alertId, userId, via: 'app' }), null, {
      ...MEMBERS_OWN,
      read: WITH_COMMANDER,
      change: NOBODY,
    }),
  ]);
}

function missionRows({ orgId, missionId, assignmentId, trackIdOf }) {
  const byCommanders = { ...only('commander'), read: ON_MISSION };
  const searchersOwn = { ...only('handler'), read: ON_MISSION, make: ON_MISSION };
  return inModule('operations', [
    row(
      'mission',
      'one that nobody has joined',
      (commanderId) => ({ ...SEARCH, orgId, commanderId }),
      { title: 'Renamed' },
      { ...byCommanders, read: ['commander'] },
    ),
    row(
      'mission',
      'a running one',
      () => ({ id: missionId }),
      { missingPerson: 'Changed' },
      { ...byCommanders, delete: NOBODY, standing: true },
    ),
    row(
      'assignment',
      'an area',
      () => ({ ...SEARCH, missionId, name: 'South' }),
      { name: 'Renamed' },
      byCommanders,
    ),
    row(
      'assignmentStatus',
      "of the handler's team",
      () => ({ missionId, assignmentId, status: 'searching' }),
      { status: 'done' },
      { ...searchersOwn, make: WITH_COMMANDER, change: WITH_COMMANDER, delete: NOBODY },
    ),
    row(
      'checkIn',
      'a second stay',
      (userId) => ({ missionId, userId, shift: 2, inAt: 2 }),
      { outAt: 3 },
      { ...searchersOwn, makeForAuthor: ['commander'], change: WITH_COMMANDER, delete: ['commander'] },
    ),
    row(
      'positionSharing',
      'a consent',
      (userId) => ({ missionId, userId, since: null }),
      { since: 4 },
      { ...searchersOwn, delete: NOBODY },
    ),
    row(
      'missionEvent',
      'a note',
      (authorId) => ({ missionId, authorId, t: 1, kind: 'note', text: 'Glove' }),
      { text: 'Hat' },
      { ...searchersOwn, change: NOBODY },
    ),
    row(
      'missionEvent',
      'a recall',
      (authorId) => ({ missionId, authorId, t: 1, kind: 'status', change: 'recalled' }),
      { text: 'Storm' },
      { ...byCommanders, change: NOBODY },
    ),
    row(
      'missionTrack',
      'a recording',
      (ownerId) => ({
        missionId,
        ownerId,
        trackId: trackIdOf[ownerId],
        role: 'handler',
        origin: 'recording',
      }),
      { assignmentId },
      { ...searchersOwn, change: WITH_COMMANDER },
    ),
    row(
      'missionSweep',
      'the sweep width',
      () => ({ missionId, sweepWidthM: 20 }),
      { sweepWidthM: 40 },
      byCommanders,
    ),
    row(
      'reviewNote',
      'a lesson',
      (authorId) => ({ missionId, authorId, text: 'Slow start', createdAt: 1 }),
      { text: 'Changed' },
      searchersOwn,
    ),
  ]);
}

const PARTS = [
  personalRows,
  personalProgramRows,
  organizationRows,
  trainingRows,
  rosterRows,
  equipmentRows,
  alertRows,
  missionRows,
];

export const accessTable = (ids) => PARTS.flatMap((part) => part(ids));
