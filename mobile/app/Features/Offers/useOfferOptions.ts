import { listOfferOptions, type OfferOption, type SlotOffer } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

export function useOfferOptions(offer: SlotOffer): OfferOption[] {
  const records = useRecords();
  const now = useNow();
  return useMemo(() => listOfferOptions(records, offer, now), [records, offer, now]);
}
