import { isLinkAccepting, type SlotOffer } from '@daylark/core';
import { findOfferLink } from '@Features/Sharing/offerChanges';
import { useRecords } from '@Hooks/useRecords';

/** Whether the message of `offer` contains a link that accepts bookings. */
export function useHasLiveLink(offer: SlotOffer | undefined): boolean {
  const records = useRecords();
  const link = findOfferLink(records.bookingLink, offer?.id);
  if (!offer || !link?.slug) return false;
  return offer.message.includes(link.slug) && isLinkAccepting(records, link);
}
