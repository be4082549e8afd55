import { type Booking, type BookingLink, filterRecords } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecordTable } from '@Hooks/useRecordTable';
import { useMemo } from 'react';

export type LinkSection = {
  key: 'links' | 'upcoming' | 'earlier';
  data: (BookingLink | Booking)[];
};

export function isBookingUpcoming({ status, end }: Booking, now: number): boolean {
  return status === 'confirmed' && Date.parse(end) > now;
}

/** Omits the links of offers, and empty sections except `upcoming` while there is a link. */
export function useLinkSections(): LinkSection[] {
  const linkTable = useRecordTable('bookingLink');
  const bookingTable = useRecordTable('booking');
  const now = useNow();

  return useMemo(() => {
    const links = filterRecords(linkTable, ({ offerId }) => offerId === null).sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
        first.title.localeCompare(second.title),
    );
    const bookings = [...bookingTable.values()].sort(
      (first, second) => Date.parse(first.start) - Date.parse(second.start),
    );
    const sections: LinkSection[] = [
      { key: 'links', data: links },
      { key: 'upcoming', data: bookings.filter((booking) => isBookingUpcoming(booking, now)) },
      {
        key: 'earlier',
        data: bookings.filter((booking) => !isBookingUpcoming(booking, now)).reverse(),
      },
    ];
    return sections.filter(
      ({ key, data }) => data.length > 0 || (key === 'upcoming' && links.length > 0),
    );
  }, [linkTable, bookingTable, now]);
}
