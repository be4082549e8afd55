import { getSheet, typeRequest } from './support/assistant.ts';
import { createLink } from './support/bookingLinks.ts';
import { selectView } from './support/calendar.ts';
import {
  connectPhone,
  connectProvider,
  createProviderAccount,
  getTodayTimes,
  listEventTitles,
  listPhoneEvents,
  updatePhone,
} from './support/calendarAccounts.ts';
import {
  expect,
  getButtonContaining,
  openPath,
  reloadApp,
  syncApp,
  test,
} from './support/index.ts';

const DENTIST = { title: 'Dentist', ...getTodayTimes('10:00', '11:00') };

test.describe('in Athens', () => {
  test.use({ timezoneId: 'Europe/Athens' });

  for (const platform of ['ios', 'android']) {
    test(`a two-day event from ${platform} shows on its two days only`, async ({
      page,
      openApp,
    }) => {
      const account = await openApp({ timeZone: 'Europe/Athens', path: '/calendars' });
      const trip = { title: 'Island trip', start: '2027-07-20', end: '2027-07-22' };
      await updatePhone(page, { platform, events: [trip] });
      await connectPhone(page);
      expect(await account.listRecords('event')).toMatchObject([{ ...trip, allDay: true }]);

      for (const [day, expectedCount] of [
        [19, 0],
        [20, 1],
        [21, 1],
        [22, 0],
      ]) {
        await openPath(page, `/calendar?date=2027-07-${day}`);
        await selectView(page, 'Day');
        await expect(getButtonContaining(page, /^Island trip/)).toHaveCount(expectedCount);
      }
    });
  }
});

test('nothing is uploaded without consent, or when permission is denied', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/calendars' });
  await updatePhone(page, { permission: 'granted', events: [DENTIST] });
  await getButtonContaining(page, 'Connect This phone').click();
  await getButtonContaining(page, 'Not now').click();

  await updatePhone(page, { permission: 'denied' });
  await getButtonContaining(page, 'Connect This phone').click();
  await getButtonContaining(page, 'Allow and continue').click();

  await expect(page.getByRole('dialog', { name: 'Calendar access is off' })).toBeVisible();
  await expect(getButtonContaining(page, 'Open Settings')).toBeVisible();
  expect(await account.listRecords('calendarAccount')).toEqual([]);
  expect(await listEventTitles(account)).toEqual([]);
});

test('withdrawn permission hides the events and shows a prompt until it returns', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/calendars' });
  await updatePhone(page, { events: [DENTIST] });
  await connectPhone(page);
  await openPath(page, '/calendar');
  await expect(getButtonContaining(page, /^Dentist/)).toBeVisible();

  await updatePhone(page, { permission: 'denied' });
  await expect(getButtonContaining(page, 'Allow calendar access')).toBeVisible();
  await expect(getButtonContaining(page, /^Dentist/)).toBeHidden();

  await updatePhone(page, { permission: 'granted' });
  await expect(getButtonContaining(page, 'Allow calendar access')).toBeHidden();
  await expect(getButtonContaining(page, /^Dentist/)).toBeVisible();
});

test('an event from both the phone and Google shows once', async ({ page, openApp, api }) => {
  const account = await openApp({ tier: 'pro', path: '/calendars' });
  await updatePhone(page, { events: [DENTIST] });
  await connectPhone(page);
  await connectProvider(page, await createProviderAccount(api, 'Google', [DENTIST]));
  expect(await listEventTitles(account)).toEqual(['Dentist', 'Dentist']);

  await openPath(page, '/calendar');
  await expect(getButtonContaining(page, /^Dentist/)).toHaveCount(1);
});

test('the phone writes an event that the server made, once', async ({ page, openApp }) => {
  const account = await openApp({ path: '/calendars' });
  await updatePhone(page, { events: [] });
  await connectPhone(page, 'Make it the default');
  await expect(getButtonContaining(page, 'Default calendar, Home')).toBeVisible();
  const calendar = (await account.listRecords('calendar')).find(({ name }) => name === 'Home');
  await account.createEvent({ ...DENTIST, calendarId: calendar.id });

  await syncApp(page);
  await expect.poll(() => account.listRecords('event')).toMatchObject([{ writeStatus: 'synced' }]);
  const statusResponse = page.waitForResponse('**/v1/device-accounts/*/status*');
  await reloadApp(page);
  await statusResponse;

  expect(await listPhoneEvents(page)).toMatchObject([{ title: 'Dentist' }]);
  expect(await listEventTitles(account)).toEqual(['Dentist']);
});

test('after a reinstall a free user takes the account over, with no paywall', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/calendars' });
  await updatePhone(page, { events: [DENTIST] });
  await connectPhone(page);
  await page.evaluate(() => localStorage.removeItem('installationId'));
  await reloadApp(page);
  await expect(page.getByRole('heading', { name: 'Another phone' })).toBeVisible();
  await updatePhone(page, {
    events: [DENTIST, { title: 'Run', ...getTodayTimes('15:00', '16:00') }],
  });

  await getButtonContaining(page, 'Connect This phone').click();
  await getButtonContaining(page, 'Replace “iPhone”').click();
  await getButtonContaining(page, 'Allow and continue').click();

  await expect(page.getByRole('heading', { name: 'This phone', exact: true })).toBeVisible();
  await expect.poll(() => listEventTitles(account)).toEqual(['Dentist', 'Run']);
  expect(await account.listRecords('calendarAccount')).toHaveLength(1);
});

test.describe('in the phone frame', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel changes the phone’s calendars, and consent opens inside the frame', async ({
    page,
    openApp,
  }) => {
    const account = await openApp({ tier: 'pro', path: '/calendars' });
    const app = page.frameLocator('iframe[title=Daylark]');
    await connectPhone(app);

    await getButtonContaining(page, 'Add an event on the phone').click();
    await expect.poll(() => listEventTitles(account)).toContain('Added on the phone');
    await page.getByRole('switch', { name: 'Deny calendar access' }).click();
    await expect(getButtonContaining(app, 'Allow calendar access')).toBeVisible();

    await connectProvider(app, { name: 'Google', email: account.email });
  });
});

test('a busy calendar that cannot be read says so, and so do the links that it closes', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ tier: 'pro', path: '/calendars' });
  await createLink(account);
  await updatePhone(page, {
    platform: 'android',
    events: [{ ...DENTIST, hasMalformedRule: true }],
  });
  await connectPhone(page);
  await expect(page.getByText('Couldn’t sync this calendar.')).toBeVisible();

  await openPath(page, '/booking-links');
  await expect(
    page.getByText('Your links take no bookings until your calendars sync.'),
  ).toBeVisible();
});

for (const request of ['Move the dentist to 3pm', 'Delete the dentist']) {
  test(`Lark’s draft for “${request}” names the read-only copy that stays`, async ({
    page,
    openApp,
  }) => {
    const account = await openApp({
      path: '/calendars',
      seed: (account) => account.createEvent(DENTIST),
    });
    await updatePhone(page, { events: [{ ...DENTIST, calendarId: '2' }] });
    await connectPhone(page);
    await expect.poll(() => listEventTitles(account)).toEqual(['Dentist', 'Dentist']);
    await openPath(page, '/');
    await typeRequest(page, request);

    await expect(getSheet(page).getByText('The copy in “Birthdays” stays as it is')).toBeVisible();
  });
}
