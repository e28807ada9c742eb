import { randomUUID } from 'node:crypto';
import { maxBy, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { discardRefused } from '../mobile/src/lib/sync/outbox';
import { listUnsent } from '../mobile/src/lib/sync/unsent';
import { serverForTests } from '../server/test/server-for-tests';
import { openDevice } from './support/device';

const HOUR_MS = 3_600_000;
const clock = { now: Date.UTC(2027, 0, 7) };
const server = await serverForTests({ services: { now: () => clock.now } });

const oneOfThree = fc.integer({ min: 0, max: 2 });
const stepsOf = (...actions) =>
  fc.array(
    fc.record({
      device: oneOfThree,
      slot: oneOfThree,
      other: oneOfThree,
      action: fc.constantFrom(...actions),
    }),
    {
      minLength: 15,
      maxLength: 50,
    },
  );
const SYNCS = ['sync', 'sync', 'loseReply', 'repeatRequest'];

async function syncOnce(device, loses = null) {
  device.link.loses = loses;
  await device.sync.syncNow();
  // Keeps the engine's own retries from getting through between steps.
  device.link.loses = 'requests';
}

/** Three devices of one user, with clocks an hour apart. `act` carries out each step that is no sync. */
async function play(steps, act) {
  const user = await server.addUser();
  const devices = await Promise.all(
    [-HOUR_MS, 0, HOUR_MS].map((skew) => openDevice(server, user, { now: () => clock.now + skew })),
  );
  const delivered = [];
  for (const { api, link } of devices) {
    api.interceptors.request.use((request) => {
      if (link.loses !== 'requests') delivered.push(request.data);
      return request;
    });
  }

  for (const step of steps) {
    clock.now += 10_000;
    const device = devices[step.device];
    if (step.action === 'sync') await syncOnce(device);
    else if (step.action === 'loseReply') await syncOnce(device, 'replies');
    else if (step.action === 'repeatRequest')
      await user.post('/api/sync', delivered.at(-1 - step.slot) ?? {});
    else await act(device, step);
  }

  clock.now += 10_000;
  for (const device of [...devices, ...devices, ...devices]) {
    await syncOnce(device);
    for (const item of await listUnsent(device.store)) {
      // The one refusal that can happen here: training for a dog that another device deleted.
      expect(item).toMatchObject({ type: 'trainingRecord', refusal: { code: 'missing_reference' } });
      await device.store.transact((records) => discardRefused(records, item));
    }
  }

  for (const type of ['dog', 'track', 'trainingRecord']) {
    const onServer = sortBy(await user.pull(type), ['id']).map((record) => ({
      ...record,
      syncState: 'synced',
    }));
    for (const { store } of devices) expect(await store.list(type, { orderBy: 'id' })).toEqual(onServer);
  }
  await Promise.all(devices.map((device) => device.close()));
  return user;
}

const threeIds = () => [randomUUID(), randomUUID(), randomUUID()];

test('whatever is lost or repeated, the edit or deletion that was really made last survives on every device', async () => {
  const firstContact = [0, 1, 2].map((device) => ({ device, action: 'sync' }));
  await fc.assert(
    fc.asyncProperty(stepsOf('save', 'save', 'save', 'remove', ...SYNCS), async (steps) => {
      const ids = threeIds();
      const writes = [];
      const user = await play([...firstContact, ...steps], async ({ store, userId }, { action, slot }) => {
        const write = {
          id: ids[slot],
          at: clock.now,
          name: action === 'save' ? `Dog ${writes.length}` : undefined,
        };
        if (write.name) await store.save('dog', { ...write, ownerUserId: userId });
        else if ((await store.remove('dog', write.id)).length === 0) return;
        writes.push(write);
      });

      const dogs = await user.pull('dog');
      for (const id of ids) {
        const last = maxBy(
          writes.filter((write) => write.id === id),
          ({ at }) => at,
        );
        expect(dogs.find((dog) => dog.id === id)?.name).toBe(last?.name);
      }
    }),
    { seed: 49_487, numRuns: 20, endOnFailure: true },
  );
}, 240_000);

test('linked records converge through cascades and Undo, also before the clocks were ever corrected', async () => {
  const edits = ['dog', 'dog', 'track', 'training', 'training', 'removeDog', 'removeTrack', 'undo'];
  await fc.assert(
    fc.asyncProperty(stepsOf(...edits, ...SYNCS), async (steps) => {
      const [dogs, tracks, trainings] = [threeIds(), threeIds(), threeIds()];
      const removals = new Map();
      await play(steps, async ({ store, userId }, { action, slot, other }) => {
        const dogId = (await store.get('dog', dogs[other]))?.id ?? null;
        if (action === 'dog')
          await store.save('dog', { id: dogs[slot], ownerUserId: userId, name: `At ${clock.now}` });
        if (action === 'removeDog') removals.set(store, await store.remove('dog', dogs[slot]));
        if (action === 'removeTrack') removals.set(store, await store.remove('track', tracks[slot]));
        if (action === 'undo') await store.restore(removals.get(store) ?? []);
        if (action === 'track') {
          await store.save('track', {
            id: tracks[slot],
            ownerId: userId,
            dogId,
            name: 'Trail',
            role: 'dog',
            source: 'gpx',
            date: clock.now,
          });
        }
        if (action === 'training' && dogId) {
          const trackIds = (await store.list('track')).map(({ id }) => id);
          const outcome = { date: clock.now, type: 'area', difficulty: 3, result: 'success' };
          await store.save('trainingRecord', {
            id: trainings[slot],
            handlerId: userId,
            dogId,
            trackIds,
            ...outcome,
          });
        }
      });
    }),
    { seed: 8_466, numRuns: 25, endOnFailure: true },
  );
}, 240_000);
