// PLACEHOLDER [pro]
import type { FileShare } from '@Types/services';

export function createBrowserFileShare(): FileShare {
  return {};
}
