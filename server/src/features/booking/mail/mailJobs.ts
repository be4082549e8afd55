import { type Booking, type BookingParty, hasBookingEnded } from '@daylark/core';
import { eq, sql } from 'drizzle-orm';

import type { ChangeListener } from '../../../db/runUserTransaction.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { createRateLimiter, RateLimitError } from '../../../http/rateLimiter.ts';
import { enqueueJob } from '../../../jobs/enqueueJob.ts';
import { findGuestBooking } from '../guestBooking.ts';
import { findRebookingUrl } from '../linkRecords.ts';
import { bookings } from '../tables.ts';
import { type BookingChange, createGuestMail, createOwnerMail, getMessageId } from './messages.ts';

export const BOOKING_MAIL_JOB = 'sendBookingMail';

const CHANGE_MAIL_LIMIT = { name: 'booking-change-mail', maxRequests: 3, windowMin: 10 };

/** `sequence` is the booking's when `change` happened. */
export type MailPayload = {
  bookingId: string;
  recipient: BookingParty;
  change: BookingChange;
  sequence: number;
};

function classifyChange(previous: Booking | null, booking: Booking): BookingChange | undefined {
  if (previous?.status !== booking.status) return booking.status;
  return previous.start === booking.start && previous.end === booking.end ? undefined : 'moved';
}

/** The guest hears of every change; the owner, only of those that the guest made. */
export const bookingMailListener: ChangeListener<'booking'> = {
  entity: 'booking',
  async handleChanges(tx, transitions) {
    for (const { id, previous, record } of transitions) {
      const change = record && classifyChange(previous, record);
      if (!change) continue;
      if (hasBookingEnded(record, tx.now) && hasBookingEnded(previous ?? record, tx.now)) continue;

      const [{ sequence } = { sequence: 0 }] = previous
        ? await tx.db
            .update(bookings)
            .set({ sequence: sql`${bookings.sequence} + 1` })
            .where(eq(bookings.id, id))
            .returning({ sequence: bookings.sequence })
        : [];
      const isGuestAction = !previous || record.cancelledBy === 'guest';
      const recipients: BookingParty[] = isGuestAction ? ['guest', 'owner'] : ['guest'];
      for (const recipient of recipients) {
        const payload: MailPayload = { bookingId: id, recipient, change, sequence };
        await tx.enqueueJob(BOOKING_MAIL_JOB, payload);
      }
    }
  },
};

/** Past a booking's limit, enqueues the job again for the end of the window and returns true. */
async function deferChangeMail(
  dependencies: Dependencies,
  payload: MailPayload,
  owner: string,
): Promise<boolean> {
  try {
    await createRateLimiter(dependencies, CHANGE_MAIL_LIMIT)(payload.bookingId);
    return false;
  } catch (error) {
    if (!(error instanceof RateLimitError)) throw error;
    const runAt = Date.now() + error.retryAfterSec * 1000;
    await enqueueJob(dependencies.database, BOOKING_MAIL_JOB, payload, { runAt, owner });
    return true;
  }
}

/** Retries can run out of order, so a job whose change has been superseded sends nothing. */
export async function sendBookingMail(
  dependencies: Dependencies,
  payload: MailPayload,
): Promise<void> {
  const { bookingId, recipient, change, sequence } = payload;
  const { config, database, mailer } = dependencies;
  const isBooking = eq(bookings.id, bookingId);
  const guestBooking = await findGuestBooking(database, isBooking);
  if (!guestBooking) return;
  const { booking } = guestBooking;
  const messageId = getMessageId(config, bookingId, sequence, recipient);

  if (recipient === 'owner') {
    if (booking.status !== change) return;
    await mailer.sendMail({ ...createOwnerMail(config, guestBooking), messageId });
    return;
  }
  if (booking.sequence !== sequence || booking.mailedSequence === sequence) return;
  if (sequence > 0 && (await deferChangeMail(dependencies, payload, booking.userId))) return;
  const reportedChange = booking.mailedSequence === null ? booking.status : change;
  const rebookingUrl =
    reportedChange === 'cancelled'
      ? await findRebookingUrl(dependencies, booking.linkId)
      : undefined;
  const mail = createGuestMail(dependencies, guestBooking, reportedChange, rebookingUrl);
  await mailer.sendMail({ ...mail, messageId });
  await database.update(bookings).set({ mailedSequence: sequence }).where(isBooking);
}
