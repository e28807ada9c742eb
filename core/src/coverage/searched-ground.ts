import { z } from 'zod';
import { isAccurate, type LatLon, type Segments, type TrackPoint } from '../geo';
import { Refusal } from '../refusal';
import { simplifyLine } from '../trails/simplify';
import { sweepRaster, type SweepRaster } from './sweep-raster';
import { smoothRing, traceOutlines } from './trace-outlines';

export const DEFAULT_SWEEP_WIDTH_M = 50;
export const sweepWidthSchema = z
  .number()
  .min(1, 'sweep_width_out_of_range')
  .max(500, 'sweep_width_out_of_range');

/** How far a segment is painted: its last accurate point, from which painting goes on. */
type Progress = { index: number; point: TrackPoint | undefined };

function progressOf(segment: TrackPoint[]): Progress {
  const index = segment.findLastIndex(isAccurate);
  return { index, point: segment[index] };
}

const stillHolds = (segment: TrackPoint[] | undefined, { index, point }: Progress) =>
  segment?.[index]?.lat === point?.lat && segment?.[index]?.lon === point?.lon;

/** The part of an area that lies within half a sweep width of some tracks. */
export class SearchedGround {
  private readonly raster: SweepRaster;
  private painted: Progress[][] = [];

  constructor(area: readonly LatLon[], sweepWidthM: number) {
    if (!(sweepWidthM >= 1 && Number.isFinite(sweepWidthM))) {
      throw new Refusal('sweep_width_out_of_range', 'The sweep width must be at least 1 m.');
    }
    if (area.length < 3) throw new Refusal('area_too_few_corners', 'An area needs at least three corners.');
    this.raster = sweepRaster(area, sweepWidthM);
  }

  /** Takes all tracks as they are now, and says whether they changed. Tracks that only grew cost only their new points. */
  update(tracks: readonly Segments[]): boolean {
    const onlyGrew = this.painted.every((segments, track) =>
      segments.every((progress, segment) => stillHolds(tracks[track]?.[segment], progress)),
    );
    if (!onlyGrew) this.raster.clear();
    const before = onlyGrew ? this.painted : [];
    let changed = !onlyGrew;

    this.painted = tracks.map((segments, track) =>
      segments.map((points, segment) => {
        const paintedTo = before[track]?.[segment]?.index ?? -1;
        const progress = progressOf(points);
        if (progress.index > paintedTo) {
          this.raster.paint(points, Math.max(0, paintedTo));
          changed = true;
        }
        return progress;
      }),
    );
    return changed;
  }

  coveredPercent(): number {
    let inside = 0;
    let searched = 0;
    this.raster.forEachRun((_row, from, to, covered) => {
      inside += to - from;
      if (covered) searched += to - from;
    });
    return inside === 0 ? 0 : (100 * searched) / inside;
  }

  /** Polygons, each an outer ring followed by its holes. Rings end where they start. */
  coveredShapes = () => this.shapesWhere(true);

  gapShapes = () => this.shapesWhere(false);

  private shapesWhere(wanted: boolean): LatLon[][][] {
    const { raster } = this;
    const width = raster.width + 2;
    const cells = new Uint8Array(width * (raster.height + 2));
    raster.forEachRun((row, from, to, covered) => {
      const rowStart = (row + 1) * width + 1;
      if (covered === wanted) cells.fill(1, rowStart + from, rowStart + to);
    });
    return traceOutlines(cells, width).map((rings) =>
      rings.map((ring) => {
        const outline = smoothRing(ring).map(({ x, y }) => raster.toLatLon(x - 1, y - 1));
        outline.push(outline[0]!);
        // A corner for every cell is ten times what the map needs. A speck would not survive the thinning.
        const thinned = simplifyLine(outline, raster.cellM / 2);
        return thinned.length > 4 ? thinned : outline;
      }),
    );
  }
}

export function measureCoverage(area: readonly LatLon[], tracks: readonly Segments[], sweepWidthM: number) {
  const ground = new SearchedGround(area, sweepWidthM);
  ground.update(tracks);
  return { coveredPercent: ground.coveredPercent() };
}
