import { MAP_SOURCES_PATH } from '@bringsel/core';
import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { escapeRegExp } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import bundle from '../../../assets/generated/map-assets.zip';
import type { AppSession } from '../session/app-session';
import { GLYPH_FILES, WORLD_FILE } from './bundled';
import { mapDirectoryOf } from './map-files';
import type { MapResources } from './style';

/** MapLibre cannot read an archive inside the app's package, so fonts and overview move to the disk once. */
async function unpackBundle() {
  const asset = Asset.fromModule(bundle);
  const folder = new Directory(Paths.document, 'map-assets');
  const receipt = new File(folder, `unpacked-${asset.hash}`);
  if (receipt.exists) return folder;
  const { localUri } = await asset.downloadAsync();
  for (const [path, bytes] of Object.entries(unzipSync(await new File(localUri!).bytes()))) {
    const file = new File(folder, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  }
  receipt.create();
  return folder;
}

const archiveAt = (folder: Directory, name: string) => ({ url: `pmtiles://${new File(folder, name).uri}` });

export async function prepareMapResources({
  serverUrl,
  token,
  storageId,
}: AppSession): Promise<MapResources> {
  TransformRequestManager.addHeader({
    id: 'session',
    match: `^${escapeRegExp(serverUrl + MAP_SOURCES_PATH)}/`,
    name: 'Authorization',
    value: `Bearer ${token}`,
  });
  const folder = await unpackBundle();
  return {
    glyphs: `${folder.uri.replace(/\/$/, '')}/${GLYPH_FILES}`,
    world: archiveAt(folder, WORLD_FILE),
    storedMap: (fileName) => archiveAt(mapDirectoryOf(storageId), fileName),
  };
}
