import {
  hasCorners,
  numberedAreaName,
  outlineOf,
  patternOf,
  putShape,
  removeShape,
  shapeAt,
  spliceCorners,
} from '@bringsel/core';
import type { CorneredShape, Drawing, LatLon, PlacedShape, ShapeKey, ShapeKind } from '@bringsel/core';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from './use-history';

const FIRST_RADIUS_M = 100;

/** What the user is doing. A sketch joins the drawing only once it is finished. */
export type Activity =
  | { is: 'browsing' }
  | { is: 'sketching'; sketch: CorneredShape }
  | { is: 'placing'; kind: 'circles' | 'points' }
  | { is: 'editing'; key: ShapeKey; corner: number | null }
  | { is: 'patterning'; key: ShapeKey };

const BROWSING: Activity = { is: 'browsing' };

const editing = ({ kind, index }: ShapeKey, corner: number | null = null): Activity => ({
  is: 'editing',
  key: { kind, index },
  corner,
});

export type Editor = ReturnType<typeof useEditor>;

/** The steps of drawing, with undo. A step that is not allowed throws a `Refusal` and changes nothing. */
export function useEditor(drawing: Drawing, onChange: (drawing: Drawing) => void, first = BROWSING) {
  const { t } = useTranslation();
  const [wanted, setActivity] = useState(first);
  const selected = 'key' in wanted ? shapeAt(drawing, wanted.key) : null;
  // Another device may have deleted the selected shape.
  const activity = 'key' in wanted && !selected ? BROWSING : wanted;
  const sketch = activity.is === 'sketching' ? activity.sketch : null;
  const corner = activity.is === 'editing' ? activity.corner : null;
  const sketchedCorners = sketch ? outlineOf(sketch).length : 0;

  // The pattern editor always shows a pattern, so undoing an area's first one also closes it.
  const lacksPattern =
    activity.is === 'patterning' && !patternOf(drawing, drawing.areas[activity.key.index]!);
  const history = useHistory(
    { drawing, activity: lacksPattern ? editing(activity.key) : activity },
    (state) => {
      if (!isEqual(state.drawing, drawing)) onChange(state.drawing);
      setActivity(state.activity);
    },
  );

  const circleAt = (center: LatLon, radiusM = FIRST_RADIUS_M): PlacedShape => ({
    kind: 'circles',
    index: drawing.circles.length,
    shape: { name: '', center, radiusM },
  });

  const put = (placed: PlacedShape, atCorner: number | null = null) =>
    history.step({ drawing: putShape(drawing, placed), activity: editing(placed, atCorner) });

  const redraw = (next: CorneredShape, group?: string) =>
    history.step({ drawing, activity: { is: 'sketching', sketch: next } }, group);

  return {
    drawing,
    activity,
    selected,
    sketch,
    sketchedCorners,
    corner,
    history,
    circleAt,
    put,
    redraw,

    /** Steps of the same `group`, such as the letters of a name, are undone together. */
    change(next: Drawing, group?: string) {
      if (!isEqual(next, drawing)) history.step({ drawing: next, activity }, group);
    },
    select: (key: ShapeKey | null, atCorner: number | null = null) =>
      setActivity(key ? editing(key, atCorner) : BROWSING),
    editPattern: (key: ShapeKey) => setActivity({ is: 'patterning', key }),
    remove: (placed: PlacedShape) =>
      history.step({ drawing: removeShape(drawing, placed), activity: BROWSING }),

    startTool(kind: ShapeKind) {
      if (kind === 'circles' || kind === 'points') return setActivity({ is: 'placing', kind });
      const index = drawing[kind].length;
      const empty: CorneredShape =
        kind === 'areas'
          ? { kind, index, shape: { name: numberedAreaName(drawing, t('planner.kinds.areas')), polygon: [] } }
          : { kind, index, shape: { name: '', path: [] } };
      setActivity({ is: 'sketching', sketch: empty });
    },

    /** A corner while sketching, a circle with that tool, and otherwise a point. */
    addAt({ lat, lon }: LatLon) {
      if (sketch) return redraw(spliceCorners(sketch, sketchedCorners, 0, { lat, lon }));
      if (activity.is === 'placing' && activity.kind === 'circles') return put(circleAt({ lat, lon }));
      put({ kind: 'points', index: drawing.points.length, shape: { lat, lon, label: '', icon: 'pin' } });
    },

    removeCorner() {
      if (selected && hasCorners(selected) && corner !== null) put(spliceCorners(selected, corner, 1));
    },

    /** One level back. Undo brings an abandoned sketch back. */
    leave() {
      if (sketchedCorners > 0) history.step({ drawing, activity: BROWSING });
      else setActivity(activity.is === 'patterning' ? editing(activity.key) : BROWSING);
    },
  };
}
