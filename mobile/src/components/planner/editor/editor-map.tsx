import {
  haversineM,
  outlineOf,
  snapToDrawing,
  withShape,
  type LatLon,
  type PlacedShape,
} from '@bringsel/core';
import { useMemo, useState } from 'react';
import { feelTap } from '../../../lib/haptics';
import { useTheme } from '../../../theme';
import { casedLine, featureCollection, lineFeature, MapView, polygonFeature } from '../../map';
import type { DragPhase, MapHit, MapOverlay, MapViewProps, MapViewState } from '../../map';
import { pressedShape, useDrawingOnMap } from '../drawing-overlays';
import { attempt } from './attempt';
import type { Editor } from './use-editor';
import { snapReachM, useGrips } from './use-grips';

function useSketchOverlay(sketch: PlacedShape | null): MapOverlay {
  const { color } = useTheme();
  const data = useMemo(() => {
    const corners = sketch ? outlineOf(sketch) : [];
    const encloses = sketch?.kind === 'areas' && corners.length > 2;
    return featureCollection([encloses ? polygonFeature(corners) : lineFeature(corners)]);
  }, [sketch]);
  return {
    id: 'sketch',
    data,
    layers: [
      {
        type: 'fill',
        filter: ['==', ['geometry-type'], 'Polygon'],
        paint: { 'fill-color': color.accent, 'fill-opacity': 0.16 },
      },
      ...casedLine(color, { 'line-color': color.accent }, 2.5),
    ],
  };
}

type Props = MapViewProps & { editor: Editor; seen: MapViewState | null; selects: boolean };

/** The map under the editor. A drag renders only this part, and reaches the drawing when it ends. */
export function EditorMap({ editor, seen, selects, overlays = [], markers = [], ...map }: Props) {
  const { activity, sketch } = editor;
  const grips = useGrips(editor, seen);
  const [newCircle, setNewCircle] = useState<PlacedShape | null>(null);
  const adds = activity.is === 'sketching' || activity.is === 'placing';
  const drawsCircle = activity.is === 'placing' && activity.kind === 'circles';
  const maySelect = selects && !adds && activity.is !== 'patterning';

  const moving = drawsCircle ? newCircle : !sketch && grips.dragged;
  const drawn = useDrawingOnMap(moving ? withShape(editor.drawing, moving) : editor.drawing, {
    selected: editor.selected,
    onSelect: maySelect ? editor.select : undefined,
  });
  const sketchOverlay = useSketchOverlay(sketch && (grips.dragged ?? sketch));

  function add(at: LatLon) {
    feelTap();
    attempt(() =>
      editor.addAt(sketch || drawsCircle ? snapToDrawing(at, editor.drawing, snapReachM(seen)) : at),
    );
  }

  function press(at: LatLon, hit: MapHit | null) {
    if (adds) add(at);
    else if (maySelect) editor.select(pressedShape(hit));
  }

  function drawCircle(center: LatLon, rim: LatLon, phase: DragPhase) {
    const circle = editor.circleAt(center, Math.round(haversineM(center, rim)));
    setNewCircle(phase === 'end' ? null : circle);
    if (phase === 'end') attempt(() => editor.put(circle));
  }

  return (
    <MapView
      {...map}
      showsCenter={adds || activity.is === 'browsing'}
      overlays={[...overlays, ...drawn.overlays, sketchOverlay]}
      markers={[...markers, ...drawn.markers, ...grips.markers]}
      onPress={press}
      onLongPress={maySelect ? add : undefined}
      onDraw={drawsCircle ? drawCircle : undefined}
    />
  );
}
