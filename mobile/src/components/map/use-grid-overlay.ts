import { utmGridLines, visibleBounds } from '@bringsel/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useMapPreferences } from '../../lib/maps/map-preferences';
import { useTheme } from '../../theme';
import { featureCollection, lineFeature } from './geojson';
import type { MapOverlay } from './types';
import type { CameraStore } from './use-camera';

/** The grid reaches beyond the screen, so that it is already there during a pan. */
const MARGIN = { top: -400, right: -400, bottom: -400, left: -400 };

export function useGridOverlay(camera: CameraStore, wanted: boolean): MapOverlay | null {
  const { color } = useTheme();
  const shown = useMapPreferences(({ showsGrid }) => showsGrid && wanted);
  const viewport = useStore(camera, ({ settled }) => (shown ? settled : null));
  return useMemo(() => {
    if (!viewport) return null;
    const lines = utmGridLines(visibleBounds(viewport, MARGIN), viewport.zoom);
    return {
      id: 'utm-grid',
      data: featureCollection(lines.map(({ path, label }) => lineFeature(path, { label }))),
      layers: [
        { type: 'line', paint: { 'line-color': color.accent, 'line-width': 1, 'line-opacity': 0.55 } },
        {
          type: 'symbol',
          layout: {
            'text-field': ['get', 'label'],
            'text-size': 11,
            'symbol-placement': 'line',
            'symbol-spacing': 300,
          },
          paint: { 'text-color': color.accent, 'text-halo-color': color.card, 'text-halo-width': 1.5 },
        },
      ],
    };
  }, [viewport, color]);
}
