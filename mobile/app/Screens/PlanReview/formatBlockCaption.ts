import { PLAN_TEXT } from '@Constants/Text/plan';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import {
  type Block,
  formatDuration,
  getBlockReason,
  getUser,
  type LocalDate,
  type RecordSet,
} from '@daylark/core';
import { formatDue, formatShortDue } from '@Features/Tasks/formatDue';

const TEXT = PLAN_TEXT.block;

/** Why a proposed or approved block is in the plan; for any other block, its status. */
export function formatBlockCaption(records: RecordSet, block: Block, today: LocalDate): string {
  if (block.status !== 'proposed' && block.status !== 'approved') return TEXT[block.status];
  const user = getUser(records);
  const reason = getBlockReason(records, block);
  switch (reason.type) {
    case 'overdue':
      return TASKS_TEXT.overdueSince(formatShortDue(reason.due, today, user));
    case 'due': {
      const dueText = TASKS_TEXT.due(formatDue(reason.due, today, user));
      return reason.isLate ? TEXT.late(dueText) : dueText;
    }
    case 'goalBehind':
      return block.status === 'proposed'
        ? TEXT.goalBehind(formatDuration(reason.remainingMin))
        : TEXT.goalSession;
    default:
      return TEXT[reason.type];
  }
}
