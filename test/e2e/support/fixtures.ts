import { expect, test as baseTest } from '@playwright/test';
import pg from 'pg';

import { openApp, type OpenAppOptions } from './app.ts';
import type { TestAccount } from './testAccount.ts';
import { createTestApi, type TestApi } from './testApi.ts';
import { startTestServers, type TestServers } from './testServers.ts';

type TestFixtures = {
  api: TestApi;
  openApp: (options?: OpenAppOptions) => Promise<TestAccount>;
  /** Uncaught errors of the test's pages. The test fails unless this is empty at its end. */
  pageErrors: Error[];
};

/** Each move of the clock would otherwise run the plans and polls of every earlier test's accounts. */
async function deleteAccounts(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('delete from users').finally(() => client.end());
}

export const test = baseTest.extend<TestFixtures, { servers: TestServers }>({
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const servers = await startTestServers();
      await use(servers);
      await servers.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ servers }, use) => use(servers.appUrl),
  api: async ({ servers }, use) => {
    await deleteAccounts(servers.databaseUrl);
    await use(createTestApi(servers.apiUrl));
  },
  openApp: ({ page, api }, use) => use((options) => openApp(page, api, options)),
  pageErrors: [
    async ({ context }, use) => {
      const pageErrors: Error[] = [];
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await use(pageErrors);
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});
