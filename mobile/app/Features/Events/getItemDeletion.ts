import type { Deletion } from '@Components/Editor/useConfirmDeletion';
import { BOOKING_TEXT } from '@Constants/Text/bookingLinks';
import { SCHEDULE_TEXT as TEXT } from '@Constants/Text/schedule';
import type { Booking, RecordSet, ScheduleItem } from '@daylark/core';

import { getChangeEffects } from './getChangeEffects';

export type DeletedItem = Pick<ScheduleItem, 'id' | 'title' | 'block' | 'event'>;

/** Dismissing a block also deletes its event. */
export function getItemDeletion(
  { id, title, block, event }: DeletedItem,
  booking: Booking | undefined,
): Deletion {
  function formatText(records: RecordSet): string {
    const effects = event && getChangeEffects(records, event);
    return [
      block ? TEXT.deleteBlockText(title) : TEXT.deleteEventText(title),
      event?.isRecurring && TEXT.recurring.deletion,
      effects?.notifiesAttendees && TEXT.attendees.deletion,
      effects?.unchangedText,
      booking && BOOKING_TEXT.formatDeletionEffect(booking.guestName),
    ]
      .filter(Boolean)
      .join(' ');
  }
  return block
    ? {
        edit: { type: 'updateBlock', id: block.id, fields: { status: 'dismissed' } },
        title: TEXT.deleteBlockTitle,
        text: formatText,
        deletedText: TEXT.blockDeleted,
      }
    : {
        edit: { type: 'deleteEvent', id, fields: {} },
        title: TEXT.deleteEventTitle,
        text: formatText,
        deletedText: TEXT.eventDeleted,
      };
}
