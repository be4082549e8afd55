import type { Page, Route } from '@playwright/test';

import { SYLLABUS_PHOTO_PATH } from '../documents/index.ts';
import { createTextPdf, SYLLABUS_PDF } from '../documents/syllabusPdf.ts';
import { addTasks, chooseFile, waitForReview } from './support/imports.ts';
import {
  clickButton,
  dropNextResponse,
  expect,
  reloadApp,
  setOffline,
  test,
} from './support/index.ts';
import { getPaywall, purchasePro } from './support/purchases.ts';

/** Starts an upload, and returns its request before the server receives it. */
async function startSuspendedUpload(
  page: Page,
  file?: string,
  sourceLabel?: string,
): Promise<Route> {
  const uploadRoute = new Promise<Route>((resolve) => {
    void page.route('**/v1/imports', (route) =>
      route.request().method() === 'POST' ? resolve(route) : route.continue(),
    );
  });
  await chooseFile(page, file, sourceLabel);
  return uploadRoute;
}

/** Reports every job as processing at `readPageCount`, however fast the server reads. */
async function freezeJobProgress(page: Page, readPageCount: number): Promise<void> {
  await page.route('**/v1/imports/*', async (route) => {
    if (route.request().method() !== 'GET') return route.continue();
    const response = await route.fetch();
    return route.fulfill({
      response,
      json: { ...(await response.json()), status: 'processing', readPageCount },
    });
  });
}

test('a free user meets the paywall, and continues to Import after a purchase', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/life' });

  await clickButton(page, 'Import');
  await expect(getPaywall(page)).toContainText('Imports are part of Daylark Pro.');
  await purchasePro(page);

  await expect(page.getByRole('button', { name: 'Choose a PDF' })).toBeVisible();
});

test('a bad file is refused with its cause, and one without dates says so', async ({
  page,
  openApp,
}) => {
  await openApp({ tier: 'pro', path: '/import' });

  for (const [file, expectedText] of [
    [Buffer.alloc(0), 'This file is empty.'],
    [Buffer.from('Not a document'), 'Choose a PDF or a photo.'],
    [SYLLABUS_PDF.subarray(0, 300), 'This file is damaged or incomplete.'],
    [createTextPdf(Array(31).fill(['Page'])), 'Import up to 30 pages at a time.'],
    [Buffer.alloc(20 * 1024 * 1024 + 1), 'This is over 20 MB.'],
  ] as const) {
    await chooseFile(page, file);
    await expect(page.getByText(expectedText)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
    await clickButton(page, 'Choose another file');
  }

  await chooseFile(page, createTextPdf([['Welcome to the course. The syllabus will follow.']]));
  await waitForReview(page);
  await expect(page.getByText('No deadlines found')).toBeVisible();
});

test('an upload continues after leaving the screen, and waits in Life', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ tier: 'pro', path: '/life' });
  await clickButton(page, 'Import');
  const upload = await startSuspendedUpload(page);

  await clickButton(page, 'Back');
  await expect(page.getByRole('progressbar', { name: /Uploading/ })).toBeVisible();
  await upload.continue();
  await page.getByRole('button', { name: /Ready to review/ }).click({ timeout: 60_000 });

  await clickButton(page, 'Discard import');
  await clickButton(page, 'Discard');
  await expect.poll(() => account.fetchJson('GET', '/v1/imports')).toEqual({ imports: [] });
});

test('an upload that closing the app interrupted restarts, once', async ({ page, openApp }) => {
  const account = await openApp({ tier: 'pro', path: '/life' });
  await clickButton(page, 'Import');
  await startSuspendedUpload(page);
  await clickButton(page, 'Back');
  await page.route('**/v1/imports', (route) => route.continue());

  await reloadApp(page);
  await page.getByRole('button', { name: /Ready to review/ }).click({ timeout: 60_000 });
  await clickButton(page, 'Discard import');
  await clickButton(page, 'Discard');
  await expect.poll(() => account.fetchJson('GET', '/v1/imports')).toEqual({ imports: [] });

  await reloadApp(page);
  await page.waitForLoadState('networkidle');
  expect(await account.fetchJson('GET', '/v1/imports')).toEqual({ imports: [] });
});

test('a photo’s thumbnail shows while it uploads and while it is read', async ({
  page,
  openApp,
}) => {
  await openApp({ tier: 'pro', path: '/import' });
  const getThumbnailWidth = () =>
    page
      .getByTestId('photo-thumbnail')
      .filter({ visible: true })
      .locator('img')
      .evaluate((image: HTMLImageElement) => image.naturalWidth);
  await freezeJobProgress(page, 0);

  const upload = await startSuspendedUpload(page, SYLLABUS_PHOTO_PATH, 'Take a photo');
  await expect.poll(getThumbnailWidth).toBeGreaterThan(0);

  await upload.continue();
  await expect(page.getByRole('progressbar', { name: /^Reading/ })).toBeVisible();
  await expect.poll(getThumbnailWidth).toBeGreaterThan(0);
  // A poll in flight would otherwise read its response after the page has closed.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('cancelling during the upload or the reading leaves nothing behind', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ tier: 'pro', path: '/import' });
  await startSuspendedUpload(page);
  await clickButton(page, 'Cancel import');
  await page.unroute('**/v1/imports');

  await freezeJobProgress(page, 1);
  await chooseFile(page);
  await expect(page.getByText('Reading page 2 of 2')).toBeVisible();
  await clickButton(page, 'Cancel import');

  await expect(page.getByRole('button', { name: 'Choose a PDF' })).toBeVisible();
  expect(await account.fetchJson('GET', '/v1/imports')).toEqual({ imports: [] });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('an unreliable connection loses nothing and adds the tasks once', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ tier: 'pro', path: '/import' });
  await setOffline(page, true);
  await expect(page.getByText('You’re offline. Importing needs a connection.')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText('Importing needs a connection.')).toBeHidden();

  await (await startSuspendedUpload(page)).abort('connectionreset');
  await expect(page.getByText('Can’t reach Daylark.')).toBeVisible();
  await page.unroute('**/v1/imports');
  await clickButton(page, 'Retry');
  await waitForReview(page);

  await dropNextResponse(page, '/v1/imports/*/confirm');
  await addTasks(page, 'Add 4 tasks');
  await expect(page.getByText('Can’t reach Daylark.')).toBeVisible();
  await clickButton(page, 'Add 4 tasks');

  await expect(page.getByRole('heading', { name: '4 tasks added' })).toBeVisible();
  expect(await account.listRecords('task')).toHaveLength(4);
});

test('a review that another phone discarded says so when it is confirmed', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ tier: 'pro', path: '/import' });
  await chooseFile(page);
  await waitForReview(page);
  const { imports } = await account.fetchJson<{ imports: { id: string }[] }>('GET', '/v1/imports');
  await account.fetchJson('DELETE', `/v1/imports/${imports[0].id}`);

  await addTasks(page, 'Add 4 tasks');

  await expect(page.getByRole('heading', { name: 'This import is gone' })).toBeVisible();
});

test('the progress says when the server stops answering, and then continues', async ({
  page,
  openApp,
}) => {
  await openApp({ tier: 'pro', path: '/import' });
  await freezeJobProgress(page, 1);
  await chooseFile(page);
  await expect(page.getByText('Reading page 2 of 2')).toBeVisible();

  await page.route('**/v1/imports/*', (route) => route.fulfill({ status: 502 }));
  await expect(page.getByText('Can’t reach Daylark right now.')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await waitForReview(page);
});
