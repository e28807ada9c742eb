import { randomUUID } from 'node:crypto';
import { ROLES } from '@bringsel/core';
import { grantPremium } from '../../src/billing';

/** `handler` owns the dogs and is checked in to the mission. `searcher` has accepted its alert. `member` has done neither. */
export const TEAM = ['handler', 'searcher', 'member', 'trainer', 'commander', 'admin'];
export const EVERYONE = [...TEAM, 'invited', 'removed', 'otherAdmin'];

export const TRAINING = { date: 1, type: 'area', difficulty: 3, result: 'success' };
export const SEARCH = { title: 'Missing walker', searchType: 'area', createdAt: Date.now() };

/** One of each record that others hang from. */
async function furnish(save, { id: orgId }, memberIds) {
  const alertId = await save('alert', { ...SEARCH, orgId });
  const missionId = await save('mission', {
    ...SEARCH,
    id: alertId,
    alertId,
    orgId,
    status: 'active',
    startedAt: Date.now(),
  });
  return {
    orgId,
    missionId,
    assignmentId: await save('assignment', { ...SEARCH, missionId, name: 'North', memberIds }),
    unansweredAlertId: await save('alert', { ...SEARCH, orgId }),
    sessionId: await save('session', { orgId, title: 'Night search', start: 1, end: 2 }),
    programId: await save('program', { orgId, name: 'Area exam' }),
    slotId: await save('dutySlot', { orgId, title: 'Weekend', start: 1, end: 2 }),
    equipmentId: await save('equipment', { orgId, name: 'Van', kind: 'vehicle' }),
  };
}

/** Three organizations: `home`, a `sister` with the same people in the same roles, and a `foreign` one. */
export async function buildWorld(server) {
  const people = {};
  for (const name of EVERYONE) {
    people[name] = await server.addUser(name);
    // So that no refusal is the paywall's.
    await grantPremium(server.context, people[name].id);
  }
  const { handler, searcher, admin, invited, removed, otherAdmin } = people;
  const onServer = (work) => server.context.records.transact(admin.id, work);
  const save = async (type, fields) => (await onServer((records) => records.save(type, fields))).id;

  const seats = TEAM.map((name) => [people[name], ...ROLES.filter((role) => role === name)]);
  const home = await furnish(save, await server.addOrganization([...seats, [removed, ...ROLES]]), [
    handler.id,
    removed.id,
  ]);
  const sister = await furnish(save, await server.addOrganization(seats), [handler.id]);
  const foreign = await furnish(save, await server.addOrganization([[otherAdmin, ...ROLES]]), []);
  const { orgId } = home;

  for (const { missionId } of [home, sister])
    await save('checkIn', { missionId, userId: handler.id, inAt: 1 });
  for (const { id: userId } of [searcher, removed]) {
    await save('alertResponse', { alertId: home.missionId, userId, answer: 'available', answeredAt: 1 });
  }
  await admin.put('membership', { orgId, userId: removed.id, status: 'removed' });
  await admin.post(`/api/organizations/${orgId}/invitations`, { emails: [invited.email], roles: ROLES });
  await save('membership', { orgId, userId: invited.id, roles: ROLES, status: 'invited' });

  const sharedDogId = await save('dog', { ownerUserId: handler.id, orgId, name: 'Kira' });
  const privateDogId = await save('dog', { ownerUserId: handler.id, name: 'Bodo' });
  const milestoneId = randomUUID();
  const addProgram = (holder) =>
    save('program', { ...holder, name: 'Basics', milestones: [{ id: milestoneId, title: 'Sit' }] });
  const personalProgramId = await addProgram({ ownerId: handler.id });
  const handlers = {
    handlerId: handler.id,
    sharedDogId,
    privateDogId,
    milestoneId,
    personalProgramId,
    trainingRecordId: await save('trainingRecord', {
      ...TRAINING,
      dogId: sharedDogId,
      handlerId: handler.id,
    }),
    teamEnrollmentId: await save('enrollment', {
      dogId: sharedDogId,
      programId: await addProgram({ orgId }),
    }),
    personalEnrollmentId: await save('enrollment', {
      dogId: sharedDogId,
      programId: await addProgram({ ownerId: handler.id }),
    }),
  };

  const trackIdOf = {};
  for (const { id } of Object.values(people)) {
    trackIdOf[id] = await save('track', {
      ownerId: id,
      name: 'Walk',
      role: 'handler',
      source: 'phone',
      date: 1,
    });
  }
  return { people, onServer, home, sister, foreign, ids: { ...home, ...handlers, trackIdOf } };
}
