import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileNameFor } from './file-name';

export type SharedFile = { title: string; extension: string; mimeType: string; content: string | Uint8Array };

/** Opens the share sheet. In a browser, it downloads the file. */
export async function shareFile({ title, extension, mimeType, content }: SharedFile) {
  const file = new File(Paths.cache, fileNameFor(title, extension));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: title });
}
