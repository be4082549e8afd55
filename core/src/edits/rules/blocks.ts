import { getOpenTaskStatus } from '../../planning/index.ts';
import { getUser } from '../../records/index.ts';
import {
  type Block,
  type CalendarEvent,
  DomainError,
  type Goal,
  type Task,
} from '../../schemas/index.ts';
import { getWorkDate, type Instant, intervalsOverlap, toInterval } from '../../time/index.ts';
import type { EditContext, OmissionCause } from '../editContext.ts';
import { getEventRestriction } from './eventPermissions.ts';
import { insertEvent, listWritableCopies, patchEvent } from './events.ts';

/** The task or goal that a block gives time to. */
export function findSubject(context: EditContext, block: Block): Task | Goal | undefined {
  return context.findRecord('task', block.taskId) ?? context.findRecord('goal', block.goalId);
}

export function getOpenSubject(context: EditContext, block: Block): Task | Goal {
  const subject = findSubject(context, block);
  if (!subject || subject.status === 'done') {
    const message = `The task or goal of block ${block.id} is done or deleted.`;
    throw new DomainError('invalid_state', message);
  }
  return subject;
}

export function listSubjectBlocks(
  context: EditContext,
  field: 'taskId' | 'goalId',
  subjectId: string,
): Block[] {
  return context.listByField('block', field, [subjectId]);
}

/** Consequences skip an event that has become read-only, since no write can reach it. */
export function findWritableEvent(context: EditContext, block: Block): CalendarEvent | undefined {
  const event = context.findRecord('event', block.eventId);
  const calendar = context.findRecord('calendar', event?.calendarId);
  return event && !getEventRestriction(event, calendar) ? event : undefined;
}

export function syncTaskStatus(context: EditContext, taskId: string | null): void {
  const task = context.findRecord('task', taskId);
  if (!task || task.status === 'done') return;
  const blocks = listSubjectBlocks(context, 'taskId', task.id);
  context.updateRecord('task', task.id, { status: getOpenTaskStatus(task, blocks, context.now) });
}

/** Whether `block` is approved and has not ended. */
export function isUpcoming(context: EditContext, block: Block): boolean {
  return block.status === 'approved' && block.end > context.nowInstant;
}

/** Whether the task's upcoming blocks, other than `ignoredIds`, cover its remaining time. */
export function isTaskFullyScheduled(
  context: EditContext,
  taskId: string,
  ignoredIds?: ReadonlySet<string>,
): boolean {
  const task = context.findRecord('task', taskId);
  const blocks = listSubjectBlocks(context, 'taskId', taskId).filter(
    ({ id, status }) => status === 'completed' || !ignoredIds?.has(id),
  );
  return task !== undefined && getOpenTaskStatus(task, blocks, context.now) === 'scheduled';
}

/** The plan of the day on which `start` lies: `planId` if it is that day's, else an approved one. */
export function findPlanIdAt(
  context: EditContext,
  start: Instant,
  planId: string | null,
): string | null {
  const date = getWorkDate(Date.parse(start), getUser(context.initialRecords));
  const [plan] = context.listByField('dailyPlan', 'date', [date]);
  return plan && (plan.id === planId || plan.status === 'approved') ? plan.id : null;
}

/** Names in the edit's response a block that the edit could not write. */
export function omitBlock(context: EditContext, block: Block, cause: OmissionCause): void {
  const { id, start, end } = block;
  const title = findSubject(context, block)?.title ?? null;
  context.omittedBlocks.push({ id, title, start, end, cause });
}

export function overlapsProposedBlock(context: EditContext, block: Block): boolean {
  return context
    .listByField('block', 'planId', block.planId ? [block.planId] : [])
    .filter(({ status }) => status === 'proposed')
    .some((proposed) => intervalsOverlap(toInterval(proposed), toInterval(block)));
}

/** Writes the block's event, under the block's id, to the default calendar. */
export function approveBlock(context: EditContext, block: Block): void {
  const { title } = getOpenSubject(context, block);
  insertEvent(context, block.id, { title, start: block.start, end: block.end });
  context.updateRecord('block', block.id, { status: 'approved', eventId: block.id });
  syncTaskStatus(context, block.taskId);
}

export function deleteBlockEvent(context: EditContext, block: Block): void {
  const event = findWritableEvent(context, block);
  for (const copy of event ? listWritableCopies(context, event) : []) {
    // A copy made in Daylark can belong to another block, or to a booking.
    if (copy === event || copy.source === 'provider') context.deleteRecord('event', copy.id);
  }
}

function markDismissed(context: EditContext, block: Block): void {
  context.updateRecord('block', block.id, { status: 'dismissed', eventId: null });
  syncTaskStatus(context, block.taskId);
}

export function dismissBlock(context: EditContext, block: Block): void {
  deleteBlockEvent(context, block);
  markDismissed(context, block);
}

export function renameFutureEvents(context: EditContext, blocks: Block[], title: string): void {
  for (const block of blocks.filter(({ end }) => end > context.nowInstant)) {
    const event = findWritableEvent(context, block);
    if (event && event.end > context.nowInstant) patchEvent(context, event, { title });
  }
}

/**
 * Prepares the deletion of tasks or goals. A block whose event has ended stays as history, with
 * `field` cleared; every other block is deleted with its event.
 */
export function removeSubjectBlocks(
  context: EditContext,
  field: 'taskId' | 'goalId',
  subjectIds: readonly string[],
): void {
  for (const block of context.listByField('block', field, subjectIds)) {
    const event = context.findRecord('event', block.eventId);
    if (event && event.end <= context.nowInstant) {
      context.updateRecord('block', block.id, { [field]: null });
    } else {
      deleteBlockEvent(context, block);
      context.deleteRecord('block', block.id);
    }
  }
}

/** Moves or dismisses the block of an event that was moved or deleted, here or at its provider. */
export function syncBlockWithEvent(context: EditContext, eventId: string): void {
  const [block] = context.listByField('block', 'eventId', [eventId]);
  if (!block) return;
  const event = context.findRecord('event', eventId);
  // A block needs a time of day, so an event that becomes all-day continues without it.
  if (!event || event.allDay) return markDismissed(context, block);

  const isRescheduled = block.status === 'missed' && event.end > context.nowInstant;
  const status = isRescheduled ? 'approved' : block.status;
  const { start, end } = event;
  const planId = start === block.start ? block.planId : findPlanIdAt(context, start, block.planId);
  context.updateRecord('block', block.id, { start, end, status, planId });
  syncTaskStatus(context, block.taskId);
}
