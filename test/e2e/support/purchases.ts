import type { Locator, Page } from '@playwright/test';

type StoreAction = 'Confirm purchase' | 'Leave pending' | 'Decline card' | 'Cancel';

export function getPaywall(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Daylark Pro' });
}

/** Starts buying the selected offer, and answers the sandbox store's sheet with `action`. */
export async function answerStoreSheet(page: Page, action: StoreAction): Promise<void> {
  await page.getByRole('button', { name: /^(Start .* free trial|Subscribe for)/ }).click();
  await page
    .getByRole('dialog', { name: 'Sandbox store' })
    .getByRole('button', { name: action })
    .click();
}

/** Buys the selected offer in the open paywall and closes it, which resumes the gated action. */
export async function purchasePro(page: Page): Promise<void> {
  await answerStoreSheet(page, 'Confirm purchase');
  await getPaywall(page).getByRole('button', { name: 'Continue' }).click();
}
