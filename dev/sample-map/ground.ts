// An invented training ground. Everything is drawn in metres east and north of its centre.
import { localPlane, type LatLon } from '@bringsel/core';
import { mapValues } from 'es-toolkit';
import { curve, spots, type Spot } from './shapes';

export const GROUND_CENTER: LatLon = { lat: 49.487, lon: 8.466 };

/** The position so many metres east and north of the centre. */
export const onGround = localPlane(GROUND_CENTER).toLatLon;

const toPositions = (line: Spot[]) => line.map(([east, north]) => onGround(east, north));

export const PLACE_SPOTS = {
  carPark: [180, -420],
  crossroads: [0, 0],
  hut: [-150, 520],
  lookout: [-800, 950],
  pond: [-400, -130],
  footbridge: [-700, 250],
  clearing: [-430, 690],
  quarry: [900, 650],
  farm: [-900, -780],
  villageSquare: [950, -650],
  careHome: [1130, -430],
  sportsField: [640, -480],
} satisfies Record<string, Spot>;

/** Ways meet where they share a spot. */
export const WAY_LINES = mapValues(
  {
    /** From the car park over the crossroads and past the hut to the forest's northern edge. */
    forestRoad: '180,-420 110,-210 0,0 -40,260 -150,520 -120,850 -10,1150 40,1500',
    /** From the crossroads westwards over the footbridge. */
    millTrack: '0,0 -230,90 -470,140 -700,250 -1020,230 -1320,330 -1750,300',
    quarryTrack: '0,0 220,110 430,300 680,440 900,650',
    /** From the hut over the clearing to the lookout. */
    ridgePath: '-150,520 -290,570 -430,690 -560,730 -650,880 -800,950',
    lookoutPath: '-800,950 -900,790 -790,640 -820,470 -720,380 -700,250',
    /** From the car park along the pond to the mill track. */
    pondPath: '180,-420 20,-340 -130,-250 -250,-110 -290,-10 -230,90',
    badgerPath: '220,110 250,330 150,520 190,720 40,820 -120,850',
    boundaryTrack: '-1020,230 -1130,560 -1120,900 -930,1190 -520,1240 -10,1150',
    farmTrack: '-900,-780 -930,-480 -860,-200 -940,30 -1020,230',
    /** From the village square past the sports field to the car park. */
    villageLane: '950,-650 800,-570 620,-550 400,-470 180,-420',
    /** From the village square past the care home and through the fields to the quarry track. */
    fieldTrack: '950,-650 1040,-540 1100,-420 1040,-150 860,130 680,440',
  },
  (line) => curve(spots(line)),
);

export const SAMPLE_PLACES = mapValues(PLACE_SPOTS, ([east, north]) => onGround(east, north));

/** A point about every 15 metres. */
export const SAMPLE_PATHS = mapValues(WAY_LINES, toPositions);

/** Search sectors of 10 to 35 hectares that border on each other along the ways, and the quarry for rubble work. */
export const SAMPLE_SECTORS = mapValues(
  {
    north: '-150,520 -430,690 -800,950 -930,1190 -520,1240 -10,1150 -120,850',
    west: '0,0 -230,90 -470,140 -700,250 -820,470 -790,640 -430,690 -150,520 -40,260',
    east: '0,0 -40,260 -150,520 -120,850 190,720 430,300 220,110',
    south: '0,0 110,-210 180,-420 -130,-380 -250,-110 -230,90',
    quarry: '800,620 850,760 990,790 1060,680 990,560 870,550',
  },
  (ring) => toPositions(spots(ring)),
);
