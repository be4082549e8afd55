// PLACEHOLDER [pro]
import type { FileShare } from '@Types/services';

export function createFileShare(): FileShare {
  return {};
}
