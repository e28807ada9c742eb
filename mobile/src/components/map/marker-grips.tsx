import { pixelOfPosition, positionAtPixel, type Viewport } from '@bringsel/core';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { size } from '../../theme';
import { DragSurface } from './drag-surface';
import type { MapMarker } from './types';
import type { CameraStore } from './use-camera';

/**
 * MapLibre's own dragging on phones starts only after a long press. These unseen grips lie over the
 * draggable markers and follow the finger at once.
 */
export function MarkerGrips({ markers, camera }: { markers: readonly MapMarker[]; camera: CameraStore }) {
  const viewport = useStore(camera, ({ settled }) => settled);
  return markers.map((marker) => marker.onDrag && <Grip key={marker.id} {...marker} viewport={viewport} />);
}

function Grip({ at, viewport, onDrag, onPress }: MapMarker & { viewport: Viewport }) {
  const pixel = pixelOfPosition(viewport, at);
  const start = useRef(pixel);
  return (
    <DragSurface
      style={[styles.grip, { left: pixel.x - size.touch / 2, top: pixel.y - size.touch / 2 }]}
      onTap={() => onPress?.()}
      onDrag={(_from, by, phase) => {
        if (phase === 'start') start.current = pixel;
        onDrag?.(positionAtPixel(viewport, { x: start.current.x + by.x, y: start.current.y + by.y }), phase);
      }}
    />
  );
}

const styles = StyleSheet.create({ grip: { position: 'absolute', width: size.touch, height: size.touch } });
