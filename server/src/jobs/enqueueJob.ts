import { toInstant } from '@daylark/core';
import { sql } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';

export type JobOptions = {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Epoch milliseconds on the database's clock. The default is now. */
  runAt?: number;
  /** The default is 25, with exponential backoff. */
  maxAttempts?: number;
  /** Lower numbers run first. The default is 0. */
  priority?: number;
  /** The id or email of the user whose deletion removes the job. The default is `payload.userId`. */
  owner?: string;
};

export type JobRequest = JobOptions & { name: string; payload: object };

/** The public `jobs` view has no payload, so the owner is stored as a flag. */
function getOwnerFlags({ owner, payload }: JobRequest): string[] | undefined {
  const flag = owner ?? (payload as { userId?: string }).userId;
  return flag ? [flag] : undefined;
}

/** Enqueues `jobs` in one statement. Inside a transaction, they exist only if it commits. */
export async function enqueueJobs(db: Queryable, jobs: readonly JobRequest[]): Promise<void> {
  if (jobs.length === 0) return;
  const jobSpecs = jobs.map((job) => ({
    identifier: job.name,
    payload: job.payload,
    job_key: job.jobKey,
    run_at: job.runAt === undefined ? undefined : toInstant(job.runAt),
    max_attempts: job.maxAttempts,
    priority: job.priority,
    flags: getOwnerFlags(job),
  }));
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(jobSpecs)})
    ))`);
}

export function enqueueJob(
  db: Queryable,
  name: string,
  payload: object,
  options?: JobOptions,
): Promise<void> {
  return enqueueJobs(db, [{ ...options, name, payload }]);
}

/** Deletes the waiting jobs of `owners`. A job that is already running is left to finish. */
export async function deleteOwnedJobs(db: Queryable, owners: readonly string[]): Promise<void> {
  await db.execute(sql`
    select count(*) from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where flags ?| ${sql.param(owners)}
    ))`);
}
