import { listEventTitles } from './support/calendarAccounts.ts';
import { expect, getButtonContaining, setOffline, test } from './support/index.ts';
import {
  createTodayEvent,
  getSuccessHeading,
  getTimeline,
  seedDraft,
  TODAY,
  toInstant,
} from './support/plan.ts';

test('offline, a draft follows the clock and is approved in one tap', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({ seed: seedDraft, path: '/plan' });
  await expect(getTimeline(page)).toHaveCount(4);
  await setOffline(page, true);
  await api.setClock(toInstant('11:00'));

  await expect(getTimeline(page).first()).toContainText('Budget11:15–12:00');
  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('3 blocks saved on this phone.')).toBeVisible();
});

test('opening a stale draft refreshes it, so approval stays one tap', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({ seed: seedDraft });
  await api.setClock(toInstant('11:00'));
  await expect(page.getByRole('img', { name: /^360 free minutes/ })).toBeVisible();

  await getButtonContaining(page, 'ready to review').click();
  await expect(getTimeline(page).first()).toContainText('Budget11:15–12:00');
  await getButtonContaining(page, 'Approve all').click();
  await expect(getSuccessHeading(page)).toBeVisible();
});

test('an approval that the server finds stale writes nothing and gives a fresh draft', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ seed: seedDraft, path: '/plan' });
  await page.route(
    '**/v1/plans/*/approve',
    async (route) => {
      await createTodayEvent(account, 'Dentist', '14:00', '15:00');
      await route.fallback();
    },
    { times: 1 },
  );

  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('Your day changed, so nothing was saved.')).toBeVisible();
  await expect(getTimeline(page).last()).toContainText('Run15:15–16:15');
  await expect(getButtonContaining(page, 'Discard')).toBeHidden();
  expect(await listEventTitles(account)).toEqual(['Dentist', 'Design review']);

  await getButtonContaining(page, 'Approve all').click();
  await expect(getSuccessHeading(page)).toBeVisible();
  expect(await account.listRecords('event')).toHaveLength(5);
});

test('a draft approved offline is written once after reconnecting', async ({ page, openApp }) => {
  const account = await openApp({ seed: seedDraft, path: '/plan' });
  await expect(getTimeline(page)).toHaveCount(4);
  await setOffline(page, true);

  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('3 blocks saved on this phone.')).toBeVisible();
  expect(await listEventTitles(account)).toEqual(['Design review']);

  await setOffline(page, false);
  await expect(page.getByText('3 blocks added to your Daylark calendar.')).toBeVisible();
  expect(await listEventTitles(account)).toEqual(['Budget', 'Design review', 'Problem set', 'Run']);
});

test('a task finished offline completes the block of a plan approved offline', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({
    path: '/plan',
    seed: (owner) => owner.createTask({ title: 'Essay', estimateMin: 60 }),
  });
  await expect(getButtonContaining(page, 'Approve all')).toBeEnabled();
  await setOffline(page, true);
  await getButtonContaining(page, 'Approve all').click();
  await getButtonContaining(page, 'Done').click();
  await api.setClock(toInstant('09:40'));
  await expect(page.getByText('20 min left')).toBeVisible();
  await getButtonContaining(page, 'Mark done').click();

  await setOffline(page, false);
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'done' }]);
  expect(await account.listRecords('block')).toMatchObject([{ status: 'completed' }]);
});

test('a plan approved offline names the block whose time was taken', async ({ page, openApp }) => {
  const account = await openApp({ seed: seedDraft, path: '/plan' });
  await expect(getTimeline(page)).toHaveCount(4);
  await setOffline(page, true);
  await getButtonContaining(page, 'Approve all').click();
  await getButtonContaining(page, 'Done').click();
  await createTodayEvent(account, 'Dentist', '14:00', '15:00');
  await setOffline(page, false);

  const notice = page.getByRole('alert').filter({ hasText: 'Saved, except for 1 block' });
  await expect(notice).toContainText(/“Run”.*that time is no longer free/);
  expect(await listEventTitles(account)).toEqual([
    'Budget',
    'Dentist',
    'Design review',
    'Problem set',
  ]);
  await getButtonContaining(page, 'Got it').click();
  await expect(notice).toBeHidden();
});

test('offline at plan time, the announced plan opens and is approved without a server draft', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({
    now: toInstant('06:00'),
    pushPermission: 'granted',
    seed: (owner) => owner.createTask({ title: 'Essay', estimateMin: 60 }),
  });
  await expect(getButtonContaining(page, 'Plan my day')).toBeVisible();
  await setOffline(page, true);
  await api.setClock(toInstant('07:00'));
  await page.getByRole('button', { name: /^Notification: Your plan is ready/ }).click();
  await expect(getTimeline(page)).toHaveText([/Essay09:00–10:00/]);
  await getButtonContaining(page, 'Approve all').click();

  await setOffline(page, false);
  await expect(page.getByText('1 block added to your Daylark calendar.')).toBeVisible();
  expect(await account.listRecords('dailyPlan')).toMatchObject([{ status: 'approved' }]);
  expect(await account.listRecords('block')).toMatchObject([{ status: 'approved' }]);
});

test('Home counts the draft that Plan Review shows, not an older one of the server', async ({
  page,
  openApp,
}) => {
  await openApp({
    async seed(account) {
      await seedDraft(account);
      await account.createTask({ title: 'Invoice', due: TODAY, estimateMin: 30 });
    },
  });
  await getButtonContaining(page, '4 blocks · 3h 45m').click();
  await expect(page.getByText(/^3h 45m planned/)).toBeVisible();
});
