import { reportFault } from '../crash-reports';
import type { AppSession, DeviceFeature } from '../session/app-session';
import { photoFiles } from './photo-files';
import { photoIdOf } from './photo-url';

const UPLOAD_TIMEOUT_MS = 180_000;

/** Runs at start-up, when no form or Undo can still need a photo that no record shows. */
async function removeUnusedPhotos({ store, storageId }: AppSession) {
  const kept = await photoFiles.list(storageId);
  if (kept.length === 0) return;
  const rows = await store.sql.all<{ url: string }>(
    `select body ->> 'photoUrl' as url from records where body ->> 'photoUrl' is not null`,
  );
  const used = new Set(rows.map(({ url }) => photoIdOf(url)));
  for (const photoId of kept) if (!used.has(photoId)) await photoFiles.remove(storageId, photoId);
}

export const photosFeature: DeviceFeature = {
  name: 'photos',
  migrations: [
    `create index records_by_photo on records (body ->> 'photoUrl') where body ->> 'photoUrl' is not null`,
  ],
  uploaders: {
    async photo({ api, storageId }, { key }, signal) {
      const file = await photoFiles.formPartOf(storageId, key);
      // Undo can bring back a record whose photo another device took.
      if (!file) return;
      const form = new FormData();
      form.append('file', file);
      await api.postForm('/media', form, { params: { id: key }, timeout: UPLOAD_TIMEOUT_MS, signal });
    },
  },
  start(session) {
    const sweep = removeUnusedPhotos(session).catch(reportFault);
    return () => sweep;
  },
  async erase({ storageId }) {
    for (const photoId of await photoFiles.list(storageId)) await photoFiles.remove(storageId, photoId);
  },
};
