import { DomainError, getUser, toLocalDate } from '@daylark/core';
import { eq } from 'drizzle-orm';

import type { ReadProgress } from '../../adapters/documents/types.ts';
import { loadRecords } from '../../db/records.ts';
import type { Dependencies } from '../../dependencies.ts';
import { acquireImportLease, type ImportLease, type ImportOutcome } from './importLease.ts';
import type { ItemExtractor } from './itemExtractor.ts';
import { importFiles } from './tables.ts';

/** Also bounds how long a cancelled import keeps running. */
const HEARTBEAT_INTERVAL_MS = 1000;

/** Stops a document that kills its process from being resumed forever. */
const MAX_ATTEMPT_COUNT = 3;

export type ImportIds = { importId: string; userId: string };

type ReadDependencies = Dependencies & { extractItems: ItemExtractor };

async function extractUpload(
  { database, clock, logger, documentReader, extractItems }: ReadDependencies,
  { importId, userId }: ImportIds,
  lease: ImportLease,
): Promise<ImportOutcome> {
  const controller = new AbortController();
  const { signal } = controller;
  let readPageCount = 0;

  function sendHeartbeat(): void {
    lease.saveProgress(readPageCount).then(
      (isHeld) => isHeld || controller.abort(),
      (error: unknown) => logger.warn({ err: error, importId }, 'Import heartbeat failed'),
    );
  }

  function onPage({ completedPageCount }: ReadProgress): void {
    readPageCount = completedPageCount;
    sendHeartbeat();
  }

  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  try {
    const { timeZone, dateOrder } = getUser(await loadRecords(database, userId, {}));
    const fileRows = await database
      .select()
      .from(importFiles)
      .where(eq(importFiles.importId, importId))
      .orderBy(importFiles.fileIndex);
    const files = fileRows.map(({ content }) => content);
    const pages = await documentReader.readPages(files, { userId, onPage, signal });
    const today = toLocalDate(clock.now(), timeZone);
    const extraction = await extractItems(pages, { today, timeZone, dateOrder });
    return { ...extraction, status: 'review', readPageCount: pages.length };
  } catch (error) {
    const isRefusal = error instanceof DomainError;
    const cause = isRefusal ? error.cause : error;
    if (cause && !signal.aborted) logger.error({ err: cause, importId }, 'Import failed');
    return { status: 'failed', errorCode: isRefusal ? error.code : 'internal_error' };
  } finally {
    clearInterval(heartbeatTimer);
  }
}

/** Takes an import from `processing` to `review` or `failed`. Safe to run twice, also at once. */
export async function readImport(dependencies: ReadDependencies, ids: ImportIds): Promise<void> {
  const lease = await acquireImportLease(dependencies.database, ids.importId);
  await lease?.saveOutcome(
    lease.attemptCount > MAX_ATTEMPT_COUNT
      ? { status: 'failed', errorCode: 'internal_error' }
      : await extractUpload(dependencies, ids, lease),
  );
}
