import {
  DAY_MS,
  DEFAULT_TASK_ESTIMATE_MIN,
  filterRecords,
  getDayInterval,
  getTaskProgress,
  getUnavailableIntervals,
  getUser,
  type Interval,
  isTaskSplittable,
  listUnfinishedTasks,
  MAX_SESSION_MIN,
  MINUTE_MS,
  type RecordSet,
  sortByDue,
  subtractIntervals,
  toLocalDate,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

export type BlockOption = {
  kind: 'task' | 'goal';
  record: { id: string; title: string; boardId: string };
  /** A session of what remains of the task, or the goal's session length. */
  durationMin: number;
};

type BlockOptions = {
  /** The first free time on the chosen day, at or after the chosen start. */
  freeInterval: Interval | undefined;
  options: BlockOption[];
  /** Whether some tasks or goals show only after a search. */
  isTruncated: boolean;
};

const MAX_TASK_COUNT = 4;
const MAX_GOAL_COUNT = 3;
const MIN_BLOCK_MS = 15 * MINUTE_MS;

function findFreeInterval(records: RecordSet, start: number, now: number): Interval | undefined {
  const { timeZone } = getUser(records);
  const day = getDayInterval(toLocalDate(start, timeZone), timeZone);
  const earliestStart = Math.ceil(now / MIN_BLOCK_MS) * MIN_BLOCK_MS;
  const range = { start: start < now ? earliestStart : start, end: day.end + DAY_MS };
  return subtractIntervals([range], getUnavailableIntervals(records, { range, now })).find(
    (interval) => interval.start < day.end && interval.end - interval.start >= MIN_BLOCK_MS,
  );
}

/** The unscheduled tasks, soonest due first, and the active goals whose titles contain `query`. */
export function useBlockOptions(start: number, query: string): BlockOptions {
  const records = useRecords();
  const now = useNow();
  const { timeZone } = getUser(records);
  const tasks = useMemo(
    () =>
      sortByDue(
        listUnfinishedTasks(records.task).filter(({ status }) => status === 'todo'),
        timeZone,
      ),
    [records.task, timeZone],
  );
  const goals = filterRecords(records.goal, ({ status }) => status === 'active').sort(
    (first, second) => first.title.localeCompare(second.title),
  );
  const searchText = query.trim().toLowerCase();
  const matchesQuery = ({ title }: { title: string }): boolean =>
    title.toLowerCase().includes(searchText);

  return {
    freeInterval: findFreeInterval(records, start, now),
    isTruncated: tasks.length > MAX_TASK_COUNT || goals.length > MAX_GOAL_COUNT,
    options: [
      ...tasks
        .filter(matchesQuery)
        .slice(0, MAX_TASK_COUNT)
        .map<BlockOption>((record) => ({
          kind: 'task',
          record,
          durationMin: Math.min(
            getTaskProgress(records, record, now).remainingMin || DEFAULT_TASK_ESTIMATE_MIN,
            isTaskSplittable(record) ? MAX_SESSION_MIN : Infinity,
          ),
        })),
      ...goals
        .filter(matchesQuery)
        .slice(0, MAX_GOAL_COUNT)
        .map<BlockOption>((record) => ({ kind: 'goal', record, durationMin: record.sessionMin })),
    ],
  };
}
