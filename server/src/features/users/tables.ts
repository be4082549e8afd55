import {
  CLOCK_FORMATS,
  DATE_ORDERS,
  DEFAULT_WORK_DAYS,
  TIERS,
  type TimeRange,
  type User,
  WEEKDAYS,
} from '@daylark/core';
import { bigint, boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columnTypes.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** The `changeVersion` at the last write of the user record itself. */
  version: bigint({ mode: 'number' }).notNull().default(0),
  /** Increases with each transaction that changes any of the user's records. */
  changeVersion: bigint({ mode: 'number' }).notNull().default(0),
  /** The random id of the current `changeVersion`; see `checkpoints`. */
  checkpointId: uuid().notNull().defaultRandom(),
  /** Upper estimates of the account's size, or null until it is first measured. */
  estimatedRecordCount: bigint({ mode: 'number' }),
  estimatedByteCount: bigint({ mode: 'number' }),
  email: text().notNull().unique(),
  name: text(),
  timeZone: text().notNull(),
  workStart: text().notNull(),
  workEnd: text().notNull(),
  workDays: text({ enum: WEEKDAYS })
    .array()
    .notNull()
    .default([...DEFAULT_WORK_DAYS]),
  dayHours: jsonb().$type<User['dayHours']>().notNull().default({}),
  breakHours: jsonb().$type<TimeRange>(),
  awayAnswers: jsonb().$type<User['awayAnswers']>().notNull().default({}),
  planTime: text().notNull(),
  tier: text({ enum: TIERS }).notNull(),
  onboarded: boolean().notNull(),
  clockFormat: text({ enum: CLOCK_FORMATS }).notNull(),
  dateOrder: text({ enum: DATE_ORDERS }),
  dailyTaskCapMin: integer(),
  planNotificationDays: text({ enum: WEEKDAYS }).array().notNull(),
  createdAt: instant().notNull(),
});
