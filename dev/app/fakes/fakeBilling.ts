import { createBilling } from '@Services/billing';
import type { Billing, Clock, PurchaseResult, StoreOffer, StorePurchase } from '@Types/services';
import { createId } from '@Utils/createId';

import { encodeReceipt } from '../../sandboxStore';
import { createObservable } from '../state/observable';
import type { ObservableStorage } from '../state/observableStorage';
import { createFakeStore, readSubscription } from './fakeStore';

const PERIOD_DAYS = { month: 30, year: 365 };

const OFFERS: StoreOffer[] = [
  { productId: 'pro.annual', period: 'year', price: 39.99, priceText: '$39.99', trialDays: 7 },
  { productId: 'pro.monthly', period: 'month', price: 4.99, priceText: '$4.99', trialDays: null },
];

type PurchaseRequest = {
  offer: StoreOffer;
  closeSheet: (status: PurchaseResult['status']) => void;
};

/** The purchase that the store sheet is showing. */
export const purchaseRequest = createObservable<PurchaseRequest | null>(null);

async function showStoreSheet(offer: StoreOffer): Promise<PurchaseResult['status']> {
  const status = await new Promise<PurchaseResult['status']>((closeSheet) =>
    purchaseRequest.setValue({ offer, closeSheet }),
  );
  purchaseRequest.setValue(null);
  return status;
}

export function createFakeBilling(clock: Clock, storage: ObservableStorage): Billing {
  const store = createFakeStore(storage);

  function getOffers(): Promise<StoreOffer[]> {
    const mode = store.mode.getValue();
    if (mode === 'absent') return createBilling().getOffers();
    if (mode === 'unreachable') return Promise.reject(new Error('The fake store is unreachable.'));
    const hasSubscribed = store.receipt.getValue() !== null;
    return Promise.resolve(
      hasSubscribed ? OFFERS.map((offer) => ({ ...offer, trialDays: null })) : OFFERS,
    );
  }

  function getPurchase(): Promise<StorePurchase | null> {
    const receipt = store.receipt.getValue();
    return Promise.resolve(receipt ? { receipt, userId: readSubscription(receipt).userId } : null);
  }

  return {
    getOffers,
    restore: getPurchase,
    entitlement: getPurchase,
    subscribe: store.receipt.subscribe,
    async purchase(productId, userId) {
      const offer = (await getOffers()).find((candidate) => candidate.productId === productId);
      if (!offer) return { status: 'failed' };
      const status = await showStoreSheet(offer);
      const receipt = encodeReceipt({
        originalTransactionId: createId(),
        productId,
        userId,
        purchaseTime: clock.now(),
        periodDays: PERIOD_DAYS[offer.period],
        trialDays: offer.trialDays,
        renewalCount: 0,
      });
      if (status === 'pending') store.pendingReceipt.setValue(receipt);
      if (status !== 'purchased') return { status };
      store.receipt.setValue(receipt);
      return { status, purchase: { receipt, userId } };
    },
  };
}
