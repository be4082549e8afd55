import type { Page, Route } from '@playwright/test';

import { STORAGE_KEYS } from '../../../dev/app/state/storageKeys.ts';

const API_URL_PATTERN = '**/v1/**';

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

/**
 * Airplane mode: API requests fail and the app is told that there is no connection. Unlike with
 * `context.setOffline`, the app's own files still load, as they do on a phone.
 */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  if (isOffline) await page.route(API_URL_PATTERN, abortRequest);
  else await page.unroute(API_URL_PATTERN, abortRequest);
  await page.evaluate(
    ({ key, value }) => {
      localStorage.setItem(key, value);
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: STORAGE_KEYS.isOffline, value: JSON.stringify(isOffline) },
  );
}

/** Lets the server handle the app's next request to `path`, and then drops the response. */
export async function dropNextResponse(page: Page, path: string): Promise<void> {
  await page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}

/** Makes the app fetch the server's changes now instead of at its next poll. */
export async function syncApp(page: Page): Promise<void> {
  await Promise.all([
    page.waitForResponse('**/v1/changes*'),
    page.evaluate(() => window.dispatchEvent(new Event('online'))),
  ]);
}
