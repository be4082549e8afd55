import { sql } from 'drizzle-orm';

import type { Dependencies } from '../dependencies.ts';

const LOCK_TIMEOUT_MIN = 2;

/**
 * graphile-worker keeps a killed process's jobs locked for 4 hours. A job group whose newest lock has
 * timed out is dead, or runs only long jobs: imports and polls, whose leases make a second run a no-op.
 */
export async function unlockAbandonedJobs({ database }: Dependencies): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where locked_by is not null
      group by locked_by
      having max(locked_at) < now() - make_interval(mins => ${LOCK_TIMEOUT_MIN})
    ))`);
}
