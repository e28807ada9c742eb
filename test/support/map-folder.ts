import { constants } from 'node:fs';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MAP_PART_BYTES } from '@bringsel/core';
import { openLocalFile } from '../../server/src/maps/archive-files';

/** The app's `MapFolder` under Node. Set `free` to fill the disk. */
export async function mapFolderIn(path) {
  await mkdir(path, { recursive: true });
  const folder = {
    free: 64e9,
    async writePart(fileName, index, bytes) {
      const file = await open(join(path, fileName), constants.O_RDWR | constants.O_CREAT);
      await file.write(bytes, 0, bytes.length, index * MAP_PART_BYTES);
      await file.close();
    },
    open: async (fileName) =>
      (await readdir(path)).includes(fileName) ? openLocalFile(join(path, fileName)) : { size: 0 },
    remove: (fileName) => rm(join(path, fileName), { force: true }),
    list: () => readdir(path),
    freeBytes: async () => folder.free,
  };
  return folder;
}
