import { requiredIdSchema, type User } from '@daylark/core';
import { eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { users } from '../users/tables.ts';
import { bookings } from './tables.ts';

/** A booking with its server-only columns, and the user whom it books. */
export type GuestBooking = { booking: typeof bookings.$inferSelect; owner: User };

export async function findGuestBooking(
  db: Queryable,
  condition: SQL,
): Promise<GuestBooking | undefined> {
  const [row] = await db
    .select({ booking: bookings, owner: users })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(condition);
  return row;
}

export async function findBookingByToken(
  db: Queryable,
  token: unknown,
): Promise<GuestBooking | undefined> {
  if (!requiredIdSchema.isValidSync(token, { strict: true })) return undefined;
  return findGuestBooking(db, eq(bookings.guestToken, token));
}

/** The path of the guest's confirmation page. Whoever knows it can cancel the booking. */
export function getGuestPath({ guestToken }: { guestToken: string }): string {
  return `/bookings/${guestToken}`;
}
