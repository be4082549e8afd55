import { getGoalDayStart, getGoalProgress, type GoalProgress } from '../planning/goalProgress.ts';
import { filterRecords, getUser, type RecordSet } from '../records/recordSet.ts';
import type { Goal } from '../schemas/entities/life.ts';
import type { Block, BlockStatus } from '../schemas/entities/plan.ts';
import { addDays, getWeekStart } from '../time/dates.ts';
import { toInstant } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';

export type GoalWeek = GoalProgress & { weekStart: LocalDate };

const SESSION_STATUSES: readonly BlockStatus[] = ['approved', 'completed', 'missed'];

/** The progress of `weekCount` weeks against their own targets, ending with the week of `today`. */
export function listGoalWeeks(
  records: Pick<RecordSet, 'user' | 'block'>,
  goal: Goal,
  { today, weekCount }: { today: LocalDate; weekCount: number },
): GoalWeek[] {
  const targetChanges = Object.entries(goal.previousTargets).sort();
  return Array.from({ length: weekCount }, (_, index) => {
    const weekStart = addDays(getWeekStart(today), (index + 1 - weekCount) * WEEK_DAY_COUNT);
    const [, weeklyTargetMin = goal.weeklyTargetMin] =
      targetChanges.find(([changeWeekStart]) => changeWeekStart > weekStart) ?? [];
    return { ...getGoalProgress(records, { ...goal, weeklyTargetMin }, weekStart), weekStart };
  });
}

/** The goal's scheduled, done and missed sessions from the week of `today` on, in time order. */
export function listCurrentSessions(
  records: Pick<RecordSet, 'user' | 'block'>,
  goal: Goal,
  today: LocalDate,
): Block[] {
  const lowerBound = toInstant(getGoalDayStart(goal, getWeekStart(today), getUser(records)));
  return filterRecords(
    records.block,
    ({ goalId, status, start }) =>
      goalId === goal.id && start >= lowerBound && SESSION_STATUSES.includes(status),
  ).sort((first, second) => (first.start < second.start ? -1 : 1));
}
