import { Refusal } from '@bringsel/core';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { isStorageFull } from '../describe-error';
import { fileNameFor } from '../files/file-name';
import type { AppSession } from '../session/app-session';
import { DATA_ARCHIVE_PATH, dataArchiveOf } from './data-archive';

/** Years of tracks and photos would not fit into a phone's memory, so the archive goes straight to disk. */
export async function downloadData(
  { serverUrl, token, store }: AppSession,
  onBytes: (count: number) => void,
) {
  const { title, extension, mimeType } = dataArchiveOf(store.now());
  const file = new File(Paths.cache, fileNameFor(title, extension));
  try {
    await File.downloadFileAsync(serverUrl + DATA_ARCHIVE_PATH, file, {
      headers: { Authorization: `Bearer ${token}` },
      idempotent: true,
      onProgress: ({ bytesWritten }) => onBytes(bytesWritten),
    });
  } catch (error) {
    throw isStorageFull(error) ? error : new Refusal('export_failed', 'The download did not finish.');
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: title });
}
