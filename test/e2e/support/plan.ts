import type { Page } from '@playwright/test';

import type { TestAccount } from './testAccount.ts';

export const TODAY = '2027-05-11';

export const toInstant = (time: string) => `${TODAY}T${time}:00+01:00`;
export const getTimeline = (page: Page) => page.getByRole('listitem');
export const getSuccessHeading = (page: Page) =>
  page.getByRole('heading', { name: 'Your day is planned' });

export function createTodayEvent(account: TestAccount, title: string, start: string, end: string) {
  return account.createEvent({ title, start: toInstant(start), end: toInstant(end) });
}

/** Drafts Budget at 09:00, Problem set at 11:15 and Run at 14:00. */
export async function seedDraft(account: TestAccount) {
  await createTodayEvent(account, 'Design review', '10:00', '11:00');
  await account.createTask({ title: 'Budget', due: '2027-05-10', estimateMin: 45 });
  await account.createTask({ title: 'Problem set', due: toInstant('18:00'), estimateMin: 90 });
  await account.createGoal({ title: 'Run', weeklyTargetMin: 120, sessionMin: 60 });
  await account.draftPlan(TODAY);
}
