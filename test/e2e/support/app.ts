import type { Instant } from '@daylark/core';
import type { Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../../dev/app/state/storageKeys.ts';
import type { TestAccount } from './testAccount.ts';
import type { AccountOptions, TestApi } from './testApi.ts';

/** Tuesday, 09:00 in the default time zone. */
export const DEFAULT_NOW = '2027-05-11T09:00:00+01:00';

export type OpenAppOptions = AccountOptions & {
  /** Freezes the clocks of the server and the app; null selects real time. */
  now?: Instant | null;
  theme?: 'dark' | 'light' | 'system';
  /** Creates the sample account instead of an empty one. */
  sample?: boolean;
  /** Uses this account instead of creating one. */
  account?: TestAccount;
  /** Runs after the clock is set and before the app starts. */
  seed?: (account: TestAccount) => Promise<unknown>;
  /** When false, the account exists and the app starts at Sign-in. */
  signedIn?: boolean;
  pushPermission?: 'granted' | 'denied' | 'undetermined';
  path?: string;
};

/** Also waits for the hidden tabs, which mount when the app is idle, so that every run has them. */
async function waitForScreen(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  await page.evaluate(async () => {
    for (let idleCount = 0; idleCount < 3; idleCount += 1)
      await new Promise((resolve) => requestIdleCallback(resolve));
  });
}

/** Starts the app in `page`, whose context must have the app's address as `baseURL`. */
export async function openApp(
  page: Page,
  api: TestApi,
  options: OpenAppOptions = {},
): Promise<TestAccount> {
  const {
    now = DEFAULT_NOW,
    theme = 'dark',
    signedIn = true,
    pushPermission = 'undetermined',
  } = options;
  await api.setClock(now);
  const account =
    options.account ??
    (await (options.sample ? api.createSampleAccount(options) : api.createAccount(options)));
  await options.seed?.(account);

  // A static file gives access to the origin's localStorage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate((entries) => void Object.assign(localStorage, entries), {
    themeMode: theme,
    [STORAGE_KEYS.session]: JSON.stringify(signedIn ? account.session : null),
    [STORAGE_KEYS.pushPermission]: JSON.stringify(pushPermission),
  });
  await openPath(page, options.path ?? '/');
  return account;
}

/** Restarts the app at a deep link, keeping what it has stored. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await waitForScreen(page);
}

/** Restarts the app on its current screen, keeping what it has stored. Works offline too. */
export async function reloadApp(page: Page): Promise<void> {
  await page.reload();
  await waitForScreen(page);
}
