import { buildPattern, Refusal, type LatLon, type Pattern, type PatternLines } from '@bringsel/core';

const built = new WeakMap<readonly LatLon[], { settings: string; lines: PatternLines | null }>();

function buildUnlessRefused(polygon: readonly LatLon[], pattern: Pattern) {
  try {
    return buildPattern(polygon, pattern);
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

/** Built once for the map and the panel. Null while a drag makes the area too large for its pattern. */
export function patternLines(polygon: readonly LatLon[], pattern: Pattern): PatternLines | null {
  const settings = [pattern.kind, pattern.directionDeg, pattern.spacingM].join();
  if (built.get(polygon)?.settings !== settings)
    built.set(polygon, { settings, lines: buildUnlessRefused(polygon, pattern) });
  return built.get(polygon)!.lines;
}
