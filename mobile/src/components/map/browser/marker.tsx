import { wrapLongitude, type LatLon } from '@bringsel/core';
import { Marker, type LngLat, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useMemo, useRef, type KeyboardEvent } from 'react';
import { createPortal } from 'react-dom';
import { toLngLat } from '../geojson';
import type { DragPhase, MapMarker } from '../types';
import { useLatest } from '../use-latest';

const ARROW_STEPS: Record<string, [number, number]> = {
  ArrowLeft: [-8, 0],
  ArrowRight: [8, 0],
  ArrowUp: [0, -8],
  ArrowDown: [0, 8],
};

export const toLatLon = ({ lat, lng }: LngLat): LatLon => ({ lat, lon: wrapLongitude(lng) });

export function BrowserMarker({ map, order, ...props }: MapMarker & { map: LibreMap; order: number }) {
  const { at, anchor, label, view, onPress, onDrag } = props;
  const latest = useLatest(props);
  const dragging = useRef(false);
  const isControl = !!(onPress ?? onDrag);

  const marker = useMemo(() => {
    const made = new Marker({ element: document.createElement('div'), anchor });
    const report = (phase: DragPhase) => () => {
      dragging.current = phase !== 'end';
      const to = toLatLon(made.getLngLat());
      // A move that the owner does not accept springs back.
      if (phase === 'end') made.setLngLat(toLngLat(latest.current.at));
      latest.current.onDrag?.(to, phase);
    };
    made.on('dragstart', report('start'));
    made.on('drag', report('move'));
    made.on('dragend', report('end'));
    return made;
  }, [anchor, latest]);

  useEffect(() => {
    if (dragging.current) return;
    marker.setLngLat([at.lon, at.lat]).setDraggable(!!onDrag);
    Object.assign(marker.getElement().style, { pointerEvents: isControl ? 'auto' : 'none', zIndex: order });
  }, [marker, at.lat, at.lon, onDrag, isControl, order]);

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [marker, map]);

  function onKeyDown(event: KeyboardEvent) {
    const step = ARROW_STEPS[event.key];
    if (event.key === 'Enter' || event.key === ' ') onPress?.();
    if (!step || !onDrag) return;
    // Otherwise the map would pan as well.
    event.stopPropagation();
    const { x, y } = map.project(toLngLat(at));
    const to = toLatLon(map.unproject([x + step[0], y + step[1]]));
    for (const phase of ['start', 'move', 'end'] as const) onDrag(to, phase);
  }

  return createPortal(
    <div
      role={isControl ? 'button' : 'img'}
      aria-label={label}
      tabIndex={isControl ? 0 : undefined}
      onClick={() => onPress?.()}
      onKeyDownCapture={onKeyDown}
      style={{ display: 'flex', cursor: onDrag ? 'move' : 'pointer' }}
    >
      {view}
    </div>,
    marker.getElement(),
  );
}
