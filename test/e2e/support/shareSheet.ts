import type { Locator, Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../../dev/app/state/storageKeys.ts';

export function getShareSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Share sheet' });
}

async function closeShareSheet(page: Page, buttonName: string): Promise<string> {
  const sheet = getShareSheet(page);
  const text = await sheet.getByTestId('shared-text').textContent();
  await sheet.getByRole('button', { name: buttonName }).click();
  return text ?? '';
}

/** Waits for the share sheet, chooses an app, and returns the exact text that was shared. */
export function completeShare(page: Page): Promise<string> {
  return closeShareSheet(page, 'Messages');
}

/** Waits for the share sheet, cancels it, and returns the exact text that it showed. */
export function dismissShare(page: Page): Promise<string> {
  return closeShareSheet(page, 'Cancel');
}

/** The default is `ios`. With `android`, a dismissed sheet is reported as shared. */
export async function setSharePlatform(page: Page, platform: 'ios' | 'android'): Promise<void> {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: STORAGE_KEYS.sharePlatform,
    value: JSON.stringify(platform),
  });
}

export async function readClipboard(page: Page): Promise<string> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  return page.evaluate(() => navigator.clipboard.readText());
}
