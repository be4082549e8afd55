import { toInstant } from '@daylark/core';
import { and, eq, gt } from 'drizzle-orm';

import type { Mail } from '../../../adapters/smtp.ts';
import type { UserTransaction } from '../../../db/runUserTransaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { enqueueJobs } from '../../../jobs/enqueueJob.ts';
import type { GuestBooking } from '../guestBooking.ts';
import { bookings } from '../tables.ts';
import { createGuestMail, getMessageId } from './messages.ts';

/** Its payload is the rendered `Mail`, because the booking and its owner no longer exist. */
export const FINAL_CANCELLATION_JOB = 'sendFinalCancellation';

/** The retries end within a day. */
const MAX_ATTEMPTS = 12;

function createCancellationMail(
  dependencies: Dependencies,
  { booking, owner }: GuestBooking,
): Mail {
  const cancelledBooking: typeof booking =
    booking.status === 'cancelled'
      ? booking
      : { ...booking, status: 'cancelled', cancelledBy: 'owner', sequence: booking.sequence + 1 };
  return {
    ...createGuestMail(dependencies, { booking: cancelledBooking, owner }, 'cancelled'),
    messageId: getMessageId(dependencies.config, booking.id, cancelledBooking.sequence, 'guest'),
  };
}

/** For the transaction that deletes `user`: mails every guest who still expects a meeting. */
export async function enqueueFinalCancellations(
  dependencies: Dependencies,
  { db, user, now }: UserTransaction,
): Promise<void> {
  const upcomingBookings = await db
    .select()
    .from(bookings)
    .where(and(eq(bookings.userId, user.id), gt(bookings.end, toInstant(now))));
  const jobs = upcomingBookings
    .filter(
      ({ status, sequence, mailedSequence }) =>
        status === 'confirmed' || mailedSequence !== sequence,
    )
    .map((booking) => ({
      name: FINAL_CANCELLATION_JOB,
      payload: createCancellationMail(dependencies, { booking, owner: user }),
      maxAttempts: MAX_ATTEMPTS,
    }));
  await enqueueJobs(db, jobs);
}
