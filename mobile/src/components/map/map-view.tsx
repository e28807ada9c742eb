import { positionAtPixel, Refusal, type LatLon, type Pixel } from '@bringsel/core';
import { compact } from 'es-toolkit';
import { use, useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useBaseMap } from '../../lib/maps/use-base-map';
import { size, space, themedStyles } from '../../theme';
import { Column, Inline, Notice } from '../ui';
import { DragSurface } from './drag-surface';
import { GapHint, useGap } from './gap-hint';
import { LayersSheet } from './layers-sheet';
import MapCanvas from './map-canvas';
import { MapControls } from './map-controls';
import { MapInsetsContext } from './map-insets';
import { CenterCoordinate, Credit, creditInView, Crosshair, ScaleBar } from './map-margin';
import { MarkerGrips } from './marker-grips';
import type * as Map from './types';
import { useCamera } from './use-camera';
import { useGridOverlay } from './use-grid-overlay';
import { useLatest } from './use-latest';

const NONE = [] as const;
/** On a lower map, buttons at its foot would cover its centre. */
const ROOM_FOR_FOOT = 200;

export type MapViewProps = {
  ref?: Ref<Map.MapHandle>;
  /** The accessible name. */
  label?: string;
  /**
   * The camera follows `view`, or else `fit`, until the user touches the map or the handle moves it.
   * With neither, it opens where the user last looked.
   */
  view?: Map.MapViewpoint | null;
  fit?: Map.MapExtent | null;
  /** Drawn in this order, the last on top. */
  overlays?: readonly Map.MapOverlay[];
  markers?: readonly Map.MapMarker[];
  /** False makes a picture that lets touches through. */
  interactive?: boolean;
  /** Compass, my position, zoom and the choice of base map. On wherever the map is interactive. */
  controls?: boolean;
  /** A crosshair, and its coordinate with Copy. */
  showsCenter?: boolean;
  /** A plan's own base map. Empty for the user's choice. */
  sourceId?: string;
  onSourceChange?(sourceId: string): void;
  onPress?(at: LatLon, hit: Map.MapHit | null): void;
  /** A right click in a browser. */
  onLongPress?(at: LatLon): void;
  /** While this is set, a drag draws instead of panning. */
  onDraw?(from: LatLon, to: LatLon, phase: Map.DragPhase): void;
  /** After each move has ended. */
  onViewChange?(view: Map.MapViewState): void;
  /** It fills its parent unless this gives it a height. */
  style?: StyleProp<ViewStyle>;
  /** Floats in the upper left corner, like a legend. */
  children?: ReactNode;
};

export function MapView({
  ref,
  overlays = NONE,
  markers = NONE,
  interactive = true,
  ...props
}: MapViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = use(MapInsetsContext);
  const canvas = useRef<Map.CanvasHandle>(null);
  const onOpened = useRef(() => {});
  const [opened] = useState(() => new Promise<void>((resolve) => (onOpened.current = resolve)));
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { controls = interactive } = props;
  const room = frame.height - insets.top - insets.bottom;
  const base = useBaseMap(props.sourceId);
  const camera = useCamera(canvas, { ...props, frame, insets, controls, home: base.home });
  const sheets = useLatest(base.sheets);
  const gap = useGap(base.sheets, camera.store, insets);
  const [broken, setBroken] = useState(false);
  const [showsLayers, setShowsLayers] = useState(false);
  const [position, setPosition] = useState<Map.MapOverlay | null>(null);
  const grid = useGridOverlay(camera.store, interactive);
  const allOverlays = useMemo(() => compact([grid, ...overlays, position]), [grid, overlays, position]);
  const positionAt = (pixel: Pixel) => positionAtPixel(camera.store.getState().live, pixel);

  useImperativeHandle(ref, () => ({
    flyTo: (center, zoom) => camera.change({ center, zoom }),
    fit: camera.fit,
    async snapshot() {
      await opened;
      const uri = await canvas.current?.snapshot();
      if (!uri) throw new Refusal('map_not_drawn', 'This device cannot draw the map.');
      return { uri, credit: creditInView(sheets.current, camera.store.getState().settled) };
    },
  }));

  const mendGap = () => (gap === 'tooFarOut' ? camera.zoomBy(2) : setShowsLayers(true));

  function press(at: LatLon, hit: Map.MapHit | null) {
    camera.release();
    props.onPress?.(at, hit);
  }

  return (
    <View
      style={[
        styles.map,
        !StyleSheet.flatten(props.style)?.height && styles.filling,
        !interactive && styles.picture,
        props.style,
      ]}
      // A screen that is hidden behind another reports no size, and keeps its camera.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setFrame({ width: layout.width, height: layout.height })
      }
    >
      {frame.height > 0 && base.style && !broken && (
        <MapCanvas
          ref={canvas}
          label={props.label ?? t('maps.map')}
          baseStyle={base.style}
          initialCamera={camera.current({ ...props, frame, insets, controls })}
          interactive={interactive}
          overlays={allOverlays}
          markers={markers}
          onReady={() => {
            camera.onReady();
            onOpened.current();
          }}
          onFailure={() => {
            setBroken(true);
            onOpened.current();
          }}
          onMove={camera.onMove}
          onPress={press}
          onLongPress={(at) => props.onLongPress?.(at)}
        />
      )}
      {props.onDraw && (
        <DragSurface
          style={styles.drawing}
          onTap={(pixel) => press(positionAt(pixel), null)}
          onDrag={(from, by, phase) => {
            camera.release();
            props.onDraw?.(positionAt(from), positionAt({ x: from.x + by.x, y: from.y + by.y }), phase);
          }}
        />
      )}
      <MarkerGrips markers={markers} camera={camera.store} />
      <View style={[styles.uncovered, insets]}>
        {props.showsCenter && <Crosshair camera={camera.store} insets={insets} markers={markers} />}
        <Column gap="sm" style={[styles.foot, !interactive && styles.tightFoot]}>
          {props.showsCenter && room > ROOM_FOR_FOOT && (
            <CenterCoordinate camera={camera.store} insets={insets} />
          )}
          <Inline align="flex-end" justify="space-between" style={styles.seeThrough}>
            <ScaleBar camera={camera.store} />
            {gap && base.style ? (
              <GapHint gap={gap} onPress={controls && room > ROOM_FOR_FOOT ? mendGap : undefined} />
            ) : (
              <Credit sheets={base.sheets} camera={camera.store} />
            )}
          </Inline>
        </Column>
        <Inline align="flex-start" style={styles.head}>
          <Column gap="sm" grow align="flex-start" style={styles.seeThrough}>
            {(broken || !!base.error) && (
              <Notice
                tone="caution"
                text={t('errors.map_not_drawn')}
                action={{
                  label: t('common.retry'),
                  onPress: () => (broken ? setBroken(false) : base.retry()),
                }}
              />
            )}
            {props.children}
          </Column>
          {controls && (
            <MapControls
              camera={camera}
              room={room}
              lift={frame.width > size.dialog + 2 * size.control ? insets.top : 0}
              onLayers={() => setShowsLayers(true)}
              onPosition={setPosition}
            />
          )}
        </Inline>
      </View>
      {showsLayers && (
        <LayersSheet
          sourceId={props.sourceId}
          onSourceChange={props.onSourceChange}
          onFindDetail={gap === 'outside' && base.home ? () => camera.fit(base.home!) : undefined}
          onLeave={camera.remember}
          onClose={() => setShowsLayers(false)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  map: { overflow: 'hidden', backgroundColor: color.tint },
  filling: { flex: 1 },
  picture: { pointerEvents: 'none' },
  drawing: { position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none' },
  uncovered: { position: 'absolute', pointerEvents: 'box-none' },
  seeThrough: { pointerEvents: 'box-none' },
  head: { padding: space.md, pointerEvents: 'box-none' },
  foot: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    left: space.md,
    pointerEvents: 'box-none',
  },
  tightFoot: { right: space.sm, bottom: space.sm, left: space.sm },
}));
