import { getUnavailableIntervals } from '../availability/busyIntervals.ts';
import { selectNearRange } from '../availability/rangeIndex.ts';
import { getUser, type RecordSet, selectByField } from '../records/recordSet.ts';
import type { Block, DailyPlan } from '../schemas/entities/plan.ts';
import type { User } from '../schemas/index.ts';
import { getWeekStart } from '../time/dates.ts';
import {
  containsInterval,
  getBoundingInterval,
  getDurationMin,
  intervalsOverlap,
  toInstantRange,
  toInterval,
} from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { getWorkDate, getWorkDay, getWorkDayInterval } from '../time/workWeek.ts';
import type { PlanItem, PlannedBlock } from './dailyPlan.ts';
import { type Due, getDueTime } from './dueDates.ts';
import { getGoalProgress } from './goalProgress.ts';
import { findDayIntervals, getPlanRange, isDayUsable } from './planDay.ts';
import { getSessionPosition, type SessionPosition } from './restOfDay.ts';
import { getTaskProgress, isTaskSplittable } from './taskProgress.ts';

/** How long after its start a proposed block can still be approved. */
export const APPROVAL_GRACE_MIN = 10;

type PlanCheckOptions = { planId: string; now: number };

export type BlockReason =
  | {
      type: 'task';
      due: Due | null;
      isOverdue: boolean;
      /** Whether the block ends after the due time. */
      isLate: boolean;
      position: SessionPosition | null;
    }
  /** `remainingMin` is what this week's target lacks after this block. */
  | { type: 'goal'; remainingMin: number };

export type PlanDayBlocks = {
  plan: DailyPlan | undefined;
  proposedBlocks: Block[];
  /** The blocks that an approval wrote and that now lie on the date, upcoming or not. */
  acceptedBlocks: Block[];
  dismissedBlocks: Block[];
};

export function toPlannedBlock(
  block: Pick<Block, 'taskId' | 'goalId' | 'start' | 'end'>,
): PlannedBlock {
  const item = block.taskId ? { taskId: block.taskId } : { goalId: block.goalId ?? '' };
  return { ...item, ...toInterval(block) };
}

function compareByStart(first: Block, second: Block): number {
  return Date.parse(first.start) - Date.parse(second.start);
}

/** The approved, completed and missed blocks that start on the work date `date`, in time order. */
export function listDayBlocks(
  records: Pick<RecordSet, 'block'>,
  date: LocalDate,
  user: User,
): Block[] {
  const day = getWorkDayInterval(date, user);
  const { start, end } = toInstantRange(day);
  return selectNearRange(records.block, day)
    .filter(({ status }) => status !== 'proposed' && status !== 'dismissed')
    .filter((block) => block.start >= start && block.start < end)
    .sort(compareByStart);
}

/** A block that was moved to a date joins its plan, but does not make that plan approved. */
export function listPlanDayBlocks(
  records: Pick<RecordSet, 'user' | 'dailyPlan' | 'block'>,
  date: LocalDate,
): PlanDayBlocks {
  const plan = selectByField(records.dailyPlan, 'date', [date]).find(
    ({ status }) => status !== 'expired',
  );
  const blocks = selectByField(records.block, 'planId', plan ? [plan.id] : []).sort(compareByStart);
  const isApproved = blocks.some(({ status }) => status !== 'proposed' && status !== 'dismissed');
  const dayBlocks = isApproved ? listDayBlocks(records, date, getUser(records)) : [];
  return {
    plan,
    proposedBlocks: blocks.filter(({ status }) => status === 'proposed'),
    acceptedBlocks: dayBlocks.filter(({ planId }) => planId !== null),
    dismissedBlocks: blocks.filter(({ status }) => status === 'dismissed'),
  };
}

/** Why `block` is in the plan. `records` must hold it as approved; see `simulateApproval`. */
export function getBlockReason(records: RecordSet, block: PlannedBlock, now: number): BlockReason {
  const user = getUser(records);
  const task = records.task.get(block.taskId ?? '');
  if (!task) {
    const goal = records.goal.get(block.goalId ?? '');
    const weekStart = getWeekStart(getWorkDate(block.start, user));
    return {
      type: 'goal',
      remainingMin: goal ? getGoalProgress(records, goal, weekStart).remainingMin : 0,
    };
  }

  const session = selectByField(records.block, 'taskId', [task.id]).find(
    ({ start, status }) =>
      (status === 'approved' || status === 'completed') && Date.parse(start) === block.start,
  );
  const dueTime = task.due ? getDueTime(task.due, user.timeZone) : Infinity;
  return {
    type: 'task',
    due: task.due,
    isOverdue: dueTime <= now,
    isLate: block.end > dueTime,
    position: session ? getSessionPosition(records, session) : null,
  };
}

/** Whether the task was finished or scheduled, the goal was stopped, or either was deleted, since drafting. */
export function isBlockObsolete(records: RecordSet, { taskId, goalId }: PlanItem | Block): boolean {
  const task = taskId ? records.task.get(taskId) : undefined;
  if (task) return task.status !== 'todo';
  const goal = goalId ? records.goal.get(goalId) : undefined;
  return Boolean(taskId ?? goalId) && goal?.status !== 'active';
}

/** Whether `block` differs in length from its task or goal, or lies outside their dates or hours. */
export function isBlockMismatched(
  records: RecordSet,
  block: PlannedBlock,
  date: LocalDate,
  now: number,
): boolean {
  const task = block.taskId ? records.task.get(block.taskId) : undefined;
  const goal = !block.taskId && block.goalId ? records.goal.get(block.goalId) : undefined;
  if (!task && !goal) return false;
  const durationMin = getDurationMin(block);
  if (goal && durationMin !== goal.sessionMin) return true;
  if (task) {
    const { remainingMin } = getTaskProgress(records, task, now);
    if (isTaskSplittable(task) ? durationMin > remainingMin : durationMin !== remainingMin)
      return true;
  }
  if (date < (task?.startDate ?? date) || date > (goal?.deadline ?? date)) return true;

  const user = getUser(records);
  if (task?.due && task.hasHardDeadline && block.end > getDueTime(task.due, user.timeZone)) {
    return true;
  }
  const day = getWorkDay(date, user);
  if (goal && !isDayUsable(day, goal.windows)) return true;
  const context = { ...day, now: getPlanRange(day).start, busyIntervals: [] };
  return !findDayIntervals(context, goal?.windows).some((hours) => containsInterval(hours, block));
}

/**
 * The proposed blocks that overlap busy time, a hold or another proposed block, began more than
 * `APPROVAL_GRACE_MIN` ago, or are obsolete or mismatched.
 */
function listStaleBlocks(records: RecordSet, { planId, now }: PlanCheckOptions): Block[] {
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
        (date !== undefined &&
          isBlockMismatched(records, toPlannedBlock(proposal.block), date, now)) ||
        takenIntervals.some((other) => other !== proposal && intervalsOverlap(proposal, other)),
    )
    .map(({ block }) => block);
}

/** A stale draft must be drafted again before approval. */
export function isPlanStale(records: RecordSet, options: PlanCheckOptions): boolean {
  return listStaleBlocks(records, options).length > 0;
}
