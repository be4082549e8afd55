import { isLastSession } from '../../planning/index.ts';
import { type Block, type BlockStatus, DomainError } from '../../schemas/index.ts';
import type { EditContext } from '../editContext.ts';
import { assertSlotsFree } from './availability.ts';
import {
  approveBlock,
  dismissBlock,
  getOpenSubject,
  isTaskFullyScheduled,
  listSubjectBlocks,
  overlapsProposedBlock,
  syncTaskStatus,
} from './blocks.ts';
import { completeBlock, reopenBlock } from './completion.ts';
import { setTaskStatus } from './tasks.ts';

/** A proposed block becomes approved only with its plan. */
const NEXT_STATUSES: Record<BlockStatus, readonly BlockStatus[]> = {
  proposed: ['dismissed'],
  approved: ['dismissed', 'completed', 'missed'],
  dismissed: ['proposed', 'approved', 'missed'],
  completed: ['dismissed', 'approved', 'missed'],
  missed: ['dismissed', 'completed', 'approved'],
};

function createStateError(block: Block, cause: string): DomainError {
  return new DomainError('invalid_state', `status: block ${block.id} ${cause}.`, 'status');
}

function restoreProposal(context: EditContext, block: Block): void {
  if (context.findRecord('dailyPlan', block.planId)?.status !== 'draft') {
    throw createStateError(block, 'is not part of a draft plan');
  }
  if (isTaskFullyScheduled(context, getOpenSubject(context, block).id)) {
    throw createStateError(block, 'belongs to a task that is already scheduled');
  }
  if (overlapsProposedBlock(context, block)) {
    throw new DomainError('slot_taken', 'status: another proposed block has this time.', 'status');
  }
  context.assertIdUnused('event', block.id);
  context.updateRecord('block', block.id, { status: 'proposed' });
}

function undoDismissal(context: EditContext, block: Block): void {
  const hasEnded = block.end <= context.nowInstant;
  if (!hasEnded) {
    if (block.taskId && isTaskFullyScheduled(context, block.taskId)) {
      throw createStateError(block, 'belongs to a task that is already scheduled');
    }
    const start = block.start > context.nowInstant ? block.start : context.nowInstant;
    assertSlotsFree(context, [{ start, end: block.end }], 'status');
  }
  approveBlock(context, block);
  if (hasEnded) context.updateRecord('block', block.id, { status: 'missed' });
}

/**
 * Completing a task's last session finishes the task, and undoing that reopens it. `approved` and
 * `missed` both mean "neither done nor dismissed": the clock decides which of the two results.
 */
export function setBlockStatus(context: EditContext, block: Block, status: BlockStatus): void {
  if (status === block.status) return;
  if (!NEXT_STATUSES[block.status].includes(status)) {
    throw createStateError(block, `cannot change from ${block.status} to ${status}`);
  }
  if (status === 'dismissed') return dismissBlock(context, block);
  if (status === 'proposed') return restoreProposal(context, block);

  const task = context.findRecord('task', block.taskId);
  if (status === 'completed') {
    const hasStarted = block.start <= context.nowInstant;
    const blocks = task ? listSubjectBlocks(context, 'taskId', task.id) : [];
    const finishesTask = task && isLastSession(task, block, { blocks, now: context.now });
    // Finishing the task releases a block that has not started.
    if (hasStarted || !finishesTask) completeBlock(context, block);
    if (finishesTask) setTaskStatus(context, task, 'done');
    return syncTaskStatus(context, block.taskId);
  }

  const reopensTask = task?.status === 'done' && ['completed', 'dismissed'].includes(block.status);
  if (block.status !== 'dismissed') reopenBlock(context, block);
  else if (!reopensTask) undoDismissal(context, block);
  if (reopensTask) setTaskStatus(context, task, 'todo');
  syncTaskStatus(context, block.taskId);
}
