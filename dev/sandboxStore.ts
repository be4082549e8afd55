import { DAY_MS, type Instant, toInstant } from '@daylark/core';

const RECEIPT_PREFIX = 'sandbox:';

/** The whole state of a subscription, which the fake store passes to the verifier as the receipt. */
export type SandboxSubscription = {
  originalTransactionId: string;
  productId: string;
  /** The user who was signed in at the purchase. */
  userId: string;
  /** Epoch milliseconds. */
  purchaseTime: number;
  periodDays: number;
  trialDays: number | null;
  /** How many times it renews before it lapses. */
  renewalCount: number;
};

export function encodeReceipt(subscription: SandboxSubscription): string {
  return RECEIPT_PREFIX + JSON.stringify(subscription);
}

/** Returns null when `receipt` lacks the prefix or is not JSON. */
export function decodeReceipt(receipt: string): unknown {
  if (!receipt.startsWith(RECEIPT_PREFIX)) return null;
  try {
    return JSON.parse(receipt.slice(RECEIPT_PREFIX.length));
  } catch {
    return null;
  }
}

/** Returns the period that contains `now`, or else the last one. A trial is the first period. */
export function getCurrentPeriod(
  { purchaseTime, periodDays, trialDays, renewalCount }: SandboxSubscription,
  now: number,
): { expiresAt: Instant; inTrial: boolean } {
  const periodMs = periodDays * DAY_MS;
  const firstEndTime = purchaseTime + (trialDays ?? periodDays) * DAY_MS;
  const dueRenewalCount = Math.max(0, Math.floor((now - firstEndTime) / periodMs) + 1);
  const periodIndex = Math.min(dueRenewalCount, renewalCount);
  return {
    expiresAt: toInstant(firstEndTime + periodIndex * periodMs),
    inTrial: trialDays !== null && periodIndex === 0,
  };
}
