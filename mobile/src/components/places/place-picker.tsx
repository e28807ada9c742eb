import type { LatLon } from '@bringsel/core';
import Check from 'lucide-react-native/icons/check';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapLayout, MapView, type MapHandle, type MapViewProps } from '../map';
import { Button, Text } from '../ui';
import { CoordinateSearch, PLACE_ZOOM, useCoordinateSearch } from './coordinate-search';
import { MapModal } from './map-modal';

/** What else the map shows, and where it opens while there is no place yet. */
export type Surroundings = Pick<MapViewProps, 'fit' | 'overlays' | 'markers'>;

type Props = Surroundings & {
  title: string;
  value: LatLon | null;
  onPick(at: LatLon): void;
  onClose(): void;
};

/** The map moves under a crosshair, which is exact even with gloves. */
export function PlacePicker({ title, value, onPick, onClose, ...surroundings }: Props) {
  const { t } = useTranslation();
  const map = useRef<MapHandle>(null);
  const search = useCoordinateSearch(map);
  const [center, setCenter] = useState(value);
  const place = search.result?.reading?.at ?? center;

  function aimAt(at: LatLon) {
    search.type('');
    setCenter(at);
  }

  return (
    <MapModal title={title} onClose={onClose}>
      <MapLayout
        label={title}
        top={<CoordinateSearch search={search} />}
        map={
          <MapView
            ref={map}
            {...surroundings}
            view={value && { center: value, zoom: PLACE_ZOOM }}
            showsCenter
            onViewChange={(view) => (view.byUser ? aimAt : setCenter)(view.center)}
            onPress={(at) => {
              map.current?.flyTo(at);
              aimAt(at);
            }}
          />
        }
      >
        <Text variant="compact" tone="muted">
          {t('places.pickHint')}
        </Text>
        <Button
          large
          icon={Check}
          label={t('places.use')}
          disabled={!place}
          onPress={() => {
            onPick(place!);
            onClose();
          }}
        />
      </MapLayout>
    </MapModal>
  );
}
