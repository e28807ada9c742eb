import type { Bounds, LatLon } from '@bringsel/core';
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';

export const toLngLat = ({ lat, lon }: LatLon): [number, number] => [lon, lat];

/** Longitudes continue across the date line, or the line would run around the world. */
function positionsOf(line: readonly LatLon[]) {
  const start = line[0]?.lon ?? 0;
  return line.map(({ lat, lon }) => [lon - 360 * Math.round((lon - start) / 360), lat]);
}

const feature = (geometry: Geometry, properties: GeoJsonProperties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

export const pointFeature = (at: LatLon, properties?: GeoJsonProperties) =>
  feature({ type: 'Point', coordinates: toLngLat(at) }, properties);

export const linesFeature = (lines: readonly (readonly LatLon[])[], properties?: GeoJsonProperties) =>
  feature(
    { type: 'MultiLineString', coordinates: lines.filter((line) => line.length > 1).map(positionsOf) },
    properties,
  );

export const lineFeature = (line: readonly LatLon[], properties?: GeoJsonProperties) =>
  linesFeature([line], properties);

/** Closes the ring itself. */
export const polygonFeature = (ring: readonly LatLon[], properties?: GeoJsonProperties) =>
  feature({ type: 'Polygon', coordinates: [positionsOf([...ring, ...ring.slice(0, 1)])] }, properties);

export const cornersOf = ([west, south, east, north]: Bounds): LatLon[] => [
  { lat: north, lon: west },
  { lat: north, lon: east },
  { lat: south, lon: east },
  { lat: south, lon: west },
];

export const featureCollection = (features: Feature[]): FeatureCollection => ({
  type: 'FeatureCollection',
  features,
});
