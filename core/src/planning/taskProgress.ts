import { type RecordSet, selectByField } from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { toInstant } from '../time/intervals.ts';
import { sumBlockMinutes } from './bookedBlocks.ts';

export const MIN_SESSION_MIN = 30;
export const MAX_SESSION_MIN = 120;

const MAX_UNSPLIT_ESTIMATE_MIN = 60;

export type TaskProgress = {
  doneMin: number;
  /** Approved and not yet ended. */
  scheduledMin: number;
  /** The part of the estimate that is neither done nor scheduled; 0 without an estimate. */
  remainingMin: number;
};

type ProgressTask = Pick<Task, 'id' | 'estimateMin' | 'status'>;

export function isTaskSplittable(task: Pick<Task, 'estimateMin' | 'isSingleSession'>): boolean {
  return !task.isSingleSession && (task.estimateMin ?? 0) > MAX_UNSPLIT_ESTIMATE_MIN;
}

/** `blocks` are the task's own. */
export function computeTaskProgress(
  task: Omit<ProgressTask, 'id'>,
  blocks: readonly Block[],
  now: number,
): TaskProgress {
  const estimateMin = task.status === 'done' ? 0 : (task.estimateMin ?? 0);
  if (blocks.length === 0) return { doneMin: 0, scheduledMin: 0, remainingMin: estimateMin };
  const nowInstant = toInstant(now);
  const doneMin = sumBlockMinutes(blocks.filter(({ status }) => status === 'completed'));
  const scheduledMin = sumBlockMinutes(
    blocks.filter(({ status, end }) => status === 'approved' && end > nowInstant),
  );
  // An open task that has used up its estimate gets one short session, so it stays in the plans.
  const unfinishedMin =
    estimateMin > doneMin ? estimateMin - doneMin : Math.min(estimateMin, MIN_SESSION_MIN);
  return { doneMin, scheduledMin, remainingMin: Math.max(0, unfinishedMin - scheduledMin) };
}

export function getTaskProgress(
  records: Pick<RecordSet, 'block'>,
  task: ProgressTask,
  now: number,
): TaskProgress {
  return computeTaskProgress(task, selectByField(records.block, 'taskId', [task.id]), now);
}

/** The blocks of `tasks` by task id, in one pass over the table. */
export function groupBlocksByTask(
  records: Pick<RecordSet, 'block'>,
  tasks: readonly Pick<Task, 'id'>[],
): Map<string | null, Block[]> {
  const blocksByTaskId = new Map<string | null, Block[]>();
  const taskIds = tasks.map(({ id }) => id);
  for (const block of selectByField(records.block, 'taskId', taskIds)) {
    const blocks = blocksByTaskId.get(block.taskId);
    if (blocks) blocks.push(block);
    else blocksByTaskId.set(block.taskId, [block]);
  }
  return blocksByTaskId;
}
