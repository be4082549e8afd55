import { type EventChanges, mergeEventFields } from '../../records/index.ts';
import { findSeriesMember, getMemberRule } from '../../repeats/index.ts';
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
  type SeriesScope,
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
import { deleteOccurrences, excludeOccurrence, startSeries } from '../rules/series.ts';
import { changeOccurrences, stopSeries } from '../rules/seriesChanges.ts';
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

/** A provider's series, a block and a booking each have their own schedule. */
function repeatEvent(context: EditContext, id: string, rule: string): void {
  const event = context.getRecord('event', id);
  const isLinked =
    context.listByField('block', 'eventId', [id]).length > 0 ||
    context.listByField('booking', 'eventId', [id]).length > 0;
  if (isLinked || !canChangeCalendar(event)) {
    throw new DomainError('invalid_input', 'recurrence: This event can’t repeat.', 'recurrence');
  }
  startSeries(context, event, rule);
}

type ScopedChange = { scope?: SeriesScope; base?: EventFields; recurrence?: string | null };

/** `scope` counts only for an occurrence of one of Daylark's own series. */
function changeEvents(
  context: EditContext,
  id: string,
  fields: EventChanges,
  { scope = 'single', base, recurrence }: ScopedChange,
): void {
  const event = getWritableEvent(context, id);
  const member = findSeriesMember(context.initialRecords, event);
  if (!member) return mergeChanges(context, id, fields, base);
  if (scope === 'single') {
    if (recurrence !== undefined && recurrence !== getMemberRule(member)) {
      const message = 'scope: A change to recurrence needs the scope following or all.';
      throw new DomainError('invalid_input', message, 'scope');
    }
    return mergeChanges(context, id, fields, base);
  }
  if (recurrence === null) {
    stopSeries(context, event, member, scope);
    return mergeChanges(context, id, fields, base);
  }
  const changes = completeChanges(base ?? event, fields);
  changeOccurrences(context, event, member, { scope, changes, base, rule: recurrence });
}

function deleteEvents(
  context: EditContext,
  event: CalendarEvent,
  scope: SeriesScope = 'single',
): void {
  const member = findSeriesMember(context.initialRecords, event);
  if (member && scope !== 'single') return deleteOccurrences(context, member, scope);
  for (const copy of listWritableCopies(context, event)) {
    const { id } = copy;
    excludeOccurrence(context, copy);
    context.deleteRecord('event', id);
    syncBlockWithEvent(context, id);
    closeOfferOfEvent(context, id);
  }
}

function reapplyOverriddenEdit(context: EditContext, event: CalendarEvent): void {
  const { id, calendarId, overriddenEdit } = event;
  if (!overriddenEdit) return;
  if (overriddenEdit.operation === 'delete') {
    return deleteEvents(context, getWritableEvent(context, id), overriddenEdit.scope);
  }
  if (overriddenEdit.operation === 'create') {
    context.deleteRecord('event', id);
    return insertEvent(context, id, { ...event, ...overriddenEdit.fields, calendarId });
  }
  setOverriddenEdit(context, id, null);
  changeEvents(context, id, overriddenEdit.fields, { scope: overriddenEdit.scope });
}

const createEvent = defineEdit({
  entity: 'event',
  method: 'POST',
  path: '/v1/events',
  schema: eventSchema,
  applyRule(context, id, fields) {
    // A block's id is reserved for the event that its approval writes.
    context.assertIdUnused('block', id);
    if (!fields.recurrence) return insertEvent(context, id, fields);
    const { calendarId = getBuiltInCalendar(context.initialRecords).id } = fields;
    insertEvent(context, id, { ...fields, calendarId });
    startSeries(context, context.getRecord('event', id), fields.recurrence);
  },
});

const updateEvent = defineEdit({
  entity: 'event',
  method: 'PATCH',
  path: '/v1/events/:id',
  schema: eventUpdateSchema,
  applyRule(context, id, { calendarId, base, scope, recurrence, ...fields }) {
    const { seriesId } = context.getRecord('event', id);
    changeEvents(context, id, fields, { scope, base, recurrence });
    if (calendarId) changeCalendar(context, context.resultId ?? id, calendarId);
    if (recurrence && !seriesId) repeatEvent(context, id, recurrence);
  },
});

const deleteEvent = defineEdit({
  entity: 'event',
  method: 'DELETE',
  path: '/v1/events/:id',
  schema: eventDeletionSchema,
  applyRule(context, id, { baseChecksum, scope }) {
    const event = getWritableEvent(context, id);
    const isChanged = baseChecksum !== undefined && baseChecksum !== computeEventChecksum(event);
    if (isChanged)
      setOverriddenEdit(context, id, { operation: 'delete', fields: {}, ...(scope && { scope }) });
    else deleteEvents(context, event, scope);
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
