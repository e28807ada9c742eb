import { Paths } from 'expo-file-system';

/** What went to the share sheet, and the folders in which Expo's pickers and printer leave their results. */
const PERSONAL = /\.(zip|gpx|csv|pdf|ics)$|^(DocumentPicker|ImagePicker|ImageManipulator|Print)$/;

export async function removeCachedCopies() {
  for (const entry of Paths.cache.list()) if (PERSONAL.test(entry.name)) entry.delete();
}
