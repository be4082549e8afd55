import { useIsOnline } from '@Hooks/useIsOnline';
import { useServices } from '@Hooks/useServices';
import type { StoreOffer } from '@Types/services';
import { useEffect, useState } from 'react';

type OffersState = { status: 'loading' | 'failed' | 'loaded'; offers: StoreOffer[] };

export type StoreOffers = OffersState & {
  selectedOffer: StoreOffer | undefined;
  selectOffer: (productId: string) => void;
  reloadOffers: () => void;
};

const LOADING_STATE: OffersState = { status: 'loading', offers: [] };

export function useStoreOffers(): StoreOffers {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [{ status, offers }, setState] = useState(LOADING_STATE);
  const [reloadCount, setReloadCount] = useState(0);
  const [selectedProductId, selectOffer] = useState<string | null>(null);

  useEffect(() => {
    let isCurrent = true;
    billing.getOffers().then(
      (storeOffers) => isCurrent && setState({ status: 'loaded', offers: storeOffers }),
      () => isCurrent && setState({ status: 'failed', offers: [] }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  return {
    status,
    offers,
    selectOffer,
    selectedOffer:
      offers.find(({ productId }) => productId === selectedProductId) ??
      offers.find(({ period }) => period === 'year') ??
      offers[0],
    reloadOffers() {
      setState(LOADING_STATE);
      setReloadCount((count) => count + 1);
    },
  };
}
