import { circleOutline, Refusal } from '@bringsel/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { watchPosition, type MyPosition } from '../../lib/maps/watch-position';
import { useTheme } from '../../theme';
import { showError, showToast } from '../ui';
import { featureCollection, pointFeature, polygonFeature } from './geojson';
import type { MapOverlay } from './types';
import type { CameraControl } from './use-camera';

const WALKING_ZOOM = 15;

const centerOn = (camera: CameraControl, { lat, lon }: MyPosition) =>
  camera.changeByUser({ center: { lat, lon }, zoom: Math.max(camera.current().zoom, WALKING_ZOOM) });

/** The receiver runs only after the user has asked, and only while this screen is in front. */
export function useMyPosition(camera: CameraControl) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const [wanted, setWanted] = useState(false);
  const [position, setPosition] = useState<MyPosition | null>(null);
  const centersOnNext = useRef(false);
  const watching = useIsFocused() && wanted;

  useEffect(() => {
    if (!watching) return;
    const leaving = new AbortController();
    const fail = (error: unknown) => {
      setWanted(false);
      showError(error);
    };
    watchPosition((next) => {
      if (!next) return fail(new Refusal('map_location_denied', 'Location is not allowed.'));
      setPosition(next);
      if (centersOnNext.current) centerOn(camera, next);
      centersOnNext.current = false;
    }, leaving.signal).catch(fail);
    return () => {
      leaving.abort();
      setPosition(null);
    };
  }, [watching, camera]);

  const overlay = useMemo(
    (): MapOverlay | null =>
      position && {
        id: 'my-position',
        data: featureCollection([
          polygonFeature(circleOutline(position, position.accuracyM)),
          pointFeature(position, { me: true }),
        ]),
        layers: [
          { type: 'fill', paint: { 'fill-color': color.accent, 'fill-opacity': 0.15 } },
          {
            type: 'circle',
            filter: ['has', 'me'],
            paint: {
              'circle-radius': 7,
              'circle-color': color.accent,
              'circle-stroke-color': color.card,
              'circle-stroke-width': 3,
            },
          },
        ],
      },
    [position, color],
  );

  function locate() {
    if (position) return centerOn(camera, position);
    centersOnNext.current = true;
    setWanted(true);
    showToast(t('maps.locating'));
  }

  return { overlay, watching, locate };
}
