import type { RecordTable } from '../records/recordSet.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { getPlanItemId } from './planItems.ts';

export type PlanProgress = { blockCount: number; doneCount: number; missedCount: number };

/**
 * Counts an approved plan's `blocks`. A missed block is omitted once another one makes up for it. A
 * finished task with no completed block, as when finishing it released them, counts as one.
 */
export function getPlanProgress(
  blocks: readonly Block[],
  tasks: RecordTable<'task'>,
): PlanProgress {
  const getTaskStatus = ({ taskId }: Block): string | undefined => tasks.get(taskId ?? '')?.status;
  const completedBlocks = blocks.filter(({ status }) => status === 'completed');
  const finishedIds = new Set(
    blocks.filter((block) => getTaskStatus(block) === 'done').map(getPlanItemId),
  );
  for (const block of completedBlocks) finishedIds.delete(getPlanItemId(block));
  const openBlocks = blocks.filter((block) => getTaskStatus(block) !== 'done');
  const upcomingBlocks = openBlocks.filter(({ status }) => status === 'approved');
  const bookedIds = new Set([...completedBlocks, ...upcomingBlocks].map(getPlanItemId));
  const missedCount = openBlocks.filter(
    (block) =>
      block.status === 'missed' &&
      (getTaskStatus(block) === 'todo' || !bookedIds.has(getPlanItemId(block))),
  ).length;
  const doneCount = completedBlocks.length + finishedIds.size;
  return { blockCount: doneCount + upcomingBlocks.length + missedCount, doneCount, missedCount };
}
