import type { Deletion } from '@Components/Editor/useConfirmDeletion';
import { BOOKING_TEXT } from '@Constants/Text/bookingLinks';
import { SCHEDULE_TEXT as TEXT } from '@Constants/Text/schedule';
import type { Booking, ScheduleItem } from '@daylark/core';

/** Dismissing a block also deletes its event. */
export function getItemDeletion(
  { id, title, block, event }: Pick<ScheduleItem, 'id' | 'title' | 'block' | 'event'>,
  booking: Booking | undefined,
): Deletion {
  const text = [
    block ? TEXT.deleteBlockText(title) : TEXT.deleteEventText(title),
    event?.isRecurring && TEXT.recurring.deletion,
    event?.hasAttendees && TEXT.attendees.deletion,
    booking && BOOKING_TEXT.formatDeletionEffect(booking.guestName),
  ]
    .filter(Boolean)
    .join(' ');
  return block
    ? {
        edit: { type: 'updateBlock', id: block.id, fields: { status: 'dismissed' } },
        title: TEXT.deleteBlockTitle,
        text,
        deletedText: TEXT.blockDeleted,
      }
    : {
        edit: { type: 'deleteEvent', id, fields: {} },
        title: TEXT.deleteEventTitle,
        text,
        deletedText: TEXT.eventDeleted,
      };
}
