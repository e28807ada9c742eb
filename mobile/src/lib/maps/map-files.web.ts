import { MAP_PART_BYTES } from '@bringsel/core';
import type { ByteSource } from '@bringsel/core/map-archives';
import type * as Native from './map-files';
import { readInto } from './read-into';

export const sourceOf = (blob: Blob): ByteSource => ({
  size: blob.size,
  async read(offset, length, spare) {
    const piece = blob.slice(offset, offset + length);
    return spare?.length === length
      ? readInto(spare.buffer as ArrayBuffer, piece.stream())
      : new Uint8Array(await piece.arrayBuffer());
  },
});

export const openPickedMap: typeof Native.openPickedMap = ({ file }) => ({ ...sourceOf(file!), close() {} });

async function namesIn(directory: FileSystemDirectoryHandle) {
  const names: string[] = [];
  for await (const name of directory.keys()) names.push(name);
  return names;
}

/** A browser copies a whole file to add to it, so each map is a folder with a file for each part. */
export const mapFolderOf: typeof Native.mapFolderOf = (storageId) => {
  const create = { create: true };
  const root = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(`maps-${storageId}`, create);
  const partsOf = async (fileName: string) => (await root()).getDirectoryHandle(fileName, create);
  const list = async () => namesIn(await root());
  return {
    list,
    async writePart(fileName, index, bytes) {
      const part = await (await partsOf(fileName)).getFileHandle(String(index), create);
      const stream = await part.createWritable();
      await stream.write(bytes);
      await stream.close();
    },
    async open(fileName) {
      const directory = await partsOf(fileName);
      const names = new Set(await namesIn(directory));
      const parts: File[] = [];
      while (names.has(String(parts.length)) && (parts.at(-1)?.size ?? MAP_PART_BYTES) === MAP_PART_BYTES) {
        parts.push(await (await directory.getFileHandle(String(parts.length))).getFile());
      }
      return sourceOf(new Blob(parts));
    },
    async remove(fileName) {
      if ((await list()).includes(fileName)) await (await root()).removeEntry(fileName, { recursive: true });
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
};
