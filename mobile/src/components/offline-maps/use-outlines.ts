import type { Bounds } from '@bringsel/core';
import { useMemo } from 'react';
import { useTheme } from '../../theme';
import { casedLine, cornersOf, featureCollection, polygonFeature, type MapOverlay } from '../map';

export function useOutlines(boxes: Bounds[], { shaded = true } = {}): MapOverlay[] {
  const { color } = useTheme();
  const boxesText = JSON.stringify(boxes);
  return useMemo(() => {
    const data = featureCollection(
      (JSON.parse(boxesText) as Bounds[]).map((box) => polygonFeature(cornersOf(box))),
    );
    const shade = {
      type: 'fill',
      paint: { 'fill-color': color.accent, 'fill-opacity': shaded ? 0.1 : 0 },
    } as const;
    return [
      { id: 'offline-areas', data, layers: [shade, ...casedLine(color, { 'line-color': color.accent }, 2)] },
    ];
  }, [boxesText, color, shaded]);
}
