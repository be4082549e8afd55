import { BLOCK_STATUSES, PLAN_STATUSES } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columnTypes.ts';
import { createSyncColumns, createSyncIndex } from '../../db/userColumns.ts';

export const dailyPlans = pgTable(
  'daily_plans',
  {
    ...createSyncColumns(),
    date: date().notNull(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
    revision: integer().notNull(),
    generatedAt: instant().notNull(),
    announcedAt: instant(),
  },
  (table) => [
    createSyncIndex(table),
    uniqueIndex().on(table.userId, table.date),
    index('daily_plans_draft_date_index')
      .on(table.date)
      .where(sql`status = 'draft'`),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    ...createSyncColumns(),
    goalId: uuid(),
    taskId: uuid(),
    eventId: uuid(),
    start: instant().notNull(),
    end: instant().notNull(),
    status: text({ enum: BLOCK_STATUSES }).notNull(),
    planId: uuid(),
  },
  (table) => [
    createSyncIndex(table),
    index().on(table.userId, table.end),
    index().on(table.taskId),
    index().on(table.goalId),
    index().on(table.eventId),
    index().on(table.planId),
    index('blocks_approved_end_index')
      .on(table.end)
      .where(sql`status = 'approved'`),
  ],
);
