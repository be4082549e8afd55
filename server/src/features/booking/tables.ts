import { BOOKING_PARTIES, BOOKING_STATUSES, CLOCK_FORMATS, type WeeklyHours } from '@daylark/core';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columnTypes.ts';
import { excludeFromExport } from '../../db/excludeFromExport.ts';
import { createSyncColumns, createSyncIndex, createUserIdColumn } from '../../db/userColumns.ts';
import { calendarAccounts } from '../calendars/tables.ts';

export const bookingLinks = pgTable(
  'booking_links',
  {
    ...createSyncColumns(),
    slug: text().notNull().unique(),
    title: text().notNull(),
    durationMin: integer().notNull(),
    windowDays: integer().notNull(),
    bufferMin: integer().notNull(),
    minNoticeMin: integer().notNull(),
    maxBookingsPerDay: integer(),
    hours: jsonb().$type<WeeklyHours>().notNull(),
    /** Not a foreign key: a change listener reassigns it after the calendar is deleted. */
    calendarId: uuid().notNull(),
    active: boolean().notNull(),
    /** Not a foreign key: a single-use link is created before its offer. */
    offerId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [createSyncIndex(table)],
);

export const bookings = pgTable(
  'bookings',
  {
    ...createSyncColumns(),
    linkId: uuid().notNull(),
    title: text().notNull(),
    guestName: text().notNull(),
    guestEmail: text().notNull(),
    guestTimeZone: text().notNull(),
    guestClockFormat: text({ enum: CLOCK_FORMATS }).notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull(),
    cancelledBy: text({ enum: BOOKING_PARTIES }),
    eventId: uuid().notNull(),
    createdAt: instant().notNull(),
    /** The secret in the guest's URL. It is not hashed, because every later e-mail repeats it. */
    guestToken: uuid().notNull().defaultRandom().unique('bookings_guest_token_unique'),
    /** The hash of the request's `Idempotency-Key`, if it had one. */
    requestKeyHash: text(),
    /** The iCalendar SEQUENCE: the number of changes since the booking was made. */
    sequence: integer().notNull().default(0),
    /** The `sequence` that the guest's last e-mail described; null before the first. */
    mailedSequence: integer(),
  },
  (table) => [
    createSyncIndex(table),
    index().on(table.userId, table.end),
    index().on(table.eventId),
  ],
);
excludeFromExport(bookings.guestToken, bookings.requestKeyHash);

/** The last mail about an account's stale calendars, so that each is sent once. */
export const staleCalendarNotices = pgTable(
  'stale_calendar_notices',
  {
    accountId: uuid()
      .primaryKey()
      .references(() => calendarAccounts.id, { onDelete: 'cascade' }),
    userId: createUserIdColumn(),
    /** The account's `lastSyncAt` when the mail was sent. */
    lastSyncAt: instant(),
    /** Whether the mail said that the links had stopped taking bookings. */
    isSuspended: boolean().notNull(),
  },
  (table) => [index().on(table.userId)],
);
