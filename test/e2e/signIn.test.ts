import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, getButton, pickTime, reloadApp, setOffline, test } from './support/index.ts';
import { quickAddTask } from './support/quickAdd.ts';

async function requestLink(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send my link').click();
}

/** Returns the deep link that the e-mailed page opens. */
async function redeemLink(page: Page, api, email: string) {
  const [link] = /http\S+/.exec((await api.waitForMessage(email)).text);
  await page.goto(link);
  const appLink = await page.getByRole('link').getAttribute('href');
  await page.getByRole('link', { name: 'Open Daylark' }).click();
  return appLink;
}

async function showNextPage(page: Page, title: string) {
  await getButton(page, 'Next').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test.describe('a new user in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo', locale: 'en-US' });

  test('signs in through the e-mailed link and completes onboarding', async ({
    page,
    openApp,
    api,
  }) => {
    const email = `${randomUUID()}@example.com`;
    await openApp({ signedIn: false });
    await requestLink(page, ` ${email.toUpperCase()} `);
    await expect(page.getByText(`We sent a link to ${email}.`)).toBeVisible();
    await redeemLink(page, api, email);

    await expect(page.getByRole('button', { name: /^Time zone, .*Tokyo/ })).toBeVisible();
    await page.getByRole('radio', { name: '24-hour' }).click();
    await page.getByRole('textbox', { name: 'Your name' }).fill('Aiko');
    await showNextPage(page, 'When do you work?');
    await pickTime(page, 'Day ends', '18:30');
    await page.getByRole('switch', { name: 'Daily break' }).click();
    await showNextPage(page, 'Wake up to a plan');
    await pickTime(page, 'Draft my plan at', '06:30');
    await getButton(page, 'Turn on notifications').click();
    await expect(page.getByText('Notifications are on.')).toBeVisible();
    await showNextPage(page, 'Bring your calendars');
    await showNextPage(page, 'What’s on your list?');
    await page.getByRole('textbox', { name: 'First task' }).fill('Write the proposal');
    await getButton(page, 'Start planning').click();
    await expect(page.getByText(/1 block · 30\smin · ready/)).toBeVisible();

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await getButton(page, 'Settings').click();
    await expect(page.getByText(email)).toBeVisible();
    const account = await api.createAccount({ email, timeZone: 'Asia/Tokyo' });
    await expect
      .poll(() => account.listRecords('user'))
      .toMatchObject([
        {
          name: 'Aiko',
          breakHours: { start: '12:30', end: '13:30' },
          clockFormat: '24h',
          workStart: '09:00',
          workEnd: '18:30',
          planTime: '06:30',
        },
      ]);
  });

  for (const provider of ['Apple', 'Google']) {
    test(`signs in with ${provider}, and skipping keeps the device’s zone and clock`, async ({
      page,
      openApp,
    }) => {
      await openApp({ signedIn: false });
      await getButton(page, `Continue with ${provider}`).click();
      const userResponse = page.waitForResponse(
        (response) => response.request().method() === 'PATCH',
      );
      await getButton(page, 'Skip').click();

      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      expect(await (await userResponse).json()).toMatchObject({
        email: `${provider.toLowerCase()}.user@example.com`,
        timeZone: 'Asia/Tokyo',
        clockFormat: '12h',
        onboarded: true,
      });
    });
  }
});

test('a mistyped address or a lost connection keeps what was typed', async ({ page, openApp }) => {
  await openApp({ signedIn: false });
  await requestLink(page, 'ada@');
  await expect(page.getByText(/valid e-mail/)).toBeVisible();

  await setOffline(page, true);
  await requestLink(page, 'ada@example.com');
  await expect(page.getByText('Can’t reach Daylark.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('ada@example.com');
});

test('an address with an internationalized domain gets its code', async ({ page, openApp }) => {
  await openApp({ signedIn: false });
  await requestLink(page, 'ada@müller.example');
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
});

test('someone who reads mail elsewhere types the code, and gets a new one after five tries', async ({
  page,
  openApp,
  api,
}) => {
  const { email } = await openApp({ signedIn: false });
  const codeField = page.getByRole('textbox', { name: 'Code' });
  const readCode = async () => /\d{4} \d{4}/.exec((await api.waitForMessage(email)).text)[0];
  await requestLink(page, email);
  const firstCode = await readCode();

  await codeField.fill('123');
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('The code has 8 digits.')).toBeVisible();
  for (let count = 1; count <= 5; count += 1) {
    await codeField.clear();
    await codeField.fill(firstCode.replace(/\d/, (digit) => String(9 - digit)));
    await expect(
      page.getByText(count < 5 ? 'That isn’t the code' : 'too many tries'),
    ).toBeVisible();
  }

  await getButton(page, 'Send it again').click();
  await expect(codeField).toHaveValue('');
  await expect.poll(readCode).not.toBe(firstCode);
  await codeField.pressSequentially(await readCode());
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

for (const [path, signedIn] of [
  ['/', false],
  ['/settings', true],
  ['/pro', true],
]) {
  test(`${path} links to the privacy page and the terms`, async ({ page, context, openApp }) => {
    await openApp({ path, signedIn });

    for (const [label, heading] of [
      ['Privacy policy', 'Privacy'],
      ['Terms of use', 'No terms published'],
    ]) {
      const [popup] = await Promise.all([
        context.waitForEvent('page'),
        getButton(page, label).click(),
      ]);
      await expect(popup.getByRole('heading', { level: 1 })).toHaveText(heading);
      await popup.close();
    }
  });
}

test('a used link is refused and offers a new one', async ({ page, openApp, api }) => {
  const { email } = await openApp({ signedIn: false });
  await requestLink(page, email);
  const appLink = await redeemLink(page, api, email);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Send my link')).toBeVisible();

  await page.goto(appLink);
  await expect(page.getByText('This link has expired or was already used.')).toBeVisible();
  await getButton(page, 'Get a new link').click();
  await expect(getButton(page, 'Send my link')).toBeVisible();
});

test('a link that another installation requested does not sign in', async ({
  page,
  openApp,
  api,
}) => {
  const { email } = await openApp({ signedIn: false });
  await requestLink(page, email);
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('signInVerifier'));

  await redeemLink(page, api, email);

  await expect(page.getByText('A link works only on the phone that asked for it.')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeHidden();
});

test('a link that opens without a connection signs in on the next try', async ({
  page,
  openApp,
  api,
}) => {
  const { email } = await openApp({ signedIn: false });
  await requestLink(page, email);
  await page.route('**/v1/auth/sessions', (route) => route.abort(), { times: 1 });

  await redeemLink(page, api, email);
  await expect(page.getByText('Can’t reach Daylark.')).toBeVisible();
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an expired session returns to Sign-in and keeps the queue', async ({
  page,
  openApp,
  api,
}) => {
  const expiredAccount = await openApp();
  const { email } = expiredAccount;
  await setOffline(page, true);
  await quickAddTask(page, 'Book the dentist');
  await expiredAccount.sendRequest('DELETE', '/v1/auth/sessions/current');
  await setOffline(page, false);
  await expect(page.getByText('sign in again to sync 1 change kept on this phone.')).toBeVisible();

  await requestLink(page, email);
  await redeemLink(page, api, email);
  await expect(page.getByRole('checkbox', { name: 'Book the dentist' })).toBeVisible();
  const account = await api.createAccount({ email });
  await expect
    .poll(() => account.listRecords('task'))
    .toMatchObject([{ title: 'Book the dentist' }]);
});

test('signing out with a pending edit asks first', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await setOffline(page, true);
  await page.getByRole('radio', { name: '12-hour' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change saved only on this phone');
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('radio', { name: '12-hour' })).toBeChecked();

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();
  await expect(getButton(page, 'Send my link')).toBeVisible();
  await reloadApp(page);
  await expect(getButton(page, 'Send my link')).toBeVisible();
});
