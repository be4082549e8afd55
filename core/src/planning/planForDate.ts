import { getUnavailableIntervals } from '../availability/busyIntervals.ts';
import { getUser, type RecordSet, selectByField } from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { intervalsOverlap, sumMinutes } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { MINUTE_MS, WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDay, getWorkDayInterval } from '../time/workWeek.ts';
import {
  type DailyPlanOptions,
  draftDailyPlan,
  type PlanDraft,
  type PlanGoal,
  type PlannedBlock,
  type PlanTask,
  type UnplannedCause,
  type UnplannedItem,
} from './dailyPlan.ts';
import {
  createPlanTaskMapper,
  type DemandOptions,
  getLoadMin,
  listPlanGoals,
} from './dayDemand.ts';
import { getDueDate } from './dueDates.ts';
import { roundUpToStep } from './gapFilling.ts';
import { listLunches, type WorkloadDay } from './planDay.ts';
import { getPlanItemId, scoreBlocks, simulateApproval } from './planItems.ts';
import { APPROVAL_GRACE_MIN } from './planReview.ts';
import { getWorkload, type Workload, type WorkloadTask } from './workload.ts';

/** `scheduled`: the user did not ask for this date's draft. `allTasks`: plan a day off in full. */
export type DraftMode = 'scheduled' | 'allTasks';

export type PlanDateOptions = DemandOptions & {
  now: number;
  mode?: DraftMode;
  /** Blocks that the user shaped. Each stays while it is free, and its subject gets no other. */
  pinnedBlocks?: readonly PlannedBlock[];
  /** The ids of tasks and goals to leave out, besides those dismissed in the stored plan. */
  excludedIds?: readonly string[];
};

type Exclusions = {
  pinnedIds: ReadonlySet<string>;
  /** Includes `pinnedIds`. */
  excludedIds: ReadonlySet<string>;
  isDayOff: boolean;
};

type DayInput = WorkloadDay & DailyPlanOptions;

function listPlanBlocks(records: RecordSet, date: LocalDate): Block[] {
  const planIds = selectByField(records.dailyPlan, 'date', [date]).map(({ id }) => id);
  return selectByField(records.block, 'planId', planIds);
}

function isDueOn({ due }: Task, date: LocalDate, timeZone: string): boolean {
  return due !== null && getDueDate(due, timeZone) === date;
}

/**
 * Whether the draft for `date` takes only the tasks due that day. That holds for the scheduled
 * draft of a day off, and for its redrafts until the user has planned another task.
 */
export function isDayOffDraft(
  records: RecordSet,
  { date, mode }: Pick<PlanDateOptions, 'date' | 'mode'>,
): boolean {
  const user = getUser(records);
  if (mode === 'allTasks' || getWorkDay(date, user).isWorkDay) return false;
  const [plan] = selectByField(records.dailyPlan, 'date', [date]);
  if (!plan || (mode !== 'scheduled' && plan.announcedAt === null)) return mode === 'scheduled';
  return listPlanBlocks(records, date).every(({ taskId }) => {
    const task = taskId ? records.task.get(taskId) : undefined;
    return !task || isDueOn(task, date, user.timeZone);
  });
}

function selectPossibleBlocks(
  records: RecordSet,
  { pinnedBlocks = [], now }: PlanDateOptions,
): PlannedBlock[] {
  return pinnedBlocks.filter((block) => {
    const subject = block.taskId
      ? records.task.get(block.taskId)
      : records.goal.get(block.goalId ?? '');
    return (
      (subject?.status === 'todo' || subject?.status === 'active') &&
      block.start >= now - APPROVAL_GRACE_MIN * MINUTE_MS &&
      !getUnavailableIntervals(records, { range: block, now }).some((taken) =>
        intervalsOverlap(taken, block),
      )
    );
  });
}

/** The ids of the tasks and goals that get no further block on the date. */
function listExcludedIds(
  records: RecordSet,
  { date, excludedIds = [], carriedBlocks = [] }: PlanDateOptions,
  pinnedIds: ReadonlySet<string>,
): Set<string> {
  // A carried block was approved, so another session of its subject that was dismissed does not count.
  const carriedIds = new Set(carriedBlocks.map(getPlanItemId));
  const dismissedIds = listPlanBlocks(records, date)
    .filter(({ status }) => status === 'dismissed')
    .map(getPlanItemId)
    .filter((id) => !carriedIds.has(id));
  return new Set([...dismissedIds, ...excludedIds, ...pinnedIds]);
}

/** Divides the items that need time into those that the date may hold and those that it may not. */
function selectPlanItems(
  records: RecordSet,
  options: PlanDateOptions,
  workload: Workload,
  { pinnedIds, excludedIds, isDayOff }: Exclusions,
): { tasks: PlanTask[]; goals: PlanGoal[]; omittedItems: UnplannedItem[] } {
  const { now, date } = options;
  const user = getUser(records);
  const startTime = Math.max(now, getWorkDayInterval(date, user).start);

  function findOmissionCause({ id, task, dueTime }: WorkloadTask): UnplannedCause | null {
    if (task.hasHardDeadline && dueTime <= startTime) return 'expired';
    if (excludedIds.has(id)) return 'dismissed';
    if (task.startDate !== null && task.startDate > date) return 'notStarted';
    return isDayOff && !isDueOn(task, date, user.timeZone) ? 'dayOff' : null;
  }

  const omittedItems: UnplannedItem[] = [];
  const tasks: PlanTask[] = [];
  const toPlanTask = createPlanTaskMapper(records, options, workload);
  for (const entry of workload.tasks) {
    const lacksEstimate = entry.task.estimateMin === null && entry.task.status === 'todo';
    if (pinnedIds.has(entry.id) || (entry.remainingMin === 0 && !lacksEstimate)) continue;
    const cause = findOmissionCause(entry);
    if (cause) omittedItems.push({ taskId: entry.id, cause });
    else tasks.push(toPlanTask(entry));
  }

  // A goal without windows keeps to work days, also when tasks are planned on a day off.
  const goalDays = workload.days.map((day, index) =>
    index === 0 ? { ...day, ...getWorkDay(date, user) } : day,
  );
  const goals: PlanGoal[] = [];
  for (const goal of listPlanGoals(records, options, goalDays)) {
    if (!excludedIds.has(goal.id)) goals.push(goal);
    else if (!pinnedIds.has(goal.id)) omittedItems.push({ goalId: goal.id, cause: 'dismissed' });
  }
  return { tasks, goals, omittedItems };
}

/** Drafts with no limit on the load. Lunch takes another time in its window if more then fits. */
function draftCarriedBlocks(
  records: RecordSet,
  day: DayInput,
  carriedBlocks: readonly PlannedBlock[],
): PlanDraft {
  const getScore = ({ blocks }: PlanDraft): number => scoreBlocks(records, blocks, day.date);
  let draft = draftDailyPlan(day);
  for (const lunch of listLunches(day).filter(({ start }) => start >= day.now)) {
    if (sumMinutes(draft.blocks) >= sumMinutes(carriedBlocks)) break;
    const otherDraft = draftDailyPlan({ ...day, lunch });
    if (getScore(otherDraft) > getScore(draft)) draft = otherDraft;
  }
  return draft;
}

function draftWithLoad(
  records: RecordSet,
  day: DayInput,
  { load, carriedBlocks }: DemandOptions,
): PlanDraft {
  const draft = carriedBlocks
    ? draftCarriedBlocks(records, day, carriedBlocks)
    : draftDailyPlan({ ...day, loadMin: load === 'fuller' ? Infinity : getLoadMin(records, day) });
  if (load !== 'lighter') return draft;
  const taskMin = sumMinutes(draft.blocks.filter(({ taskId }) => taskId));
  return draftDailyPlan({ ...day, loadMin: roundUpToStep(taskMin / 2) });
}

/**
 * Drafts what remains of `date`. Every open task that needs time, and every goal that is due a
 * session, has a block or is in `unplannedItems`. `riskIds` are the tasks that cannot be on time.
 */
export function draftPlanForDate(
  storedRecords: RecordSet,
  options: PlanDateOptions,
): PlanDraft & { riskIds: ReadonlySet<string> } {
  const { now, date } = options;
  const pinnedBlocks = selectPossibleBlocks(storedRecords, options);
  const records = simulateApproval(storedRecords, pinnedBlocks);
  const pinnedIds = new Set(pinnedBlocks.map(getPlanItemId));
  const excludedIds = listExcludedIds(records, options, pinnedIds);
  const isDayOff = isDayOffDraft(records, options);
  const workload = getWorkload(records, {
    now,
    date,
    excludedIds,
    extraWorkDates: isDayOff ? [] : [date],
    dayCount: WEEK_DAY_COUNT,
  });
  const exclusions = { pinnedIds, excludedIds, isDayOff };
  const { tasks, goals, omittedItems } = selectPlanItems(records, options, workload, exclusions);

  const { days, forecast } = workload;
  const deadlineSessions = forecast.sessions.filter(({ dayIndex }) => dayIndex === 0);
  const day = { ...(days[0] as WorkloadDay), tasks, goals, deadlineSessions };
  const draft = draftWithLoad(records, day, options);
  return {
    blocks: [...pinnedBlocks, ...draft.blocks].sort((first, second) => first.start - second.start),
    unplannedItems: [...draft.unplannedItems, ...omittedItems],
    riskIds: new Set(forecast.availableMins.keys()),
  };
}
