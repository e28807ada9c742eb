import { randomUUID } from 'node:crypto';
import type { Context } from '@bringsel/server/src/context';
import { accounts } from '@bringsel/server/src/db/schema';
import { seedDogRecords } from './dog-records';
import { seedMissions } from './missions';
import { seedPeople } from './people';
import { seedPlans } from './plans';
import { seedPremium } from './premium';
import { seedRoster } from './roster';
import { seedTeamLife } from './team-life';
import { seedTracks } from './tracks';
import { seedTraining } from './training';

const PARTS = [
  seedPremium,
  seedTracks,
  seedTraining,
  seedDogRecords,
  seedPlans,
  seedTeamLife,
  seedMissions,
  seedRoster,
];

export const seedSampleTeam = (context: Context) =>
  context.records.transact(randomUUID(), async (records) => {
    const sample = await seedPeople(context, records);
    for (const seed of PARTS) await seed(sample);
    return sample;
  });

/** Leaves a database that already has accounts as it is. */
export async function seedOnce(context: Context) {
  if ((await context.db.$count(accounts)) === 0) await seedSampleTeam(context);
}
