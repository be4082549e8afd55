import { DomainError, type Entitlement } from '@daylark/core';

import type { VerifiedPurchase } from '../../adapters/purchaseVerifier.ts';
import { runUserTransaction, type UserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { saveSubscription, updateEntitlement } from './entitlement.ts';

export function savePurchase(
  tx: UserTransaction,
  receipt: string,
  { originalTransactionId, productId, expiresAt, inTrial }: VerifiedPurchase,
): Promise<void> {
  return saveSubscription(tx, {
    id: originalTransactionId,
    productId,
    receipt,
    expiresAt,
    inTrial,
  });
}

/** Idempotent, since it stores the store's current view of the subscription. */
export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: string,
): Promise<Entitlement | null> {
  const { logger, purchaseVerifier } = dependencies;
  const purchase = await purchaseVerifier.verifyReceipt(receipt).catch((err: unknown) => {
    logger.warn({ err }, 'Receipt verification failed');
    throw new DomainError('service_unavailable', 'The purchase verifier is unreachable.');
  });
  if (!purchase) {
    throw new DomainError('invalid_receipt', 'receipt: rejected by the verifier.', 'receipt');
  }
  return runUserTransaction(dependencies, userId, async (tx) => {
    await savePurchase(tx, receipt, purchase);
    return updateEntitlement(tx);
  });
}
