import {
  type ErrorCode,
  type ExtractedItem,
  IMPORT_KINDS,
  IMPORT_STATUSES,
  type ImportSummary,
} from '@daylark/core';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytea, DATABASE_NOW, instant } from '../../db/columnTypes.ts';
import { excludeFromExport } from '../../db/excludeFromExport.ts';
import { createUserIdColumn } from '../../db/userColumns.ts';
import { tasks } from '../life/tables.ts';

export const importJobs = pgTable(
  'import_jobs',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    fileKey: text().notNull(),
    fileName: text().notNull(),
    kind: text({ enum: IMPORT_KINDS }).notNull(),
    status: text({ enum: IMPORT_STATUSES }).notNull(),
    pageCount: integer().notNull(),
    readPageCount: integer().notNull().default(0),
    items: json().$type<ExtractedItem[]>().notNull().default([]),
    otherItems: json().$type<ExtractedItem[]>().notNull().default([]),
    /** See `findCourseKey`. */
    courseKey: text(),
    isDateOrderAmbiguous: boolean().notNull().default(false),
    isTruncated: boolean().notNull().default(false),
    errorCode: text().$type<ErrorCode>(),
    result: json().$type<ImportSummary['result']>(),
    /** Identifies the run that may write progress and results. */
    leaseId: uuid(),
    /** On the database's clock. Once it has passed, another run may start. */
    leaseExpiresAt: instant().notNull().default(DATABASE_NOW),
    attemptCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.status, table.createdAt)],
);

export type ImportRow = typeof importJobs.$inferSelect;

export const importFiles = pgTable(
  'import_files',
  {
    importId: uuid()
      .notNull()
      .references(() => importJobs.id, { onDelete: 'cascade' }),
    fileIndex: integer().notNull(),
    userId: createUserIdColumn(),
    content: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.fileIndex] }), index().on(table.userId)],
);
excludeFromExport(importFiles.content);

/** Links a task to its item as extracted, so a later import recognizes it after any edit. */
export const importedItems = pgTable(
  'imported_items',
  {
    taskId: uuid()
      .primaryKey()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    userId: createUserIdColumn(),
    itemKey: text().notNull(),
    courseKey: text(),
  },
  (table) => [index().on(table.userId)],
);
