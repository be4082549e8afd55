import {
  connectPhone,
  connectProvider,
  createProviderAccount,
  getTodayTimes,
  updatePhone,
} from './support/calendarAccounts.ts';
import {
  clickButton,
  expect,
  getButtonContaining,
  openPath,
  pickOption,
  pickTime,
  syncApp,
  test,
} from './support/index.ts';

const DENTIST = { title: 'Dentist', ...getTodayTimes('10:00', '11:00') };

test('writes to a revoked calendar say that they wait for it', async ({ page, openApp, api }) => {
  const account = await openApp({ path: '/calendars' });
  const outlook = await createProviderAccount(api, 'Outlook', [DENTIST]);
  await connectProvider(page, outlook);
  await clickButton(page, 'Make it the default');
  await outlook.revokeGrant();
  await getButtonContaining(page, 'Sync now').click();
  await expect(
    page.getByText('Outlook needs reconnecting').filter({ visible: true }),
  ).toBeVisible();
  for (const title of ['Budget', 'Essay']) await account.createTask({ title, estimateMin: 45 });
  await account.draftPlan('2027-05-11');

  await openPath(page, '/plan');
  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('2 blocks saved in Daylark. Waiting for Outlook.')).toBeVisible();

  await openPath(page, '/event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Lunch');
  await clickButton(page, 'Save');
  await expect(page.getByText('Event saved. Waiting for Outlook.')).toBeVisible();
});

test('Home and Calendar warn about a provider that has failed for two days', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({ path: '/calendars' });
  const google = await createProviderAccount(api, 'Google', [DENTIST]);
  await connectProvider(page, google);
  await google.addFault({ type: 'serverError' });
  await api.setClock('2027-05-13T10:00:00+01:00');
  expect(await account.listRecords('calendarAccount')).toHaveLength(1);

  for (const path of ['/', '/calendar']) {
    await openPath(page, path);
    await expect(
      page
        .getByText('Google last synced 2 days ago. Your free time may be out of date.')
        .filter({ visible: true }),
    ).toBeVisible();
  }
});

test('Home accounts for busy time that a withdrawn permission hides', async ({ page, openApp }) => {
  await openApp({ path: '/calendars' });
  await updatePhone(page, { events: [DENTIST] });
  await connectPhone(page);
  await openPath(page, '/');
  await expect(getButtonContaining(page, /Dentist/)).toBeVisible();
  await updatePhone(page, { permission: 'denied' });
  await expect(page.getByText('1h of today is busy with events that are hidden.')).toBeVisible();
});

test('the editor says that a calendar is hidden and not busy, and ends overnight', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({ path: '/calendars' });
  await connectProvider(page, await createProviderAccount(api, 'Google'));
  await clickButton(page, 'Keep them in Daylark');
  const { id, name } = (await account.listRecords('calendar')).find(({ accountId }) => accountId);
  await account.submitEdit('updateCalendar', { visible: false, affectsAvailability: false }, id);
  await openPath(page, '/event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Night shift');
  await pickTime(page, 'Start time', '22:00');
  await pickTime(page, 'End time', '06:00');
  await pickOption(page, 'Calendar', name);

  await expect(page.getByText('doesn’t count as busy, so this time stays free')).toBeVisible();
  await expect(page.getByText('This calendar is hidden')).toBeVisible();
  await clickButton(page, 'Save');
  await expect
    .poll(() => account.listRecords('event'))
    .toMatchObject([{ start: '2027-05-11T21:00:00.000Z', end: '2027-05-12T05:00:00.000Z' }]);
});

test('a changed window offers to move sessions, and a session placed by hand does not', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  const goal = await account.createGoal({
    title: 'Run',
    weeklyTargetMin: 60,
    sessionMin: 60,
    windows: ['morning'],
  });
  const id = crypto.randomUUID();
  const blocks = [{ id, ...getTodayTimes('13:00', '14:00') }];
  await account.submitEdit('scheduleBlocks', { goalId: goal.id, blocks }, id);
  await syncApp(page);
  await expect(getButtonContaining(page, /Run/)).toBeVisible();
  const banner = page.getByRole('status').filter({ hasText: '1 session no longer fits' });
  await expect(banner).toBeHidden();

  await account.submitEdit('updateGoal', { windows: ['evening'] }, goal.id);
  await syncApp(page);
  await expect(banner).toBeVisible();
  await clickButton(banner, 'Review');
  await expect(page.getByRole('dialog')).toContainText('Today, 17:00–18:00');
  await clickButton(page, 'Move 1 session');

  await expect(banner).toBeHidden();
  await expect
    .poll(() => account.listRecords('block'))
    .toMatchObject([{ start: '2027-05-11T16:00:00.000Z' }]);
});

test('Home does not question a zone that the user has just chosen', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await getButtonContaining(page, 'Time zone').click();
  await page.getByRole('textbox').fill('Tokyo');
  await page.getByRole('radio', { name: 'Tokyo' }).click();
  await expect(getButtonContaining(page, /Time zone.*Tokyo/)).toBeVisible();
  await openPath(page, '/');
  await expect(page.getByRole('img', { name: /free minutes/ })).toBeVisible();
  await expect(page.getByText('Your phone is on')).toBeHidden();
});

test('an export names the changes that it lacks', async ({ page, openApp }) => {
  await openApp({ path: '/task' });
  await page.route('**/v1/tasks', (route) => route.abort());
  await page.getByRole('textbox', { name: 'Title' }).fill('Write essay');
  await clickButton(page, 'Save');
  await openPath(page, '/settings');
  await getButtonContaining(page, 'Export everything').click();

  await expect(page.getByRole('dialog', { name: 'Export without 1 change?' })).toContainText(
    '“Write essay”',
  );
  await Promise.all([page.waitForEvent('download'), clickButton(page, 'Export anyway')]);
});
