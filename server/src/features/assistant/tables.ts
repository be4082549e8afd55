import { ASSISTANT_DRAFT_STATUSES } from '@daylark/core';
import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columnTypes.ts';
import { createUserIdColumn } from '../../db/userColumns.ts';
import type { Interpretation } from '../../language/interpretation.ts';
import type { Resolution } from './resolvers/resolution.ts';

export const assistantDrafts = pgTable(
  'assistant_drafts',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    transcript: text().notNull(),
    replies: text().array().notNull(),
    status: text({ enum: ASSISTANT_DRAFT_STATUSES }).notNull(),
    interpretation: json().$type<Interpretation>().notNull(),
    resolution: json().$type<Resolution>().notNull(),
    /** The time against which "at 1" and similar words were read. */
    resolvedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.createdAt)],
);

export type DraftRow = typeof assistantDrafts.$inferSelect;
