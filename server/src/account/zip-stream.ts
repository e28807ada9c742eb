import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { crc32, deflateRaw } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

export type ZipEntry = { path: string; content: string | Uint8Array };

const DEFLATED = 8;

async function* zipParts(entries: AsyncIterable<ZipEntry>) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    ready.push(part);
  });
  for await (const { path, content } of entries) {
    const bytes = Buffer.from(content);
    const file: ZipInputFile = {
      filename: path,
      size: bytes.length,
      crc: crc32(bytes),
      compression: DEFLATED,
    };
    zip.add(file);
    // Node's zlib works on another thread, where fflate's would hold up every request.
    file.ondata!(null, await promisify(deflateRaw)(bytes, { level: 3 }), true);
    yield* ready.splice(0);
  }
  zip.end();
  yield* ready;
}

/** Takes the next entry only when the reader has caught up, so that one entry is in memory at a time. */
export const zipStream = (entries: AsyncIterable<ZipEntry>) =>
  Readable.from(zipParts(entries), { objectMode: false });
