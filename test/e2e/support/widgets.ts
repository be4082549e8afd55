import type { Page } from '@playwright/test';

import type { TestAccount } from './index.ts';
import { createBlock } from './life.ts';

export function toggleDevPanel(page: Page) {
  return page.getByRole('button', { name: 'Dev tools' }).click();
}

/** Leaves the phone on its home screen. The dev panel must be open. */
export async function closeApp(page: Page) {
  await page.getByRole('switch', { name: 'App closed' }).click();
  await toggleDevPanel(page);
}

/** Schedules the task "Write the essay" on 11 May, between two London wall-clock times. */
export async function scheduleEssay(account: TestAccount, start: string, end: string) {
  const task = await account.createTask({ title: 'Write the essay' });
  const slot = { start: `2027-05-11T${start}:00+01:00`, end: `2027-05-11T${end}:00+01:00` };
  await createBlock(account, { taskId: task.id }, slot);
}
