import { alertSchema, missionForAlert } from '@bringsel/core';
import dayjs from 'dayjs';
import { onGround, SAMPLE_PATHS, SAMPLE_PLACES, SAMPLE_SECTORS } from '../sample-map/ground';
import { missionScript } from './mission-script';
import type { Sample } from './sample';
import { sweepRoute } from './walks';

const FOUND_AT = onGround(-560, 1010);

/** A night search across midnight: a trail that gives the direction, four sectors, a drone and a find. */
export async function seedMissions(sample: Sample) {
  const { records, organization, handler, trainer, commander, admin, members } = sample;
  const [tobias, elif, paul, clara, marek, , noah, greta] = members.slice(4);
  const alertedAt = dayjs(records.now).subtract(9, 'day').hour(21).minute(47).startOf('minute').valueOf();
  const script = missionScript(sample, alertedAt);
  const { at, write, log, search } = script;

  const alert = alertSchema.parse({
    id: script.missionId,
    updatedAt: alertedAt,
    orgId: organization.id,
    title: 'Missing resident, care home',
    searchType: 'area',
    briefing:
      'A resident has been missing since supper. Meet at the forest car park. 3 °C, light wind from the north-west.',
    meetingPoint: SAMPLE_PLACES.carPark,
    createdAt: alertedAt,
    raisedById: commander.id,
    status: 'closed',
  });
  await records.put('alert', alert, null);
  const mission = {
    ...missionForAlert(alert),
    missingPerson:
      'Walter K., 81, 1.75 m, slim, white hair. Green loden coat, brown cap, walking stick. Has dementia and may not answer. A retired forester who often talks of the lookout.',
    lastKnownPoint: SAMPLE_PLACES.careHome,
    hazards: [
      { text: 'Unfenced quarry edge, 15 m drop', at: SAMPLE_PLACES.quarry },
      { text: 'Soft bank around the pond', at: SAMPLE_PLACES.pond },
      { text: 'Wild boar with young', at: null },
    ],
    startedAt: at(38),
  };
  await write(commander, 38, 'mission', { ...mission, status: 'active' });

  const searchers = [paul!, handler, trainer, tobias!, elif!, noah!, greta!, admin];
  for (const [index, member] of searchers.entries()) await script.turnOut(member, 20 + index * 4);
  for (const member of [clara!, marek!]) await script.decline(member);
  await script.checkIn({ userId: commander.id }, 18);
  await script.checkIn({ helperName: 'Uwe Lang (fire brigade)' }, 44);

  const trail = [...SAMPLE_PATHS.fieldTrack.slice(18), ...SAMPLE_PATHS.quarryTrack.slice(0, 57).reverse()];
  const sectors = SAMPLE_SECTORS;
  const trailId = await search({
    name: 'Trail from the care home',
    team: [paul!, greta!],
    from: 40,
    to: 78,
    route: trail,
  });
  const northId = await search({
    name: 'North',
    area: sectors.north,
    team: [handler, noah!],
    from: 92,
    to: 196,
    route: [...sweepRoute(sectors.north, 70).reverse().slice(0, 15), FOUND_AT],
    collar: true,
  });
  const westId = await search({
    name: 'West',
    area: sectors.west,
    team: [trainer, greta!],
    from: 88,
    to: 198,
    route: sweepRoute(sectors.west, 65, 0.85),
    collar: true,
  });
  const eastId = await search({
    name: 'East',
    area: sectors.east,
    team: [tobias!],
    helper: 'Uwe Lang (fire brigade)',
    from: 62,
    to: 170,
    route: sweepRoute(sectors.east, 50),
  });
  await search({
    name: 'Pond',
    area: sectors.south,
    team: [elif!],
    from: 58,
    to: 112,
    route: sweepRoute(sectors.south, 45),
  });
  await search({
    name: 'Quarry',
    area: sectors.quarry,
    team: [admin],
    from: 70,
    to: 84,
    route: sweepRoute(sectors.quarry, 30),
    drone: true,
  });

  await log(commander, 42, {
    kind: 'note',
    text: 'Police have searched the house and garden twice. Hospitals and taxi firms know nothing.',
  });
  await log(paul!, 66, {
    kind: 'clue',
    assignmentId: trailId,
    text: 'Brown cap beside the quarry track. Left in place and marked.',
    ...onGround(430, 300),
  });
  await log(commander, 79, {
    kind: 'radio',
    assignmentId: trailId,
    text: 'Django loses the trail at the crossroads. Last pull was to the north.',
    ...SAMPLE_PLACES.crossroads,
  });
  const glove = { kind: 'clue', assignmentId: eastId, ...onGround(150, 520) } as const;
  const { id: correctsId } = await log(tobias!, 109, { ...glove, text: 'Grey glove on the badger path.' });
  await log(commander, 121, { ...glove, correctsId, text: 'The grey glove is not his, says the care home.' });
  await log(commander, 148, {
    kind: 'radio',
    assignmentId: westId,
    text: 'No reception in the valley. Team is well, about half done.',
    ...onGround(-470, 300),
  });
  await log(handler, 189, {
    kind: 'indication',
    assignmentId: northId,
    text: 'Kira lifts her head and pulls hard toward the lookout.',
    windFromDeg: 315,
    ...onGround(-500, 930),
  });
  await log(handler, 196, {
    kind: 'find',
    change: 'personFound',
    assignmentId: northId,
    text: 'Sitting against a woodpile. Awake, very cold, not hurt.',
    ...FOUND_AT,
  });
  await log(commander, 228, { kind: 'note', text: 'Handed over to the ambulance at the boundary track.' });

  await script.checkEveryoneOut(240);
  await script.close({ ...mission, status: 'closed', closedAt: at(270) }, 270);
  for (const [author, text] of [
    [
      commander,
      'The trail gave us the direction early. With his history, North should have been the first sector and not the last.',
    ],
    [trainer, 'There is no reception in the mill valley. Next time we put a radio relay at the hut.'],
  ] as const) {
    await records.save('reviewNote', {
      missionId: alert.id,
      authorId: author.id,
      text,
      createdAt: at(22 * 60),
    });
  }
}
