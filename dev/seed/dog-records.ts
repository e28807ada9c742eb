import dayjs from 'dayjs';
import { specialtyOf, type Sample } from './sample';

const EXAMS = { area: 'Area search exam', mantrailing: 'Mantrailing exam', rubble: 'Rubble search exam' };

/** Most teams can deploy. Of the last three dogs, one each lacks its exam, let it lapse or is overdue for a booster. */
export async function seedDogRecords({ records, handler, members, dogs, kira, bodo }: Sample) {
  const inDays = (days: number, yearsEarlier = 0) =>
    dayjs(records.now).add(days, 'day').subtract(yearsEarlier, 'year').format('YYYY-MM-DD');
  const [overdue, lapsed, novice] = dogs.slice(-3);

  for (const [index, dog] of dogs.entries()) {
    const exams = dog === novice ? [] : [specialtyOf(dog), ...(index % 3 === 0 ? ['rubble' as const] : [])];
    for (const [order, searchType] of exams.entries()) {
      const daysLeft = dog === lapsed ? -12 : 140 + index * 41 + order * 95;
      await records.save('qualification', {
        ownerId: dog.ownerUserId,
        dogId: dog.id,
        type: EXAMS[searchType],
        searchType,
        issuedOn: inDays(daysLeft, 2),
        expiresOn: inDays(daysLeft),
      });
    }

    const yearlyDaysLeft =
      new Map([
        [kira, 6],
        [overdue, -20],
      ]).get(dog) ?? 70 + index * 25;
    const shots = [
      ['Rabies', 400 + index * 30, 3],
      ['Distemper, hepatitis, parvovirus', 220 + index * 30, 3],
      ['Leptospirosis', yearlyDaysLeft, 1],
      ['Leptospirosis', yearlyDaysLeft - 365, 1],
    ] as const;
    for (const [vaccine, daysLeft, years] of shots) {
      await records.save('vaccination', {
        dogId: dog.id,
        vaccine,
        givenOn: inDays(daysLeft, years),
        dueOn: inDays(daysLeft),
      });
    }
  }

  for (const [index, member] of members.entries()) {
    const daysLeft = member === handler ? 24 : 90 + index * 45;
    await records.save('qualification', {
      ownerId: member.id,
      type: 'First aid',
      issuedOn: inDays(daysLeft, 2),
      expiresOn: inDays(daysLeft),
    });
    if (index % 2 === 0)
      await records.save('qualification', {
        ownerId: member.id,
        type: 'Radio operator',
        issuedOn: inDays(-index * 60, 1),
      });
  }

  await records.save('goal', {
    dogId: kira.id,
    text: 'Hold the bark for a full minute',
    targetDate: inDays(45),
  });
  await records.save('goal', { dogId: kira.id, text: 'Search three hectares in 20 minutes', status: 'met' });
  await records.save('goal', {
    dogId: bodo.id,
    text: 'Work a trail that is a day old',
    targetDate: inDays(120),
  });
  await records.save('reminder', { userId: handler.id, text: 'Worm both dogs', dueOn: inDays(12) });
}
