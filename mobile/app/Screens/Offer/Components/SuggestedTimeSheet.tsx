import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { formatTimeRange, type SlotOffer, toInstant } from '@daylark/core';
import { formatConflicts, formatRecipients } from '@Features/Offers/formatOffer';
import { useOverlappingOffers } from '@Features/Offers/useOverlappingOffers';
import { InstantFields } from '@Features/Planning/InstantFields';
import { FreshnessWarnings } from '@Features/Sharing/FreshnessWarnings';
import { useToday } from '@Hooks/useToday';
import { useUser } from '@Hooks/useUser';
import { createSlot } from '@Utils/createSlot';
import type { ReactElement } from 'react';

import type { Acceptance } from '../hooks/useAcceptance';
import { EventTitleField } from './EventTitleField';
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
      <EventTitleField acceptance={acceptance} />
      <FreshnessWarnings />
    </>
  );
}

/** Books the offer at a time that is not one of its slots. */
export function SuggestedTimeSheet({ offer, acceptance }: SuggestedTimeSheetProps): ReactElement {
  const { slot, isSuggestion, isBlocked, closeForm, submitForm } = acceptance;
  const isFree = slot?.status === 'free';

  return (
    <Sheet
      visible={isSuggestion && offer.status === 'open'}
      onClose={closeForm}
      title={OFFERS_TEXT.suggestion.title}
      footer={
        <Button
          icon="calendar-check"
          label={TEXT.confirm}
          disabled={!isFree}
          loading={isFree && isBlocked}
          onPress={submitForm}
        />
      }
    >
      {slot && <SuggestedTimeForm offer={offer} acceptance={acceptance} slot={slot} />}
    </Sheet>
  );
}
