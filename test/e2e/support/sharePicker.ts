import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './buttons.ts';

/** `name` is the start of a cell's label, such as `Wed 12 May, 10:00–`. */
export function getSlot(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name });
}

/** The labels of the selected slots, in time order. */
export function listSelectedSlots(page: Page): Promise<string[]> {
  return getButton(page, /^Remove /).evaluateAll((buttons) =>
    buttons.map((button) => (button.ariaLabel ?? '').replace('Remove ', '')),
  );
}

export async function expectSelectedSlots(page: Page, expectedLabels: string[]): Promise<void> {
  await expect.poll(() => listSelectedSlots(page)).toEqual(expectedLabels);
}

export async function selectRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function selectDays(page: Page, name: string): Promise<void> {
  await getButton(page, /^Days, /).click();
  await selectRadio(page, name);
}

export async function selectDuration(page: Page, name: string): Promise<void> {
  await getButton(page, /^Length, /).click();
  await selectRadio(page, name);
}

/** Toggles each named window or switch in the hours sheet. */
export async function toggleHours(page: Page, ...names: string[]): Promise<void> {
  await getButton(page, /^Hours, /).click();
  for (const name of names) {
    await page.getByRole('checkbox', { name }).or(page.getByRole('switch', { name })).click();
  }
  await getButton(page, 'Close').click();
}

export async function selectRecipientCity(page: Page, city: string): Promise<void> {
  await getButton(page, /^Their zone/).click();
  await page.getByRole('textbox').fill(city);
  await page.getByRole('radio', { name: city }).first().click();
}
