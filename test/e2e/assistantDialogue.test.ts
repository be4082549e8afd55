import { randomUUID } from 'node:crypto';

import {
  createEvent,
  getSheet,
  listEventSummaries,
  submitText,
  typeRequest,
} from './support/assistant.ts';
import { completeShare, expect, getButton, test } from './support/index.ts';

test('a correction amends the draft, and no cancel request follows Confirm', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await typeRequest(page, 'Lunch with Sam at 1');

  await getButton(page, 'type instead').click();
  await submitText(page, 'No, make it 2');
  await expect(page.getByRole('group', { name: 'Create event' })).toContainText('14:00–15:00');
  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Event added')).toBeVisible();
  expect(await listEventSummaries(account)).toEqual(['Lunch with Sam 05-11T13:00 05-11T14:00']);
  expect(urls.filter((url) => url.endsWith('/cancel'))).toEqual([]);
});

test('Undo restores a deleted event', async ({ page, openApp }) => {
  const account = await openApp({ seed: (account) => createEvent(account, 'Dentist', 12, 10) });
  await typeRequest(page, 'Cancel the dentist');

  await getButton(page, 'Confirm').click();
  await expect.poll(() => listEventSummaries(account)).toEqual([]);
  await getButton(page, 'Undo').click();

  await expect.poll(() => listEventSummaries(account)).toEqual(['Dentist 05-12T09:00 05-12T10:00']);
});

test('an event that a copy cannot replace is deleted only after Undo has gone', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    async seed(account) {
      const goal = await account.createGoal({ title: 'Swim', weeklyTargetMin: 60, sessionMin: 60 });
      const block = {
        id: randomUUID(),
        start: '2027-05-12T08:00:00Z',
        end: '2027-05-12T09:00:00Z',
      };
      await account.submitEdit('scheduleBlocks', { goalId: goal.id, blocks: [block] }, block.id);
    },
  });
  await typeRequest(page, 'Cancel the swim');
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Event kept')).toBeVisible();
  expect(await account.listRecords('block')).toMatchObject([{ status: 'approved' }]);

  await typeRequest(page, 'Cancel the swim');
  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Event deleted')).toBeVisible({ timeout: 20_000 });
  expect(await listEventSummaries(account)).toEqual([]);
});

test('a request to send times opens Share filled in', async ({ page, openApp }) => {
  const account = await openApp();
  await typeRequest(page, 'Send Dana two times next week');

  await expect(page.getByRole('checkbox', { name: 'Times for Dana' })).toBeChecked();
  await page.getByRole('button', { name: /^Send these 2/ }).click();
  await completeShare(page);

  await expect
    .poll(() => account.listRecords('slotOffer'))
    .toMatchObject([{ label: 'Dana', slots: [{ start: expect.stringContaining('05-17') }, {}] }]);
});

test('a weekly habit opens a filled goal editor', async ({ page, openApp }) => {
  const account = await openApp();
  await typeRequest(page, 'Run 3 times a week');

  await page.getByRole('button', { name: /^Save/ }).click();

  await expect
    .poll(() => account.listRecords('goal'))
    .toMatchObject([{ title: 'Run', weeklyTargetMin: 180, sessionMin: 60 }]);
});

test('running late opens today’s plan', async ({ page, openApp }) => {
  await openApp();
  await typeRequest(page, 'I’m running late');

  await expect(getSheet(page)).toBeHidden();
  await expect(page).toHaveURL(/plan/i);
});
