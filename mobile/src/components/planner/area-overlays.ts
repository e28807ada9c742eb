import { labelPointOf, type LatLon, type Pattern } from '@bringsel/core';
import { useMemo } from 'react';
import { useTheme, type Colors, type Tone } from '../../theme';
import { casedLine, featureCollection, labelLayer, linesFeature, pointFeature, polygonFeature } from '../map';
import type { MapOverlay } from '../map';
import { patternLines } from './pattern-lines';

export type DrawnArea = {
  /** Comes back as `hit.properties.id` when the area is pressed. */
  id: string;
  name: string;
  polygon: readonly LatLon[];
  pattern?: Pattern | null;
  tone?: Tone;
  selected?: boolean;
};

/** A name of more than two lines would cover its area. */
const shortened = (name: string) => name.replace(/^(.{30}).{3,}$/u, '$1…');

/** Three overlays: `id` for the outlines, `id-patterns` and `id-names`. */
export function areaOverlays(
  areas: readonly DrawnArea[],
  color: Colors,
  id = 'areas',
): [outlines: MapOverlay, patterns: MapOverlay, names: MapOverlay] {
  const outlines = areas.map(({ id, name, polygon, tone = 'accent', selected = false }) =>
    polygonFeature(polygon, { id, name, selected, color: color[tone] }),
  );
  const patterns = areas.flatMap(({ id, polygon, pattern, tone = 'accent' }) => {
    const lines = pattern && patternLines(polygon, pattern)?.lines;
    return lines ? linesFeature(lines, { id, color: color[tone] }) : [];
  });
  const names = areas.map(({ name, polygon }) =>
    pointFeature(labelPointOf(polygon), { label: shortened(name) }),
  );
  return [
    {
      id,
      data: featureCollection(outlines),
      pressable: true,
      layers: [
        {
          type: 'fill',
          paint: {
            'fill-color': ['get', 'color'],
            'fill-opacity': ['case', ['get', 'selected'], 0.16, 0.06],
          },
        },
        ...casedLine(
          color,
          { 'line-color': ['get', 'color'], 'line-width': ['case', ['get', 'selected'], 3.5, 2] },
          2,
        ),
      ],
    },
    {
      id: `${id}-patterns`,
      data: featureCollection(patterns),
      layers: [
        {
          type: 'line',
          paint: {
            'line-color': ['get', 'color'],
            'line-width': ['interpolate', ['linear'], ['zoom'], 11, 0.3, 14, 0.9, 17, 2],
          },
        },
      ],
    },
    { id: `${id}-names`, data: featureCollection(names), layers: [labelLayer(color)] },
  ];
}

/** Search areas with their patterns and names. Memoize `areas`. */
export function useAreaOverlays(areas: readonly DrawnArea[], id?: string) {
  const { color } = useTheme();
  return useMemo(() => areaOverlays(areas, color, id), [areas, color, id]);
}
