import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import type { Sample } from './sample';

const DAYS_PER_MILESTONE = 23;

const PROGRAMS = [
  {
    name: 'Area search exam',
    notes:
      'From the first runaway to the exam in about two years. Move on once a step holds on three days in a row.',
    titles: [
      'Runs to a hide that it saw leave',
      'Indicates without help',
      'Finds one person in 1 ha',
      'Indicates people who sit, lie or are out of reach',
      'Ignores game and walkers',
      'Searches in the dark',
      'Finds two people in 3 ha within 20 minutes',
      'Mock exam',
    ],
    reachedBy: { Kira: 6, Luna: 8, Pepper: 5, Nala: 3, Yuki: 1 },
  },
  {
    name: 'Mantrailing foundation',
    notes: 'Raise one thing at a time: age, length or surroundings.',
    titles: [
      'Takes scent from an article',
      'Fresh trail of 300 m on soft ground',
      'Works out crossings',
      'Picks the runner out of a group',
      'Trail of 12 hours in a village',
      'Shows that there is no trail at the start',
    ],
    reachedBy: { Bodo: 4, Django: 5 },
  },
  {
    name: 'Calm in transport',
    personal: true,
    titles: [
      'Rests in the box for an hour',
      'Lets a stranger carry her',
      'Wears a muzzle',
      'Hangs calmly in the harness',
    ],
    reachedBy: { Kira: 2 },
  },
];

export async function seedPrograms({ records, organization, dogs, handler, trainer }: Sample) {
  for (const { name, notes, personal, titles, reachedBy } of PROGRAMS) {
    const milestones = titles.map((title) => ({ id: randomUUID(), title }));
    const holder = personal ? { ownerId: handler.id } : { orgId: organization.id };
    const program = await records.save('program', { ...holder, name, notes, milestones });

    for (const [dogName, count] of Object.entries(reachedBy)) {
      const dogId = dogs.find((dog) => dog.name === dogName)!.id;
      const enrollment = await records.save('enrollment', { programId: program.id, dogId });
      for (const [index, milestone] of milestones.slice(0, count).entries()) {
        await records.save('reachedMilestone', {
          enrollmentId: enrollment.id,
          milestoneId: milestone.id,
          date: dayjs(records.now)
            .subtract((count - index) * DAYS_PER_MILESTONE, 'day')
            .format('YYYY-MM-DD'),
          trainerId: personal ? handler.id : trainer.id,
        });
      }
    }
  }
}

/** On each dog's latest search. Kira's is still unread. */
export async function seedFeedback({ records, organization, handler, trainer, kira, bodo }: Sample) {
  const remarks = [
    {
      dog: kira,
      text: 'Kira ranges well now. Trust her when she leaves the line: twice you called her off a scent pool.',
    },
    {
      dog: bodo,
      text: 'Good line handling at the crossings. Give him a few more seconds at the start before you follow.',
    },
  ];
  for (const { dog, text } of remarks) {
    const [latest] = (
      await records.find('trainingRecord', { dogId: dog.id, type: { in: ['area', 'mantrailing'] } })
    ).sort((one, other) => other.date - one.date);
    if (!latest) continue;
    const { id: feedbackId } = await records.save('feedback', {
      orgId: organization.id,
      trainingRecordId: latest.id,
      handlerId: handler.id,
      trainerId: trainer.id,
      text,
      createdAt: Math.min(dayjs(latest.date).add(3, 'hour').valueOf(), records.now),
    });
    if (dog === bodo) await records.save('feedbackReceipt', { feedbackId, userId: handler.id });
  }
}
