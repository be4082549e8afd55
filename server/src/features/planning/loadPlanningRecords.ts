import {
  addDays,
  FORECAST_DAY_COUNT,
  getDateRangeInterval,
  getWeekStart,
  type LocalDate,
  WEEK_DAY_COUNT,
} from '@daylark/core';
import { eq, ne, or, sql } from 'drizzle-orm';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { loadUnavailableTime } from '../edits/loadUnavailableTime.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { goals, tasks } from '../life/tables.ts';
import { blocks, dailyPlans } from './tables.ts';

/** From the Sunday before the date's week to the morning after the forecast's last night shift. */
const DAY_COUNT = WEEK_DAY_COUNT + FORECAST_DAY_COUNT + 1;

/** Loads in one statement the records that `draftPlanForDate` usually reads for `date`. */
export async function loadPlanningRecords(
  tx: UserTransaction,
  date: LocalDate,
): Promise<RecordLoader> {
  const { timeZone } = tx.user;
  const loader = new RecordLoader(tx);
  const range = getDateRangeInterval(addDays(getWeekStart(date), -1), DAY_COUNT, timeZone);
  const isInPlan = sql`${blocks.planId} = (
    select id from ${dailyPlans} where user_id = ${tx.user.id} and date = ${date})`;
  const isOfOpenTask = sql`${blocks.taskId} in (
    select id from ${tasks} where user_id = ${tx.user.id} and status <> 'done')`;
  await Promise.all([
    loader.loadRecords('dailyPlan', eq(dailyPlans.date, date)),
    loader.loadRecords('block', or(isInPlan, isOfOpenTask)),
    loader.loadRecords('task', ne(tasks.status, 'done')),
    loader.loadRecords('goal', eq(goals.status, 'active')),
    loadUnavailableTime(loader, range),
  ]);
  return loader;
}
