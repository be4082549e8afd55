import { randomUUID } from 'node:crypto';

import { type ChangePage, toUpsert } from '@daylark/core';
import type { Page } from '@playwright/test';

import { BUSY_WEEK_MESSAGE, seedBusyWeek } from './support/busyWeek.ts';
import {
  completeShare,
  expect,
  getButton,
  getShareSheet,
  readClipboard,
  reloadApp,
  setOffline,
  syncApp,
  test,
} from './support/index.ts';
import { expectSelectedSlots } from './support/sharePicker.ts';

const SHARE_OPTIONS = { seed: seedBusyWeek, path: '/share' };

const CONFLICTING_EVENT = {
  title: 'Dentist',
  start: '2027-05-12T10:00:00+01:00',
  end: '2027-05-12T10:20:00+01:00',
};

const getProblemCard = (page: Page) => page.getByRole('group', { name: 'Wed 12 May, 10:00–10:30' });

test('Send finds a slot taken since the last sync and offers the nearest', async ({
  page,
  openApp,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await syncApp(page);
  await account.createEvent(CONFLICTING_EVENT);
  await getButton(page, 'Send 3 slots').click();

  await expect(getProblemCard(page)).toContainText('Taken by “Dentist”');
  await expect(getProblemCard(page)).toContainText('Wed 12 May, 10:30–11:00');
  await expect(getShareSheet(page)).toBeHidden();
  await getButton(page, 'Use the nearest free time').click();
  await getButton(page, 'Send').click();
  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE.replace('10:00–10:30', '10:30–11:00'));
});

test('Copy takes a slot that is no longer free only after the user keeps it', async ({
  page,
  openApp,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await getButton(page, 'Preview').click();
  await page.waitForLoadState('networkidle');
  await account.createEvent(CONFLICTING_EVENT);
  await getButton(page, 'Copy').click();

  await getButton(page, 'Keep anyway').click();
  await getButton(page, 'Copy').click();
  await expect(page.getByRole('heading', { name: 'Copied!' })).toBeVisible();
  expect(await readClipboard(page)).toBe(BUSY_WEEK_MESSAGE);
});

test('a slot that has passed can be left out but not kept', async ({ page, openApp, api }) => {
  await openApp({ ...SHARE_OPTIONS, now: '2027-05-12T08:00:00+01:00' });
  await getButton(page, 'Clear').click();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await page.getByRole('checkbox', { name: /^Wed 12 May, 10:00–10:30/ }).click();
  await page.getByRole('checkbox', { name: /^Thu 13 May, 15:00–15:30/ }).click();
  await api.setClock('2027-05-12T10:20:00+01:00');
  await expect(page.getByText('1 time isn’t free. Swap it in Preview')).toBeVisible();

  await getButton(page, 'Send 2 slots').click();
  await expect(getProblemCard(page)).toContainText('This time has passed');
  await expect(getButton(page, 'Keep anyway')).toBeHidden();
  await getProblemCard(page).getByRole('button', { name: 'Leave it out' }).click();
  await getButton(page, 'Send').click();
  expect(await completeShare(page)).toBe(
    'Would this work for you?\n\nThu 13 May, 15:00–15:30 (GMT+1)',
  );
});

test('offline, it states the cache’s age after a restart and syncs later', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await expect(getButton(page, 'Send 3 slots')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await setOffline(page, true);
  await api.setClock('2027-05-11T11:05:00+01:00');
  await reloadApp(page);

  await expect(page.getByText('Offline · calendar last checked 2 hours ago')).toBeVisible();
  await getButton(page, 'Send 3 slots').click();
  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE);
  await page.getByRole('textbox', { name: 'Who did it go to?' }).fill('Priya');
  await getButton(page, 'Done').click();
  expect(await account.listRecords('slotOffer')).toEqual([]);

  await setOffline(page, false);
  await expect
    .poll(() => account.listRecords('slotOffer'))
    .toMatchObject([{ label: 'Priya', holdUntil: '2027-05-13T10:05:00.000Z' }]);
});

test('a sync that never responds does not block the share sheet', async ({
  page,
  openApp,
  api,
}) => {
  await openApp(SHARE_OPTIONS);
  await expect(getButton(page, 'Send 3 slots')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.route('**/v1/changes*', () => undefined);
  await api.setClock('2027-05-11T09:20:00+01:00');
  await expect(page.getByText('Calendar last checked 20 min ago')).toBeVisible();
  await getButton(page, 'Send 3 slots').click();
  await expect(getShareSheet(page)).toBeVisible();
  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE);
});

test('a calendar that needs reconnecting is named above Send', async ({ page, openApp }) => {
  const { userId } = await openApp(SHARE_OPTIONS);
  await expect(getButton(page, 'Send 3 slots')).toBeVisible();
  const accountChange = toUpsert('calendarAccount', {
    id: randomUUID(),
    userId,
    provider: 'outlook',
    externalAccountId: 'outlook-user',
    status: 'needsReauth',
    lastSyncAt: '2027-05-09T08:00:00.000Z',
  });
  await page.route(
    '**/v1/changes*',
    async (route) => {
      const response = await route.fetch();
      const changePage = (await response.json()) as ChangePage;
      changePage.changes.push(accountChange);
      await route.fulfill({ response, json: changePage });
    },
    { times: 1 },
  );
  await syncApp(page);

  await expect(
    page.getByText('Outlook needs reconnecting, so new events may be missing'),
  ).toBeVisible();
  await getButton(page, 'Preview').click();
  await expect(page.getByText('Free at last sync')).toBeVisible();
  await getButton(page, 'Send').click();
  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE);
});

test('a preselection is renewed when the screen stays open until a later day', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({ path: '/share' });
  await expect(getButton(page, 'Remove Wed 12 May, 09:00–09:30')).toBeVisible();

  await api.setClock('2027-05-18T09:00:00+01:00');

  await expectSelectedSlots(page, [
    'Wed 19 May, 09:00–09:30',
    'Thu 20 May, 16:30–17:00',
    'Fri 21 May, 09:00–09:30',
  ]);
});
