import {
  CALENDAR_ACCOUNT_STATUSES,
  CALENDAR_PROVIDERS,
  type CalendarEvent,
  EVENT_SOURCES,
  EVENT_WRITE_OPERATIONS,
  EVENT_WRITE_STATUSES,
  type EventFields,
  type OverriddenEdit,
  READ_ONLY_REASONS,
} from '@daylark/core';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, instantOrDate } from '../../db/columnTypes.ts';
import { createSyncColumns, createSyncIndex, createUserIdColumn } from '../../db/userColumns.ts';

export const calendarAccounts = pgTable(
  'calendar_accounts',
  {
    ...createSyncColumns(),
    provider: text({ enum: CALENDAR_PROVIDERS }).notNull(),
    externalAccountId: text().notNull(),
    name: text().notNull().default(''),
    installationId: text(),
    status: text({ enum: CALENDAR_ACCOUNT_STATUSES }).notNull(),
    lastSyncAt: instant(),
  },
  (table) => [createSyncIndex(table), index().on(table.externalAccountId)],
);

export const calendars = pgTable(
  'calendars',
  {
    ...createSyncColumns(),
    accountId: uuid().references(() => calendarAccounts.id),
    externalId: text(),
    name: text().notNull(),
    color: text().notNull(),
    visible: boolean().notNull(),
    writable: boolean().notNull(),
    isDefaultWrite: boolean().notNull(),
    affectsAvailability: boolean().notNull(),
  },
  (table) => [createSyncIndex(table), index().on(table.accountId)],
);

export const events = pgTable(
  'events',
  {
    ...createSyncColumns(),
    calendarId: uuid()
      .notNull()
      .references(() => calendars.id),
    externalId: text(),
    title: text().notNull(),
    start: instantOrDate().notNull(),
    end: instantOrDate().notNull(),
    allDay: boolean().notNull(),
    location: text(),
    busy: boolean().notNull(),
    source: text({ enum: EVENT_SOURCES }).notNull(),
    isRecurring: boolean().notNull().default(false),
    seriesId: uuid(),
    seriesDate: date(),
    hasAttendees: boolean().notNull().default(false),
    readOnlyReason: text({ enum: READ_ONLY_REASONS }),
    writeStatus: text({ enum: EVENT_WRITE_STATUSES }).notNull().default('synced'),
    failedOperation: text({ enum: EVENT_WRITE_OPERATIONS }),
    overriddenEdit: jsonb().$type<OverriddenEdit>(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    createSyncIndex(table),
    index().on(table.userId, table.end, table.start),
    index().on(table.calendarId, table.externalId),
    index()
      .on(table.seriesId)
      .where(sql`series_id is not null`),
  ],
);

/** The changes that an external calendar has yet to receive, in `sequence` order. */
export const eventWrites = pgTable(
  'event_writes',
  {
    /** The idempotency key of a create. An event's id is not: Undo reuses it after a deletion. */
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigserial({ mode: 'number' }).notNull(),
    userId: createUserIdColumn(),
    calendarId: uuid()
      .notNull()
      .references(() => calendars.id, { onDelete: 'cascade' }),
    /** Not a foreign key, because a delete outlives its event. */
    eventId: uuid().notNull(),
    operation: text({ enum: EVENT_WRITE_OPERATIONS }).notNull(),
    /** Null for a create, and for the writes behind it until it completes. */
    externalId: text(),
    /** The event as the external calendar last had it; for a create, the event to create. */
    baseEvent: jsonb().$type<CalendarEvent>().notNull(),
    /** Empty unless `operation` is `update`. */
    changedFields: jsonb().$type<Partial<EventFields>>().notNull().default({}),
    /** Also marks the event private and removes the provider's reminders. Set for blocks. */
    isPrivate: boolean().notNull().default(false),
    attemptCount: integer().notNull().default(0),
    /** A failed write waits for the user to retry or discard it. */
    isFailed: boolean().notNull().default(false),
    /** On the database's clock. Null unless the write waits for its calendar to be reconnected. */
    suspendedAt: instant(),
  },
  (table) => [index().on(table.calendarId), index().on(table.userId, table.eventId)],
);
