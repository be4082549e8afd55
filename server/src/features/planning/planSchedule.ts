import {
  addDays,
  getPlanDraftTime,
  getWorkDate,
  getWorkDayInterval,
  type LocalDate,
  toInstant,
  type User,
} from '@daylark/core';
import { sql } from 'drizzle-orm';

import type { ChangeListener, UserTransaction } from '../../db/runUserTransaction.ts';
import { draftPlan } from './draftPlan.ts';
import { expireDrafts } from './expireDrafts.ts';
import { planSchedules } from './tables.ts';

/** The first date from `today` whose draft time is still to come. */
function getNextDraftDate(user: User, today: LocalDate, now: number): LocalDate {
  let date = today;
  while (getPlanDraftTime(date, user) <= now) date = addDays(date, 1);
  return date;
}

/** Sets the next run, and returns the date whose plan is due and has not been drafted by the job. */
async function advanceSchedule({ db, user, now }: UserTransaction): Promise<LocalDate | null> {
  const today = getWorkDate(now, user);
  const nextDate = getNextDraftDate(user, today, now);
  const dueDate = nextDate > today ? addDays(nextDate, -1) : null;
  const nextRunTime = Math.min(
    getPlanDraftTime(nextDate, user),
    getWorkDayInterval(today, user).end,
  );
  // The self-join returns the value from before the update.
  const { rows } = await db.execute<{ drafted_date: LocalDate | null }>(sql`
    update ${planSchedules} schedule
    set drafted_date = coalesce(${dueDate}, previous.drafted_date),
      updated_at = ${toInstant(now)}, next_run_at = ${toInstant(nextRunTime)}
    from ${planSchedules} previous
    where schedule.user_id = ${user.id} and previous.user_id = schedule.user_id
    returning previous.drafted_date`);
  return rows.some((previous) => previous.drafted_date !== dueDate) ? dueDate : null;
}

/** Expires past drafts, drafts the plan that is due, and sets the next run. Safe to run twice. */
export async function runPlanSchedule(tx: UserTransaction): Promise<void> {
  await expireDrafts(tx);
  const dueDate = await advanceSchedule(tx);
  if (dueDate) await draftPlan(tx, dueDate, 'scheduled');
}

/** A change of zone, hours or plan time moves the schedule, so the next tick recomputes it. */
export const planScheduleListener: ChangeListener<'user'> = {
  entity: 'user',
  async handleChanges({ db, user, now }) {
    if (!user.onboarded) return;
    const times = { updatedAt: toInstant(now), nextRunAt: toInstant(now) };
    await db
      .insert(planSchedules)
      .values({ userId: user.id, ...times })
      .onConflictDoUpdate({ target: planSchedules.userId, set: times });
  },
};
