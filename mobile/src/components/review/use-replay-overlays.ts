import { positionAt, segmentsUntil, simplifyLine, TRACK_ROLES } from '@bringsel/core';
import { once } from 'es-toolkit';
import { useMemo } from 'react';
import { useTheme } from '../../theme';
import { featureCollection, pointFeature, TRACK_LOOKS, type MapOverlay } from '../map';
import { dotLayers } from '../planner/drawing-overlays';
import { fineTrack } from './fine-track';
import type { ReviewedTrack } from './use-review';

const TOLERANCE_M = 5;

/** Time counts as a slow walk, so that thinning keeps the places where a team stood still. */
const METRES_PER_MS = 0.5 / 1000;

/** What had been walked by `time`, and who stood where. The tracks are thinned once, since each frame sends them anew. */
export function useReplayOverlays(
  tracks: ReviewedTrack[],
  time: number | null,
  nameOf: (track: ReviewedTrack) => string,
): MapOverlay[] {
  const { color } = useTheme();
  const thinned = useMemo(
    () =>
      once(() =>
        tracks.map((track) => ({
          ...track,
          drawn: track.drawn.map((segment) =>
            simplifyLine(segment, TOLERANCE_M, ({ t }) => (t ?? 0) * METRES_PER_MS),
          ),
        })),
      ),
    [tracks],
  );
  if (time === null) return [];

  const walked = TRACK_ROLES.map((role) => {
    const segments = thinned().flatMap((track) =>
      track.role === role ? segmentsUntil(track.drawn, time) : [],
    );
    return fineTrack({ id: `replay-${role}`, role, segments }, color);
  });
  const heads = thinned().flatMap((track) => {
    const at = track.span && time <= track.span.to && positionAt(track.drawn, time);
    return at ? pointFeature(at, { label: nameOf(track), dot: color[TRACK_LOOKS[track.role].tone] }) : [];
  });
  return [...walked, { id: 'replay-positions', data: featureCollection(heads), layers: dotLayers(color) }];
}
