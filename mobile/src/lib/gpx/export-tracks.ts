import { assertNotHidden, type Segments, type Track } from '@bringsel/core';
import i18next from 'i18next';
import { requirePremium } from '../billing';
import type { AppSession } from '../session/app-session';
import { loadSegments } from '../tracks';
import { shareGpx } from './share-gpx';

/** Shares the tracks as one file, named after the first. */
export async function exportTracks(
  session: AppSession,
  tracks: readonly (Track & { segments?: Segments })[],
) {
  tracks.forEach(assertNotHidden);
  if (!(await requirePremium('gpxExport'))) return;
  await shareGpx(tracks[0]!.name, {
    tracks: await Promise.all(
      tracks.map(async (track) => ({
        name: track.name,
        type: track.role,
        segments: track.segments ?? (await loadSegments(session, track)),
      })),
    ),
    waypoints: tracks
      .flatMap(({ waypoints }) => waypoints)
      .map(({ mark, name, ...at }) => ({
        ...at,
        name: name ?? (mark && i18next.t(`marks.${mark}`)),
        type: mark,
      })),
  });
}
