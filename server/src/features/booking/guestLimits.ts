import { DomainError, toInstant } from '@daylark/core';
import { and, eq, gt } from 'drizzle-orm';

import type { Config } from '../../config.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { getMailboxKey } from '../../http/rateLimitKeys.ts';
import { bookings } from './tables.ts';

export const LISTINGS_PER_NETWORK = { name: 'booking-slots-ip', maxRequests: 600, windowMin: 15 };
export const REQUESTS_PER_MAILBOX = { name: 'booking-email', maxRequests: 10, windowMin: 60 };

/** A class behind one address competes for the same slots, so most of its requests are refused. */
export const REQUESTS_PER_NETWORK = { name: 'booking-ip', maxRequests: 300, windowMin: 60 };

/** Counts only successful requests, for each link. */
export const BOOKINGS_PER_NETWORK = {
  name: 'booking-link-ip',
  maxRequests: 50,
  windowMin: 24 * 60,
};

const MAX_UPCOMING_COUNT = 5;

/** Call it after the booking is saved: its error rolls the transaction back. */
export async function assertGuestWithinLimit(
  { db, user, now }: UserTransaction,
  { rateLimitMultiplier }: Config,
  { linkId, guestEmail }: { linkId: string; guestEmail: string },
): Promise<void> {
  const rows = await db
    .select({ email: bookings.guestEmail })
    .from(bookings)
    .where(
      and(
        eq(bookings.userId, user.id),
        eq(bookings.linkId, linkId),
        eq(bookings.status, 'confirmed'),
        gt(bookings.end, toInstant(now)),
      ),
    );
  const mailboxKey = getMailboxKey(guestEmail);
  const maxCount = MAX_UPCOMING_COUNT * rateLimitMultiplier;
  if (rows.filter(({ email }) => getMailboxKey(email) === mailboxKey).length > maxCount) {
    const message = `guestEmail: already has ${maxCount} upcoming bookings through this link.`;
    throw new DomainError('too_many_bookings', message, 'guestEmail');
  }
}
