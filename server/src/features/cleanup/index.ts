import { toInstant } from '@daylark/core';
import { lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Dependencies, Feature } from '../../dependencies.ts';
import { idempotencyKeys, rateLimits } from '../../http/tables.ts';
import { unlockAbandonedJobs } from '../../jobs/unlockAbandonedJobs.ts';
import { magicLinks, nonces, sessionTokens } from '../auth/tables.ts';
import { checkpoints, tombstones } from '../changes/tables.ts';

const FAILED_JOB_RETENTION_DAYS = 7;
const IDEMPOTENCY_RETENTION_DAYS = 90;
const CHECKPOINT_RETENTION_DAYS = 30;

/** A tombstone must outlive every checkpoint that precedes it, or a valid cursor would miss it. */
const TOMBSTONE_RETENTION_DAYS = CHECKPOINT_RETENTION_DAYS + 1;

function matchOlderThan(column: SQLWrapper, dayCount: number): SQL {
  return sql`${column} < now() - make_interval(days => ${dayCount})`;
}

/** Compares each column with the clock that wrote it. */
async function deleteExpiredRows({ clock, database }: Dependencies): Promise<void> {
  for (const table of [magicLinks, nonces, sessionTokens]) {
    await database.delete(table).where(lt(table.expiresAt, toInstant(clock.now())));
  }
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  await database
    .delete(idempotencyKeys)
    .where(matchOlderThan(idempotencyKeys.createdAt, IDEMPOTENCY_RETENTION_DAYS));
  await database
    .delete(checkpoints)
    .where(matchOlderThan(checkpoints.supersededAt, CHECKPOINT_RETENTION_DAYS));
  await database
    .delete(tombstones)
    .where(matchOlderThan(tombstones.createdAt, TOMBSTONE_RETENTION_DAYS));
  await database.execute(sql`
    select count(*) from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and ${matchOlderThan(sql`run_at`, FAILED_JOB_RETENTION_DAYS)}
    ))`);
}

export const cleanupFeature: Feature = {
  periodicJobs: [
    { name: 'deleteExpiredRows', cron: '17 * * * *', run: deleteExpiredRows },
    { name: 'unlockAbandonedJobs', cron: '* * * * *', run: unlockAbandonedJobs },
  ],
};
