import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as LibreMap, setWorkerUrl, type MapMouseEvent, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { toLngLat } from '../geojson';
import { MAX_MAP_ZOOM } from '../overlay-layers';
import type { CanvasProps } from '../types';
import { useLatest } from '../use-latest';
import { BrowserMarker, toLatLon } from './marker';
import { createPainter, type Painter } from './painter';

setWorkerUrl('/map-assets/maplibre-gl-worker.mjs');

export default function BrowserCanvas({ ref, ...props }: CanvasProps) {
  const { baseStyle, overlays, markers, interactive, label } = props;
  const container = useRef<HTMLDivElement>(null);
  const latest = useLatest(props);
  const [{ map, painter }, setOpened] = useState<{ map?: LibreMap; painter?: Painter }>({});

  useEffect(() => {
    const { initialCamera } = latest.current;
    const map = new LibreMap({
      container: container.current!,
      ...initialCamera,
      center: toLngLat(initialCamera.center),
      interactive,
      maxZoom: MAX_MAP_ZOOM,
      maxPitch: 0,
      attributionControl: false,
    });
    const painter = createPainter(map);
    const reportMove = (settled: boolean) => (event: { originalEvent?: unknown }) =>
      latest.current.onMove(
        { center: toLatLon(map.getCenter()), zoom: map.getZoom(), bearing: map.getBearing() },
        { byUser: !!event.originalEvent, settled },
      );
    const isOnCanvas = ({ originalEvent }: MapMouseEvent) => originalEvent.target === map.getCanvas();
    map.on('move', reportMove(false));
    map.on('moveend', reportMove(true));
    map.on('click', (event) => {
      if (isOnCanvas(event)) latest.current.onPress(toLatLon(event.lngLat), painter.hitAt(event.point));
    });
    map.on('contextmenu', (event) => {
      if (isOnCanvas(event)) latest.current.onLongPress(toLatLon(event.lngLat));
    });
    setOpened({ map, painter });
    return () => {
      painter.stop();
      map.remove();
    };
  }, [interactive, latest]);

  useImperativeHandle(ref, () => ({
    moveTo: (to, duration) => void map?.easeTo({ ...to, center: toLngLat(to.center), duration }),
    async snapshot() {
      await painter!.finished();
      // The browser clears the drawing buffer after each frame, so it is read right after a fresh one.
      map!.redraw();
      return map!.getCanvas().toDataURL('image/png');
    },
  }));

  useEffect(() => void (map && latest.current.onReady()), [map, latest]);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  useEffect(() => painter?.setBase(baseStyle as StyleSpecification), [painter, baseStyle]);
  useEffect(() => painter?.setOverlays(overlays), [painter, overlays]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0 }}>
      {map && markers.map((marker) => <BrowserMarker key={marker.id} map={map} {...marker} />)}
    </div>
  );
}
