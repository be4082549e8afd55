import {
  createNamedItemPredicate,
  type DraftBlock,
  type FreeTime,
  getFreeTimeOnDate,
  getPlanItemId,
  getTaskProgress,
  getUser,
  type Goal,
  groupByDueTime,
  listUnfinishedTasks,
  type LocalDate,
  type RecordSet,
  type ReviewDraft,
  selectIncludedBlocks,
  simulateApproval,
  type Task,
  type UnplannedCause,
  type UnplannedItem,
} from '@daylark/core';

import { buildTimeline, type TimelineSegment } from './buildTimeline';

export type PlanSubject = { type: 'task'; record: Task } | { type: 'goal'; record: Goal };

export type UnplannedEntry = PlanSubject & { cause: UnplannedCause };

export type PlanView = {
  /** The records as they will be after approval. */
  plannedRecords: RecordSet;
  includedBlocks: DraftBlock[];
  timeline: TimelineSegment[];
  /** What remains free after approval. */
  freeTime: FreeTime;
  overdueCount: number;
  /** False without a deadline, and while one cannot be judged for lack of an estimate. */
  hasKnownDeadlines: boolean;
  /** The unplanned items that show by name, and the rest. Neither has one that shows as a block. */
  namedEntries: UnplannedEntry[];
  backlogEntries: UnplannedEntry[];
};

function toEntries(
  records: RecordSet,
  { taskId = '', goalId = '', cause }: UnplannedItem,
): UnplannedEntry[] {
  const task = records.task.get(taskId);
  if (task) return [{ type: 'task', record: task, cause }];
  const goal = records.goal.get(goalId);
  return goal ? [{ type: 'goal', record: goal, cause }] : [];
}

export function buildPlanView(
  { records, blocks, unplannedItems, riskIds, replanBlocks }: ReviewDraft,
  { date, now }: { date: LocalDate; now: number },
): PlanView {
  const user = getUser(records);
  const includedBlocks = selectIncludedBlocks(blocks);
  const plannedRecords = simulateApproval(records, includedBlocks);
  const freeTime = getFreeTimeOnDate(plannedRecords, { date, now });
  const timeline = buildTimeline(records, { date, now, blocks, freeTime });

  const isUrgent = createNamedItemPredicate(records, { date, riskIds });
  const replanIds = new Set(replanBlocks.map(getPlanItemId));
  const isNamed = (item: UnplannedItem): boolean =>
    isUrgent(item) || replanIds.has(getPlanItemId(item));
  const shownIds = new Set(
    timeline.flatMap(({ entries }) =>
      entries.flatMap((entry) => ('block' in entry ? getPlanItemId(entry.block) : [])),
    ),
  );
  const items = unplannedItems.filter((item) => !shownIds.has(getPlanItemId(item)));
  const datedTasks = listUnfinishedTasks(records.task).filter(({ due }) => due !== null);

  return {
    plannedRecords,
    includedBlocks,
    timeline,
    freeTime,
    overdueCount: groupByDueTime(datedTasks, user.timeZone).reduce(
      (count, { dueTime, tasks }) => (dueTime <= now ? count + tasks.length : count),
      0,
    ),
    hasKnownDeadlines:
      datedTasks.length > 0 && datedTasks.every(({ estimateMin }) => estimateMin !== null),
    namedEntries: items.filter(isNamed).flatMap((item) => toEntries(records, item)),
    backlogEntries: items
      .filter((item) => !isNamed(item))
      .flatMap((item) => toEntries(records, item)),
  };
}

/** A goal's session length, or what remains of a task. */
export function getUnplannedMin(
  records: RecordSet,
  { type, record }: PlanSubject,
  now: number,
): number {
  return type === 'task' ? getTaskProgress(records, record, now).remainingMin : record.sessionMin;
}
