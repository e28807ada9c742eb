import { Refusal } from '@bringsel/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { randomId } from '../ids';
import type { AppSession } from '../session/app-session';
import { photoFiles } from './photo-files';
import { photoUrlOf } from './photo-url';

const MAX_EDGE_PX = 1600;

export type PhotoSource = 'camera' | 'library';

/** Keeps the photo on the device and returns its address. Saving that as a record's `photoUrl` queues the upload. */
export async function pickPhoto({ storageId }: AppSession, source: PhotoSource) {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Refusal('camera_denied', 'The camera is not allowed.');
  }
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const picked = (await launch({ mediaTypes: ['images'] })).assets?.[0];
  if (!picked) return null;

  const uri = await shrink(picked).catch(() => {
    throw new Refusal('not_a_photo', 'The file is not a picture.');
  });
  const photoId = randomId();
  await photoFiles.adopt(storageId, photoId, uri);
  return photoUrlOf(photoId);
}

async function shrink({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX)
    editor.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  const image = await editor.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  editor.release();
  image.release();
  return saved.uri;
}
