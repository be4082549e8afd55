import { listAwaitingOffers, type SlotOffer } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

export function useAwaitingOffers(): SlotOffer[] {
  const records = useRecords();
  const now = useNow();
  return useMemo(() => listAwaitingOffers(records, now), [records, now]);
}
