import { instantOfWallClock, type Session, type TrainingType } from '@bringsel/core';
import dayjs from 'dayjs';
import { SAMPLE_PLACES } from '../sample-map/ground';
import { seededRandom, type Sample } from './sample';

const WEEKS = { first: -3, last: 2 };
const ANSWERED_DAYS_AHEAD = 8;
const SLOTS = [
  { weekday: 3, from: '18:00', to: '20:30' },
  { weekday: 6, from: '09:00', to: '13:00' },
];

const THEMES = [
  {
    type: 'area',
    title: 'Area search in the dark',
    place: 'Forest car park',
    meetingPoint: SAMPLE_PLACES.carPark,
    notes: 'Two hides per dog, one of them off the ground. Bring a head lamp and a light for the collar.',
  },
  {
    type: 'rubble',
    title: 'Rubble work at the quarry',
    place: 'Quarry gate',
    meetingPoint: SAMPLE_PLACES.quarry,
    notes: 'Helmet, gloves and safety boots for everyone. Dogs work without collar or harness.',
  },
  {
    type: 'obedience',
    title: 'Obedience and equipment',
    place: 'Sports field',
    meetingPoint: SAMPLE_PLACES.sportsField,
    notes: 'Directing at a distance, ladder and tunnel. Young dogs go first.',
  },
  {
    type: 'mantrailing',
    title: 'Trails through the village',
    place: 'Village square',
    meetingPoint: SAMPLE_PLACES.villageSquare,
    notes: 'Noah and Greta lay the trails the evening before. Everyone wears a high-visibility vest.',
  },
] as const;

const REMARKS = [
  'Worked the wind well and stayed with the hide until I arrived.',
  'Distracted at the start, then steady.',
  'Quick and sure. Ready for a harder task.',
];

export async function seedSessions(sample: Sample) {
  const { records, organization } = sample;
  const { id: orgId, timeZone } = organization;
  const plans = await records.find('mapPlan', { orgId });
  let count = 0;

  for (let week = WEEKS.first; week <= WEEKS.last; week++) {
    for (const { weekday, from, to } of SLOTS) {
      const { type, ...theme } = THEMES[count++ % THEMES.length]!;
      const day = dayjs(records.now).add(week, 'week').day(weekday);
      const at = (time: string) => instantOfWallClock(`${day.format('YYYY-MM-DD')}T${time}`, timeZone);
      const planId = plans.find(({ searchType }) => searchType === type)?.id;
      const session = await records.save('session', {
        ...theme,
        orgId,
        planId,
        start: at(from),
        end: at(to),
      });
      if (day.diff(records.now, 'day') < ANSWERED_DAYS_AHEAD)
        await seedTurnout(sample, session, type, seededRandom(count));
    }
  }
}

async function seedTurnout(
  { records, members, dogs, handler, trainer }: Sample,
  session: Session,
  type: TrainingType,
  random: () => number,
) {
  const isOver = session.end < records.now;
  for (const [turn, { id: userId }] of members.entries()) {
    // The handler's login is left something to answer.
    if (!isOver && (userId === handler.id || random() < 0.25)) continue;
    const attending = userId === trainer.id || userId === handler.id || random() < 0.65;
    const dog = dogs.find(({ ownerUserId }) => attending && ownerUserId === userId);
    const person = { sessionId: session.id, userId };
    await records.save('sessionAnswer', { ...person, attending, dogIds: dog ? [dog.id] : [] });
    if (!isOver || !attending) continue;

    await records.save('attendance', { ...person, present: true });
    if (!dog || userId === handler.id || random() < 0.5) continue;
    const remark = Math.floor(random() * REMARKS.length);
    await records.save('trainingRecord', {
      dogId: dog.id,
      handlerId: userId,
      sessionId: session.id,
      date: dayjs(session.start)
        .add(turn * 15, 'minute')
        .valueOf(),
      type,
      place: session.place,
      difficulty: 2 + remark,
      result: remark === 1 ? 'partial' : 'success',
      notes: type === 'area' || remark > 0 ? REMARKS[remark] : '',
    });
  }
}
