import { range } from 'es-toolkit';
import { curve, distanceTo, meander, spots, type Spot } from './shapes';

export const REACH_M = { east: 5_200, north: 4_000 };
const CELL_M = 40;
const CONTOUR_STEP_M = 10;

const VALLEY = spots(
  '-5200,2500 -3900,1900 -2800,1050 -1800,720 -1150,440 -700,250 -540,40 -400,-130 -250,-480 120,-800 600,-1000 1500,-1250 2500,-2100 3900,-2500 5200,-3300',
);
export const STREAM = meander(curve(VALLEY, { stepM: 12 }), 16);
export const BROOKS = [
  '-470,1050 -330,760 -330,420 -420,200 -540,40',
  '2500,1500 2050,600 1750,-300 1500,-1250',
  '-2700,-2300 -1700,-1650 -600,-1350 120,-800',
].map((line) => meander(curve(spots(line), { stepM: 12 }), 9));

export const HILLS = [
  { name: 'Eichberg', at: [-800, 960], heightM: 95, reachM: 620 },
  { name: 'Steinkopf', at: [1050, 1150], heightM: 80, reachM: 650 },
  { name: 'Hoher Stein', at: [-400, 2900], heightM: 150, reachM: 1_100 },
  { name: 'Buchenhöhe', at: [-3200, -600], heightM: 110, reachM: 950 },
  { name: 'Galgenberg', at: [300, -2700], heightM: 100, reachM: 900 },
  { name: 'Rabenkopf', at: [3800, 1900], heightM: 130, reachM: 1_100 },
] satisfies { at: Spot; [more: string]: unknown }[];

const valleyFloor = curve(VALLEY, { stepM: 90 });

export function elevationAt([east, north]: Spot) {
  let above =
    25 +
    7 * Math.sin(east / 310 + 1.7 * Math.sin(north / 420)) +
    6 * Math.sin(north / 270 + 1.4 * Math.cos(east / 530));
  for (const { at, heightM, reachM } of HILLS) {
    above += heightM * Math.exp(-((east - at[0]) ** 2 + (north - at[1]) ** 2) / reachM ** 2);
  }
  return 112 - east / 260 + above * (1 - Math.exp(-((distanceTo(valleyFloor, [east, north]) / 430) ** 2)));
}

/** Marching squares. Each piece keeps the higher ground on the same side, so pieces join end to start. */
export function traceContours(): { ele: number; line: Spot[] }[] {
  const columns = (2 * REACH_M.east) / CELL_M + 1;
  const rows = (2 * REACH_M.north) / CELL_M + 1;
  const spotOf = (node: number): Spot => [
    (node % columns) * CELL_M - REACH_M.east,
    Math.floor(node / columns) * CELL_M - REACH_M.north,
  ];
  const heights = range(columns * rows).map((node) => elevationAt(spotOf(node)));

  type Crossing = { ele: number; at: Spot; next?: Crossing; isStart: boolean };
  const crossings = new Map<string, Crossing>();
  function crossing(ele: number, low: number, high: number) {
    const key = `${ele} ${low} ${high}`;
    const share = (ele - heights[low]!) / (heights[high]! - heights[low]!);
    const [from, to] = [spotOf(low), spotOf(high)];
    const at: Spot = [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
    if (!crossings.has(key)) crossings.set(key, { ele, at, isStart: true });
    return crossings.get(key)!;
  }

  for (let node = 0; node < columns * (rows - 1); node++) {
    if (node % columns === columns - 1) continue;
    const corners = [node, node + 1, node + columns + 1, node + columns];
    const levels = corners.map((corner) => Math.floor(heights[corner]! / CONTOUR_STEP_M));
    for (let level = Math.min(...levels) + 1; level <= Math.max(...levels); level++) {
      const [entries, exits]: [Crossing[], Crossing[]] = [[], []];
      corners.forEach((from, side) => {
        const [to, ele] = [corners[(side + 1) % 4]!, level * CONTOUR_STEP_M];
        if (heights[from]! < ele && heights[to]! >= ele) entries.push(crossing(ele, from, to));
        if (heights[from]! >= ele && heights[to]! < ele) exits.push(crossing(ele, to, from));
      });
      entries.forEach((entry, index) => (entry.next = Object.assign(exits[index]!, { isStart: false })));
    }
  }

  const all = [...crossings.values()];
  return [...all.filter(({ isStart }) => isStart), ...all].flatMap((start) => {
    const line = [start.at];
    for (let step = start; step.next;) {
      const { next } = step;
      step.next = undefined;
      if (distanceTo([line.at(-1)!], next.at) > CELL_M / 2 || !next.next) line.push(next.at);
      step = next;
    }
    return line.length > 5 ? { ele: start.ele, line: curve(line, { stepM: 20 }) } : [];
  });
}
