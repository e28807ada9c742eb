import type { LatLon, TrackRole } from '@bringsel/core';
import type { LineLayerSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { useTheme, type Colors } from '../../theme';
import { featureCollection, linesFeature, pointFeature } from './geojson';
import type { MapOverlay, OverlayLayer } from './types';

export const TRACK_WIDTH = 3.5;

/** Dashes count in line widths, before the round caps add one. */
export const TRACK_LOOKS: Record<TrackRole, { tone: keyof Colors; dashes?: number[] }> = {
  runner: { tone: 'accent', dashes: [1.6, 2] },
  dog: { tone: 'signal' },
  handler: { tone: 'ink' },
  drone: { tone: 'violet', dashes: [0.01, 1.8] },
};

type Lines = readonly (readonly LatLon[])[];
type LinePaint = NonNullable<LineLayerSpecification['paint']>;

export type DrawnTrack = {
  id: string;
  role: TrackRole;
  /** Converted and sent to the map again only when it is another array. */
  segments: Lines;
  /** Marks the start with a ring and the finish with a dot. */
  ends?: boolean;
  faded?: boolean;
  pressable?: boolean;
};

/** A line on a casing that sets it off from any base map. Its colour may be an expression over a property. */
export function casedLine(color: Colors, paint: LinePaint, width = TRACK_WIDTH): OverlayLayer[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  const casing = {
    'line-color': color.card,
    'line-width': width + 3,
    'line-opacity': paint['line-opacity'] ?? 0.9,
  };
  return [
    { type: 'line', layout, paint: casing },
    { type: 'line', layout, paint: { 'line-width': width, ...paint } },
  ];
}

/** Writes each feature's `property` on the map. */
export const labelLayer = (color: Colors, property = 'label'): OverlayLayer => ({
  type: 'symbol',
  layout: { 'text-field': ['get', property], 'text-size': 13 },
  paint: { 'text-color': color.ink, 'text-halo-color': color.card, 'text-halo-width': 2 },
});

const shapes = new WeakMap<Lines, FeatureCollection>();

function shapeOf(segments: Lines) {
  if (!shapes.has(segments)) {
    const walked = segments.filter((segment) => segment.length > 0);
    const ends = walked[0]
      ? [
          pointFeature(walked[0][0]!, { end: 'start' }),
          pointFeature(walked.at(-1)!.at(-1)!, { end: 'finish' }),
        ]
      : [];
    shapes.set(segments, featureCollection([linesFeature(walked), ...ends]));
  }
  return shapes.get(segments)!;
}

export function trackOverlay(
  { id, role, segments, ends, faded, pressable }: DrawnTrack,
  color: Colors,
): MapOverlay {
  const { tone, dashes } = TRACK_LOOKS[role];
  const layers = casedLine(color, {
    'line-color': color[tone],
    ...(dashes && { 'line-dasharray': dashes }),
    ...(faded && { 'line-opacity': 0.35 }),
  });
  if (ends) {
    layers.push({
      type: 'circle',
      filter: ['has', 'end'],
      paint: {
        'circle-radius': ['match', ['get', 'end'], 'start', 4, 6],
        'circle-color': ['match', ['get', 'end'], 'start', color.card, color[tone]],
        'circle-stroke-color': ['match', ['get', 'end'], 'start', color[tone], color.card],
        'circle-stroke-width': 2.5,
      },
    });
  }
  return { id, data: shapeOf(segments), layers, pressable };
}

/** One overlay for each track, under the track's id. */
export function useTrackOverlays(tracks: readonly DrawnTrack[]) {
  const { color } = useTheme();
  return useMemo(() => tracks.map((track) => trackOverlay(track, color)), [tracks, color]);
}
