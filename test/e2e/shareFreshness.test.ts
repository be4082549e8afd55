import { randomUUID } from 'node:crypto';

import { type ChangePage, toUpsert } from '@daylark/core';
import type { Page } from '@playwright/test';

import { BUSY_WEEK_MESSAGE, seedBusyWeek } from './support/busyWeek.ts';
import {
  connectPhone,
  connectProvider,
  createProviderAccount,
  updatePhone,
  writePhoneState,
} from './support/calendarAccounts.ts';
import {
  completeShare,
  expect,
  getButton,
  getShareSheet,
  openPath,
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

async function openCheckedShare(page: Page) {
  await openPath(page, '/share');
  // The sync at launch would otherwise find the event before Send does.
  await page.waitForLoadState('networkidle');
  await getButton(page, 'Preview').click();
  await expect(page.getByText('Free in all your calendars, checked just now')).toBeVisible();
}

test('Send finds a slot taken since the last sync and offers the nearest', async ({
  page,
  openApp,
}) => {
  const account = await openApp(SHARE_OPTIONS);
  await syncApp(page);
  await account.createEvent(CONFLICTING_EVENT);
  await getButton(page, 'Send these 3').click();

  await expect(getProblemCard(page)).toContainText('Taken by “Dentist”');
  await expect(getProblemCard(page)).toContainText('Wed 12 May, 10:30–11:00');
  await expect(getShareSheet(page)).toBeHidden();
  await getButton(page, 'Use the nearest free time').click();
  await getButton(page, 'Send').click();
  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE.replace('10:00–10:30', '10:30–11:00'));
});

for (const name of ['Google', 'Outlook'] as const) {
  test(`Send finds an event that landed in ${name} after Share opened`, async ({
    page,
    openApp,
    api,
  }) => {
    await openApp({ ...SHARE_OPTIONS, path: '/calendars' });
    const provider = await createProviderAccount(api, name);
    await connectProvider(page, provider);
    await openCheckedShare(page);
    await provider.addEvent(CONFLICTING_EVENT);
    await getButton(page, 'Send').click();

    await expect(getProblemCard(page)).toContainText('Taken by “Dentist”');
    await expect(getShareSheet(page)).toBeHidden();
  });
}

test('Send finds an event that landed on the phone after Share opened', async ({
  page,
  openApp,
}) => {
  await openApp({ ...SHARE_OPTIONS, path: '/calendars' });
  await updatePhone(page, { events: [] });
  await connectPhone(page);
  await openCheckedShare(page);
  await writePhoneState(page, { events: [CONFLICTING_EVENT] });
  await getButton(page, 'Send').click();

  await expect(getProblemCard(page)).toContainText('Taken by “Dentist”');
});

test('the check starts at touch-down, and the release asks no calendar again', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({ ...SHARE_OPTIONS, path: '/calendars' });
  await connectProvider(page, await createProviderAccount(api, 'Google'));
  await openCheckedShare(page);
  const paths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/v1/calendar')) paths.push(pathname);
  });
  await getButton(page, 'Send').hover();
  const listing = page.waitForRequest('**/busy-events?*');
  await page.mouse.down();
  await listing;
  await page.mouse.up();

  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE);
  expect(paths).toEqual([expect.stringMatching(/busy-events$/)]);
});

test('a calendar that hangs is named with its age, and the others still count', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({ ...SHARE_OPTIONS, path: '/calendars', tier: 'pro' });
  const google = await createProviderAccount(api, 'Google');
  const outlook = await createProviderAccount(api, 'Outlook');
  await connectProvider(page, google);
  await getButton(page, 'Keep them in Daylark').click();
  await connectProvider(page, outlook);
  await openCheckedShare(page);
  await outlook.addFault({ type: 'noResponse' });
  await google.addEvent(CONFLICTING_EVENT);
  await api.setClock('2027-05-11T09:10:00+01:00');
  await getButton(page, 'Send').click();

  await expect(getProblemCard(page)).toContainText('Taken by “Dentist”');
  await expect(
    page.getByText(`Outlook (${outlook.email}) didn’t answer · last checked 10 min ago`).last(),
  ).toBeVisible();
  await expect(page.getByText('Google Calendar (')).toBeHidden();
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
  await expect(page.getByText('Includes 1 taken time that you kept').last()).toBeVisible();
  await expect(page.getByText('Free in all your calendars')).toBeHidden();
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

  await getButton(page, 'Send these 2').click();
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
  await expect(getButton(page, 'Send these 3')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await setOffline(page, true);
  await api.setClock('2027-05-11T11:05:00+01:00');
  await reloadApp(page);

  await expect(page.getByText('Offline · calendar last checked 2 hours ago')).toBeVisible();
  await getButton(page, 'Send these 3').click();
  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE);
  await page.getByRole('textbox', { name: 'Who did it go to?' }).fill('Priya');
  await getButton(page, 'Done').click();
  expect(await account.listRecords('slotOffer')).toEqual([]);

  await setOffline(page, false);
  await expect
    .poll(() => account.listRecords('slotOffer'))
    .toMatchObject([{ label: 'Priya', holdUntil: '2027-05-13T10:05:00.000Z' }]);
});

test('a sync that never responds is stated, and the message can still go', async ({
  page,
  openApp,
  api,
}) => {
  await openApp(SHARE_OPTIONS);
  await expect(getButton(page, 'Send these 3')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.route('**/v1/changes*', () => undefined);
  await api.setClock('2027-05-11T09:20:00+01:00');
  await getButton(page, 'Send these 3').click();
  await expect(page.getByText('Checking your calendars…')).toBeVisible();
  await expect(page.getByText('No answer · calendar last checked 20 min ago.')).toBeVisible();
  await getButton(page, 'Send anyway').click();
  expect(await completeShare(page)).toBe(BUSY_WEEK_MESSAGE);
});

test('removing a slot during the check cancels the send', async ({ page, openApp }) => {
  await openApp(SHARE_OPTIONS);
  await page.route('**/v1/changes*', async (route) => {
    await new Promise((resolve) => setTimeout(resolve, 600));
    await route.continue();
  });
  await getButton(page, 'Send these 3').click();
  await getButton(page, 'Remove Wed 12 May, 10:00–10:30').click();
  await expect(page.getByText('Checking your calendars…')).toBeHidden();

  await getButton(page, 'Send these 2').click();
  expect(await completeShare(page)).not.toContain('Wed 12 May');
});

test('a calendar that needs reconnecting is named above Send', async ({ page, openApp }) => {
  const { userId } = await openApp(SHARE_OPTIONS);
  await expect(getButton(page, 'Send these 3')).toBeVisible();
  const accountChange = toUpsert('calendarAccount', {
    id: randomUUID(),
    userId,
    provider: 'outlook',
    externalAccountId: 'outlook-user',
    name: 'alex@example.com',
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
    page.getByText('Outlook (alex@example.com) needs reconnecting · last checked 2 days ago'),
  ).toBeVisible();
  await getButton(page, 'Preview').click();
  await expect(page.getByText('Free in all your calendars')).toBeHidden();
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
