import type { Unsubscribe } from './subscription';

export type BillingPeriod = 'month' | 'year';

export type StoreOffer = {
  productId: string;
  period: BillingPeriod;
  /** In the store's currency, for comparing offers. */
  price: number;
  /** The price as the store formats it. */
  priceText: string;
  /** Null when the offer has no trial or the store account has subscribed before. */
  trialDays: number | null;
};

/** `receipt` is opaque to the app. `userId` is the value that was passed to `purchase`. */
export type StorePurchase = { receipt: string; userId: string };

/** `pending` awaits approval or payment; `subscribe` reports its completion. */
export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' | 'pending' | 'failed' };

/** The app store's billing. It only supplies receipts: the server decides the tier. */
export type Billing = {
  /** Empty when this build cannot sell. Rejects when the store is unreachable. */
  getOffers: () => Promise<StoreOffer[]>;
  purchase: (productId: string, userId: string) => Promise<PurchaseResult>;
  /** Like `entitlement`, but asks the store, which may prompt for its password. */
  restore: () => Promise<StorePurchase | null>;
  /** The latest purchase that this device knows of. The store keeps it across restarts. */
  entitlement: () => Promise<StorePurchase | null>;
  /** Calls `listener` when the result of `entitlement` changes. */
  subscribe: (listener: () => void) => Unsubscribe;
};
