import type { QuickActions } from '@Types/services';

export function createTestQuickActions(): QuickActions {
  return { setActions: () => Promise.resolve(), receive: () => () => undefined };
}
