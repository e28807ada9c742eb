import { countPoints, haversineM, type Segments } from '@bringsel/core';
import { chunk, groupBy, keyBy } from 'es-toolkit';
import { useState } from 'react';
import type { Trail } from '../../../lib/missions/trail';
import { useTheme, type Colors } from '../../../theme';
import { TRACK_LOOKS, trackOverlay, type DrawnTrack, type MapOverlay } from '../../map';

/** A longer line repaints the whole map, so a step that its pin hides waits for the next ones. */
const UNDER_THE_PIN_M = 5;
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

/** Renews those whose gaps were filled, and one at a time of those whose tails have grown long. */
function bundle(all: readonly Trail[], drawn: readonly Bundle[]): Bundle[] {
  let renewed = false;
  const isOutdated = (trail: Trail, before: Trail) =>
    before.fills !== trail.fills || (!renewed && countPoints(tailOf(trail, before)) > LONGEST_TAIL);
  return ROLES.flatMap((role) =>
    chunk(
      all.filter((trail) => trail.role === role),
      TRAILS_PER_BUNDLE,
    ).map((trails, index) => {
      const id = `${role}-trails-${index}`;
      const before = drawn.find((one) => one.id === id && one.trails.length === trails.length);
      if (before && !trails.some((trail, place) => isOutdated(trail, before.trails[place]!))) return before;
      renewed = true;
      return { id, role, trails, segments: trails.flatMap(({ segments }) => segments) };
    }),
  );
}

function draw(trails: readonly Trail[], earlier: readonly Bundle[]) {
  const bundles = bundle(trails, earlier);
  const bundled = keyBy(
    bundles.flatMap((one) => one.trails),
    ({ key }) => key,
  );
  const tails = Object.values(groupBy(trails, ({ role }) => role)).map((alike): DrawnTrack => {
    const { role } = alike[0]!;
    return {
      id: `${role}-tails`,
      role,
      segments: alike.flatMap((trail) => tailOf(trail, bundled[trail.key]!)),
    };
  });
  return { trails, bundles, tails };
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

const endOf = ({ segments }: Trail) => segments.at(-1)?.at(-1);

function hasMoved(trail: Trail, before: Trail | undefined) {
  const [from, to] = [before && endOf(before), endOf(trail)];
  return (
    before?.fills !== trail.fills || (from && to ? haversineM(from, to) >= UNDER_THE_PIN_M : from !== to)
  );
}

/** Sending every trail to the map for each position would block the screen, so only their new ends travel often. */
export function useTrailOverlays(newest: readonly Trail[], isSelected: (trail: Trail) => boolean) {
  const { color } = useTheme();
  const [{ trails, bundles, tails }, setDrawn] = useState(() => draw(newest, []));
  if (newest.some((trail, index) => hasMoved(trail, trails[index]))) setDrawn(draw(newest, bundles));
  const selected = trails.filter(isSelected);
  return [
    ...[...bundles, ...tails].map((track) => trailOverlay({ ...track, faded: selected.length > 0 }, color)),
    ...selected.map((trail) => trailOverlay({ ...trail, id: `trail ${trail.key}` }, color)),
  ];
}
