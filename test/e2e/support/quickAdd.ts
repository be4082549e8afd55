import { expect, type Page } from '@playwright/test';

/** Adds a task that is due today from Home, and waits until Home lists it. */
export async function quickAddTask(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Quick add' }).click();
  await page.getByRole('textbox', { name: 'What needs doing?' }).fill(title);
  await page.getByRole('button', { name: 'Add task' }).click();
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
}
