import { submitConsent } from '../../dev/server/providers/submitConsent.ts';
import {
  answerConsent,
  connectProvider,
  createProviderAccount,
  getTodayTimes,
  listEventTitles,
} from './support/calendarAccounts.ts';
import {
  expect,
  getButtonContaining,
  openPath,
  setOffline,
  syncApp,
  test,
} from './support/index.ts';
import { purchasePro } from './support/purchases.ts';

const DENTIST = { title: 'Dentist', ...getTodayTimes('10:00', '11:00') };
const REVIEW = { title: 'Design review', ...getTodayTimes('12:00', '13:00') };
const RETRO = { title: 'Retro', ...getTodayTimes('14:00', '15:00') };

test('acceptance 11: a revoked Outlook token shows a reconnect banner, other calendars still display, and reconnecting adds no duplicates', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({ tier: 'pro', path: '/calendars' });
  const outlook = await createProviderAccount(api, 'Outlook', [REVIEW]);
  await connectProvider(page, await createProviderAccount(api, 'Google', [DENTIST]));
  await getButtonContaining(page, 'Keep them in Daylark').click();
  await connectProvider(page, outlook);
  await expect(page.getByText('Add another')).toHaveCount(2);
  const getStatuses = async () =>
    Object.fromEntries(
      (await account.listRecords('calendarAccount')).map(({ provider, status }) => [
        provider,
        status,
      ]),
    );
  const banner = page.getByRole('status').filter({ hasText: 'Outlook needs reconnecting' });

  await outlook.revokeGrant();
  await outlook.addEvent(RETRO);
  await getButtonContaining(page, 'Sync now').click();
  await expect(banner).toBeVisible();
  expect(await getStatuses()).toEqual({ google: 'active', outlook: 'needsReauth' });

  await openPath(page, '/calendar');
  await expect(banner).toBeVisible();
  await expect(getButtonContaining(page, /^Dentist/)).toBeVisible();

  await openPath(page, '/');
  await banner.getByRole('button', { name: 'Reconnect' }).click();
  await answerConsent(page, outlook.email);
  await expect(banner).toBeHidden();
  await expect(page.getByRole('img', { name: '300 free minutes' })).toBeVisible();
  expect(await getStatuses()).toEqual({ google: 'active', outlook: 'active' });
  expect(await listEventTitles(account)).toEqual(['Dentist', 'Design review', 'Retro']);
  expect(await account.listRecords('calendar')).toHaveLength(3);
});

for (const name of ['Google', 'Outlook'] as const) {
  test(`acceptance 4: Approve all writes 3 blocks to the default ${name} calendar, once`, async ({
    page,
    openApp,
    api,
  }) => {
    const account = await openApp({ path: '/calendars' });
    const provider = await createProviderAccount(api, name, [DENTIST]);
    await connectProvider(page, provider);
    await getButtonContaining(page, 'Make it the default').click();
    for (const title of ['Budget', 'Essay', 'Slides'])
      await account.createTask({ title, estimateMin: 45 });
    await account.draftPlan('2027-05-11');

    await openPath(page, '/plan');
    await getButtonContaining(page, 'Approve all').click();
    await expect(page.getByText(/^3 blocks (added to|saved, and on the way)/)).toBeVisible();

    const expectedTitles = ['Budget', 'Dentist', 'Essay', 'Slides'];
    expect(await account.listRecords('dailyPlan')).toMatchObject([{ status: 'approved' }]);
    await expect
      .poll(async () => (await provider.listEvents()).map(({ title }) => title).sort())
      .toEqual(expectedTitles);
    await account.fetchJson('POST', '/v1/calendar-syncs', {});
    expect(await listEventTitles(account)).toEqual(expectedTitles);
    await syncApp(page);
    await expect(page.getByText(/^3 blocks added to/)).toBeVisible();
    await getButtonContaining(page, 'View calendar').click();
    await expect(getButtonContaining(page, /, Planned/)).toHaveCount(3);
  });
}

test('hiding a calendar keeps its time busy until its busy switch is off', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({ path: '/calendars' });
  await connectProvider(page, await createProviderAccount(api, 'Outlook', [DENTIST]));
  await getButtonContaining(page, 'Keep them in Daylark').click();
  const getCalendar = async () =>
    (await account.listRecords('calendar')).find(({ accountId }) => accountId);

  await page.getByRole('checkbox', { name: 'Show Outlook' }).click();
  await expect(page.getByText('Hidden, still busy')).toBeVisible();
  await expect.poll(getCalendar).toMatchObject({ visible: false, affectsAvailability: true });
  await page.getByRole('switch', { name: 'Outlook counts as busy' }).click();
  await expect
    .poll(getCalendar)
    .toMatchObject({ affectsAvailability: false, isDefaultWrite: false });

  await getButtonContaining(page, 'Default calendar, Daylark').click();
  await page.getByRole('radio', { name: /^Outlook/ }).click();
  await expect
    .poll(getCalendar)
    .toMatchObject({ visible: true, affectsAvailability: true, isDefaultWrite: true });
});

test('Disconnect asks first, and deletes nothing at the provider', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({ path: '/calendars' });
  const google = await createProviderAccount(api, 'Google', [DENTIST]);
  await connectProvider(page, google);
  await getButtonContaining(page, 'Make it the default').click();

  await getButtonContaining(page, `Disconnect ${google.email}`).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Disconnect' }).click();

  await expect(page.getByText('Free should mean free')).toBeVisible();
  expect(await listEventTitles(account)).toEqual([]);
  expect(await account.listRecords('calendar')).toMatchObject([
    { name: 'Daylark', isDefaultWrite: true },
  ]);
  expect(await google.listEvents()).toHaveLength(1);
});

test('a free user’s second account opens the paywall, and connects after a purchase', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({ path: '/calendars' });
  const outlook = await createProviderAccount(api, 'Outlook');
  await connectProvider(page, await createProviderAccount(api, 'Google'));
  await getButtonContaining(page, 'Keep them in Daylark').click();

  await getButtonContaining(page, 'Connect Outlook').click();
  await purchasePro(page);
  await answerConsent(page, outlook.email);

  await expect(page.getByText('Outlook is connected')).toBeVisible();
  expect(await account.listRecords('calendarAccount')).toHaveLength(2);
});

test('cancelling consent connects nothing, and offline shows the notice', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/calendars' });
  await getButtonContaining(page, 'Connect Google').click();
  await answerConsent(page, 'cancelled@example.com', 'Cancel');
  await expect(page.getByText('Nothing was connected.')).toBeVisible();

  await setOffline(page, true);
  await getButtonContaining(page, 'Connect Google').click();
  await expect(page.getByText('Syncing and connecting need a connection.')).toHaveCount(2);
  expect(await account.listRecords('calendarAccount')).toEqual([]);
});

test('a redirect that starts the app finishes the connection', async ({ page, openApp, api }) => {
  const account = await openApp();
  const { email } = await createProviderAccount(api, 'Google', [DENTIST]);
  const { url } = await account.fetchJson<{ url: string }>('POST', '/v1/calendar-authorizations', {
    provider: 'google',
  });

  await page.goto(await submitConsent(url, { email }));

  await expect(getButtonContaining(page, 'Make it the default')).toBeVisible();
  expect(await listEventTitles(account)).toEqual(['Dentist']);
});

test('Onboarding connects a calendar', async ({ page, openApp, api }) => {
  await openApp({ seed: (account) => account.updateUser({ onboarded: false }) });
  for (const name of ['When do you work?', 'Wake up to a plan', 'Bring your calendars']) {
    await getButtonContaining(page, 'Next').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await connectProvider(page, await createProviderAccount(api, 'Google', [DENTIST]));
  await getButtonContaining(page, 'Make it the default').click();
  await getButtonContaining(page, 'Next').click();
  await getButtonContaining(page, 'Start planning').click();

  await expect(page.getByText('Dentist')).toBeVisible();
});
