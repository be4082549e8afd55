import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { clickButton } from './buttons.ts';
import type { TestAccount } from './index.ts';

/** A card's accessible name is its title followed by its details. */
export const getCard = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

export const getGroup = (page: Page, name: string) => page.getByRole('group', { name });

export const hideNotice = (page: Page) => clickButton(page, 'Hide notice');

export async function selectMenuAction(page: Page, menuLabel: string, actionLabel: string) {
  await clickButton(page, menuLabel);
  await getCard(page, actionLabel).click();
}

/** Starts on the Life tab. Omit `boardName` for an area with one board, which opens directly. */
export async function openBoard(page: Page, areaName: string, boardName?: string) {
  await getCard(page, areaName).click();
  if (boardName) await getCard(page, boardName).click();
}

/** Starts on the Life tab, for an area with one board. */
export async function openArea(page: Page, areaName: string) {
  await openBoard(page, areaName);
  await selectMenuAction(page, 'Board options', 'Open area');
}

export async function addBoardTask(page: Page, title: string) {
  await page.getByRole('textbox', { name: 'New task' }).fill(title);
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: title }).waitFor();
}

export async function createArea(account: TestAccount, name: string, boardNames: string[] = []) {
  const area = await account.submitEdit('createArea', { name });
  const boards = [];
  for (const boardName of boardNames) {
    boards.push(await account.submitEdit('createBoard', { name: boardName, areaId: area.id }));
  }
  return { area, boards };
}

export function createBlock(
  account: TestAccount,
  subject: { goalId: string } | { taskId: string },
  slot: { start: string; end: string },
) {
  const id = randomUUID();
  return account.submitEdit('scheduleBlocks', { ...subject, blocks: [{ id, ...slot }] }, id);
}

export async function listNames(account: TestAccount, entity: 'area' | 'board') {
  const records = await account.listRecords(entity);
  return records.sort((first, second) => first.order - second.order).map(({ name }) => name);
}
