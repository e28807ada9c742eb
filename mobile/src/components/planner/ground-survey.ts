import { SearchedGround, type LatLon, type Segments } from '@bringsel/core';
import { delay, isEqual } from 'es-toolkit';

const LEAST_REST_MS = 2_000;
const REST_PER_AREA_MS = 200;

export type SweptArea = { id: string; polygon: readonly LatLon[]; tracks: readonly Segments[] };
export type SurveySettings = { sweepWidthM: number; shows: 'covered' | 'gaps' };
export type Finding = { coveredPercent: number; shapes: LatLon[][][] };

type Surveyed = Finding & { polygon: readonly LatLon[]; ground: SearchedGround };

/**
 * Keeps measuring areas whose tracks grow. It takes one area at a time and rests between rounds,
 * so that a stream of positions never blocks the screen.
 */
export function startSurvey(
  { sweepWidthM, shows }: SurveySettings,
  report: (findings: ReadonlyMap<string, Finding>) => void,
) {
  let known = new Map<string, Surveyed>();
  let waiting: readonly SweptArea[] | null = null;
  let working = false;
  let stopped = false;

  function survey({ id, polygon, tracks }: SweptArea): Surveyed {
    const before = known.get(id);
    const sameArea = before && isEqual(before.polygon, polygon);
    const ground = sameArea ? before.ground : new SearchedGround(polygon, sweepWidthM);
    if (!ground.update(tracks) && sameArea) return before;
    const shapes = shows === 'gaps' ? ground.gapShapes() : ground.coveredShapes();
    return { polygon, ground, shapes, coveredPercent: ground.coveredPercent() };
  }

  async function work() {
    working = true;
    while (waiting) {
      const areas = waiting;
      waiting = null;
      const next = new Map<string, Surveyed>();
      for (const area of areas) {
        await delay(0);
        if (stopped) return;
        next.set(area.id, survey(area));
      }
      const changed = areas.filter(({ id }) => next.get(id) !== known.get(id)).length;
      if (changed === 0 && next.size === known.size) continue;
      known = next;
      report(known);
      await delay(Math.max(LEAST_REST_MS, changed * REST_PER_AREA_MS));
    }
    working = false;
  }

  return {
    follow(areas: readonly SweptArea[]) {
      waiting = areas;
      if (!working) void work();
    },
    stop() {
      stopped = true;
      waiting = null;
    },
  };
}
