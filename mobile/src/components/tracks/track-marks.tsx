import type { LatLon, TrackWaypoint } from '@bringsel/core';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { useTheme } from '../../theme';
import { featureCollection, labelLayer, MapPin, pointFeature, type MapMarker, type MapOverlay } from '../map';
import { MARK_LOOKS } from '../trails/mark-looks';
import { IconButton, PagedRows, Row, Section } from '../ui';

/** More pins than this would slow the map, so the rest become labelled dots. */
const MAX_PINS = 40;

const lookOf = ({ mark }: TrackWaypoint) =>
  mark ? MARK_LOOKS[mark] : ({ icon: MapPinIcon, tone: 'ink' } as const);

function useMarkName() {
  const { t } = useTranslation();
  return useMemo(
    () =>
      ({ name, mark }: TrackWaypoint) =>
        name || (mark ? t(`marks.${mark}`) : t('tracks.waypoint')),
    [t],
  );
}

export function useMarksOnMap(waypoints: readonly TrackWaypoint[]) {
  const { color } = useTheme();
  const nameOf = useMarkName();
  return useMemo(() => {
    const markers = waypoints.slice(0, MAX_PINS).map((waypoint, index): MapMarker => ({
      id: `mark-${index}`,
      at: waypoint,
      label: nameOf(waypoint),
      view: <MapPin {...lookOf(waypoint)} caption={waypoint.name ?? undefined} />,
    }));
    const dots = waypoints
      .slice(MAX_PINS)
      .map((waypoint) => pointFeature(waypoint, { label: `\n\n${nameOf(waypoint)}` }));
    const overlay: MapOverlay = {
      id: 'waypoints',
      data: featureCollection(dots),
      layers: [
        { type: 'circle', paint: { 'circle-radius': 4, 'circle-color': color.ink } },
        labelLayer(color),
      ],
    };
    return { markers, overlays: dots.length > 0 ? [overlay] : [] };
  }, [waypoints, nameOf, color]);
}

type Props = {
  waypoints: readonly TrackWaypoint[];
  onShow(at: LatLon): void;
  onRemove?: ((index: number) => unknown) | false;
  noteOn?(index: number): string | null;
};

export function TrackMarks({ waypoints, onShow, onRemove, noteOn }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMarkName();
  if (waypoints.length === 0) return null;
  return (
    <Section title={t('tracks.marks')}>
      <PagedRows items={waypoints}>
        {(waypoint, index) => (
          <Row
            key={index}
            {...lookOf(waypoint)}
            title={nameOf(waypoint)}
            subtitle={joinParts(waypoint.t !== null && format.time(waypoint.t), noteOn?.(index))}
            onPress={() => onShow(waypoint)}
            action={
              onRemove && (
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('tracks.removeMark', { name: nameOf(waypoint) })}
                  onPress={() => onRemove(index)}
                />
              )
            }
          />
        )}
      </PagedRows>
    </Section>
  );
}
