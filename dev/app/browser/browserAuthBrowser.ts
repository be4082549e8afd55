// PLACEHOLDER [accounts]
import type { AuthBrowser } from '@Types/services';

export function createBrowserAuthBrowser(): AuthBrowser {
  return {};
}
