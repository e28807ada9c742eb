import type * as Native from './photo-files';

const cacheOf = (storageId: string) => caches.open(`photos-${storageId}`);

async function blobOf(storageId: string, photoId: string) {
  const kept = await (await cacheOf(storageId)).match(`/${photoId}`);
  return kept ? kept.blob() : null;
}

export const photoFiles: typeof Native.photoFiles = {
  adopt: async (storageId, photoId, uri) =>
    photoFiles.write(storageId, photoId, await (await fetch(uri)).arrayBuffer()),
  write: async (storageId, photoId, jpeg) =>
    (await cacheOf(storageId)).put(`/${photoId}`, new Response(new Blob([jpeg], { type: 'image/jpeg' }))),
  async uriOf(storageId, photoId) {
    const blob = await blobOf(storageId, photoId);
    return blob && URL.createObjectURL(blob);
  },
  formPartOf: blobOf,
  list: async (storageId) =>
    (await (await cacheOf(storageId)).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
  async remove(storageId, photoId) {
    await (await cacheOf(storageId)).delete(`/${photoId}`);
  },
};
