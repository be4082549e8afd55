import { BUFFER_MIN, SLOT_STEP_MS } from '../availability/openSlots.ts';
import { getWorkPeriod } from '../time/hours.ts';
import { getDurationMin, subtractIntervals, sumMinutes } from '../time/intervals.ts';
import type { DayWindow, Interval, LocalDate, TimeRange } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { type Due, groupByDueTime } from './dueDates.ts';
import { findDayIntervals } from './planDay.ts';
import { type PlanItem, SessionLayout, type SessionTask } from './sessionLayout.ts';
import { MAX_SESSION_MIN } from './taskProgress.ts';

/** A buffer, and the distance from its end to the next quarter hour. */
const MAX_MERGED_GAP_MS = BUFFER_MIN * MINUTE_MS + SLOT_STEP_MS;

export type PlanTask = {
  id: string;
  /** The minutes that remain. */
  estimateMin?: number | null;
  due?: Due | null;
  hasHardDeadline?: boolean;
  isSplittable?: boolean;
  /** The minutes to plan ahead of goals and whatever the load; defaults to all. */
  requiredMin?: number;
  /** The minutes to plan if the load allows, `requiredMin` included. */
  shareMin?: number;
  /** Whether the task waits for another day rather than be split to reach `shareMin`. */
  prefersWhole?: boolean;
};

export type PlanGoal = {
  id: string;
  sessionMin: number;
  /** An empty list means the working hours. */
  windows: readonly DayWindow[];
  /** How far the goal is short of this week's target. */
  remainingMin: number;
};

export type { PlanItem };

export type PlannedBlock = PlanItem & Interval;

/**
 * - `noEstimate`: the task has no estimate.
 * - `noFreeTime`: no arrangement of the day has room for the item.
 * - `taskCap`: the task would exceed the user's daily cap.
 * - `canWait`: the day has its load, and no deadline needs the task today.
 * - `notStarted`: the task's start date is later.
 * - `dayOff`: the draft of a day off holds only what is due that day.
 * - `expired`: the task's hard deadline has passed.
 * - `notDrafted`: the approved plan lacks the item, but a further draft would include it.
 * - `dismissed`: a block of the item was dismissed in this plan.
 */
export type UnplannedCause =
  | 'noEstimate'
  | 'noFreeTime'
  | 'taskCap'
  | 'canWait'
  | 'notStarted'
  | 'dayOff'
  | 'expired'
  | 'notDrafted'
  | 'dismissed';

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
  /** The minutes of tasks at which work ahead stops. */
  loadMin?: number;
  /** Kept clear unless `deadlineSessions` or an unsplittable item needs it. */
  lunch?: Interval | null;
  /** A valid layout of the work without which a deadline is missed. */
  deadlineSessions?: readonly (Interval & { taskId: string })[];
};

type DayTask = PlanTask & SessionTask;

/** Lists each field, because a spread of thousands of tasks takes longer than planning them. */
function toDayTask(task: PlanTask, dueTime: number): DayTask {
  const { id, hasHardDeadline, isSplittable, prefersWhole, requiredMin, shareMin } = task;
  const estimateMin = task.estimateMin ?? 0;
  return {
    id,
    estimateMin,
    dueTime,
    hasHardDeadline,
    isSplittable,
    prefersWhole,
    requiredMin,
    shareMin,
  };
}

/** Lays out the work of `deadlineSessions` in the most comfortable way that holds all of it. */
function layOutDeadlines(
  { deadlineSessions = [], taskCapMin = Infinity }: DailyPlanOptions,
  tasks: readonly DayTask[],
  intervals: { work: Interval[]; relaxed: Interval[] },
): SessionLayout {
  const listSessions = ({ id }: DayTask): Interval[] =>
    deadlineSessions.filter(({ taskId }) => taskId === id);
  const taskIds = new Set(deadlineSessions.map(({ taskId }) => taskId));
  const deadlineTasks = tasks.filter(({ id }) => taskIds.has(id));
  const attempts = [
    { openIntervals: intervals.relaxed, isMinimal: false },
    { openIntervals: intervals.relaxed, isMinimal: true },
    { openIntervals: intervals.work, isMinimal: true },
  ];
  for (const { openIntervals, isMinimal } of attempts) {
    const layout = new SessionLayout(taskCapMin);
    const isComplete = deadlineTasks.every((task) => {
      const leastMin = sumMinutes(listSessions(task));
      const targetMin = isMinimal ? leastMin : (task.requiredMin ?? leastMin);
      layout.addSessions({ ...task, hasHardDeadline: true }, targetMin, openIntervals);
      return layout.getPlannedMin(task) >= leastMin;
    });
    if (isComplete) return layout;
  }
  const layout = new SessionLayout(taskCapMin);
  for (const task of deadlineTasks) {
    for (const session of listSessions(task))
      layout.addSession(task, getDurationMin(session), [session]);
  }
  return layout;
}

/** Joins a task's sessions that only a buffer separates, up to `MAX_SESSION_MIN`. */
function mergeSessions(
  blocks: readonly PlannedBlock[],
  openIntervals: readonly Interval[],
): PlannedBlock[] {
  const mergedBlocks: PlannedBlock[] = [];
  for (const block of blocks) {
    const previous = mergedBlocks[mergedBlocks.length - 1];
    const isMergeable =
      previous?.taskId !== undefined &&
      previous.taskId === block.taskId &&
      block.start - previous.end < MAX_MERGED_GAP_MS &&
      sumMinutes([previous, block]) <= MAX_SESSION_MIN &&
      openIntervals.some(({ start, end }) => start <= previous.start && block.end <= end);
    if (isMergeable) previous.end += block.end - block.start;
    else mergedBlocks.push({ ...block });
  }
  return mergedBlocks;
}

/**
 * Plans required work by due time, then one session for each goal, furthest behind first, then work
 * ahead. `blocks` are in time order, and `unplannedItems` lists every other item in priority order.
 */
export function draftDailyPlan(options: DailyPlanOptions): PlanDraft {
  const { lunch, taskCapMin = Infinity, loadMin = Infinity } = options;
  const context = { ...options, date: options.date ?? getWorkPeriod(options).date };
  const subtractLunch = (intervals: Interval[]): Interval[] =>
    lunch ? subtractIntervals(intervals, [lunch]) : intervals;
  const work = findDayIntervals(context);
  const relaxed = subtractLunch(work);
  const tasks = groupByDueTime(options.tasks, options.timeZone).flatMap(
    ({ dueTime, tasks: dueTasks }) => dueTasks.map((task) => toDayTask(task, dueTime)),
  );

  const layout = layOutDeadlines(options, tasks, { work, relaxed });
  for (const task of tasks) {
    const { requiredMin = task.estimateMin } = task;
    if (requiredMin === 0) continue;
    layout.addSessions(task, requiredMin, relaxed);
    if (lunch && !task.isSplittable) layout.addSessions(task, requiredMin, work);
  }

  const unplannedGoals = options.goals
    .filter(({ remainingMin }) => remainingMin > 0)
    .sort((first, second) => second.remainingMin - first.remainingMin)
    .filter(({ id: goalId, sessionMin: durationMin, windows }) => {
      const intervals = windows.length > 0 ? findDayIntervals(context, windows) : work;
      return ![subtractLunch(intervals), intervals].some((openIntervals) =>
        layout.addItem(
          { goalId },
          { durationMin, openIntervals, dueTime: Infinity, isShort: false },
        ),
      );
    });

  const longestGapMin = Math.max(0, ...work.map(getDurationMin));
  const unplannedItems: UnplannedItem[] = [];
  for (const task of tasks) {
    const { id: taskId, estimateMin, requiredMin = estimateMin, shareMin = 0 } = task;
    const canSplit = task.isSplittable && !task.prefersWhole;
    // A first task may exceed the load, or one that is longer than any day's load would never start.
    const roomMin =
      layout.taskMin === 0 && loadMin > 0 && !canSplit ? Infinity : loadMin - layout.taskMin;
    if (shareMin > 0 && roomMin > 0) {
      layout.addSessions(
        task,
        Math.min(shareMin, layout.getPlannedMin(task) + roomMin),
        relaxed,
        canSplit,
      );
    }
    if (layout.getPlannedMin(task) > 0) continue;
    const hasGap = task.isSplittable || estimateMin <= longestGapMin;
    let cause: UnplannedCause = 'noFreeTime';
    if (estimateMin === 0) cause = 'noEstimate';
    else if (Math.min(estimateMin, Math.max(requiredMin, shareMin)) > taskCapMin - layout.taskMin)
      cause = 'taskCap';
    else if (hasGap && requiredMin === 0 && (shareMin === 0 || shareMin > roomMin))
      cause = 'canWait';
    unplannedItems.push({ taskId, cause });
  }
  for (const { id } of unplannedGoals) unplannedItems.push({ goalId: id, cause: 'noFreeTime' });

  layout.sortItems(({ taskId }) =>
    taskId ? tasks.findIndex(({ id }) => id === taskId) : tasks.length,
  );
  return { blocks: mergeSessions(layout.listBlocks(), work), unplannedItems };
}
