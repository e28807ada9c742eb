import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type CronItem, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Database } from './db/connect';
import { databaseErrorOf } from './db/errors';

/** A job with the same `key` replaces the one that still waits. If both payloads are lists, they are joined. */
type JobOptions = { delayMs?: number; key?: string };

/** Work that must survive a restart. A job that throws is tried again, with backoff. */
export class Jobs {
  private readonly tasks: TaskList = {};
  private readonly schedule: CronItem[] = [];
  private runner?: Runner;

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: FastifyBaseLogger,
  ) {}

  define<Payload>(name: string, work: (payload: Payload) => Promise<unknown>) {
    this.tasks[name] = async (payload) => {
      // The worker stores and logs the error, and a failed query's own message lists its parameters.
      await work(payload as Payload).catch((error: unknown) =>
        Promise.reject(databaseErrorOf(error) ?? error),
      );
    };
  }

  /** Runs on one of the servers whenever the cron pattern matches. */
  every(pattern: string, name: string, work: () => Promise<unknown>) {
    this.define(name, work);
    this.schedule.push({ task: name, match: pattern });
  }

  async start() {
    this.runner = await run({
      pgPool: this.pool,
      taskList: this.tasks,
      parsedCronItems: parseCronItems(this.schedule),
      concurrency: 4,
      pollInterval: 1_000,
      noHandleSignals: true,
      logger: new Logger(() => (level, message) => {
        if (level === 'error') this.log.warn(message.split('\n')[0]);
      }),
    });
  }

  async stop() {
    await this.runner?.stop();
  }
}

/** Given a transaction, the job exists only if that commits. */
export async function enqueueJob(
  db: Database,
  name: string,
  payload: object,
  { delayMs = 0, key }: JobOptions = {},
) {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json,
      run_at => now() + ${delayMs} * interval '1 millisecond', job_key => ${key ?? null})`);
}

/** Drops every waiting job whose key names the user, such as mail that could not go out yet. */
export const dropJobsFor = (db: Database, userId: string) =>
  db.execute(
    sql`select graphile_worker.remove_job(key) from graphile_worker.jobs where strpos(key, ${userId}) > 0`,
  );
