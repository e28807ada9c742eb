import { File, Paths } from 'expo-file-system';

/** What went to the share sheet lies at the top of the cache, where the next user must not find it. */
export async function removeSharedCopies() {
  for (const entry of Paths.cache.list()) {
    if (entry instanceof File && /\.(zip|gpx|csv|pdf|ics)$/.test(entry.name)) entry.delete();
  }
}
