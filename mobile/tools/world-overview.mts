import { readFile } from 'node:fs/promises';
import { maxBy } from 'es-toolkit';
import type { Feature, MultiPolygon, Polygon, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { WORLD_TILES } from '../src/lib/maps/bundled';
import { tileFeatures } from './vector-tiles.mjs';

/** The atlas is drawn on a sphere. On a flat map, lines must continue past the date line instead of jumping back. */
function unwrap(line: Position[]) {
  let previous = line[0]![0]!;
  return line.map(([lon, lat]) => [(previous = lon! - 360 * Math.round((lon! - previous) / 360)), lat!]);
}

function flatPolygons({ type, coordinates }: Polygon | MultiPolygon) {
  return ((type === 'Polygon' ? [coordinates] : coordinates) as Position[][][])
    .map((rings) =>
      rings
        .filter((ring) => ring.some(([, lat]) => lat! > -89))
        .map(unwrap)
        // Antarctica's coast runs once around the world, and closes over the pole.
        .map((ring) =>
          ring[0]![0] === ring.at(-1)![0]
            ? ring
            : [...ring, [ring.at(-1)![0]!, -90], [ring[0]![0]!, -90], ring[0]!],
        ),
    )
    .filter((rings) => rings.length > 0);
}

function weigh(ring: Position[]) {
  let [area, x, y] = [0, 0, 0];
  ring.slice(1).forEach(([toX, toY], index) => {
    const [fromX, fromY] = ring[index]!;
    const cross = fromX! * toY! - toX! * fromY!;
    [area, x, y] = [area + cross, x + (fromX! + toX!) * cross, y + (fromY! + toY!) * cross];
  });
  return { area: Math.abs(area / 2), centroid: [x / (3 * area), y / (3 * area)] };
}

/** Coasts, borders and country names from Natural Earth. */
export async function buildWorldOverview(atlasPath: string) {
  const atlas: Topology<{ countries: GeometryCollection<{ name: string }> }> = JSON.parse(
    await readFile(atlasPath, 'utf8'),
  );
  const land: Feature[] = [];
  const names: Feature[] = [];
  for (const { geometry, properties } of feature(atlas, atlas.objects.countries).features) {
    const coordinates = flatPolygons(geometry as Polygon | MultiPolygon);
    const { area, centroid } = maxBy(
      coordinates.map((rings) => weigh(rings[0]!)),
      (part) => part.area,
    )!;
    land.push({ type: 'Feature', properties: {}, geometry: { type: 'MultiPolygon', coordinates } });
    if (area > 0)
      names.push({
        type: 'Feature',
        properties: { ...properties, area },
        geometry: { type: 'Point', coordinates: centroid },
      });
  }
  const lines = mesh(atlas, atlas.objects.countries, (one, other) => one !== other);
  const borders: Feature[] = [
    { type: 'Feature', properties: {}, geometry: { ...lines, coordinates: lines.coordinates.map(unwrap) } },
  ];
  return tileFeatures({ land, borders, names }, WORLD_TILES);
}
