import assert from 'node:assert';
import { readdirSync } from 'node:fs';

/** Every route of the app, such as `/dogs/[id]/edit`. Tests run from the project's root. */
export const ROUTES = readdirSync('mobile/app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

/** What a route's parameter stands for, by the folder that it lies in. A new such folder needs a line here. */
const KIND_IN_FOLDER = {
  alerts: 'alert',
  assignments: 'assignment',
  dogs: 'dog',
  equipment: 'equipment',
  invite: 'invitationCode',
  members: 'user',
  missions: 'mission',
  'offline-maps': 'storedMap',
  plans: 'mapPlan',
  programs: 'program',
  progress: 'enrollment',
  sessions: 'session',
  trackers: 'tracker',
  tracks: 'track',
  training: 'trainingRecord',
};

/** One address for each state of the route's records, such as a running and a closed mission. The user's own win. */
export async function addressesOf(route, userId, list) {
  const [parameter, folder] = [...route.matchAll(/(?<=([\w-]+)\/)\[\w+\]/g)].at(-1) ?? [];
  if (!parameter) return [route];
  const kind = KIND_IN_FOLDER[folder];
  assert(kind, `Nothing says what ${route} shows.`);
  const things = kind === 'invitationCode' ? [{ id: 'UNKNOWN' }] : await list(kind);
  assert(things.length > 0, `There is no ${kind} for ${route}.`);
  const own = things.filter((thing) => Object.values(thing).includes(userId));
  const byState = new Map([...things, ...own].map((thing) => [thing.status, thing]));
  return [...byState.values()].map(({ id, missionId }) =>
    route.replace(parameter, id).replace('[id]', missionId),
  );
}
