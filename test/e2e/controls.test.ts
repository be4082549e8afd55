import { expect, reloadApp, test } from './support/index.ts';

test.describe('on a device whose date differs from the account’s', () => {
  test.use({ timezoneId: 'Pacific/Pago_Pago' });

  test('the date and time pickers keep the picked values', async ({ page, openApp }) => {
    await openApp({ path: '/event' });

    await page.getByRole('button', { name: 'Start date, Today' }).click();
    await expect(page.getByRole('radio', { name: 'Tuesday 11 May' })).toBeChecked();
    await page.getByRole('button', { name: 'Next month' }).click();
    await page.getByRole('radio', { name: 'Wednesday 30 June' }).click();
    await expect(page.getByRole('button', { name: 'Start date, Wed 30 Jun' })).toBeVisible();

    await page.getByRole('button', { name: /^Start time/ }).click();
    await page.getByRole('radio', { name: '00', exact: true }).click();
    await page.getByRole('radio', { name: ':00' }).click();
    await page.getByRole('button', { name: 'One minute earlier' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('button', { name: 'Start time, 23:59' })).toBeVisible();
  });
});

test('a picker that is closed without Done discards its draft', async ({ page, openApp }) => {
  await openApp({ path: '/event' });
  const field = page.getByRole('button', { name: /^Start time/ });
  const hour = page.getByRole('radio', { name: '21', exact: true });

  await field.click();
  await hour.click();
  await expect(hour).toBeChecked();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await field.click();

  await expect(hour).not.toBeChecked();
});

test('a sheet shows its last row above its footer', async ({ page, openApp }) => {
  await openApp({ path: '/event' });
  await page.getByRole('button', { name: /^Start time/ }).click();
  const footerButton = page.getByRole('button', { name: 'Done' });
  await expect(footerButton).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    const cellBox = await page.getByRole('radio', { name: ':55' }).boundingBox();
    const footerBox = await footerButton.boundingBox();
    expect(cellBox && footerBox && footerBox.y - cellBox.y - cellBox.height).toBeGreaterThan(0);
  }).toPass({ timeout: 5000 });
});

test('a sheet keeps its footer in view when the keyboard takes half of the window', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/event' });
  await page.getByRole('button', { name: /^Start time/ }).click();
  const footerButton = page.getByRole('button', { name: 'Done' });
  await expect(footerButton).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 420 });

  await expect(footerButton).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: 'Start time' })).toBeInViewport({ ratio: 1 });
});

test('a title field shows a long pasted text whole and without line breaks', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/event' });
  const field = page.getByRole('textbox', { name: 'Title' });

  await field.fill(
    'Prepare the international partnership review\n  and send it to the whole board',
  );

  await expect(field).toHaveValue(
    'Prepare the international partnership review and send it to the whole board',
  );
  expect(
    await field.evaluate((input) => [
      input.scrollWidth - input.clientWidth,
      input.scrollHeight - input.clientHeight,
    ]),
  ).toEqual([0, 0]);
});

test('a notice covers neither the header nor the tab bar', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Quick add' }).click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Buy milk');
  await page.getByRole('button', { name: 'Add task' }).click();

  const notice = page.getByRole('status').filter({ hasText: 'Task added' });
  const noticeBox = await notice.boundingBox();
  const settingsBox = await page.getByRole('button', { name: 'Settings' }).boundingBox();
  const larkBox = await page.getByRole('button', { name: 'Ask Lark' }).boundingBox();
  expect(noticeBox.y).toBeGreaterThan(settingsBox.y + settingsBox.height);
  expect(noticeBox.y + noticeBox.height).toBeLessThan(larkBox.y);
});

test('the time zone keeps the name of the city that was picked', async ({ page, openApp }) => {
  const account = await openApp({ path: '/settings' });
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('textbox').fill('San Diego');
  await page.getByRole('radio', { name: 'San Diego' }).click();
  await expect
    .poll(() => account.listRecords('user'))
    .toMatchObject([{ timeZone: 'America/Los_Angeles' }]);

  await reloadApp(page);

  await expect(page.getByRole('button', { name: 'Time zone' })).toContainText('San Diego');
});
