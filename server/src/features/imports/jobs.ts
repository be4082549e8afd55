import { DAY_MS, IMPORT_STATUSES, type ImportStatus, toInstant } from '@daylark/core';
import { and, eq, lt, or } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';

import { DATABASE_NOW } from '../../db/columnTypes.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs, type JobRequest } from '../../jobs/enqueueJob.ts';
import { createItemExtractor } from './itemExtractor.ts';
import { type ImportIds, readImport } from './readImport.ts';
import { importJobs } from './tables.ts';

const BUSY_DELAY_MS = 500;

/** `processing` and `failed` imports still hold their upload. */
const RETENTION_DAYS: Record<ImportStatus, number> = {
  processing: 1,
  failed: 1,
  review: 30,
  done: 30,
};

export function createReadJobRequest(ids: ImportIds): JobRequest {
  return { name: 'readImport', payload: ids, jobKey: `readImport:${ids.importId}` };
}

export function createImportJobs(dependencies: Dependencies): TaskList {
  const extractItems = createItemExtractor();
  const activeUserIds = new Set<string>();
  return {
    async readImport(payload) {
      const ids = payload as ImportIds;
      // One import runs for each user. Waiting here would take the job slots of other users.
      if (activeUserIds.has(ids.userId)) {
        const runAt = Date.now() + BUSY_DELAY_MS;
        await enqueueJobs(dependencies.database, [{ ...createReadJobRequest(ids), runAt }]);
        return;
      }
      activeUserIds.add(ids.userId);
      try {
        await readImport({ ...dependencies, extractItems }, ids);
      } finally {
        activeUserIds.delete(ids.userId);
      }
    },
  };
}

/** The queue keeps a killed worker's job locked for minutes, so an expired lease enqueues a new one. */
export async function resumeStalledImports({ database }: Dependencies): Promise<void> {
  const stalledImports = await database
    .select({ importId: importJobs.id, userId: importJobs.userId })
    .from(importJobs)
    .where(and(eq(importJobs.status, 'processing'), lt(importJobs.leaseExpiresAt, DATABASE_NOW)));
  await enqueueJobs(database, stalledImports.map(createReadJobRequest));
}

export async function deleteExpiredImports({ database, clock }: Dependencies): Promise<void> {
  const conditions = IMPORT_STATUSES.map((status) => {
    const cutoff = toInstant(clock.now() - RETENTION_DAYS[status] * DAY_MS);
    return and(eq(importJobs.status, status), lt(importJobs.createdAt, cutoff));
  });
  await database.delete(importJobs).where(or(...conditions));
}
