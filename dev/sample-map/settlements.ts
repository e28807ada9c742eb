import { range } from 'es-toolkit';
import { chance, curve, distanceTo, spots, type Spot } from './shapes';

export const VILLAGES = [
  { name: 'Lindach', at: [950, -650], radiusM: 330 },
  { name: 'Erlenau', at: [-2500, 1350], radiusM: 260 },
  { name: 'Hasselbach', at: [3100, -150], radiusM: 380 },
  { name: 'Oberwiesen', at: [-2000, -2300], radiusM: 290 },
] satisfies { at: Spot; [more: string]: unknown }[];

export const ROADS = [
  {
    name: 'Talstraße',
    detail: 'secondary',
    line: '-5200,-3300 -3400,-2750 -2000,-2300 -1000,-1250 0,-1080 560,-820 950,-650 1500,-560 2200,-480 3100,-150 4100,100 5200,700',
  },
  {
    name: 'Erlenauer Straße',
    detail: 'tertiary',
    line: '-1000,-1250 -1500,-600 -1750,300 -2500,1350 -2900,2600 -2800,4000',
  },
  {
    name: 'Höhenstraße',
    detail: 'tertiary',
    line: '-2500,1350 -1300,1650 40,1500 1100,1950 2200,1500 2800,600 3100,-150 3300,-1600 2900,-4000',
  },
  { name: 'Mühlstraße', detail: 'tertiary', line: '950,-650 1010,-900 1200,-1500 1650,-2600 1500,-4000' },
].map((road) => ({ ...road, line: curve(spots(road.line)) }));

const STREET_NAMES = ['Kirchgasse', 'Lindenweg', 'Am Anger', 'Schulstraße', 'Gartenweg', 'Brunnengasse'];

/** In hundredths of the village's radius. */
const STREET_PLAN = [
  '0,0 -15,35 -20,85',
  '-45,22 -48,50 -17,52 15,55 40,52',
  '60,12 68,40 46,68',
  '-50,-22 -35,-55 14,-55 55,-35 60,12',
  '55,-35 80,-50 92,-40',
  '-35,-55 -45,-78',
];

export const STREETS = VILLAGES.flatMap(({ at, radiusM }, village) =>
  STREET_PLAN.map((plan, index) => {
    const [sin, cos] = [Math.sin(village * 0.25), Math.cos(village * 0.25)].map(
      (part) => (part * radiusM) / 100,
    ) as Spot;
    const line = spots(plan).map(([x, y]): Spot => [at[0] + x * cos - y * sin, at[1] + x * sin + y * cos]);
    return { name: STREET_NAMES[(index + village) % STREET_NAMES.length]!, line: curve(line) };
  }),
);

export function rectangle([east, north]: Spot, lengthM: number, widthM: number, angle: number): Spot[] {
  const [sin, cos] = [Math.sin(angle) / 2, Math.cos(angle) / 2];
  return spots('-1,-1 1,-1 1,1 -1,1 -1,-1').map(([x, y]) => [
    east + x * lengthM * cos - y * widthM * sin,
    north + x * lengthM * sin + y * widthM * cos,
  ]);
}

export const isInVillage = (spot: Spot, marginM = 0) =>
  VILLAGES.some(({ at, radiusM }) => distanceTo([at], spot) < radiusM + marginM);

/** Houses line both sides of every way through a village. */
export function buildHouses(ways: Spot[][]): Spot[][] {
  const pavement = ways.flat().filter((spot) => isInVillage(spot));
  const plots: Spot[] = [];
  return ways.flatMap((way) =>
    range(1, way.length).flatMap((index) => {
      const [[east, north], before] = [way[index]!, way[index - 1]!];
      const angle = Math.atan2(north - before[1], east - before[0]);
      return [-1, 1].flatMap((side) => {
        const luck = chance(east * side, north);
        const setBack = side * (16 + 5 * luck);
        const plot: Spot = [east - setBack * Math.sin(angle), north + setBack * Math.cos(angle)];
        if (
          luck < 0.12 ||
          !isInVillage(plot, -45) ||
          distanceTo(pavement, plot) < 15 ||
          distanceTo(plots, plot) < 20
        )
          return [];
        plots.push(plot);
        return [rectangle(plot, 10 + 8 * chance(north, east * side), 9 + 4 * luck, angle)];
      });
    }),
  );
}
