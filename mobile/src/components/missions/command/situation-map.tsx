import { uniq } from 'es-toolkit';
import { useMemo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../lib/missions/deployment';
import type { LogEntry } from '../../../lib/missions/use-log';
import { useSharing } from '../../../lib/missions/use-sharing';
import { useRecorderState } from '../../../lib/recording';
import { useIsLive } from '../../../lib/session/hooks';
import { useFormat } from '../../../lib/use-format';
import { MapView, TrackLegend, useTrackOverlays, type DrawnTrack, type MapHandle } from '../../map';
import { GROUND_LOOKS } from '../../planner/use-searched-ground';
import { Tag } from '../../ui';
import type { EntryDraft } from '../log/entry-sheet';
import { missionSurroundings, useAssignmentOverlays } from '../mission-ground';
import type { MissionProps } from '../mission-route';
import { useLiveMarkers } from './use-live-markers';
import { isTrailOf, type Situation } from './use-situation';
import { useTrailOverlays } from './use-trail-overlays';

type Props = MissionProps & {
  ref: Ref<MapHandle>;
  situation: Situation;
  selected: Team | undefined;
  onTeam(teamId: string | undefined): void;
  onEntry(entry: LogEntry): void;
  onDraft(draft: EntryDraft): void;
};

/** Without reception no trail comes back from the server, and the team still needs to see where it has been. */
function useOwnTrack(missionId: string): DrawnTrack[] {
  const isLive = useIsLive();
  const needed = useSharing()?.missionId === missionId && !isLive;
  const phone = useRecorderState((state) => (needed ? state.phone : null));
  if (!phone) return [];
  return [
    { id: 'own-track', role: 'handler', segments: phone.segments },
    { id: 'own-tip', role: 'handler', segments: [phone.tip], ends: true },
  ];
}

export function SituationMap({
  ref,
  mission,
  deployment,
  situation,
  selected,
  onTeam,
  onEntry,
  onDraft,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trails, attached, groundOverlay, sweepWidthM } = situation;
  const { teams } = deployment;
  const surroundings = useMemo(() => missionSurroundings(mission, teams), [mission, teams]);
  // The tint of a selected area would pass for searched ground.
  const areas = useAssignmentOverlays(teams, {
    selectedId: selected?.status === 'assigned' ? selected.id : '',
  });
  const files = useTrackOverlays(attached);
  const own = useTrackOverlays(useOwnTrack(mission.id));
  const lines = useTrailOverlays(trails, (trail) => !!selected && isTrailOf(selected, trail));
  const markers = useLiveMarkers(situation, deployment, { onTeam, onEntry });

  return (
    <MapView
      ref={ref}
      label={t('commandMap.title')}
      fit={
        selected?.areaPolygon ??
        surroundings.fit ??
        (trails.length > 0 ? trails.map(({ latest }) => latest) : null)
      }
      overlays={[groundOverlay, ...areas.slice(0, -1), ...files, ...lines, ...own, ...areas.slice(-1)]}
      markers={[...surroundings.markers, ...markers]}
      onPress={(_at, hit) => onTeam(hit?.properties.id as string | undefined)}
      onLongPress={(at) =>
        mission.status !== 'closed' && onDraft({ kind: 'note', at, assignmentId: selected?.id })
      }
    >
      <TrackLegend roles={uniq([...trails, ...attached].map(({ role }) => role))}>
        <Tag
          tone={GROUND_LOOKS.covered.tone}
          label={t('commandMap.searched', { width: format.distance(sweepWidthM) })}
        />
      </TrackLegend>
    </MapView>
  );
}
