import { generateSlots } from '../availability/openSlots.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import { intervalsOverlap } from '../time/intervals.ts';
import type { Interval, LocalDate } from '../time/types.ts';
import type { PlanItem, PlannedBlock } from './dailyPlan.ts';
import { getDueTime } from './dueDates.ts';
import { findDayIntervals, listWorkloadDays, type WorkloadDay } from './planDay.ts';
import type { PlanDateOptions } from './planForDate.ts';
import { getPlanItemId, simulateApproval } from './planItems.ts';
import {
  getTaskProgress,
  isTaskSplittable,
  MAX_SESSION_MIN,
  MIN_SESSION_MIN,
} from './taskProgress.ts';
import { DEFAULT_TASK_ESTIMATE_MIN } from './taskSlots.ts';

export type DraftBlock = PlannedBlock & {
  /** The user chose its time or length, so it also outlasts Regenerate. */
  isPinned?: boolean;
  isExcluded?: boolean;
};

/** What the user did to one date's draft. It is plain JSON, stored on the phone until approval. */
export type PlanChoices = {
  blocks: DraftBlock[];
  /** Whether `blocks` is the whole draft, so that only required work is added to it. */
  isComplete?: boolean;
  load?: PlanDateOptions['load'];
  includesAllTasks?: boolean;
};

/**
 * The choices after `block` replaces `previous` among the shown `blocks`, or joins them. Every other
 * block keeps its time, except that one under `block` loses its pin and is placed again.
 */
export function setDraftBlock(
  choices: PlanChoices | undefined,
  blocks: readonly DraftBlock[],
  { previous, block }: { previous?: DraftBlock; block: DraftBlock },
): PlanChoices {
  const isSuperseded = (other: DraftBlock): boolean =>
    !previous && other.isExcluded === true && getPlanItemId(other) === getPlanItemId(block);
  const otherBlocks = blocks
    .filter((other) => other !== previous && !isSuperseded(other))
    .map((other) =>
      !block.isExcluded && intervalsOverlap(other, block) ? { ...other, isPinned: false } : other,
    );
  return { ...choices, isComplete: true, blocks: [block, ...otherBlocks] };
}

/** What Regenerate keeps: all blocks of each task or goal that has a pinned or excluded one. */
export function releaseDraftBlocks(
  choices: PlanChoices | undefined,
  blocks: readonly DraftBlock[],
): PlanChoices {
  const chosenIds = new Set(
    blocks.filter(({ isPinned, isExcluded }) => isPinned || isExcluded).map(getPlanItemId),
  );
  const keptBlocks = blocks.filter((block) => chosenIds.has(getPlanItemId(block)));
  return { ...choices, isComplete: false, blocks: keptBlocks };
}

/**
 * The earliest slot for a session of `item` among `blocks`. It takes lunch time only if nothing
 * else fits, and shortens a splittable task to the longest gap.
 */
export function findItemSlot(
  records: RecordSet,
  item: PlanItem,
  { date, now, blocks }: { date: LocalDate; now: number; blocks: readonly PlannedBlock[] },
): Interval | undefined {
  const plannedRecords = simulateApproval(records, blocks);
  const day = listWorkloadDays(plannedRecords, { date, now, dayCount: 1 })[0] as WorkloadDay;
  const goal = records.goal.get(item.goalId ?? '');
  if (goal) return generateSlots(findDayIntervals(day, goal.windows), goal.sessionMin)[0];
  const task = records.task.get(item.taskId ?? '');
  if (!task) return undefined;

  const remainingMin =
    getTaskProgress(plannedRecords, task, now).remainingMin || DEFAULT_TASK_ESTIMATE_MIN;
  const durationMins = [remainingMin];
  if (isTaskSplittable(task)) {
    durationMins[0] = Math.min(remainingMin, MAX_SESSION_MIN);
    for (let minutes = 90; minutes >= MIN_SESSION_MIN; minutes -= 30) {
      if (minutes < remainingMin) durationMins.push(minutes);
    }
  }
  const latestEnd =
    task.due && task.hasHardDeadline ? getDueTime(task.due, getUser(records).timeZone) : Infinity;
  return [day.relaxedIntervals, day.openIntervals]
    .flatMap((intervals) => durationMins.flatMap((minutes) => generateSlots(intervals, minutes)))
    .find(({ end }) => end <= latestEnd);
}
