import { PbfReader, PbfWriter } from 'pbf';
import type { Segments, TrackPoint } from '../geo';
import { Refusal } from '../refusal';

// A chunk is a row of runs. A run is a header, `count * 16 + flags`, and that many points which know the same fields.
// Each value is a zigzag varint: the step from the same field's last value in the chunk.
// The header 0 and a time make a rewind, which takes back the track's points from that time on.

export type Chunk = Uint8Array;

export const MAX_CHUNK_POINTS = 4_096;

const HAS_ELEVATION = 1;
const HAS_TIME = 2;
const HAS_ACCURACY = 4;
const STARTS_SEGMENT = 8;
const FLAG_RANGE = 16;
const REWIND = 0;

const STEPS_PER_DEGREE = 1e7;
const STEPS_PER_METRE = 10;
const MAX_METRES = 1e7;
const LAST_TIME = Date.UTC(2200, 0, 1);

export const damagedPoints = () =>
  new Refusal('damaged_points', 'These bytes are not track points.', { status: 400 });

/** A value that cannot be true counts as unknown. */
const flagsOf = ({ ele, t, acc }: TrackPoint) =>
  (ele !== null && ele >= -MAX_METRES && ele <= MAX_METRES ? HAS_ELEVATION : 0) |
  (t !== null && t >= 0 && t <= LAST_TIME ? HAS_TIME : 0) |
  (acc !== null && acc >= 0 ? HAS_ACCURACY : 0);

const isOnEarth = ({ lat, lon }: TrackPoint) => lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;

/** Rounds up, so that a point beyond the usable accuracy stays beyond it. */
const accuracySteps = (acc: number) => Math.ceil(Math.min(acc, MAX_METRES) * STEPS_PER_METRE - 1e-6);

type Run = { flags: number; points: TrackPoint[] };

function writeChunk(runs: Run[]): Chunk {
  const writer = new PbfWriter();
  const step = (from: number, to: number) => {
    writer.writeSVarint(to - from);
    return to;
  };
  let [lat, lon, ele, t, acc] = [0, 0, 0, 0, 0];
  for (const { flags, points } of runs) {
    writer.writeVarint(points.length * FLAG_RANGE + flags);
    for (const point of points) {
      lat = step(lat, Math.round(point.lat * STEPS_PER_DEGREE));
      lon = step(lon, Math.round(point.lon * STEPS_PER_DEGREE));
      if (flags & HAS_ELEVATION) ele = step(ele, Math.round(point.ele! * STEPS_PER_METRE));
      if (flags & HAS_TIME) t = step(t, Math.round(point.t!));
      if (flags & HAS_ACCURACY) acc = step(acc, accuracySteps(point.acc!));
    }
  }
  return writer.finish().slice();
}

/** With `continues`, the first points carry on the segment that the track's earlier chunks end in. */
export function encodeChunks(segments: Segments, { continues = false } = {}): Chunk[] {
  const chunks: Chunk[] = [];
  let runs: Run[] = [];
  let room = MAX_CHUNK_POINTS;
  segments.forEach((segment, index) => {
    let start = continues && index === 0 ? 0 : STARTS_SEGMENT;
    let run: Run | undefined;
    for (const point of segment) {
      if (!isOnEarth(point)) throw damagedPoints();
      const flags = flagsOf(point);
      if (!run || (run.flags & ~STARTS_SEGMENT) !== flags)
        runs.push((run = { flags: flags | start, points: [] }));
      run.points.push(point);
      start = 0;
      if (--room > 0) continue;
      chunks.push(writeChunk(runs));
      [runs, run, room] = [[], undefined, MAX_CHUNK_POINTS];
    }
  });
  if (runs.length > 0) chunks.push(writeChunk(runs));
  return chunks;
}

/** Lets a track's end be written anew although no chunk ever changes. */
export function rewindChunk(since: number): Chunk {
  const writer = new PbfWriter();
  writer.writeVarint(REWIND);
  writer.writeVarint(since);
  return writer.finish().slice();
}

function rewind(segments: Segments, since: number) {
  for (let last = segments.at(-1); last && (last.at(-1)?.t ?? -1) >= since; last = segments.at(-1)) {
    last.pop();
    if (last.length === 0) segments.pop();
  }
}

function readChunk(chunk: Chunk, segments: Segments) {
  const reader = new PbfReader(chunk);
  let [lat, lon, ele, t, acc] = [0, 0, 0, 0, 0];
  let room = MAX_CHUNK_POINTS;
  do {
    const header = reader.readVarint();
    if (header === REWIND) {
      rewind(segments, reader.readVarint());
      continue;
    }
    const flags = header % FLAG_RANGE;
    const count = (header - flags) / FLAG_RANGE;
    room -= count;
    if (count === 0 || room < 0) throw damagedPoints();
    if (flags & STARTS_SEGMENT || segments.length === 0) segments.push([]);
    const segment = segments.at(-1)!;
    for (let index = 0; index < count; index++) {
      const point = {
        lat: (lat += reader.readSVarint()) / STEPS_PER_DEGREE,
        lon: (lon += reader.readSVarint()) / STEPS_PER_DEGREE,
        ele: flags & HAS_ELEVATION ? (ele += reader.readSVarint()) / STEPS_PER_METRE : null,
        t: flags & HAS_TIME ? (t += reader.readSVarint()) : null,
        acc: flags & HAS_ACCURACY ? (acc += reader.readSVarint()) / STEPS_PER_METRE : null,
      };
      if (!isOnEarth(point) || flagsOf(point) !== (flags & ~STARTS_SEGMENT)) throw damagedPoints();
      segment.push(point);
    }
  } while (reader.pos < chunk.length);
}

/** Takes consecutive chunks of one track, from any chunk on. Given the segments before them, it extends those. */
export function decodeChunks(chunks: readonly Chunk[], segments: Segments = []): Segments {
  try {
    for (const chunk of chunks) readChunk(chunk, segments);
  } catch {
    throw damagedPoints();
  }
  return segments;
}
