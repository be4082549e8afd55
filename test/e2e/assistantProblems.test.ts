import type { Page } from '@playwright/test';

import { createWav } from '../clips/createWav.ts';
import {
  DRAFTS_PATH,
  getSheet,
  holdAndSpeak,
  releaseButton,
  submitText,
  typeRequest,
} from './support/assistant.ts';
import { expect, getButton, setOffline, test, type TestAccount } from './support/index.ts';
import { purchasePro } from './support/purchases.ts';

async function refuseNextDraft(page: Page) {
  const error = { code: 'assistant_unavailable', message: 'The model did not load.' };
  await page.route(`**${DRAFTS_PATH}`, (route) => route.fulfill({ status: 503, json: { error } }), {
    times: 1,
  });
}

async function sendFiveRequests(account: TestAccount) {
  for (let index = 0; index < 5; index += 1) {
    await account.fetchJson('POST', DRAFTS_PATH, { text: 'What’s left today?' });
  }
}

test('offline, the sheet offers the editors until the connection returns', async ({
  page,
  openApp,
}) => {
  await openApp();
  await setOffline(page, true);

  await getButton(page, 'Ask Lark').click({ delay: 500 });
  await expect(getSheet(page)).toContainText('Lark needs a connection');
  await expect(getButton(page, 'New task')).toBeVisible();

  await setOffline(page, false);
  await expect(getSheet(page)).toContainText('What can I plan for you?');
});

test('an unavailable assistant can be tried again', async ({ page, openApp }) => {
  await openApp();
  await refuseNextDraft(page);

  await getButton(page, 'Ask Lark').click();
  await submitText(page, 'Dinner at 7');
  await expect(getSheet(page)).toContainText(/Assistant unavailable.*“Dinner at 7”/);
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('group', { name: 'Create event' })).toContainText('19:00–20:00');
});

test('a spoken request that fails can be typed instead', async ({ page, openApp }) => {
  await openApp();
  await refuseNextDraft(page);

  await holdAndSpeak(
    page,
    'Ask Lark',
    createWav(0.1, () => 0),
  );
  await releaseButton(page);
  await expect(getSheet(page)).toContainText('Assistant unavailable');
  await submitText(page, 'Dinner at 7');

  await expect(page.getByRole('group', { name: 'Create event' })).toContainText('19:00–20:00');
});

test('an answer sent offline says so, and the question is kept', async ({ page, openApp }) => {
  await openApp();
  await typeRequest(page, 'Dinner on Friday');
  await setOffline(page, true);

  await submitText(page, 'At 7');
  await expect(getSheet(page)).toContainText('Lark needs a connection');
  await getButton(page, 'Back to the draft').click();

  await expect(getSheet(page)).toContainText('What time on Fri 14 May?');
});

test('after 20 seconds without an answer, the editor is offered with the request', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.route(`**${DRAFTS_PATH}`, () => undefined);

  await getButton(page, 'Ask Lark').click();
  await submitText(page, 'Dinner at 7');
  await expect(getSheet(page)).toContainText('Working on it…');
  await expect(getSheet(page)).toContainText('Assistant unavailable', { timeout: 30_000 });
  await getButton(page, 'New event').click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Dinner at 7');
});

test('at the daily limit, the sheet offers Pro before the user speaks', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: sendFiveRequests });

  await getButton(page, 'Ask Lark').click();
  await getButton(page, 'See Daylark Pro').click();
  await purchasePro(page);

  await expect(getSheet(page)).toContainText('What can I plan for you?');
});

test('a request that the server refuses at the limit resumes after a purchase', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  await getButton(page, 'Ask Lark').click();
  await expect(getSheet(page)).toContainText('5 free requests left today');
  await sendFiveRequests(account);

  await submitText(page, 'Dinner at 7');
  await purchasePro(page);

  await expect(page.getByRole('group', { name: 'Create event' })).toContainText('19:00–20:00');
});
