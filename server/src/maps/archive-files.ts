import { open, stat } from 'node:fs/promises';
import type { Stats } from 'node:fs';
import { Refusal } from '@bringsel/core';
import type { ByteSource } from '@bringsel/core/map-archives';

export const UPSTREAM_TIMEOUT_MS = 20_000;

/** Reads fail with `map_changed` once the file is no longer the `version` that was opened. */
export type VersionedFile = ByteSource & { version: string };

export const mapChanged = () =>
  new Refusal('map_changed', 'The map was updated meanwhile. Start again.', { status: 409 });

export async function openLocalFile(path: string): Promise<VersionedFile> {
  const versionOf = ({ size, mtimeMs }: Stats) => `${size}-${Math.floor(mtimeMs)}`;
  const stats = await stat(path);
  return {
    size: stats.size,
    version: versionOf(stats),
    async read(offset, length) {
      // Opened for each read, so that the operator can replace the file under a running server.
      const file = await open(path);
      try {
        if (versionOf(await file.stat()) !== versionOf(stats)) throw mapChanged();
        const buffer = Buffer.allocUnsafe(Math.max(0, Math.min(length, stats.size - offset)));
        return buffer.subarray(0, (await file.read(buffer, 0, buffer.length, offset)).bytesRead);
      } finally {
        await file.close();
      }
    },
  };
}

export async function openRemoteFile(address: string): Promise<VersionedFile> {
  async function fetchRange(offset: number, length: number) {
    const response = await fetch(address, {
      headers: { range: `bytes=${offset}-${offset + length - 1}` },
      signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
    });
    if (response.status !== 206) {
      await response.body?.cancel();
      throw new Error(`A range request was answered with status ${response.status} instead of 206.`);
    }
    const { headers } = response;
    const size = Number(headers.get('content-range')?.split('/')[1]);
    const version = `${size}-${headers.get('etag') ?? headers.get('last-modified')}`;
    return { size, version, bytes: new Uint8Array(await response.arrayBuffer()) };
  }

  const { size, version } = await fetchRange(0, 1);
  return {
    size,
    version,
    async read(offset, length) {
      const range = await fetchRange(offset, length);
      if (range.version !== version) throw mapChanged();
      return range.bytes;
    },
  };
}
