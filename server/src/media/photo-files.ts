import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '@bringsel/core';
import sharp from 'sharp';
import type { Settings } from '../settings';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const MAX_INPUT_PIXELS = 120_000_000;
const MAX_EDGE_PX = 2048;

export const photoPath = ({ DATA_DIR }: Settings, id: string) => join(DATA_DIR, 'media', `${id}.jpg`);

/** Encoding afresh drops all metadata, the EXIF position included. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  try {
    const image = sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(format);
    return await image
      .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch {
    throw new Refusal('not_a_photo', 'Send a whole JPEG, PNG, WebP, GIF or AVIF of up to 120 megapixels.', {
      status: 415,
    });
  }
}

/** Written beside its place and then renamed, so that a crash leaves no half photo. */
export async function writePhoto(settings: Settings, id: string, jpeg: Buffer) {
  const path = photoPath(settings, id);
  const partial = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(partial, jpeg, { flush: true });
  await rename(partial, path);
}

export const deletePhoto = (settings: Settings, id: string) => rm(photoPath(settings, id), { force: true });
