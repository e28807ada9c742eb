import { NOBODY, WITH_COMMANDER, ON_MISSION, only, MEMBERS_OWN, row, inModule } from './rights';
import { SEARCH, TEAM } from './world';

export function alertRows({ orgId, unansweredAlertId: alertId, handlerId }) {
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

export function missionRows({ orgId, missionId, assignmentId, trackIdOf }) {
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
