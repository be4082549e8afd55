import { type Booking, getEventInterval, toInstantRange, toUpsert } from '@daylark/core';
import { and, eq } from 'drizzle-orm';

import { overlapsRange } from '../../db/overlapsRange.ts';
import type {
  ChangeListener,
  RecordTransition,
  UserTransaction,
} from '../../db/runUserTransaction.ts';
import { SYNC_ORIGINS } from '../calendars/origins.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { hasBookingEnded } from './guestBooking.ts';
import { bookings } from './tables.ts';

/** The fields of `booking` that change with its event, or undefined when none does. */
async function getBookingUpdate(
  { db, user, now }: UserTransaction,
  booking: Booking,
  { previous, record: event }: RecordTransition<'event'>,
): Promise<Partial<Booking> | undefined> {
  const isConfirmed = booking.status === 'confirmed';
  if (!event) {
    // Deleting an old event does not cancel a meeting that has taken place.
    if (!isConfirmed || hasBookingEnded(booking, now)) return undefined;
    return { status: 'cancelled', cancelledBy: 'owner' };
  }

  const interval = getEventInterval(event, user.timeZone);
  const times = toInstantRange(interval);
  if (isConfirmed) {
    return times.start === booking.start && times.end === booking.end ? undefined : times;
  }

  // Undo creates the deleted event again under its id, but another guest may have the slot by now.
  if (previous || booking.cancelledBy !== 'owner') return undefined;
  const conflictCount = await db.$count(
    bookings,
    and(
      eq(bookings.userId, user.id),
      eq(bookings.status, 'confirmed'),
      overlapsRange(bookings, interval),
    ),
  );
  return conflictCount > 0 ? undefined : { ...times, status: 'confirmed', cancelledBy: null };
}

/** Moves, cancels and restores each booking with its event, wherever the event was edited. */
export const bookedEventListener: ChangeListener<'event'> = {
  entity: 'event',
  async handleChanges(tx, transitions, origin) {
    if (origin === SYNC_ORIGINS.leftWindow || origin === SYNC_ORIGINS.disconnected) return;
    const transitionsById = new Map(transitions.map((transition) => [transition.id, transition]));
    const eventIds = [...transitionsById.keys()];
    const loader = new RecordLoader(tx);
    for (const booking of await loader.loadByColumn('booking', bookings.eventId, eventIds)) {
      const transition = transitionsById.get(booking.eventId);
      const update = transition && (await getBookingUpdate(tx, booking, transition));
      if (update) await tx.saveChanges([toUpsert('booking', { ...booking, ...update })]);
    }
  },
};
