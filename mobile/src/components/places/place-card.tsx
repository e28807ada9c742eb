import type { LatLon, PointIcon } from '@bringsel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { MapLayout, MapView } from '../map';
import { pointMarker } from '../planner/point-markers';
import { Card, Touchable } from '../ui';
import { CoordinateLine } from './coordinate-line';
import { PLACE_ZOOM } from './coordinate-search';
import { MapModal } from './map-modal';

/** A small map that opens to the whole window, above the coordinate with Copy. */
export function PlaceCard({ at, title, icon = 'meeting' }: { at: LatLon; title: string; icon?: PointIcon }) {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const markers = [{ ...pointMarker('place', { ...at, icon, label: '' }), label: title }];
  return (
    <Card flush>
      <View style={styles.map}>
        <MapView
          label={title}
          interactive={false}
          view={{ center: at, zoom: PLACE_ZOOM - 1 }}
          markers={markers}
        />
        <Touchable
          filled
          aria-label={t('places.enlarge', { title })}
          style={StyleSheet.absoluteFill}
          onPress={() => setEnlarged(true)}
        />
      </View>
      <View style={styles.words}>
        <CoordinateLine at={at} title={title} />
      </View>
      {enlarged && (
        <MapModal title={title} onClose={() => setEnlarged(false)}>
          <MapLayout
            label={title}
            map={<MapView view={{ center: at, zoom: PLACE_ZOOM }} markers={markers} />}
          >
            <CoordinateLine at={at} />
          </MapLayout>
        </MapModal>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: size.hero },
  words: { padding: space.md, paddingLeft: space.gutter },
});
