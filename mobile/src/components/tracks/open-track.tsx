import { boundsOf, countPoints, usableSegments, type Segments } from '@bringsel/core';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stored } from '../../lib/db/reader';
import { describeError } from '../../lib/describe-error';
import { useSession } from '../../lib/session/hooks';
import { useTrackSegments } from '../../lib/tracks';
import { arePointsPending } from '../../lib/tracks/points';
import { figuresSoFar } from '../../lib/tracks/unfinished';
import { useTheme } from '../../theme';
import { MapLayout, MapView, TrackLegend, trackOverlay, type MapHandle } from '../map';
import { Inline, Notice, showToast } from '../ui';
import { TrackActions } from './track-actions';
import { TrackMarks, useMarksOnMap } from './track-marks';
import { TrackSummary } from './track-summary';
import { TrackTrainings } from './track-trainings';
import { SilenceNotice } from './unfinished-track';

type Props = { track: Stored<'track'>; mine: boolean; children: ReactNode };

/** The map and panel of a track that may be seen. */
export function OpenTrack({ track, mine, children }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const { store } = useSession();
  const { id, role, start, waypoints } = track;
  const map = useRef<MapHandle>(null);
  const { data, error, refetch } = useTrackSegments(track);
  // The phone that holds the end may never return, so what it has sent must not wait for it.
  const [arrived, setArrived] = useState<Segments>();
  if (arePointsPending(error) && countPoints(error.arrived) > countPoints(arrived ?? []))
    setArrived(error.arrived);
  const part = data ? undefined : arrived;
  const segments = useMemo(() => usableSegments(data ?? part ?? []), [data, part]);
  const bounds = useMemo(() => boundsOf(segments), [segments]);
  const marks = useMarksOnMap(waypoints);
  const isUnfinished = track.status === 'recording';
  const soFar = useMemo(() => isUnfinished && data && figuresSoFar(track, data), [isUnfinished, track, data]);

  async function removeMark(removed: number) {
    await store.update('track', id, { waypoints: waypoints.filter((_, index) => index !== removed) });
    showToast(t('tracks.markRemoved'), () => store.update('track', id, { waypoints }));
  }

  return (
    <MapLayout
      label={t('tracks.details')}
      map={
        <MapView
          ref={map}
          fit={bounds ?? (start && [start])}
          overlays={[trackOverlay({ id, role, segments, ends: true }, color), ...marks.overlays]}
          markers={marks.markers}
        />
      }
      top={
        <Inline>
          <TrackLegend roles={[role]} />
        </Inline>
      }
    >
      {part && <Notice tone="caution" title={t('tracks.endMissing')} text={t('errors.points_pending')} />}
      {!!error && !data && !part && (
        <Notice
          tone="caution"
          title={t('tracks.pointsMissing')}
          text={describeError(error)}
          action={{ label: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      {isUnfinished && <SilenceNotice track={track} mine={mine} />}
      <TrackSummary track={{ ...track, ...soFar }} mine={mine} />
      <TrackActions track={track} mine={mine} part={part} />
      <TrackMarks
        waypoints={waypoints}
        onShow={(at) => map.current?.flyTo(at)}
        onRemove={mine && track.status === 'finished' && removeMark}
      />
      <TrackTrainings track={track} mine={mine} />
      {children}
    </MapLayout>
  );
}
