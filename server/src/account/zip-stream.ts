import { Readable } from 'node:stream';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

/** Text is compressed. Bytes are stored as they are. */
export type ZipEntry = { path: string; content: string | Uint8Array };

const BYTES_PER_TURN = 256 * 1024;

async function* zipParts(entries: AsyncIterable<ZipEntry>) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, part) => {
    if (error) throw error;
    ready.push(part);
  });
  for await (const { path, content } of entries) {
    const isText = typeof content === 'string';
    const file = isText ? new ZipDeflate(path, { level: 3 }) : new ZipPassThrough(path);
    const bytes = isText ? Buffer.from(content) : content;
    zip.add(file);
    for (let start = 0; start === 0 || start < bytes.length; start += BYTES_PER_TURN) {
      const end = start + BYTES_PER_TURN;
      file.push(bytes.subarray(start, end), end >= bytes.length);
      yield* ready.splice(0);
      await letOthersRun();
    }
  }
  zip.end();
  yield* ready;
}

/** Takes the next entry only when the reader has caught up, so that one entry is in memory at a time. */
export const zipStream = (entries: AsyncIterable<ZipEntry>) =>
  Readable.from(zipParts(entries), { objectMode: false });
