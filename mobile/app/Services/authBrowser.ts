// PLACEHOLDER [accounts]
import type { AuthBrowser } from '@Types/services';

export function createAuthBrowser(): AuthBrowser {
  return {};
}
