import { expect, test } from './support/index.ts';

test('the plan is announced at planTime, and a tap opens Plan Review', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({
    now: '2027-05-11T06:00:00+01:00',
    pushPermission: 'granted',
    seed: (account) => account.createTask({ title: 'Send the budget', estimateMin: 45 }),
  });
  await api.setClock('2027-05-11T07:00:00+01:00');

  await page.getByRole('button', { name: /^Notification: Your plan is ready/ }).click();
  await expect(page.getByRole('button', { name: 'Approve all' })).toBeVisible();
  await expect(page.getByText('09:00–09:45')).toBeVisible();
});
