import 'maplibre-gl/dist/maplibre-gl.css';
import { MAP_SOURCES_PATH, type MapCamera } from '@bringsel/core';
import { attempt } from 'es-toolkit';
import {
  addProtocol,
  Map as LibreMap,
  setWorkerUrl,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useIsLive, useSession } from '../../../lib/session/hooks';
import { toLngLat } from '../geojson';
import { MAX_MAP_ZOOM } from '../overlay-layers';
import type { CanvasProps } from '../types';
import { useLatest } from '../use-latest';
import { readArchiveTile } from './archive-protocol';
import { BrowserMarker, toLatLon } from './marker';
import { createPainter, type Painter } from './painter';

export { prewarm } from 'maplibre-gl';

setWorkerUrl('/map-assets/maplibre-gl-worker.mjs');
addProtocol('archive', readArchiveTile);

/** Throws in a browser without WebGL. */
function openMap(
  container: HTMLElement,
  camera: MapCamera,
  interactive: boolean,
  serverUrl: string,
  token: string,
) {
  return new LibreMap({
    container,
    ...camera,
    center: toLngLat(camera.center),
    interactive,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    // Fading labels would keep a live map repainting after every position.
    fadeDuration: 0,
    attributionControl: false,
    transformRequest: (url) => ({
      url,
      headers: url.startsWith(serverUrl + MAP_SOURCES_PATH) ? { authorization: `Bearer ${token}` } : {},
    }),
  });
}

export default function BrowserCanvas({ ref, ...props }: CanvasProps) {
  const { baseStyle, overlays, markers, interactive, label } = props;
  const { serverUrl, token } = useSession();
  const connected = useIsLive();
  const container = useRef<HTMLDivElement>(null);
  const latest = useLatest(props);
  const [{ map, painter }, setOpened] = useState<{ map?: LibreMap; painter?: Painter }>({});

  useEffect(() => {
    const [, map] = attempt(() =>
      openMap(container.current!, latest.current.initialCamera, interactive, serverUrl, token),
    );
    if (!map) return latest.current.onFailure();
    const painter = createPainter(map);
    const reportMove = (settled: boolean) => (event: { originalEvent?: unknown }) =>
      latest.current.onMove(
        { center: toLatLon(map.getCenter()), zoom: map.getZoom(), bearing: map.getBearing() },
        { byUser: !!event.originalEvent, settled },
      );
    const isOnCanvas = ({ originalEvent }: MapMouseEvent) => originalEvent.target === map.getCanvas();
    map.on('move', reportMove(false));
    map.on('wheel', reportMove(false));
    map.on('dblclick', (event) => isOnCanvas(event) || event.preventDefault());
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
  }, [interactive, latest, serverUrl, token]);

  useImperativeHandle(ref, () => ({
    moveTo: (to, duration) => void map?.easeTo({ ...to, center: toLngLat(to.center), duration }),
    async snapshot() {
      await painter?.finished();
      // The browser clears the drawing buffer after each frame, so it is read right after a fresh one.
      map?.redraw();
      return map?.getCanvas().toDataURL('image/png');
    },
  }));

  useEffect(() => void (map && latest.current.onReady()), [map, latest]);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', label), [map, label]);
  useEffect(() => painter?.setBase(baseStyle as StyleSpecification), [painter, baseStyle]);
  useEffect(() => void (connected && painter?.retryFailedTiles()), [painter, connected]);
  useEffect(() => painter?.setOverlays(overlays), [painter, overlays]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      {map &&
        markers.map((marker, index) => <BrowserMarker key={marker.id} map={map} order={index} {...marker} />)}
    </div>
  );
}
