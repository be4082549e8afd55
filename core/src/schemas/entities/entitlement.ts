import type { Instant } from '../../time/types.ts';

/** The `productId` of an entitlement that an operator granted. */
export const GRANTED_PRODUCT_ID = 'granted';

/** A user has at most one, whose `id` is the user's. It stays, inactive, after it expires. */
export type Entitlement = {
  id: string;
  userId: string;
  active: boolean;
  productId: string;
  /** Null when it never expires. */
  expiresAt: Instant | null;
  inTrial: boolean;
};
