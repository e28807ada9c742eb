import { haversineM, trackDistanceM, type LatLon, type Segments } from '../geo';
import { ON_TRAIL_M } from './compare';
import { pointBetween } from './point-between';

export const CLOSE_TO_TRAIL_M = 10;

export type DeviationBand = 'close' | 'near' | 'off';

const bandOf = (deviationM: number): DeviationBand =>
  deviationM <= CLOSE_TO_TRAIL_M ? 'close' : deviationM <= ON_TRAIL_M ? 'near' : 'off';

/** The dog's track, cut into lines by how far they lie from the trail. */
export function linesByDeviation(dog: Segments, deviationsM: ArrayLike<number>) {
  const lines: Record<DeviationBand, LatLon[][]> = { close: [], near: [], off: [] };
  let count = 0;
  for (const segment of dog) {
    let line: LatLon[] = [];
    let lastBand: DeviationBand | undefined;
    for (const point of segment) {
      const band = bandOf(deviationsM[count++]!);
      if (band !== lastBand) {
        const joint = pointBetween(line.at(-1) ?? point, point, 0.5);
        line.push(joint);
        lines[band].push((line = [joint]));
        lastBand = band;
      }
      line.push(point);
    }
  }
  return lines;
}

/** Deviation by the distance that the dog has gone. Each of the `steps` keeps its worst, so no excursion is lost. */
export function deviationProfile(dog: Segments, deviationsM: ArrayLike<number>, steps: number) {
  const stepM = Math.max(1, trackDistanceM(dog) / steps);
  const worst = new Map<number, { alongM: number; deviationM: number }>();
  let [count, alongM] = [0, 0];
  for (const segment of dog) {
    segment.forEach((point, index) => {
      alongM += haversineM(segment[index - 1] ?? point, point);
      const step = Math.min(steps, Math.ceil(alongM / stepM));
      const deviationM = deviationsM[count++]!;
      if (deviationM >= (worst.get(step)?.deviationM ?? 0)) worst.set(step, { alongM, deviationM });
    });
  }
  return [...worst.values()];
}
