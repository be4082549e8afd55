import type { PlanDraft, PlannedBlock, UnplannedItem } from '../planning/dailyPlan.ts';
import { createDueByPredicate } from '../planning/dueDates.ts';
import { draftPlanForDate } from '../planning/planForDate.ts';
import { getPlanItemId, simulateApproval } from '../planning/planItems.ts';
import { listTaskRisks, type TaskRisk } from '../planning/taskRisks.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { LocalDate } from '../time/types.ts';

/**
 * Drafts each of the ascending `dates` as if the earlier drafts were approved. `unplannedItems`
 * holds the goals, and the tasks due by the last date, that lack time and are not in `risks`.
 */
export function draftWeekPlan(
  records: RecordSet,
  { now, dates }: { now: number; dates: readonly LocalDate[] },
): PlanDraft & { risks: TaskRisk[] } {
  // Only a request for that one date asks for work on a day off.
  const mode = dates.length > 1 ? 'scheduled' : 'allTasks';
  const blocks: PlannedBlock[] = [];
  const itemsById = new Map<string, UnplannedItem>();
  let plannedRecords = records;
  for (const date of dates) {
    const draft = draftPlanForDate(plannedRecords, { now, date, mode });
    blocks.push(...draft.blocks);
    for (const block of draft.blocks) itemsById.delete(getPlanItemId(block));
    for (const item of draft.unplannedItems) {
      if (item.cause !== 'dayOff') itemsById.set(getPlanItemId(item), item);
    }
    plannedRecords = simulateApproval(plannedRecords, draft.blocks);
  }

  const risks = listTaskRisks(records, { now });
  for (const { taskId } of risks) itemsById.delete(taskId);
  const isDue = createDueByPredicate(dates[dates.length - 1] ?? '', getUser(records));
  const unplannedItems = [...itemsById.values()].filter(({ taskId, cause }) => {
    const task = taskId === undefined ? undefined : records.task.get(taskId);
    return cause !== 'expired' && (!task || isDue(task));
  });
  return { blocks, unplannedItems, risks };
}
