import { listEventTitles } from './support/calendarAccounts.ts';
import { expect, getButtonContaining, openPath, syncApp, test } from './support/index.ts';
import { createBlock } from './support/life.ts';
import {
  createTodayEvent,
  getSuccessHeading,
  getTimeline,
  seedDraft,
  TODAY,
  toInstant,
} from './support/plan.ts';

test('a deadline that cannot be met offers Make room, and one that a switch endangers is named', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      await account.createTask({ title: 'Invoice', due: TODAY, estimateMin: 30 });
      await account.createTask({ title: 'Grant', due: '2027-05-12', estimateMin: 1200 });
    },
  });
  await expect(page.getByText('1 deadline at risk.')).toBeVisible();
  await expect(getButtonContaining(page, 'Make room')).toBeVisible();
  await page.getByRole('switch', { name: 'Include Invoice' }).uncheck();
  await expect(page.getByText('With this plan, Invoice can’t be finished in time.')).toBeVisible();
});

test('Not planned gives each cause a remedy', async ({ page, openApp }) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      await account.createTask({ title: 'Passport', due: TODAY });
      await account.createTask({
        title: 'Thesis',
        due: TODAY,
        estimateMin: 420,
        isSingleSession: true,
      });
      await seedDraft(account);
    },
  });

  const passportCard = page.getByRole('group', { name: 'Passport' });
  await expect(passportCard).toContainText('How long will it take?');
  await getButtonContaining(passportCard, '30 min').click();
  await expect(getTimeline(page).filter({ hasText: 'Passport' })).toContainText('Due today');
  await expect(passportCard).toBeHidden();

  const thesisCard = page.getByRole('group', { name: /^Thesis/ });
  await expect(thesisCard).toHaveCount(1);
  await getButtonContaining(thesisCard, 'Make room').click();
  await expect(page.getByRole('dialog')).toContainText('Make it due');
});

test('an empty plan fills as soon as a task is added', async ({ page, openApp }) => {
  await openApp({ path: '/plan' });
  await getButtonContaining(page, 'Add a task or goal').click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill('Essay');
  await page.getByRole('radio', { name: '1h' }).click();
  await getButtonContaining(page, 'Add task').click();
  await expect(getTimeline(page)).toHaveText([/Essay09:00–10:00 · Due today/]);
});

test('an empty plan explains the tasks that are not yet due, also once it starts to fill', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/plan',
    async seed(account) {
      await createTodayEvent(account, 'Lunch', '12:00', '13:00');
      await account.createTask({ title: 'Thesis', estimateMin: 420, isSingleSession: true });
      await account.createTask({ title: 'Passport' });
    },
  });
  await getButtonContaining(page.getByRole('group', { name: 'Passport' }), '30 min').click();
  await expect(getTimeline(page).first()).toContainText('Passport09:00–09:30');
  const thesisCard = page.getByRole('group', { name: 'Thesis' });
  await expect(thesisCard).toContainText('No free stretch of 7h');
  await getButtonContaining(thesisCard, 'Schedule it').click();
  await expect(page.getByRole('dialog')).toContainText('09:00–16:00');
  await expect(page.getByRole('radio', { name: /^Sat 15 May/ })).toBeHidden();
  await page.getByRole('checkbox', { name: 'Include days off' }).click();
  await expect(page.getByRole('radio', { name: /^Sat 15 May/ })).toBeVisible();
});

test('Replan shows what moves, and writes it on approval', async ({ page, openApp, api }) => {
  const account = await openApp({ seed: seedDraft, path: '/plan' });
  await getButtonContaining(page, 'Approve all').click();
  await expect(getSuccessHeading(page)).toBeVisible();
  await api.setClock(toInstant('10:30'));
  await syncApp(page);

  await openPath(page, '/plan?isReplan=true');
  await expect(page.getByText('1 block moves.')).toBeVisible();
  await expect(getTimeline(page).last()).toContainText(/Budget.*Was 09:00–09:45/);
  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('Your day is replanned.')).toBeVisible();
  expect(await listEventTitles(account)).toEqual(['Budget', 'Design review', 'Problem set', 'Run']);
  expect(await account.listRecords('block')).toMatchObject(Array(3).fill({ status: 'approved' }));
});

test('Make room leads to Replan when other blocks hold the time of a task', async ({
  page,
  openApp,
}) => {
  await openApp({
    now: toInstant('15:50'),
    async seed(account) {
      const { id } = await account.createTask({ title: 'Filing', estimateMin: 60 });
      await createBlock(
        account,
        { taskId: id },
        { start: toInstant('16:00'), end: toInstant('17:00') },
      );
      await account.createTask({ title: 'Contract', due: TODAY, estimateMin: 60 });
    },
  });
  await getButtonContaining(page, 'Make room').click();
  await getButtonContaining(page, 'Replan today').click();
  await expect(getTimeline(page).filter({ hasText: 'Due today' })).toContainText(
    'Contract16:00–17:00',
  );
  await getButtonContaining(page, 'Approve all').click();
  await expect(page.getByText('Your day is replanned.')).toBeVisible();
  await expect(getButtonContaining(page, 'Make room')).toBeHidden();
});
