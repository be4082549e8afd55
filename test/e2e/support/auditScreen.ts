import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const TEXT_COLORS = { light: 'rgb(38, 40, 42)', dark: 'rgb(255, 255, 255)' };

async function listSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode skips cross-origin frames, of which there are none, and opens no second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node?.html} ${node?.failureSummary}`);
}

/** Runs in the page. Lists the texts and controls that cross a side edge of the viewport. */
function listOverflowingElements(): string[] {
  return [...document.querySelectorAll('[dir="auto"], [role], input, textarea')]
    .filter((element) => {
      if (element.closest('[aria-hidden="true"]')) return false;
      const { left, right } = element.getBoundingClientRect();
      if (left > -1 && right < window.innerWidth + 1) return false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (['auto', 'scroll'].includes(getComputedStyle(parent).overflowX)) return false;
      }
      return true;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Checks the current screen in both themes. The app's theme must be `system`. */
export async function auditScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('h1').first()).toHaveCSS('color', TEXT_COLORS[colorScheme]);
    expect.soft(await listSeriousViolations(page), `axe: ${name}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.evaluate(listOverflowingElements), `overflow: ${name}`).toEqual([]);
}
