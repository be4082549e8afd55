import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { excludeFromExport } from '../../db/excludeFromExport.ts';
import { createUserIdColumn } from '../../db/userColumns.ts';
import { calendars } from '../calendars/tables.ts';

/** The pages of a calendar's unfinished upload. The first page of the next upload replaces them. */
export const deviceUploadPages = pgTable(
  'device_upload_pages',
  {
    userId: createUserIdColumn(),
    calendarId: uuid()
      .notNull()
      .references(() => calendars.id, { onDelete: 'cascade' }),
    uploadId: uuid().notNull(),
    pageIndex: integer().notNull(),
    /** A JSON array of `DeviceEvent`. */
    eventsJson: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.calendarId, table.pageIndex] })],
);
excludeFromExport(deviceUploadPages.eventsJson);
