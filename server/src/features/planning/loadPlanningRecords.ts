import {
  addDays,
  countDaysBetween,
  FORECAST_DAY_COUNT,
  getDateRangeInterval,
  getWeekStart,
  type LocalDate,
  type Task,
  WEEK_DAY_COUNT,
} from '@daylark/core';
import { eq, ne, or, sql } from 'drizzle-orm';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { events } from '../calendars/tables.ts';
import { loadUnavailableTime } from '../edits/loadUnavailableTime.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { goals, tasks } from '../life/tables.ts';
import { blocks, dailyPlans } from './tables.ts';

/** A due instant's UTC date can precede its work date, whose hours can end on the next date. */
const MARGIN_DAY_COUNT = 2;

/** The days from `date` that the draft reads: a week, or up to the last due date in the forecast. */
function countPlanningDays(openTasks: readonly Task[], date: LocalDate): number {
  if (openTasks.some(({ recurrence }) => recurrence)) return FORECAST_DAY_COUNT;
  const endDate = addDays(date, FORECAST_DAY_COUNT + MARGIN_DAY_COUNT);
  let lastDue = addDays(date, WEEK_DAY_COUNT - 1);
  for (const { due } of openTasks) if (due && due > lastDue && due < endDate) lastDue = due;
  return countDaysBetween(date, lastDue.slice(0, date.length)) + 1;
}

/** Loads in two statements the records that `draftPlanForDate` usually reads for `date`. */
export async function loadPlanningRecords(
  tx: UserTransaction,
  date: LocalDate,
): Promise<RecordLoader> {
  const { timeZone } = tx.user;
  const loader = new RecordLoader(tx);
  // A goal's sessions count from the Sunday before the date's week.
  const goalRange = getDateRangeInterval(
    addDays(getWeekStart(date), -1),
    WEEK_DAY_COUNT + 1,
    timeZone,
  );
  const isInPlan = sql`${blocks.planId} = (
    select id from ${dailyPlans} where user_id = ${tx.user.id} and date = ${date})`;
  const isOfOpenTask = sql`${blocks.taskId} in (
    select id from ${tasks} where user_id = ${tx.user.id} and status <> 'done')`;
  // An all-day event is busy if the user is away, and a block's event if the block is approved.
  const canBeBusy = sql`(${events.busy} or ${events.allDay} or ${events.id} in (
    select event_id from ${blocks} where user_id = ${tx.user.id} and status = 'approved'))`;
  const [openTasks] = await Promise.all([
    loader.loadRecords('task', ne(tasks.status, 'done')),
    loader.loadRecords('dailyPlan', eq(dailyPlans.date, date)),
    loader.loadRecords('block', or(isInPlan, isOfOpenTask)),
    loader.loadRecords('goal', eq(goals.status, 'active')),
    loader.loadRange('block', goalRange),
  ]);
  const dayCount = countPlanningDays(openTasks, date) + MARGIN_DAY_COUNT;
  await loadUnavailableTime(loader, getDateRangeInterval(date, dayCount, timeZone), {
    eventCondition: canBeBusy,
  });
  return loader;
}
