import { range, uniq } from 'es-toolkit';
import { fromUtm, toUtm, utmZoneOf } from '../coordinates';
import type { Bounds, LatLon } from '../geo';
import { metresPerPoint } from './viewport';

const SPACINGS_M = [100, 1_000, 10_000, 100_000];
const NARROWEST_CELL_POINTS = 48;
const STEPS_PER_LINE = 60;

export type GridLine = { label: string; path: LatLon[] };

/** The finest UTM grid that is readable at this zoom. Each zone's lines end at its edge. */
export function utmGridLines([west, south, east, north]: Bounds, zoom: number): GridLine[] {
  const middle = (south + north) / 2;
  const spacing = SPACINGS_M.find((metres) => metres / metresPerPoint(middle, zoom) >= NARROWEST_CELL_POINTS);
  if (!spacing || middle < -80 || middle > 84) return [];

  const probes = range(25).flatMap((step) =>
    [south, middle, north].map((lat) => ({ lat, lon: west + ((east - west) * step) / 24 })),
  );
  const hemispheres = uniq([south < 0, north < 0]);
  return uniq(probes.map((at) => utmZoneOf(at))).flatMap((zone) =>
    hemispheres.flatMap((isSouth) => {
      const reach = (east - west) / 24;
      const inView = probes
        .filter((at) => utmZoneOf(at) === zone)
        .flatMap(({ lat, lon }) => [lon - reach, lon + reach].map((beside) => ({ lat, lon: beside })))
        .map(({ lat, lon }) => toUtm({ lat: isSouth ? Math.min(lat, -1e-9) : Math.max(lat, 0), lon }, zone));
      const spanOf = (axis: Axis) => {
        const values = inView.map((at) => at[axis]);
        return [Math.min(...values), Math.max(...values)] as const;
      };
      const linesOf = (axis: Axis, across: Axis, letter: string) => {
        const [[least, most], [from, to]] = [spanOf(axis), spanOf(across)];
        return range(Math.ceil(least / spacing), Math.floor(most / spacing) + 1).map((index) => ({
          label: `${index * spacing} ${letter}`,
          path: range(STEPS_PER_LINE + 1)
            .map((step) => ({
              [axis]: index * spacing,
              [across]: from + ((to - from) * step) / STEPS_PER_LINE,
            }))
            .map((grid) => fromUtm({ zone, south: isSouth, ...(grid as Record<Axis, number>) }))
            .filter((at) => utmZoneOf(at) === zone),
        }));
      };
      return [...linesOf('easting', 'northing', 'E'), ...linesOf('northing', 'easting', 'N')].filter(
        ({ path }) => path.length > 1,
      );
    }),
  );
}

type Axis = 'easting' | 'northing';
