import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { getCard } from './lifeHelpers.ts';
import { expect, test } from './support/index.ts';

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

test.describe('on a device whose date differs from the account’s', () => {
  test.use({ timezoneId: 'Pacific/Pago_Pago' });

  test('the date and time pickers keep the picked values', async ({ page, openApp }) => {
    await openApp({ path: '/event' });

    await page.getByRole('button', { name: 'Start date, Today' }).click();
    await expect(page.getByRole('radio', { name: 'Tuesday 11 May' })).toBeChecked();
    await page.getByRole('button', { name: 'Next month' }).click();
    await page.getByRole('radio', { name: 'Wednesday 30 June' }).click();
    await expect(page.getByRole('button', { name: 'Start date, Wed 30 Jun' })).toBeVisible();

    await page.getByRole('button', { name: /^Start time/ }).click();
    await page.getByRole('radio', { name: '00', exact: true }).click();
    await page.getByRole('radio', { name: ':00' }).click();
    await page.getByRole('button', { name: 'One minute earlier' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('button', { name: 'Start time, 23:59' })).toBeVisible();
  });
});

test('a picker that is closed without Done discards its draft', async ({ page, openApp }) => {
  await openApp({ path: '/event' });
  const field = page.getByRole('button', { name: /^Start time/ });
  const hour = page.getByRole('radio', { name: '21', exact: true });

  await field.click();
  await hour.click();
  await expect(hour).toBeChecked();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await field.click();

  await expect(hour).not.toBeChecked();
});

test('a sheet shows its last row above its footer', async ({ page, openApp }) => {
  await openApp({ path: '/event' });
  await page.getByRole('button', { name: /^Start time/ }).click();
  const footerButton = page.getByRole('button', { name: 'Done' });
  await expect(footerButton).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    const cellBox = await page.getByRole('radio', { name: ':55' }).boundingBox();
    const footerBox = await footerButton.boundingBox();
    expect(cellBox && footerBox && footerBox.y - cellBox.y - cellBox.height).toBeGreaterThan(0);
  }).toPass({ timeout: 5000 });
});

for (const theme of ['dark', 'light'] as const) {
  test(`the tabs and a sheet pass axe in the ${theme} theme`, async ({ page, openApp }) => {
    await openApp({ sample: true, theme });

    for (const name of ['Calendar', 'Life', 'Home']) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('tab', { name, selected: true })).toHaveCSS('opacity', '1');
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    }

    await page.getByRole('button', { name: 'Ask Lark' }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test(`an area, a board and a goal pass axe in the ${theme} theme`, async ({ page, openApp }) => {
    await openApp({ sample: true, theme, path: '/life' });

    for (const [cardTitle, menuLabel] of [
      ['Health', 'Area options'],
      ['Fitness', 'Board options'],
      ['Run', 'Goal options'],
    ]) {
      await getCard(page, cardTitle).click();
      await expect(page.getByRole('button', { name: menuLabel })).toBeVisible();
      expect.soft(await listAccessibilityViolations(page), cardTitle).toEqual([]);
    }
  });
}
