import { Banner } from '@Components/Banner';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { SLOT_MESSAGE_TEXT } from '@Constants/Text/slotMessage';
import { isLinkAccepting, type SlotOffer } from '@daylark/core';
import { findOfferLink } from '@Features/Sharing/offerChanges';
import { useRecords } from '@Hooks/useRecords';
import { useSubmitEdit } from '@Hooks/useSubmitEdit';
import type { ReactElement } from 'react';

const TEXT = SLOT_MESSAGE_TEXT.link.states;

/** What the link of an open offer does now. Renders nothing for an offer without one. */
export function OfferLinkBanner({ offer }: { offer: SlotOffer }): ReactElement | null {
  const records = useRecords();
  const submitEdit = useSubmitEdit();
  const link = findOfferLink(records.bookingLink, offer.id);
  if (!link?.slug || offer.status !== 'open') return null;
  if (!isLinkAccepting(records, link))
    return (
      <Banner tone="warning" icon="link-variant-off" text={link.active ? TEXT.noPro : TEXT.off} />
    );
  if (offer.message.includes(link.slug))
    return <Banner tone="info" icon="link-variant" text={OFFERS_TEXT.offer.liveLink} />;
  return (
    <Banner
      tone="info"
      icon="link-variant"
      text={TEXT.earlier}
      actionLabel={TEXT.turnOff}
      onAction={() =>
        submitEdit({ type: 'updateBookingLink', id: link.id, fields: { active: false } })
      }
    />
  );
}
