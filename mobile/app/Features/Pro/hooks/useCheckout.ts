import { DAY_MS } from '@daylark/core';
import { useClient } from '@Hooks/useClient';
import { useNow } from '@Hooks/useNow';
import { usePreference } from '@Hooks/usePreference';
import { useServices } from '@Hooks/useServices';
import { useUser } from '@Hooks/useUser';
import {
  RECEIPT_STATE_KEY,
  type ReceiptState,
  type VerificationOutcome,
  verifyPurchase,
} from '@Store/verifyPurchase';
import type { StoreOffer } from '@Types/services';
import { useState } from 'react';

export type CheckoutOutcome = VerificationOutcome | 'cancelled' | 'pending' | 'failed' | 'notFound';

type CheckoutAction = 'purchase' | 'restore';

export type Checkout = {
  runningAction: CheckoutAction | null;
  outcome: CheckoutOutcome | null;
  purchaseOffer: (offer: StoreOffer) => void;
  restorePurchase: () => void;
};

/** A store reports no refused approval, so a purchase is offered again after this long. */
const APPROVAL_TIMEOUT_MS = DAY_MS;

export function useCheckout(): Checkout {
  const { billing, clock } = useServices();
  const client = useClient();
  const user = useUser();
  const [runningAction, setRunningAction] = useState<CheckoutAction | null>(null);
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);
  const [receiptState, setReceiptState] = usePreference<ReceiptState | null>(
    RECEIPT_STATE_KEY,
    null,
  );
  // While a paid purchase is unverified, no paywall may offer to sell it again.
  const isUnverified = receiptState?.isUnverified && runningAction !== 'purchase';
  const [pendingSince, setPendingSince] = usePreference<number | null>(
    'purchasePendingSince',
    null,
  );
  const now = useNow();
  const isPending = pendingSince !== null && now - pendingSince < APPROVAL_TIMEOUT_MS;
  const storeOutcome = isPending ? 'pending' : outcome;

  function runAction(action: CheckoutAction, getOutcome: () => Promise<CheckoutOutcome>): void {
    setRunningAction(action);
    setOutcome(null);
    void getOutcome()
      .then(setOutcome, () => setOutcome('failed'))
      .finally(() => setRunningAction(null));
  }

  return {
    runningAction,
    outcome: isUnverified ? 'unverified' : storeOutcome,
    purchaseOffer: ({ productId }) =>
      runAction('purchase', async () => {
        const result = await billing.purchase(productId, user.id);
        if (result.status === 'pending') setPendingSince(clock.now());
        return result.status === 'purchased'
          ? verifyPurchase(client, result.purchase)
          : result.status;
      }),
    restorePurchase: () =>
      runAction('restore', async () => {
        const purchase = await billing.restore();
        if (purchase) return verifyPurchase(client, purchase);
        setReceiptState(null);
        return 'notFound';
      }),
  };
}
