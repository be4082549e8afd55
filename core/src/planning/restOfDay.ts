import { listScheduleItems, type ScheduleItem } from '../availability/scheduleItems.ts';
import { getUser, type RecordSet, selectByField } from '../records/recordSet.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { getDurationMin } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { getWorkDate, getWorkDayInterval } from '../time/workWeek.ts';
import { sumBlockMinutes } from './bookedBlocks.ts';
import { MIN_SESSION_MIN } from './taskProgress.ts';

const MIN_ASSUMED_SESSION_MIN = 60;

export type SessionPosition = {
  /** Starts at 1. */
  sessionNumber: number;
  /** Assumes that the unbooked minutes take sessions as long as the task's longest. */
  sessionCount: number;
  /** The part of the estimate that this session and the earlier ones leave. */
  minutesAfter: number;
};

/** Today's events and blocks that have not ended, in time order, with the all-day events. */
export function listRemainingItems(records: RecordSet, now: number): ScheduleItem[] {
  const user = getUser(records);
  const { end } = getWorkDayInterval(getWorkDate(now, user), user);
  return listScheduleItems(records, { start: now, end }).filter(({ visible }) => visible);
}

/** The free intervals that are long enough for a session. */
export function listUsableGaps(freeIntervals: readonly Interval[]): Interval[] {
  return freeIntervals.filter((interval) => getDurationMin(interval) >= MIN_SESSION_MIN);
}

/** Null unless `block` is one of several sessions that its task needs. */
export function getSessionPosition(
  records: Pick<RecordSet, 'block' | 'task'>,
  block: Block,
): SessionPosition | null {
  const task = block.taskId ? records.task.get(block.taskId) : undefined;
  if (!task?.estimateMin) return null;
  const otherBlocks = selectByField(records.block, 'taskId', [task.id]).filter(
    ({ id, status }) => id !== block.id && (status === 'approved' || status === 'completed'),
  );
  const earlierBlocks = otherBlocks.filter(
    ({ start, status }) =>
      start < block.start || (status === 'completed' && block.status !== status),
  );
  const sessionMins = [block, ...otherBlocks].map((session) => sumBlockMinutes([session]));
  const unbookedMin = Math.max(0, task.estimateMin - sumBlockMinutes([block, ...otherBlocks]));
  const sessionCount =
    sessionMins.length + Math.ceil(unbookedMin / Math.max(MIN_ASSUMED_SESSION_MIN, ...sessionMins));
  if (sessionCount === 1) return null;
  return {
    sessionNumber: earlierBlocks.length + 1,
    sessionCount,
    minutesAfter: Math.max(0, task.estimateMin - sumBlockMinutes([block, ...earlierBlocks])),
  };
}
