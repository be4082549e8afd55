import { getWorkPeriod } from '../time/hours.ts';
import { subtractIntervals } from '../time/intervals.ts';
import type { DayWindow, Interval, LocalDate, TimeRange } from '../time/types.ts';
import { DayLayout } from './dayLayout.ts';
import { type Due, groupByDueTime } from './dueDates.ts';
import { findDayIntervals } from './planDay.ts';

export type PlanTask = { id: string; estimateMin?: number | null; due?: Due | null };

export type PlanGoal = {
  id: string;
  sessionMin: number;
  /** An empty list means the working hours. */
  windows: readonly DayWindow[];
  /** How far the goal is short of this week's target. */
  remainingMin: number;
};

/** Exactly one of the ids is set. */
export type PlanItem = { taskId?: string; goalId?: string };

export type PlannedBlock = PlanItem & Interval;

/**
 * - `noEstimate`: the task has no estimate.
 * - `noFreeTime`: no arrangement of the day has room for the item.
 * - `taskCap`: the task would exceed the user's daily cap.
 * - `notDrafted`: the stored draft lacks the item, but a regenerated one would include it.
 * - `dismissed`: a block of the item was dismissed in this plan.
 */
export type UnplannedCause = 'noEstimate' | 'noFreeTime' | 'taskCap' | 'notDrafted' | 'dismissed';

export type UnplannedItem = PlanItem & { cause: UnplannedCause };

export type PlanDraft = { blocks: PlannedBlock[]; unplannedItems: UnplannedItem[] };

export type DailyPlanOptions = {
  now: number;
  timeZone: string;
  workHours: TimeRange;
  breakHours?: TimeRange | null;
  busyIntervals: readonly Interval[];
  /** Oldest first. */
  tasks: readonly PlanTask[];
  goals: readonly PlanGoal[];
  /** The date on which the working period starts; defaults to today. */
  date?: LocalDate;
  /** The most minutes of tasks to plan; defaults to no cap. */
  taskCapMin?: number;
  /** The tasks that are omitted rather than planned past their due time. */
  hardDeadlineTaskIds?: ReadonlySet<string>;
};

/** Returns `intervals` itself when nothing is cut, because `DayLayout` caches by identity. */
function clipIntervals(intervals: Interval[], endTime: number): Interval[] {
  return intervals.some(({ end }) => end > endTime)
    ? subtractIntervals(intervals, [{ start: endTime, end: Infinity }])
    : intervals;
}

/**
 * Plans tasks by due time, then one session for each goal, furthest behind first. `blocks` are in
 * time order, and `unplannedItems` lists every other item in priority order.
 */
export function draftDailyPlan(options: DailyPlanOptions): PlanDraft {
  const { timeZone, tasks, goals } = options;
  const context = { ...options, date: options.date ?? getWorkPeriod(options).date };
  const workIntervals = findDayIntervals(context);
  const layout = new DayLayout<PlanItem>();
  const unplannedItems: UnplannedItem[] = [];

  let remainingCapMin = options.taskCapMin ?? Infinity;
  for (const { dueTime, tasks: dueTasks } of groupByDueTime(tasks, timeZone)) {
    for (const { id: taskId, estimateMin } of dueTasks) {
      if (!estimateMin || estimateMin > remainingCapMin) {
        unplannedItems.push({ taskId, cause: estimateMin ? 'taskCap' : 'noEstimate' });
        continue;
      }
      const openIntervals = options.hardDeadlineTaskIds?.has(taskId)
        ? clipIntervals(workIntervals, dueTime)
        : workIntervals;
      const request = { durationMin: estimateMin, openIntervals, dueTime };
      if (layout.addItem({ taskId }, request)) remainingCapMin -= estimateMin;
      else unplannedItems.push({ taskId, cause: 'noFreeTime' });
    }
  }

  const goalsBehind = goals
    .filter(({ remainingMin }) => remainingMin > 0)
    .sort((first, second) => second.remainingMin - first.remainingMin);
  for (const { id: goalId, sessionMin, windows } of goalsBehind) {
    const openIntervals = windows.length > 0 ? findDayIntervals(context, windows) : workIntervals;
    const request = { durationMin: sessionMin, openIntervals, dueTime: Infinity };
    if (!layout.addItem({ goalId }, request)) unplannedItems.push({ goalId, cause: 'noFreeTime' });
  }

  return { blocks: layout.listBlocks(), unplannedItems };
}
