import type { ImportJob } from '@daylark/core';
import { eq } from 'drizzle-orm';
import { vi } from 'vitest';

import { SYLLABUS_PDF } from '../../../../../test/documents/syllabusPdf.ts';
import type { TestServer, TestUser } from '../../../../test/createTestServer.ts';
import { importFiles } from '../tables.ts';

export const WAIT_OPTIONS = { timeout: 50_000, interval: 100 };

export function uploadFiles(
  { client }: TestUser,
  files = [SYLLABUS_PDF],
  fileName = 'syllabus.pdf',
) {
  return files.reduce(
    (request, file) => request.attach('file', file, fileName),
    client.post('/v1/imports'),
  );
}

export async function startImport(user: TestUser): Promise<string> {
  return (await uploadFiles(user).expect(201)).body.id;
}

export async function fetchJob({ client }: TestUser, id: string): Promise<ImportJob> {
  return (await client.get(`/v1/imports/${id}`).expect(200)).body;
}

export function waitForOutcome(user: TestUser, id: string) {
  return vi.waitUntil(async () => {
    const job = await fetchJob(user, id);
    return job.status !== 'processing' && job;
  }, WAIT_OPTIONS);
}

export function countStoredFiles({ dependencies }: TestServer, importId: string) {
  return dependencies.database.$count(importFiles, eq(importFiles.importId, importId));
}
