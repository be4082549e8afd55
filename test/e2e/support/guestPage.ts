import { AxeBuilder } from '@axe-core/playwright';
import { type EditFields, getBookingUrl } from '@daylark/core';
import type { Page } from '@playwright/test';

import { DEFAULT_NOW, expect, type TestApi } from './index.ts';

type LinkOptions = Partial<EditFields<'createBookingLink'>> & { now?: string; timeZone?: string };

export async function createOwnerWithLink(
  api: TestApi,
  { now = DEFAULT_NOW, timeZone, ...fields }: LinkOptions = {},
) {
  await api.setClock(now);
  const owner = await api.createAccount({ tier: 'pro', timeZone });
  await owner.updateUser({ name: 'Alex Morgan' });
  const link = await owner.submitEdit('createBookingLink', { title: 'Intro call', ...fields });
  return { owner, link, url: getBookingUrl(api.url, link.slug) };
}

export async function pickGuestSlot(page: Page, day: string, time: string) {
  await page.getByRole('radio', { name: day }).check();
  await page.getByRole('button', { name: time, exact: true }).click();
}

export async function fillGuestForm(page: Page, name: string, email: string) {
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('E-mail').fill(email);
}

export function getConfirmButton(page: Page) {
  return page.getByRole('button', { name: 'Confirm booking' });
}

export async function expectAccessiblePage(page: Page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
    page.viewportSize()?.width ?? 0,
  );
}
