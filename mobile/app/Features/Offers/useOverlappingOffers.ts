import { type Interval, listOfferedSlots, type SlotOffer } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

/** The open offers, other than `ignoredOfferId`, that have a slot in the interval. */
export function useOverlappingOffers(
  { start, end }: Interval,
  ignoredOfferId: string,
): SlotOffer[] {
  const records = useRecords();
  const now = useNow();
  return useMemo(() => {
    const slots = listOfferedSlots(records, { range: { start, end }, now });
    return [...new Set(slots.map(({ offer }) => offer))].filter(({ id }) => id !== ignoredOfferId);
  }, [records, start, end, now, ignoredOfferId]);
}
