import { listEventTitles } from './support/calendarAccounts.ts';
import { expect, getButtonContaining, setOffline, test } from './support/index.ts';

const TODAY = '2027-05-11';

const toInstant = (time) => `${TODAY}T${time}:00+01:00`;
const getTimeline = (page) => page.getByRole('listitem');
const getSuccessHeading = (page) => page.getByRole('heading', { name: 'Your day is planned' });

function createMeeting(account, title, start, end) {
  return account.createEvent({ title, start: toInstant(start), end: toInstant(end) });
}

/** Drafts Budget at 09:00, Problem set at 11:15 and Run at 13:00. */
async function seedDraft(account) {
  await createMeeting(account, 'Design review', '10:00', '11:00');
  await account.createTask({ title: 'Budget', due: '2027-05-10', estimateMin: 45 });
  await account.createTask({ title: 'Problem set', due: toInstant('18:00'), estimateMin: 90 });
  await account.createGoal({ title: 'Run', weeklyTargetMin: 120, sessionMin: 60 });
  await account.draftPlan(TODAY);
}

test('acceptance 4: Approve all approves the plan and puts its 3 blocks on the default calendar', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ seed: seedDraft });
  await getButtonContaining(page, 'Today’s plan 3 blocks · 3h 15m · ready to review').click();
  await expect(page.getByText('3 blocks around 1 meeting')).toBeVisible();
  expect(await listEventTitles(account)).toEqual(['Design review']);

  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('3 blocks added to your Daylark calendar.')).toBeVisible();

  expect(await account.listRecords('dailyPlan')).toMatchObject([{ status: 'approved' }]);
  expect(await listEventTitles(account)).toEqual(['Budget', 'Design review', 'Problem set', 'Run']);
  const calendar = (await account.listRecords('calendar')).find((record) => record.isDefaultWrite);
  expect(await account.listRecords('event')).toMatchObject(
    Array(4).fill({ calendarId: calendar.id }),
  );

  await getButtonContaining(page, 'View calendar').click();
  for (const label of ['Budget, 09:00–09:45', 'Problem set, 11:15–12:45', 'Run, 13:00–14:00']) {
    await expect(getButtonContaining(page, `${label}, Planned`)).toBeVisible();
  }
});

test('shows each block with its reason, and the meetings between them', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: seedDraft, path: '/plan' });
  await expect(getTimeline(page)).toHaveText([
    /Budget09:00–09:45Overdue since yesterday/,
    /10:00–11:00 · Design review/,
    /Problem set11:15–12:45Due today at 18:00/,
    /Run13:00–14:00.*2h behind this week’s goal/,
  ]);
});

test('a block that is switched off is not written, and the approved plan stays readable', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ seed: seedDraft, path: '/plan' });
  await page.getByRole('switch', { name: 'Include Budget' }).uncheck();
  await page.getByRole('switch', { name: 'Include Run' }).uncheck();
  await page.getByRole('switch', { name: 'Include Run' }).check();
  await getButtonContaining(page, 'Approve all').click();
  await getButtonContaining(page, 'Done').click();
  expect(await listEventTitles(account)).toEqual(['Design review', 'Problem set', 'Run']);

  await getButtonContaining(page, 'Approved · 0 of 2 blocks done').click();
  await expect(page.getByText('Approved and on your calendar.')).toBeVisible();
  await expect(getTimeline(page)).toHaveText([/Design review/, /Problem set/, /Run/]);
  await getButtonContaining(page, 'Plan the rest of the day').click();
  await expect(page.getByText('You left the rest out.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Budget' })).toContainText('Schedule it');
});

test('Regenerate says when nothing changed, and plans without a dismissed item', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: seedDraft, path: '/plan' });
  await getButtonContaining(page, 'Regenerate').click();
  await expect(page.getByText('Nothing changed. This is still the best fit.')).toBeVisible();

  await page.getByRole('switch', { name: 'Include Problem set' }).uncheck();
  await getButtonContaining(page, 'Regenerate').click();
  await expect(getTimeline(page)).toHaveText([/Budget/, /Design review/, /Run11:15–12:15/]);
  await expect(page.getByRole('group', { name: 'Problem set' })).toContainText('You left it out');
});

test('Not planned gives each cause a remedy', async ({ page, openApp }) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      await account.createTask({ title: 'Passport', due: TODAY });
      await account.createTask({ title: 'Thesis', due: TODAY, estimateMin: 420 });
      await seedDraft(account);
    },
  });

  const passportCard = page.getByRole('group', { name: 'Passport' });
  await expect(passportCard).toContainText('How long will it take?');
  await getButtonContaining(passportCard, '30 min').click();
  await expect(getTimeline(page).filter({ hasText: 'Passport' })).toContainText('13:00–13:30');
  await expect(passportCard).toBeHidden();

  const thesisCard = page.getByRole('group', { name: 'Thesis' });
  await expect(thesisCard).toContainText('No free stretch of 7h is left for it.');
  await getButtonContaining(thesisCard, 'Schedule it').click();
  await expect(page.getByRole('dialog')).toContainText('09:00–16:00');
});

test('an empty plan fills as soon as a task is added', async ({ page, openApp }) => {
  await openApp();
  await getButtonContaining(page, 'Plan my day').click();
  await getButtonContaining(page, 'Add a task or goal').click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Essay');
  await page.getByRole('radio', { name: '1h' }).click();
  await getButtonContaining(page, 'Add task').click();
  await expect(getTimeline(page)).toHaveText([/Essay09:00–10:00Due today/]);
});

test('an empty plan explains the tasks that are not yet due, also once it starts to fill', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      await createMeeting(account, 'Lunch', '12:00', '13:00');
      await account.createTask({ title: 'Thesis', estimateMin: 420 });
      await account.createTask({ title: 'Passport' });
    },
  });
  await getButtonContaining(page.getByRole('group', { name: 'Passport' }), '30 min').click();
  await expect(getTimeline(page).first()).toContainText('Passport09:00–09:30');
  await expect(page.getByRole('group', { name: 'Thesis' })).toContainText('No free stretch of 7h');
});

test('offline, a stale draft marks the block that no longer fits and is approved without it', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({ seed: seedDraft, path: '/plan' });
  await expect(getTimeline(page)).toHaveCount(4);
  await setOffline(page, true);
  await api.setClock(toInstant('10:00'));

  await expect(getTimeline(page).filter({ hasText: 'No longer fits' })).toHaveText([/Budget/]);
  await page.getByRole('switch', { name: 'Include Budget' }).click();
  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('2 blocks saved on this phone.')).toBeVisible();
});

test('opening a stale draft refreshes it, so approval stays one tap', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({ seed: seedDraft });
  await api.setClock(toInstant('11:00'));
  await expect(page.getByRole('img', { name: /^360 free minutes/ })).toBeVisible();

  await getButtonContaining(page, 'Today’s plan').click();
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
      await createMeeting(account, 'Dentist', '13:00', '14:00');
      await route.fallback();
    },
    { times: 1 },
  );

  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('Your day changed, so nothing was saved.')).toBeVisible();
  await expect(getTimeline(page).last()).toContainText('Run14:15–15:15');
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

  await getButtonContaining(page, 'Regenerate').click();
  await expect(page.getByText('A new draft needs a connection.')).toBeVisible();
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
  await createMeeting(account, 'Dentist', '13:00', '14:00');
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

test('a plan requested offline is drafted after reconnecting', async ({ page, openApp }) => {
  await openApp({
    now: toInstant('06:00'),
    seed: (account) => account.createTask({ title: 'Essay', estimateMin: 60 }),
  });
  await expect(getButtonContaining(page, 'Plan my day')).toBeVisible();
  await setOffline(page, true);
  await getButtonContaining(page, 'Plan my day').click();
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();

  await setOffline(page, false);
  await expect(getTimeline(page)).toHaveText([/Essay09:00–10:00/]);
});

test('a failed draft request can be retried', async ({ page, openApp }) => {
  await openApp({ now: toInstant('06:00') });
  await page.route('**/v1/plans', (route) => route.abort(), { times: 1 });
  await getButtonContaining(page, 'Plan my day').click();
  await expect(page.getByRole('heading', { name: 'Couldn’t draft your plan' })).toBeVisible();

  await getButtonContaining(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Nothing to plan yet' })).toBeVisible();
});
