import { haversineM, positionReplySchema, type MissionState, type SentPosition } from '@bringsel/core';
import { debounce } from 'es-toolkit';
import { isFinalRefusal } from '../api/client';
import type { AppSession } from '../session/app-session';
import { RetryingJob } from '../sync/retrying-job';
import { currentSharing, endSharing } from './sharing';

export const POSITION_OUTBOX = `
  create table position_outbox (
    seq integer primary key autoincrement, mission_id text not null, role text not null, t integer not null, body text not null);
  create index position_outbox_by_time on position_outbox (t);`;

const STEP_MS = 3_000;
const STEP_M = 10;
const SOCKET_PAUSE_MS = 500;
const UPLOAD_EVERY_MS = 10_000;
const RECEIPT_PATIENCE_MS = 4_000;
const UPLOAD_TIMEOUT_MS = 15_000;
/** The first request after a gap is small, so that one bar of reception is enough to say where the team is. */
const FIRST_BATCH = 5;
const LATER_BATCHES = 200;

type Receipt = Pick<SentPosition, 'role' | 't'>;

/** Keeps each position until the server has confirmed it, over the socket or by an upload. */
export class PositionSender {
  private readonly uploads = new RetryingJob(() => this.uploadAll());
  private readonly uploadLeftovers = debounce(() => this.uploads.request(), RECEIPT_PATIENCE_MS);
  private readonly lastKept = new Map<string, SentPosition>();
  private readonly lastSentAt = new Map<string, number>();
  private lastUploadAt = -Infinity;

  constructor(
    private readonly session: AppSession,
    private readonly onState: (state: MissionState) => Promise<unknown>,
  ) {}

  /** In the background the socket may be dead without knowing it, so positions go by upload, which this waits for. */
  async send(missionId: string, position: SentPosition, { inBackground = false } = {}) {
    const { store, realtime } = this.session;
    const { role, t } = position;
    const last = this.lastKept.get(role);
    if (last && t - last.t < STEP_MS && haversineM(last, position) < STEP_M) return;
    this.lastKept.set(role, position);

    const unconfirmed = await store.sql.all('select 1 from position_outbox where role = ? limit 1', role);
    const now = store.now();
    const maySend = !inBackground && Math.abs(now - (this.lastSentAt.get(role) ?? 0)) >= SOCKET_PAUSE_MS;
    const sent = maySend && realtime.send('position', { missionId, ...position });
    if (sent) this.lastSentAt.set(role, now);

    // After sending, so that a phone with full storage stays on the map.
    const values = [missionId, role, t, JSON.stringify(position)];
    await store.sql.run(
      'insert into position_outbox (mission_id, role, t, body) values (?, ?, ?, ?)',
      ...values,
    );
    this.uploadLeftovers();
    const isDue = Math.abs(now - this.lastUploadAt) >= UPLOAD_EVERY_MS;
    if (isDue && (!sent || unconfirmed.length > 0)) await this.uploadNow();
  }

  confirm({ role, t }: Receipt) {
    return this.session.store.sql.run('delete from position_outbox where role = ? and t = ?', role, t);
  }

  uploadNow() {
    return this.uploads.runNow();
  }

  stop() {
    this.uploadLeftovers.cancel();
    return this.uploads.stop();
  }

  private async uploadAll() {
    const { store, sync } = this.session;
    for (let limit = FIRST_BATCH; ; limit = LATER_BATCHES) {
      const newest = await store.sql.all<{ seq: number; missionId: string; body: string }>(
        'select seq, mission_id as missionId, body from position_outbox order by t desc limit ?',
        limit,
      );
      const missionId = newest[0]?.missionId;
      if (!missionId) return;
      const batch = newest.filter((row) => row.missionId === missionId);
      this.lastUploadAt = store.now();
      const sharing = await currentSharing(store);
      const serverIsBehind = await this.hasUnsentStart(missionId);

      const reply = await this.post(
        missionId,
        batch.map(({ body }) => JSON.parse(body)),
      );
      if (reply) await this.onState(reply);
      if (!reply?.sharing && serverIsBehind) {
        void sync.syncNow();
        throw new Error('The server has yet to hear that sharing has started.');
      }
      await store.transact(async (records) => {
        await records.sql.run(
          'delete from position_outbox where seq in (select value from json_each(?))',
          JSON.stringify(batch.map(({ seq }) => seq)),
        );
        const unchanged =
          sharing?.missionId === missionId && sharing.since === (await currentSharing(records))?.since;
        if (!reply?.sharing && unchanged) await endSharing(records);
      });
    }
  }

  private async hasUnsentStart(missionId: string) {
    const { store, userId } = this.session;
    return (await store.find('positionSharing', { missionId, userId }))[0]?.syncState === 'local';
  }

  /** Null if the server will never take them. */
  private async post(missionId: string, positions: SentPosition[]) {
    try {
      const path = `/api/missions/${missionId}/positions`;
      const { data } = await this.session.api.post(path, { positions }, { timeout: UPLOAD_TIMEOUT_MS });
      return positionReplySchema.parse(data);
    } catch (error) {
      if (isFinalRefusal(error)) return null;
      throw error;
    }
  }
}
