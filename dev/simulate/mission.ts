import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_POSITIONS_PER_UPLOAD, missionForAlert, pathLengthM, pointToward } from '@bringsel/core';
import type { Assignment, DraftOf, LatLon } from '@bringsel/core';
import { chunk } from 'es-toolkit';
import { SAMPLE_PLACES, SAMPLE_SECTORS } from '../sample-map/ground';
import { TEST_LOGINS } from '../seed/logins';
import { sweepRoute, walkAlong } from '../seed/walks';
import { signInAs, type SimulatedMember } from './member';

const STEP_MS = 1_000;

type Report = Pick<DraftOf<'missionEvent'>, 'kind' | 'change' | 'text' | 'windFromDeg'>;

/** Times are shares of the whole search. */
type Part = {
  login: string;
  name: string;
  area: LatLon[];
  collar?: boolean;
  noReception?: [number, number];
  reports?: [number, Report][];
};

const PARTS: Part[] = [
  {
    login: 'tobias',
    name: 'North',
    area: SAMPLE_SECTORS.north,
    collar: true,
    reports: [
      [0.85, { kind: 'indication', text: 'Luna pulls into the wind.', windFromDeg: 45 }],
      [1, { kind: 'find', change: 'personFound', text: 'Sprained ankle, otherwise well.' }],
    ],
  },
  { login: 'elif', name: 'West', area: SAMPLE_SECTORS.west, noReception: [0.15, 0.6] },
  {
    login: 'clara',
    name: 'East',
    area: SAMPLE_SECTORS.east,
    reports: [[0.3, { kind: 'clue', text: 'Wicker basket with mushrooms.' }]],
  },
  { login: 'marek', name: 'Pond', area: SAMPLE_SECTORS.south, collar: true },
  { login: 'ida', name: 'Quarry', area: SAMPLE_SECTORS.quarry },
];

type Narrate = (line: string) => void;

async function search(
  member: SimulatedMember,
  part: Part,
  assignment: Assignment,
  durationMs: number,
  say: Narrate,
) {
  const { id: assignmentId, missionId, name: subjectName } = assignment;
  const own = { missionId, userId: member.id };
  const stay = await member.save('checkIn', { ...own, helperName: null, shift: 1, inAt: Date.now() });
  await member.save('positionSharing', { ...own, since: Date.now() });
  await member.save('assignmentStatus', { missionId, assignmentId, status: 'searching' });

  const route = sweepRoute(part.area, 70);
  const speed = pathLengthM(route) / (durationMs / STEP_MS);
  const steps = walkAlong(route, { startAt: 0, seed: route.length, speed, intervalS: 1, wanderM: 6 });
  const reports = [...(part.reports ?? [])];
  const unsent = [];
  for (const [step, { lat, lon, acc }] of steps.entries()) {
    await sleep(STEP_MS);
    const share = (step + 1) / steps.length;
    const position = {
      missionId,
      lat,
      lon,
      acc,
      t: Date.now(),
      battery: Math.round(90 - share * (part.noReception ? 80 : 30)),
    };
    if (part.noReception && share > part.noReception[0] && share < part.noReception[1]) {
      if (unsent.push(position) === 1) say(`${part.name} has lost reception.`);
      continue;
    }
    member.send('position', position);
    if (part.collar)
      member.send('position', {
        ...position,
        ...pointToward(position, step * 35, 25),
        role: 'dog',
        dogId: member.dogId,
      });
    for (const positions of chunk(unsent.splice(0), MAX_POSITIONS_PER_UPLOAD))
      await member.api.post(`/api/missions/${missionId}/positions`, { positions });
    while (reports[0] && share >= reports[0][0]) {
      const [, report] = reports.shift()!;
      await member.save('missionEvent', {
        ...report,
        missionId,
        assignmentId,
        subjectName,
        lat,
        lon,
        authorId: member.id,
        t: Date.now(),
      });
      say(`${part.name}: ${report.text}`);
    }
  }
  await member.save('assignmentStatus', { missionId, assignmentId, status: 'done' });
  await member.save('checkIn', { ...stay, outAt: Date.now() });
}

/** Raises an exercise, sends five teams out, lets one fall silent and another find the person. It leaves the mission open. */
export async function simulateMission(serverUrl: string, durationMs: number, say: Narrate) {
  const commander = await signInAs(serverUrl, TEST_LOGINS.commander.email);
  const members = await Promise.all(PARTS.map(({ login }) => signInAs(serverUrl, `${login}@bringsel.test`)));
  const alert = await commander.save('alert', {
    orgId: commander.orgId,
    title: 'Missing mushroom picker',
    searchType: 'area',
    briefing: 'Her car stands at the forest car park.',
    meetingPoint: SAMPLE_PLACES.carPark,
    exercise: true,
    createdAt: Date.now(),
    raisedById: commander.id,
  });
  const { id: missionId } = await commander.save('mission', {
    ...missionForAlert(alert),
    missingPerson: 'Helga B., 67, red rain jacket, wicker basket. Diabetic.',
    lastKnownPoint: SAMPLE_PLACES.hut,
    hazards: [{ text: 'Quarry edge', at: SAMPLE_PLACES.quarry }],
    silenceMin: 1,
  });
  say(`"${alert.title}" is running at /missions/${missionId}`);

  await Promise.all(
    PARTS.map(async (part, index) => {
      const member = members[index]!;
      const { id, dogId } = member;
      await member.save('alertResponse', {
        alertId: alert.id,
        userId: id,
        dogId,
        dogName: member.dogName,
        answer: 'available',
        etaMin: 0,
        answeredAt: Date.now(),
      });
      const sector = {
        name: part.name,
        areaPolygon: part.area,
        callSign: `Rhine ${index + 1}`,
        createdAt: alert.createdAt + index,
      };
      const assignment = await commander.save('assignment', {
        ...sector,
        missionId,
        searchType: 'area',
        memberIds: [id],
        dogId,
      });
      // The commander at the screen may close the mission at any time.
      await search(member, part, assignment, durationMs, say).catch((error: Error) =>
        say(`${part.name} stops. ${error.message}`),
      );
    }),
  );
  await Promise.all([commander, ...members].map((member) => member.signOut()));
  say('The search is over. Close the mission to see its review.');
}
