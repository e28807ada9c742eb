import { isAccurate, TRAIL_GAP_MS, unpackFixes } from '@bringsel/core';
import type { LiveFix, Segments, TrackPoint, TrailsReply } from '@bringsel/core';
import { toByteArray } from 'base64-js';
import { maxBy } from 'es-toolkit';

export type TrailCarrier = Omit<TrailsReply['trails'][number], 'fixes'>;

/** Where a phone or a dog's tracker has been. Each change makes a new one. */
export type Trail = TrailCarrier & {
  latest: LiveFix;
  segments: Segments;
  /** Counts the changes that did more than add to the end. */
  fills: number;
};

export const fixesOf = (packed: string) => unpackFixes(toByteArray(packed));

function extend(segments: Segments, points: TrackPoint[]): Segments {
  const extended = segments.map((segment, index) => (index === segments.length - 1 ? [...segment] : segment));
  for (const point of points.sort((one, other) => one.t! - other.t!)) {
    const sinceLastMs = point.t! - (extended.at(-1)?.at(-1)?.t ?? -Infinity);
    if (sinceLastMs > TRAIL_GAP_MS) extended.push([point]);
    else if (sinceLastMs > 0) extended.at(-1)!.push(point);
  }
  return extended;
}

/** Takes at least one fix. They may come in any order, and more than once. */
export function withFixes(trail: Trail | undefined, carrier: TrailCarrier, fixes: LiveFix[]): Trail {
  const { segments = [], fills = 0 } = trail ?? {};
  const latest = maxBy(trail ? [trail.latest, ...fixes] : fixes, ({ t }) => t)!;
  const endsAt = segments.at(-1)?.at(-1)?.t ?? -Infinity;
  // Catching up on one team brings the others' recent fixes again, which must not have their whole trails redrawn.
  const known = new Set(fixes.some(({ t }) => t < endsAt) ? segments.flat().map(({ t }) => t) : []);
  const points = fixes
    .filter((fix) => isAccurate(fix) && !known.has(fix.t))
    .map(({ lat, lon, t, acc }): TrackPoint => ({ lat, lon, t, acc, ele: null }));
  return points.every(({ t }) => t! >= endsAt)
    ? { ...carrier, latest, fills, segments: extend(segments, points) }
    : {
        ...carrier,
        latest,
        fills: fills + 1,
        segments: extend([], [...segments.flat(), ...points]),
      };
}
