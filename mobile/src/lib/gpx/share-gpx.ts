import { writeGpx, type GpxContent } from '@bringsel/core';
import { shareFile } from '../files/share-file';

/** Opens the share sheet, or downloads the file in a browser. The caller asks for Premium first. */
export const shareGpx = (name: string, gpx: GpxContent) =>
  shareFile({ title: name, extension: 'gpx', mimeType: 'application/gpx+xml', content: writeGpx(gpx) });
