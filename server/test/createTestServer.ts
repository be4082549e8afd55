import { randomUUID } from 'node:crypto';

import { applyChanges, EMPTY_RECORD_SET, type RecordChange, type User } from '@daylark/core';
import supertest from 'supertest';

import { createDevSession } from '../../dev/server/createDevSession.ts';
import { dropDatabase, getDatabaseUrl } from '../../dev/server/ensureDatabase.ts';
import { runPeriodicJobs, waitForJobs } from '../../dev/server/jobControl.ts';
import { type DevServerOptions, startDevServer } from '../../dev/server/startDevServer.ts';
import { runUserTransaction } from '../src/db/runUserTransaction.ts';

/** A Tuesday. */
const DEFAULT_NOW = '2027-05-11T09:00:00Z';

type TestServerOptions = Pick<DevServerOptions, 'settings' | 'overrides'> & {
  now?: string | number;
};

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

export function createTestDatabaseUrl() {
  return getDatabaseUrl(`daylark_test_${randomUUID().replaceAll('-', '')}`);
}

/** Reads all of the user's records through the change feed. */
export async function fetchRecords(client: supertest.Agent) {
  let records = EMPTY_RECORD_SET;
  let page = { changes: [], cursor: '', hasMore: true };
  while (page.hasMore) {
    page = (await client.get('/v1/changes').query({ cursor: page.cursor }).expect(200)).body;
    records = applyChanges(records, page.changes);
  }
  return records;
}

/**
 * Starts the API, the worker and an SMTP inbox on free ports, with a new database on the server at
 * DATABASE_URL. The clock is frozen, and periodic jobs run only through `runPeriodicJobs`.
 */
export async function createTestServer({
  now = DEFAULT_NOW,
  settings,
  overrides,
}: TestServerOptions = {}) {
  const databaseUrl = createTestDatabaseUrl();
  const server = await startDevServer({
    port: 0,
    databaseUrl,
    appUrl: 'daylark://',
    settings: { DATABASE_POOL_SIZE: '5', WORKER_CONCURRENCY: '2', ...settings },
    overrides,
    isCronEnabled: false,
  });
  const { url, dependencies } = server;
  server.clock.setTime(now);

  function createClient({ token, userId }: { token: string; userId: string }) {
    const client = supertest.agent(url).auth(token, { type: 'bearer' });
    return {
      userId,
      token,
      client,
      saveChanges: (changes: RecordChange[]) =>
        runUserTransaction(dependencies, userId, (tx) => tx.saveChanges(changes)),
      getRecords: () => fetchRecords(client),
    };
  }

  return {
    ...server,
    /** Sends no bearer token. */
    client: supertest(url),
    createClient,
    /** Creates an onboarded free user in UTC, unless `profile` says otherwise. */
    async createUser(profile: Partial<User> = {}) {
      const email = `${randomUUID()}@example.com`;
      return createClient(await createDevSession(dependencies, { email, ...profile }));
    },
    runPeriodicJobs: () => runPeriodicJobs(dependencies),
    waitForJobs: () => waitForJobs(dependencies),
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
