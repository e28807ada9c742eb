import { expect, test } from 'vitest';
import { bearingDeg, boundsOf, localPlane, trackDistanceM } from '.';

const at = (lat, acc = null) => ({ lat, lon: 8, ele: null, t: null, acc });

test('sums haversine steps and steps over points worse than 50 m', () => {
  expect(trackDistanceM([[at(49, 50), at(55, 51), at(49.01)]])).toBeCloseTo(1111.95, 1);
});

test('a pause adds no distance', () => {
  expect(trackDistanceM([[at(49), at(49.01)], [at(50)], []])).toBeCloseTo(1111.95, 1);
});

test('bearings run clockwise from north', () => {
  expect(bearingDeg({ lat: 0, lon: 0 }, { lat: 0, lon: -1 })).toBeCloseTo(270);
});

test('bounds and the plane stay whole across the date line', () => {
  const west = { lat: 0, lon: 179.5 };
  const east = { lat: 0, lon: -179.5 };
  expect(boundsOf([[west, east]])).toEqual([179.5, 0, 180.5, 0]);
  const plane = localPlane(west);
  expect(plane.x(east)).toBeCloseTo(111_319.5, 0);
  expect(plane.toLatLon(plane.x(east), 0).lon).toBeCloseTo(-179.5);
});
