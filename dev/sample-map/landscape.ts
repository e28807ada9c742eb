import type { Bounds } from '@bringsel/core';
import { range } from 'es-toolkit';
import type { Feature, Geometry } from 'geojson';
import { onGround, PLACE_SPOTS, WAY_LINES } from './ground';
import { buildHouses, isInVillage, rectangle, ROADS, STREETS, VILLAGES } from './settlements';
import { blob, chance, curve, meander, spots, type Spot } from './shapes';
import { BROOKS, elevationAt, HILLS, REACH_M, STREAM, traceContours } from './terrain';

function lngLat([east, north]: Spot): [number, number] {
  const within = (value: number, reach: number) => Math.max(-reach, Math.min(reach, value));
  const { lat, lon } = onGround(within(east, REACH_M.east), within(north, REACH_M.north));
  return [lon, lat];
}

export const SAMPLE_BBOX: Bounds = [...lngLat([-Infinity, -Infinity]), ...lngLat([Infinity, Infinity])];

const feature = (geometry: Geometry, kind: string, more = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties: { kind, ...more },
});
const point = (at: Spot, kind: string, more = {}) =>
  feature({ type: 'Point', coordinates: lngLat(at) }, kind, more);
const line = (path: Spot[], kind: string, more = {}) =>
  feature({ type: 'LineString', coordinates: path.map(lngLat) }, kind, more);
const area = (ring: Spot[], kind: string) =>
  feature({ type: 'Polygon', coordinates: [ring.map(lngLat)] }, kind);
const way = (path: Spot[], detail: string, name?: string) =>
  line(path, 'path', { kind_detail: detail, ...(name && { name }) });

const FOREST_EDGE = spots(
  '150,-390 330,-250 480,20 640,260 760,560 740,820 1050,900 1330,1050 1250,1420 800,1520 380,1330 -50,1400 -600,1480 -1150,1380 -1420,980 -1380,520 -1480,120 -1250,-220 -820,-330 -560,-470 -200,-440',
);

const NAMED_WAYS: Record<keyof typeof WAY_LINES, [detail: string, name?: string]> = {
  forestRoad: ['track', 'Alte Poststraße'],
  millTrack: ['track', 'Mühlweg'],
  quarryTrack: ['track', 'Steinbruchweg'],
  ridgePath: ['path', 'Kammpfad'],
  lookoutPath: ['path', 'Turmsteig'],
  pondPath: ['path', 'Weiherpfad'],
  badgerPath: ['path', 'Dachspfad'],
  boundaryTrack: ['track', 'Grenzweg'],
  farmTrack: ['track', 'Hofweg'],
  villageLane: ['lane', 'Waldstraße'],
  fieldTrack: ['track', 'Feldweg'],
};

const LESSER_WAYS = {
  track: [
    '-40,260 -250,330 -520,400 -720,380',
    '190,720 430,860 700,1080 1050,1150 1100,1950',
    '430,300 470,560 430,860',
    '-10,1150 330,1130 700,1080',
    '-860,-200 -640,-330 -380,-370 -130,-250',
  ],
  path: [
    '-800,950 -660,1090 -520,1240',
    '-1130,560 -960,600 -790,640',
    '-470,140 -590,-40 -620,-200 -640,-330',
    '110,-210 260,-90 220,110',
    '-430,690 -330,900 -120,850',
    '-940,30 -1200,-20 -1560,-380',
  ],
};

/** A patchwork of strips on a warped grid, with tracks between the blocks. */
function drawFields() {
  const corner = (u: number, v: number): Spot => [
    440 * u + 95 * v + 130 * Math.sin(v * 0.55 + u * 0.2),
    340 * v - 70 * u + 120 * Math.sin(u * 0.6 + 1),
  ];
  const edge = (u: number, v: number, du: number, dv: number) =>
    range(5).map((step) => corner(u + (du * step) / 4, v + (dv * step) / 4));
  const isOpenCountry = (spot: Spot) =>
    Math.hypot((spot[0] + 100) / 1_500, (spot[1] - 350) / 1_300) > 1 &&
    !isInVillage(spot) &&
    Math.abs(spot[0]) < REACH_M.east &&
    Math.abs(spot[1]) < REACH_M.north;
  const [plots, tracks]: [Feature[], Feature[]] = [[], []];
  for (const u of range(-15, 15)) {
    for (const v of range(-15, 15)) {
      const count = 2 + Math.floor(4 * chance(u, v));
      for (const strip of range(count)) {
        const [x, y, width, height] =
          chance(v, u) < 0.5 ? [u + strip / count, v, 1 / count, 1] : [u, v + strip / count, 1, 1 / count];
        const ring = [
          edge(x, y, width, 0),
          edge(x + width, y, 0, height),
          edge(x + width, y + height, -width, 0),
          edge(x, y + height, 0, -height),
        ];
        const luck = chance(x + 0.3, y);
        plots.push(area(ring.flat(), luck < 0.66 ? 'farmland' : luck < 0.95 ? 'meadow' : 'orchard'));
      }
      const sides = [
        v % 2 === 0 && edge(u, v, 1, 0),
        chance(u + 0.5, Math.floor(v / 2)) < 0.55 && edge(u, v, 0, 1),
      ];
      for (const side of sides) if (side && side.every(isOpenCountry)) tracks.push(way(side, 'track'));
    }
  }
  return { plots, tracks };
}

/** The sample ground in the layers of the Protomaps schema. */
export function drawLandscape(): Record<string, Feature[]> {
  const { carPark, hut, pond, clearing, quarry, farm, careHome, sportsField, villageSquare } = PLACE_SPOTS;
  const { plots, tracks } = drawFields();
  const lanes = [...ROADS, ...STREETS].map((road) => road.line);
  const beside = ([east, north]: Spot, right: number, up: number): Spot => [east + right, north + up];
  return {
    earth: [area(rectangle([0, 0], 2 * REACH_M.east, 2 * REACH_M.north, 0), 'earth')],
    landuse: [
      ...plots,
      ...VILLAGES.map(({ at, radiusM }) => area(blob(at, radiusM, radiusM, 0.06), 'residential')),
      area(meander(curve(FOREST_EDGE, { closed: true }), 14), 'forest'),
      ...HILLS.slice(2).map(({ at, reachM }) => area(blob(at, reachM * 1.15, reachM * 0.85), 'forest')),
      ...spots('1900,300 2300,-1400 -4300,2900 4400,-1500 -700,-1750 1900,3200 -4300,-2200').map((at) =>
        area(blob(at, 330, 210), 'wood'),
      ),
      area(blob(clearing, 120, 80), 'heath'),
      area(blob([330, 980], 130, 70), 'scrub'),
      area(blob([-1190, 100], 100, 70), 'scrub'),
      area(blob(beside(pond, -110, 130), 75, 100), 'wetland'),
      area(blob(beside(quarry, 30, 15), 135, 115, 0.1), 'quarry'),
      area(rectangle(farm, 120, 95, 0.2), 'farmyard'),
      area(rectangle(sportsField, 100, 64, -0.15), 'pitch'),
    ],
    contour: traceContours().map(({ ele, line: path }) => line(path, 'contour', { ele })),
    water: [
      line(STREAM, 'river', { name: 'Erlenbach' }),
      ...BROOKS.map((brook) => line(brook, 'stream')),
      area(blob(pond, 100, 85), 'water'),
      area(blob([2500, -2100], 300, 170), 'water'),
      point(pond, 'water', { name: 'Mühlweiher' }),
      point([2500, -2100], 'water', { name: 'Erlensee' }),
    ],
    roads: [
      ...tracks,
      ...Object.entries(LESSER_WAYS).flatMap(([detail, paths]) =>
        paths.map((path) => way(curve(spots(path)), detail)),
      ),
      ...Object.entries(WAY_LINES).map(([key, path]) => {
        const [detail, name] = NAMED_WAYS[key as keyof typeof WAY_LINES];
        return detail === 'lane' ? line(path, 'minor_road', { name }) : way(path, detail, name);
      }),
      line(curve([farm, [-920, -1000], [-1000, -1250]]), 'minor_road'),
      ...STREETS.map((street) => line(street.line, 'minor_road', { name: street.name })),
      ...ROADS.map((road) => line(road.line, 'major_road', { kind_detail: road.detail, name: road.name })),
    ],
    buildings: [
      ...buildHouses([...lanes, WAY_LINES.villageLane, WAY_LINES.fieldTrack.slice(0, 14)]),
      rectangle(beside(hut, 22, 4), 12, 8, 0.4),
      rectangle(beside(careHome, 8, 0), 44, 18, 1.3),
      rectangle(beside(farm, -30, 10), 42, 16, 1.8),
      rectangle(beside(farm, 30, 18), 30, 13, 0.2),
      rectangle(beside(farm, 30, -20), 18, 12, 0.2),
    ].map((ring) => area(ring, 'building')),
    places: VILLAGES.map(({ at, name }) => point(at, 'locality', { kind_detail: 'village', name })),
    pois: [
      ...HILLS.map(({ at, name }) => point(at, 'peak', { name, elevation: Math.round(elevationAt(at)) })),
      point([260, 560], 'forest', { name: 'Eichwald' }),
      point(carPark, 'parking', { name: 'Waldparkplatz' }),
      point(beside(hut, 22, 4), 'shelter', { name: 'Jägerhütte' }),
      point(beside(quarry, 30, 15), 'quarry', { name: 'Alter Steinbruch' }),
      point(farm, 'farm', { name: 'Birkenhof' }),
      point(careHome, 'social_facility', { name: 'Haus Lindenblick' }),
      point(sportsField, 'sports_centre', { name: 'Sportplatz' }),
      point(beside(villageSquare, 35, -45), 'place_of_worship', { name: 'St. Martin' }),
    ],
  };
}
