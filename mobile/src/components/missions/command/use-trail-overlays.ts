import type { Segments } from '@bringsel/core';
import { sumBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import type { Trail } from '../../../lib/missions/trail';
import { useTheme, type Colors } from '../../../theme';
import { TRACK_LOOKS, trackOverlay, type DrawnTrack, type MapOverlay } from '../../map';

const LONGEST_TAIL = 120;
const REDRAWN_AT_ONCE = 4;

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

function redrawSome(trails: readonly Trail[], drawn: ReadonlyMap<string, Trail>) {
  let left = REDRAWN_AT_ONCE;
  return new Map(
    trails.map((trail) => {
      const before = drawn.get(trail.key) ?? trail;
      const outdated =
        before.fills !== trail.fills || sumBy(tailOf(trail, before), ({ length }) => length) > LONGEST_TAIL;
      return [trail.key, outdated && left-- > 0 ? trail : before];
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
export function useTrailOverlays(trails: readonly Trail[], standsOut: (trail: Trail) => boolean) {
  const { color } = useTheme();
  const [shown, setShown] = useState(() => ({ trails, drawn: redrawSome(trails, new Map()) }));
  if (shown.trails !== trails) setShown({ trails, drawn: redrawSome(trails, shown.drawn) });

  return useMemo(() => {
    const bodies = [...shown.drawn.values()].map((trail) => ({
      ...trail,
      id: `trail ${trail.key}`,
      faded: !standsOut(trail),
    }));
    const tails = (['dog', 'handler'] as const).map((role) => ({
      id: `${role}-tails`,
      role,
      segments: shown.trails
        .filter((trail) => trail.role === role)
        .flatMap((trail) => tailOf(trail, shown.drawn.get(trail.key)!)),
    }));
    return [...bodies, ...tails].map((track) => trailOverlay(track, color));
  }, [shown, standsOut, color]);
}
