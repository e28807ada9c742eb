import { fileNameFor } from './file-name';
import type { SharedFile } from './share-file';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ title, extension, mimeType, content }: SharedFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = fileNameFor(title, extension);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}
