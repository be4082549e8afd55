import type { Instant } from '@daylark/core';

/** The store's current view of a subscription. */
export type VerifiedPurchase = {
  /** Stays the same across renewals and across the subscription's receipts. */
  originalTransactionId: string;
  productId: string;
  /** The end of the latest period; it is in the past after a lapse or a refund. */
  expiresAt: Instant;
  inTrial: boolean;
};

export type PurchaseVerifier = {
  /** Resolves to null when the store rejects `receipt`, and rejects when it is unreachable. */
  verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null>;
};

/** Production is connected to no store, so no receipt is valid. */
export function createPurchaseVerifier(): PurchaseVerifier {
  return { verifyReceipt: () => Promise.resolve(null) };
}
