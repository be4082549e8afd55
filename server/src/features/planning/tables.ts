import { BLOCK_STATUSES, PLAN_STATUSES } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columnTypes.ts';
import { createSyncColumns, createSyncIndex, createUserIdColumn } from '../../db/userColumns.ts';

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

/** When each user's plans next need the scheduled job, so that finding due users is one index scan. */
export const planSchedules = pgTable(
  'plan_schedules',
  {
    userId: createUserIdColumn().primaryKey(),
    /** The date whose plan the job drafted last. */
    draftedDate: date(),
    updatedAt: instant().notNull(),
    nextRunAt: instant().notNull(),
  },
  (table) => [index().on(table.nextRunAt), index().on(table.updatedAt)],
);
