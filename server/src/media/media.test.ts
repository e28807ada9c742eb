import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForTests } from '../../test/server-for-tests';
import { sweepUnusedPhotos } from './photo-links';

const server = await serverForTests();

const geotagged = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'peru' } })
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '49/1 29/1 13/1' } })
  .jpeg()
  .toBuffer();

function upload(user, content, query = '') {
  const form = new FormData();
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'kira.jpg');
  return user.post(`/media${query}`, form);
}

test('a photo loses its EXIF position and reaches only those who see its record', async () => {
  const [anna, teammate] = [await server.addUser(), await server.addUser()];
  const team = await server.addOrganization([[anna], [teammate]]);
  const { url } = (await upload(anna, geotagged)).body;
  const dog = await anna.put('dog', { ownerUserId: anna.id, name: 'Kira', photoUrl: url });

  expect((await sharp(geotagged).metadata()).exif).toBeDefined();
  expect((await sharp((await anna.get(url)).bytes).metadata()).exif).toBeUndefined();
  expect((await server.anonymous.get(url)).status).toBe(401);
  expect((await teammate.get(url)).status).toBe(404);
  await anna.put('dog', { ...dog, orgId: team.id });
  expect((await teammate.get(url)).status).toBe(200);
});

test("a stranger can neither borrow nor overwrite a photo, even one that is still on its owner's phone", async () => {
  const [anna, stranger, id] = [await server.addUser(), await server.addUser(), randomUUID()];
  await anna.put('dog', { ownerUserId: anna.id, name: 'Kira', photoUrl: `/media/${id}` });

  expect((await upload(stranger, geotagged, `?id=${id}`)).status).toBe(403);
  expect((await upload(anna, geotagged, `?id=${id}`)).status).toBe(200);
  const borrowed = await stranger.tryPut('dog', {
    ownerUserId: stranger.id,
    name: 'Mine',
    photoUrl: `/media/${id}`,
  });
  expect(borrowed.refusal.code).toBe('forbidden');
  expect((await stranger.get(`/media/${id}`)).status).toBe(404);
});

test.each([
  ['text', 'not a picture', 'not_a_photo'],
  [
    'a drawing that could hold a script',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'not_a_photo',
  ],
  ['half a photo', geotagged.subarray(0, 300), 'not_a_photo'],
  ['over 20 MB', Buffer.alloc(21 * 1024 * 1024), 'too_large'],
])('refuses %s', async (_what, content, code) => {
  expect((await upload(await server.addUser(), content)).body.code).toBe(code);
});

test("a deleted record's photo is kept for 30 days, and a shown one for good", async () => {
  const anna = await server.addUser();
  const addDog = async () =>
    anna.put('dog', {
      ownerUserId: anna.id,
      name: 'Kira',
      photoUrl: (await upload(anna, geotagged)).body.url,
    });
  const [kept, deleted] = [await addDog(), await addDog()];
  await anna.tryDelete('dog', deleted);

  await sweepUnusedPhotos(server.context);
  expect((await anna.get(deleted.photoUrl)).status).toBe(200);
  server.clock.aheadMs = 31 * 86_400_000;
  await sweepUnusedPhotos(server.context);
  expect([(await anna.get(kept.photoUrl)).status, (await anna.get(deleted.photoUrl)).status]).toEqual([
    200, 404,
  ]);
});
