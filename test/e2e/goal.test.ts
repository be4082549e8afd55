import {
  clickButton,
  DEFAULT_NOW,
  expect,
  getButtonContaining,
  pickOption,
  setOffline,
  test,
} from './support/index.ts';
import {
  createArea,
  createBlock,
  getCard,
  getGroup,
  hideNotice,
  selectMenuAction,
} from './support/life.ts';
import { buildSlot } from './support/offers.ts';

/** A 4-hour target, with 1h done last week, 1h unmarked yesterday and 30 min on Thursday. */
async function openGoal({ page, openApp, api }) {
  await api.setClock('2027-05-03T09:00:00+01:00');
  const account = await api.createAccount({});
  const { id: goalId } = await account.createGoal({ title: 'Run', weeklyTargetMin: 240 });
  const pastSession = await createBlock(
    account,
    { goalId },
    { start: '2027-05-04T10:00:00+01:00', end: '2027-05-04T11:00:00+01:00' },
  );
  await createBlock(account, { goalId }, buildSlot(10, '10:00', '11:00'));
  await createBlock(account, { goalId }, buildSlot(13, '10:00', '10:30'));
  await api.setClock(DEFAULT_NOW);
  await account.submitEdit('updateBlock', { status: 'completed' }, pastSession.id);

  await openApp({ account, path: '/life' });
  await getCard(page, 'Run').click();
  return account;
}

async function listEventDates(account) {
  return (await account.listRecords('event')).map(({ start }) => start.slice(0, 10)).sort();
}

test('a goal shows this week and recent weeks, and counts a session once marked', async ({
  page,
  openApp,
  api,
}) => {
  await openGoal({ page, openApp, api });
  const thisWeek = getGroup(page, 'This week');
  await expect(thisWeek).toContainText('0h Done 30 min Scheduled 3h 30m To go', {
    useInnerText: true,
  });
  await expect(
    page.getByRole('img', { name: 'Week of 3 May: 1h done, 0 min scheduled' }),
  ).toBeVisible();

  await page.getByRole('checkbox', { name: 'Yesterday, 10:00–11:00' }).click();
  await expect(thisWeek).toContainText('1h Done 30 min Scheduled 2h 30m To go', {
    useInnerText: true,
  });
  await clickButton(page, 'Back');
  await expect(getCard(page, 'Personal')).toContainText('1h of 4h this week');
  await expect(getGroup(page, 'Goals that need time')).toContainText('2h 30m to go');
});

test('a paused goal keeps its sessions and stops asking for time', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openGoal({ page, openApp, api });
  await selectMenuAction(page, 'Goal options', 'Pause goal');
  await expect(getButtonContaining(page, 'Resume goal')).toBeVisible();
  await hideNotice(page);
  await clickButton(page, 'Back');

  await expect(getGroup(page, 'Other goals')).toContainText('Paused');
  await expect(getButtonContaining(page, 'Find time for Run')).toBeHidden();
  await expect.poll(() => account.listRecords('goal')).toMatchObject([{ status: 'paused' }]);
  expect(await listEventDates(account)).toEqual(['2027-05-04', '2027-05-10', '2027-05-13']);
});

test('finishing frees future sessions, and Undo restores them', async ({ page, openApp, api }) => {
  const account = await openGoal({ page, openApp, api });
  await selectMenuAction(page, 'Goal options', 'Finish goal');
  await expect.poll(() => listEventDates(account)).toEqual(['2027-05-04', '2027-05-10']);

  await clickButton(page, 'Undo');
  await expect(getGroup(page, 'Sessions')).toContainText('Thu 13 May, 10:00–10:30');
  await expect.poll(() => listEventDates(account)).toHaveLength(3);
});

test('deleting a goal offline keeps its past sessions and its tasks', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openGoal({ page, openApp, api });
  await setOffline(page, true);
  await clickButton(page, 'Add task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Buy shoes');
  await clickButton(page, 'Save');
  await hideNotice(page);
  await expect(page.getByRole('checkbox', { name: 'Buy shoes' })).toBeVisible();

  await selectMenuAction(page, 'Goal options', 'Delete goal');
  await expect(page.getByRole('dialog')).toContainText('Past sessions stay on your calendar.');
  await clickButton(page, 'Delete');
  await expect(getGroup(page, 'Goals that need time')).toContainText('No goals yet');

  await setOffline(page, false);
  await expect.poll(() => listEventDates(account)).toEqual(['2027-05-04', '2027-05-10']);
  expect(await account.listRecords('task')).toMatchObject([{ title: 'Buy shoes', goalId: null }]);
});

test('a new task that is given a goal joins the goal’s board', async ({ page, openApp }) => {
  const account = await openApp({
    path: '/task',
    seed: async (owner) => {
      const { boards } = await createArea(owner, 'School', ['Biology']);
      await owner.createGoal({ title: 'Flashcards', boardId: boards[0].id });
    },
  });

  await page.getByRole('textbox', { name: 'Title' }).fill('Buy index cards');
  await page.getByRole('button', { name: 'More options' }).click();
  await pickOption(page, 'Goal', 'Flashcards');
  await clickButton(page, 'Save');

  const [{ id: goalId, boardId }] = await account.listRecords('goal');
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ goalId, boardId }]);
});
