import { createHash } from 'node:crypto';

import {
  DomainError,
  type ImportSummary,
  isWithinLimit,
  toInstant,
  type User,
} from '@daylark/core';

import { DATABASE_NOW } from '../../db/columnTypes.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { enqueueJobs } from '../../jobs/enqueueJob.ts';
import { getStoredImport, matchImport } from './importStore.ts';
import { createReadJobRequest } from './jobs.ts';
import { importFiles, importJobs } from './tables.ts';

type Upload = Pick<ImportSummary, 'id' | 'fileName' | 'kind' | 'pageCount'> & { files: Buffer[] };

export function assertImportAllowed({ tier }: User): void {
  if (!isWithinLimit(tier, 'imports', 0)) {
    throw new DomainError('pro_required', `The ${tier} tier allows no imports.`);
  }
}

/** Does nothing if the user already has an import with this id, as after a lost response. */
export async function createImport(
  { db, user, now }: UserTransaction,
  { files, ...fields }: Upload,
): Promise<void> {
  const ids = { importId: fields.id, userId: user.id };
  if (await db.$count(importJobs, matchImport(user.id, fields.id))) return;
  const { rowCount } = await db
    .insert(importJobs)
    .values({
      ...fields,
      userId: user.id,
      fileKey: files.reduce((hash, file) => hash.update(file), createHash('sha256')).digest('hex'),
      status: 'processing',
      createdAt: toInstant(now),
    })
    .onConflictDoNothing();
  // The id belongs to another user.
  if (rowCount === 0) throw new DomainError('not_found', `No import has id ${fields.id}.`);
  await db
    .insert(importFiles)
    .values(files.map((content, fileIndex) => ({ ...ids, fileIndex, content })));
  await enqueueJobs(db, [createReadJobRequest(ids)]);
}

/** Reads a failed import's upload again. An import with any other status is left unchanged. */
export async function retryImport({ db, user }: UserTransaction, id: string): Promise<void> {
  const { status } = await getStoredImport(db, user.id, id);
  if (status !== 'failed') return;
  await db
    .update(importJobs)
    .set({
      status: 'processing',
      errorCode: null,
      readPageCount: 0,
      attemptCount: 0,
      leaseExpiresAt: DATABASE_NOW,
    })
    .where(matchImport(user.id, id));
  await enqueueJobs(db, [createReadJobRequest({ importId: id, userId: user.id })]);
}
