import { DomainError } from '@daylark/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { SYLLABUS_PDF } from '../../../../../test/documents/syllabusPdf.ts';
import {
  createTestServer,
  type TestServer,
  type TestUser,
} from '../../../../test/createTestServer.ts';
import type { DocumentReader, ReadOptions } from '../../../adapters/documents/types.ts';
import { readImport } from '../readImport.ts';
import { importJobs, type ImportRow } from '../tables.ts';
import {
  countStoredFiles,
  fetchJob,
  startImport,
  WAIT_OPTIONS,
  waitForOutcome,
} from './importRequests.ts';

const EXPIRED_LEASE = { status: 'processing', leaseExpiresAt: '2000-01-01T00:00:00Z' } as const;

const readPages = vi.fn<DocumentReader['readPages']>();

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
  const documentReader: DocumentReader = {
    inspectFiles: () => Promise.resolve({ kind: 'pdf', pageCount: 3 }),
    readPages,
  };
  server = await createTestServer({ overrides: { documentReader } });
});
beforeEach(async () => {
  readPages.mockReset().mockResolvedValue([]);
  user = await server.createUser({ tier: 'pro' });
});
afterAll(() => server.stop());

/** Resolves once the next read has started. That read ends on `finishRead` or on its abort signal. */
function suspendNextRead() {
  return new Promise<ReadOptions & { finishRead: () => void }>((resolveStart) => {
    readPages.mockImplementationOnce(
      (_files, options) =>
        new Promise((resolve, reject) => {
          options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
          resolveStart({ ...options, finishRead: () => resolve([]) });
        }),
    );
  });
}

async function createFailedImport() {
  readPages.mockRejectedValueOnce(new DomainError('service_unavailable', 'Overloaded.'));
  return waitForOutcome(user, await startImport(user));
}

async function updateRow(id: string, fields: Partial<ImportRow>) {
  await server.dependencies.database.update(importJobs).set(fields).where(eq(importJobs.id, id));
}

function runSecondWorker(importId: string) {
  const extractItems = () => Promise.resolve({ items: [], isDateOrderAmbiguous: false });
  return readImport({ ...server.dependencies, extractItems }, { importId, userId: user.userId });
}

test('a running job reports its page, cannot be confirmed, and is not read twice', async () => {
  const [read, id] = await Promise.all([suspendNextRead(), startImport(user)]);

  await read.onPage?.({ completedPageCount: 2, pageCount: 3 });
  await expect
    .poll(() => fetchJob(user, id), WAIT_OPTIONS)
    .toMatchObject({ status: 'processing', readPageCount: 2 });
  await user.client
    .post(`/v1/imports/${id}/confirm`)
    .send({ items: [{ title: 'Essay' }] })
    .expect(409);
  await runSecondWorker(id);
  read.finishRead();

  expect(await waitForOutcome(user, id)).toMatchObject({ status: 'review' });
  await runSecondWorker(id);
  expect(readPages).toHaveBeenCalledOnce();
});

test('cancelling aborts the read, deletes the upload and lets the next import run', async () => {
  const [read, id] = await Promise.all([suspendNextRead(), startImport(user)]);
  const nextId = await startImport(user);

  await user.client.delete(`/v1/imports/${id}`).expect(204);

  expect(await waitForOutcome(user, nextId)).toMatchObject({ status: 'review' });
  expect(read.signal?.aborted).toBe(true);
  expect(await countStoredFiles(server, id)).toBe(0);
  await user.client.get(`/v1/imports/${id}`).expect(404);
});

test('a failure names its cause, and a retry reads the stored upload', async () => {
  const { id, ...failedJob } = await createFailedImport();
  expect(failedJob).toMatchObject({ status: 'failed', errorCode: 'service_unavailable' });

  await user.client.post(`/v1/imports/${id}/retry`).expect(200);

  expect(await waitForOutcome(user, id)).toMatchObject({ status: 'review', errorCode: null });
  expect(readPages.mock.lastCall?.[0]).toEqual([SYLLABUS_PDF]);
});

test.each([
  [1, 'review'],
  [3, 'failed'],
])('an import with %i interrupted runs ends as %s', async (attemptCount, expectedStatus) => {
  const { id } = await createFailedImport();
  await updateRow(id, { ...EXPIRED_LEASE, attemptCount });

  await server.runPeriodicJobs();

  expect(await waitForOutcome(user, id)).toMatchObject({ status: expectedStatus });
});

test('a run that lost its lease does not overwrite its successor’s result', async () => {
  const [read, id] = await Promise.all([suspendNextRead(), startImport(user)]);
  await updateRow(id, { ...EXPIRED_LEASE, leaseId: null });

  await runSecondWorker(id);
  await server.waitForJobs();

  expect(read.signal?.aborted).toBe(true);
  expect(await fetchJob(user, id)).toMatchObject({ status: 'review', errorCode: null });
});

test('an abandoned upload is deleted after a day, and a review after 30 days', async () => {
  const failedJob = await createFailedImport();
  const reviewJob = await waitForOutcome(user, await startImport(user));
  expect(await countStoredFiles(server, failedJob.id)).toBe(1);

  server.clock.setTime('2027-05-12T09:01:00Z');
  await server.runPeriodicJobs();
  expect(await countStoredFiles(server, failedJob.id)).toBe(0);
  expect(await fetchJob(user, reviewJob.id)).toMatchObject({ status: 'review' });

  server.clock.setTime('2027-06-10T09:01:00Z');
  await server.runPeriodicJobs();
  expect(await server.dependencies.database.$count(importJobs)).toBe(0);
});
