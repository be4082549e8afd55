import { expect, test } from './support/index.ts';
import { openBoard } from './support/life.ts';

async function typeQuickAdd(page, text) {
  await page.getByRole('button', { name: 'Quick add' }).click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill(text);
}

test('one line gives a task its due time and estimate', async ({ page, openApp }) => {
  const account = await openApp();
  await typeQuickAdd(page, 'History essay 6h due Friday 5pm');
  await expect(page.getByRole('button', { name: 'Remove Fri 14 May, 17:00' })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ title: 'History essay', due: '2027-05-14T16:00:00.000Z', estimateMin: 360 }]);
});

test('removing a chip returns its words to the title', async ({ page, openApp }) => {
  const account = await openApp();
  await typeQuickAdd(page, 'Book massage 2h Friday');
  await page.getByRole('button', { name: 'Remove 2h' }).click();
  await page.getByRole('button', { name: 'Add task' }).click();
  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ title: 'Book massage 2h', due: '2027-05-14', estimateMin: 30 }]);
});

test('a named zone shows both times', async ({ page, openApp }) => {
  await openApp();
  await typeQuickAdd(page, 'Call Dana tomorrow 3pm ET');
  await expect(page.getByRole('button', { name: 'Remove Tomorrow, 20:00' })).toBeVisible();
  await expect(page.getByText('15:00 in New York')).toBeVisible();
});

test('pasted lines become several tasks after a preview', async ({ page, openApp }) => {
  const account = await openApp();
  await typeQuickAdd(page, '• Essay 2h Friday\r\n\r\n• Buy milk\r\n');
  await expect(page.getByRole('listitem')).toContainText(['Essay', 'Buy milk']);
  await page.getByRole('radio', { name: 'No date' }).click();
  await page.getByRole('button', { name: 'Add 2 tasks' }).click();
  await expect
    .poll(async () =>
      (await account.listRecords('task'))
        .map(({ title, due, estimateMin }) => [title, due, estimateMin])
        .sort(),
    )
    .toEqual([
      ['Buy milk', null, 30],
      ['Essay', '2027-05-14', 120],
    ]);
});

test('typed and chosen values carry into the full editor', async ({ page, openApp }) => {
  const account = await openApp();
  await typeQuickAdd(page, 'Essay 2h');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ title: 'Essay', due: '2027-05-12', estimateMin: 120 }]);
});

test('a board reads the line too', async ({ page, openApp }) => {
  const account = await openApp({ path: '/life' });
  await openBoard(page, 'Personal');
  await page.getByRole('textbox', { name: 'New task' }).fill('Budget 45m tomorrow');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ title: 'Budget', due: '2027-05-12', estimateMin: 45 }]);
});

test('the date order in Settings decides what 6/7 means, and how dates show', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Month first' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Tuesday, May 11')).toBeVisible();
  await typeQuickAdd(page, 'Dentist 6/7');
  await expect(page.getByRole('button', { name: 'Remove Mon, Jun 7' })).toBeVisible();
});
