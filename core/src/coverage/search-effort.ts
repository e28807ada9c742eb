import { sortBy, sumBy } from 'es-toolkit';
import { trackDistanceM, type Segments } from '../geo';
import type { MissionEvent } from '../records/missions';
import { TRACK_ROLES, type TrackRole } from '../records/tracking/track';
import { timeRangeOf } from '../tracks/figures';

type Span = { from: number; to: number };

function reportedSpans(reports: readonly Pick<MissionEvent, 't' | 'change'>[]): Span[] {
  return sortBy(reports, ['t']).flatMap(({ t, change }, index, all) => {
    const next = all[index + 1];
    return change === 'searching' && next ? { from: t, to: next.t } : [];
  });
}

/**
 * Time and distance of one assignment. A dog and its handler search at the same time, which counts once,
 * and pauses do not count. Without timed tracks, the team's status `reports` give the time.
 */
export function searchEffort(
  tracks: readonly { role: TrackRole; segments: Segments }[],
  reports: Parameters<typeof reportedSpans>[0],
) {
  const walked = tracks.flatMap(({ segments }) =>
    segments.flatMap((segment) => timeRangeOf([segment]) ?? []),
  );
  const spans = sortBy(walked.length > 0 ? walked : reportedSpans(reports), ['from']);
  let searchedMs = 0;
  let end = -Infinity;
  for (const { from, to } of spans) {
    searchedMs += Math.max(0, to - Math.max(from, end));
    end = Math.max(end, to);
  }

  const distances = TRACK_ROLES.flatMap((role) => {
    const own = tracks.filter((track) => track.role === role && track.segments.length > 0);
    return own.length > 0 ? { role, distanceM: sumBy(own, ({ segments }) => trackDistanceM(segments)) } : [];
  });
  return {
    time: spans[0] ? { from: spans[0].from, to: end, searchedS: searchedMs / 1000 } : null,
    distances,
  };
}

export type SearchEffort = ReturnType<typeof searchEffort>;
