import type { Billing } from '@Types/services';

/** The production app is connected to no store, so it has no offers and no purchases. */
export function createBilling(): Billing {
  return {
    getOffers: () => Promise.resolve([]),
    purchase: () => Promise.resolve({ status: 'failed' }),
    restore: () => Promise.resolve(null),
    entitlement: () => Promise.resolve(null),
    subscribe: () => () => undefined,
  };
}
