import { MAP_PART_BYTES } from '@bringsel/core';
import type { ByteSource } from '@bringsel/core/map-archives';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { MapFolder } from './map-folder';

export const mapDirectoryOf = (storageId: string) => new Directory(Paths.document, 'maps', storageId);

function atOffset<Result>(file: File, mode: FileMode, offset: number, work: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

function sourceOf(file: File): ByteSource {
  const size = file.exists ? file.size : 0;
  return {
    size,
    read: async (offset, length) =>
      offset >= size
        ? new Uint8Array()
        : atOffset(file, FileMode.ReadOnly, offset, (handle) =>
            handle.readBytes(Math.min(length, size - offset)),
          ),
  };
}

/** The picker hands over a copy in the cache, which is as large as the map. */
export function openPickedMap({ uri }: DocumentPickerAsset) {
  const copy = new File(uri);
  return { ...sourceOf(copy), close: () => copy.delete() };
}

export function mapFolderOf(storageId: string): MapFolder {
  const directory = mapDirectoryOf(storageId);
  return {
    async writePart(fileName, index, bytes) {
      const file = new File(directory, fileName);
      if (!file.exists) file.create({ intermediates: true });
      atOffset(file, FileMode.ReadWrite, index * MAP_PART_BYTES, (handle) => handle.writeBytes(bytes));
    },
    open: async (fileName) => sourceOf(new File(directory, fileName)),
    async remove(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    list: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
