import { setTimeout as sleep } from 'node:timers/promises';
import { carrierKey, Refusal, sharesAt, type LivePosition, type SentPosition } from '@bringsel/core';
import { sql } from 'drizzle-orm';
import { chunk, groupBy, sortBy, uniq } from 'es-toolkit';
import type { Context } from '../context';
import type { Audience } from './audiences';
import { appendingToTrails, type MissionPosition } from './trail-pages';

export const POSITIONS_STORED = 'missions.positions';
export const TRAILS_FILLED = 'missions.trailsFilled';

const GATHER_MS = 40;
const MAX_WAITING = 50_000;
/** So many fit into one message on the bus. */
const POSITIONS_PER_MESSAGE = 24;
/** Of a longer run only the newest are passed on. Maps fetch the rest, thinned. */
const NEWEST_PER_CARRIER = 5;

/** Stores positions and passes them on. All that arrive at about the same moment share one statement. */
export class PositionIntake {
  private waiting: MissionPosition[] = [];
  private nextWrite: Promise<void> | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly context: Context) {}

  /** Resolves once the positions are stored. Those from a time when the member was not sharing are dropped. */
  async take({ mission, members, dogIds }: Audience, userId: string, sent: SentPosition[]) {
    if (this.waiting.length > MAX_WAITING)
      throw new Refusal('rate_limited', 'The server is behind. Send these again.', { status: 429 });
    const terms = members.get(userId);
    const now = this.context.now();
    const positions = sent
      .map((position): LivePosition => {
        const dogId = position.role === 'dog' && dogIds.has(position.dogId) ? position.dogId : null;
        // A clock that runs ahead must not keep a silent team looking fresh.
        return { ...position, userId, dogId, t: Math.min(position.t, now) };
      })
      .filter(({ t }) => terms && t >= mission.createdAt && sharesAt(t, terms));
    if (positions.length === 0) return;
    for (const position of positions) this.waiting.push({ missionId: mission.id, position });
    await (this.nextWrite ??= this.writeSoon());
  }

  async drained() {
    await this.lastWrite;
  }

  private writeSoon() {
    const writing = Promise.all([this.lastWrite, sleep(GATHER_MS)]).then(() => {
      this.nextWrite = null;
      return this.write(this.waiting.splice(0));
    });
    // Those who wait for this write hear of its failure. The next one starts regardless.
    this.lastWrite = writing.catch(() => {});
    return writing;
  }

  private async write(batch: MissionPosition[]) {
    const { db, bus } = this.context;
    const inOrder = sortBy(batch, [({ position }) => position.t]);
    const runs = Object.values(
      groupBy(inOrder, ({ missionId, position }) => missionId + carrierKey(position)),
    );
    const newest = runs.flatMap((run) => run.slice(-NEWEST_PER_CARRIER));
    const filled = runs.filter((run) => run.length > NEWEST_PER_CARRIER).map((run) => run[0]!.missionId);
    const news = [
      ...chunk(newest, POSITIONS_PER_MESSAGE).map((part) => [POSITIONS_STORED, part] as const),
      ...uniq(filled).map((missionId) => [TRAILS_FILLED, missionId] as const),
    ];
    await db.execute(sql`with stored as (${appendingToTrails(inOrder)}) ${bus.publishing(news)}`);
  }
}
