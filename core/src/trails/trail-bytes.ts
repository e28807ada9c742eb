import { PbfReader, PbfWriter } from 'pbf';
import { z } from 'zod';
import type { LatLon } from '../geo';
import { field, MARK_KINDS, trackSchema } from '../records';
import type { HandedTrail } from './hand-over';

/** Rounding to these moves a point by 0.4 m at most. */
const STEPS_PER_DEGREE = 200_000;

type Fix = LatLon & { t: number | null };

const fixSchema = field.latLon().extend({ t: field.instant().nullable(), ele: z.null(), acc: z.null() });

const handedTrailSchema = z.object({
  name: trackSchema.shape.name,
  from: field.text(120),
  blind: z.boolean(),
  segments: z.array(z.array(fixSchema).min(1)).min(1),
  waypoints: trackSchema.shape.waypoints,
});

/** docs/tracks.md describes the layout. */
export function trailToBytes({ blind, name, from, segments, waypoints }: HandedTrail): Uint8Array {
  const writer = new PbfWriter();
  let last = [0, 0, 0];

  function writeFix({ lat, lon, t }: Fix) {
    const steps = [lat * STEPS_PER_DEGREE, lon * STEPS_PER_DEGREE, (t ?? 0) / 1000].map(Math.round);
    steps.forEach((step, axis) => writer.writeSVarint(step - last[axis]!));
    last = steps;
  }

  function writeList<Item>(items: readonly Item[], writeItem: (item: Item) => void) {
    writer.writeVarint(items.length);
    items.forEach(writeItem);
  }

  writer.writeBoolean(blind);
  writer.writeString(name);
  writer.writeString(from);
  writeList(segments, (segment) => writeList(segment, writeFix));
  writeList(waypoints, (waypoint) => {
    writeFix(waypoint);
    writer.writeVarint(waypoint.mark ? MARK_KINDS.indexOf(waypoint.mark) + 1 : 0);
    writer.writeString(waypoint.name ?? '');
  });
  return writer.finish();
}

/** Throws on bytes that hold no valid trail. */
export function trailFromBytes(bytes: Uint8Array): HandedTrail {
  const reader = new PbfReader(bytes);
  let [lat, lon, seconds] = [0, 0, 0];

  function readFix(): Fix {
    lat += reader.readSVarint();
    lon += reader.readSVarint();
    seconds += reader.readSVarint();
    return { lat: lat / STEPS_PER_DEGREE, lon: lon / STEPS_PER_DEGREE, t: seconds * 1000 || null };
  }

  const readList = <Item>(readItem: () => Item) =>
    Array.from({ length: z.int().max(bytes.length).parse(reader.readVarint()) }, readItem);

  const trail = {
    blind: reader.readBoolean(),
    name: reader.readString(),
    from: reader.readString(),
    segments: readList(() => readList(() => ({ ...readFix(), ele: null, acc: null }))),
    waypoints: readList(() => ({
      ...readFix(),
      mark: MARK_KINDS[reader.readVarint() - 1],
      name: reader.readString() || null,
    })),
  };
  if (reader.pos > bytes.length) throw new RangeError('The trail is cut off.');
  return handedTrailSchema.parse(trail);
}
