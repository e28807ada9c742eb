import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { sqliteDriver } from './sqlite-files';

export const RELEASES = readdirSync('test/releases');

export const releasedFile = (version, name) =>
  gunzipSync(readFileSync(`test/releases/${version}/${name}.gz`));

/** A released device's database in memory, with what it held before today's code touches it. */
export async function releasedDevice(version) {
  const driver = sqliteDriver(releasedFile(version, 'device.db'));
  const rows = await driver.all(
    'select type, body, (type, id) in (select type, id from outbox) as unsent from records',
  );
  const held = rows.map(({ type, body, unsent }) => ({ type, record: JSON.parse(body), unsent }));
  return {
    driver,
    held,
    userId: held.find(({ type, unsent }) => type === 'dog' && unsent).record.ownerUserId,
  };
}
