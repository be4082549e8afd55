import { randomUUID } from 'node:crypto';

import { encodeReceipt, type SandboxSubscription } from '../../dev/sandboxStore.ts';

/** By default, 30 days from the test server's initial time, with no trial and no renewal. */
export function createReceipt(fields: Partial<SandboxSubscription> = {}) {
  return encodeReceipt({
    originalTransactionId: randomUUID(),
    productId: 'pro.monthly',
    userId: randomUUID(),
    purchaseTime: Date.parse('2027-05-11T09:00:00Z'),
    periodDays: 30,
    trialDays: null,
    renewalCount: 0,
    ...fields,
  });
}
