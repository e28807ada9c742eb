import { RECORD_TYPES } from '@bringsel/core';
import { getTableName } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { seedSampleTeam } from '../../../dev/seed';
import { apiClient } from '../../test/api-client';
import { columnsHolding } from '../../test/database-walk';
import { serverForTests } from '../../test/server-for-tests';
import { accountOf } from '../auth/accounts';
import { issueToken } from '../auth/tokens';
import { tableOf } from '../records/reader';
import { digest } from '../secrets';

const server = await serverForTests();
const { db } = server.context;
const sample = await seedSampleTeam(server.context);
const clientOf = async ({ id }) => apiClient(server.url, await issueToken(server.context, id));
const countOf = (types) => Promise.all(types.map((type) => db.$count(tableOf(type))));

/** The bare id tells teammates' devices to drop the profile, and keeps an old device from bringing it back. */
const DELETION_NOTICES = ['sync_feed.id', 'sync_tombstones.id'];

/** A new table that names users and is no record type must go into the download, and then into this list. */
const IN_OTHER_FILES = [
  'accounts',
  'tokens',
  'subscriptions',
  'offline_areas',
  'track_chunks',
  'trail_pages',
  'photos',
];
const BOOKKEEPING = [
  'sync_scopes',
  'sync_epochs',
  'sync_feed',
  'sync_applied_changes',
  'answer_links',
  '_private_jobs',
];

it.each(['handler', 'trainer', 'commander'])(
  "the %s's download covers every table that names them",
  async (role) => {
    const { bytes } = await (await clientOf(sample[role])).get('/api/account/export');
    const files = unzipSync(bytes);
    const exported = RECORD_TYPES.filter((type) => files[`records/${type}.json`]).map((type) =>
      getTableName(tableOf(type)),
    );
    const naming = uniq((await columnsHolding(db, [sample[role].id])).map((column) => column.split('.')[0]));
    expect(naming).toContain('memberships');
    expect(difference(naming, [...exported, ...IN_OTHER_FILES, ...BOOKKEEPING])).toEqual([]);
  },
);

async function deleteWithoutTrace(user) {
  const { email } = await accountOf(db, user.id);
  const traces = [user.id, user.displayName, user.phone, email, digest(email)];
  expect(await columnsHolding(db, traces)).toEqual(expect.arrayContaining(['accounts.email', 'users.phone']));
  expect((await (await clientOf(user)).request('DELETE', '/account')).status).toBe(200);
  // Mail that the seed queued may still be on its way out.
  await expect.poll(() => columnsHolding(db, traces), { timeout: 20_000 }).toEqual(DELETION_NOTICES);
}

it.each(['handler', 'trainer', 'commander'])(
  'the %s leaves no trace, and the team loses nothing',
  async (role) => {
    const ofTheTeam = [
      'session',
      'alert',
      'mission',
      'assignment',
      'checkIn',
      'missionEvent',
      'missionTrack',
      'reviewNote',
    ];
    const before = await countOf(ofTheTeam);
    await deleteWithoutTrace(sample[role]);
    expect(await countOf(ofTheTeam)).toEqual(before);
  },
);

it('the organization goes with its last member', { timeout: 240_000 }, async () => {
  for (const user of [...sample.members.slice(4), sample.admin]) await deleteWithoutTrace(user);
  expect(await columnsHolding(db, [sample.organization.name])).toEqual([]);
  expect(uniq(await countOf(difference(RECORD_TYPES, ['user'])))).toEqual([0]);
});
