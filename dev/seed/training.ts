import { BLINDINGS, factsFromTracks, resultFromTally, WINDS } from '@bringsel/core';
import type { Dog, Track, TrainingType } from '@bringsel/core';
import dayjs from 'dayjs';
import { clamp, range } from 'es-toolkit';
import { seededRandom, specialtyOf, type Sample } from './sample';

const WEEKS = 44;

const REMARKS: Partial<Record<TrainingType, [notes: string, nextFocus: string][]>> = {
  area: [
    [
      'Picked up the scent at about 80 m and went straight in. Steady bark until I arrived.',
      'Hides above head height',
    ],
    ['Ranged well on both sides. Needed a second pass along the ditch.', 'Sending out across open ground'],
    ['Deer crossed ahead. Looked up briefly and worked on.', 'A helper who walks away slowly'],
    ['', ''],
  ],
  mantrailing: [
    [
      'Clean start. Overran the second junction, showed a clear negative and came back unaided.',
      'Junctions with traffic',
    ],
    ['Nose low and steady pull. Found the article and sat at the runner.', 'Older trails, up to six hours'],
    ['Scent had pooled by the hedge. I gave more line and waited.', 'Starts from a car door'],
    ['', ''],
  ],
  rubble: [['Sure-footed on loose slabs. Pinpointed within a metre.', 'Deep hides']],
  obedience: [['Heelwork, distance control and the ladder.', '']],
};

/** Most of a year for the handler's dogs, linked to their tracks, and a few months for each teammate's. */
export async function seedTraining({ records, handler, trainer, kira, bodo, dogs }: Sample) {
  const random = seededRandom(7);
  const oneOf = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)]!;
  const weeksAgo = (weeks: number, days: number) =>
    dayjs(records.now)
      .subtract(weeks * 7 + days, 'day')
      .startOf('day')
      .hour(oneOf([9, 10, 17, 18]))
      .valueOf();

  async function log(dog: Dog, type: TrainingType, date: number, tracks: Track[] = []) {
    const experience = 1 - dayjs(records.now).diff(date, 'week') / WEEKS;
    const difficulty = clamp(Math.round(1 + experience * 2.4 + random() * 2), 1, 5);
    const score = Math.round(58 + experience * 34 - difficulty * 3 + random() * 12);
    const slipped = random() < (difficulty - 1) * 0.1;
    const tally = type === 'area' && { hidesPlaced: 2, hidesFound: slipped ? 1 : 2, falseAlerts: 0 };
    const [notes, nextFocus] = oneOf(REMARKS[type]!);
    await records.save('trainingRecord', {
      dogId: dog.id,
      handlerId: dog.ownerUserId,
      date,
      type,
      difficulty,
      result: (tally && resultFromTally(tally)) || (slipped ? 'partial' : 'success'),
      ...(type !== 'obedience' && { score, assessorId: oneOf([trainer.id, dog.ownerUserId]) }),
      notes,
      nextFocus,
      durationMin: oneOf([20, 25, 30, 40, 45]),
      place: tracks[0]?.name ?? '',
      terrain: type === 'rubble' ? 'rubble' : oneOf(['forest', 'forest', 'field'] as const),
      temperatureC: Math.round(11 - 9 * Math.cos((dayjs(date).month() / 6) * Math.PI) + random() * 4),
      wind: oneOf(WINDS.slice(0, 3)),
      precipitation: oneOf(['dry', 'dry', 'dry', 'drizzle'] as const),
      blinding: type === 'obedience' ? null : oneOf(BLINDINGS),
      scentArticle: type === 'mantrailing' ? oneOf(['Glove', 'T-shirt', 'Car key']) : '',
      ...tally,
      ...factsFromTracks(tracks),
      trackIds: tracks.map(({ id }) => id),
    });
  }

  const worked = await records.find('track', { ownerId: handler.id, role: 'dog' });
  for (const track of worked) {
    const dog = track.dogId === kira.id ? kira : bodo;
    const trail = await records.get('track', track.partnerTrackId);
    await log(dog, specialtyOf(dog), track.date, trail ? [trail, track] : [track]);
  }
  for (const week of range(worked.length / 2, WEEKS)) {
    await log(kira, 'area', weeksAgo(week, 4));
    if (week % 4 !== 0) await log(bodo, 'mantrailing', weeksAgo(week, 1));
  }
  for (const week of range(0, WEEKS, 3))
    await log(kira, week % 2 ? 'rubble' : 'obedience', weeksAgo(week, 2));
  for (const dog of dogs.slice(2)) {
    for (const week of range(1, 16, 3)) await log(dog, specialtyOf(dog), weeksAgo(week, 4));
  }
}
