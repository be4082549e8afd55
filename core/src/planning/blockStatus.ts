import { selectNearRange } from '../availability/rangeIndex.ts';
import {
  applyChanges,
  getUser,
  type RecordChange,
  type RecordSet,
  selectByField,
  toUpsert,
} from '../records/recordSet.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { addDays, getWeekStart } from '../time/dates.ts';
import { toInstant, toInstantRange } from '../time/intervals.ts';
import { getWorkDate, getWorkDayInterval } from '../time/workWeek.ts';
import { getDayInterval } from '../time/zones.ts';

/**
 * An approved block that has ended becomes completed if its task is done, and missed otherwise.
 * A task with no approved block left returns to `todo`.
 */
export function finalizeEndedBlocks(
  records: Pick<RecordSet, 'block' | 'task'>,
  now: number,
): RecordChange[] {
  const nowInstant = toInstant(now);
  const approvedBlocks = selectByField(records.block, 'status', ['approved']);
  const skippedTaskIds = new Set(
    approvedBlocks.filter(({ end }) => end > nowInstant).map(({ taskId }) => taskId),
  );
  const changes: RecordChange[] = [];
  for (const block of approvedBlocks) {
    if (block.end > nowInstant) continue;
    const task = block.taskId ? records.task.get(block.taskId) : undefined;
    const status = task?.status === 'done' ? 'completed' : 'missed';
    changes.push(toUpsert('block', { ...block, status }));
    if (task?.status === 'scheduled' && !skippedTaskIds.has(task.id)) {
      changes.push(toUpsert('task', { ...task, status: 'todo' }));
      skippedTaskIds.add(task.id);
    }
  }
  return changes;
}

/** `records` as they are once `finalizeEndedBlocks` has run at `now`. */
export function getFinalizedRecords(records: RecordSet, now: number): RecordSet {
  return applyChanges(records, finalizeEndedBlocks(records, now));
}

/** By task id, the latest block that was missed today, for each task that is still to do. */
export function getMissedTaskBlocks(
  records: Pick<RecordSet, 'user' | 'block' | 'task'>,
  now: number,
): Map<string, Block> {
  const user = getUser(records);
  const day = getWorkDayInterval(getWorkDate(now, user), user);
  const dayStart = toInstant(day.start);
  const blocksByTaskId = new Map<string, Block>();
  for (const block of selectNearRange(records.block, day)) {
    const { status, taskId, end } = block;
    if (status !== 'missed' || !taskId || records.task.get(taskId)?.status !== 'todo') continue;
    if (end >= (blocksByTaskId.get(taskId)?.end ?? dayStart)) blocksByTaskId.set(taskId, block);
  }
  return blocksByTaskId;
}

/**
 * The sessions of active goals that ended this week or yesterday without being marked done, latest
 * first. Completing or dismissing a session removes it from the list.
 */
export function listUnmarkedSessions(
  records: Pick<RecordSet, 'user' | 'block' | 'goal'>,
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
        taskId === null &&
        goalId !== null &&
        records.goal.get(goalId)?.status === 'active',
    )
    .sort((first, second) => Date.parse(second.start) - Date.parse(first.start));
}
