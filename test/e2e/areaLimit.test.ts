import { clickButton, expect, reloadApp, setOffline, test } from './support/index.ts';
import {
  addBoardTask,
  createArea,
  getCard,
  listNames,
  openBoard,
  selectMenuAction,
} from './support/life.ts';
import { getPaywall, purchasePro } from './support/purchases.ts';

async function submitAreaForm(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await clickButton(page, 'Create area');
}

test('acceptance 10: a fourth area opens the paywall, and succeeds after a sandbox purchase', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    path: '/life',
    seed: async (account) => {
      await createArea(account, 'Work');
      await createArea(account, 'School');
    },
  });
  await selectMenuAction(page, 'Add to Life', 'Add area');
  await expect(getPaywall(page)).toBeVisible();
  await expect(page.getByText('Create area')).toBeHidden();

  await purchasePro(page);
  await submitAreaForm(page, 'Music');
  await expect(getCard(page, 'Music')).toBeVisible();
  await expect
    .poll(() => listNames(account, 'area'))
    .toEqual(['Personal', 'Work', 'School', 'Music']);
});

test('a fourth area queued offline is kept with its tasks, explained, and saved after upgrading', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/life', seed: (account) => createArea(account, 'Work') });
  await setOffline(page, true);
  await selectMenuAction(page, 'Add to Life', 'Add area');
  await submitAreaForm(page, 'Music');
  await openBoard(page, 'Music');
  await addBoardTask(page, 'Tune the piano');
  // Another phone creates the free tier's third area first.
  await createArea(account, 'School');
  await setOffline(page, false);

  await expect(getCard(page, 'School')).toBeVisible();
  await reloadApp(page);
  await expect(page.getByRole('alert')).toContainText('Couldn’t save “Music”');
  await expect(page.getByRole('alert')).toContainText('3 areas');
  expect(await listNames(account, 'area')).toEqual(['Personal', 'Work', 'School']);

  await clickButton(page, 'Upgrade');
  await purchasePro(page);
  await expect(getCard(page, 'Music')).toContainText('1 board · 1 open');
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ title: 'Tune the piano' }]);
  expect(await listNames(account, 'area')).toEqual(['Personal', 'Work', 'School', 'Music']);
});
