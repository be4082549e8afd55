import type { Page } from '@playwright/test';

import { SYLLABUS_PDF } from '../../documents/syllabusPdf.ts';
import { clickButton } from './buttons.ts';
import type { TestAccount } from './testAccount.ts';

const READ_TIMEOUT_MS = 60_000;

/** `file` is a path, or the contents of `syllabus.pdf`. */
export async function chooseFile(
  page: Page,
  file: string | Buffer = SYLLABUS_PDF,
  sourceLabel = 'Choose a PDF',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, sourceLabel),
  ]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : { name: 'syllabus.pdf', mimeType: 'application/pdf', buffer: file },
  );
}

export function waitForReview(page: Page): Promise<void> {
  return page.getByRole('heading', { name: 'Review' }).waitFor({ timeout: READ_TIMEOUT_MS });
}

/** Confirms the review with the default board and estimates. */
export async function addTasks(page: Page, label: string): Promise<void> {
  await clickButton(page, label);
  await clickButton(page.getByRole('dialog', { name: 'Board and estimates' }), label);
}

/** Undated tasks come first. */
export async function listTasksByDue(account: TestAccount) {
  const tasks = await account.listRecords('task');
  return tasks.sort((first, second) => (first.due ?? '').localeCompare(second.due ?? ''));
}
