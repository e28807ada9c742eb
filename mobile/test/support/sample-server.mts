import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeSampleMap } from '../../../dev/sample-map';
import { seedSampleTeam } from '../../../dev/seed';
import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/seed/logins';
import { startTestServer } from '../../../server/test/test-server';

const mapFolder = await mkdtemp(join(tmpdir(), 'bringsel-map-'));
const server = await startTestServer({ environment: { MAP_SOURCES: await writeSampleMap(mapFolder) } });
process.on('disconnect', async () => {
  await server.destroy();
  await rm(mapFolder, { recursive: true });
  process.exit();
});
await seedSampleTeam(server.context);

const logins = {};
for (const [role, { email }] of Object.entries(TEST_LOGINS)) {
  logins[role] = (await server.anonymous.post('/auth/sign-in', { email, password: TEST_PASSWORD })).body;
}
process.send({ url: server.url, databaseUrl: server.settings.DATABASE_URL, logins });
