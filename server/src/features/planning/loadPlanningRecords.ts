import {
  getDateRangeInterval,
  getPlanRange,
  getWeekStart,
  getWorkDay,
  type LocalDate,
} from '@daylark/core';
import { eq, sql } from 'drizzle-orm';

import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { loadUnavailableTime } from '../edits/loadUnavailableTime.ts';
import { RecordLoader } from '../edits/recordLoader.ts';
import { goals, tasks } from '../life/tables.ts';
import { blocks, dailyPlans } from './tables.ts';

/** Sunday's working hours may end on the following Monday. */
const WEEK_SPAN_DAY_COUNT = 8;

/** Loads in one statement the records that `draftPlanForDate` usually reads for `date`. */
export async function loadPlanningRecords(
  tx: UserTransaction,
  date: LocalDate,
): Promise<RecordLoader> {
  const { timeZone } = tx.user;
  const loader = new RecordLoader(tx);
  const week = getDateRangeInterval(getWeekStart(date), WEEK_SPAN_DAY_COUNT, timeZone);
  const isInPlan = sql`${blocks.planId} = (
    select id from ${dailyPlans} where user_id = ${tx.user.id} and date = ${date})`;
  await Promise.all([
    loader.loadRecords('dailyPlan', eq(dailyPlans.date, date)),
    loader.loadRange('block', week),
    loader.loadRecords('block', isInPlan),
    loader.loadRecords('task', eq(tasks.status, 'todo')),
    loader.loadRecords('goal', eq(goals.status, 'active')),
    loadUnavailableTime(loader, getPlanRange(getWorkDay(date, tx.user))),
  ]);
  return loader;
}
