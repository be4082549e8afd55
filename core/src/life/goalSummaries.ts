import { compareByCreation } from '../planning/dueDates.ts';
import { getGoalProgress, type GoalProgress } from '../planning/goalProgress.ts';
import type { RecordSet } from '../records/recordSet.ts';
import type { Goal } from '../schemas/entities/life.ts';
import { getWeekStart } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';

/** In display order. */
const GOAL_STATES = ['needsTime', 'covered', 'pastDeadline', 'paused', 'done'] as const;
export type GoalState = (typeof GOAL_STATES)[number];

/** A goal with its progress in the current week. */
export type GoalSummary = GoalProgress & { goal: Goal; state: GoalState };

export type WeeklyProgress = GoalProgress & { targetMin: number };

function getGoalState(goal: Goal, remainingMin: number, today: LocalDate): GoalState {
  if (goal.status !== 'active') return goal.status;
  if (goal.deadline !== null && goal.deadline < today) return 'pastDeadline';
  return remainingMin > 0 ? 'needsTime' : 'covered';
}

export function getGoalSummary(
  records: Pick<RecordSet, 'user' | 'block'>,
  goal: Goal,
  today: LocalDate,
): GoalSummary {
  const progress = getGoalProgress(records, goal, getWeekStart(today));
  return { ...progress, goal, state: getGoalState(goal, progress.remainingMin, today) };
}

/** Sorted by state, then furthest behind first, then by title. */
export function listGoalSummaries(
  records: Pick<RecordSet, 'user' | 'block' | 'goal'>,
  today: LocalDate,
): GoalSummary[] {
  return [...records.goal.values()]
    .map((goal) => getGoalSummary(records, goal, today))
    .sort(
      (first, second) =>
        GOAL_STATES.indexOf(first.state) - GOAL_STATES.indexOf(second.state) ||
        second.remainingMin - first.remainingMin ||
        first.goal.title.localeCompare(second.goal.title) ||
        compareByCreation(first.goal, second.goal),
    );
}

/**
 * Sums the goals that have a target this week: not paused, done or past their deadline. Each counts
 * up to its own target, so one goal's surplus does not cover another.
 */
export function sumWeeklyProgress(summaries: readonly GoalSummary[]): WeeklyProgress {
  const total = { doneMin: 0, scheduledMin: 0, remainingMin: 0, targetMin: 0 };
  for (const { state, goal, doneMin, scheduledMin, remainingMin } of summaries) {
    if (state !== 'needsTime' && state !== 'covered') continue;
    const countedDoneMin = Math.min(doneMin, goal.weeklyTargetMin);
    total.doneMin += countedDoneMin;
    total.scheduledMin += Math.min(scheduledMin, goal.weeklyTargetMin - countedDoneMin);
    total.remainingMin += remainingMin;
    total.targetMin += goal.weeklyTargetMin;
  }
  return total;
}
