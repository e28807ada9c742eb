const DEGREE_M = (6_371_008.8 * Math.PI) / 180;

function planeAt(origin) {
  const eastDegreeM = DEGREE_M * Math.cos((origin.lat * Math.PI) / 180);
  return {
    x: ({ lon }) => (lon - origin.lon) * eastDegreeM,
    y: ({ lat }) => (lat - origin.lat) * DEGREE_M,
    toLatLon: (east, north) => ({ lat: origin.lat + north / DEGREE_M, lon: origin.lon + east / eastDegreeM }),
  };
}

const ground = planeAt({ lat: 49.487, lon: 8.466 });
export const MORNING = Date.UTC(2026, 4, 9, 8);

/** The point so many metres east and north of the ground's centre. */
export const pointAt = (east, north, fields = {}) => ({
  ...ground.toLatLon(east, north),
  ele: null,
  t: null,
  acc: null,
  ...fields,
});

/** A segment through `[east, north]` corners. With `startAt`, it is walked at one metre a second. */
export function lineThrough(corners, startAt = null) {
  let goneM = 0;
  return corners.map(([east, north], index) => {
    const [lastEast, lastNorth] = corners[index - 1] ?? [east, north];
    goneM += Math.hypot(east - lastEast, north - lastNorth);
    return pointAt(east, north, { t: startAt && startAt + Math.round(goneM) * 1000 });
  });
}

/** Tries every leg. */
export function bruteForceDistanceM(point, segments) {
  const plane = planeAt(segments[0][0]);
  const distances = segments.flatMap((segment) =>
    segment.map((from, index) => {
      const to = segment[index + 1] ?? from;
      const [x, y] = [plane.x(point) - plane.x(from), plane.y(point) - plane.y(from)];
      const [east, north] = [plane.x(to) - plane.x(from), plane.y(to) - plane.y(from)];
      const beside = x * east + y * north > 0 && (x - east) * east + (y - north) * north < 0;
      return beside ? Math.abs(x * north - y * east) / Math.hypot(east, north) : Math.hypot(x, y);
    }),
  );
  return Math.min(...distances);
}
