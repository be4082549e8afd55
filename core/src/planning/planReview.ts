import { getUnavailableIntervals } from '../availability/busyIntervals.ts';
import { getUser, type RecordSet, selectByField } from '../records/recordSet.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { getWeekStart } from '../time/dates.ts';
import {
  containsInterval,
  getBoundingInterval,
  getDurationMin,
  intervalsOverlap,
  toInterval,
} from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { getWorkDate, getWorkDay } from '../time/workWeek.ts';
import { type Due, getDueTime } from './dueDates.ts';
import { getGoalProgress } from './goalProgress.ts';
import { findDayIntervals, getPlanRange, isDayUsable } from './planDay.ts';
import { getTaskProgress, isTaskSplittable } from './taskProgress.ts';

/** How long after its start a proposed block can still be approved. */
export const APPROVAL_GRACE_MIN = 10;

type PlanCheckOptions = { planId: string; now: number };

export type BlockReason =
  /** The task was already overdue when the plan was drafted. */
  | { type: 'overdue'; due: Due }
  /** `isLate` is true if the block ends after the due time. */
  | { type: 'due'; due: Due; isLate: boolean }
  | { type: 'noDueDate' }
  | { type: 'goalBehind'; remainingMin: number }
  /** The goal's weekly target is covered. */
  | { type: 'goalSession' };

export function getBlockReason(records: RecordSet, block: Block): BlockReason {
  const user = getUser(records);
  const { start, end } = toInterval(block);
  const plan = block.planId ? records.dailyPlan.get(block.planId) : undefined;

  if (block.taskId) {
    const due = records.task.get(block.taskId)?.due;
    if (!due) return { type: 'noDueDate' };
    const dueTime = getDueTime(due, user.timeZone);
    const draftTime = plan ? Date.parse(plan.generatedAt) : start;
    if (dueTime <= draftTime) return { type: 'overdue', due };
    return { type: 'due', due, isLate: end > dueTime };
  }

  const goal = block.goalId ? records.goal.get(block.goalId) : undefined;
  const weekStart = getWeekStart(plan?.date ?? getWorkDate(start, user));
  const remainingMin = goal ? getGoalProgress(records, goal, weekStart).remainingMin : 0;
  return remainingMin > 0 ? { type: 'goalBehind', remainingMin } : { type: 'goalSession' };
}

/** Whether the task was finished or scheduled, or the goal was stopped, since drafting. */
function isBlockObsolete(records: RecordSet, { taskId, goalId }: Block): boolean {
  const task = taskId ? records.task.get(taskId) : undefined;
  if (task) return task.status !== 'todo';
  const goal = goalId ? records.goal.get(goalId) : undefined;
  return goal !== undefined && goal.status !== 'active';
}

/** Whether `block` differs in length from its task or goal, or lies outside their dates or hours. */
function isBlockMismatched(
  records: RecordSet,
  block: Block,
  date: LocalDate,
  now: number,
): boolean {
  const task = block.taskId ? records.task.get(block.taskId) : undefined;
  const goal = !block.taskId && block.goalId ? records.goal.get(block.goalId) : undefined;
  if (!task && !goal) return false;
  const interval = toInterval(block);
  const durationMin = getDurationMin(interval);
  if (goal && durationMin !== goal.sessionMin) return true;
  if (task) {
    const { remainingMin } = getTaskProgress(records, task, now);
    if (isTaskSplittable(task) ? durationMin > remainingMin : durationMin !== remainingMin)
      return true;
  }
  if (date < (task?.startDate ?? date) || date > (goal?.deadline ?? date)) return true;

  const user = getUser(records);
  if (task?.due && task.hasHardDeadline && interval.end > getDueTime(task.due, user.timeZone)) {
    return true;
  }
  const day = getWorkDay(date, user);
  if (goal && !isDayUsable(day, goal.windows)) return true;
  const context = { ...day, now: getPlanRange(day).start, busyIntervals: [] };
  return !findDayIntervals(context, goal?.windows).some((hours) =>
    containsInterval(hours, interval),
  );
}

/**
 * The proposed blocks that overlap busy time, a hold or another proposed block, began more than
 * `APPROVAL_GRACE_MIN` ago, or are obsolete or mismatched.
 */
export function listStaleBlocks(records: RecordSet, { planId, now }: PlanCheckOptions): Block[] {
  const proposals = selectByField(records.block, 'planId', [planId])
    .filter(({ status }) => status === 'proposed')
    .map((block) => ({ ...toInterval(block), block }));
  if (proposals.length === 0) return [];

  const date = records.dailyPlan.get(planId)?.date;
  const range = getBoundingInterval(proposals);
  const takenIntervals = [...getUnavailableIntervals(records, { range, now }), ...proposals];
  return proposals
    .filter(
      (proposal) =>
        proposal.start < now - APPROVAL_GRACE_MIN * MINUTE_MS ||
        isBlockObsolete(records, proposal.block) ||
        (date !== undefined && isBlockMismatched(records, proposal.block, date, now)) ||
        takenIntervals.some((other) => other !== proposal && intervalsOverlap(proposal, other)),
    )
    .map(({ block }) => block);
}

/** A stale draft must be drafted again before approval. */
export function isPlanStale(records: RecordSet, options: PlanCheckOptions): boolean {
  return listStaleBlocks(records, options).length > 0;
}
