import { useClient } from '@Hooks/useClient';
import { useServices } from '@Hooks/useServices';
import { useUser } from '@Hooks/useUser';
import { type VerificationOutcome, verifyPurchase } from '@Store/verifyPurchase';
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

  function runAction(action: CheckoutAction, getOutcome: () => Promise<CheckoutOutcome>): void {
    setRunningAction(action);
    // While a paid purchase is unverified, the paywall must not offer to sell it again.
    if (outcome !== 'unverified') setOutcome(null);
    void getOutcome()
      .then(setOutcome, () => setOutcome((previous) => previous ?? 'failed'))
      .finally(() => setRunningAction(null));
  }

  return {
    runningAction,
    outcome,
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
        return purchase ? verifyPurchase(client, purchase) : 'notFound';
      }),
  };
}
