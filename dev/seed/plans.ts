import { simplifyLine, type PointIcon } from '@bringsel/core';
import { onGround, SAMPLE_PATHS, SAMPLE_PLACES, SAMPLE_SECTORS } from '../sample-map/ground';
import type { Sample } from './sample';

const point = (icon: PointIcon, label: string, at: { lat: number; lon: number }) => ({ ...at, icon, label });

export async function seedPlans({ records, organization, handler, trainer, commander }: Sample) {
  await records.save('mapPlan', {
    ownerId: commander.id,
    orgId: organization.id,
    name: 'Old quarry',
    searchType: 'rubble',
    areas: [{ name: 'Rubble field', polygon: SAMPLE_SECTORS.quarry }],
    patterns: [{ areaName: 'Rubble field', kind: 'grid', directionDeg: 15, spacingM: 20 }],
    circles: [{ name: 'Helmets', center: SAMPLE_PLACES.quarry, radiusM: 220 }],
    points: [
      point('command', 'Command', onGround(680, 440)),
      point('firstAid', 'Medic', onGround(760, 400)),
      point('hazard', 'Loose face', onGround(990, 800)),
    ],
  });

  await records.save('mapPlan', {
    ownerId: trainer.id,
    orgId: organization.id,
    name: 'Forest sectors',
    searchType: 'area',
    areas: [
      { name: 'North', polygon: SAMPLE_SECTORS.north },
      { name: 'West', polygon: SAMPLE_SECTORS.west },
      { name: 'East', polygon: SAMPLE_SECTORS.east },
      { name: 'South', polygon: SAMPLE_SECTORS.south },
    ],
    patterns: [
      { areaName: 'North', kind: 'parallel', directionDeg: 120, spacingM: 60 },
      { areaName: 'East', kind: 'parallel', directionDeg: 75, spacingM: 50 },
    ],
    points: [
      point('meeting', 'Car park', SAMPLE_PLACES.carPark),
      point('water', 'Pond', SAMPLE_PLACES.pond),
      point('hazard', 'Rotten footbridge', SAMPLE_PLACES.footbridge),
    ],
  });

  await records.save('mapPlan', {
    ownerId: handler.id,
    name: 'Village trail for Bodo',
    searchType: 'mantrailing',
    lines: [
      {
        name: 'Aged 2 hours',
        path: simplifyLine([...SAMPLE_PATHS.villageLane, ...SAMPLE_PATHS.pondPath], 12),
      },
    ],
    points: [
      point('clue', 'Glove', SAMPLE_PLACES.carPark),
      point('hide', 'Woodpile', SAMPLE_PATHS.pondPath.at(-1)!),
    ],
  });

  await records.save('mapPlan', {
    ownerId: handler.id,
    name: 'Night search with Kira',
    searchType: 'area',
    areas: [{ name: 'Mill wood', polygon: SAMPLE_SECTORS.west }],
    patterns: [{ areaName: 'Mill wood', kind: 'parallel', directionDeg: 20, spacingM: 50 }],
    circles: [{ name: '', center: SAMPLE_PLACES.hut, radiusM: 300 }],
    points: [
      point('lastKnown', 'Hut', SAMPLE_PLACES.hut),
      point('start', 'Crossroads', SAMPLE_PLACES.crossroads),
      point('hide', 'Root plate', onGround(-620, 480)),
    ],
  });
}
