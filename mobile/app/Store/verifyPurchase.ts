import type { Entitlement } from '@daylark/core';

import type { StorePurchase } from '../Types/Services/billing';
import { getApiError } from './apiError';
import type { Client } from './client';
import { selectIsPro } from './selectors';

/** `unverified` is the only outcome that a retry can change. */
export type VerificationOutcome =
  'active' | 'expired' | 'invalid_receipt' | 'receipt_in_use' | 'unverified';

/** Sends the receipt to the server and pulls the resulting tier. It never rejects. */
export async function verifyPurchase(
  client: Client,
  { receipt }: StorePurchase,
): Promise<VerificationOutcome> {
  try {
    const { data } = await client.api.post<Entitlement>('/v1/purchases', { receipt });
    await client.requestSync();
    if (!data.active) return 'expired';
    return selectIsPro(client.store.getState()) ? 'active' : 'unverified';
  } catch (error) {
    const code = getApiError(error)?.code;
    return code === 'invalid_receipt' || code === 'receipt_in_use' ? code : 'unverified';
  }
}
