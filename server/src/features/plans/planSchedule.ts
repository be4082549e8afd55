import {
  addDays,
  getPlanDraftTime,
  getWorkDate,
  getWorkDayInterval,
  type LocalDate,
  toInstant,
  type User,
} from '@daylark/core';
import { eq } from 'drizzle-orm';

import type { ChangeListener } from '../../db/changeListener.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { draftPlan } from './draftPlan.ts';
import { expireDrafts } from './expireDrafts.ts';
import { planSchedules } from './tables.ts';

/** The first date from `today` whose draft time is still to come. */
function getNextDraftDate(user: User, today: LocalDate, now: number): LocalDate {
  let date = today;
  while (getPlanDraftTime(date, user) <= now) date = addDays(date, 1);
  return date;
}

/** Expires past drafts, drafts the plan that is due, and sets the next run. Safe to run twice. */
export async function runPlanSchedule(tx: UserTransaction): Promise<void> {
  const { db, user, now } = tx;
  const isOwnSchedule = eq(planSchedules.userId, user.id);
  const [schedule] = await db.select().from(planSchedules).where(isOwnSchedule);
  if (!schedule) return;

  await expireDrafts(tx);

  const today = getWorkDate(now, user);
  const nextDate = getNextDraftDate(user, today, now);
  const draftedDate = nextDate > today ? addDays(nextDate, -1) : schedule.draftedDate;
  if (draftedDate && draftedDate !== schedule.draftedDate) {
    await draftPlan(tx, draftedDate, { isScheduled: true });
  }

  const nextRunTime = Math.min(
    getPlanDraftTime(nextDate, user),
    getWorkDayInterval(today, user).end,
  );
  await db
    .update(planSchedules)
    .set({ draftedDate, updatedAt: toInstant(now), nextRunAt: toInstant(nextRunTime) })
    .where(isOwnSchedule);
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
