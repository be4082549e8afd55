import type { PurchaseVerifier } from '@daylark/server/src/adapters/purchaseVerifier.ts';
import type { Clock } from '@daylark/server/src/dependencies.ts';
import { number, object, string } from 'yup';

import { decodeReceipt, getCurrentPeriod } from '../sandboxStore.ts';

const subscriptionSchema = object({
  originalTransactionId: string().required(),
  productId: string().required(),
  userId: string().required(),
  purchaseTime: number().required(),
  periodDays: number().positive().required(),
  trialDays: number().defined().nullable(),
  renewalCount: number().required(),
}).strict();

/** Accepts the unsigned receipts of the app's fake store. */
export function createSandboxPurchaseVerifier(clock: Clock): PurchaseVerifier {
  return {
    verifyReceipt(receipt) {
      const subscription = decodeReceipt(receipt);
      if (!subscriptionSchema.isValidSync(subscription)) return Promise.resolve(null);
      const { originalTransactionId, productId } = subscription;
      return Promise.resolve({
        originalTransactionId,
        productId,
        ...getCurrentPeriod(subscription, clock.now()),
      });
    },
  };
}
