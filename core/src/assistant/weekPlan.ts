import type { PlanDraft, PlanItem, PlannedBlock } from '../planning/dailyPlan.ts';
import { draftPlanForDate } from '../planning/planForDate.ts';
import {
  applyChanges,
  getUser,
  type RecordChange,
  type RecordSet,
  toDeletion,
  toUpsert,
} from '../records/recordSet.ts';
import { toInstantRange } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { getWorkDay } from '../time/workWeek.ts';

function getItemId({ taskId, goalId }: PlanItem): string | undefined {
  return taskId ?? goalId;
}

/** The changes after which the planner treats `block` as approved. */
function simulateApproval(userId: string, block: PlannedBlock): RecordChange[] {
  const { taskId = null, goalId = null } = block;
  const upsert = toUpsert('block', {
    ...toInstantRange(block),
    id: `planned-${block.start}`,
    userId,
    taskId,
    goalId,
    eventId: null,
    planId: null,
    status: 'approved',
  });
  return taskId ? [upsert, toDeletion('task', taskId)] : [upsert];
}

/**
 * Drafts each of the ascending `dates` as if the earlier drafts were approved. `unplannedItems`
 * holds what is still due or behind on the last date.
 */
export function draftWeekPlan(
  records: RecordSet,
  { now, dates }: { now: number; dates: readonly LocalDate[] },
): PlanDraft {
  const user = getUser(records);
  const plan: PlanDraft = { blocks: [], unplannedItems: [] };
  // Only a request for that one date asks for work on a day off.
  const mode = dates.length > 1 ? 'scheduled' : 'allTasks';
  let plannedRecords = records;
  for (const date of dates) {
    const { blocks, unplannedItems } = draftPlanForDate(plannedRecords, { now, date, mode });
    plan.blocks.push(...blocks);
    // A day off does not consider every item, so it keeps the earlier reports of the others.
    const consideredIds = new Set([...blocks, ...unplannedItems].map(getItemId));
    const earlierItems = getWorkDay(date, user).isWorkDay ? [] : plan.unplannedItems;
    plan.unplannedItems = [
      ...earlierItems.filter((item) => !consideredIds.has(getItemId(item))),
      ...unplannedItems,
    ];
    plannedRecords = applyChanges(
      plannedRecords,
      blocks.flatMap((block) => simulateApproval(user.id, block)),
    );
  }
  return plan;
}
