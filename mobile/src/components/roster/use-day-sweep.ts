import { clamp } from 'es-toolkit';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { space } from '../../theme';
import { showError } from '../ui';

type Grid = { days: string[]; blanksBefore: number; rowHeight: number };

/** Dragging over a month's grid picks the run of days from where the finger came down to where it lifts. */
export function useDaySweep({ days, blanksBefore, rowHeight }: Grid, onPick: (days: string[]) => unknown) {
  const [swept, setSwept] = useState<string[]>([]);
  const drag = useRef({ width: 1, anchor: 0, active: false }).current;

  function indexAt({ x, y }: { x: number; y: number }) {
    const column = clamp(Math.floor((x / drag.width) * 7), 0, 6);
    return clamp(Math.floor(y / rowHeight) * 7 + column - blanksBefore, 0, days.length - 1);
  }

  function runTo(point: { x: number; y: number }) {
    const index = indexAt(point);
    return days.slice(Math.min(drag.anchor, index), Math.max(drag.anchor, index) + 1);
  }

  async function finish(run: string[] | false) {
    try {
      if (run) await onPick(run);
    } catch (error) {
      showError(error);
    }
    setSwept([]);
    // A browser ends a drag with a click on the day where it began.
    setTimeout(() => (drag.active = false));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(space.sm)
    .onBegin((point) => void (drag.anchor = indexAt(point)))
    .onStart(() => void (drag.active = true))
    .onUpdate((point) => {
      const run = runTo(point);
      setSwept((shown) => (shown.join() === run.join() ? shown : run));
    })
    .onEnd((point, completed) => void finish(completed && runTo(point)));

  return {
    gesture,
    swept,
    isDragging: () => drag.active,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => void (drag.width = nativeEvent.layout.width),
  };
}
