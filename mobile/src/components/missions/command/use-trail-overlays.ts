import type { Segments } from '@bringsel/core';
import { chunk, keyBy, sumBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import type { Trail } from '../../../lib/missions/trail';
import { useTheme, type Colors } from '../../../theme';
import { TRACK_LOOKS, trackOverlay, type DrawnTrack, type MapOverlay } from '../../map';

const LONGEST_TAIL = 120;
const TRAILS_PER_BUNDLE = 10;
const ROLES = ['dog', 'handler'] as const;

/** What the trail has gained since `drawn`, from the point where that ends. */
function tailOf({ segments }: Trail, drawn: Trail): Segments {
  const endsAt = drawn.segments.at(-1)?.at(-1)?.t ?? 0;
  return segments
    .filter((points) => points.at(-1)!.t! > endsAt)
    .map((points) =>
      points.slice(
        Math.max(
          0,
          points.findLastIndex(({ t }) => t! <= endsAt),
        ),
      ),
    );
}

/** Trails as the map last got them, several in one overlay, since each overlay adds a pass to every frame. */
type Bundle = DrawnTrack & { trails: Trail[] };

const isOutdated = ({ trails: drawn }: Bundle, trails: Trail[]) =>
  trails.some((trail, index) => {
    const before = drawn[index]!;
    return (
      before.fills !== trail.fills || sumBy(tailOf(trail, before), ({ length }) => length) > LONGEST_TAIL
    );
  });

/** Renews one outdated bundle at a time. */
function bundle(all: readonly Trail[], drawn: readonly Bundle[]): Bundle[] {
  let renewed = false;
  return ROLES.flatMap((role) =>
    chunk(
      all.filter((trail) => trail.role === role),
      TRAILS_PER_BUNDLE,
    ).map((trails, index) => {
      const id = `${role}-trails-${index}`;
      const before = drawn.find((one) => one.id === id && one.trails.length === trails.length);
      if (before && (renewed || !isOutdated(before, trails))) return before;
      renewed = true;
      return { id, role, trails, segments: trails.flatMap(({ segments }) => segments) };
    }),
  );
}

/** Finer than a single track and without its casing, so that the ground between many lanes stays in view. */
const trailOverlay = (track: DrawnTrack, color: Colors): MapOverlay => ({
  ...trackOverlay(track, color),
  layers: [
    {
      type: 'line',
      paint: {
        'line-color': color[TRACK_LOOKS[track.role].tone],
        'line-width': ['interpolate', ['linear'], ['zoom'], 12, 0.5, 15, 2, 18, 3.5],
        'line-opacity': track.faded ? 0.35 : 1,
      },
    },
  ],
});

/** Sending every trail to the map each second would block the screen, so only their new ends travel that often. */
export function useTrailOverlays(trails: readonly Trail[], selected: readonly Trail[]) {
  const { color } = useTheme();
  const [drawn, setDrawn] = useState<Bundle[]>([]);
  useEffect(() => {
    const timer = setTimeout(() => {
      const next = bundle(trails, drawn);
      if (next.some((one) => !drawn.includes(one))) setDrawn(next);
    });
    return () => clearTimeout(timer);
  }, [trails, drawn]);

  const tails = useMemo(() => {
    const drawnByKey = keyBy(
      drawn.flatMap((one) => one.trails),
      ({ key }) => key,
    );
    return ROLES.map((role) => ({
      id: `${role}-tails`,
      role,
      segments: trails.flatMap((trail) => {
        const before = trail.role === role && drawnByKey[trail.key];
        return before ? tailOf(trail, before) : [];
      }),
    }));
  }, [trails, drawn]);

  return [
    ...[...drawn, ...tails].map((track) => trailOverlay({ ...track, faded: selected.length > 0 }, color)),
    ...selected.map((trail) => trailOverlay({ ...trail, id: `trail ${trail.key}` }, color)),
  ];
}
