import type { Page } from '@playwright/test';

import { expect, test, type TestAccount } from './support/index.ts';
import { closeApp, scheduleEssay, toggleDevPanel } from './support/widgets.ts';

const seed = (account: TestAccount) => scheduleEssay(account, '09:00', '10:00');
const getWidget = (page: Page) => page.getByRole('group', { name: 'Medium widget' });
const getWatch = (page: Page) => page.getByRole('group', { name: 'Watch', exact: true });
const getLiveActivity = (page: Page) => page.getByRole('button', { name: 'Live activity' });

async function listStatuses(account: TestAccount) {
  const records = [...(await account.listRecords('block')), ...(await account.listRecords('task'))];
  return records.map(({ status }) => status);
}

test('Mark done on the watch completes the block on the server and updates every surface', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({ seed });
  await api.setClock('2027-05-11T09:20:00+01:00');
  await toggleDevPanel(page);
  await expect(getLiveActivity(page)).toContainText('Write the essay');
  await expect(getWatch(page)).toContainText('40:00');

  await getWatch(page).getByRole('button', { name: 'Mark done' }).click();

  await expect.poll(() => listStatuses(account)).toEqual(['completed', 'done']);
  await expect(getWatch(page)).toContainText('You’re free');
  await expect(getWidget(page)).toContainText('You’re free');
  await expect(getLiveActivity(page)).toBeHidden();
});

test('Mark done survives an unreachable phone, a closed app and a second delivery', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({ seed });
  const [{ id: blockId }] = await account.listRecords('block');
  const fetchBlockStatus = async () => (await account.getRecords()).block.get(blockId).status;
  let patchCount = 0;
  page.on('request', (request) => (patchCount += Number(request.method() === 'PATCH')));
  await toggleDevPanel(page);
  await expect(getWatch(page)).toContainText('Write the essay');
  await page.getByRole('switch', { name: 'Watch in reach' }).click();
  await getWatch(page).getByRole('button', { name: 'Mark done' }).click();
  await page.getByRole('switch', { name: 'App closed' }).click();
  await page.getByRole('switch', { name: 'Watch in reach' }).click();
  await page.getByRole('button', { name: 'Deliver the last tap again' }).click();
  await api.setClock('2027-05-11T18:00:00+01:00');
  expect(await fetchBlockStatus()).toBe('missed');

  await page.getByRole('switch', { name: 'App closed' }).click();

  await expect.poll(fetchBlockStatus).toBe('completed');
  expect(patchCount).toBe(1);
});

test('widgets follow the day with the app closed, and open its screens', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({ seed });
  await toggleDevPanel(page);
  await expect(getLiveActivity(page)).toBeVisible();
  await closeApp(page);

  await api.setClock('2027-05-11T10:00:00+01:00');
  await expect(getWidget(page)).toContainText('You’re free');
  await expect(getLiveActivity(page)).toContainText('Time’s up');
  await api.setClock('2027-05-11T17:00:00+01:00');
  await getWidget(page).getByRole('button', { name: 'Done for today' }).click();

  await expect(page.getByRole('heading', { name: /^Tomorrow.s plan$/ })).toBeVisible();
});

test('switching off the live countdown ends the live activity', async ({ page, openApp }) => {
  await openApp({ seed, path: '/settings' });
  await toggleDevPanel(page);
  await expect(getLiveActivity(page)).toBeVisible();
  await toggleDevPanel(page);
  await page.getByRole('switch', { name: 'Live countdown' }).click();
  await toggleDevPanel(page);

  await expect(getWidget(page)).toContainText('Write the essay');
  await expect(getLiveActivity(page)).toBeHidden();
});

test('signing out clears the widgets, the watch, the reminders and the quick actions', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/settings',
    async seed(account) {
      await seed(account);
      await account.createTask({ title: 'Submit the essay', due: '2027-05-12' });
    },
  });
  const panel = page.getByRole('complementary', { name: 'Dev panel' });
  await toggleDevPanel(page);
  await expect(getLiveActivity(page)).toBeVisible();
  await expect(panel).toContainText('Submit the essay');
  await toggleDevPanel(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await toggleDevPanel(page);

  await expect(getWidget(page)).toContainText('Tap to sign in');
  await expect(panel).not.toContainText('the essay');
  await expect(page.getByRole('menuitem')).toHaveCount(0);
});

test('each quick action opens its screen from a cold start', async ({ page, openApp }) => {
  await openApp();
  for (const [name, path] of [
    ['Send open times', '/share'],
    ['Add task', '/task'],
    ['Plan my day', '/plan'],
  ]) {
    await toggleDevPanel(page);
    await closeApp(page);
    await page.getByRole('menuitem', { name }).click();
    await expect(page).toHaveURL(path);
  }
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText('Tuesday 11 May')).toBeVisible();
});

test('a quick action keeps the unsaved form that it covers', async ({ page, openApp }) => {
  await openApp({ seed });
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await toggleDevPanel(page);
  await getLiveActivity(page).click();
  await toggleDevPanel(page);
  await expect(titleField).toHaveValue('Write the essay');
  await titleField.fill('Write the final essay');

  await toggleDevPanel(page);
  await page.getByRole('menuitem', { name: 'Add task' }).click();
  await toggleDevPanel(page);
  await expect(titleField).toHaveValue('');

  await page.goBack();
  await expect(titleField).toHaveValue('Write the final essay');
});

test.describe('beside the phone frame', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test('the panel’s watch and quick actions reach the framed app', async ({ page, openApp }) => {
    const account = await openApp({ seed: (account) => scheduleEssay(account, '08:55', '10:00') });
    await getWatch(page).getByRole('button', { name: 'Mark done' }).click();
    await expect.poll(() => listStatuses(account)).toEqual(['completed', 'done']);

    await page.getByRole('switch', { name: 'App closed' }).click();
    const app = page.frameLocator('iframe');
    await expect(app.getByRole('button', { name: 'Open Daylark' })).toBeVisible();
    await page.getByRole('menuitem', { name: 'Add task' }).click();
    await expect(app.getByRole('textbox', { name: 'Title' })).toBeVisible();
  });
});
