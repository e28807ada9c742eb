import { decodeChunks, trackFigures, type Track } from '@bringsel/core';
import { pick } from 'es-toolkit';
import type { LocalStore } from '../db/store';
import type { LocalTransaction } from '../db/transaction';
import { currentSharing } from '../missions/sharing';
import { heldChunks } from '../tracks/chunk-store';
import { isServerWritten, type Feed, type RecordedTrack, type Recording } from './recording';
import { isRecordBehind, revealWorkedTrail, saveTrackRecord } from './track-records';
import { TrackWriter } from './track-writer';

/** Each chunk costs a request, which outweighs its points. A fix is safe on the device long before. */
const SEAL_EVERY_MS = 120_000;
const SEAL_ON_MISSION_MS = 30_000;
/** At rest nothing is stored, but a kill should not take that time off the recording. */
const NOTE_LIFE_EVERY_MS = 30_000;
/** A tracker reports every second or so. A phone under trees can be silent for much longer. */
const GAP_MS: Record<Feed, number> = { phone: 120_000, tracker: 30_000 };

/** Writes one recording to the device's database. Its calls must not overlap, and each may be repeated after a failure. */
export class Journal {
  readonly writers = new Map<Feed, TrackWriter>();
  private saved: Recording | null = null;
  private sealedAt = 0;
  private aliveAt = 0;

  constructor(
    private readonly store: LocalStore,
    recording: Recording,
  ) {
    for (const track of recording.tracks) {
      if (!isServerWritten(recording, track))
        this.writers.set(track.feed, new TrackWriter(track.id, GAP_MS[track.feed]));
    }
  }

  /** What an earlier process left, with its last sign of life. */
  static async reopen(store: LocalStore) {
    const [row] = await store.sql.all<{ body: string; alive_at: number }>('select * from recording');
    if (!row) return null;
    const recording: Recording = JSON.parse(row.body);
    const journal = new Journal(store, recording);
    for (const writer of journal.writers.values()) await writer.load(store);
    return { recording, journal, aliveAt: row.alive_at };
  }

  async save(recording: Recording) {
    const now = this.store.now();
    const hasRunFor = (ms: number, since: number) =>
      recording.state === 'running' && Math.abs(now - since) >= ms;
    const isDue =
      hasRunFor(SEAL_EVERY_MS, this.sealedAt) ||
      (hasRunFor(SEAL_ON_MISSION_MS, this.sealedAt) && !!(await currentSharing(this.store)));
    if (recording !== this.saved || isDue) {
      await this.commit((transaction) => this.seal(transaction, recording));
      [this.saved, this.sealedAt] = [recording, now];
    } else if (
      hasRunFor(NOTE_LIFE_EVERY_MS, this.aliveAt) ||
      [...this.writers.values()].some((writer) => writer.hasUnstored)
    ) {
      await this.commit(async (transaction) => {
        await transaction.sql.run('update recording set alive_at = ?', this.store.now());
        const whenCommitted = [];
        for (const writer of this.writers.values()) whenCommitted.push(await writer.store(transaction));
        return whenCommitted;
      });
    }
  }

  /** Returns the finished tracks. One that never got a point is removed. */
  finish(recording: Recording): Promise<Track[]> {
    return this.store.transact(async (transaction) => {
      const finished: Track[] = [];
      for (const track of recording.tracks) {
        const figures = await this.finalFigures(transaction, track);
        if (figures?.pointCount === 0) {
          await transaction.remove('track', track.id);
          continue;
        }
        const waypoints = finished.length === 0 ? recording.marks : [];
        const end = { ...figures, status: 'finished' as const, endedAt: recording.changedAt, waypoints };
        finished.push(await saveTrackRecord(transaction, recording, track, end));
      }
      if (finished.length > 0) await revealWorkedTrail(transaction, recording);
      await transaction.sql.run('delete from recording');
      return finished;
    });
  }

  private async commit(work: (transaction: LocalTransaction) => Promise<(() => void)[]>) {
    for (const committed of await this.store.transact(work)) committed();
    this.aliveAt = this.store.now();
  }

  private async seal(transaction: LocalTransaction, recording: Recording) {
    const whenCommitted = [];
    for (const track of recording.tracks) {
      const sealed = await this.writers.get(track.feed)?.seal(transaction);
      if (sealed) whenCommitted.push(sealed.committed);
      if (recording !== this.saved || (await isRecordBehind(transaction, track.id))) {
        await saveTrackRecord(transaction, recording, track, sealed?.figures);
      }
    }
    await transaction.sql.run(
      'insert or replace into recording values (1, ?, ?)',
      JSON.stringify(recording),
      this.store.now(),
    );
    return whenCommitted;
  }

  private async finalFigures(transaction: LocalTransaction, { id, feed }: RecordedTrack) {
    if (!(await this.writers.get(feed)?.seal(transaction))) return null;
    const chunks = await heldChunks(transaction, id);
    const figures = trackFigures(decodeChunks(chunks));
    return { ...pick(figures, ['start', 'distanceM', 'pointCount', 'shape']), chunkCount: chunks.length };
  }
}
