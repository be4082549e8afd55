import { clickButton, expect, reloadApp, setOffline, test } from './support/index.ts';
import {
  addBoardTask,
  createArea,
  createBlock,
  getCard,
  getGroup,
  hideNotice,
  openBoard,
} from './support/life.ts';
import { buildSlot } from './support/offers.ts';

const getColumnTabs = (page) =>
  page.getByRole('radiogroup', { name: 'Columns' }).getByRole('radio');
const selectColumn = (page, name) => getColumnTabs(page).filter({ hasText: name }).click();

async function expectColumnCounts(page, todoCount, scheduledCount, doneCount) {
  await expect(getColumnTabs(page)).toHaveText([
    `To do · ${todoCount}`,
    `Scheduled · ${scheduledCount}`,
    `Done · ${doneCount}`,
  ]);
}

async function moveItem(page, title, destination) {
  await clickButton(page, `Move ${title}`);
  await page.getByRole('radio', { name: destination, exact: true }).click();
}

async function openInbox(page, openApp, seed?) {
  const account = await openApp({ path: '/life', seed });
  await openBoard(page, 'Personal');
  return account;
}

const seedTask = (account) =>
  account.createTask({ title: 'Budget', estimateMin: 45, due: '2027-05-14' });

test('quick add keeps the focus and shows each new task first', async ({ page, openApp }) => {
  const account = await openInbox(page, openApp, seedTask);
  await selectColumn(page, 'Done');
  await addBoardTask(page, 'Milk');
  await expect(page.getByRole('textbox', { name: 'New task' })).toBeFocused();
  await addBoardTask(page, 'Bread');

  await expect(getCard(page, '(Bread|Milk|Budget)')).toContainText(['Bread', 'Milk', 'Budget']);
  await expect(getCard(page, 'Bread')).toBeInViewport();
  await expect.poll(() => account.listRecords('task')).toHaveLength(3);
});

test('a quickly added task is in view on a board full of goals', async ({ page, openApp }) => {
  await openInbox(page, openApp, async (account) => {
    for (let index = 0; index < 7; index += 1) await account.createGoal({ title: `Goal ${index}` });
  });

  await addBoardTask(page, 'Email the tutor');

  await expect(page.getByRole('checkbox', { name: 'Email the tutor' })).toBeInViewport({
    ratio: 1,
  });
});

test('quick add never loses typed text', async ({ page, openApp }) => {
  const account = await openInbox(page, openApp);
  const input = page.getByRole('textbox', { name: 'New task' });
  await input.fill('x'.repeat(201));
  await clickButton(page, 'Add task');
  await expect(page.getByRole('alert')).toContainText('200');

  await input.fill('Essay');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Add with details');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Save');
  await expect(input).toHaveValue('');
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ title: 'Essay' }]);
});

test('completing a task moves it to Done, and Undo brings it back', async ({ page, openApp }) => {
  const account = await openInbox(page, openApp, seedTask);
  await page.getByRole('checkbox', { name: 'Budget' }).click();
  await expectColumnCounts(page, 0, 0, 1);
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'done' }]);

  await clickButton(page, 'Undo');
  await expectColumnCounts(page, 1, 0, 0);
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ status: 'todo' }]);
});

test('scrolling sideways selects the next column', async ({ page, openApp }) => {
  await openInbox(page, openApp, seedTask);
  await getCard(page, 'Budget').hover();
  await page.mouse.wheel(390, 0);
  await expect(page.getByRole('radio', { name: 'Scheduled' })).toBeChecked();
  await expect(page.getByText('Nothing scheduled')).toBeInViewport({ ratio: 1 });
});

test('moving to Scheduled runs Schedule it, and moving back frees the time', async ({
  page,
  openApp,
}) => {
  const account = await openInbox(page, openApp, seedTask);
  await moveItem(page, 'Budget', 'Scheduled');
  await expect(page.getByRole('dialog', { name: 'Schedule it' })).toBeVisible();
  await clickButton(page, 'Close');
  await expectColumnCounts(page, 1, 0, 0);

  await moveItem(page, 'Budget', 'Scheduled');
  await clickButton(page, 'Add to calendar');
  await selectColumn(page, 'Scheduled');
  await expect(getGroup(page, 'Scheduled')).toContainText('Today, 09:00–09:45');
  await expect.poll(() => account.listRecords('event')).toMatchObject([{ title: 'Budget' }]);

  await moveItem(page, 'Budget', 'To do');
  await expect.poll(() => account.listRecords('event')).toEqual([]);
  await clickButton(page, 'Undo');
  await expectColumnCounts(page, 0, 1, 0);
  await expect.poll(() => account.listRecords('event')).toHaveLength(1);
});

test('a done task is reopened by scheduling it', async ({ page, openApp }) => {
  const account = await openInbox(page, openApp, async (account) => {
    const task = await seedTask(account);
    await createBlock(account, { taskId: task.id }, buildSlot(12, '10:00', '10:45'));
    await account.submitEdit('updateTask', { status: 'done' }, task.id);
  });
  await selectColumn(page, 'Done');
  await moveItem(page, 'Budget', 'Scheduled');
  await clickButton(page, 'Add to calendar');

  await expectColumnCounts(page, 0, 1, 0);
  await expect
    .poll(() => account.listRecords('event'))
    .toMatchObject([{ start: '2027-05-11T08:00:00.000Z' }]);
});

test('a goal moves through the columns', async ({ page, openApp }) => {
  const account = await openInbox(page, openApp, (account) =>
    account.createGoal({ title: 'Run', status: 'paused' }),
  );
  await moveItem(page, 'Run', 'Scheduled');
  await clickButton(page, 'Add 2 sessions');
  await selectColumn(page, 'Scheduled');
  await expect(getCard(page, 'Run')).toContainText('This week is covered');

  await moveItem(page, 'Run', 'To do');
  await expectColumnCounts(page, 1, 0, 0);
  await clickButton(page, 'Undo');
  await moveItem(page, 'Run', 'Done');
  await expectColumnCounts(page, 0, 0, 1);
  await expect.poll(() => account.listRecords('goal')).toMatchObject([{ status: 'done' }]);
  expect(await account.listRecords('event')).toEqual([]);
});

test('adding, completing and moving to another board work offline', async ({ page, openApp }) => {
  const account = await openInbox(page, openApp, async (account) => {
    await createArea(account, 'Work', ['Launch']);
    await seedTask(account);
  });
  const launch = (await account.listRecords('board')).find(({ name }) => name === 'Launch');
  await setOffline(page, true);
  await addBoardTask(page, 'Slides');
  await expect(getCard(page, 'Slides')).toContainText('Pending');
  await page.getByRole('checkbox', { name: 'Budget' }).click();
  await moveItem(page, 'Slides', 'Work · Launch');
  await expect(page.getByText('Moved to Work · Launch')).toBeVisible();
  await hideNotice(page);

  await reloadApp(page);
  await expectColumnCounts(page, 0, 0, 1);
  await setOffline(page, false);
  await expect
    .poll(async () =>
      (await account.listRecords('task')).sort((first, second) =>
        first.title.localeCompare(second.title),
      ),
    )
    .toMatchObject([
      { title: 'Budget', status: 'done' },
      { title: 'Slides', boardId: launch.id },
    ]);
});

test('search finds tasks and goals offline, whatever the case or accents', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/life',
    seed: async (account) => {
      await seedTask(account);
      await account.createTask({ title: 'Update résumé' });
      await account.createGoal({ title: 'Resume piano' });
    },
  });
  await setOffline(page, true);
  await clickButton(page, 'Search');
  const input = page.getByRole('textbox', { name: 'Search tasks and goals' });
  await input.fill('zebra');
  await expect(page.getByText('Nothing found')).toBeVisible();

  await input.fill('RESUMÉ');
  await expect(page.getByText('1 goal and 1 task')).toBeVisible();
  await expect(getCard(page, 'Update résumé')).toContainText('Personal · Inbox');
  await getCard(page, 'Resume piano').click();
  await expect(page.getByRole('heading', { name: 'Resume piano' })).toBeVisible();
});
