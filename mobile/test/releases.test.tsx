import { countPoints, parseRecord } from '@bringsel/core';
import { releasedDevice, RELEASES } from '../../test/support/releases';
import { listStoredMaps } from '../src/lib/maps/stored-maps';
import { recorderOf } from '../src/lib/recording/recorders';
import { completeSignIn } from '../src/lib/session/lifecycle';
import { currentSession } from '../src/lib/session/state';
import { listUnsent } from '../src/lib/sync/unsent';
import { loadSegments } from '../src/lib/tracks/points';
import {
  expectSoundScreen,
  findText,
  openScreen,
  sampleServer,
  startPhone,
  wipePhone,
} from './support/phone';

afterEach(wipePhone);

it.each(RELEASES)("a phone's database from version %s opens whole, unsent work included", async (version) => {
  const { driver, held, userId } = await releasedDevice(version);
  await startPhone('handler', { databaseFiles: { open: async () => driver, remove: async () => {} } });
  await completeSignIn({ token: 'lapsed', user: { ...sampleServer.logins.handler.user, id: userId } });
  const session = await currentSession();
  const { store } = session;

  expect(held.length).toBeGreaterThan(500);
  for (const { type, record } of held) {
    const stored = await store.get(type, record.id);
    expect(stored).toMatchObject(record);
    expect(stored).toMatchObject(parseRecord(type, stored));
  }
  expect((await listUnsent(store)).map(({ type, record }) => `${record.name} ${type}`).sort()).toEqual([
    'Interrupted track',
    'Unsent dog',
    'Unsent track',
  ]);
  expect(await listStoredMaps(store)).toMatchObject([{ name: 'Forest' }]);

  const [unsent] = await store.find('track', { name: 'Unsent' });
  expect(countPoints(await loadSegments(session, unsent))).toBe(unsent.pointCount);
  const [interrupted] = await recorderOf(session).stop();
  const [walked] = await loadSegments(session, interrupted);
  expect([walked[0].lat, walked.at(-1).lat]).toEqual([49.5, 49.50002]);
  await openScreen('/');
  await findText('Interrupted');
  expectSoundScreen();
});
