import type { Page } from '@playwright/test';

import {
  dropNextResponse,
  expect,
  getButton,
  reloadApp,
  setOffline,
  test,
} from './support/index.ts';
import { quickAddTask } from './support/quickAdd.ts';

const TITLE = 'Book the dentist';

function getPendingMarker(page: Page) {
  return page.getByText('Pending', { exact: true });
}

async function expectOneSyncedTask(page: Page, account) {
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ title: TITLE }]);
  await expect(getPendingMarker(page)).toBeHidden();
  await expect(page.getByText('You’re offline.').filter({ visible: true })).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByRole('checkbox', { name: TITLE })).toHaveCount(1);
  expect(await account.listRecords('task')).toHaveLength(1);
}

test('acceptance 8: a task created offline is pending, then syncs once', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  await setOffline(page, true);
  await quickAddTask(page, TITLE);
  await expect(getPendingMarker(page)).toBeVisible();
  await expect(
    page.getByText('You’re offline. 1 change will sync later.').filter({ visible: true }),
  ).toBeVisible();
  expect(await account.listRecords('task')).toEqual([]);

  await setOffline(page, false);
  await expectOneSyncedTask(page, account);
});

test('acceptance 8: a queued task survives a restart', async ({ page, openApp }) => {
  const account = await openApp();
  await setOffline(page, true);
  await quickAddTask(page, TITLE);
  await reloadApp(page);
  await expect(page.getByRole('checkbox', { name: TITLE })).toBeVisible();
  await expect(getPendingMarker(page)).toBeVisible();

  await setOffline(page, false);
  await expectOneSyncedTask(page, account);
});

test('acceptance 8: a task whose response was lost is not duplicated', async ({
  page,
  openApp,
}) => {
  const account = await openApp();
  const idempotencyKeys: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/v1/tasks'))
      idempotencyKeys.push(request.headers()['idempotency-key']);
  });
  await dropNextResponse(page, '/v1/tasks');
  await quickAddTask(page, TITLE);

  await expect.poll(() => idempotencyKeys).toEqual([expect.any(String), expect.any(String)]);
  expect(new Set(idempotencyKeys).size).toBe(1);
  await expectOneSyncedTask(page, account);
});

test('a refused edit shows its cause until discarded, and later edits go on', async ({
  page,
  openApp,
}) => {
  const account = await openApp({
    seed: (account) => account.createTask({ title: 'Water the plants', due: '2027-05-11' }),
  });
  const [deletedTask] = await account.listRecords('task');
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'Water the plants' }).click();
  await page.getByRole('button', { name: 'Hide notice' }).click();
  await quickAddTask(page, TITLE);
  await account.submitEdit('deleteTask', {}, deletedTask.id);
  await setOffline(page, false);

  const failure = page.getByRole('alert');
  await expect(failure).toContainText('Couldn’t save “Water the plants”');
  await expect(failure).toContainText('has been deleted');
  await expect.poll(() => account.listRecords('task')).toMatchObject([{ title: TITLE }]);

  await reloadApp(page);
  await expect(failure).toContainText('has been deleted');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeHidden();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard change' }).click();
  await expectOneSyncedTask(page, account);
});

test('a session approved and marked done offline counts after a late reconnection', async ({
  page,
  openApp,
  api,
}) => {
  const account = await openApp({
    path: '/plan',
    seed: (account) => account.createGoal({ title: 'Run' }),
  });
  await expect(getButton(page, 'Approve all')).toBeEnabled();
  await setOffline(page, true);
  await getButton(page, 'Approve all').click();
  await getButton(page, 'Done').click();
  await api.setClock('2027-05-11T09:40:00+01:00');
  await page.getByRole('button', { name: 'Mark done' }).click();
  await api.setClock('2027-05-11T12:00:00+01:00');
  await setOffline(page, false);

  await expect.poll(() => account.listRecords('block')).toMatchObject([{ status: 'completed' }]);
  await expect(page.getByRole('alert')).toBeHidden();
});
