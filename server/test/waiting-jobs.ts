import { sql } from 'drizzle-orm';
import { vi } from 'vitest';

export const waitingJobs = async ({ context }, task = '%') =>
  (await context.db.execute(sql`select * from graphile_worker.jobs where task_identifier like ${task}`)).rows;

/** Runs the task's jobs without their delay, and returns once each is done or has failed. */
export async function runJobsNow(server, task) {
  await server.context.db.execute(sql`
    select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where task_identifier = ${task}), now())`);
  await vi.waitUntil(async () => (await waitingJobs(server, task)).every((job) => job.last_error), {
    timeout: 30_000,
  });
}
