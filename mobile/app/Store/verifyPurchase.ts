import type { Entitlement } from '@daylark/core';

import type { StorePurchase } from '../Types/Services/billing';
import { getApiError } from './apiError';
import type { Client } from './client';
import { selectIsPro } from './selectors';

/** `unverified` is the only outcome that a retry can change. */
export type VerificationOutcome =
  'active' | 'expired' | 'invalid_receipt' | 'receipt_in_use' | 'unverified';

/** The latest receipt that this device sent, and whether the server has yet to judge it. */
export type ReceiptState = { receipt: string; isUnverified: boolean };

export const RECEIPT_STATE_KEY = 'receiptState';

async function sendReceipt(client: Client, receipt: string): Promise<VerificationOutcome> {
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

/** Sends the receipt to the server and pulls the resulting tier. It never rejects. */
export async function verifyPurchase(
  client: Client,
  { receipt }: StorePurchase,
): Promise<VerificationOutcome> {
  const state = client.store.getState().preferences[RECEIPT_STATE_KEY] as ReceiptState | undefined;
  if (state?.receipt !== receipt)
    client.setPreference(RECEIPT_STATE_KEY, { receipt, isUnverified: true });
  const outcome = await sendReceipt(client, receipt);
  if (outcome !== 'unverified')
    client.setPreference(RECEIPT_STATE_KEY, { receipt, isUnverified: false });
  return outcome;
}
