import type { Page } from '@playwright/test';

import {
  expect,
  getButtonContaining,
  openPath,
  reloadApp,
  setOffline,
  syncApp,
  test,
} from './support/index.ts';
import { answerStoreSheet, getPaywall, purchasePro } from './support/purchases.ts';

const PURCHASE_URL_PATTERN = '**/v1/purchases';

const getSuccessHeading = (page: Page) => page.getByRole('heading', { name: 'You’re on Pro' });

async function pressPanelControl(page: Page, role: 'button' | 'radio', name: string) {
  await getButtonContaining(page, 'Dev tools').click();
  await page.getByRole(role, { name }).click();
  await getButtonContaining(page, 'Dev tools').click();
}

test('a trial unlocks Pro, ends on time and is not offered again', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({ path: '/settings' });
  await getButtonContaining(page, 'Get Daylark Pro').click();
  await expect(
    page.getByRole('radio', { name: /Annual.*\$39\.99.*7 days free.*Save 33%/ }),
  ).toBeChecked();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(getButtonContaining(page, 'Subscribe for $4.99 a month')).toBeVisible();
  await page.getByRole('radio', { name: 'Annual' }).click();

  await purchasePro(page);
  await expect(getButtonContaining(page, 'Free trial until Tue 18 May 2027')).toBeVisible();
  expect(await account.listRecords('entitlement')).toMatchObject([
    { active: true, inTrial: true, productId: 'pro.annual' },
  ]);

  await api.setClock('2027-05-18T09:00:00+01:00');
  await syncApp(page);
  await getButtonContaining(page, 'Pro ended on Tue 18 May 2027').click();
  await expect(getButtonContaining(page, 'Subscribe for $39.99 a year')).toBeVisible();
  await expect(getPaywall(page)).not.toContainText('days free');
  await getButtonContaining(page, 'Restore purchases').click();
  await expect(getPaywall(page)).toContainText('Your subscription has ended.');

  await pressPanelControl(page, 'button', 'Add a renewal');
  await expect(getPaywall(page)).toContainText('Active until Wed 17 May 2028');
});

test('cancelled, failed and pending purchases unlock nothing until approval', async ({
  page,
  openApp,
}) => {
  const account = await openApp({ path: '/pro' });

  await getButtonContaining(page, 'Restore purchases').click();
  await expect(page.getByRole('status')).toContainText('no subscription to restore');
  await answerStoreSheet(page, 'Cancel');
  await expect(page.getByRole('status')).toContainText('You haven’t been charged.');
  await answerStoreSheet(page, 'Decline card');
  await expect(page.getByRole('alert')).toContainText('The store couldn’t finish that.');
  await answerStoreSheet(page, 'Leave pending');
  await expect(page.getByRole('status')).toContainText('waiting for approval');
  await reloadApp(page);
  await expect(page.getByRole('status')).toContainText('waiting for approval');
  await expect(getButtonContaining(page, 'free trial')).toBeHidden();
  expect(await account.listRecords('user')).toMatchObject([{ tier: 'free' }]);

  await pressPanelControl(page, 'button', 'Approve pending purchase');
  await expect(getSuccessHeading(page)).toBeVisible();
});

for (const recovery of ['a restart', 'the retry delay']) {
  test(`an interrupted verification completes after ${recovery}`, async ({ page, openApp }) => {
    await openApp({ path: '/pro' });
    await page.route(PURCHASE_URL_PATTERN, (route) => route.abort());
    await answerStoreSheet(page, 'Confirm purchase');
    await expect(page.getByRole('status')).toContainText('Your purchase is safe');
    await expect(getButtonContaining(page, 'free trial')).toBeHidden();

    await page.unroute(PURCHASE_URL_PATTERN);
    if (recovery === 'a restart') await reloadApp(page);

    await expect(getSuccessHeading(page)).toBeVisible({ timeout: 20_000 });
  });
}

test('a reopened paywall does not sell an unverified purchase again', async ({ page, openApp }) => {
  await openApp({ path: '/pro' });
  await page.route(PURCHASE_URL_PATTERN, (route) => route.abort());
  await answerStoreSheet(page, 'Confirm purchase');
  await expect(page.getByRole('status')).toContainText('no need to buy again');

  await reloadApp(page);

  await expect(page.getByText('no need to buy again')).toBeVisible();
  await expect(getButtonContaining(page, 'Subscribe for')).toBeHidden();
});

test('Restore moves a subscription only after its first account is deleted', async ({
  page,
  openApp,
}) => {
  const firstAccount = await openApp({ path: '/pro' });
  await answerStoreSheet(page, 'Confirm purchase');
  await expect(getSuccessHeading(page)).toBeVisible();
  await openApp({ path: '/pro' });

  await getButtonContaining(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('belongs to another Daylark account');
  await firstAccount.sendRequest('DELETE', '/v1/account');
  await getButtonContaining(page, 'Restore purchases').click();

  await expect(getSuccessHeading(page)).toBeVisible();
});

test('the paywall sells nothing offline, without prices or without a store', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/pro' });
  await setOffline(page, true);
  await expect(page.getByText('Connect to subscribe or restore.')).toBeVisible();
  await expect(getButtonContaining(page, 'free trial')).toBeHidden();
  await setOffline(page, false);

  await pressPanelControl(page, 'radio', 'Store down');
  await openPath(page, '/pro');
  await expect(page.getByRole('alert')).toContainText('Can’t get prices from the store.');

  await pressPanelControl(page, 'radio', 'No store');
  await getButtonContaining(page, 'Try again').click();
  await expect(page.getByText('Purchases aren’t available in this version')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});
