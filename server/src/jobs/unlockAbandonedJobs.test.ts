import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { createTestServer } from '../../test/createTestServer.ts';
import { SEND_MAGIC_LINK_JOB } from '../features/auth/magicLinks.ts';
import { enqueueJob } from './enqueueJob.ts';
import { listPeriodicJobs } from './startWorker.ts';

const server = await createTestServer();
afterAll(server.stop);

/** Inserts a job that the process `workerId` started `ageSec` ago. */
function insertLockedJob(email: string, workerId: string, ageSec: number) {
  return server.dependencies.database.transaction(async (db) => {
    await enqueueJob(db, SEND_MAGIC_LINK_JOB, { email, verifierHash: 'hash' }, { jobKey: email });
    await db.execute(sql`
      update graphile_worker._private_jobs
      set attempts = 1, locked_by = ${workerId}, locked_at = now() - make_interval(secs => ${ageSec})
      where key = ${email}`);
  });
}

test('a killed worker’s job runs again after two minutes, and a live worker keeps its jobs', async () => {
  await insertLockedJob('abandoned@example.com', 'killed', 121);
  await insertLockedJob('slow@example.com', 'live', 600);
  await insertLockedJob('recent@example.com', 'live', 1);
  const { dependencies, inbox } = server;
  const job = listPeriodicJobs(dependencies).find(({ name }) => name === 'unlockAbandonedJobs');

  await job.run(dependencies);

  expect(job.cron).toBe('* * * * *');
  await expect
    .poll(inbox.listMessages, { timeout: 30_000 })
    .toMatchObject([{ to: 'abandoned@example.com' }]);
  expect(
    await dependencies.database.$count(sql`graphile_worker.jobs`, sql`locked_by = 'live'`),
  ).toBe(2);
});
