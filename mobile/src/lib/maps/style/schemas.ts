import type { FilterSpecification } from '@maplibre/maplibre-react-native';

/** Where a tile schema keeps one kind of thing. */
export type Selection = { 'source-layer': string; filter: FilterSpecification };

/** `values` lists what the property may be, separated by spaces. */
function select(
  layer: string,
  shape: 'Point' | 'LineString' | 'Polygon',
  where: Record<string, string> = {},
): Selection {
  const tests = Object.entries(where).map(([property, values]) => [
    'match',
    ['get', property],
    values.split(' '),
    true,
    false,
  ]);
  const filter = ['all', ['match', ['geometry-type'], [shape, `Multi${shape}`], true, false], ...tests];
  return { 'source-layer': layer, filter: filter as FilterSpecification };
}

const BUILT_UP =
  'residential commercial retail industrial railway school college university hospital farmyard';
const SPORT = 'pitch playground stadium cemetery';
const LANDMARKS =
  'parking shelter alpine_hut wilderness_hut camp_site campsite viewpoint cave_entrance spring quarry farm hospital social_facility fire_station police station railway school place_of_worship sports_centre castle ruins';

const landuse = (kind: string) => select('landuse', 'Polygon', { kind });
const roads = (kind: string, kind_detail?: string) =>
  select('roads', 'LineString', { kind, ...(kind_detail && { kind_detail }) });

const protomaps = {
  earth: select('earth', 'Polygon'),
  distantForest: select('landcover', 'Polygon', { kind: 'forest' }),
  field: landuse('farmland'),
  builtUp: landuse(BUILT_UP),
  grass: landuse(
    'grass grassland meadow park garden golf_course recreation_ground village_green dog_park allotments orchard vineyard',
  ),
  forest: landuse('forest wood'),
  scrub: landuse('scrub heath'),
  wetland: landuse('wetland'),
  rock: landuse('bare_rock scree sand beach'),
  quarry: landuse('quarry'),
  ice: landuse('glacier'),
  sport: landuse(SPORT),
  water: select('water', 'Polygon'),
  river: select('water', 'LineString', { kind: 'river canal' }),
  stream: select('water', 'LineString', { kind: 'stream ditch drain' }),
  cliff: select('earth', 'LineString', { kind: 'cliff' }),
  building: select('buildings', 'Polygon', { kind: 'building' }),
  path: roads('path', 'path footway cycleway bridleway steps pedestrian alley'),
  track: roads('path', 'track'),
  minorRoad: roads('minor_road other'),
  majorRoad: roads('major_road'),
  highway: roads('highway'),
  rail: roads('rail aerialway'),
  border: select('boundaries', 'LineString', { kind: 'country region' }),
  roadName: roads('path minor_road major_road highway other'),
  riverName: select('water', 'LineString'),
  lakeName: select('water', 'Point', { kind: 'water lake bay sea ocean' }),
  natureName: select('pois', 'Point', { kind: 'forest wood park nature_reserve national_park' }),
  landmark: select('pois', 'Point', { kind: LANDMARKS }),
  peak: select('pois', 'Point', { kind: 'peak volcano' }),
  quarter: select('places', 'Point', {
    kind_detail: 'suburb quarter neighbourhood hamlet locality isolated_dwelling farm',
  }),
  town: select('places', 'Point', { kind_detail: 'city town village' }),
};

export type Subject = keyof typeof protomaps | 'contour';

const landcover = (kind: string) => select('landcover', 'Polygon', { class: kind });
const ways = (kind: string) => select('transportation', 'LineString', { class: kind });

const openmaptiles = {
  field: landcover('farmland'),
  builtUp: select('landuse', 'Polygon', { class: BUILT_UP }),
  grass: landcover('grass'),
  forest: landcover('wood'),
  scrub: select('landcover', 'Polygon', { subclass: 'scrub heath' }),
  wetland: landcover('wetland'),
  rock: landcover('rock sand'),
  quarry: select('landuse', 'Polygon', { class: 'quarry' }),
  ice: landcover('ice'),
  sport: select('landuse', 'Polygon', { class: SPORT }),
  water: select('water', 'Polygon'),
  river: select('waterway', 'LineString', { class: 'river canal' }),
  stream: select('waterway', 'LineString', { class: 'stream ditch drain' }),
  cliff: select('mountain_peak', 'LineString', { class: 'cliff' }),
  building: select('building', 'Polygon'),
  path: ways('path'),
  track: ways('track'),
  minorRoad: ways('minor service'),
  majorRoad: ways('trunk primary secondary tertiary'),
  highway: ways('motorway'),
  rail: ways('rail transit aerialway'),
  border: { 'source-layer': 'boundary', filter: ['match', ['get', 'admin_level'], [2, 4], true, false] },
  roadName: select('transportation_name', 'LineString'),
  riverName: select('waterway', 'LineString'),
  lakeName: select('water_name', 'Point'),
  natureName: select('park', 'Point'),
  landmark: select('poi', 'Point', { class: LANDMARKS }),
  peak: select('mountain_peak', 'Point', { class: 'peak volcano' }),
  quarter: select('place', 'Point', { class: 'suburb quarter neighbourhood hamlet isolated_dwelling' }),
  town: select('place', 'Point', { class: 'city town village' }),
} satisfies Partial<Record<Subject, Selection>>;

/** Neither schema has contour lines. They are drawn from archives that add this layer. */
const contour = select('contour', 'LineString');

export const SCHEMAS: Record<'protomaps' | 'openmaptiles', Partial<Record<Subject, Selection>>> = {
  protomaps: { ...protomaps, contour },
  openmaptiles: { ...openmaptiles, contour },
};
