import { OFFERS_TEXT as TEXT } from '@Constants/Text/offers';
import { compareOffers, listAwaitingOffers, type SlotOffer } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

export type OfferSection = { key: string; title: string; data: SlotOffer[] };

/** Awaiting offers, then all others, latest first. An empty section is omitted. */
export function useOfferSections(): OfferSection[] {
  const records = useRecords();
  const now = useNow();

  return useMemo(() => {
    const awaitingOffers = listAwaitingOffers(records, now);
    const awaitingIds = new Set(awaitingOffers.map(({ id }) => id));
    const earlierOffers = [...records.slotOffer.values()]
      .filter(({ id }) => !awaitingIds.has(id))
      .sort(compareOffers);
    return [
      { key: 'awaiting', title: TEXT.phase.awaiting, data: awaitingOffers },
      { key: 'earlier', title: TEXT.history.earlier, data: earlierOffers },
    ].filter(({ data }) => data.length > 0);
  }, [records, now]);
}
