import { selectNearRange } from '../availability/rangeIndex.ts';
import {
  applyChanges,
  getUser,
  type RecordChange,
  type RecordSet,
  selectByField,
  toUpsert,
} from '../records/recordSet.ts';
import type { Task } from '../schemas/entities/life.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { addDays, getWeekStart } from '../time/dates.ts';
import { toInstant, toInstantRange } from '../time/intervals.ts';
import { getWorkDate } from '../time/workWeek.ts';
import { getDayInterval } from '../time/zones.ts';
import { sumBlockMinutes } from './bookedBlocks.ts';
import { computeTaskProgress, groupBlocksByTask } from './taskProgress.ts';

/** An open task is `scheduled` exactly while its upcoming `blocks` cover what remains of it. */
export function getOpenTaskStatus(
  task: Task,
  blocks: readonly Block[],
  now: number,
): 'todo' | 'scheduled' {
  const { scheduledMin, remainingMin } = computeTaskProgress(task, blocks, now);
  return scheduledMin > 0 && remainingMin === 0 ? 'scheduled' : 'todo';
}

/**
 * Whether completing `block` finishes `task`: it reaches the estimate or, without an estimate, no
 * other session is upcoming. `blocks` are the task's own.
 */
export function isLastSession(
  task: Task,
  block: Block,
  { blocks, now }: { blocks: readonly Block[]; now: number },
): boolean {
  const otherBlocks = blocks.filter(({ id }) => id !== block.id);
  const { doneMin, scheduledMin } = computeTaskProgress(task, otherBlocks, now);
  if (task.estimateMin === null) return scheduledMin === 0;
  return doneMin + sumBlockMinutes([block]) >= task.estimateMin;
}

/** `isLastSession` for a block of `records`; false for a goal's session. */
export function finishesTask(
  records: Pick<RecordSet, 'block' | 'task'>,
  block: Block,
  now: number,
): boolean {
  const task = block.taskId ? records.task.get(block.taskId) : undefined;
  if (!task) return false;
  const blocks = selectByField(records.block, 'taskId', [task.id]);
  return isLastSession(task, block, { blocks, now });
}

/**
 * An approved block that has ended becomes completed if its task is done, and missed otherwise.
 * Each open task with an approved block gets the status that its blocks give it at `now`.
 */
export function finalizeEndedBlocks(
  records: Pick<RecordSet, 'block' | 'task'>,
  now: number,
): RecordChange[] {
  const nowInstant = toInstant(now);
  const openTasks = new Set<Task>();
  const changes: RecordChange[] = [];
  for (const block of selectByField(records.block, 'status', ['approved'])) {
    const task = block.taskId ? records.task.get(block.taskId) : undefined;
    if (task && task.status !== 'done') openTasks.add(task);
    if (block.end > nowInstant) continue;
    const status = task?.status === 'done' ? 'completed' : 'missed';
    changes.push(toUpsert('block', { ...block, status }));
  }
  const blocksByTaskId = groupBlocksByTask(records, [...openTasks]);
  for (const task of openTasks) {
    const status = getOpenTaskStatus(task, blocksByTaskId.get(task.id) ?? [], now);
    if (status !== task.status) changes.push(toUpsert('task', { ...task, status }));
  }
  return changes;
}

/** `records` as they are once `finalizeEndedBlocks` has run at `now`. */
export function getFinalizedRecords(records: RecordSet, now: number): RecordSet {
  return applyChanges(records, finalizeEndedBlocks(records, now));
}

/**
 * By task id, the latest missed block of each task that is still to do and has had no session
 * booked or completed since.
 */
export function getMissedTaskBlocks(
  records: Pick<RecordSet, 'block' | 'task'>,
): Map<string, Block> {
  const tasks = selectByField(records.block, 'status', ['missed']).flatMap(({ taskId }) => {
    const task = taskId ? records.task.get(taskId) : undefined;
    return task?.status === 'todo' ? [task] : [];
  });
  const missedBlocks = new Map<string, Block>();
  groupBlocksByTask(records, tasks).forEach((blocks, taskId) => {
    const latestBlock = blocks
      .filter(({ status }) => status !== 'proposed' && status !== 'dismissed')
      .reduce((latest, block) => (block.start > latest.start ? block : latest));
    if (taskId && latestBlock.status === 'missed') missedBlocks.set(taskId, latestBlock);
  });
  return missedBlocks;
}

/**
 * The sessions of active goals and unfinished tasks that ended this week or yesterday without being
 * marked done, latest first. A task's session is omitted once the rest of the task has time again.
 */
export function listUnmarkedSessions(
  records: Pick<RecordSet, 'user' | 'block' | 'goal' | 'task'>,
  now: number,
): Block[] {
  const user = getUser(records);
  const today = getWorkDate(now, user);
  const weekStart = getWeekStart(today);
  const firstDate = weekStart === today ? addDays(today, -1) : weekStart;
  const range = { start: getDayInterval(firstDate, user.timeZone).start, end: now };
  const bounds = toInstantRange(range);
  return selectNearRange(records.block, range)
    .filter(
      ({ status, taskId, goalId, end }) =>
        (status === 'approved' || status === 'missed') &&
        end > bounds.start &&
        end <= bounds.end &&
        (taskId
          ? records.task.get(taskId)?.status === 'todo'
          : goalId !== null && records.goal.get(goalId)?.status === 'active'),
    )
    .sort((first, second) => Date.parse(second.start) - Date.parse(first.start));
}
