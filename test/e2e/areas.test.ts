import {
  clickButton,
  expect,
  getButtonContaining,
  reloadApp,
  setOffline,
  test,
  type TestAccount,
} from './support/index.ts';
import {
  addBoardTask,
  createArea,
  getCard,
  getGroup,
  hideNotice,
  listNames,
  openArea,
  openBoard,
  selectMenuAction,
} from './support/life.ts';
import { purchasePro } from './support/purchases.ts';

const getNameField = (page) => page.getByRole('textbox', { name: 'Name' });

async function seedWorkArea(account: TestAccount) {
  const { boards } = await createArea(account, 'Work', ['Launch', 'Team']);
  await account.createTask({ title: 'Budget', boardId: boards[0].id });
  await account.createTask({ title: 'Slides', boardId: boards[0].id });
  await account.createTask({ title: 'Feedback', boardId: boards[1].id, status: 'done' });
  await account.createGoal({ title: 'Deep work', boardId: boards[0].id });
}

test('suggested areas stay until they are hidden, and take tasks at once', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/life' });
  await expect(getButtonContaining(page, /^Add (Work|School|Health|People)$/)).toHaveCount(4);
  await clickButton(page, 'Add Health');
  await clickButton(page, 'Add School');
  await clickButton(page, 'Add People');
  await purchasePro(page);
  await clickButton(page, 'Hide suggestions');
  await expect(getButtonContaining(page, 'Add Work')).toBeHidden();

  await openBoard(page, 'Health');
  await addBoardTask(page, 'Book a check-up');
  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ title: 'Book a check-up' }]);
  expect(await listNames(account, 'area')).toEqual(['Personal', 'Health', 'School', 'People']);
});

test('an area is renamed, recoloured and given an icon', async ({ page, openApp }) => {
  const account = await openApp({ path: '/life' });
  await openArea(page, 'Personal');
  await selectMenuAction(page, 'Area options', 'Edit area');
  await getNameField(page).fill('  Family ');
  await page.getByRole('radio', { name: 'Amber' }).click();
  await page.getByRole('radio', { name: 'Home' }).click();
  await clickButton(page, 'Save');

  await expect
    .poll(() => account.listRecords('area'))
    .toMatchObject([{ name: 'Family', color: '#FFC25C', icon: 'home' }]);
});

test('the area form explains a bad name and asks before discarding', async ({ page, openApp }) => {
  const account = await openApp({ path: '/life' });
  await clickButton(page, 'New area');
  await clickButton(page, 'Create area');
  await expect(page.getByRole('alert')).toContainText('Add a name.');
  await getNameField(page).fill('x'.repeat(41));
  await expect(page.getByRole('alert')).toContainText('40');

  await clickButton(page, 'Close');
  await clickButton(page, 'Keep editing');
  await expect(getNameField(page)).toHaveValue('x'.repeat(41));
  await clickButton(page, 'Close');
  await clickButton(page, 'Discard');
  await clickButton(page, 'New area');
  await expect(getNameField(page)).toHaveValue('');
  expect(await listNames(account, 'area')).toEqual(['Personal']);
});

test('areas and boards are created and reordered offline, across a restart', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/life' });
  await setOffline(page, true);
  await clickButton(page, 'New area');
  await getNameField(page).fill('Music');
  await clickButton(page, 'Create area');
  await clickButton(page, 'Reorder areas');
  await expect(getButtonContaining(page, 'Move Personal up')).toBeDisabled();
  await clickButton(page, 'Move Music up');
  await clickButton(page, 'Done');

  await reloadApp(page);
  await expect(getCard(page, '(Music|Personal)')).toContainText([/Music.*Pending/, /Personal/]);
  await openArea(page, 'Music');
  await clickButton(page, 'Add board');
  await getNameField(page).fill('Piano');
  await clickButton(page, 'Create board');
  await selectMenuAction(page, 'Area options', 'Reorder boards');
  await clickButton(page, 'Move General down');
  await clickButton(page, 'Done');
  await expect(getCard(page, '(Piano|General)')).toContainText(['Piano', 'General']);

  await setOffline(page, false);
  await expect
    .poll(async () => (await listNames(account, 'board')).filter((name) => name !== 'Inbox'))
    .toEqual(['Piano', 'General']);
  expect(await listNames(account, 'area')).toEqual(['Music', 'Personal']);
  await expect(page.getByText('Pending')).toHaveCount(0);
});

test('deleting an area gives counts and moves its boards by default', async ({ page, openApp }) => {
  const account = await openApp({ path: '/life', seed: seedWorkArea });
  await expect(getCard(page, 'Work')).toContainText('2 boards · 2 open');
  await getCard(page, 'Work').click();
  await selectMenuAction(page, 'Area options', 'Delete area');
  await expect(page.getByRole('dialog')).toContainText(
    '“Work” holds 2 boards, 3 tasks and 1 goal.',
  );
  await expect(page.getByRole('radio', { name: 'Move to Personal' })).toBeChecked();
  await clickButton(page, 'Move 2 boards, delete area');

  await expect(getCard(page, 'Personal')).toContainText('3 boards · 2 open');
  await expect.poll(() => listNames(account, 'area')).toEqual(['Personal']);
  expect(await listNames(account, 'board')).toEqual(['Inbox', 'Launch', 'Team']);
  expect(await account.listRecords('task')).toHaveLength(3);
});

test('deleting an area with everything removes its tasks and goals', async ({ page, openApp }) => {
  const account = await openApp({ path: '/life', seed: seedWorkArea });
  await getCard(page, 'Work').click();
  await selectMenuAction(page, 'Area options', 'Delete area');
  await page.getByRole('radio', { name: 'Delete everything' }).click();
  await clickButton(page, 'Delete area and 2 boards');

  await expect(getGroup(page, 'Goals that need time')).toContainText('No goals yet');
  await expect.poll(() => listNames(account, 'board')).toEqual(['Inbox']);
  expect(await account.listRecords('task')).toEqual([]);
});

test('the only board cannot be deleted, directly or with its area', async ({ page, openApp }) => {
  await openApp({ path: '/life', seed: (account) => createArea(account, 'Work') });
  await openBoard(page, 'Personal');
  await selectMenuAction(page, 'Board options', 'Delete board');
  await expect(page.getByRole('status')).toContainText('This is your only board.');
  await hideNotice(page);

  await selectMenuAction(page, 'Board options', 'Open area');
  await selectMenuAction(page, 'Area options', 'Delete area');
  await expect(page.getByRole('radio')).toHaveAccessibleName('Move to Work');
});

test('a board is renamed, moved to another area, and deleted with counts', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/life', seed: seedWorkArea });
  await openBoard(page, 'Work', 'Launch');
  await selectMenuAction(page, 'Board options', 'Edit board');
  await getNameField(page).fill('Side project');
  await clickButton(page, 'Area, Work');
  await page.getByRole('radio', { name: 'Personal' }).click();
  await clickButton(page, 'Save');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await openBoard(page, 'Personal', 'Side project');
  await selectMenuAction(page, 'Board options', 'Delete board');
  await expect(page.getByRole('dialog')).toContainText(
    '“Side project” will be deleted with its 2 tasks and 1 goal.',
  );
  await clickButton(page, 'Delete');
  await expect(getCard(page, 'Inbox')).toBeVisible();
  await expect.poll(() => listNames(account, 'board')).toEqual(['Inbox', 'Team']);
});

for (const path of ['/area', '/board?boardId=unknown', '/goal-progress']) {
  test(`the link ${path} names no record and offers the way back`, async ({ page, openApp }) => {
    await openApp({ path });
    await clickButton(page, 'Go back');
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });
}
