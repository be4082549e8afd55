import type { QuickActions } from '@Types/services';

/** A browser has no app icon; `observeQuickActions` shows the actions in the dev panel. */
export function createBrowserQuickActions(): QuickActions {
  return { setActions: () => Promise.resolve(), receive: () => () => undefined };
}
