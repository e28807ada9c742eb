import {
  decodeChunks,
  encodeChunks,
  FixFilter,
  haversineM,
  isAccurate,
  segmentsOfFixes,
  trackDistanceM,
} from '@bringsel/core';
import type { Fix, KeptFix, LatLon, PointFigures, Segments, TrackPoint } from '@bringsel/core';
import type { LocalReader } from '../db/reader';
import type { LocalTransaction } from '../db/transaction';
import { heldChunks, writeChunks } from '../tracks/chunk-store';

/**
 * The one writer of a track's points. A chosen fix is stored at once as a loose row, and loose rows are sealed into
 * a chunk now and then. The filter's provisional course is stored behind them, so a kill does not lose that either.
 * Whatever a failed transaction left unwritten stays here for the next.
 */
export class TrackWriter {
  private readonly filter: FixFilter;
  private segments: Segments = [];
  private readonly loose: KeptFix[] = [];
  private storedLoose = 0;
  private storedTip: Fix | undefined;
  private chunkCount = 0;
  private pointCount = 0;
  private distanceM = 0;
  private start: LatLon | null = null;
  private lastAccurate: TrackPoint | null = null;

  constructor(
    private readonly trackId: string,
    gapMs: number,
  ) {
    this.filter = new FixFilter(gapMs);
  }

  get progress() {
    const tip = this.filter.provisional;
    return { segments: this.segments, tip, distanceM: this.distanceM + trackDistanceM([tip]) };
  }

  get hasUnstored() {
    return this.storedLoose < this.loose.length || this.storedTip !== this.filter.provisional.at(-1);
  }

  /** Picks up what an earlier process stored. */
  async load(store: LocalReader) {
    const chunks = await heldChunks(store, this.trackId);
    this.chunkCount = chunks.length;
    for (const segment of decodeChunks(chunks))
      segment.forEach((point, index) => this.count(point, index === 0));
    const query = 'select fix from loose_fixes where track_id = ? order by position';
    this.keep((await store.sql.all<{ fix: string }>(query, this.trackId)).map(({ fix }) => JSON.parse(fix)));
    this.storedLoose = this.loose.length;
  }

  add(fix: Fix) {
    this.keep(this.filter.add(fix));
  }

  flush() {
    this.keep(this.filter.flush());
  }

  endSegment() {
    this.keep(this.filter.endSegment());
  }

  /** Call what it returns once the transaction has committed. */
  async store(transaction: LocalTransaction) {
    const { length } = this.loose;
    const tip = this.filter.provisional;
    await this.replaceRows(transaction, this.storedLoose, this.loose.slice(this.storedLoose), tip);
    return () => void ([this.storedLoose, this.storedTip] = [length, tip.at(-1)]);
  }

  /** `figures` cover exactly the sealed chunks. Call `committed` once the transaction has. */
  async seal(transaction: LocalTransaction) {
    const { length } = this.loose;
    const { start, distanceM, pointCount } = this;
    const chunks = encodeChunks(...segmentsOfFixes(this.loose));
    const figures: PointFigures = {
      start,
      distanceM,
      pointCount,
      chunkCount: this.chunkCount + chunks.length,
      shape: '',
    };
    const tip = this.filter.provisional;
    await this.replaceRows(transaction, 0, [], tip);
    await writeChunks(transaction, this.trackId, this.chunkCount, chunks);
    const committed = () => {
      this.loose.splice(0, length);
      [this.storedLoose, this.storedTip, this.chunkCount] = [0, tip.at(-1), figures.chunkCount];
    };
    return { figures, committed };
  }

  private async replaceRows({ sql }: LocalTransaction, from: number, chosen: KeptFix[], tip: Fix[]) {
    const fixes = [...chosen, ...tip.slice(1).map((fix) => ({ ...fix, startsSegment: false }))];
    await sql.run('delete from loose_fixes where track_id = ? and position >= ?', this.trackId, from);
    await sql.run(
      'insert into loose_fixes select ?, ? + key, value from json_each(?)',
      ...[this.trackId, from, JSON.stringify(fixes)],
    );
  }

  private keep(fixes: KeptFix[]) {
    // The segments themselves grow in place, so that a fix costs the same however long the track is.
    if (fixes.length > 0) this.segments = [...this.segments];
    for (const fix of fixes) {
      this.loose.push(fix);
      this.count(fix, fix.startsSegment);
    }
  }

  private count(point: TrackPoint, startsSegment: boolean) {
    if (startsSegment) {
      this.segments.push([]);
      this.lastAccurate = null;
    }
    this.segments.at(-1)!.push(point);
    this.pointCount++;
    if (!isAccurate(point)) return;
    this.start ??= { lat: point.lat, lon: point.lon };
    if (this.lastAccurate) this.distanceM += haversineM(this.lastAccurate, point);
    this.lastAccurate = point;
  }
}
