import { countPoints, trackDistanceM } from '@bringsel/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../../../../server/test/server-for-tests';
import { openRecordingDevice } from '../../../../test/support/recording-device';
import { finishFromAfar, hasFallenSilent } from './unfinished';
import { PLAN, setUpPhone, WALK } from '../../../../test/support/recording-phone';

const server = await serverForTests();
const setUp = (parts = {}) => setUpPhone(server, parts);

describe('a track whose phone has fallen silent', () => {
  /** The phone loses reception after 300 m and walks on to a find at 500 m. */
  async function finishOnLaptop(meanwhile = async () => {}) {
    const { phone, user } = await setUp();
    const laptop = await openRecordingDevice(server, user);
    onTestFinished(() => laptop.kill());
    const [{ id }] = (await phone.recorder.start(PLAN)).tracks;
    await phone.walk(WALK.slice(0, 250));
    await phone.sync.syncNow();
    await phone.walk(WALK.slice(250, 401));
    await phone.recorder.mark('find');
    await meanwhile(phone);

    const seen = () => laptop.sync.syncNow().then(() => laptop.store.get('track', id));
    expect(hasFallenSilent(await seen(), phone.clock.now)).toBe(false);
    expect(hasFallenSilent(await seen(), laptop.clock.now)).toBe(true);
    await finishFromAfar(laptop, await seen());
    await laptop.store.update('track', id, { name: 'Renamed' });
    const finished = await seen();
    expect(finished).toMatchObject({
      status: 'finished',
      syncState: 'synced',
      distanceM: expect.closeTo(290, -2),
    });
    expect(finished.durationS).toBeGreaterThan(200);
    expect(countPoints(await laptop.pointsOf(finished))).toBe(finished.pointCount);
    return { phone, laptop, seen };
  }
  const WHOLE = { name: 'Renamed', status: 'finished', waypoints: [{ mark: 'find' }] };

  test('is finished elsewhere, and made whole by a phone that had stopped it earlier', async () => {
    const { phone, laptop, seen } = await finishOnLaptop(({ recorder }) => recorder.stop());
    await phone.sync.syncNow();
    expect(await seen()).toMatchObject({ ...WHOLE, durationS: 400, distanceM: expect.closeTo(500, -1) });
    expect(trackDistanceM(await laptop.pointsOf(await seen()))).toBeCloseTo(500, -1);
  });

  test('is finished elsewhere although its last record announced points that never came', async () => {
    const { seen } = await finishOnLaptop(async ({ api, sync }) => {
      api.interceptors.request.use((request) =>
        request.url.endsWith('/chunks') ? Promise.reject(new Error('Lost')) : request,
      );
      await sync.syncNow();
    });
    expect(await seen()).toMatchObject(WHOLE);
  });

  test('is finished elsewhere, and goes on when the phone turns out to be still recording', async () => {
    const { phone, laptop, seen } = await finishOnLaptop();
    await phone.sync.syncNow();
    expect((await seen()).status).toBe('recording');
    await phone.walk(WALK.slice(401));
    await phone.recorder.stop();
    await phone.sync.syncNow();
    expect(await seen()).toMatchObject({ ...WHOLE, durationS: 800 });
    expect(trackDistanceM(await laptop.pointsOf(await seen()))).toBeCloseTo(1_000, -1);
  });
});
