import { type Booking, filterRecords, type RecordSet } from '@daylark/core';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

export function findEventBooking(
  bookings: RecordSet['booking'],
  eventId: string,
): Booking | undefined {
  return filterRecords(
    bookings,
    (booking) => booking.eventId === eventId && booking.status === 'confirmed',
  )[0];
}

/** The confirmed booking that created the event with `eventId`. */
export function useEventBooking(eventId: string | null | undefined): Booking | undefined {
  const bookings = useRecordTable('booking');
  return useMemo(
    () => (eventId ? findEventBooking(bookings, eventId) : undefined),
    [bookings, eventId],
  );
}
