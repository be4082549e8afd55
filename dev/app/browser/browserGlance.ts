// PLACEHOLDER [glance]
import type { Glance } from '@Types/services';

export function createBrowserGlance(): Glance {
  return {};
}
