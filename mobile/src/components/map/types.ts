import type { Bounds, LatLon, MapCamera } from '@bringsel/core';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { GeoJSON } from 'geojson';
import type { ReactElement, Ref } from 'react';

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'id' | 'source' | 'source-layer'> : never;

/** A MapLibre layer. The map fills in its id, its source and the font of its labels. */
export type OverlayLayer = WithoutSource<
  FillLayerSpecification | LineLayerSpecification | CircleLayerSpecification | SymbolLayerSpecification
>;

export type MapOverlay = {
  id: string;
  /** Sent to the map again only when it is another object, so memoize it. */
  data: GeoJSON;
  /** Compared by value, so they may be written inline. */
  layers: OverlayLayer[];
  /** A press on one of its features reaches the map's `onPress` as `hit`. */
  pressable?: boolean;
};

export type MapHit = { overlayId: string; properties: Record<string, unknown> };

export type DragPhase = 'start' | 'move' | 'end';

/** A view pinned to the map. Snapshots leave markers out. For hundreds of points, use an overlay. */
export type MapMarker = {
  id: string;
  at: LatLon;
  /** Its accessible name. */
  label: string;
  /** Usually a `MapPin` or a `MapGrip`. */
  view: ReactElement;
  anchor?: 'center' | 'bottom';
  onPress?(): void;
  /** Makes it draggable, also by arrow keys. Keep the marker and its id until `end`. */
  onDrag?(at: LatLon, phase: DragPhase): void;
};

export type MapViewpoint = { center: LatLon; zoom: number };

/** Centre and bounds are those of the part that no panel covers. */
export type MapViewState = MapViewpoint & { bearing: number; bounds: Bounds; byUser: boolean };

export type MapExtent = Bounds | readonly LatLon[];

export interface MapHandle {
  /** Keeps the zoom unless one is given. */
  flyTo(center: LatLon, zoom?: number): void;
  fit(extent: MapExtent, closestZoom?: number): void;
  /** Waits until all is drawn. `uri` is a data address; print `credit` beside the picture. */
  snapshot(): Promise<{ uri: string; credit: string }>;
}

/** What `MapView` asks of the phone's and the browser's MapLibre. */
export interface CanvasHandle {
  moveTo(camera: MapCamera, durationMs: number): void;
  snapshot(): Promise<string | undefined>;
}

export type CanvasProps = {
  ref: Ref<CanvasHandle>;
  label: string;
  baseStyle: StyleSpecification;
  initialCamera: MapCamera;
  interactive: boolean;
  overlays: readonly MapOverlay[];
  markers: readonly MapMarker[];
  onReady(): void;
  /** The device cannot draw a map at all. */
  onFailure(): void;
  onMove(camera: MapCamera, move: { byUser: boolean; settled: boolean }): void;
  onPress(at: LatLon, hit: MapHit | null): void;
  onLongPress(at: LatLon): void;
};
