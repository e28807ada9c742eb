import {
  NOBODY,
  HANDLER,
  WITH_TRAINER,
  PRIVATE,
  ANYONES_OWN,
  MEMBERS_OWN,
  openedByTraining,
  row,
} from './rights';
import { TEAM, TRAINING } from './world';

export function personalRows({ orgId, sessionId, handlerId, sharedDogId, privateDogId }) {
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
      { ...PRIVATE, make: NOBODY, change: NOBODY, delete: HANDLER },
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

export function personalProgramRows({ sharedDogId, personalProgramId, personalEnrollmentId, milestoneId }) {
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
