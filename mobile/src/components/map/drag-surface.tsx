import type { Pixel } from '@bringsel/core';
import { useRef } from 'react';
import { View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import type { DragPhase } from './types';

const TAP_SLOP = 6;

type Props = {
  style: StyleProp<ViewStyle>;
  /** `from` is where in this view the touch began, `by` how far it has moved. */
  onDrag(from: Pixel, by: Pixel, phase: DragPhase): void;
  onTap(at: Pixel): void;
};

/** Lies over the map and keeps a touch to itself, so that the map does not pan. */
export function DragSurface({ style, onDrag, onTap }: Props) {
  const touch = useRef({ from: { x: 0, y: 0 }, pageX: 0, pageY: 0, moved: false });
  const travelOf = ({ nativeEvent }: GestureResponderEvent) => ({
    x: nativeEvent.pageX - touch.current.pageX,
    y: nativeEvent.pageY - touch.current.pageY,
  });

  function finish(event: GestureResponderEvent) {
    if (touch.current.moved) onDrag(touch.current.from, travelOf(event), 'end');
  }

  return (
    <View
      style={style}
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { locationX, locationY, pageX, pageY } }) => {
        touch.current = { from: { x: locationX, y: locationY }, pageX, pageY, moved: false };
      }}
      onResponderMove={(event) => {
        const by = travelOf(event);
        if (!touch.current.moved && Math.hypot(by.x, by.y) < TAP_SLOP) return;
        onDrag(touch.current.from, by, touch.current.moved ? 'move' : 'start');
        touch.current.moved = true;
      }}
      onResponderRelease={(event) => (touch.current.moved ? finish(event) : onTap(touch.current.from))}
      onResponderTerminate={finish}
    />
  );
}
