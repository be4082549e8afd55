import { Banner } from '@Components/Banner';
import { Sheet } from '@Components/Sheet';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { formatTimeRange, type SlotOffer, toInstant } from '@daylark/core';
import { formatConflicts, formatRecipients } from '@Features/Offers/formatOffer';
import { MeetingFields } from '@Features/Offers/MeetingFields';
import { useOverlappingOffers } from '@Features/Offers/useOverlappingOffers';
import { InstantFields } from '@Features/Planning/InstantFields';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { createSlot } from '@Utils/createSlot';
import type { ReactElement } from 'react';

import type { Acceptance } from '../hooks/useAcceptance';
import { AcceptFooter } from './AcceptFooter';
import { RecipientTime } from './RecipientTime';

const TEXT = OFFERS_TEXT.accept;

type SuggestedTimeSheetProps = { offer: SlotOffer; acceptance: Acceptance };
type SuggestedTimeFormProps = SuggestedTimeSheetProps & { slot: NonNullable<Acceptance['slot']> };

function SuggestedTimeForm({ offer, acceptance, slot }: SuggestedTimeFormProps): ReactElement {
  const user = useUser();
  const today = useToday();
  const otherRecipients = formatRecipients(useOverlappingOffers(slot, offer.id));
  const conflict = formatConflicts(slot.conflicts);
  const isFree = slot.status === 'free';

  return (
    <>
      <InstantFields
        dateLabel={OFFERS_TEXT.suggestion.day}
        timeLabel={OFFERS_TEXT.suggestion.start}
        value={toInstant(slot.start)}
        minDate={today}
        onChange={(start) =>
          acceptance.selectSlot(createSlot(Date.parse(start), offer.durationMin))
        }
      />
      {isFree ? (
        <Banner tone="success" text={OFFERS_TEXT.suggestion.free(formatTimeRange(slot, user))} />
      ) : (
        <Banner tone="error" text={conflict ? TEXT.taken(conflict) : TEXT.past} />
      )}
      <RecipientTime slot={slot} timeZone={offer.recipientTimeZone} />
      {isFree && otherRecipients ? (
        <Banner
          tone="info"
          icon="account-multiple-outline"
          text={TEXT.alsoOffered(otherRecipients)}
        />
      ) : null}
      <MeetingFields details={acceptance.details} />
    </>
  );
}

/** Books the offer at a time that is not one of its slots. */
export function SuggestedTimeSheet({ offer, acceptance }: SuggestedTimeSheetProps): ReactElement {
  const { slot, isSuggestion, closeForm } = acceptance;

  return (
    <Sheet
      visible={isSuggestion && offer.status === 'open'}
      onClose={closeForm}
      title={OFFERS_TEXT.suggestion.title}
      footer={<AcceptFooter acceptance={acceptance} />}
    >
      {slot && <SuggestedTimeForm offer={offer} acceptance={acceptance} slot={slot} />}
    </Sheet>
  );
}
