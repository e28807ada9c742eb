import { circleOutline, type Assignment, type LatLon, type Mission, type PlanPoint } from '@bringsel/core';
import i18next from 'i18next';
import { useMemo } from 'react';
import type { Team } from '../../lib/missions/deployment';
import { useAreaOverlays } from '../planner/area-overlays';
import { pointMarker } from '../planner/point-markers';
import { STATE_TONES } from './mission-tags';

const ROOM_TO_DRAW_M = 600;

/** The last known point, the meeting point and the hazards that have a place. */
export function missionPoints({ lastKnownPoint, meetingPoint, hazards }: Mission): PlanPoint[] {
  const placed = (at: LatLon | null, icon: PlanPoint['icon'], label: string) =>
    at ? [{ ...at, icon, label }] : [];
  return [
    ...hazards.flatMap(({ at, text }) => placed(at, 'hazard', text)),
    ...placed(meetingPoint, 'meeting', i18next.t('missions.meetingPoint')),
    ...placed(lastKnownPoint, 'lastKnown', i18next.t('missions.lastKnownPoint')),
  ];
}

/** Where a map of the mission looks, and its fixed markers. */
export function missionSurroundings(mission: Mission, assignments: readonly Assignment[]) {
  const points = missionPoints(mission);
  const corners = assignments.flatMap(({ areaPolygon }) => areaPolygon ?? []);
  const extent: LatLon[] =
    corners.length > 0 ? [...points, ...corners] : points.flatMap((at) => circleOutline(at, ROOM_TO_DRAW_M));
  return {
    fit: extent.length > 0 ? extent : null,
    markers: points.map((point, index) => pointMarker(`mission-point-${index}`, point)),
  };
}

export function useAssignmentOverlays(teams: readonly Team[], { selectedId = '', hiddenId = '' } = {}) {
  const areas = useMemo(
    () =>
      teams.flatMap(({ id, name, areaPolygon: polygon, pattern, status }) =>
        polygon && id !== hiddenId
          ? { id, name, polygon, pattern, tone: STATE_TONES[status], selected: id === selectedId }
          : [],
      ),
    [teams, selectedId, hiddenId],
  );
  return useAreaOverlays(areas, 'assignments');
}
