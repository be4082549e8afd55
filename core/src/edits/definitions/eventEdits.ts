import { type EventChanges, mergeEventFields } from '../../records/index.ts';
import {
  type CalendarEvent,
  DomainError,
  eventDeletionSchema,
  type EventFields,
  eventSchema,
  eventTimesSchema,
  eventUpdateSchema,
  eventWriteResolutionSchema,
  isDeletedAtProvider,
  parseInput,
} from '../../schemas/index.ts';
import { getBuiltInCalendar } from '../defaults.ts';
import { defineEdit } from '../defineEdit.ts';
import type { EditContext } from '../editContext.ts';
import { syncBlockWithEvent } from '../rules/blocks.ts';
import {
  computeEventChecksum,
  setOverriddenEdit,
  updateOverriddenEdit,
} from '../rules/eventConflicts.ts';
import { canChangeCalendar, getEventRestriction } from '../rules/eventPermissions.ts';
import {
  assertCalendarWritable,
  createReadOnlyCalendarError,
  insertEvent,
  listWritableCopies,
  normalizeEventTimes,
  patchEvent,
} from '../rules/events.ts';
import { closeOfferOfEvent } from '../rules/offers.ts';
import { syncTasksWithEvent } from '../rules/tasks.ts';

function getWritableEvent(context: EditContext, id: string): CalendarEvent {
  const event = context.getRecord('event', id);
  const restriction = getEventRestriction(event, context.getRecord('calendar', event.calendarId));
  if (restriction === 'readOnlyCalendar') throw createReadOnlyCalendarError(event.calendarId);
  if (restriction) throw new DomainError('read_only', `id: event ${id} is ${restriction}.`, 'id');
  return event;
}

function changeCalendar(context: EditContext, id: string, calendarId: string): void {
  const event = context.getRecord('event', id);
  if (calendarId === event.calendarId) return;
  assertCalendarWritable(context, calendarId);
  if (!canChangeCalendar(event)) {
    const message = 'calendarId: This event can’t move to another calendar.';
    throw new DomainError('invalid_input', message, 'calendarId');
  }
  patchEvent(context, event, { calendarId, externalId: null });
}

/** Validates the times in `fields`, and completes them from `base`. */
function completeChanges(base: EventFields, fields: EventChanges): EventChanges {
  const { start = base.start, end = base.end, allDay, ...otherFields } = fields;
  if (start === base.start && end === base.end && allDay !== !base.allDay) return otherFields;
  const times = normalizeEventTimes(parseInput(eventTimesSchema, { start, end, allDay }));
  return { ...otherFields, ...times };
}

/** Applies the `fields` that no other writer has changed since `base`, and records the rest. */
function mergeChanges(
  context: EditContext,
  id: string,
  fields: EventChanges,
  base?: EventFields,
): void {
  const event = getWritableEvent(context, id);
  const merge = mergeEventFields(base ?? event, completeChanges(base ?? event, fields), event);
  for (const copy of listWritableCopies(context, event)) {
    patchEvent(context, copy, merge.accepted);
    if (merge.accepted.start) syncBlockWithEvent(context, copy.id);
    const { start = copy.start } = merge.accepted;
    if (start !== copy.start) syncTasksWithEvent(context, { id: copy.id, start });
  }
  setOverriddenEdit(context, id, updateOverriddenEdit(event.overriddenEdit, merge));
}

function deleteWithCopies(context: EditContext, event: CalendarEvent): void {
  for (const { id } of listWritableCopies(context, event)) {
    context.deleteRecord('event', id);
    syncBlockWithEvent(context, id);
    closeOfferOfEvent(context, id);
  }
}

function reapplyOverriddenEdit(context: EditContext, event: CalendarEvent): void {
  const { id, calendarId, overriddenEdit } = event;
  if (!overriddenEdit) return;
  if (overriddenEdit.operation === 'delete') {
    return deleteWithCopies(context, getWritableEvent(context, id));
  }
  if (overriddenEdit.operation === 'create') {
    context.deleteRecord('event', id);
    return insertEvent(context, id, { ...event, ...overriddenEdit.fields, calendarId });
  }
  mergeChanges(context, id, overriddenEdit.fields);
  setOverriddenEdit(context, id, null);
}

const createEvent = defineEdit({
  entity: 'event',
  method: 'POST',
  path: '/v1/events',
  schema: eventSchema,
  applyRule(context, id, fields) {
    // A block's id is reserved for the event that its approval writes.
    context.assertIdUnused('block', id);
    insertEvent(context, id, fields);
  },
});

const updateEvent = defineEdit({
  entity: 'event',
  method: 'PATCH',
  path: '/v1/events/:id',
  schema: eventUpdateSchema,
  applyRule(context, id, { calendarId, base, ...fields }) {
    mergeChanges(context, id, fields, base);
    if (calendarId) changeCalendar(context, id, calendarId);
  },
});

const deleteEvent = defineEdit({
  entity: 'event',
  method: 'DELETE',
  path: '/v1/events/:id',
  schema: eventDeletionSchema,
  applyRule(context, id, { baseChecksum }) {
    const event = getWritableEvent(context, id);
    const isChanged = baseChecksum !== undefined && baseChecksum !== computeEventChecksum(event);
    if (isChanged) setOverriddenEdit(context, id, { operation: 'delete', fields: {} });
    else deleteWithCopies(context, event);
  },
});

/**
 * After `retry` the server repeats the write, and after `discard` restores the provider's version.
 * An action that no longer applies, as when another phone resolved the write, changes nothing.
 */
const resolveEventWrite = defineEdit({
  entity: 'event',
  method: 'POST',
  path: '/v1/events/:id/resolve-write',
  schema: eventWriteResolutionSchema,
  applyRule(context, id, { action }) {
    const event = context.getRecord('event', id);
    if (action === 'reapply') return reapplyOverriddenEdit(context, event);
    if (action === 'acknowledge') {
      if (isDeletedAtProvider(event)) return context.deleteRecord('event', id);
      return setOverriddenEdit(context, id, null);
    }
    if (event.writeStatus !== 'failed') return;
    const isKeptLocally = action === 'discard' && event.failedOperation === 'create';
    context.updateRecord('event', id, {
      calendarId: isKeptLocally ? getBuiltInCalendar(context.initialRecords).id : event.calendarId,
      writeStatus: action === 'retry' ? 'pending' : 'synced',
      failedOperation: null,
    });
  },
});

export const eventEdits = { createEvent, updateEvent, deleteEvent, resolveEventWrite };
