import { expect, test as baseTest } from '@playwright/test';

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
  api: ({ servers }, use) => use(createTestApi(servers.apiUrl)),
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
