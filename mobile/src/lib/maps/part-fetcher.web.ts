import { MAP_PART_BYTES } from '@bringsel/core';
import type * as Native from './part-fetcher';
import { readInto } from './read-into';

/** Not through axios, which cannot read into a buffer. A refusal is put into words when the next attempt announces the area. */
export const partFetcher: typeof Native.partFetcher = ({ serverUrl, token }) => {
  // The extra byte tells a whole part from something longer.
  let part = new Uint8Array(MAP_PART_BYTES + 1);
  return async (path, { timeout, signal }) => {
    const { ok, status, body } = await fetch(serverUrl + path, {
      headers: { authorization: `Bearer ${token}` },
      signal: AbortSignal.any([signal, AbortSignal.timeout(timeout)]),
    });
    if (!ok || !body) throw new Error(`A part was answered with status ${status}.`);
    return (part = await readInto(part.buffer, body));
  };
};
