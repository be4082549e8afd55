import type { RecordTable } from '../records/recordSet.ts';
import type { Block } from '../schemas/entities/plan.ts';

export type PlanProgress = { itemCount: number; doneCount: number; missedCount: number };

/**
 * Counts each task or goal among an approved plan's `blocks` once. A finished task is done even if
 * finishing it early released its block, and an item with an upcoming session is neither done nor
 * missed.
 */
export function getPlanProgress(
  blocks: readonly Block[],
  tasks: RecordTable<'task'>,
): PlanProgress {
  const doneIds = new Set<string>();
  const upcomingIds = new Set<string>();
  const missedIds = new Set<string>();
  for (const { id, taskId, goalId, status } of blocks) {
    const itemId = taskId ?? goalId ?? id;
    const taskStatus = tasks.get(itemId)?.status;
    if (status === 'completed' || taskStatus === 'done') doneIds.add(itemId);
    else if (status === 'approved') upcomingIds.add(itemId);
    else if (status === 'missed') missedIds.add(itemId);
  }
  return {
    itemCount: new Set([...doneIds, ...upcomingIds, ...missedIds]).size,
    doneCount: [...doneIds].filter((id) => !upcomingIds.has(id)).length,
    missedCount: [...missedIds].filter((id) => !doneIds.has(id) && !upcomingIds.has(id)).length,
  };
}
