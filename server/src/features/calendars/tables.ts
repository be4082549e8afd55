import {
  CALENDAR_ACCOUNT_STATUSES,
  CALENDAR_PROVIDERS,
  EVENT_SOURCES,
  EVENT_WRITE_OPERATIONS,
  EVENT_WRITE_STATUSES,
  READ_ONLY_REASONS,
} from '@daylark/core';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, instantOrDate } from '../../db/columnTypes.ts';
import { createSyncColumns, createSyncIndex } from '../../db/userColumns.ts';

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
  (table) => [createSyncIndex(table)],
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
    hasAttendees: boolean().notNull().default(false),
    readOnlyReason: text({ enum: READ_ONLY_REASONS }),
    writeStatus: text({ enum: EVENT_WRITE_STATUSES }).notNull().default('synced'),
    failedOperation: text({ enum: EVENT_WRITE_OPERATIONS }),
    updatedAt: instant().notNull(),
  },
  (table) => [
    createSyncIndex(table),
    index().on(table.userId, table.end, table.start),
    index().on(table.calendarId, table.externalId),
  ],
);
