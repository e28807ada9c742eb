import { Directory, File, Paths } from 'expo-file-system';

const folderOf = (storageId: string) => new Directory(Paths.document, 'photos', storageId);

function fileOf(storageId: string, photoId: string) {
  const folder = folderOf(storageId);
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, `${photoId}.jpg`);
}

/** An account's photos on this device: its own until they are uploaded, and all that it has shown. */
export const photoFiles = {
  async adopt(storageId: string, photoId: string, uri: string) {
    await new File(uri).move(fileOf(storageId, photoId));
  },
  async write(storageId: string, photoId: string, jpeg: ArrayBuffer) {
    fileOf(storageId, photoId).write(new Uint8Array(jpeg));
  },
  async uriOf(storageId: string, photoId: string): Promise<string | null> {
    const file = fileOf(storageId, photoId);
    return file.exists ? file.uri : null;
  },
  async formPartOf(storageId: string, photoId: string): Promise<Blob | null> {
    const { exists, uri, name } = fileOf(storageId, photoId);
    // React Native's FormData streams a file that is described like this.
    return exists ? ({ uri, name, type: 'image/jpeg' } as unknown as Blob) : null;
  },
  async list(storageId: string): Promise<string[]> {
    const folder = folderOf(storageId);
    return folder.exists ? folder.list().map(({ name }) => name.replace('.jpg', '')) : [];
  },
  async remove(storageId: string, photoId: string) {
    fileOf(storageId, photoId).delete();
  },
};
