import { text as readText } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { expect, getButtonContaining, reloadApp, setOffline, test } from './support/index.ts';
import { purchasePro } from './support/purchases.ts';

const getRadio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

async function downloadExport(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButtonContaining(page, buttonName).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readText(await download.createReadStream()),
  };
}

test('every setting changes offline, survives a restart and then syncs', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/settings' });
  await setOffline(page, true);

  await getButtonContaining(page, 'Add your name').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('x'.repeat(101));
  await expect(page.getByRole('dialog')).toContainText('100 characters');
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Sam Okafor ');
  await getButtonContaining(page, 'Save').click();
  await getButtonContaining(page, 'Working hours').click();
  await getButtonContaining(page, 'Day starts').click();
  await getRadio(page, '08').click();
  await page
    .getByRole('dialog', { name: 'Day starts' })
    .getByRole('button', { name: 'Done' })
    .click();
  await page
    .getByRole('dialog', { name: 'Working hours' })
    .getByRole('button', { name: 'Done' })
    .click();
  await getButtonContaining(page, 'Time zone').click();
  await page.getByRole('textbox').fill('Tokyo');
  await page.getByRole('radio', { name: 'Tokyo' }).click();
  await getButtonContaining(page, 'Draft my plan at').click();
  await getRadio(page, '06').click();
  await getButtonContaining(page, 'Done').click();
  await getButtonContaining(page, 'Task limit').click();
  await getRadio(page, '3h a day').click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await getRadio(page, 'Light').click();
  await getRadio(page, '12-hour').click();
  await reloadApp(page);

  await expect(getButtonContaining(page, 'Sam Okafor')).toBeVisible();
  await expect(page.getByText(/Mon–Fri at 6:00\sam/i)).toBeVisible();
  await expect(getRadio(page, 'Light')).toBeChecked();
  await setOffline(page, false);
  await expect
    .poll(() => account.listRecords('user'))
    .toMatchObject([
      {
        name: 'Sam Okafor',
        workStart: '08:00',
        timeZone: 'Asia/Tokyo',
        planTime: '06:00',
        dailyTaskCapMin: 180,
        planNotificationDays: ['mon', 'tue', 'wed', 'thu', 'fri'],
        clockFormat: '12h',
      },
    ]);
});

test('Settings asks for the notification permission and shows the answer', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/settings' });
  await getButtonContaining(page, 'Turn on notifications').click();
  await expect(getButtonContaining(page, 'On this phone On')).toBeVisible();
});

test('export shares everything as JSON and the events as a calendar file', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/settings' });
  await account.createTask({ title: 'Write essay' });
  await account.createEvent({
    title: 'Review',
    start: '2027-05-11T10:00:00+01:00',
    end: '2027-05-11T11:00:00+01:00',
  });

  const jsonFile = await downloadExport(page, 'Export everything');
  const calendarFile = await downloadExport(page, 'Export events');

  expect(jsonFile.name).toBe('daylark-2027-05-11.json');
  expect(JSON.parse(jsonFile.text)).toMatchObject({
    user: { email: account.email },
    tasks: [{ title: 'Write essay' }],
    events: [{ title: 'Review' }],
  });
  expect(calendarFile.name).toBe('daylark-2027-05-11.ics');
  expect(calendarFile.text).toContain('\r\nSUMMARY:Review\r\n');
});

test('offline, export and deletion fail with the cause and keep the account', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/settings' });
  await setOffline(page, true);

  await getButtonContaining(page, 'Delete account').click();
  await getButtonContaining(page, 'Delete everything').click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Daylark.');
  await getButtonContaining(page, 'Export everything').click();
  await expect(page.getByRole('alert')).toContainText('Nothing was exported. Can’t reach Daylark.');

  await expect(page.getByText(account.email)).toBeVisible();
});

test('deletion asks first, warns a subscriber and erases the phone’s copy', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    path: '/settings',
    seed: (owner) => owner.createTask({ title: 'Write essay' }),
  });
  await getButtonContaining(page, 'Get Daylark Pro').click();
  await purchasePro(page);

  await getButtonContaining(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('It doesn’t cancel Daylark Pro.');
  await getButtonContaining(page, 'Keep my account').click();
  expect(await account.listRecords('task')).toHaveLength(1);
  const listStorageKeys = () => page.evaluate(() => Object.keys(localStorage).join());
  expect(await listStorageKeys()).toContain(account.userId);
  await getButtonContaining(page, 'Delete account').click();
  await getButtonContaining(page, 'Delete everything').click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(getButtonContaining(page, 'Send my link')).toBeVisible();
  expect((await account.sendRequest('GET', '/v1/changes')).status).toBe(401);
  expect(await listStorageKeys()).not.toContain(account.userId);
});

test('the theme follows the device until one is chosen', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await page.evaluate(() => localStorage.removeItem('themeMode'));
  await page.emulateMedia({ colorScheme: 'light' });
  await reloadApp(page);
  const title = page.getByRole('heading', { name: 'Settings' });
  await expect(title).toHaveCSS('color', 'rgb(38, 40, 42)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('the chosen theme survives a restart', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await getRadio(page, 'Light').click();
  await reloadApp(page);
  await expect(getRadio(page, 'Light')).toBeChecked();
});
