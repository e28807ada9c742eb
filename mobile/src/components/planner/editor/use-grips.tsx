import {
  gripsOf,
  metresPerPoint,
  snapToDrawing,
  wrapLongitude,
  type LatLon,
  type ShapeGrip,
} from '@bringsel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { size, space } from '../../../theme';
import { MapGrip, type MapMarker, type MapViewState } from '../../map';
import { pointMarker } from '../point-markers';
import { attempt } from './attempt';
import type { Editor } from './use-editor';

const idOf = ({ role, corner }: ShapeGrip) => `grip:${role}:${corner}`;

/** With half a window to spare on each side, so that grips are there when the map is panned. */
const isNear = ({ lat, lon }: LatLon, { center, bounds: [west, south, east, north] }: MapViewState) =>
  Math.abs(lat - center.lat) <= north - south && Math.abs(wrapLongitude(lon - center.lon)) <= east - west;

const metresIn = (points: number, view: MapViewState | null) =>
  view ? points * metresPerPoint(view.center.lat, view.zoom) : 0;

export const snapReachM = (view: MapViewState | null) => metresIn(space.md, view);

/** The markers by which the sketch or the selected shape is changed, and that shape in mid-drag. */
export function useGrips(editor: Editor, view: MapViewState | null) {
  const { t } = useTranslation();
  const [drag, setDrag] = useState<{ grip: ShapeGrip; at: LatLon } | null>(null);
  const { sketch, activity, corner } = editor;
  const placed = sketch ?? (activity.is === 'editing' ? editor.selected : null);
  if (!placed) {
    if (drag) setDrag(null);
    return { markers: [], dragged: null };
  }

  function drop(grip: ShapeGrip, at: LatLon) {
    const reachM = grip.corner === null ? 0 : snapReachM(view);
    const moved = grip.movedTo(snapToDrawing(at, editor.drawing, reachM, { ...placed!, from: grip.at }));
    if (sketch) editor.redraw(moved as typeof sketch);
    else editor.put(moved, grip.corner);
  }

  function press(grip: ShapeGrip) {
    if (!sketch) return grip.role === 'edge' ? drop(grip, grip.at) : editor.select(placed, grip.corner);
    const closes = sketch.kind === 'areas' && grip.corner === 0;
    if (closes || grip.corner === editor.sketchedCorners - 1) editor.put(sketch);
  }

  function isShown(grip: ShapeGrip) {
    if (drag && idOf(drag.grip) === idOf(grip)) return true;
    if ((drag || sketch) && grip.role !== 'corner') return false;
    return !view || isNear(grip.at, view);
  }

  const markers = gripsOf(placed, metresIn(size.touch, view), corner)
    .filter(isShown)
    .map((grip): MapMarker => ({
      label: t(`planner.grips.${grip.role}`, {
        number: (grip.corner ?? 0) + (grip.role === 'corner' ? 1 : 0),
      }),
      view: (
        <MapGrip minor={grip.role === 'edge'} selected={grip.role === 'corner' && grip.corner === corner} />
      ),
      ...(placed.kind === 'points' && pointMarker(idOf(grip), placed.shape, true)),
      id: idOf(grip),
      at: drag && idOf(drag.grip) === idOf(grip) ? drag.at : grip.at,
      onPress: () => attempt(() => press(grip)),
      onDrag(at, phase) {
        setDrag(phase === 'end' ? null : { grip, at });
        if (phase === 'end') attempt(() => drop(grip, at));
      },
    }));
  return { markers, dragged: drag && drag.grip.movedTo(drag.at) };
}
