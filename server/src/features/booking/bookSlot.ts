import { randomUUID } from 'node:crypto';

import {
  type Booking,
  type BookingRequest,
  DomainError,
  EditContext,
  insertBooking,
} from '@daylark/core';
import { and, eq, isNull } from 'drizzle-orm';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { hashText } from '../../secrets.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { loadSlotRecords } from './linkRecords.ts';
import { assertBookingNotSuspended } from './staleCalendars.ts';
import { bookings } from './tables.ts';

export type BookedSlot = Pick<Booking, 'start' | 'end' | 'status'> & { guestToken: string };

/**
 * Recomputes the link's slots under the owner's lock and books `request.start`. A guest who repeats
 * `requestKey` gets the first booking, even if it was moved or cancelled since. Without a key, only
 * an identical confirmed booking counts as the first.
 */
export async function bookSlot(
  tx: UserTransaction,
  linkId: string,
  request: BookingRequest,
  requestKey?: string,
): Promise<BookedSlot> {
  const requestKeyHash = requestKey ? hashText(requestKey) : null;
  const isRepetition = requestKeyHash
    ? eq(bookings.requestKeyHash, requestKeyHash)
    : and(
        isNull(bookings.requestKeyHash),
        eq(bookings.status, 'confirmed'),
        eq(bookings.start, request.start),
        eq(bookings.guestName, request.guestName),
      );
  const [existingBooking] = await tx.db
    .select({
      start: bookings.start,
      end: bookings.end,
      status: bookings.status,
      guestToken: bookings.guestToken,
    })
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, tx.user.id),
        eq(bookings.linkId, linkId),
        eq(bookings.guestEmail, request.guestEmail),
        isRepetition,
      ),
    );
  if (existingBooking) return existingBooking;

  const loader = new RecordLoader(tx);
  const [link] = await loader.loadByIds('bookingLink', [linkId]);
  if (!link) throw new DomainError('not_found', 'slug: the bookingLink was deleted.');
  await assertBookingNotSuspended(tx);
  await loader.loadByIds('slotOffer', [link.offerId]);
  await loadSlotRecords(loader, link);

  const id = randomUUID();
  const guestToken = randomUUID();
  const context = new EditContext(loader.records, tx.now);
  insertBooking(context, { id, eventId: randomUUID(), link }, request);
  await tx.saveChanges(context.listChanges());
  await tx.db.update(bookings).set({ guestToken, requestKeyHash }).where(eq(bookings.id, id));
  const { start, end, status } = context.getRecord('booking', id);
  return { start, end, status, guestToken };
}
