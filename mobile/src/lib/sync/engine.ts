import { Refusal, type SyncReply } from '@bringsel/core';
import { createStore } from 'zustand/vanilla';
import { isSignedOut, type Api } from '../api/client';
import type { LocalStore } from '../db/store';
import { applyPull } from './apply-pull';
import { applyResult, nextBatch } from './outbox';
import { handBackLost, holdsLost } from './restore';
import { RetryingJob } from './retrying-job';
import { sendUploads, type SendUpload } from './uploads';

export type SyncStatus = {
  busy: boolean;
  /** Why the last exchange failed, until one succeeds. */
  problem: unknown;
  /** While a long pull runs, the share of it that is done. */
  progress: number | null;
  lastSyncedAt: number | null;
};

export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    busy: false,
    problem: null,
    progress: null,
    lastSyncedAt: null,
  }));
  private readonly stopping = new AbortController();
  private readonly records = this.job(() => this.exchangeRecords());
  /** A lane per kind of upload, so that a slow photo never holds up a track. */
  private readonly lanes: RetryingJob[];
  private jobsAtWork = 0;

  constructor(
    private readonly store: LocalStore,
    private readonly api: Api,
    uploaders: Record<string, SendUpload>,
  ) {
    this.lanes = Object.entries(uploaders).map(([kind, send]) =>
      this.job(async () => {
        // Only a cursor from after the upload shows that a restored backup has lost it.
        if (await sendUploads(store, kind, send, this.stopping.signal)) await this.records.runNow();
      }),
    );
  }

  /** Syncs now, and after each local write from here on. */
  start() {
    this.store.onChange((topics) => {
      if (topics.has('queued')) this.records.request();
      else if (topics.has('queuedFile')) this.lanes.forEach((lane) => lane.request());
    });
    void this.syncNow();
  }

  /** Skips any backoff. Resolves once this attempt is over, whether or not it got through. */
  async syncNow() {
    await this.records.runNow();
    if (!this.status.getState().problem) await Promise.all(this.lanes.map((lane) => lane.runNow()));
  }

  async stop() {
    this.stopping.abort();
    await Promise.all([this.records, ...this.lanes].map((job) => job.stop()));
  }

  private job(work: () => Promise<void>) {
    return new RetryingJob(async () => {
      this.status.setState({ busy: ++this.jobsAtWork > 0 });
      try {
        await work();
      } catch (error) {
        // The queue stays as it is, for the engine that the next sign-in starts.
        if (isSignedOut(error)) void this.stop();
        throw error;
      } finally {
        this.status.setState({ busy: --this.jobsAtWork > 0 });
      }
    });
  }

  private async exchangeRecords() {
    try {
      let pulled = 0;
      for (let more = true; more;) {
        const { results, pages, remaining } = await this.exchange();
        pulled += pages.reduce((count, page) => count + page.records.length + page.removed.length, 0);
        this.status.setState({
          problem: null,
          progress: remaining > 0 ? pulled / (pulled + remaining) : null,
        });
        this.lanes.forEach((lane) => lane.request());
        more =
          remaining > 0 ||
          (await handBackLost(this.store, this.api, this.stopping.signal)) ||
          ((results.length > 0 || pages.length > 0) && (await nextBatch(this.store.sql)).length > 0);
      }
      this.status.setState({ lastSyncedAt: this.store.now() });
    } catch (problem) {
      this.status.setState({ problem, progress: null });
      throw problem;
    }
  }

  /** Answers and cursors commit together, so the device never counts a change as synced that its cursor predates. */
  private async exchange(): Promise<SyncReply> {
    const { store } = this;
    // Queued changes may build on what a restored server has yet to get back.
    const changes = (await holdsLost(store.sql)) ? [] : await nextBatch(store.sql);
    const rows = await store.sql.all<{ scope: string; cursor: string }>('select * from cursors');
    const cursors = Object.fromEntries(rows.map(({ scope, cursor }) => [scope, cursor]));
    const { signal } = this.stopping;
    const { data: reply } = await this.api.post<SyncReply>('/api/sync', { changes, cursors }, { signal });
    if (!Array.isArray(reply.results))
      throw new Refusal('offline', 'Something else answered.', { status: 0 });

    await store.setClock(reply.now);
    await store.transact(async (transaction) => {
      const sent = new Map(changes.map((change) => [change.changeId, change]));
      for (const result of reply.results) await applyResult(transaction, sent.get(result.changeId)!, result);
      await applyPull(transaction, reply);
    });
    return reply;
  }
}
