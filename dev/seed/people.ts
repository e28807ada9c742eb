import { MODULES, ROLES, type Role } from '@bringsel/core';
import { hashPassword } from '@bringsel/server/src/auth/passwords';
import type { Context } from '@bringsel/server/src/context';
import { accounts } from '@bringsel/server/src/db/schema';
import type { RecordTransaction } from '@bringsel/server/src/records/transaction';
import dayjs from 'dayjs';
import { TEST_LOGINS, TEST_PASSWORD } from './logins';
import type { Sample } from './sample';

type Person = {
  displayName: string;
  email: string;
  roles?: readonly Role[];
  dogs?: [name: string, breed: string][];
};

const teammate = (displayName: string, ...dogs: [string, string][]): Person => ({
  displayName,
  email: `${displayName.split(' ')[0]!.toLowerCase()}@bringsel.test`,
  dogs,
});

export const TEAM: Person[] = [
  {
    ...TEST_LOGINS.handler,
    dogs: [
      ['Kira', 'Malinois'],
      ['Bodo', 'Bavarian Mountain Hound'],
    ],
  },
  { ...TEST_LOGINS.trainer, roles: ['trainer'], dogs: [['Aska', 'German Shepherd']] },
  { ...TEST_LOGINS.commander, roles: ['commander'] },
  { ...TEST_LOGINS.admin, roles: ROLES, dogs: [['Finn', 'Border Collie']] },
  teammate('Tobias Müller', ['Luna', 'Labrador Retriever']),
  teammate('Elif Şahin', ['Pepper', 'Australian Shepherd']),
  teammate('Paul Richter', ['Django', 'Bloodhound']),
  teammate('Clara Dubois', ['Nala', 'Golden Retriever']),
  teammate('Marek Kowalski', ['Rocky', 'Dutch Shepherd']),
  teammate('Ida Lindqvist', ['Yuki', 'Flat-Coated Retriever']),
  teammate('Noah Becker'),
  teammate('Greta Hoffmann'),
];

export async function seedPeople(context: Context, records: RecordTransaction): Promise<Sample> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const createdAt = dayjs(records.now).subtract(1, 'year').valueOf();
  const organization = await records.save('organization', {
    name: 'Rhine Valley K9',
    timeZone: 'Europe/Berlin',
    modules: [...MODULES],
    createdAt,
  });

  async function addAccount({ displayName, email }: Person, phone = '') {
    const user = await records.save('user', { displayName, phone, createdAt });
    await records.db.insert(accounts).values({ userId: user.id, email, emailConfirmed: true, passwordHash });
    return user;
  }

  await addAccount(TEST_LOGINS.solo);
  const members: Sample['members'] = [];
  const dogs: Sample['dogs'] = [];
  for (const person of TEAM) {
    // Germany keeps the numbers under 0171 39200 free for fiction.
    const user = await addAccount(person, `+49 171 39200${10 + members.length}`);
    const { roles = ['member'], dogs: theirDogs = [] } = person;
    members.push(user);
    await records.save('membership', {
      orgId: organization.id,
      userId: user.id,
      roles: [...roles],
      status: 'active',
    });
    for (const [name, breed] of theirDogs) {
      const birthDate = dayjs(records.now)
        .subtract(30 + (((dogs.length + 1) * 29) % 53), 'month')
        .format('YYYY-MM-DD');
      dogs.push(
        await records.save('dog', { ownerUserId: user.id, orgId: organization.id, name, breed, birthDate }),
      );
    }
  }

  const named = { handler: members[0]!, trainer: members[1]!, commander: members[2]!, admin: members[3]! };
  return { context, records, organization, members, dogs, kira: dogs[0]!, bodo: dogs[1]!, ...named };
}
