import { ListRow } from '@Components/ListRow';
import { BOOKING_TEXT } from '@Constants/Text/bookingLinks';
import type { Booking } from '@daylark/core';
import type { ReactElement } from 'react';

export function GuestRow({ booking }: { booking: Booking }): ReactElement {
  return (
    <ListRow
      icon="account-check-outline"
      title={BOOKING_TEXT.formatBookedBy(booking.guestName)}
      subtitle={booking.guestEmail}
    />
  );
}
