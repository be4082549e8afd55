import { randomUUID } from 'node:crypto';

import {
  type BookingRequest,
  DomainError,
  EditContext,
  insertBooking,
  type Instant,
} from '@daylark/core';
import { and, eq, isNull } from 'drizzle-orm';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { hashText } from '../../secrets.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { loadSlotRecords } from './linkRecords.ts';
import { bookings } from './tables.ts';

export type BookedSlot = { start: Instant; end: Instant; guestToken: string };

/**
 * Recomputes the link's slots under the owner's lock and books `request.start`. A repetition of a
 * request, with the same `requestKey` or with none both times, returns the first one's booking.
 */
export async function bookSlot(
  tx: UserTransaction,
  linkId: string,
  request: BookingRequest,
  requestKey?: string,
): Promise<BookedSlot> {
  const requestKeyHash = requestKey ? hashText(requestKey) : null;
  const [existingBooking] = await tx.db
    .select({ start: bookings.start, end: bookings.end, guestToken: bookings.guestToken })
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, tx.user.id),
        eq(bookings.linkId, linkId),
        eq(bookings.status, 'confirmed'),
        eq(bookings.start, request.start),
        eq(bookings.guestName, request.guestName),
        eq(bookings.guestEmail, request.guestEmail),
        requestKeyHash
          ? eq(bookings.requestKeyHash, requestKeyHash)
          : isNull(bookings.requestKeyHash),
      ),
    );
  if (existingBooking) return existingBooking;

  const loader = new RecordLoader(tx);
  const [link] = await loader.loadByIds('bookingLink', [linkId]);
  if (!link) throw new DomainError('not_found', 'slug: the bookingLink was deleted.');
  await loader.loadByIds('slotOffer', [link.offerId]);
  await loadSlotRecords(loader, link);

  const id = randomUUID();
  const guestToken = randomUUID();
  const context = new EditContext(loader.records, tx.now);
  insertBooking(context, { id, eventId: randomUUID(), link }, request);
  await tx.saveChanges(context.listChanges());
  await tx.db.update(bookings).set({ guestToken, requestKeyHash }).where(eq(bookings.id, id));
  const { start, end } = context.getRecord('booking', id);
  return { start, end, guestToken };
}
