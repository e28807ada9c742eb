import { circleOutline, patternOf, type Drawing, type ShapeKey, type ShapeKind } from '@bringsel/core';
import { useMemo } from 'react';
import { joinParts } from '../../lib/format';
import { useFormat } from '../../lib/use-format';
import { useTheme, type Colors } from '../../theme';
import { casedLine, featureCollection, labelLayer, lineFeature, pointFeature, polygonFeature } from '../map';
import { TRACK_LOOKS, type MapHit, type MapOverlay, type OverlayLayer } from '../map';
import { areaOverlays } from './area-overlays';
import { pointMarker } from './point-markers';

/** Each pin is a view that moves with the map, so a plan with more points shows them as dots. */
const MOST_PINS = 80;

export const shapeId = ({ kind, index }: ShapeKey) => `${kind}:${index}`;

export function pressedShape(hit: MapHit | null): ShapeKey | null {
  if (!hit?.overlayId.startsWith('plan-')) return null;
  const [kind, index] = String(hit.properties.id).split(':');
  return { kind: kind as ShapeKind, index: Number(index) };
}

/** Draws features that have a `dot` colour, with their `label` beneath. */
export function dotLayers(color: Colors): OverlayLayer[] {
  const label = labelLayer(color) as Extract<OverlayLayer, { type: 'symbol' }>;
  return [
    {
      type: 'circle',
      filter: ['has', 'dot'],
      paint: {
        'circle-radius': 5.5,
        'circle-color': ['get', 'dot'],
        'circle-stroke-color': color.card,
        'circle-stroke-width': 2,
      },
    },
    { ...label, layout: { ...label.layout, 'text-anchor': 'top', 'text-offset': [0, 0.7] } },
  ];
}

/** A whole plan for a `MapView`. The selected point gets no pin, since its grip takes that place. */
export function useDrawingOnMap(
  { areas, patterns, circles, lines, points }: Drawing,
  { selected, onSelect }: { selected?: ShapeKey | null; onSelect?(key: ShapeKey): void } = {},
) {
  const { color } = useTheme();
  const { distance } = useFormat();
  const selectedArea = selected?.kind === 'areas' ? selected.index : null;

  const ofAreas = useMemo(() => {
    const drawn = areas.map((area, index) => ({
      ...area,
      id: shapeId({ kind: 'areas', index }),
      pattern: patternOf({ patterns }, area),
      selected: index === selectedArea,
    }));
    return areaOverlays(drawn, color, 'plan-areas');
  }, [areas, patterns, selectedArea, color]);

  const ofCircles = useMemo((): MapOverlay => {
    const features = circles.flatMap(({ name, center, radiusM }, index) => {
      const id = shapeId({ kind: 'circles', index });
      const outline = circleOutline(center, radiusM);
      return [
        polygonFeature(outline, { id }),
        pointFeature(outline[0]!, { id, label: joinParts(name, distance(radiusM)) }),
      ];
    });
    const layers = [...casedLine(color, { 'line-color': color.caution }, 2), labelLayer(color)];
    return { id: 'plan-circles', data: featureCollection(features), layers, pressable: true };
  }, [circles, color, distance]);

  const ofLines = useMemo((): MapOverlay => {
    const { tone, dashes } = TRACK_LOOKS.runner;
    const features = lines.flatMap(({ name, path }, index) => {
      const id = shapeId({ kind: 'lines', index });
      return [lineFeature(path, { id }), pointFeature(path[0]!, { id, label: name, dot: color[tone] })];
    });
    const layers = [
      ...casedLine(color, { 'line-color': color[tone], 'line-dasharray': dashes }),
      ...dotLayers(color),
    ];
    return { id: 'plan-lines', data: featureCollection(features), layers, pressable: true };
  }, [lines, color]);

  const ofPoints = useMemo((): MapOverlay => {
    const features = (points.length > MOST_PINS ? points : []).map((point, index) =>
      pointFeature(point, { id: shapeId({ kind: 'points', index }), label: point.label, dot: color.ink }),
    );
    return {
      id: 'plan-points',
      data: featureCollection(features),
      layers: dotLayers(color),
      pressable: true,
    };
  }, [points, color]);

  const markers = (points.length > MOST_PINS ? [] : points).flatMap((point, index) => {
    const key = { kind: 'points', index } as const;
    if (selected && shapeId(selected) === shapeId(key)) return [];
    return { ...pointMarker(shapeId(key), point), onPress: onSelect && (() => onSelect(key)) };
  });

  const [outlines, lanes, names] = ofAreas;
  return { overlays: [outlines, lanes, ofCircles, ofLines, ofPoints, names], markers };
}
