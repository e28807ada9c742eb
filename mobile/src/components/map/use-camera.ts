import { boundsOf, cameraAround, cameraToFit, visibleBounds, visibleCenter } from '@bringsel/core';
import type { Bounds, LatLon, MapCamera, MapInsets, Viewport } from '@bringsel/core';
import { clamp, isEqual, pick } from 'es-toolkit';
import { useEffect, useState, type RefObject } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useMapPreferences, WORLD_VIEW } from '../../lib/maps/map-preferences';
import { motionMs, space } from '../../theme';
import { MAX_MAP_ZOOM } from './overlay-layers';
import type { CanvasHandle, MapExtent, MapViewpoint, MapViewState } from './types';
import { useLatest } from './use-latest';

const CLOSEST_FIT_ZOOM = 17;

/** `live` changes on every frame of a move, so only small parts subscribe to it. */
export type CameraStore = StoreApi<{ live: Viewport; settled: Viewport }>;
export type CameraControl = ReturnType<typeof createControl>;

type Goal = { bounds: Bounds; closestZoom?: number } | MapCamera;

type Options = {
  frame: { width: number; height: number };
  insets: MapInsets;
  controls: boolean;
  showsCenter?: boolean;
  view?: MapViewpoint | null;
  fit?: MapExtent | null;
  /** Where the base map has detail. */
  home?: Bounds;
  onViewChange?(view: MapViewState): void;
};

const toBounds = (extent: MapExtent) =>
  typeof extent[0] === 'number' ? (extent as Bounds) : boundsOf([extent as LatLon[]]);

function goalOf({ view, fit }: Options): Goal | null {
  if (view) return { center: { lat: view.center.lat, lon: view.center.lon }, zoom: view.zoom, bearing: 0 };
  const bounds = fit && toBounds(fit);
  return bounds ? { bounds } : null;
}

/** Before the user has looked anywhere, the detailed map fills the window, so that its edges stay out of sight. */
function usualGoal({ home, frame, insets }: Options): Goal {
  const { lastView } = useMapPreferences.getState();
  if (!home || !isEqual(lastView, WORLD_VIEW)) return { ...lastView, bearing: 0 };
  const across = cameraToFit(home, frame.width, Infinity);
  const down = cameraToFit(home, Infinity, frame.height + insets.top - insets.bottom);
  return { ...across, zoom: Math.min(Math.max(across.zoom, down.zoom), CLOSEST_FIT_ZOOM) };
}

function cameraFor(goal: Goal, { frame, insets: covered, controls, showsCenter }: Options): MapCamera {
  if (!('bounds' in goal)) return cameraAround(goal, covered);
  // What is fitted keeps clear of the buttons and the scale bar.
  const insets = controls
    ? {
        ...covered,
        right: covered.right + space.xl,
        bottom: covered.bottom + (showsCenter ? space.xxl : space.gutter),
      }
    : covered;
  const width = frame.width - insets.left - insets.right;
  const height = frame.height - insets.top - insets.bottom;
  const margin = 2 * Math.min(space.xxl, width / 8, height / 8);
  const fitted = cameraToFit(goal.bounds, width - margin, height - margin);
  return cameraAround(
    { ...fitted, zoom: Math.min(fitted.zoom, goal.closestZoom ?? CLOSEST_FIT_ZOOM) },
    insets,
  );
}

function createControl(canvas: RefObject<CanvasHandle | null>, options: RefObject<Options>) {
  // The goal outlives its move, so that it stays in view while the window and the panels find their size.
  let goal: Goal | null = goalOf(options.current) ?? usualGoal(options.current);
  let ready = false;
  let movedByUser = false;
  let followsProps = true;
  const first = { ...cameraFor(goal, options.current), ...options.current.frame };
  const store: CameraStore = createStore(() => ({ live: first, settled: first }));

  function pursue(next: Goal | null, durationMs: number) {
    goal = next;
    if (ready && goal) canvas.current?.moveTo(cameraFor(goal, options.current), durationMs);
  }

  /** Where the camera is, or is heading. */
  function current(given = options.current): MapCamera {
    return goal ? cameraFor(goal, given) : pick(store.getState().live, ['center', 'zoom', 'bearing']);
  }

  function change(changes: Partial<MapCamera>) {
    const from = current();
    const {
      center = visibleCenter(from, options.current.insets),
      zoom = from.zoom,
      bearing = from.bearing,
    } = changes;
    followsProps = false;
    pursue({ center, zoom: clamp(zoom, 0, MAX_MAP_ZOOM), bearing }, motionMs.slow);
  }

  /** For the map's own buttons, whose moves count as the user's. */
  function changeByUser(changes: Partial<MapCamera>) {
    movedByUser = true;
    change(changes);
  }

  /** From now on the camera stays where it is, whatever panels and props do. */
  function release() {
    goal = null;
    followsProps = false;
  }

  const viewpointOf = (camera: MapCamera) => ({
    center: visibleCenter(camera, options.current.insets),
    zoom: camera.zoom,
  });
  const remember = () => void useMapPreferences.setState({ lastView: viewpointOf(current()) });

  function settle(camera: MapCamera) {
    const { frame, insets, onViewChange } = options.current;
    const [live, byUser] = [{ ...camera, ...frame }, movedByUser];
    movedByUser = false;
    store.setState({ live, settled: live });
    if (byUser) remember();
    onViewChange?.({
      ...viewpointOf(camera),
      bearing: camera.bearing,
      bounds: visibleBounds(live, insets),
      byUser,
    });
  }

  /** After a change of the props, the window or the panels. */
  function refresh() {
    pursue(followsProps ? (goalOf(options.current) ?? usualGoal(options.current)) : goal, 0);
    if (options.current.frame.height > 0) settle(current());
  }

  return {
    store,
    current,
    release,
    change,
    changeByUser,
    zoomBy: (levels: number) => changeByUser({ zoom: current().zoom + levels }),
    fit(extent: MapExtent, closestZoom?: number) {
      const bounds = toBounds(extent);
      if (!bounds) return;
      followsProps = false;
      pursue({ bounds, closestZoom }, motionMs.slow);
    },
    refresh,
    remember,
    onReady() {
      ready = true;
      refresh();
    },
    onMove(camera: MapCamera, { byUser, settled }: { byUser: boolean; settled: boolean }) {
      if (byUser) release();
      movedByUser ||= byUser;
      if (settled) settle(camera);
      else store.setState({ live: { ...camera, ...options.current.frame } });
    },
  };
}

export function useCamera(canvas: RefObject<CanvasHandle | null>, options: Options) {
  const latest = useLatest(options);
  const [control] = useState(() => createControl(canvas, latest));
  const wish = JSON.stringify([goalOf(options), options.home, options.frame, options.insets]);
  useEffect(() => control.refresh(), [control, wish]);
  return control;
}
