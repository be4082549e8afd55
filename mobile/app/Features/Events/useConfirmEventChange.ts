import { BOOKING_TEXT } from '@Constants/Text/bookingLinks';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import type { CalendarEvent } from '@daylark/core';
import { findEventBooking } from '@Features/Booking/useEventBooking';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';

import { getChangeEffects } from './getChangeEffects';

type ConfirmEventChange = (
  event: CalendarEvent,
  change: { isMoved: boolean; changeText?: string },
) => Promise<boolean>;

const TEXT = SCHEDULE_TEXT.attendees;

/** Asks before a change that notifies someone or leaves a copy behind; otherwise resolves to true. */
export function useConfirmEventChange(): ConfirmEventChange {
  const confirm = useConfirm();
  const { store } = useClient();
  return async (event, { isMoved, changeText }) => {
    const { records } = store.getState().replica;
    const { notifiesAttendees, unchangedText } = getChangeEffects(records, event);
    const booking = findEventBooking(records.booking, event.id);
    if (booking && isMoved) {
      const effectText = BOOKING_TEXT.formatMoveEffect(booking.guestName);
      return confirm({
        title: BOOKING_TEXT.moveTitle,
        text: [changeText, effectText, unchangedText].filter(Boolean).join(' '),
        confirmLabel: BOOKING_TEXT.confirmMove,
      });
    }
    if (!notifiesAttendees && !unchangedText) return true;
    const sentences = [
      changeText,
      notifiesAttendees && TEXT.changeText(event.title),
      event.isRecurring && SCHEDULE_TEXT.recurring.change,
      unchangedText,
    ];
    const { changeTitle, confirmChange } = notifiesAttendees ? TEXT : SCHEDULE_TEXT.copies;
    return confirm({
      title: changeTitle,
      text: sentences.filter(Boolean).join(' '),
      confirmLabel: confirmChange,
    });
  };
}
