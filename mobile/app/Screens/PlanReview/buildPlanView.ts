import {
  APPROVAL_GRACE_MIN,
  type Block,
  BUFFER_MIN,
  computeFreeTime,
  type FreeTime,
  getBusyIntervals,
  getPlanRange,
  getUser,
  getWorkDay,
  type Goal,
  type Hold,
  type Interval,
  intervalsOverlap,
  listHolds,
  listScheduleItems,
  listStaleBlocks,
  listUnplannedItems,
  type LocalDate,
  mergeIntervals,
  MINUTE_MS,
  type RecordSet,
  type ScheduleItem,
  type Task,
  toInterval,
  type UnplannedCause,
} from '@daylark/core';
import type { StoredPlan } from '@Features/Planning/useStoredPlan';

export type TimelineEntry = { id: string; start: number } & (
  { block: Block } | { item: ScheduleItem } | { hold: Hold }
);

export type PlanSubject = { type: 'task'; record: Task } | { type: 'goal'; record: Goal };

export type UnplannedEntry = PlanSubject & { cause: UnplannedCause };

export type PlanView = {
  /** The plan's blocks and the busy items and holds around them, in time order. Empty without a block. */
  timeline: TimelineEntry[];
  meetingCount: number;
  staleBlocks: Block[];
  /** What remains free once the proposed blocks are approved. */
  freeTime: FreeTime;
  unplannedEntries: UnplannedEntry[];
};

/** The task or goal with the given id, if it still needs time. */
function findOpenSubject(
  records: RecordSet,
  { taskId, goalId }: Partial<Pick<Block, 'taskId' | 'goalId'>>,
): PlanSubject | undefined {
  const task = taskId ? records.task.get(taskId) : undefined;
  if (task) return task.status === 'todo' ? { type: 'task', record: task } : undefined;
  const goal = goalId ? records.goal.get(goalId) : undefined;
  return goal?.status === 'active' ? { type: 'goal', record: goal } : undefined;
}

export function buildPlanView(
  records: RecordSet,
  { plan, proposedBlocks, acceptedBlocks, dismissedBlocks }: StoredPlan,
  options: { date: LocalDate; now: number; includesBacklog: boolean },
): PlanView {
  const { date, now } = options;
  const user = getUser(records);
  const day = getWorkDay(date, user);
  const busyIntervals = [
    ...getBusyIntervals(records, getPlanRange(day)),
    ...proposedBlocks.map(toInterval),
  ];
  const freeTime = computeFreeTime({ ...day, now, busyIntervals });

  // A dismissed block keeps its toggle while its time is free and ahead; then it is unplanned.
  const omittedBlocks = dismissedBlocks.filter(
    (block) => plan?.status === 'draft' && findOpenSubject(records, block),
  );
  const holds = listHolds(records, { range: getPlanRange(day), now });
  const bufferedIntervals = mergeIntervals([...busyIntervals, ...holds], BUFFER_MIN * MINUTE_MS);
  const isRestorable = (block: Block): boolean =>
    Date.parse(block.start) >= now - APPROVAL_GRACE_MIN * MINUTE_MS &&
    !bufferedIntervals.some((interval) => intervalsOverlap(interval, toInterval(block)));
  const restorableBlocks = omittedBlocks.filter(isRestorable);
  const blocks = [...acceptedBlocks, ...proposedBlocks, ...restorableBlocks];
  const blockEntries = blocks.map((block) => ({ id: block.id, ...toInterval(block), block }));

  const range: Interval = {
    start: Math.min(
      Math.max(now, freeTime.period.start),
      ...blockEntries.map(({ start }) => start),
    ),
    end: Math.max(freeTime.period.end, ...blockEntries.map(({ end }) => end)),
  };
  const busyItems = (blocks.length > 0 ? listScheduleItems(records, range) : []).filter(
    ({ busy, block }) => busy && block?.planId !== plan?.id,
  );
  const itemEntries = busyItems.map((item) => ({ id: item.id, start: item.start, item }));
  const holdEntries = holds
    .filter((hold) => blocks.length > 0 && intervalsOverlap(hold, range))
    .map((hold) => ({ id: `${hold.offer.id}-${hold.start}`, start: hold.start, hold }));

  const restorableIds = new Set(restorableBlocks.map(({ taskId, goalId }) => taskId ?? goalId));

  return {
    timeline: [...itemEntries, ...holdEntries, ...blockEntries].sort(
      (first, second) => first.start - second.start,
    ),
    meetingCount: busyItems.filter(({ block }) => block === null).length,
    staleBlocks: plan ? listStaleBlocks(records, { planId: plan.id, now }) : [],
    freeTime,
    unplannedEntries: listUnplannedItems(records, options).flatMap((item) => {
      const subject = findOpenSubject(records, item);
      return subject && !restorableIds.has(subject.record.id)
        ? [{ ...subject, cause: item.cause }]
        : [];
    }),
  };
}
