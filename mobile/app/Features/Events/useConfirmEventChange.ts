import { BOOKING_TEXT } from '@Constants/Text/bookingLinks';
import { SCHEDULE_TEXT } from '@Constants/Text/schedule';
import type { CalendarEvent } from '@daylark/core';
import { findEventBooking } from '@Features/Booking/useEventBooking';
import { useClient } from '@Hooks/useClient';
import { useConfirm } from '@Hooks/useConfirm';

type ConfirmEventChange = (
  event: CalendarEvent,
  change: { isMoved: boolean; changeText?: string },
) => Promise<boolean>;

const TEXT = SCHEDULE_TEXT.attendees;

/** Asks before a change that notifies attendees or a booking's guest; otherwise resolves to true. */
export function useConfirmEventChange(): ConfirmEventChange {
  const confirm = useConfirm();
  const { store } = useClient();
  return async ({ id, hasAttendees, isRecurring, title }, { isMoved, changeText }) => {
    const booking = findEventBooking(store.getState().replica.records.booking, id);
    if (booking && isMoved) {
      const effectText = BOOKING_TEXT.formatMoveEffect(booking.guestName);
      return confirm({
        title: BOOKING_TEXT.moveTitle,
        text: [changeText, effectText].filter(Boolean).join(' '),
        confirmLabel: BOOKING_TEXT.confirmMove,
      });
    }
    if (!hasAttendees) return true;
    const sentences = [
      changeText,
      TEXT.changeText(title),
      isRecurring && SCHEDULE_TEXT.recurring.change,
    ];
    return confirm({
      title: TEXT.changeTitle,
      text: sentences.filter(Boolean).join(' '),
      confirmLabel: TEXT.confirmChange,
    });
  };
}
