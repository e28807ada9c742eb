import { isAccurate, type LatLon, type TrackPoint } from '../geo';
import { crossingsOf, extentOf, flattenRing } from '../planning/flat-ring';

const USUAL_CELL_COUNT = 60_000;
const MOST_CELLS = 1_000_000;
const MOST_CELLS_ACROSS = 4_000;

/** Discs a quarter of their radius apart miss 0.3% of the strip that they stand for. */
const LONGEST_STEP = 1 / 4;
const SHORTEST_STEP = 1 / 8;

export type SweepRaster = ReturnType<typeof sweepRaster>;

/** An area as a grid of cells, on which tracks are painted as rows of overlapping discs. */
export function sweepRaster(area: readonly LatLon[], sweepWidthM: number) {
  const { plane, ring } = flattenRing(area);
  const across = extentOf(ring, 'x');
  const up = extentOf(ring, 'y');
  const cellFor = (count: number) => Math.sqrt((across.length * up.length) / count);
  const cellM = Math.max(
    Math.min(cellFor(USUAL_CELL_COUNT), sweepWidthM / 12),
    cellFor(MOST_CELLS),
    Math.max(across.length, up.length, 1) / MOST_CELLS_ACROSS,
  );
  const width = Math.ceil(across.length / cellM);
  const height = Math.ceil(up.length / cellM);
  const radius = sweepWidthM / 2 / cellM;

  // From here on lengths are in cells, and a cell's centre has whole coordinates.
  const left = across.min + cellM / 2;
  const bottom = up.min + cellM / 2;
  const insideSpans = crossingsOf(ring, bottom, cellM, height).map((crossings) =>
    crossings.map((x) => Math.max(0, Math.ceil((x - left) / cellM))),
  );
  /** Per row, +1 where a disc begins and -1 where it ends, so that a disc costs its height and not its area. */
  const steps = new Int32Array((width + 1) * height);

  function stamp(x: number, y: number) {
    const lastRow = Math.min(height - 1, Math.floor(y + radius));
    for (let row = Math.max(0, Math.ceil(y - radius)); row <= lastRow; row++) {
      const reach = Math.sqrt(radius * radius - (row - y) * (row - y));
      const from = x - reach + 1;
      const to = x + reach + 1;
      if (!(to > 0 && from < width)) continue;
      steps[row * (width + 1) + (from < 0 ? 0 : from | 0)]!++;
      steps[row * (width + 1) + (to > width ? width : to | 0)]!--;
    }
  }

  /** Only the part near the area is walked, so a stray fix on another continent costs nothing. */
  function stampBetween(fromX: number, fromY: number, toX: number, toY: number, length: number) {
    const count = Math.ceil(length / (radius * LONGEST_STEP));
    const stepX = (toX - fromX) / count;
    const stepY = (toY - fromY) / count;
    const step = length / count;
    const nearest = ((width / 2 - fromX) * stepX + (height / 2 - fromY) * stepY) / (step * step);
    const reach = ((width + height) / 2 + radius) / step;
    const last = Math.min(count - 1, nearest + reach);
    for (let index = Math.max(1, Math.ceil(nearest - reach)); index <= last; index++) {
      stamp(fromX + index * stepX, fromY + index * stepY);
    }
  }

  return {
    width,
    height,
    cellM,
    toLatLon: (x: number, y: number) => plane.toLatLon(left + x * cellM, bottom + y * cellM),
    clear: () => void steps.fill(0),

    /** Paints the segment from the point at `start` on. Inaccurate points are stepped over, as for distance. */
    paint(segment: readonly TrackPoint[], start: number) {
      let [x, y, stampedX, stampedY] = [NaN, NaN, NaN, NaN];
      for (let index = start; index < segment.length; index++) {
        const point = segment[index]!;
        if (!isAccurate(point)) continue;
        x = (plane.x(point) - left) / cellM;
        y = (plane.y(point) - bottom) / cellM;
        const length = Math.sqrt((x - stampedX) * (x - stampedX) + (y - stampedY) * (y - stampedY));
        if (length < radius * SHORTEST_STEP) continue;
        if (length > radius * LONGEST_STEP) stampBetween(stampedX, stampedY, x, y, length);
        stamp(x, y);
        stampedX = x;
        stampedY = y;
      }
      stamp(x, y);
    },

    /** Calls `visit` for each run of cells inside the area that are all covered, or all not. */
    forEachRun(visit: (row: number, from: number, to: number, covered: boolean) => void) {
      insideSpans.forEach((spans, row) => {
        const rowStart = row * (width + 1);
        let discs = 0;
        let column = 0;
        for (let span = 1; span < spans.length; span += 2) {
          let from = spans[span - 1]!;
          const to = spans[span]!;
          for (; column < to; column++) {
            const wasCovered = discs > 0;
            discs += steps[rowStart + column]!;
            if (column <= from || wasCovered === discs > 0) continue;
            visit(row, from, column, wasCovered);
            from = column;
          }
          if (to > from) visit(row, from, to, discs > 0);
        }
      });
    },
  };
}
