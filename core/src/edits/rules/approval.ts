import type { InferType } from 'yup';

import { applyChanges, getUser, toDeletion } from '../../records/index.ts';
import type { Block, shownBlockSchema } from '../../schemas/index.ts';
import { getWorkDate, intervalsOverlap, toInterval } from '../../time/index.ts';
import { EditContext, type OmissionCause } from '../editContext.ts';
import { areSlotsFree } from './availability.ts';
import {
  approveBlock,
  dismissBlock,
  findSubject,
  findWritableEvent,
  isTaskFullyScheduled,
  listSubjectBlocks,
  omitBlock,
  syncBlockWithEvent,
} from './blocks.ts';
import { patchEvent } from './events.ts';

/** A block as Plan Review showed it. With `previousStart` it is a move of a booked block. */
export type ShownBlock = InferType<typeof shownBlockSchema>;

type Placement = { block: Block; previousStart: string | undefined };

export function toShownBlock({ id, taskId, goalId, start, end, status }: Block): ShownBlock {
  return { id, taskId, goalId, start, end, isDismissed: status === 'dismissed' };
}

function isBooked(block: Block | undefined): block is Block {
  return block !== undefined && block.status !== 'proposed' && block.status !== 'dismissed';
}

/** Whether blocks outside `shownIds`, such as another phone's, already do the work of `block`. */
function isDuplicate(context: EditContext, block: Block, shownIds: ReadonlySet<string>): boolean {
  if (block.taskId) return isTaskFullyScheduled(context, block.taskId, shownIds);
  const user = getUser(context.initialRecords);
  const date = getWorkDate(Date.parse(block.start), user);
  return listSubjectBlocks(context, 'goalId', block.goalId ?? '').some(
    ({ id, status, start }) =>
      !shownIds.has(id) &&
      (status === 'approved' || status === 'completed') &&
      getWorkDate(Date.parse(start), user) === date,
  );
}

/** Why a placement is impossible whatever its time; null if only its time can prevent it. */
function findOmissionCause(
  context: EditContext,
  { block, previousStart }: Placement,
  shownIds: ReadonlySet<string>,
): OmissionCause | null {
  const subject = findSubject(context, block);
  if (!subject || subject.status === 'done' || subject.status === 'paused') return 'subjectClosed';
  if (!previousStart) return isDuplicate(context, block, shownIds) ? 'alreadyScheduled' : null;
  const stored = context.findRecord('block', block.id);
  const isUnchanged = stored?.start === previousStart && stored.status !== 'completed';
  return isUnchanged && findWritableEvent(context, stored) ? null : 'blockChanged';
}

/** Moved blocks vacate their old times. A move that fails does not, so the rest is checked again. */
function selectFreePlacements(context: EditContext, placements: Placement[]): Placement[] {
  const vacatingChanges = placements
    .filter(({ previousStart }) => previousStart)
    .flatMap(({ block }) => [
      toDeletion('block', block.id),
      toDeletion('event', context.getRecord('block', block.id).eventId ?? block.id),
    ]);
  const records = applyChanges(context.toRecordSet(), vacatingChanges);
  const vacatedContext = new EditContext(records, context.now, { arrivedAt: context.arrivedAt });
  const freePlacements: Placement[] = [];
  for (const placement of placements) {
    const interval = toInterval(placement.block);
    const isFree =
      areSlotsFree(vacatedContext, [placement.block]) &&
      !freePlacements.some(({ block }) => intervalsOverlap(interval, toInterval(block)));
    if (isFree) {
      freePlacements.push(placement);
    } else if (placement.previousStart) {
      const otherPlacements = placements.filter((other) => other !== placement);
      return selectFreePlacements(context, otherPlacements);
    }
  }
  return freePlacements;
}

function writePlacement(context: EditContext, { block, previousStart }: Placement): void {
  if (!previousStart) {
    context.putRecord('block', block);
    return approveBlock(context, block);
  }
  const { eventId } = context.updateRecord('block', block.id, { planId: block.planId });
  const event = context.getRecord('event', eventId ?? block.id);
  patchEvent(context, event, { start: block.start, end: block.end });
  syncBlockWithEvent(context, event.id);
}

function writeDismissal(context: EditContext, { block, previousStart }: Placement): void {
  const stored = context.findRecord('block', block.id);
  if (!isBooked(stored)) {
    if (findSubject(context, block)) context.putRecord('block', { ...block, status: 'dismissed' });
  } else if (previousStart && stored.status !== 'completed') {
    dismissBlock(context, stored);
  }
}

/**
 * Makes `shownBlocks` the plan's content, whatever draft is stored, and reports each block that is
 * impossible through `omitBlock`. A block that is already booked changes only by `previousStart`.
 */
export function approveShownBlocks(
  context: EditContext,
  planId: string,
  shownBlocks: readonly ShownBlock[],
): void {
  const { id: userId } = getUser(context.initialRecords);
  const shownIds = new Set(shownBlocks.map(({ id }) => id));
  const placements: Placement[] = [];
  for (const { id, start, end, taskId, goalId, previousStart, isDismissed } of shownBlocks) {
    const owner = { userId, planId, taskId: taskId ?? null, goalId: goalId ?? null };
    const block: Block = { id, ...owner, start, end, eventId: null, status: 'proposed' };
    const stored = context.findRecord('block', id);
    const isInPlace = !previousStart || (stored?.start === start && stored.end === end);
    if (isDismissed) writeDismissal(context, { block, previousStart });
    else if (!(isBooked(stored) && isInPlace)) placements.push({ block, previousStart });
  }

  const causes = placements.map((placement) => findOmissionCause(context, placement, shownIds));
  const candidates = placements.filter((_placement, index) => !causes[index]);
  const freePlacements = selectFreePlacements(context, candidates);
  placements.forEach((placement, index) => {
    if (freePlacements.includes(placement)) writePlacement(context, placement);
    else omitBlock(context, placement.block, causes[index] ?? 'slotTaken');
  });

  for (const block of context.listByField('block', 'planId', [planId])) {
    // Reopening its task or goal would otherwise restore a block that was never approved.
    const isReleased =
      block.status === 'dismissed' && findSubject(context, block)?.status === 'done';
    if (block.status === 'proposed' || isReleased) context.deleteRecord('block', block.id);
  }
}
