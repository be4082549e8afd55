import { DRAFTS_PATH, getSheet, typeRequest } from './support/assistant.ts';
import {
  clickButton,
  dropNextResponse,
  expect,
  getButton,
  syncApp,
  test,
} from './support/index.ts';
import { openBoard } from './support/life.ts';

/** Taps by coordinates, so that the second tap lands on whatever is there by then. */
async function tapTwice(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(150);
  await page.mouse.click(x + width / 2, y + height / 2);
}

async function seedTasks(account) {
  for (const title of ['Budget', 'Essay', 'Invoice']) await account.createTask({ title });
}

test('a second tap does not finish the task that slid under the finger', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/life', seed: seedTasks });
  await openBoard(page, 'Personal');
  await tapTwice(page, page.getByRole('checkbox').first());
  await expect(page.getByText('Done · 1')).toBeVisible();

  await page.getByRole('checkbox').first().click();
  await expect(page.getByText('Done · 2')).toBeVisible();
});

test('a second tap on Save does not reach the screen behind the editor', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/life', seed: seedTasks });
  await openBoard(page, 'Personal');
  const boardUrl = page.url();
  await page.getByRole('button', { name: /^Essay/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Long essay');
  await tapTwice(page, getButton(page, /^Save/));

  await expect(page.getByRole('checkbox', { name: 'Long essay' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'New task' })).not.toBeFocused();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(page.url()).toBe(boardUrl);
});

for (const isSynced of [false, true]) {
  test(`editing a draft whose Confirm got no response leaves one event (synced: ${isSynced})`, async ({
    page,
    openApp,
  }) => {
    const account = await openApp();
    const draft = await typeRequest(page, 'Lunch with Sam at 1');
    await dropNextResponse(page, `${DRAFTS_PATH}/${draft.id}/confirm`);
    await clickButton(page, 'Confirm');
    await expect(getSheet(page).getByRole('alert')).toContainText('Can’t reach Daylark');
    await clickButton(page, 'Edit');
    await page.getByRole('textbox', { name: 'Title' }).fill('Lunch with Sam and Jo');
    if (isSynced) await syncApp(page);
    await clickButton(page, /^Save/);

    await expect
      .poll(() => account.listRecords('event'))
      .toMatchObject([{ title: 'Lunch with Sam and Jo' }]);
  });
}
