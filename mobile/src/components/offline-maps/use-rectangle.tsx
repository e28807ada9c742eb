import { bboxSchema, boundsOf, type Bounds, type LatLon } from '@bringsel/core';
import { clamp, round } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapGrip, type MapMarker, type MapViewState } from '../map';

/** The share of the view that stays free on each side of a rectangle that follows it. */
const MARGIN = 0.2;

type Diagonal = [LatLon, LatLon];

function diagonalWithin([west, south, east, north]: Bounds): Diagonal {
  const at = (share: number) => ({
    lat: north + (south - north) * share,
    lon: clamp(west + (east - west) * share, -180, 180),
  });
  return [at(MARGIN), at(1 - MARGIN)];
}

/** A rectangle that follows the view until one of its corners is dragged. */
export function useRectangle() {
  const { t } = useTranslation();
  const [following, setFollowing] = useState<Diagonal | null>(null);
  const [placed, setPlaced] = useState<Diagonal | null>(null);
  const diagonal = placed ?? following;

  // Each corner takes its latitude from one end of the diagonal and its longitude from one.
  const cornerOf = (ends: Diagonal, latFrom: 0 | 1, lonFrom: 0 | 1): MapMarker => ({
    id: `corner-${latFrom}${lonFrom}`,
    label: t('offlineMaps.corner', { number: 2 * latFrom + lonFrom + 1 }),
    at: { lat: ends[latFrom].lat, lon: ends[lonFrom].lon },
    view: <MapGrip />,
    onDrag({ lat, lon }) {
      const moved: Diagonal = [{ ...ends[0] }, { ...ends[1] }];
      moved[latFrom].lat = lat;
      moved[lonFrom].lon = lon;
      setPlaced(moved);
    },
  });

  const bounds =
    diagonal && boundsOf([[{ ...diagonal[0], lon: (diagonal[0].lon + diagonal[1].lon) / 2 }, ...diagonal]]);
  return {
    bbox: bboxSchema.safeParse(bounds?.map((degrees) => round(degrees, 5))).data ?? null,
    corners: diagonal
      ? ([0, 1] as const).flatMap((latFrom) => [
          cornerOf(diagonal, latFrom, 0),
          cornerOf(diagonal, latFrom, 1),
        ])
      : [],
    isPlaced: !!placed,
    followView: () => setPlaced(null),
    onViewChange: (view: MapViewState) => setFollowing(diagonalWithin(view.bounds)),
  };
}
