import type { Pixel } from '@bringsel/core';
import { isEqual } from 'es-toolkit';
import type { AddLayerObject, GeoJSONSource, Map as LibreMap, StyleSpecification } from 'maplibre-gl';
import { reportFault } from '../../../lib/crash-reports';
import { layersOf, sourceIdOf } from '../overlay-layers';
import type { MapHit, MapOverlay } from '../types';

const HIT_RADIUS = 8;
const POSITIONS_PER_TASK = 40_000;

export type Painter = ReturnType<typeof createPainter>;

/** Keeps a map in step with the wanted base style and overlays, and touches only what changed. */
export function createPainter(map: LibreMap) {
  const drawn = new Map<string, MapOverlay>();
  const failedSources = new Set<string>();
  let wanted: readonly MapOverlay[] = [];
  let styleLoaded = false;
  let rest: ReturnType<typeof setTimeout> | undefined;

  const removeLayers = (overlay: MapOverlay) => layersOf(overlay).forEach(({ id }) => map.removeLayer(id));

  function draw(overlay: MapOverlay, before: MapOverlay | undefined) {
    const sourceId = sourceIdOf(overlay.id);
    if (!before) map.addSource(sourceId, { type: 'geojson', data: overlay.data });
    else if (before.data !== overlay.data) void map.getSource<GeoJSONSource>(sourceId)!.setData(overlay.data);
    if (!isEqual(before?.layers, overlay.layers)) {
      if (before) removeLayers(before);
      for (const layer of layersOf(overlay)) map.addLayer(layer as AddLayerObject);
    }
    drawn.set(overlay.id, overlay);
  }

  function restack() {
    const order = wanted.flatMap(layersOf).flatMap(({ id }) => (map.getLayer(id) ? id : []));
    const current = map.getLayersOrder().slice(-order.length);
    const firstMisplaced = order.findIndex((id, index) => id !== current[index]);
    if (firstMisplaced >= 0) for (const id of order.slice(firstMisplaced)) map.moveLayer(id);
  }

  function update() {
    clearTimeout(rest);
    rest = undefined;
    if (!styleLoaded) return;
    const wantedIds = new Set(wanted.map(({ id }) => id));
    for (const overlay of drawn.values()) {
      if (wantedIds.has(overlay.id)) continue;
      removeLayers(overlay);
      map.removeSource(sourceIdOf(overlay.id));
      drawn.delete(overlay.id);
    }
    // Handing data to MapLibre's worker blocks the page, so many long tracks go over in portions.
    let sent = 0;
    for (const overlay of wanted) {
      const before = drawn.get(overlay.id);
      if (before?.data !== overlay.data) {
        if (sent >= POSITIONS_PER_TASK) {
          rest = setTimeout(update);
          break;
        }
        sent += countPositions(overlay.data);
      }
      draw(overlay, before);
    }
    restack();
  }

  map.on('style.load', () => {
    styleLoaded = true;
    update();
  });

  // MapLibre drops its style with the context, and loads it again, overlays included, once that is back.
  map.on('webglcontextlost', () => (styleLoaded = false));
  map.on('error', (event) => {
    // A tile that does not come is everyday life out of reception.
    if ('tile' in event && 'sourceId' in event) failedSources.add(String(event.sourceId));
    else reportFault(event.error);
  });

  return {
    retryFailedTiles() {
      for (const id of failedSources) if (map.getSource(id)) map.refreshTiles(id);
      failedSources.clear();
    },
    setBase(style: StyleSpecification) {
      styleLoaded = false;
      drawn.clear();
      map.setStyle(style, { diff: false, validate: false });
    },
    setOverlays(overlays: readonly MapOverlay[]) {
      wanted = overlays;
      update();
    },
    hitAt({ x, y }: Pixel): MapHit | null {
      const pressable = [...drawn.values()].filter((overlay) => overlay.pressable);
      const [top] = map.queryRenderedFeatures(
        [
          [x - HIT_RADIUS, y - HIT_RADIUS],
          [x + HIT_RADIUS, y + HIT_RADIUS],
        ],
        { layers: pressable.flatMap(layersOf).map(({ id }) => id) },
      );
      const overlay = pressable.find(({ id }) => sourceIdOf(id) === top?.source);
      return top && overlay ? { overlayId: overlay.id, properties: top.properties } : null;
    },
    async finished() {
      do {
        map.triggerRepaint();
        await map.once('idle');
      } while (rest || !styleLoaded);
    },
    stop() {
      styleLoaded = false;
      clearTimeout(rest);
    },
  };
}

function countPositions(data: MapOverlay['data']): number {
  if (data.type === 'FeatureCollection')
    return data.features.reduce((sum, part) => sum + countPositions(part), 0);
  if (data.type === 'Feature') return countPositions(data.geometry);
  if (data.type === 'MultiLineString') return data.coordinates.reduce((sum, line) => sum + line.length, 0);
  return data.type === 'LineString' ? data.coordinates.length : 1;
}
