import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { RADIANS_PER_DEGREE, type LatLon } from '../geo';
import { invalidInput, Refusal } from '../refusal';
import { crossingsOf, extentOf, flattenRing } from './flat-ring';

export const PATTERN_KINDS = ['parallel', 'grid'] as const;
export const MIN_SPACING_M = 5;
export const MAX_SPACING_M = 500;
export const MAX_PATTERN_LINES = 2_000;

/** Rounding must neither add a line to an area that is an exact number of lanes wide, nor leave a speck at a corner. */
const NEGLIGIBLE_M = 1e-6;

export const patternSchema = z.object({
  kind: z.enum(PATTERN_KINDS),
  /** Clockwise from true north. */
  directionDeg: z
    .int('direction_not_whole')
    .min(0, 'direction_out_of_range')
    .max(359, 'direction_out_of_range'),
  spacingM: z
    .int('spacing_not_whole')
    .min(MIN_SPACING_M, 'spacing_out_of_range')
    .max(MAX_SPACING_M, 'spacing_out_of_range'),
});
export type Pattern = z.infer<typeof patternSchema>;

export type PatternLines = {
  /** Lanes across the area. A lane that a bay interrupts counts once. */
  lineCount: number;
  /** The pieces inside the area, lane by lane, up one and down the next. */
  lines: [LatLon, LatLon][];
  lengthM: number;
};

/** For each direction, the area turned so that its lanes run along x. */
function layOut(area: readonly LatLon[], { kind, directionDeg, spacingM }: Pattern) {
  if (!(spacingM >= MIN_SPACING_M && spacingM <= MAX_SPACING_M)) {
    throw new Refusal(
      'spacing_out_of_range',
      `Spacing must be between ${MIN_SPACING_M} and ${MAX_SPACING_M} m.`,
    );
  }
  if (!(directionDeg >= 0 && directionDeg < 360)) {
    throw new Refusal('direction_out_of_range', 'Direction must be between 0 and 359°.');
  }
  if (area.length < 3) throw new Refusal('area_too_few_corners', 'An area needs at least three corners.');

  const { plane, ring } = flattenRing(area);
  const passes = (kind === 'grid' ? [directionDeg, directionDeg + 90] : [directionDeg]).map((degrees) => {
    const east = Math.sin(degrees * RADIANS_PER_DEGREE);
    const north = Math.cos(degrees * RADIANS_PER_DEGREE);
    const turned = ring.map(({ x, y }) => ({ x: x * east + y * north, y: x * north - y * east }));
    const width = extentOf(turned, 'y');
    const count = Math.max(1, Math.ceil((width.length - NEGLIGIBLE_M) / spacingM));
    return {
      turned,
      count,
      firstY: width.min + (width.length - (count - 1) * spacingM) / 2,
      turnBack: (x: number, y: number) => plane.toLatLon(x * east + y * north, x * north - y * east),
    };
  });

  const lineCount = sumBy(passes, ({ count }) => count);
  if (Number.isNaN(lineCount))
    throw invalidInput([{ path: ['area'], message: 'A corner is not a position.' }]);
  if (lineCount > MAX_PATTERN_LINES) {
    throw new Refusal('too_many_lines', `This makes ${lineCount} lines. The limit is ${MAX_PATTERN_LINES}.`, {
      details: { lineCount, limit: MAX_PATTERN_LINES },
    });
  }
  return { passes, lineCount };
}

/** Refuses what `buildPattern` refuses, without the work of clipping. */
export const countPatternLines = (area: readonly LatLon[], pattern: Pattern) =>
  layOut(area, pattern).lineCount;

export function buildPattern(area: readonly LatLon[], pattern: Pattern): PatternLines {
  const { passes, lineCount } = layOut(area, pattern);
  const lines: PatternLines['lines'] = [];
  let lengthM = 0;
  for (const { turned, count, firstY, turnBack } of passes) {
    crossingsOf(turned, firstY, pattern.spacingM, count).forEach((crossings, lane) => {
      const y = firstY + lane * pattern.spacingM;
      if (lane % 2 === 1) crossings.reverse();
      for (let index = 1; index < crossings.length; index += 2) {
        const from = crossings[index - 1]!;
        const to = crossings[index]!;
        const pieceM = Math.abs(to - from);
        if (pieceM < NEGLIGIBLE_M) continue;
        lines.push([turnBack(from, y), turnBack(to, y)]);
        lengthM += pieceM;
      }
    });
  }
  return { lineCount, lines, lengthM };
}
