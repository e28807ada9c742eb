import { wrapLongitude, type LatLon } from '@bringsel/core';
import { Camera, GeoJSONSource, Layer, Map, Marker } from '@maplibre/maplibre-react-native';
import type { CameraRef, LngLat, MapRef, ViewStateChangeEvent } from '@maplibre/maplibre-react-native';
import { delay, isEqual } from 'es-toolkit';
import { memo, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Keyboard, Platform, View, type NativeSyntheticEvent } from 'react-native';
import { TOP_OF_BASE_MAP } from '../../lib/maps/style';
import { toLngLat } from './geojson';
import { layersOf, MAX_MAP_ZOOM, sourceIdOf } from './overlay-layers';
import type { CanvasProps, MapOverlay } from './types';
import { useLatest } from './use-latest';

const HITBOX = { top: 12, right: 12, bottom: 12, left: 12 };
/** Without reception, the server's tiles never come and the map never counts as complete. */
const SNAPSHOT_PATIENCE_MS = 5_000;

const toLatLon = ([lon, lat]: LngLat): LatLon => ({ lat, lon: wrapLongitude(lon) });

// Android counts the app's own animations as interaction too.
const isByUser = ({
  userInteraction,
  animated,
}: Pick<ViewStateChangeEvent, 'userInteraction' | 'animated'>) =>
  userInteraction && !(Platform.OS === 'android' && animated);

export default function MapCanvas({ ref, baseStyle, interactive, overlays, markers, ...props }: CanvasProps) {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const onDrawn = useRef(() => {});
  const [drawn] = useState(() => new Promise<void>((resolve) => (onDrawn.current = resolve)));
  const [initial] = useState({ ...props.initialCamera, center: toLngLat(props.initialCamera.center) });
  const mapStyle = useMemo(() => JSON.stringify(baseStyle), [baseStyle]);
  const latest = useLatest(props);
  const onPress = useCallback<CanvasProps['onPress']>(
    (at, hit) => {
      // Unlike a scroll view, the map leaves the keyboard open, and iOS's number pads have no key to close them.
      Keyboard.dismiss();
      latest.current.onPress(at, hit);
    },
    [latest],
  );

  useImperativeHandle(ref, () => ({
    moveTo: (to, duration) => camera.current?.easeTo({ ...to, center: toLngLat(to.center), duration }),
    async snapshot() {
      await Promise.race([drawn, delay(SNAPSHOT_PATIENCE_MS)]);
      return map.current!.createStaticMapImage({ output: 'base64' });
    },
  }));

  const reportMove =
    (settled: boolean) =>
    ({ nativeEvent: { center, zoom, bearing, ...move } }: NativeSyntheticEvent<ViewStateChangeEvent>) =>
      props.onMove({ center: toLatLon(center), zoom, bearing }, { byUser: isByUser(move), settled });

  return (
    <Map
      ref={map}
      accessibilityLabel={props.label}
      mapStyle={mapStyle}
      // A surface view ignores rounded corners and lags behind in a scrolling page.
      androidView={interactive ? 'surface' : 'texture'}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      dragPan={interactive}
      touchZoom={interactive}
      touchRotate={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      onDidFinishLoadingStyle={props.onReady}
      onDidFinishRenderingMapFully={() => onDrawn.current()}
      onRegionIsChanging={reportMove(false)}
      onRegionDidChange={reportMove(true)}
      onPress={({ nativeEvent }) => onPress(toLatLon(nativeEvent.lngLat), null)}
      onLongPress={({ nativeEvent }) => props.onLongPress(toLatLon(nativeEvent.lngLat))}
    >
      <Camera ref={camera} initialViewState={initial} maxZoom={MAX_MAP_ZOOM} />
      {overlays.map((overlay, index) => (
        <Overlay
          key={overlay.id}
          {...overlay}
          above={(index > 0 && layersOf(overlays[index - 1]!).at(-1)?.id) || TOP_OF_BASE_MAP}
          onPress={onPress}
        />
      ))}
      {markers.map(({ id, at, anchor, label, view, onPress: press }) => (
        <Marker
          key={id}
          id={id}
          lngLat={toLngLat(at)}
          anchor={anchor}
          onPress={(event) => {
            event.stopPropagation();
            if (press) press();
            else onPress(at, null);
          }}
        >
          <View accessible aria-label={label} role={press ? 'button' : 'img'} onAccessibilityTap={press}>
            {view}
          </View>
        </Marker>
      ))}
    </Map>
  );
}

type OverlayProps = MapOverlay & Pick<CanvasProps, 'onPress'> & { above: string };

/** A native layer keeps a property that is no longer given, so other properties make it another layer. */
const keyOf = ({ id, paint, layout }: ReturnType<typeof layersOf>[number]) =>
  [id, ...Object.keys({ ...paint, ...layout })].join();

// The source turns its data into JSON on every render, so it renders only after a real change.
const Overlay = memo(
  function Overlay({ id, data, layers, pressable, above, onPress }: OverlayProps) {
    return (
      <GeoJSONSource
        id={sourceIdOf(id)}
        data={data}
        hitbox={HITBOX}
        onPress={
          pressable
            ? (event) => {
                event.stopPropagation();
                const { lngLat, features } = event.nativeEvent;
                onPress(toLatLon(lngLat), { overlayId: id, properties: features[0]?.properties ?? {} });
              }
            : undefined
        }
      >
        {layersOf({ id, layers }).map((layer, index, all) => (
          // Moving only the first layer would split the overlay, so all are added afresh.
          <Layer key={`${above} ${keyOf(layer)}`} {...layer} afterId={all[index - 1]?.id ?? above} />
        ))}
      </GeoJSONSource>
    );
  },
  ({ data: before, ...rest }, { data: after, ...next }) => before === after && isEqual(rest, next),
);
