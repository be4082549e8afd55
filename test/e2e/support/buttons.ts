import type { FrameLocator, Locator, Page } from '@playwright/test';

type LocatorRoot = Page | Locator | FrameLocator;

export function getButton(root: LocatorRoot, name: string | RegExp): Locator {
  return root.getByRole('button', { name, exact: true });
}

/** Matches a substring of the accessible name, ignoring case. */
export function getButtonContaining(root: LocatorRoot, name: string | RegExp): Locator {
  return root.getByRole('button', { name });
}

export function clickButton(root: LocatorRoot, name: string | RegExp): Promise<void> {
  return getButton(root, name).click();
}
