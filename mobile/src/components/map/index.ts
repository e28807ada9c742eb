export * from './geojson';
export * from './map-layout';
export * from './map-pin';
export * from './map-view';
export * from './track-legend';
export * from './track-overlays';
export type * from './types';
