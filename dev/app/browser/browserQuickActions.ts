// PLACEHOLDER [glance]
import type { QuickActions } from '@Types/services';

export function createBrowserQuickActions(): QuickActions {
  return {};
}
