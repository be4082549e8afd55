import {
  applyChanges,
  getUser,
  type RecordSet,
  selectByField,
  toUpsert,
} from '../records/recordSet.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { addDays } from '../time/dates.ts';
import { getDurationMin, toInstantRange } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import type { PlanItem, PlannedBlock, UnplannedItem } from './dailyPlan.ts';
import { createDueByPredicate, getDueTime } from './dueDates.ts';

const PRIORITY_WEIGHT = 4;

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

/**
 * The weighted minutes of `blocks`, for comparing drafts of `date`. Goals and tasks due within a
 * week weigh `PRIORITY_WEIGHT` times the rest, and a block that ends after its due time weighs half.
 */
export function scoreBlocks(
  records: RecordSet,
  blocks: readonly PlannedBlock[],
  date: LocalDate,
): number {
  const user = getUser(records);
  const isDueSoon = createDueByPredicate(addDays(date, WEEK_DAY_COUNT), user);
  return blocks.reduce((score, block) => {
    const task = records.task.get(block.taskId ?? '');
    const weight = !task || isDueSoon(task) ? PRIORITY_WEIGHT : 1;
    const isLate = task?.due && block.end > getDueTime(task.due, user.timeZone);
    return score + getDurationMin(block) * (isLate ? weight / 2 : weight);
  }, 0);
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
