import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { dropDatabase, ensureDatabase } from '../../dev/server/ensureDatabase.ts';
import { startImport, waitForOutcome } from '../src/features/imports/test/importRequests.ts';
import { FEATURES } from '../src/features/index.ts';
import { enqueueJob } from '../src/jobs/enqueueJob.ts';
import { createTestDatabaseUrl, createTestServer } from './createTestServer.ts';
import { startTcpProxy } from './startTcpProxy.ts';

const WAIT_OPTIONS = { timeout: 60_000 };

async function startServer(settings = {}, overrides = {}) {
  const runJob = vi.fn();
  const server = await createTestServer({
    settings: { LOG_LEVEL: 'silent', DATABASE_POOL_SIZE: '3', ...settings },
    overrides: { features: [...FEATURES, { createJobs: () => ({ runJob }) }], ...overrides },
  });
  onTestFinished(server.stop);
  const enqueueTestJob = () => enqueueJob(server.dependencies.database, 'runJob', {});
  return { server, runJob, enqueueTestJob };
}

const renameUser = ({ client, userId }) =>
  client.patch(`/v1/users/${userId}`).send({ name: randomUUID() });

test('a locked user’s retries hold one connection and time out, while others are served', async () => {
  const { server } = await startServer();
  const [lockedUser, otherUser] = [await server.createUser(), await server.createUser()];
  const holder = new pg.Client(server.dependencies.config.databaseUrl);
  await holder.connect();
  await holder.query('begin');
  await holder.query('select from users where id = $1 for update', [lockedUser.userId]);
  const statuses = [];
  const retries = Array.from({ length: 20 }, async () => {
    statuses.push((await renameUser(lockedUser)).status);
  });
  const waiterQuery = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
  const countWaiters = async () => (await holder.query(waiterQuery)).rowCount;
  await vi.waitUntil(countWaiters, WAIT_OPTIONS);

  await renameUser(otherUser).expect(200);

  expect(statuses).toEqual([]);
  const { totalCount, idleCount } = server.dependencies.database.$client;
  expect(totalCount - idleCount).toBe(1);
  await vi.waitUntil(() => statuses[0], WAIT_OPTIONS);
  await holder.end();
  await Promise.all(retries);
  expect([statuses[0], statuses.at(-1)]).toEqual([503, 200]);
});

test('a silent failover heals for requests and jobs', { timeout: 120_000 }, async () => {
  const databaseUrl = createTestDatabaseUrl();
  await ensureDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const proxy = await startTcpProxy(databaseUrl);
  onTestFinished(proxy.stop);
  const proxyUrl = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.port}` });
  const { server, runJob, enqueueTestJob } = await startServer({ DATABASE_URL: proxyUrl.href });
  // Runs first: the silenced LISTEN connections would never answer at shutdown.
  onTestFinished(proxy.closeConnections);
  const user = await server.createUser();
  const sendRequests = () =>
    Promise.all([1, 2, 3].map(async () => (await renameUser(user)).status));
  await sendRequests();
  // The job's result is saved through a silenced connection.
  runJob.mockImplementationOnce(proxy.silenceConnections);
  await enqueueTestJob();
  await vi.waitUntil(() => runJob.mock.calls.length, WAIT_OPTIONS);

  expect(await sendRequests()).toContain(503);

  expect(await sendRequests()).toEqual([200, 200, 200]);
  const { database } = server.dependencies;
  await enqueueJob(database, 'runJob', {}, { jobKey: 'later' });
  await expect
    .poll(() => database.$count(sql`graphile_worker.jobs`, sql`key = 'later'`), WAIT_OPTIONS)
    .toBe(0);
  expect(runJob).toHaveBeenCalledTimes(2);
});

test('jobs run and complete while the API’s pool is exhausted', async () => {
  const { server, runJob } = await startServer();
  const pool = server.dependencies.database.$client;
  const clients = await Promise.all([pool.connect(), pool.connect(), pool.connect()]);
  onTestFinished(() => clients.forEach((client) => client.release()));

  await clients[0].query(`select graphile_worker.add_job('runJob')`);

  await expect
    .poll(async () => (await clients[0].query('table graphile_worker.jobs')).rows, WAIT_OPTIONS)
    .toEqual([]);
  expect(runJob).toHaveBeenCalledOnce();
});

test('an import and an internal job finish while a mail server hangs', async () => {
  const mailServer = await startTcpProxy();
  const documentReader = {
    inspectFiles: () => Promise.resolve({ kind: 'pdf', pageCount: 1 }),
    readPages: () => Promise.resolve([]),
  };
  const { server, runJob, enqueueTestJob } = await startServer(
    { SMTP_URL: `smtp://127.0.0.1:${mailServer.port}` },
    { documentReader },
  );
  onTestFinished(mailServer.stop);
  for (let index = 0; index < 30; index += 1) {
    const body = { email: `guest${index}@example.com`, verifier: randomUUID() };
    await server.client.post('/v1/auth/magic-links').send(body).expect(202);
  }
  await vi.waitUntil(() => mailServer.getConnectionCount() >= 2, WAIT_OPTIONS);
  const user = await server.createUser({ tier: 'pro' });

  await enqueueTestJob();

  expect(await waitForOutcome(user, await startImport(user))).toMatchObject({ status: 'review' });
  expect(runJob).toHaveBeenCalledOnce();
  expect(mailServer.getConnectionCount()).toBeLessThan(30);
});
