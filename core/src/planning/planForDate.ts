import { getUnavailableIntervals } from '../availability/busyIntervals.ts';
import { getUser, type RecordSet, selectByField } from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { intervalsOverlap, sumMinutes } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { MINUTE_MS, WEEK_DAY_COUNT } from '../time/units.ts';
import { getWorkDay, getWorkDayInterval } from '../time/workWeek.ts';
import {
  draftDailyPlan,
  type PlanDraft,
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
import { getWorkload, type WorkloadTask } from './workload.ts';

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
  const draftWithLoad = (loadMin: number, lunch = day.lunch): PlanDraft =>
    draftDailyPlan({ ...day, lunch, tasks, goals, deadlineSessions, loadMin });
  let draft = draftWithLoad(
    carriedBlocks || load === 'fuller' ? Infinity : getLoadMin(records, day),
  );
  // Lunch takes another time in its window if more of `carriedBlocks` then fits.
  for (const lunch of carriedBlocks?.length
    ? listLunches(day).filter(({ start }) => start >= now)
    : []) {
    if (sumMinutes(draft.blocks) >= sumMinutes(carriedBlocks ?? [])) break;
    const otherDraft = draftWithLoad(Infinity, lunch);
    const scoreGain =
      scoreBlocks(records, otherDraft.blocks, date) - scoreBlocks(records, draft.blocks, date);
    if (scoreGain > 0) draft = otherDraft;
  }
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
