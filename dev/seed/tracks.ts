import { localPlane, type LatLon, type MarkKind, type TrackFields, type TrackPoint } from '@bringsel/core';
import { saveTrackWithPoints } from '@bringsel/server/src/tracks/chunks';
import dayjs from 'dayjs';
import { SAMPLE_PATHS, SAMPLE_SECTORS } from '../sample-map/ground';
import type { Sample } from './sample';
import { sweepArea, walkAlong } from './walks';

const WEEKS = 16;
const MINUTE_MS = 60_000;

const SEARCHES = [
  { name: 'Sector by the hut', area: SAMPLE_SECTORS.east },
  { name: 'Woods by the pond', area: SAMPLE_SECTORS.south },
  { name: 'Northern ridge', area: SAMPLE_SECTORS.north },
  { name: 'Mill woods', area: SAMPLE_SECTORS.west },
];

const TRAILS = [
  { name: 'Car park to the pond', route: SAMPLE_PATHS.pondPath },
  { name: 'Badger path', route: SAMPLE_PATHS.badgerPath },
  { name: 'Hut to the lookout', route: SAMPLE_PATHS.ridgePath },
  { name: 'Village lane', route: SAMPLE_PATHS.villageLane },
  { name: 'Past the care home', route: SAMPLE_PATHS.fieldTrack },
];

function markAt(points: TrackPoint[], share: number, mark: MarkKind) {
  const { lat, lon, t } = points[Math.round(share * (points.length - 1))]!;
  return { lat, lon, t, mark };
}

/** Halfway, the dog loses the scent and casts in a loop until it has it again. */
function withCast(route: LatLon[], reachM: number) {
  const half = route.length >> 1;
  const around = localPlane(route[half]!).toLatLon;
  const loop = [
    around(reachM * 0.9, reachM * 0.1),
    around(reachM, reachM * 0.7),
    around(reachM * 0.4, reachM),
  ];
  return [...route.slice(0, half + 1), ...loop, ...route.slice(half + 4)];
}

/** Four months in which Kira searched areas and Bodo grew surer on older trails, and a blind trail for today. */
export async function seedTracks({ records, handler, trainer, kira, bodo }: Sample) {
  const save = (fields: Omit<TrackFields, 'source'>, points: TrackPoint[]) =>
    saveTrackWithPoints(records, { ownerId: handler.id, source: 'phone', ...fields }, [points]);
  const daysAgo = (days: number, hour: number) =>
    dayjs(records.now)
      .subtract(days, 'day')
      .startOf('day')
      .hour(hour)
      .minute((days * 7) % 50)
      .valueOf();

  async function addSearch(week: number) {
    const { name, area } = SEARCHES[week % SEARCHES.length]!;
    const pace = { startAt: daysAgo(week * 7 + 4, 10), seed: week, speed: 1.7, wanderM: 28 };
    const points = sweepArea(area, { ...pace, spacingM: 70, share: 1 - (week % 3) * 0.15 });
    const waypoints = [markAt(points, 0.96, 'indication'), markAt(points, 1, 'find')];
    await save({ name, role: 'dog', dogId: kira.id, waypoints }, points);
  }

  async function addTrail(week: number) {
    const { name, route } = TRAILS[week % TRAILS.length]!;
    const workedAt = daysAgo(week * 7 + 1, 16);
    const laid = walkAlong(route, {
      startAt: workedAt - (25 + (WEEKS - week) * 12) * MINUTE_MS,
      seed: 100 + week,
    });
    const pace = { startAt: workedAt, seed: 200 + week, speed: 1, wanderM: 10 + week };
    const worked = walkAlong(withCast(route, 35 + ((week * 17) % 40)), pace);
    const waypoints = [
      markAt(worked, 0.45, 'scentLost'),
      markAt(worked, 0.6, 'scentRegained'),
      markAt(worked, 1, 'find'),
    ];
    const trail = await save(
      { name, role: 'runner', dogId: bodo.id, waypoints: [markAt(laid, 0.25, 'article')] },
      laid,
    );
    await save({ name, role: 'dog', dogId: bodo.id, partnerTrackId: trail.id, waypoints }, worked);
  }

  for (let week = WEEKS - 1; week >= 0; week--) {
    await addSearch(week);
    await addTrail(week);
  }
  await save(
    { name: 'Trail to work', role: 'runner', blind: 'hidden', receivedFrom: trainer.displayName },
    walkAlong(SAMPLE_PATHS.lookoutPath, { startAt: records.now - 95 * MINUTE_MS, seed: 300 }),
  );
}
