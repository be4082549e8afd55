import type { Page } from '@playwright/test';

import { expect, syncApp, test } from './support/index.ts';
import { closeApp, scheduleEssay, toggleDevPanel } from './support/widgets.ts';

const getSchedule = (page: Page) => page.getByRole('group', { name: 'Pending messages' });

test('a block’s reminder follows Settings and opens its task from a cold start', async ({
  page,
  openApp,
  api,
}) => {
  await openApp({
    path: '/settings',
    pushPermission: 'granted',
    seed: (account) => scheduleEssay(account, '10:00', '11:00'),
  });
  await page.getByRole('button', { name: 'Planned blocks' }).click();
  await page.getByRole('radio', { name: '15 min before' }).click();
  await toggleDevPanel(page);
  await expect(getSchedule(page)).toContainText('Starts in 15 min');
  await closeApp(page);

  await api.setClock('2027-05-11T09:45:00+01:00');
  await page
    .getByRole('button', { name: 'Notification: Write the essay. Starts in 15 min · 10:00–11:00' })
    .click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Write the essay');
});

test('finishing a task cancels the reminder of its due time', async ({ page, openApp }) => {
  await openApp({
    seed: (account) =>
      account.createTask({ title: 'Send the budget', due: '2027-05-11T17:00:00+01:00' }),
  });
  await toggleDevPanel(page);
  await expect(getSchedule(page)).toHaveText(/Send the budget.*Due today at 17:00.*in 7h 30m/);
  await toggleDevPanel(page);
  await page.getByRole('checkbox', { name: 'Send the budget' }).click();
  await toggleDevPanel(page);

  await expect(getSchedule(page)).toHaveText('Nothing yet.');
});

test('a zone switch reschedules the reminder of a due date', async ({ page, openApp }) => {
  const account = await openApp({
    seed: (account) => account.createTask({ title: 'Pay the rent', due: '2027-05-12' }),
  });
  await toggleDevPanel(page);
  await expect(getSchedule(page)).toContainText('in 24h');

  await account.updateUser({ timeZone: 'Asia/Tokyo' });
  await syncApp(page);

  await expect(getSchedule(page)).toContainText('in 16h');
});

test('reminders and the plan’s notifications share 60 pending messages', async ({
  page,
  openApp,
}) => {
  await openApp({
    async seed(account) {
      for (let index = 0; index < 70; index += 1) {
        const due = new Date(Date.parse('2027-05-14T09:00:00Z') + index * 60_000).toISOString();
        await account.createTask({ title: `Task ${index}`, due, estimateMin: 30 });
      }
    },
  });
  await toggleDevPanel(page);
  await getSchedule(page).getByRole('button', { name: 'Show all 60' }).click();

  // The drafts of Saturday and Sunday are empty, so they are not announced.
  await expect(getSchedule(page).getByText('Your plan is ready')).toHaveCount(5);
  await expect(
    getSchedule(page)
      .getByText(/^Task \d+$/)
      .last(),
  ).toHaveText('Task 54');
});
