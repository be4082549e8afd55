import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { Goal } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { addDays } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDayInterval, type WorkSettings } from '../time/workWeek.ts';
import { getDayInterval } from '../time/zones.ts';
import { listBookedBlocks, sumBlockMinutes } from './bookedBlocks.ts';

export type GoalProgress = {
  doneMin: number;
  /** Approved and not yet done. */
  scheduledMin: number;
  /** The part of the weekly target that is neither done nor scheduled. */
  remainingMin: number;
};

/** The epoch milliseconds from which a session of `goal` counts toward `date`. */
export function getGoalDayStart(
  goal: Pick<Goal, 'windows'>,
  date: LocalDate,
  user: WorkSettings,
): number {
  // Windows lie within a calendar day, whereas working hours may cross midnight.
  return goal.windows.length > 0
    ? getDayInterval(date, user.timeZone).start
    : getWorkDayInterval(date, user).start;
}

/** The goal's approved and completed sessions on `dayCount` days from `firstDate`. */
export function listGoalBlocks(
  records: Pick<RecordSet, 'user' | 'block'>,
  goal: Pick<Goal, 'id' | 'windows'>,
  { firstDate, dayCount }: { firstDate: LocalDate; dayCount: number },
): Block[] {
  const user = getUser(records);
  const start = getGoalDayStart(goal, firstDate, user);
  const end = getGoalDayStart(goal, addDays(firstDate, dayCount), user);
  return listBookedBlocks(records, { start, end }).filter(({ goalId }) => goalId === goal.id);
}

export function getGoalProgress(
  records: Pick<RecordSet, 'user' | 'block'>,
  goal: Pick<Goal, 'id' | 'windows' | 'weeklyTargetMin'>,
  weekStart: LocalDate,
): GoalProgress {
  const blocks = listGoalBlocks(records, goal, { firstDate: weekStart, dayCount: WEEK_DAY_COUNT });
  const doneMin = sumBlockMinutes(blocks.filter(({ status }) => status === 'completed'));
  const scheduledMin = sumBlockMinutes(blocks.filter(({ status }) => status === 'approved'));
  const remainingMin = Math.max(0, goal.weeklyTargetMin - doneMin - scheduledMin);
  return { doneMin, scheduledMin, remainingMin };
}
