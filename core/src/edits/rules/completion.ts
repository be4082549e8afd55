import type { Block } from '../../schemas/index.ts';
import { DAY_MS, type Instant, MINUTE_MS, toInstant } from '../../time/index.ts';
import type { EditContext } from '../editContext.ts';
import { areSlotsFree } from './availability.ts';
import {
  approveBlock,
  deleteBlockEvent,
  dismissBlock,
  findSubject,
  findWritableEvent,
  overlapsProposedBlock,
} from './blocks.ts';
import { insertEvent, patchEvent } from './events.ts';

function getCurrentMinute({ now }: EditContext): Instant {
  return toInstant(now - (now % MINUTE_MS));
}

/** In time order, so that the result does not depend on the order of the table. */
function listUnendedBlocks(context: EditContext, blocks: Block[]): Block[] {
  return blocks
    .filter(({ end }) => end > context.nowInstant)
    .sort((left, right) => (left.start + left.id < right.start + right.id ? -1 : 1));
}

/**
 * A running block's event ends now, and one that has not started is deleted. The block keeps its own
 * times, which `reopenBlock` restores.
 */
export function completeBlock(context: EditContext, block: Block): void {
  const event = findWritableEvent(context, block);
  const currentMinute = getCurrentMinute(context);
  if (event && event.start <= context.nowInstant) {
    // An event cannot be empty, so one that started in this minute keeps that minute.
    const end =
      event.start < currentMinute ? currentMinute : toInstant(Date.parse(event.start) + MINUTE_MS);
    if (end < event.end) patchEvent(context, event, { end });
  } else if (event) {
    deleteBlockEvent(context, block);
    context.updateRecord('block', block.id, { eventId: null });
  }
  context.updateRecord('block', block.id, { status: 'completed' });
}

/** A task that is finished within a day of its latest session was finished in that session. */
export function completeEndedSession(context: EditContext, blocks: Block[]): void {
  const [latestBlock] = blocks
    .filter(({ status }) => status !== 'proposed' && status !== 'dismissed')
    .filter(({ start }) => start <= context.nowInstant)
    .sort((left, right) => (left.start + left.id > right.start + right.id ? -1 : 1));
  if (!latestBlock || latestBlock.end > context.nowInstant) return;
  if (context.now - Date.parse(latestBlock.end) < DAY_MS) completeBlock(context, latestBlock);
}

/** Writes the event of a block that was completed early again, or dismisses it if its time is taken. */
function rebookBlock(context: EditContext, block: Block): void {
  const { id, start, end } = block;
  const subject = findSubject(context, block);
  if (!subject || !areSlotsFree(context, [block])) return dismissBlock(context, block);
  insertEvent(context, id, { title: subject.title, start, end });
  context.updateRecord('block', id, { status: 'approved', eventId: id });
}

/** Reverses `completeBlock`. The block is missed if it has ended or its remainder was taken. */
export function reopenBlock(context: EditContext, block: Block): void {
  if (block.status === 'completed' && block.eventId === null && block.start > context.nowInstant)
    return rebookBlock(context, block);
  const event = findWritableEvent(context, block);
  const wasShortened = event !== undefined && event.end < block.end;
  const start = event && event.end > context.nowInstant ? event.end : context.nowInstant;
  const canResume =
    block.end > context.nowInstant &&
    (!wasShortened || areSlotsFree(context, [{ start, end: block.end }]));
  if (canResume && wasShortened) patchEvent(context, event, { end: block.end });
  context.updateRecord('block', block.id, { status: canResume ? 'approved' : 'missed' });
}

/**
 * Frees the future `blocks` of a finished task or goal. Those that the user had dismissed are
 * deleted, so the dismissed ones that remain are exactly what `restoreBlocks` must bring back.
 */
export function releaseBlocks(context: EditContext, blocks: Block[]): void {
  for (const block of listUnendedBlocks(context, blocks)) {
    if (block.status === 'dismissed') {
      context.deleteRecord('block', block.id);
    } else if (block.status === 'approved' && block.start < getCurrentMinute(context)) {
      completeBlock(context, block);
    } else if (block.status === 'approved' || block.status === 'proposed') {
      dismissBlock(context, block);
    }
  }
}

function restoreReleasedBlock(context: EditContext, block: Block): void {
  const planStatus = context.findRecord('dailyPlan', block.planId)?.status;
  const isDraft = planStatus === 'draft';
  const canRestore =
    planStatus !== 'expired' &&
    !context.findRecord('event', block.id) &&
    !(isDraft && overlapsProposedBlock(context, block)) &&
    areSlotsFree(context, [block]);
  // A block left dismissed would keep its task or goal out of that day's next draft.
  if (!canRestore) context.deleteRecord('block', block.id);
  else if (isDraft) context.updateRecord('block', block.id, { status: 'proposed' });
  else approveBlock(context, block);
}

/** Reverses `releaseBlocks` for each block whose time is still free. */
export function restoreBlocks(context: EditContext, blocks: Block[]): void {
  for (const block of listUnendedBlocks(context, blocks)) {
    if (block.status === 'completed') reopenBlock(context, block);
    if (block.status === 'dismissed') restoreReleasedBlock(context, block);
  }
}
