import { boundsOf, cameraAround, cameraToFit, visibleBounds, visibleCenter } from '@bringsel/core';
import type { Bounds, LatLon, MapCamera, MapInsets, Viewport } from '@bringsel/core';
import { clamp, pick } from 'es-toolkit';
import { useEffect, useState, type RefObject } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useMapPreferences } from '../../lib/maps/map-preferences';
import { motionMs, space } from '../../theme';
import { MAX_MAP_ZOOM } from './overlay-layers';
import type { CanvasHandle, MapExtent, MapViewpoint, MapViewState } from './types';
import { useLatest } from './use-latest';

const CLOSEST_FIT_ZOOM = 17;

/** `live` changes on every frame of a move, so only small parts subscribe to it. */
export type CameraStore = StoreApi<{ live: Viewport; settled: Viewport }>;
export type CameraControl = ReturnType<typeof createControl>;

type Goal = { bounds: Bounds } | MapCamera;

type Options = {
  frame: { width: number; height: number };
  insets: MapInsets;
  view?: MapViewpoint | null;
  fit?: MapExtent | null;
  onViewChange?(view: MapViewState): void;
};

const toBounds = (extent: MapExtent) =>
  typeof extent[0] === 'number' ? (extent as Bounds) : boundsOf([extent as LatLon[]]);

function goalOf({ view, fit }: Options): Goal | null {
  if (view) return { center: { lat: view.center.lat, lon: view.center.lon }, zoom: view.zoom, bearing: 0 };
  const bounds = fit && toBounds(fit);
  return bounds ? { bounds } : null;
}

function cameraFor(goal: Goal, { frame, insets }: Options): MapCamera {
  if (!('bounds' in goal)) return cameraAround(goal, insets);
  const width = frame.width - insets.left - insets.right;
  const height = frame.height - insets.top - insets.bottom;
  const margin = 2 * Math.min(space.xxl, width / 8, height / 8);
  const fitted = cameraToFit(goal.bounds, width - margin, height - margin);
  return cameraAround({ ...fitted, zoom: Math.min(fitted.zoom, CLOSEST_FIT_ZOOM) }, insets);
}

function createControl(canvas: RefObject<CanvasHandle | null>, options: RefObject<Options>) {
  // The goal outlives its move, so that it stays in view while the window and the panels find their size.
  let goal: Goal | null = goalOf(options.current) ?? { ...useMapPreferences.getState().lastView, bearing: 0 };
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

  /** From now on the camera stays where it is, whatever panels and props do. */
  function release() {
    goal = null;
    followsProps = false;
  }

  return {
    store,
    current,
    release,
    change,
    /** For the map's own buttons, whose moves count as the user's. */
    changeByUser(changes: Partial<MapCamera>) {
      movedByUser = true;
      change(changes);
    },
    fit(extent: MapExtent) {
      const bounds = toBounds(extent);
      if (!bounds) return;
      followsProps = false;
      pursue({ bounds }, motionMs.slow);
    },
    refresh: () => pursue((followsProps && goalOf(options.current)) || goal, 0),
    onReady() {
      ready = true;
      pursue(goal, 0);
    },
    onMove(camera: MapCamera, { byUser, settled }: { byUser: boolean; settled: boolean }) {
      const { frame, insets, onViewChange } = options.current;
      const live = { ...camera, ...frame };
      if (byUser) release();
      movedByUser ||= byUser;
      store.setState(settled ? { live, settled: live } : { live });
      if (!settled) return;
      const view = { center: visibleCenter(camera, insets), zoom: camera.zoom };
      if (movedByUser) useMapPreferences.setState({ lastView: view });
      onViewChange?.({
        ...view,
        bearing: camera.bearing,
        bounds: visibleBounds(live, insets),
        byUser: movedByUser,
      });
      movedByUser = false;
    },
  };
}

export function useCamera(canvas: RefObject<CanvasHandle | null>, options: Options) {
  const latest = useLatest(options);
  const [control] = useState(() => createControl(canvas, latest));
  const wish = JSON.stringify([goalOf(options), options.frame, options.insets]);
  useEffect(() => {
    const { frame } = latest.current;
    control.store.setState(({ live }) => ({ live: { ...live, ...frame }, settled: { ...live, ...frame } }));
    control.refresh();
  }, [control, latest, wish]);
  return control;
}
