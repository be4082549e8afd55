import { Button } from '@Components/Button';
import { OFFERS_TEXT } from '@Constants/Text/offers';
import { findWholeDates, formatSlotLine, type Interval, type SlotOffer } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useServices } from '@Hooks/useServices';
import { useUser } from '@Hooks/useUser';
import { showNotice } from '@Utils/showNotice';
import type { ReactElement } from 'react';

const TEXT = OFFERS_TEXT.success;

type ConfirmationButtonProps = { offer: SlotOffer; slot: Interval };

/** Shares the agreed time with the recipient. Renders nothing for a started or all-day `slot`. */
export function ConfirmationButton({ offer, slot }: ConfirmationButtonProps): ReactElement | null {
  const { share } = useServices();
  const user = useUser();
  const now = useNow();
  if (slot.start < now || findWholeDates(slot, user.timeZone)) return null;

  function shareConfirmation(): void {
    const { recipientTimeZone } = offer;
    const line = formatSlotLine(slot, { ...user, recipientTimeZone });
    share
      .shareText(TEXT.confirmation(line))
      .catch(() => showNotice({ text: TEXT.shareFailed, tone: 'error' }));
  }

  return (
    <Button
      variant="text"
      size="small"
      icon="message-check-outline"
      label={TEXT.sendConfirmation}
      onPress={shareConfirmation}
    />
  );
}
