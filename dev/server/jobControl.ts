import { setTimeout as sleep } from 'node:timers/promises';

import type { Dependencies } from '@daylark/server/src/dependencies.ts';
import { listPeriodicJobs } from '@daylark/server/src/jobs/startWorker.ts';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 300_000;

// A job locked before this process started belongs to a killed worker, and stays locked for minutes.
const ACTIVE_JOB_QUERY = `
  select task_identifier from graphile_worker.jobs
  where locked_at >= $1 or (locked_at is null and run_at <= now() and attempts < max_attempts)
  limit 1`;

/** Resolves when no job is running or due. A failed job that awaits its retry is not due. */
export async function waitForJobs({ database }: Dependencies): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    const { rows } = await database.$client.query<{ task_identifier: string }>(ACTIVE_JOB_QUERY, [
      new Date(performance.timeOrigin),
    ]);
    if (!rows[0]) return;
    if (Date.now() > deadline) {
      throw new Error(`Job ${rows[0].task_identifier} is unfinished after ${TIMEOUT_MS} ms.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Runs each periodic job once, and waits for the jobs that it enqueues. */
export async function runPeriodicJobs(dependencies: Dependencies): Promise<void> {
  for (const job of listPeriodicJobs(dependencies)) {
    await job.run(dependencies);
    await waitForJobs(dependencies);
  }
}
