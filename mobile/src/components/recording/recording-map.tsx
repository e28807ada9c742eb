import { haversineM, isHiddenTrail, type LatLon, type Track, type TrackRole } from '@bringsel/core';
import { compact } from 'es-toolkit';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useRecorderState, type Recording } from '../../lib/recording';
import type { Feed } from '../../lib/recording/recording';
import { useTrackSegments } from '../../lib/tracks';
import { MapPin, MapView, TrackLegend, useTrackOverlays } from '../map';
import type { DrawnTrack, MapHandle, MapMarker } from '../map';
import { ROLE_ICONS } from '../tracks/role-icons';
import { useMarksOnMap } from '../tracks/track-marks';
import { Chip, Column } from '../ui';
import { usePositionPreview } from './position-preview';
import { useServerWrittenTrack } from './use-server-written-track';

const REFRAME_M = 15;
/** On a shorter window the legend would cover the team. The pins carry the same colours. */
const LEGEND_MIN_HEIGHT = 800;
const NO_MARKS: Recording['marks'] = [];
const TONES = { dog: 'signal', runner: 'accent', handler: 'ink', drone: 'violet' } as const;

const pinAt = (id: string, at: LatLon, role: TrackRole, label: string, caption?: string): MapMarker => ({
  ...{ id, at, label },
  view: <MapPin icon={ROLE_ICONS[role]} tone={TONES[role]} caption={caption} />,
});

/** The stored line, which the map takes again only when it has grown, and the few fixes beyond it. */
function useLinesOf(recording: Recording | null, feed: Feed): DrawnTrack[] {
  const { segments, tip } = useRecorderState((state) => state[feed]);
  const fromServer = useTrackSegments(useServerWrittenTrack(feed === 'tracker' ? recording : null)).data;
  const role = recording?.tracks.find((track) => track.feed === feed)?.role;
  if (!role) return [];
  return [
    { id: feed, role, segments: fromServer ?? segments },
    { id: `${feed}-tip`, role, segments: [tip] },
  ];
}

export function RecordingMap({ recording, trail }: { recording: Recording | null; trail: Track | null }) {
  const { t } = useTranslation();
  const map = useRef<MapHandle>(null);
  const hasRoom = useWindowDimensions().height >= LEGEND_MIN_HEIGHT;
  const [follows, setFollows] = useState(true);
  const beforeStart = usePositionPreview(({ fix }) => fix);
  const own = useRecorderState(({ phone }) => phone.fix) ?? beforeStart;
  const tracked = useRecorderState(({ tracker }) => tracker.fix);
  const marks = useMarksOnMap(recording?.marks ?? NO_MARKS);
  const laid = useTrackSegments(trail && !isHiddenTrail(trail) ? trail : null).data;
  const lines = [
    ...(laid ? [{ id: 'trail', role: 'runner' as const, segments: laid, ends: true }] : []),
    ...useLinesOf(recording, 'phone'),
    ...useLinesOf(recording, 'tracker'),
  ];

  // Moving the map for every fix would keep it drawing, which costs battery.
  const framed = useRef<LatLon[]>([]);
  const goal = recording ? null : trail?.start;
  useEffect(() => {
    const wanted = follows ? compact([own, tracked, goal]) : [];
    const hasStayed = (at: LatLon, index: number) => haversineM(at, framed.current[index]!) < REFRAME_M;
    if (wanted.length === framed.current.length && wanted.every(hasStayed)) return;
    framed.current = wanted;
    map.current?.fit(wanted);
  }, [follows, own, tracked, goal]);

  const role = recording?.tracks[0].role ?? 'handler';
  const pins = compact([
    trail?.start &&
      pinAt('trail-start', trail.start, 'runner', t('recording.trailStart'), t('recording.trailStart')),
    own && pinAt('phone', own, recording?.tracker ? 'handler' : role, t('recording.you')),
    tracked && pinAt('tracker', tracked, role, recording?.tracker?.name ?? ''),
  ]);
  return (
    <MapView
      ref={map}
      fit={pins.length > 0 ? pins.map(({ at }) => at) : null}
      overlays={[...useTrackOverlays(lines), ...marks.overlays]}
      markers={[...marks.markers, ...pins]}
      onViewChange={({ byUser }) => byUser && own && setFollows(false)}
    >
      <Column gap="sm" align="flex-start">
        {hasRoom && lines.some((line) => line.role !== role) && (
          <TrackLegend roles={lines.map((line) => line.role)} />
        )}
        {!follows && own && (
          <Chip icon={LocateFixed} label={t('recording.follow')} onPress={() => setFollows(true)} />
        )}
      </Column>
    </MapView>
  );
}
