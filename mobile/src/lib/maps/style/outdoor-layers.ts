import type {
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import { MAP_FONTS } from '../bundled';
import type { MapPalette } from './palette';
import { SCHEMAS, type Subject } from './schemas';

type LinePaint = NonNullable<LineLayerSpecification['paint']>;
type TextLayout = NonNullable<SymbolLayerSpecification['layout']>;
type Look = {
  type: LayerSpecification['type'];
  minzoom?: number;
  maxzoom?: number;
  layout?: object;
  paint: object;
};

/** Widths at zoom 10, 14 and 18. */
const widths = (far: number, usual: number, near: number): LinePaint['line-width'] => [
  'interpolate',
  ['exponential', 1.4],
  ['zoom'],
  10,
  far,
  14,
  usual,
  18,
  near,
];

const fill = (color: string, edge?: string): Look => ({
  type: 'fill',
  paint: { 'fill-color': color, ...(edge ? { 'fill-outline-color': edge } : { 'fill-antialias': false }) },
});

const line = (color: string, width: LinePaint['line-width'], minzoom = 0, more: LinePaint = {}): Look => ({
  type: 'line',
  minzoom,
  layout: { 'line-join': 'round', 'line-cap': more['line-dasharray'] ? 'butt' : 'round' },
  paint: { 'line-color': color, 'line-width': width, ...more },
});

export const lettering = (color: string, halo: string, layout: TextLayout) => ({
  type: 'symbol' as const,
  layout: {
    'text-field': ['get', 'name'],
    'text-font': [MAP_FONTS.regular],
    'text-size': 12,
    'text-max-width': 8,
    ...layout,
  } as TextLayout,
  paint: { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.4 },
});

function groundLooks(color: MapPalette): [Subject, Look][] {
  return [
    ['earth', fill(color.land)],
    ['distantForest', { ...fill(color.forest), maxzoom: 8 }],
    ['field', fill(color.field, color.fieldEdge)],
    ['builtUp', fill(color.builtUp)],
    ['grass', fill(color.grass)],
    ['forest', fill(color.forest, color.forestEdge)],
    ['scrub', fill(color.scrub, color.scrub)],
    ['wetland', fill(color.wetland, color.wetland)],
    ['rock', fill(color.rock)],
    ['quarry', fill(color.rock, color.cliff)],
    ['ice', fill(color.ice)],
    ['sport', fill(color.sport, color.forestEdge)],
    [
      'contour',
      line(color.contour, ['case', ['==', ['%', ['to-number', ['get', 'ele']], 50], 0], 1.2, 0.6], 12, {
        'line-opacity': 0.45,
      }),
    ],
    ['stream', line(color.waterEdge, widths(0.4, 1.1, 3.5), 11)],
    ['river', line(color.waterEdge, widths(1, 2.2, 8))],
    ['water', fill(color.water, color.waterEdge)],
    ['cliff', line(color.cliff, widths(1, 3, 7), 12, { 'line-dasharray': [0.3, 0.5] })],
    ['building', { ...fill(color.building, color.building), minzoom: 12 }],
  ];
}

function wayLooks(color: MapPalette): [Subject, Look][] {
  return [
    ['path', line(color.halo, widths(1, 3.4, 7), 13, { 'line-opacity': 0.55 })],
    ['path', line(color.path, widths(0.6, 1.3, 2.6), 12, { 'line-dasharray': [2.5, 1.5] })],
    ['track', line(color.track, widths(0.3, 3.8, 9.5), 11)],
    ['minorRoad', line(color.roadEdge, widths(0.8, 4.6, 18), 11)],
    ['majorRoad', line(color.roadEdge, widths(2.2, 6.6, 25), 7)],
    ['highway', line(color.roadEdge, widths(3, 8.5, 30), 7)],
    ['track', line(color.trackFill, widths(0, 2.3, 7), 11)],
    ['minorRoad', line(color.minorRoad, widths(0.3, 3.2, 16), 11)],
    ['majorRoad', line(color.majorRoad, widths(1.3, 5, 22.5), 6)],
    ['highway', line(color.highway, widths(2, 6.8, 27), 4)],
    ['rail', line(color.rail, widths(0.8, 1.8, 3.5), 9, { 'line-dasharray': [5, 1] })],
    ['border', line(color.border, 1.2, 0, { 'line-dasharray': [4, 2, 1, 2] })],
  ];
}

function labelLooks(color: MapPalette): [Subject, Look][] {
  const text = (tint: string, minzoom: number, layout: TextLayout = {}) => ({
    ...lettering(tint, color.halo, layout),
    minzoom,
  });
  const dot = (minzoom: number): Look => ({
    type: 'circle',
    minzoom,
    paint: { 'circle-color': color.text, 'circle-radius': ['case', ['has', 'name'], 2.5, 0] },
  });
  const along: TextLayout = { 'symbol-placement': 'line', 'symbol-spacing': 380, 'text-size': 11 };
  const beneath: TextLayout = { 'text-anchor': 'top', 'text-offset': [0, 0.45], 'text-size': 11 };
  const bold: TextLayout = { 'text-font': [MAP_FONTS.bold] };
  const height = ['coalesce', ['get', 'elevation'], ['get', 'ele']];
  const nameAndHeight = [
    'concat',
    ['get', 'name'],
    ['case', ['to-boolean', height], ['concat', '\n', height, ' m'], ''],
  ];
  return [
    [
      'contour',
      text(color.contourText, 14.5, {
        ...along,
        'text-field': ['to-string', ['get', 'ele']],
        'text-size': 9,
        'text-padding': 40,
      }),
    ],
    ['roadName', text(color.text, 13.5, along)],
    ['riverName', text(color.waterText, 12, { ...along, 'text-max-angle': 70 })],
    ['lakeName', text(color.waterText, 11)],
    ['natureName', text(color.natureText, 12, { 'text-size': 13, 'text-letter-spacing': 0.12 })],
    ['landmark', dot(13.5)],
    ['landmark', text(color.text, 13.5, beneath)],
    ['peak', dot(11)],
    ['peak', text(color.text, 11, { ...beneath, 'text-field': nameAndHeight as TextLayout['text-field'] })],
    ['quarter', text(color.text, 12)],
    [
      'town',
      text(color.text, 4, { ...bold, 'text-size': ['interpolate', ['linear'], ['zoom'], 8, 12, 15, 16] }),
    ],
  ];
}

/** One outdoor look for both tile schemas. */
export function outdoorLayers(source: string, schema: keyof typeof SCHEMAS, color: MapPalette) {
  return [...groundLooks(color), ...wayLooks(color), ...labelLooks(color)].flatMap(
    ([subject, look], index) => {
      const selection = SCHEMAS[schema][subject];
      return selection
        ? ({ id: `${source}:${index}:${subject}`, source, ...selection, ...look } as LayerSpecification)
        : [];
    },
  );
}
