import { findConflicts } from '../availability/scheduleItems.ts';
import {
  applyChanges,
  getUser,
  type RecordSet,
  toDeletion,
  toUpsert,
} from '../records/recordSet.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { toInterval } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import type { PlannedBlock } from './dailyPlan.ts';
import { getPlanItemId } from './planItems.ts';
import { listDayBlocks } from './planReview.ts';

function isMovable(records: RecordSet, block: Block, now: number): boolean {
  const subject = block.taskId
    ? records.task.get(block.taskId)
    : records.goal.get(block.goalId ?? '');
  const event = records.event.get(block.eventId ?? '');
  const isWritable =
    event && !event.readOnlyReason && records.calendar.get(event.calendarId)?.writable;
  if (!isWritable || !subject || subject.status === 'done' || subject.status === 'paused')
    return false;
  if (block.status !== 'approved') return block.status === 'missed';
  const interval = toInterval(block);
  return (
    now < (interval.start + interval.end) / 2 ||
    findConflicts(records, interval, { ignoredEventId: event.id }).length > 0
  );
}

/**
 * The missed and upcoming blocks of `date`. A block that is over half elapsed stays unless it
 * clashes, and so does a goal's missed session that another session of the day has replaced.
 */
export function listReplanBlocks(
  records: RecordSet,
  { date, now }: { date: LocalDate; now: number },
): Block[] {
  const dayBlocks = listDayBlocks(records, date, getUser(records));
  const isReplaced = ({ status, taskId, goalId, start }: Block): boolean =>
    status === 'missed' &&
    taskId === null &&
    dayBlocks.some((other) => other.goalId === goalId && other.start > start);
  return dayBlocks.filter((block) => isMovable(records, block, now) && !isReplaced(block));
}

/** `records` as if `blocks` had never been approved. */
export function removeBookedBlocks(records: RecordSet, blocks: readonly Block[]): RecordSet {
  const changes = blocks.flatMap(({ id, eventId, taskId }) => {
    const task = records.task.get(taskId ?? '');
    return [
      toDeletion('block', id),
      toDeletion('event', eventId ?? id),
      ...(task ? [toUpsert('task', { ...task, status: 'todo' })] : []),
    ];
  });
  return applyChanges(records, changes);
}

/** Pairs drafted blocks with booked blocks of their subject: by equal start, then in time order. */
export function matchBookedBlocks<Drafted extends PlannedBlock>(
  draftedBlocks: readonly Drafted[],
  bookedBlocks: readonly Block[],
): Map<Drafted, Block> {
  const matches = new Map<Drafted, Block>();
  const unmatchedBlocks = new Set(bookedBlocks);
  for (const needsEqualStart of [true, false]) {
    for (const drafted of draftedBlocks.filter((block) => !matches.has(block))) {
      const booked = [...unmatchedBlocks].find(
        (block) =>
          getPlanItemId(block) === getPlanItemId(drafted) &&
          (!needsEqualStart || Date.parse(block.start) === drafted.start),
      );
      if (booked && unmatchedBlocks.delete(booked)) matches.set(drafted, booked);
    }
  }
  return matches;
}
