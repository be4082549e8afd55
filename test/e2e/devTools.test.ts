import { expect, reloadApp, setOffline, syncApp, test } from './support/index.ts';

test('a phone-sized window reaches the sample account in one tap', async ({ page, openApp }) => {
  await openApp({ signedIn: false });

  await page.getByRole('button', { name: 'Try the sample account' }).click();

  await expect(page.getByText('2 blocks · 2h 15m · ready to review')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try the sample account' })).toBeHidden();
});

test('a fresh account replaces the sample and opens at Home', async ({ page, openApp }) => {
  await openApp({ sample: true, path: '/settings' });

  await page.getByRole('button', { name: 'Dev tools' }).click();
  await page.getByRole('button', { name: 'Start a fresh account' }).click();

  await expect(page.getByText('Nothing due in the next 7 days')).toBeVisible();
  await expect(page.getByRole('complementary', { name: 'Dev panel' })).toBeHidden();
});

test('synced records survive a restart without a connection', async ({ page, openApp }) => {
  const account = await openApp();
  await account.createTask({ title: 'Water the plants', due: '2027-05-11' });
  await syncApp(page);
  await expect(page.getByText('Water the plants').filter({ visible: true })).toBeVisible();

  await setOffline(page, true);
  await reloadApp(page);

  await expect(page.getByText('Water the plants').filter({ visible: true })).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the offline switch holds an edit until it is switched back', async ({ page, openApp }) => {
    const account = await openApp();
    const app = page.frameLocator('iframe');

    await app.getByRole('button', { name: 'Quick add' }).click();
    await page.getByRole('switch', { name: 'Offline' }).click();
    expect((await app.getByRole('dialog').boundingBox()).width).toBe(390);
    await app.getByRole('textbox').fill('Water the plants');
    await app.getByRole('button', { name: 'Add task' }).click();
    await expect(app.getByText(/offline/i).first()).toBeVisible();
    expect(await account.listRecords('task')).toEqual([]);

    await page.getByRole('switch', { name: 'Offline' }).click();
    await expect.poll(() => account.listRecords('task')).toHaveLength(1);
  });

  test('the offline switch also fails a direct request', async ({ page, openApp }) => {
    await openApp();
    const app = page.frameLocator('iframe');
    await app.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('switch', { name: 'Offline' }).click();
    await app.getByRole('button', { name: 'Export everything' }).click();
    await expect(app.getByText('Nothing was exported. Can’t reach Daylark.')).toBeVisible();
  });

  test('the next morning brings a notification that opens the plan', async ({ page, openApp }) => {
    await openApp({ sample: true, pushPermission: 'granted' });
    const app = page.frameLocator('iframe');
    await expect(app.getByText('Tuesday 11 May')).toBeVisible();

    await page.getByRole('button', { name: 'Tomorrow at 07:00' }).click();
    await expect(app.getByText('Wednesday 12 May')).toBeVisible();
    await app.getByRole('button', { name: 'Notification: Your plan is ready' }).click();

    await expect(app.getByRole('button', { name: 'Approve all' })).toBeVisible();
    await expect(page).toHaveURL(/\/plan/);
  });

  test('the link in the inbox signs in', async ({ page, openApp }) => {
    const account = await openApp({ signedIn: false });
    const app = page.frameLocator('iframe');

    await app.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
    await app.getByRole('button', { name: 'Send my link' }).click();
    await expect(page.getByText(`To ${account.email}`)).toBeVisible();
    await page.getByRole('button', { name: 'Open the link' }).first().click();
    await page.getByRole('link').click();

    await expect(app.getByText('Nothing due in the next 7 days')).toBeVisible();
  });
});
