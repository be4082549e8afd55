import { DomainError, type ImportJob, type ImportSummary, type User } from '@daylark/core';
import { and, desc, eq, getTableColumns, ne, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { markExistingItems } from './existingTasks.ts';
import { importJobs, type ImportRow } from './tables.ts';

type StoredImport = Pick<ImportRow, keyof ImportJob | 'courseKey'>;

const SUMMARY_COLUMNS = {
  id: importJobs.id,
  userId: importJobs.userId,
  fileKey: importJobs.fileKey,
  fileName: importJobs.fileName,
  kind: importJobs.kind,
  status: importJobs.status,
  pageCount: importJobs.pageCount,
  readPageCount: importJobs.readPageCount,
  errorCode: importJobs.errorCode,
  result: importJobs.result,
  createdAt: importJobs.createdAt,
};

export function matchImport(userId: string, id: string): SQL | undefined {
  return and(eq(importJobs.userId, userId), eq(importJobs.id, id));
}

export async function getStoredImport(
  db: Queryable,
  userId: string,
  id: string,
): Promise<StoredImport> {
  const { items, otherItems, courseKey, isDateOrderAmbiguous, isTruncated } =
    getTableColumns(importJobs);
  const [row] = await db
    .select({ ...SUMMARY_COLUMNS, items, otherItems, courseKey, isDateOrderAmbiguous, isTruncated })
    .from(importJobs)
    .where(matchImport(userId, id));
  if (!row) throw new DomainError('not_found', `id: no import has id ${id}.`, 'id');
  return row;
}

/** Existing tasks are looked up on each read, since they can change while a review is open. */
export async function getImportJob(db: Queryable, user: User, id: string): Promise<ImportJob> {
  const { courseKey, ...row } = await getStoredImport(db, user.id, id);
  return { ...row, ...(await markExistingItems(db, user, { ...row, courseKey })) };
}

/** Newest first. */
export function listOpenImports(db: Queryable, userId: string): Promise<ImportSummary[]> {
  return db
    .select(SUMMARY_COLUMNS)
    .from(importJobs)
    .where(and(eq(importJobs.userId, userId), ne(importJobs.status, 'done')))
    .orderBy(desc(importJobs.createdAt), importJobs.id);
}

/** Deletes the upload too. A running job stops when it next renews its lease. */
export async function deleteOpenImport(db: Queryable, userId: string, id: string): Promise<void> {
  const { status } = await getStoredImport(db, userId, id);
  if (status !== 'done') await db.delete(importJobs).where(matchImport(userId, id));
}
