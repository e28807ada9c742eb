// `npm run keep-release` stores this version's data in test/releases. It runs under Jest, where a phone's
// features can load, and needs pg_dump on PATH.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { lineThrough, MORNING } from '../../core/test/ground';
import { version } from '../../package.json';
import { sqliteFiles } from '../../test/support/sqlite-files';
import { recorderOf } from '../src/lib/recording/recorders';
import { signOut } from '../src/lib/session/lifecycle';
import { databaseName } from '../src/lib/session/open-session';
import { saveTrack } from '../src/lib/tracks/points';
import { addDeviceData } from './support/device-data';
import { sampleServer, signInAs } from './support/phone';

const TABLES_WITH_SECRETS = [
  'tokens',
  'sign_in_codes',
  'invitation_codes',
  'answer_links',
  'tracker_secrets',
  'sync_seal_key',
];
const folder = join('test/releases', version);

function dumpWithoutLogins() {
  const options = ['--rows-per-insert=100', '--no-owner', '--no-privileges', '--no-comments'];
  const leftOut = TABLES_WITH_SECRETS.map((table) => `--exclude-table-data=${table}`);
  return execFileSync('pg_dump', [...options, ...leftOut, sampleServer.databaseUrl], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
    .replace(/'\$argon2[^']+'/g, 'NULL')
    .replace(/^\\(un)?restrict .*/gm, '');
}

it(`keeps a device and a server of version ${version}`, async () => {
  const deviceFolder = mkdtempSync(join(tmpdir(), 'bringsel-release-'));
  const session = await signInAs('handler', { databaseFiles: sqliteFiles(deviceFolder) });
  await addDeviceData(session);
  await session.sync.syncNow();
  await session.sync.stop();

  await session.store.save('dog', { ownerUserId: session.userId, name: 'Unsent' });
  await saveTrack(session, { name: 'Unsent', role: 'dog', source: 'gpx' }, [
    lineThrough(
      [
        [0, 0],
        [0, 500],
      ],
      MORNING,
    ),
  ]);
  const recorder = recorderOf(session);
  await recorder.start({ name: 'Interrupted', role: 'handler', dogId: null });
  await recorder.wakeWith(
    [0, 1, 2].map((step) => ({
      lat: 49.5 + step / 1e5,
      lon: 8.4,
      ele: 100,
      acc: 4,
      speed: 1,
      t: Date.now() + step * 1000,
    })),
  );
  await signOut();

  const dump = dumpWithoutLogins();
  expect(dump).toContain('Rhine Valley K9');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'server.sql.gz'), gzipSync(dump));
  writeFileSync(
    join(folder, 'device.db.gz'),
    gzipSync(readFileSync(join(deviceFolder, databaseName(session.storageId)))),
  );
});
