import { Refusal } from '@bringsel/core';
import type { ByteSource } from '@bringsel/core/map-archives';

/** A map never takes the room that a night's recording needs. */
const RESERVE_BYTES = 100e6;

/** An account's map files on this device. They are written in parts of `MAP_PART_BYTES`. */
export interface MapFolder {
  writePart(fileName: string, index: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A file that does not exist is empty. */
  open(fileName: string): Promise<ByteSource>;
  remove(fileName: string): Promise<void>;
  list(): Promise<string[]>;
  freeBytes(): Promise<number>;
}

export async function assertRoomFor(bytes: number, folder: MapFolder) {
  const free = Math.max(0, (await folder.freeBytes()) - RESERVE_BYTES);
  if (bytes <= free) return;
  const details = { needed: Math.ceil(bytes / 1e6), free: Math.floor(free / 1e6) };
  throw new Refusal('no_room_for_map', 'The device has too little free space.', { details });
}
