import { typeRequest } from './support/assistant.ts';
import { getCenter } from './support/calendar.ts';
import { listEventTitles } from './support/calendarAccounts.ts';
import {
  clickButton,
  expect,
  getButtonContaining,
  openPath,
  reloadApp,
  test,
} from './support/index.ts';
import { createBlock } from './support/life.ts';
import {
  createTodayEvent,
  getSuccessHeading,
  getTimeline,
  seedDraft,
  toInstant,
} from './support/plan.ts';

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

test('shows each block with its reason, to scale among the events and gaps', async ({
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
  const eventBox = await getTimeline(page).nth(1).boundingBox();
  const blockBox = await getTimeline(page).nth(2).boundingBox();
  expect(blockBox.height / eventBox.height).toBeCloseTo(1.5, 1);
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

test('a block cannot be stretched over an event', async ({ page, openApp }) => {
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

test('a gap that outlasts the working hours is labelled within its free part', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      await createTodayEvent(account, 'Workshop', '09:00', '15:30');
      const { id: taskId } = await account.createTask({ title: 'Reading', estimateMin: 30 });
      await createBlock(
        account,
        { taskId },
        { start: toInstant('18:30'), end: toInstant('19:00') },
      );
    },
  });
  const getTextY = async (text: string) =>
    (await getCenter(page.getByRole('list').getByText(text, { exact: true }))).y;
  const expectedY = ((await getTextY('16:00')) + (await getTextY('17:00'))) / 2;
  expect(await getTextY('1h 30m free')).toBeCloseTo(expectedY, -1);
});
