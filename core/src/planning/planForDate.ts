import { getUnavailableIntervals } from '../availability/busyIntervals.ts';
import { computeFreeTime } from '../availability/freeTime.ts';
import { SLOT_STEP_MIN } from '../availability/openSlots.ts';
import {
  applyChanges,
  filterRecords,
  getUser,
  type RecordSet,
  selectByField,
  toUpsert,
} from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { addDays, getWeekStart } from '../time/dates.ts';
import { getDurationMin, intervalsOverlap, toInstantRange } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { MINUTE_MS, WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDay, getWorkDayInterval } from '../time/workWeek.ts';
import { listBookedBlocks, sumBlockMinutes } from './bookedBlocks.ts';
import {
  draftDailyPlan,
  type PlanDraft,
  type PlanGoal,
  type PlanItem,
  type PlannedBlock,
  type PlanTask,
  type UnplannedCause,
  type UnplannedItem,
} from './dailyPlan.ts';
import { compareByCreation, createDueByPredicate, getDueDate } from './dueDates.ts';
import { roundUpToStep } from './gapFilling.ts';
import { getGoalProgress } from './goalProgress.ts';
import { countWeekDaysLeft, isSessionDue } from './goalSessions.ts';
import { sumMinutes, type WorkloadDay } from './planDay.ts';
import { APPROVAL_GRACE_MIN } from './planReview.ts';
import { MAX_SESSION_MIN } from './taskProgress.ts';
import { getWorkload, type Workload, type WorkloadTask } from './workload.ts';
import { createShareGetter, MAX_SHARE_MIN } from './workShare.ts';

const LOAD_FRACTION = 2 / 3;
const MAX_LOAD_MIN = 6 * 60;

/** `scheduled`: the user did not ask for this date's draft. `allTasks`: plan a day off in full. */
export type DraftMode = 'scheduled' | 'allTasks';

export type PlanDateOptions = {
  now: number;
  date: LocalDate;
  mode?: DraftMode;
  /** `lighter` halves the work ahead, and `fuller` lets it fill the day. */
  load?: 'lighter' | 'fuller';
  /** Blocks that the user shaped. Each stays while it is free, and its subject gets no other. */
  pinnedBlocks?: readonly PlannedBlock[];
  /** The ids of tasks and goals to leave out, besides those dismissed in the stored plan. */
  excludedIds?: readonly string[];
  /** For a replan: blocks that `records` no longer holds. They replace the goals and work ahead. */
  carriedBlocks?: readonly PlannedBlock[];
};

export function getPlanItemId({ taskId, goalId }: PlanItem | Block): string {
  return taskId ?? goalId ?? '';
}

/** `records` as the planner would see them if `blocks` were approved. */
export function simulateApproval(records: RecordSet, blocks: readonly PlannedBlock[]): RecordSet {
  const userId = getUser(records).id;
  const changes = blocks.map((block) => {
    const { taskId = null, goalId = null } = block;
    const fields = { userId, taskId, goalId, eventId: null, planId: null };
    const id = `planned-${block.start}`;
    return toUpsert('block', { id, ...fields, ...toInstantRange(block), status: 'approved' });
  });
  return applyChanges(records, changes);
}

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

function sumCarriedMinutes({ carriedBlocks = [] }: PlanDateOptions, id: string): number {
  return sumMinutes(carriedBlocks.filter((block) => getPlanItemId(block) === id));
}

function listPlanGoals(
  records: RecordSet,
  options: PlanDateOptions,
  days: WorkloadDay[],
): PlanGoal[] {
  const { date, carriedBlocks } = options;
  const weekDays = days.slice(0, countWeekDaysLeft(date));
  return filterRecords(records.goal, ({ status }) => status === 'active')
    .sort(compareByCreation)
    .map((goal) => ({ ...goal, ...getGoalProgress(records, goal, getWeekStart(date)) }))
    .flatMap((goal) => {
      if (!carriedBlocks)
        return goal.remainingMin > 0 && isSessionDue(records, goal, weekDays) ? goal : [];
      const sessionMin = sumCarriedMinutes(options, goal.id);
      return sessionMin > 0 ? { ...goal, sessionMin, remainingMin: sessionMin } : [];
    });
}

/** The minutes of tasks that the day can still take before work ahead stops. */
function getLoadMin(records: RecordSet, day: WorkloadDay): number {
  if (getUser(records).dailyTaskCapMin !== null) return day.taskCapMin;
  const { freeMin } = computeFreeTime(day);
  const loadMin = Math.min((freeMin + day.bookedMin) * LOAD_FRACTION, MAX_LOAD_MIN);
  return loadMin - (loadMin % SLOT_STEP_MIN) - day.bookedMin;
}

/** Returns a function that says how much of a task the workload's first day should hold. */
function createPlanTaskMapper(
  records: RecordSet,
  options: PlanDateOptions,
  { days, forecast }: Workload,
): (entry: WorkloadTask) => PlanTask {
  const today = getWorkDayInterval(options.date, getUser(records));
  const todayBlocks = new Set(listBookedBlocks(records, today));
  const getShareMin = createShareGetter(days);
  const longestGapMin = Math.max(
    0,
    ...days.flatMap((day) => (day.isWorkDay ? day.relaxedIntervals.map(getDurationMin) : [])),
  );
  return (entry) => {
    const { id, task, remainingMin, dueTime, isSplittable, blocks } = entry;
    const isUrgent = dueTime <= today.end || forecast.availableMins.has(id);
    const bookedMin =
      blocks.length > 0 ? sumBlockMinutes(blocks.filter((block) => todayBlocks.has(block))) : 0;
    let shareMin = 0;
    if (options.carriedBlocks) shareMin = sumCarriedMinutes(options, id);
    else if (options.load === 'fuller') shareMin = isSplittable ? MAX_SHARE_MIN : remainingMin;
    else if (!isUrgent)
      shareMin =
        getShareMin({ remainingMin: remainingMin + bookedMin, dueTime, isSplittable }) - bookedMin;
    return {
      id,
      estimateMin: remainingMin,
      due: task.due,
      hasHardDeadline: task.hasHardDeadline,
      isSplittable,
      requiredMin: isUrgent ? remainingMin : (forecast.firstDayMins.get(id) ?? 0),
      shareMin: Math.max(0, Math.min(shareMin, remainingMin)),
      prefersWhole: remainingMin <= Math.min(MAX_SESSION_MIN, longestGapMin, shareMin),
    };
  };
}

/**
 * Drafts what remains of `date`. Every open task that needs time, and every goal that is due a
 * session, has a block or is in `unplannedItems`. `riskIds` are the tasks that cannot be on time.
 */
export function draftPlanForDate(
  storedRecords: RecordSet,
  options: PlanDateOptions,
): PlanDraft & { riskIds: ReadonlySet<string> } {
  const { now, date, load, carriedBlocks } = options;
  const pinnedBlocks = selectPossibleBlocks(storedRecords, options);
  const records = simulateApproval(storedRecords, pinnedBlocks);
  const pinnedIds = new Set(pinnedBlocks.map(getPlanItemId));
  const dismissedBlocks = listPlanBlocks(records, date).filter(
    ({ status }) => status === 'dismissed',
  );
  const excludedIds = new Set([
    ...dismissedBlocks.map(getPlanItemId),
    ...(options.excludedIds ?? []),
    ...pinnedIds,
  ]);
  // A carried block was approved, so another session of its subject that was dismissed does not count.
  for (const block of carriedBlocks ?? []) {
    const id = getPlanItemId(block);
    if (!pinnedIds.has(id) && !options.excludedIds?.includes(id)) excludedIds.delete(id);
  }
  const isDayOff = isDayOffDraft(records, options);
  const extraWorkDates = isDayOff ? [] : [date];
  const workload = getWorkload(records, {
    now,
    date,
    excludedIds,
    extraWorkDates,
    dayCount: WEEK_DAY_COUNT,
  });
  const { days, forecast } = workload;
  const day = days[0] as WorkloadDay;
  const startTime = Math.max(now, getWorkDayInterval(date, getUser(records)).start);

  function findOmissionCause({ id, task, dueTime }: WorkloadTask): UnplannedCause | null {
    if (task.hasHardDeadline && dueTime <= startTime) return 'expired';
    if (excludedIds.has(id)) return 'dismissed';
    if (task.startDate !== null && task.startDate > date) return 'notStarted';
    return isDayOff && !isDueOn(task, date, day.timeZone) ? 'dayOff' : null;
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
  const goalDays = [{ ...day, ...getWorkDay(date, getUser(records)) }, ...days.slice(1)];
  const goals = listPlanGoals(records, options, goalDays).filter(({ id }) => {
    if (excludedIds.has(id) && !pinnedIds.has(id))
      omittedItems.push({ goalId: id, cause: 'dismissed' });
    return !excludedIds.has(id);
  });

  const deadlineSessions = forecast.sessions.filter(({ dayIndex }) => dayIndex === 0);
  const draftWithLoad = (loadMin: number): PlanDraft =>
    draftDailyPlan({ ...day, tasks, goals, deadlineSessions, loadMin });
  let draft = draftWithLoad(
    carriedBlocks || load === 'fuller' ? Infinity : getLoadMin(records, day),
  );
  if (load === 'lighter')
    draft = draftWithLoad(
      roundUpToStep(sumMinutes(draft.blocks.filter(({ taskId }) => taskId)) / 2),
    );
  return {
    blocks: [...pinnedBlocks, ...draft.blocks].sort((first, second) => first.start - second.start),
    unplannedItems: [...draft.unplannedItems, ...omittedItems],
    riskIds: new Set(forecast.availableMins.keys()),
  };
}

/**
 * Returns a test for the unplanned items that the user sees by name: goals, and the tasks that are
 * at risk, due within a week of `date`, dismissed, or have a missed session that was not made up.
 */
export function createNamedItemPredicate(
  records: RecordSet,
  { date, riskIds }: { date: LocalDate; riskIds: ReadonlySet<string> },
): (item: UnplannedItem) => boolean {
  const isDueSoon = createDueByPredicate(addDays(date, WEEK_DAY_COUNT), getUser(records));
  const missedIds = new Set(selectByField(records.block, 'status', ['missed']).map(getPlanItemId));
  return ({ taskId, cause }) => {
    const task = taskId === undefined ? undefined : records.task.get(taskId);
    return (
      !task ||
      cause === 'dismissed' ||
      isDueSoon(task) ||
      riskIds.has(task.id) ||
      missedIds.has(task.id)
    );
  };
}
