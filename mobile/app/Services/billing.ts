// PLACEHOLDER [pro]
import type { Billing } from '@Types/services';

export function createBilling(): Billing {
  return {};
}
