import {
  formatDuration,
  formatLongDate,
  formatMonth,
  type LocalDate,
  type WallTime,
} from '@daylark/core';
import type { Locator, Page } from '@playwright/test';

/** Opens the sheet of the picker field `label`, runs `choose`, and waits for the sheet to close. */
async function chooseInSheet(
  page: Page,
  label: string,
  choose: (sheet: Locator) => Promise<void>,
): Promise<void> {
  await page
    .getByRole('button')
    .and(page.locator(`[aria-label^="${label}, "]`))
    .click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await choose(sheet);
  await sheet.waitFor({ state: 'hidden' });
}

export function pickDate(page: Page, label: string, date: LocalDate): Promise<void> {
  return chooseInSheet(page, label, async (sheet) => {
    const getMonthText = () => sheet.getByText(/^[A-Z][a-z]+ \d{4}$/).innerText();
    while ((await getMonthText()) !== formatMonth(date)) {
      const isLater = Date.parse(date) > Date.parse(`1 ${await getMonthText()} UTC`);
      await sheet.getByRole('button', { name: isLater ? 'Next month' : 'Previous month' }).click();
    }
    await sheet.getByRole('radio', { name: formatLongDate(date), exact: true }).click();
  });
}

/** The account must use the 24-hour clock. */
export function pickTime(page: Page, label: string, time: WallTime): Promise<void> {
  const minute = Number(time.slice(3));
  const gridMinuteText = `:${String(minute - (minute % 5)).padStart(2, '0')}`;
  return chooseInSheet(page, label, async (sheet) => {
    await sheet.getByRole('radio', { name: time.slice(0, 2), exact: true }).click();
    await sheet.getByRole('radio', { name: gridMinuteText, exact: true }).click();
    for (let step = 0; step < minute % 5; step += 1) {
      await sheet.getByRole('button', { name: 'One minute later' }).click();
    }
    await page.getByRole('button', { name: 'Done', exact: true }).click();
  });
}

export function pickOption(page: Page, label: string, option: string | RegExp): Promise<void> {
  return chooseInSheet(page, label, (sheet) => sheet.getByRole('radio', { name: option }).click());
}

/** `durationMin` must be one of the field's presets or of the choices in its sheet. */
export async function pickDuration(page: Page, label: string, durationMin: number): Promise<void> {
  const choice = { name: formatDuration(durationMin), exact: true };
  const field = page.getByRole('group', { name: label, exact: true });
  await field.waitFor();
  if (await field.getByRole('radio', choice).isVisible())
    return field.getByRole('radio', choice).click();

  await field.getByRole('button', { name: 'Other' }).click();
  const sheet = page.getByRole('dialog', { name: label, exact: true });
  await sheet.getByRole('radio', choice).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await sheet.waitFor({ state: 'hidden' });
}
