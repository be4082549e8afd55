import { PLAN_TEXT } from '@Constants/Text/plan';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import {
  type BlockReason,
  formatDuration,
  formatTimeRange,
  getBlockReason,
  getUser,
  getWorkDate,
  type PlannedBlock,
  type RecordSet,
} from '@daylark/core';
import { formatDue, formatShortDue } from '@Features/Tasks/formatDue';

const TEXT = PLAN_TEXT.block;

function formatDeadline(
  records: RecordSet,
  { due, isOverdue, isLate }: BlockReason & { type: 'task' },
  now: number,
): string {
  if (!due) return TEXT.noDueDate;
  const user = getUser(records);
  const today = getWorkDate(now, user);
  if (isOverdue) return TASKS_TEXT.overdueSince(formatShortDue(due, today, user));
  const dueText = TASKS_TEXT.due(formatDue(due, today, user));
  return isLate ? TEXT.late(dueText) : dueText;
}

/** One or two lines with the block's time and why it is there. `records` hold it as approved. */
export function formatBlockCaption(records: RecordSet, block: PlannedBlock, now: number): string[] {
  const time = formatTimeRange(block, getUser(records));
  const reason = getBlockReason(records, block, now);
  if (reason.type === 'goal') {
    const { remainingMin } = reason;
    return [
      `${time} · ${remainingMin > 0 ? TEXT.goalRemaining(formatDuration(remainingMin)) : TEXT.goalMet}`,
    ];
  }
  const { position } = reason;
  const deadline = formatDeadline(records, reason, now);
  if (!position) return [`${time} · ${deadline}`];
  return [
    `${time} · ${TASKS_TEXT.session(position)}`,
    position.minutesAfter > 0
      ? `${deadline} · ${TASKS_TEXT.leftAfter(position.minutesAfter)}`
      : deadline,
  ];
}
