import { randomUUID } from 'node:crypto';
import { lineThrough } from '../../core/test/ground';
import { saveTrack } from '../../mobile/src/lib/tracks/points';
import { syncInTurn } from './backup';

const HOUR_MS = 3_600_000;
const DAY = '2027-01-07';
export const walkNorth = (start) => [
  lineThrough(
    [
      [0, 0],
      [0, 500],
    ],
    start,
  ),
];

/** Anna's `phone` and the `laptop` of Ben, who has every role, write every type of record outside a mission. */
export async function trainTogether({ phone, laptop, orgId, kira, photoUrl }) {
  const [anna, ben, now] = [phone.userId, laptop.userId, Date.now()];
  const [dogId, hour] = [kira.id, { start: now, end: now + HOUR_MS }];
  const milestone = { id: randomUUID(), title: 'Finds a hide' };
  const plan = await laptop.store.save('mapPlan', { ownerId: ben, orgId, name: 'Quarry' });
  const session = await laptop.store.save('session', { orgId, title: 'Saturday', planId: plan.id, ...hour });
  const program = await laptop.store.save('program', { orgId, name: 'Basics', milestones: [milestone] });
  const slot = await laptop.store.save('dutySlot', { orgId, title: 'Night', ...hour });
  const van = await laptop.store.save('equipment', { orgId, name: 'Van', kind: 'vehicle' });
  await laptop.store.update('organization', orgId, { name: 'Rhine K9' });
  await syncInTurn(laptop, phone);

  const track = await saveTrack(phone, { name: 'Trail', role: 'dog', source: 'gpx', dogId }, walkNorth(now));
  const outcome = {
    handlerId: anna,
    sessionId: session.id,
    date: now,
    type: 'area',
    difficulty: 3,
    result: 'success',
  };
  const training = await phone.store.save('trainingRecord', { ...outcome, dogId, trackIds: [track.id] });
  // The team sees this training, but not the dog that it hangs on.
  const puppy = await phone.store.save('dog', { ownerUserId: anna, name: 'Puppy' });
  await phone.store.save('trainingRecord', { ...outcome, dogId: puppy.id });
  const enrollment = await phone.store.save('enrollment', { programId: program.id, dogId });
  await phone.store.update('dog', dogId, { breed: 'Malinois', photoUrl });
  await phone.store.update('user', anna, { phone: '0621 123' });
  for (const [type, fields] of Object.entries({
    sessionAnswer: { sessionId: session.id, attending: true, dogIds: [dogId, puppy.id] },
    goal: { dogId, text: 'Pass the exam' },
    qualification: { dogId, type: 'Area', issuedOn: DAY },
    vaccination: { dogId, vaccine: 'Rabies', givenOn: DAY, dueOn: DAY },
    reminder: { dueOn: DAY, text: 'Vet' },
    tracker: { name: 'Collar', kind: 'bluetooth', dogId },
    availability: { orgId, date: DAY, state: 'off' },
    dutySignup: { slotId: slot.id },
    reservation: { equipmentId: van.id, from: hour.start, to: hour.end },
    timeEntry: { orgId, date: DAY, hours: 1, category: 'training', sourceId: session.id },
  }))
    await phone.store.save(type, { userId: anna, ownerId: anna, ...fields });
  await syncInTurn(phone, laptop);

  await laptop.store.update('trainingRecord', training.id, { score: 80, assessorId: ben });
  await laptop.store.save('attendance', { sessionId: session.id, userId: anna, present: true });
  await laptop.store.save('reachedMilestone', {
    enrollmentId: enrollment.id,
    milestoneId: milestone.id,
    date: DAY,
    trainerId: ben,
  });
  const feedback = await laptop.store.save('feedback', {
    orgId,
    trainingRecordId: training.id,
    handlerId: anna,
    trainerId: ben,
    text: 'Well read',
    createdAt: now,
  });
  await syncInTurn(laptop, phone);
  await phone.store.save('feedbackReceipt', { feedbackId: feedback.id, userId: anna });
  await syncInTurn(phone);
  return track;
}

/** From the alert to the review. One entry is written without reception and arrives after the closing. */
export async function searchTogether({ phone, laptop, orgId, photoUrl }) {
  const [anna, ben, now] = [phone.userId, laptop.userId, Date.now()];
  const search = { title: 'Hiker', searchType: 'area', createdAt: now };
  const { id } = await laptop.store.save('alert', { ...search, orgId, raisedById: ben });
  const [missionId, alertId] = [id, id];
  await syncInTurn(laptop, phone);
  await phone.store.save('alertReceipt', { alertId, userId: anna, via: 'app' });
  await phone.store.save('alertResponse', { alertId, userId: anna, answer: 'available', answeredAt: now });
  await syncInTurn(phone, laptop);
  const north = await laptop.store.save('assignment', {
    ...search,
    missionId,
    name: 'North',
    memberIds: [anna],
  });
  await laptop.store.save('checkIn', { missionId, helperName: 'Farmer Huber', shift: 1, inAt: now });
  await syncInTurn(laptop, phone);

  const log = ({ store, userId }, fields) =>
    store.save('missionEvent', { missionId, authorId: userId, t: Date.now(), ...fields });
  const stay = await phone.store.save('checkIn', { missionId, userId: anna, shift: 1, inAt: now });
  await phone.store.save('positionSharing', { missionId, userId: anna, since: now });
  await phone.store.save('assignmentStatus', { missionId, assignmentId: north.id, status: 'searching' });
  const walked = { name: 'Search', role: 'handler', source: 'phone' };
  const track = await saveTrack(phone, walked, walkNorth(now - HOUR_MS));
  const shared = await phone.store.save('missionTrack', {
    missionId,
    assignmentId: north.id,
    trackId: track.id,
    ownerId: anna,
    role: 'handler',
    origin: 'live',
    from: now - HOUR_MS,
  });
  await log(phone, { kind: 'clue', text: 'A glove', photoUrl });
  await log(phone, { kind: 'find', change: 'personFound' });
  await phone.store.update('checkIn', stay.id, { outAt: Date.now() });
  await syncInTurn(phone, laptop);

  await log(phone, { kind: 'note', text: 'Gate left open' });
  await log(laptop, { kind: 'status', change: 'recalled' });
  await laptop.store.update('alert', alertId, { status: 'closed', stoodDownAt: Date.now() });
  await syncInTurn(laptop);
  await laptop.store.update('mission', missionId, { status: 'closed', closedAt: Date.now() });
  await laptop.store.save('missionSweep', { missionId, sweepWidthM: 40 });
  await syncInTurn(laptop, phone);
  await phone.store.save('reviewNote', { missionId, authorId: anna, text: 'More radios', createdAt: now });
  await syncInTurn(phone, laptop);
  return shared;
}
