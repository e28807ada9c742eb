import { contactWith, type TeamContact } from '@bringsel/core';
import { useMemo } from 'react';
import type { Team } from '../../../lib/missions/deployment';
import { whoIsSilent } from '../../../lib/missions/silence';
import type { Trail } from '../../../lib/missions/trail';
import { useLiveTrails } from '../../../lib/missions/use-live-trails';
import { useLog } from '../../../lib/missions/use-log';
import { useMissionTracks } from '../../../lib/missions/use-mission-tracks';
import { useSweepWidth } from '../../../lib/missions/use-sweep-width';
import { useNow } from '../../../lib/use-now';
import { useSearchedGround } from '../../planner/use-searched-ground';
import type { MissionProps } from '../mission-route';

const AGES_TICK_MS = 5_000;
const NONE: never[] = [];

export type TeamInField = { team: Team; contact: TeamContact; coveredPercent: number | undefined };
export type Situation = ReturnType<typeof useSituation>;

export const isTrailOf = ({ memberIds }: Team, { userId }: Trail) => memberIds.includes(userId ?? '');

/** All that the command map knows right now. */
export function useSituation({ mission, deployment }: MissionProps) {
  const { teams } = deployment;
  const missionId = mission.id;
  const now = useNow(AGES_TICK_MS);
  const trails = useLiveTrails(missionId) ?? NONE;
  const loaded = trails !== NONE;
  const log = useLog(missionId).data ?? NONE;
  const attached = useMissionTracks(missionId, { attachedOnly: true }).data ?? NONE;
  const sweepWidthM = useSweepWidth(missionId);

  const areas = useMemo(
    () =>
      teams.flatMap((team) => {
        const walked = [
          ...attached.filter(({ assignmentId }) => assignmentId === team.id),
          ...trails.filter((trail) => isTrailOf(team, trail)),
        ];
        return team.areaPolygon
          ? { id: team.id, polygon: team.areaPolygon, tracks: walked.map(({ segments }) => segments) }
          : [];
      }),
    [teams, trails, attached],
  );
  const ground = useSearchedGround(loaded ? areas : NONE, sweepWidthM);

  const latestFixes = new Map(
    trails.filter(({ role }) => role === 'handler').map(({ userId, latest }) => [userId, latest]),
  );
  // Until the trails are there, every team would look silent.
  const silenceMin = loaded && mission.status !== 'closed' ? mission.silenceMin : Infinity;
  const heard = { log, latestFixes, silenceMin, now };
  const inField = teams.map((team): TeamInField => ({
    team,
    contact: contactWith(team, heard),
    coveredPercent: ground.percentOf(team.id),
  }));
  const silent = whoIsSilent(deployment, heard);
  return { now, loaded, trails, log, attached, inField, silent, sweepWidthM, groundOverlay: ground.overlay };
}
