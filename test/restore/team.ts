import sharp from 'sharp';
import { expect, vi } from 'vitest';
import { listUnsent } from '../../mobile/src/lib/sync/unsent';
import { everythingOn, syncedDevice, syncInTurn } from '../support/backup';

export const eventually = (check) => vi.waitFor(check, 60_000);
const jpeg = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'peru' } })
  .jpeg()
  .toBuffer();
export const TRAINING = { date: 1, type: 'area', difficulty: 3, result: 'success' };

const photos = {
  name: 'photos',
  uploaders: {
    photo({ api }, { key }) {
      const form = new FormData();
      form.append('file', new Blob([jpeg]), 'photo.jpg');
      return api.postForm('/media', form, { params: { id: key } });
    },
  },
};
export const deviceOf = (server, user) => syncedDevice(server, user, [photos]);

export async function team(server) {
  const [anna, ben] = [await server.addUser(), await server.addUser('Ben Roth')];
  const { id: orgId } = await server.addOrganization([[ben, 'admin', 'trainer', 'commander'], [anna]]);
  const kira = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira', orgId });
  return { anna, ben, orgId, kira, phone: await deviceOf(server, anna), laptop: await deviceOf(server, ben) };
}

/** The result checks that each device, and a new one of the same user, holds what the device holds now. */
export async function remember(server, ...owned) {
  const before = await Promise.all(owned.map(([, device]) => everythingOn(device)));
  return async () => {
    for (const [index, [user, device]] of owned.entries()) {
      expect(await everythingOn(await deviceOf(server, user))).toEqual(before[index]);
      await syncInTurn(device);
      expect(await everythingOn(device)).toEqual(before[index]);
      expect(await listUnsent(device.store)).toEqual([]);
    }
  };
}
