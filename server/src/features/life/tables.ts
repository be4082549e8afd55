import { AREA_ICONS, DAY_WINDOWS, type Goal, GOAL_STATUSES, TASK_STATUSES } from '@daylark/core';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, instantOrDate } from '../../db/columnTypes.ts';
import { createSyncColumns, createSyncIndex } from '../../db/userColumns.ts';

// References between synced tables do not cascade: a cascade would leave no tombstone.

export const areas = pgTable(
  'areas',
  {
    ...createSyncColumns(),
    name: text().notNull(),
    color: text().notNull(),
    icon: text({ enum: AREA_ICONS }).notNull(),
    order: integer().notNull(),
  },
  (table) => [createSyncIndex(table)],
);

export const boards = pgTable(
  'boards',
  {
    ...createSyncColumns(),
    areaId: uuid()
      .notNull()
      .references(() => areas.id),
    name: text().notNull(),
    order: integer().notNull(),
  },
  (table) => [createSyncIndex(table), index().on(table.areaId)],
);

export const goals = pgTable(
  'goals',
  {
    ...createSyncColumns(),
    boardId: uuid()
      .notNull()
      .references(() => boards.id),
    title: text().notNull(),
    weeklyTargetMin: integer().notNull(),
    previousTargets: jsonb().$type<Goal['previousTargets']>().notNull().default({}),
    sessionMin: integer().notNull(),
    windows: text({ enum: DAY_WINDOWS }).array().notNull(),
    deadline: date(),
    status: text({ enum: GOAL_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [createSyncIndex(table), index().on(table.boardId)],
);

export const tasks = pgTable(
  'tasks',
  {
    ...createSyncColumns(),
    boardId: uuid()
      .notNull()
      .references(() => boards.id),
    goalId: uuid(),
    title: text().notNull(),
    notes: text(),
    due: instantOrDate(),
    hasHardDeadline: boolean().notNull().default(false),
    isSingleSession: boolean().notNull().default(false),
    recurrence: text(),
    recurrenceTimeZone: text(),
    startDate: date(),
    estimateMin: integer(),
    status: text({ enum: TASK_STATUSES }).notNull(),
    sourceImportId: uuid(),
    eventId: uuid(),
    createdAt: instant().notNull(),
    completedAt: instant(),
  },
  (table) => [createSyncIndex(table), index().on(table.boardId), index().on(table.goalId)],
);
