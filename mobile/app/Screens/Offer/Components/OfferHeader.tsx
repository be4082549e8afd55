import { Button } from '@Components/Button';
import { TextField } from '@Components/Fields/TextField';
import { IconButton } from '@Components/IconButton';
import { ItemCard } from '@Components/ItemCard';
import { Sheet } from '@Components/Sheet';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { INPUT_LIMITS, type SlotOffer } from '@daylark/core';
import { useEventBooking } from '@Features/Booking/useEventBooking';
import { formatOfferCaption } from '@Features/Offers/formatOffer';
import { getOfferPhase, PHASE_APPEARANCES } from '@Features/Offers/offerPhase';
import { useNow } from '@Hooks/useNow';
import { useUser } from '@Hooks/useUser';
import { type ReactElement, useState } from 'react';

import { useOfferActions } from '../hooks/useOfferActions';

const TEXT = OFFERS_TEXT.label;

/** The offer's recipient and phase. Tapping it edits the label. */
export function OfferHeader({ offer }: { offer: SlotOffer }): ReactElement {
  const user = useUser();
  const now = useNow();
  const { setLabel } = useOfferActions(offer);
  const [draft, setDraft] = useState<string | null>(null);
  const phase = getOfferPhase(offer, now);
  const booking = useEventBooking(offer.eventId);
  const savedLabel = offer.label ?? '';
  const openEditor = (): void => setDraft(savedLabel);

  // Dismissing the sheet also saves, so typed text is never lost.
  function saveLabel(): void {
    if (draft === null || draft === savedLabel || setLabel(draft)) setDraft(null);
  }

  return (
    <>
      <ItemCard
        {...PHASE_APPEARANCES[phase]}
        title={offer.label ?? booking?.guestName ?? TEXT.add}
        subtitle={OFFERS_TEXT.phase[phase]}
        caption={formatOfferCaption(offer, now, user)}
        onPress={openEditor}
        right={
          <IconButton
            icon="pencil-outline"
            variant="plain"
            label={TEXT.edit}
            onPress={openEditor}
          />
        }
      />
      <Sheet
        visible={draft !== null}
        onClose={saveLabel}
        title={TEXT.add}
        footer={<Button label={TEXT.save} onPress={saveLabel} />}
      >
        <TextField
          autoFocus
          label={TEXT.field}
          placeholder={TEXT.placeholder}
          hint={TEXT.hint}
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={INPUT_LIMITS.personNameLength}
          value={draft ?? ''}
          onChange={setDraft}
          onSubmitEditing={saveLabel}
        />
      </Sheet>
    </>
  );
}
