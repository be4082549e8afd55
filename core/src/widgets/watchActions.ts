import type { Edit } from '../edits/index.ts';
import { finishesTask } from '../planning/blockStatus.ts';
import type { RecordSet } from '../records/recordSet.ts';

/**
 * The edit for a Mark done that may have waited on the watch while the records changed. Null when
 * nothing is left to complete.
 */
export function getMarkDoneEdit(records: RecordSet, blockId: string): Edit | null {
  const block = records.block.get(blockId);
  const task = block?.taskId ? records.task.get(block.taskId) : undefined;
  const goal = block?.goalId ? records.goal.get(block.goalId) : undefined;
  if (!block || (!task && !goal) || block.status === 'completed') return null;

  if (block.status === 'approved' || block.status === 'missed') {
    return { type: 'updateBlock', id: block.id, fields: { status: 'completed' } };
  }
  // The block has left the calendar, but its task was still finished if this was its last session.
  return task && task.status !== 'done' && finishesTask(records, block, Date.parse(block.start))
    ? { type: 'updateTask', id: task.id, fields: { status: 'done' } }
    : null;
}
