// PLACEHOLDER [pro]
import type { Clock } from '@Types/services';
import type { Billing } from '@Types/services';

import type { ObservableStorage } from '../state/observableStorage';

export function createFakeBilling(_clock: Clock, _storage: ObservableStorage): Billing {
  return {};
}
