import { MissingRecordScreen } from '@Components/Editor/MissingRecordScreen';
import { useEditedRecord } from '@Components/Editor/useEditedRecord';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { useScheduleItem } from '@Features/Events/useScheduleItem';
import type { ScreenProps } from '@Types/navigation';
import { type ReactElement, useState } from 'react';

import { AcceptSuccess } from './Components/AcceptSuccess';
import { OfferDetails } from './Components/OfferDetails';

export function OfferScreen({ route }: ScreenProps<'Offer'>): ReactElement {
  // A deep link can omit the params.
  const { offerId } = { ...route.params };
  const offer = useEditedRecord('slotOffer', offerId);
  const [createdEventId, setCreatedEventId] = useState<string | null>(null);
  // The event disappears if the server rejects the acceptance, which brings the details back.
  const createdItem = useScheduleItem(createdEventId);

  if (!offer) return <MissingRecordScreen title={OFFERS_TEXT.offer.title} />;
  if (createdItem) return <AcceptSuccess offer={offer} item={createdItem} />;
  return <OfferDetails key={offer.id} offer={offer} onFirstAcceptance={setCreatedEventId} />;
}
