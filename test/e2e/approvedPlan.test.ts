import {
  clickButton,
  expect,
  getButtonContaining,
  openPath,
  reloadApp,
  setOffline,
  syncApp,
  test,
} from './support/index.ts';
import { openBoard } from './support/life.ts';

const CONFLICT_TEXT = 'Now clashes with Stand-up · 09:30–10:15';

const createTask = (account) => account.createTask({ title: 'Logo concepts', estimateMin: 60 });

/** Approves a plan with one block, which ends at 10:00, and opens Home at 08:00. */
async function approvePlan({ page, openApp }, seed = createTask) {
  const account = await openApp({
    now: '2027-05-11T08:00:00+01:00',
    path: '/plan',
    seed,
  });
  await page.getByRole('button', { name: 'Approve all' }).click();
  await expect(page.getByText(/^1 block added to/)).toBeVisible();
  await openPath(page, '/');
  return account;
}

async function createOverlappingEvent(page, account) {
  await account.createEvent({
    title: 'Stand-up',
    start: '2027-05-11T09:30:00+01:00',
    end: '2027-05-11T10:15:00+01:00',
  });
  await syncApp(page);
  await expect(page.getByText(CONFLICT_TEXT)).toBeVisible();
}

async function listEventLines(account) {
  return (await account.listRecords('event')).map(({ title, start }) => `${title} ${start}`).sort();
}

async function listStatuses(account) {
  const { block, task } = await account.getRecords();
  return [...block.values(), ...task.values()].map(({ status }) => status);
}

test('Home warns about a meeting that overlaps a block, and moves the block to free time', async ({
  page,
  openApp,
}) => {
  const account = await approvePlan({ page, openApp });
  await createOverlappingEvent(page, account);
  await page.getByRole('button', { name: 'Move it' }).click();
  await page.getByRole('button', { name: 'Move it here' }).click();

  await expect(page.getByText(CONFLICT_TEXT)).toBeHidden();
  await expect
    .poll(() => listEventLines(account))
    .toEqual(['Logo concepts 2027-05-11T09:30:00.000Z', 'Stand-up 2027-05-11T08:30:00.000Z']);
  await expect(page.getByText('Approved · 0 of 1 block done')).toBeVisible();
});

test('a goal session moves within its windows, and the move can be undone', async ({
  page,
  openApp,
}) => {
  const account = await approvePlan({ page, openApp }, (owner) =>
    owner.createGoal({ title: 'Run', weeklyTargetMin: 120, sessionMin: 120, windows: ['morning'] }),
  );
  await createOverlappingEvent(page, account);
  await clickButton(page, 'Move it');
  await expect(page.getByRole('dialog')).toContainText('Tomorrow, 08:00–10:00');
  await clickButton(page, 'Move it here');
  await expect
    .poll(() => listEventLines(account))
    .toEqual(['Run 2027-05-12T07:00:00.000Z', 'Stand-up 2027-05-11T08:30:00.000Z']);

  await clickButton(page, 'Undo');
  await expect(page.getByText(CONFLICT_TEXT)).toBeVisible();
});

test('a kept overlap stays dismissed after a restart', async ({ page, openApp }) => {
  await createOverlappingEvent(page, await approvePlan({ page, openApp }));
  await page.getByRole('button', { name: 'Keep it' }).click();
  await reloadApp(page);
  await expect(page.getByText('Approved · 0 of 1 block done')).toBeVisible();
  await expect(page.getByText(CONFLICT_TEXT)).toBeHidden();
});

test('offline, a block that ends is missed and its undated task stays on Home', async ({
  page,
  openApp,
  api,
}) => {
  await approvePlan({ page, openApp });
  await setOffline(page, true);
  await api.setClock('2027-05-11T10:30:00+01:00');

  await expect(
    getButtonContaining(page, 'Today’s plan 0 of 1 block done · 1 missed'),
  ).toBeVisible();
  await getButtonContaining(page, 'Logo concepts Missed at 09:00').click();
  await expect(getButtonContaining(page, 'Schedule it')).toBeVisible();

  await openPath(page, '/life');
  await openBoard(page, 'Personal');
  await expect(page.getByText('To do · 1')).toBeVisible();
});

test('finishing a missed task on Home completes its block, and Undo reverts both', async ({
  page,
  openApp,
  api,
}) => {
  const account = await approvePlan({ page, openApp });
  await api.setClock('2027-05-11T10:05:00+01:00');
  await expect(page.getByText('Missed at 09:00')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Mark Logo concepts done' }).click();
  await expect.poll(() => listStatuses(account)).toEqual(['completed', 'done']);
  await clickButton(page, 'Undo');
  await expect.poll(() => listStatuses(account)).toEqual(['missed', 'todo']);
});

test('planning more says when nothing is left, and Replan offers tomorrow when nothing fits', async ({
  page,
  openApp,
  api,
}) => {
  await approvePlan({ page, openApp });
  await openPath(page, '/plan');
  await clickButton(page, 'Plan more');
  await expect(page.getByText('There’s nothing more to fit in.')).toBeVisible();

  await api.setClock('2027-05-11T16:30:00+01:00');
  await clickButton(page, 'Replan');
  await expect(page.getByRole('group', { name: 'Logo concepts' })).toContainText(
    'No free stretch of 1h is left for it.',
  );
  await clickButton(page, 'Plan tomorrow');
  await expect(page.getByRole('heading', { name: 'Tomorrow’s plan' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Include Logo concepts' })).toBeChecked();
});
