import { haversineM, type Segments } from '../geo';
import { LineIndex } from './line-index';
import { pointBetween } from './point-between';
import { filledSegments } from './usable-segments';

/** A dog this near the trail counts as on it. */
export const ON_TRAIL_M = 20;

const FINEST_STEP_M = 0.1;
const MOST_STEPS = 50_000;

export type TrailComparison = {
  averageM: number;
  maxM: number;
  /** The share of the dog's points that lie on the trail. */
  withinPercent: number;
  /** The share of the trail's length that the dog's track came near. */
  followedPercent: number;
  /** Between the two last points. */
  finishGapM: number;
  /** How near the dog came at best. */
  minM: number;
  /** For each of the dog's points in order, how far it lies from the trail. */
  deviationsM: Float64Array;
};

/** A dog point's deviation is its distance to the nearest leg of the runner's trail. Pauses are no legs. */
export function compareTrails(runner: Segments, dog: Segments): TrailComparison {
  const [trail, worked] = [filledSegments(runner), filledSegments(dog)];

  const index = new LineIndex(trail);
  const deviationsM = new Float64Array(worked.reduce((count, segment) => count + segment.length, 0));
  let [count, within, totalM, minM, maxM] = [0, 0, 0, Infinity, 0];
  for (const segment of worked) {
    for (const point of segment) {
      const deviationM = index.distanceM(point);
      deviationsM[count++] = deviationM;
      totalM += deviationM;
      if (deviationM <= ON_TRAIL_M) within++;
      if (deviationM < minM) minM = deviationM;
      if (deviationM > maxM) maxM = deviationM;
    }
  }

  return {
    averageM: totalM / count,
    maxM,
    withinPercent: (100 * within) / count,
    followedPercent: 100 * followedShare(trail, new LineIndex(worked)),
    finishGapM: haversineM(trail.at(-1)!.at(-1)!, worked.at(-1)!.at(-1)!),
    minM,
    deviationsM,
  };
}

/** Walks the trail. Where the dog's track is 5 m away, the next 15 m are followed too and need no look. */
function followedShare(trail: Segments, dog: LineIndex): number {
  const legsM = trail.map((segment) => segment.slice(1).map((to, leg) => haversineM(segment[leg]!, to)));
  const lengthM = legsM.flat().reduce((total, legM) => total + legM, 0);
  if (lengthM === 0) return Number(dog.distanceM(trail[0]![0]!) <= ON_TRAIL_M);

  const finestM = Math.max(FINEST_STEP_M, lengthM / MOST_STEPS);
  let [followedM, missedM] = [0, 0];
  trail.forEach((segment, segmentIndex) => {
    let followed = false;
    let certainM = 0;
    legsM[segmentIndex]!.forEach((legM, leg) => {
      const from = segment[leg]!;
      const to = segment[leg + 1]!;
      for (let leftM = legM; leftM > 0;) {
        if (certainM <= 0) {
          const offM = dog.distanceM(pointBetween(from, to, 1 - leftM / legM));
          followed = offM <= ON_TRAIL_M;
          certainM = Math.max(finestM, Math.abs(offM - ON_TRAIL_M));
        }
        const stepM = Math.min(leftM, certainM);
        if (followed) followedM += stepM;
        else missedM += stepM;
        leftM -= stepM;
        certainM -= stepM;
      }
    });
  });
  return followedM / (followedM + missedM);
}
