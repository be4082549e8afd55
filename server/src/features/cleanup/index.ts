import { toInstant } from '@daylark/core';
import { lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/database.ts';
import type { Dependencies, Feature } from '../../dependencies.ts';
import { idempotencyKeys, rateLimits } from '../../http/tables.ts';
import { unlockAbandonedJobs } from '../../jobs/unlockAbandonedJobs.ts';
import { magicLinks, nonces, sessionTokens } from '../auth/tables.ts';
import { getSyncWindow } from '../calendars/syncWindow.ts';
import { eventWrites } from '../calendars/tables.ts';
import { checkpoints, tombstones } from '../changes/tables.ts';

/** Keeps each statement under the statement timeout. */
const DELETE_BATCH_SIZE = 10_000;

const FAILED_JOB_RETENTION_DAYS = 7;
const IDEMPOTENCY_RETENTION_DAYS = 90;
const CHECKPOINT_RETENTION_DAYS = 30;

/** A tombstone must outlive every checkpoint that precedes it, or a valid cursor would miss it. */
const TOMBSTONE_RETENTION_DAYS = CHECKPOINT_RETENTION_DAYS + 1;

function matchOlderThan(column: SQLWrapper, dayCount: number): SQL {
  return sql`${column} < now() - make_interval(days => ${dayCount})`;
}

async function deleteInBatches(database: Database, table: PgTable, condition: SQL): Promise<void> {
  const { rowCount } = await database.execute(sql`
    delete from ${table} where ctid = any(array(
      select ctid from ${table} where ${condition} limit ${DELETE_BATCH_SIZE}
    )) and ${condition}`);
  if (rowCount === DELETE_BATCH_SIZE) await deleteInBatches(database, table, condition);
}

/** Compares each column with the clock that wrote it. */
async function deleteExpiredRows({ clock, database }: Dependencies): Promise<void> {
  for (const table of [magicLinks, nonces, sessionTokens]) {
    await deleteInBatches(database, table, lt(table.expiresAt, toInstant(clock.now())));
  }
  await deleteInBatches(database, rateLimits, lt(rateLimits.expire, Date.now()));
  for (const [column, dayCount] of [
    [idempotencyKeys.createdAt, IDEMPOTENCY_RETENTION_DAYS],
    [checkpoints.supersededAt, CHECKPOINT_RETENTION_DAYS],
    [tombstones.createdAt, TOMBSTONE_RETENTION_DAYS],
  ] as const) {
    await deleteInBatches(database, column.table, matchOlderThan(column, dayCount));
  }
  // No listing resumes a suspended write once its event has left the sync window.
  const isUnreachable = sql`${eventWrites.suspendedAt} is not null
    and ${eventWrites.baseEvent} ->> 'end' < ${toInstant(getSyncWindow(clock.now()).start)} collate "C"`;
  await deleteInBatches(database, eventWrites, isUnreachable);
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
