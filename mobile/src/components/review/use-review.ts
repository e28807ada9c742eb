import {
  ASSIGNMENT_STATES,
  countPoints,
  isAccurate,
  searchEffort,
  timeRangeOf,
  trackDistanceM,
} from '@bringsel/core';
import type { Mission } from '@bringsel/core';
import { useMemo } from 'react';
import { useRecords } from '../../lib/db/hooks';
import { useDeployment, useLog, useMissionTracks } from '../../lib/missions';
import { useSweepWidth } from '../../lib/missions/use-sweep-width';
import { useSearchedGround } from '../planner/use-searched-ground';

export type Review = ReturnType<typeof useReview>;
export type ReviewedTrack = Review['tracks'][number];
export type ReviewedAssignment = Review['assignments'][number];

/** Everything that the review's map, panels and report show. */
export function useReview(mission: Mission) {
  const where = { missionId: mission.id };
  const deployment = useDeployment(mission.id);
  const log = useLog(mission.id);
  const trackQuery = useMissionTracks(mission.id);
  const notes = useRecords('reviewNote', { where, orderBy: 'createdAt' });
  const sweepWidthM = useSweepWidth(mission.id);
  const teams = deployment.data?.teams;

  const entries = useMemo(() => [...(log.data ?? [])].reverse(), [log.data]);

  const tracks = useMemo(
    () =>
      (trackQuery.data ?? []).map((track) => ({
        ...track,
        pointCount: countPoints(track.segments),
        distanceM: trackDistanceM(track.segments),
        span: timeRangeOf(track.segments),
        drawn: track.segments.map((segment) => segment.filter(isAccurate)),
      })),
    [trackQuery.data],
  );

  const assignments = useMemo(
    () =>
      (teams ?? []).map((team) => {
        const own = tracks.filter(({ assignmentId }) => assignmentId === team.id);
        const reports = entries.filter(
          ({ assignmentId, change }) =>
            assignmentId === team.id && ASSIGNMENT_STATES.some((state) => state === change),
        );
        return { ...team, tracks: own, ...searchEffort(own, reports) };
      }),
    [teams, tracks, entries],
  );

  const hasTracks = !!trackQuery.data;
  const swept = useMemo(
    () =>
      assignments.flatMap(({ id, areaPolygon: polygon, tracks: own }) =>
        polygon && hasTracks ? { id, polygon, tracks: own.map(({ segments }) => segments) } : [],
      ),
    [assignments, hasTracks],
  );
  const gaps = useSearchedGround(swept, sweepWidthM, 'gaps');

  return {
    mission,
    deployment,
    log,
    trackQuery,
    notes,
    sweepWidthM,
    /** Oldest first. */
    entries,
    tracks,
    assignments,
    looseTracks: tracks.filter((track) => !assignments.some(({ id }) => id === track.assignmentId)),
    gaps,
    isComplete:
      hasTracks &&
      !!teams &&
      !!log.data &&
      !!notes.data &&
      swept.every(({ id }) => gaps.percentOf(id) !== undefined),
  };
}
