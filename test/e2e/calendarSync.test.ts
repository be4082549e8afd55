import {
  answerConsent,
  connectProvider,
  createProviderAccount,
  getTodayTimes,
  listEventTitles,
  returnToForeground,
} from './support/calendarAccounts.ts';
import { expect, getButtonContaining, syncApp, test as baseTest } from './support/index.ts';

const DENTIST = { title: 'Dentist', ...getTodayTimes('10:00', '11:00') };
const RETRO = { title: 'Retro', ...getTodayTimes('14:00', '15:00') };

/** `connection` starts on Home with a synced Google account. */
const test = baseTest.extend<{ connection }>({
  connection: async ({ page, openApp, api }, use) => {
    const account = await openApp({ path: '/calendars' });
    const google = await createProviderAccount(api, 'Google', [DENTIST]);
    await connectProvider(page, google);
    await getButtonContaining(page, 'Keep them in Daylark').click();
    await getButtonContaining(page, 'Back').click();
    await use({ account, google });
  },
});

test('returning to the foreground syncs, and so does each quarter of an hour', async ({
  page,
  api,
  connection,
}) => {
  await connection.google.addEvent(RETRO);
  await returnToForeground(page);
  await expect(page.getByRole('img', { name: '360 free minutes' })).toBeVisible();

  const syncResponse = page.waitForResponse('**/v1/calendar-syncs');
  await api.setClock('2027-05-11T09:15:00+01:00');
  expect((await syncResponse).ok()).toBe(true);
});

test('opening Share syncs, and offers Reconnect when the grant is revoked', async ({
  page,
  api,
  connection: { account, google },
}) => {
  await api.setClock('2027-05-11T09:02:00+01:00');
  await expect(page.getByText(/in 58 min/i)).toBeVisible();
  await google.revokeGrant();
  await google.addEvent(RETRO);

  await page.getByRole('tab', { name: 'Share' }).click();
  const warning = page.getByText(
    `Google Calendar (${google.email}) needs reconnecting · last checked 2 min ago`,
  );
  await expect(warning).toBeVisible();
  await getButtonContaining(page, /^Reconnect$/).click();
  await answerConsent(page, google.email);

  await expect(warning).toBeHidden();
  await expect.poll(() => listEventTitles(account)).toEqual(['Dentist', 'Retro']);
});

test('Home says when the provider’s edit replaced the user’s, and reapplies it', async ({
  page,
  connection: { account, google },
}) => {
  const [event] = await account.listRecords('event');
  await google.updateEvent(event.externalId, { title: 'Orthodontist' });
  await account.submitEdit('updateEvent', { title: 'Check-up' }, event.id);
  await expect.poll(() => listEventTitles(account)).toEqual(['Orthodontist']);
  await syncApp(page);

  await expect(
    page.getByText(
      '“Orthodontist” changed elsewhere first, so your version wasn’t kept: “Check-up”.',
    ),
  ).toBeVisible();
  await getButtonContaining(page, 'Use my version').click();
  await expect
    .poll(() => account.listRecords('event'))
    .toMatchObject([{ title: 'Check-up', writeStatus: 'synced' }]);
});

test('Home shows a write that the provider refused, and retries it', async ({
  page,
  connection: { account, google },
}) => {
  const [event] = await account.listRecords('event');
  await google.addFault({ type: 'forbidden', operation: 'updateEvent', count: 1 });
  await account.submitEdit('updateEvent', { title: 'Check-up' }, event.id);
  await expect.poll(() => account.listRecords('event')).toMatchObject([{ writeStatus: 'failed' }]);
  await syncApp(page);

  await expect(
    page.getByText('Couldn’t save “Check-up” to').filter({ visible: true }),
  ).toBeVisible();
  await getButtonContaining(page, /^Review$/).click();
  await getButtonContaining(page, 'Retry').click();
  await expect.poll(google.listEvents).toMatchObject([{ title: 'Check-up' }]);
});

test('disconnecting warns about changes that have not reached the account', async ({
  page,
  connection: { account, google },
}) => {
  const [event] = await account.listRecords('event');
  await google.revokeGrant();
  await account.submitEdit('updateEvent', { title: 'Check-up' }, event.id);
  await page.goto('/calendars');

  await getButtonContaining(page, `Disconnect ${google.email}`).click();

  await expect(page.getByText(/Your changes to 1 event haven’t reached/)).toBeVisible();
});
