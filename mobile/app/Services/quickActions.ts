// PLACEHOLDER [glance]
import type { QuickActions } from '@Types/services';

export function createQuickActions(): QuickActions {
  return {};
}
