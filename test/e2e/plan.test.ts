import { typeRequest } from './support/assistant.ts';
import { listEventTitles } from './support/calendarAccounts.ts';
import {
  clickButton,
  expect,
  getButtonContaining,
  openPath,
  reloadApp,
  setOffline,
  syncApp,
  test,
} from './support/index.ts';
import { createBlock } from './support/life.ts';

const TODAY = '2027-05-11';

const toInstant = (time) => `${TODAY}T${time}:00+01:00`;
const getTimeline = (page) => page.getByRole('listitem');
const getSuccessHeading = (page) => page.getByRole('heading', { name: 'Your day is planned' });

function createMeeting(account, title, start, end) {
  return account.createEvent({ title, start: toInstant(start), end: toInstant(end) });
}

/** Drafts Budget at 09:00, Problem set at 11:15 and Run at 14:00. */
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
  await getButtonContaining(page, 'ready to review').click();
  await expect(page.getByText('3h 15m planned, 3h 45m stays free')).toBeVisible();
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
  for (const label of ['Budget, 09:00–09:45', 'Problem set, 11:15–12:45', 'Run, 14:00–15:00']) {
    await expect(getButtonContaining(page, `${label}, Planned`)).toBeVisible();
  }
});

test('shows each block with its reason, to scale among the meetings and gaps', async ({
  page,
  openApp,
}) => {
  await openApp({ seed: seedDraft, path: '/plan' });
  await expect(getTimeline(page)).toHaveText([
    /Budget09:00–09:45 · Overdue since yesterday/,
    /Design review10:00–11:00/,
    /Problem set11:15–12:45 · Due today at 18:00/,
    /Run14:00–15:00 · Then 1h to go this week/,
  ]);
  await expect(page.getByText('1h 15m free')).toBeVisible();
  const meetingBox = await getTimeline(page).nth(1).boundingBox();
  const blockBox = await getTimeline(page).nth(2).boundingBox();
  expect(blockBox.height / meetingBox.height).toBeCloseTo(1.5, 1);
});

test('a session of a long task says which it is and what is left', async ({ page, openApp }) => {
  await openApp({
    path: '/plan',
    seed: (account) => account.createTask({ title: 'Essay', due: '2027-05-14', estimateMin: 360 }),
  });
  await expect(getTimeline(page)).toHaveText([
    /Essay09:00–11:00 · Session 1 of 3Due Fri 14 May · 4h left after this/,
  ]);
  await expect(page.getByText('Every deadline is on track.')).toBeVisible();
});

test('a moved and shortened block outlasts a restart and Regenerate, and is approved as shown', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ seed: seedDraft, path: '/plan' });
  await page.getByRole('button', { name: /^Run/ }).click();
  await page.getByRole('radio', { name: '16:00' }).click();
  await clickButton(page, 'Longer');
  await clickButton(page, 'Shorter');
  await clickButton(page, 'Shorter');
  await clickButton(page, 'Save 16:00–16:45');
  await reloadApp(page);
  await getButtonContaining(page, 'Regenerate').click();
  await expect(getTimeline(page).last()).toContainText('Run16:00–16:45');

  await reloadApp(page);
  await getButtonContaining(page, 'Approve all').click();
  await expect(getSuccessHeading(page)).toBeVisible();
  expect(await account.listRecords('event')).toContainEqual(
    expect.objectContaining({
      title: 'Run',
      start: '2027-05-11T15:00:00.000Z',
      end: '2027-05-11T15:45:00.000Z',
    }),
  );
});

test('a block cannot be stretched over a meeting', async ({ page, openApp }) => {
  await openApp({ seed: seedDraft, path: '/plan' });
  await page.getByRole('button', { name: /^Budget/ }).click();
  await clickButton(page, 'Longer');
  await clickButton(page, 'Longer');
  await expect(page.getByText('That overlaps Design review.')).toBeVisible();
  await expect(getButtonContaining(page, 'Save 09:00–10:15')).toBeDisabled();
});

test('a block that is switched off is not written, and a later approval offers Undo', async ({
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

  await openPath(page, '/plan');
  await expect(page.getByText('Approved and on your calendar.')).toBeVisible();
  await expect(getTimeline(page)).toHaveText([/Design review/, /Problem set/, /Run/]);
  const budgetCard = page.getByRole('group', { name: 'Budget' });
  await expect(budgetCard).toContainText('You left it out');

  await clickButton(budgetCard, 'Add to plan');
  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('1 block added to your Daylark calendar.')).toBeVisible();
  await expect(getSuccessHeading(page)).toBeHidden();
  expect(await listEventTitles(account)).toContain('Budget');
  await clickButton(page, 'Undo');
  await expect
    .poll(() => listEventTitles(account))
    .toEqual(['Design review', 'Problem set', 'Run']);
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

test('Regenerate offers a lighter or fuller day, and the other tasks are counted and can be added', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      for (const title of 'ABCDEFGH')
        await account.createTask({ title: `Chore ${title}`, estimateMin: 60 });
      await account.createTask({ title: 'Passport' });
    },
  });
  await expect(getButtonContaining(page, '4 tasks can wait · 1 needs an estimate')).toBeVisible();
  await getButtonContaining(page, 'Regenerate').click();
  await getButtonContaining(page, 'A lighter day').click();
  await expect(getTimeline(page)).toHaveCount(2);

  await clickButton(page, 'Add to this plan');
  await getButtonContaining(page.getByRole('dialog'), 'Passport').click();
  await expect(getTimeline(page)).toHaveText([/Chore/, /Chore/, /Passport/]);
});

test('a deadline that cannot be met offers Make room, and one that a switch endangers is named', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      await account.createTask({ title: 'Invoice', due: TODAY, estimateMin: 30 });
      await account.createTask({ title: 'Grant', due: '2027-05-12', estimateMin: 1200 });
    },
  });
  await expect(page.getByText('1 deadline at risk.')).toBeVisible();
  await expect(getButtonContaining(page, 'Make room')).toBeVisible();
  await page.getByRole('switch', { name: 'Include Invoice' }).uncheck();
  await expect(page.getByText('With this plan, Invoice can’t be finished in time.')).toBeVisible();
});

test('Not planned gives each cause a remedy', async ({ page, openApp }) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      await account.createTask({ title: 'Passport', due: TODAY });
      await account.createTask({
        title: 'Thesis',
        due: TODAY,
        estimateMin: 420,
        isSingleSession: true,
      });
      await seedDraft(account);
    },
  });

  const passportCard = page.getByRole('group', { name: 'Passport' });
  await expect(passportCard).toContainText('How long will it take?');
  await getButtonContaining(passportCard, '30 min').click();
  await expect(getTimeline(page).filter({ hasText: 'Passport' })).toContainText('Due today');
  await expect(passportCard).toBeHidden();

  const thesisCard = page.getByRole('group', { name: /^Thesis/ });
  await expect(thesisCard).toHaveCount(1);
  await getButtonContaining(thesisCard, 'Make room').click();
  await expect(page.getByRole('dialog')).toContainText('Make it due');
});

test('an empty plan fills as soon as a task is added', async ({ page, openApp }) => {
  await openApp({ path: '/plan' });
  await getButtonContaining(page, 'Add a task or goal').click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Essay');
  await page.getByRole('radio', { name: '1h' }).click();
  await getButtonContaining(page, 'Add task').click();
  await expect(getTimeline(page)).toHaveText([/Essay09:00–10:00 · Due today/]);
});

test('an empty plan explains the tasks that are not yet due, also once it starts to fill', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      await createMeeting(account, 'Lunch', '12:00', '13:00');
      await account.createTask({ title: 'Thesis', estimateMin: 420, isSingleSession: true });
      await account.createTask({ title: 'Passport' });
    },
  });
  await getButtonContaining(page.getByRole('group', { name: 'Passport' }), '30 min').click();
  await expect(getTimeline(page).first()).toContainText('Passport09:00–09:30');
  const thesisCard = page.getByRole('group', { name: 'Thesis' });
  await expect(thesisCard).toContainText('No free stretch of 7h');
  await getButtonContaining(thesisCard, 'Schedule it').click();
  await expect(page.getByRole('dialog')).toContainText('09:00–16:00');
  await expect(page.getByRole('radio', { name: /^Sat 15 May/ })).toBeHidden();
  await page.getByRole('checkbox', { name: 'Include days off' }).click();
  await expect(page.getByRole('radio', { name: /^Sat 15 May/ })).toBeVisible();
});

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
      await createMeeting(account, 'Dentist', '14:00', '15:00');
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
  await createMeeting(account, 'Dentist', '14:00', '15:00');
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

test('Replan shows what moves, and writes it on approval', async ({ page, openApp, api }) => {
  const account = await openApp({ seed: seedDraft, path: '/plan' });
  await getButtonContaining(page, 'Approve all').click();
  await expect(getSuccessHeading(page)).toBeVisible();
  await api.setClock(toInstant('10:30'));
  await syncApp(page);

  await openPath(page, '/plan?isReplan=true');
  await expect(page.getByText('1 block moves.')).toBeVisible();
  await expect(getTimeline(page).last()).toContainText(/Budget.*Was 09:00–09:45/);
  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('Your day is replanned.')).toBeVisible();
  expect(await listEventTitles(account)).toEqual(['Budget', 'Design review', 'Problem set', 'Run']);
  expect(await account.listRecords('block')).toMatchObject(Array(3).fill({ status: 'approved' }));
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

test('Make room leads to Replan when other blocks hold the time of a task', async ({
  page,
  openApp,
}) => {
  await openApp({
    now: toInstant('15:50'),
    async seed(account) {
      const { id } = await account.createTask({ title: 'Filing', estimateMin: 60 });
      await createBlock(
        account,
        { taskId: id },
        { start: toInstant('16:00'), end: toInstant('17:00') },
      );
      await account.createTask({ title: 'Contract', due: TODAY, estimateMin: 60 });
    },
  });
  await getButtonContaining(page, 'Make room').click();
  await getButtonContaining(page, 'Replan today').click();
  await expect(getTimeline(page).filter({ hasText: 'Due today' })).toContainText(
    'Contract16:00–17:00',
  );
  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('Your day is replanned.')).toBeVisible();
  await expect(getButtonContaining(page, 'Make room')).toBeHidden();
});

test('Edit on a week plan keeps the whole week', async ({ page, openApp }) => {
  const account = await openApp({
    seed: (owner) => owner.createGoal({ title: 'Run', weeklyTargetMin: 180, sessionMin: 60 }),
  });
  await typeRequest(page, 'Plan my week');
  await expect(page.getByRole('group', { name: 'Plan your time' })).toContainText('3 blocks');
  await clickButton(page, 'Edit');
  await expect(page.getByRole('heading', { name: 'Your week' })).toBeVisible();
  await page.getByRole('radio').last().click();
  await page.getByRole('switch', { name: 'Include Run' }).uncheck();
  await clickButton(page, 'Approve week');
  await expect(page.getByText('2 blocks added to your Daylark calendar.')).toBeVisible();
  expect(await listEventTitles(account)).toEqual(['Run', 'Run']);
});
