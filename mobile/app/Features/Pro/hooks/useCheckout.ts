import { useClient } from '@Hooks/useClient';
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

export function useCheckout(): Checkout {
  const { billing } = useServices();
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

  function runAction(action: CheckoutAction, getOutcome: () => Promise<CheckoutOutcome>): void {
    setRunningAction(action);
    setOutcome(null);
    void getOutcome()
      .then(setOutcome, () => setOutcome('failed'))
      .finally(() => setRunningAction(null));
  }

  return {
    runningAction,
    outcome: isUnverified ? 'unverified' : outcome,
    purchaseOffer: ({ productId }) =>
      runAction('purchase', async () => {
        const result = await billing.purchase(productId, user.id);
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
