import { randomUUID } from 'node:crypto';

import { and, eq, lte, sql } from 'drizzle-orm';

import { DATABASE_NOW } from '../../db/columnTypes.ts';
import type { Database } from '../../db/database.ts';
import type { Extraction } from '../../extraction/extractItems.ts';
import { importFiles, importJobs, type ImportRow } from './tables.ts';

const LEASE_EXPIRY = sql`now() + interval '20 seconds'`;

export type ImportOutcome =
  | ({ status: 'review' } & Extraction & Pick<ImportRow, 'readPageCount'>)
  | ({ status: 'failed' } & Pick<ImportRow, 'errorCode'>);

/** Its writes have no effect once the import is deleted or another run holds the lease. */
export type ImportLease = {
  /** Includes this run. */
  attemptCount: number;
  /** Extends the lease, and resolves to whether it is still held. */
  saveProgress: (readPageCount: number) => Promise<boolean>;
  saveOutcome: (outcome: ImportOutcome) => Promise<void>;
};

/** Resolves to null if the import needs no reading, or if another run is reading it. */
export async function acquireImportLease(
  database: Database,
  importId: string,
): Promise<ImportLease | null> {
  const leaseId = randomUUID();
  const isProcessing = and(eq(importJobs.id, importId), eq(importJobs.status, 'processing'));
  const isHeld = and(isProcessing, eq(importJobs.leaseId, leaseId));
  const [row] = await database
    .update(importJobs)
    .set({
      leaseId,
      leaseExpiresAt: LEASE_EXPIRY,
      attemptCount: sql`${importJobs.attemptCount} + 1`,
    })
    .where(and(isProcessing, lte(importJobs.leaseExpiresAt, DATABASE_NOW)))
    .returning({ attemptCount: importJobs.attemptCount });
  if (!row) return null;

  return {
    attemptCount: row.attemptCount,
    async saveProgress(readPageCount) {
      const { rowCount } = await database
        .update(importJobs)
        .set({
          // Concurrent progress updates can commit in any order.
          readPageCount: sql`greatest(${importJobs.readPageCount}, ${readPageCount})`,
          leaseExpiresAt: LEASE_EXPIRY,
        })
        .where(isHeld);
      return rowCount === 1;
    },
    saveOutcome: (outcome) =>
      database.transaction(async (db) => {
        const { rowCount } = await db
          .update(importJobs)
          .set({ ...outcome, leaseId: null })
          .where(isHeld);
        // A failed import keeps its upload for a retry.
        if (rowCount === 1 && outcome.status === 'review') {
          await db.delete(importFiles).where(eq(importFiles.importId, importId));
        }
      }),
  };
}
