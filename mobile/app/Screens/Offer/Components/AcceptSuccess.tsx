import { OFFERS_TEXT } from '@Constants/Text/offers';
import type { ScheduleItem, SlotOffer } from '@daylark/core';
import { BookedScreen } from '@Features/Offers/BookedScreen';
import type { ReactElement } from 'react';

import { useOfferActions } from '../hooks/useOfferActions';
import { ConfirmationButton } from './ConfirmationButton';

type AcceptSuccessProps = { offer: SlotOffer; item: ScheduleItem };

export function AcceptSuccess({ offer, item }: AcceptSuccessProps): ReactElement {
  const { undoAcceptance } = useOfferActions(offer);
  return (
    <BookedScreen
      title={OFFERS_TEXT.offer.title}
      item={item}
      note={offer.slots.length > 1 ? OFFERS_TEXT.success.released : null}
      replyButton={<ConfirmationButton offer={offer} slot={item} />}
      onUndo={() => undoAcceptance(offer.eventId ?? item.id)}
    />
  );
}
