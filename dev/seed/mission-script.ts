import { randomUUID } from 'node:crypto';
import { actorWith, idForDraft, parseRecord, pathLengthM } from '@bringsel/core';
import type { DraftOf, LatLon, RecordOf, RecordType, TrackRole, User } from '@bringsel/core';
import { logChange } from '@bringsel/server/src/missions/status-log';
import { saveTrackWithPoints } from '@bringsel/server/src/tracks/chunks';
import type { Sample } from './sample';
import { walkAlong } from './walks';

type Search = {
  name: string;
  area?: LatLon[];
  /** The first one leads the dog. */
  team: User[];
  helper?: string;
  from: number;
  to: number;
  route: LatLon[];
  collar?: boolean;
  drone?: boolean;
};

/** Acts out a mission in the past. Times are minutes after its alert. */
export function missionScript({ records, commander, dogs }: Sample, alertedAt: number) {
  const missionId = randomUUID();
  const at = (minute: number) => alertedAt + minute * 60_000;
  const dogOf = ({ id }: User) => dogs.find(({ ownerUserId }) => ownerUserId === id);
  let teamCount = 0;

  /** As if it had come from the member's device at that time, so that the server logs it. */
  async function write<Type extends RecordType>(
    by: Pick<User, 'id'>,
    minute: number,
    type: Type,
    draft: DraftOf<Type>,
  ) {
    const record = parseRecord(type, {
      ...draft,
      id: idForDraft(type, draft, randomUUID),
      updatedAt: at(minute),
    });
    await records.put(type, record, actorWith(by.id, []));
    return record as RecordOf<Type>;
  }

  const checkIn = (who: { userId?: string; helperName?: string }, minute: number) =>
    write({ id: who.userId ?? commander.id }, minute, 'checkIn', { missionId, ...who, inAt: at(minute) });

  async function addTrack(
    { name, team, route, from, to }: Search,
    assignment: RecordOf<'assignment'>,
    role: TrackRole,
  ) {
    const walked = walkAlong(route, {
      startAt: at(from),
      seed: from + role.length,
      speed: pathLengthM(route) / ((to - from) * 60),
      wanderM: role === 'dog' ? 28 : 5,
    });
    const points = walked.map((point, index) => ({
      ...point,
      t: Math.round(at(from + ((to - from) * index) / walked.length)),
    }));
    const owned = { ownerId: team[0]!.id, dogId: assignment.dogId, role };
    const source = role === 'drone' ? 'gpx' : role === 'dog' ? 'tracker' : 'phone';
    const track = await saveTrackWithPoints(records, { ...owned, name: `Night search, ${name}`, source }, [
      points,
    ]);
    await records.save('missionTrack', {
      ...owned,
      missionId,
      assignmentId: assignment.id,
      trackId: track.id,
      origin: role === 'drone' ? 'file' : 'live',
      from: at(from),
    });
  }

  return {
    missionId,
    at,
    write,
    checkIn,

    async turnOut(member: User, etaMin: number) {
      const dog = dogOf(member);
      const answer = { answer: 'available', etaMin, dogId: dog?.id, dogName: dog?.name } as const;
      await records.save('alertResponse', {
        alertId: missionId,
        userId: member.id,
        answeredAt: at(2),
        ...answer,
      });
      await checkIn({ userId: member.id }, etaMin + 3);
    },

    decline: ({ id: userId }: User) =>
      records.save('alertResponse', { alertId: missionId, userId, answeredAt: at(4), answer: 'unavailable' }),

    /** Resolves to the assignment's id. */
    async search(search: Search) {
      const { name, area, team, helper, from, to, collar, drone } = search;
      const assignment = await write(commander, from - 1, 'assignment', {
        missionId,
        name,
        searchType: drone ? 'drone' : area ? 'area' : 'mantrailing',
        areaPolygon: area,
        pattern: area && !drone ? { kind: 'parallel', directionDeg: 0, spacingM: 60 } : null,
        memberIds: team.map(({ id }) => id),
        helperNames: helper ? [helper] : [],
        dogId: drone ? null : dogOf(team[0]!)?.id,
        callSign: `Rhine ${++teamCount}`,
        createdAt: at(from - 1),
      });
      const report = { missionId, assignmentId: assignment.id };
      await write(team[0]!, from, 'assignmentStatus', { ...report, status: 'searching' });
      await addTrack(search, assignment, drone ? 'drone' : 'handler');
      if (collar) await addTrack(search, assignment, 'dog');
      await write(team[0]!, to + 1, 'assignmentStatus', { ...report, status: 'done' });
      return assignment.id;
    },

    async log(author: User, minute: number, entry: Omit<DraftOf<'missionEvent'>, 'missionId' | 't'>) {
      const subjectName = (await records.get('assignment', entry.assignmentId ?? null))?.name;
      return records.save('missionEvent', {
        ...entry,
        missionId,
        subjectName,
        authorId: author.id,
        t: at(minute),
      });
    },

    async checkEveryoneOut(fromMinute: number) {
      for (const [index, stay] of (await records.find('checkIn', { missionId })).entries()) {
        const minute = fromMinute + index * 2;
        await write({ id: stay.userId ?? commander.id }, minute, 'checkIn', { ...stay, outAt: at(minute) });
      }
    },

    /** Written by the server itself, which mails nobody. */
    async close(mission: DraftOf<'mission'>, minute: number) {
      await records.save('mission', mission);
      await logChange(records, { userId: commander.id }, { missionId, change: 'closed', t: at(minute) });
    },
  };
}
