import { assertGpxSize, readGpx, type Gpx, type ReadGpxOptions } from '@bringsel/core';
import { getDocumentAsync } from 'expo-document-picker';
import { openPickedFile } from './picked-file';

/** `name` is the file's, without its extension. */
export type PickedGpx = Gpx & { name: string };

/** Lets the user choose a file and reads it. Null if they cancel; a `Refusal` names what is wrong with the file. */
export async function pickGpx(options: ReadGpxOptions = {}): Promise<PickedGpx | null> {
  // Phones label GPX files with all kinds of types, so a filter would grey them out.
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked) return null;
  const file = openPickedFile(picked);
  assertGpxSize(file.size);
  options.onProgress?.(0);
  const gpx = await readGpx(new Uint8Array(await file.arrayBuffer()), options);
  return { ...gpx, name: picked.name.replace(/(\.gpx)?\.\w+$/i, '') };
}
