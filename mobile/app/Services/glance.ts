// PLACEHOLDER [native]
import type { Glance } from '@Types/services';

export function createGlance(): Glance {
  return {};
}
