import {
  type CalendarEvent,
  DomainError,
  emptySchema,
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
import { canChangeCalendar, getEventRestriction } from '../rules/eventPermissions.ts';
import {
  assertCalendarWritable,
  createReadOnlyCalendarError,
  insertEvent,
  normalizeEventTimes,
  patchEvent,
} from '../rules/events.ts';
import { closeOfferOfEvent } from '../rules/offers.ts';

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

function changeTimes(context: EditContext, id: string, fields: Partial<CalendarEvent>): void {
  const event = context.getRecord('event', id);
  const { start = event.start, end = event.end, allDay } = fields;
  if (start === event.start && end === event.end && allDay !== !event.allDay) return;
  const times = normalizeEventTimes(parseInput(eventTimesSchema, { start, end, allDay }));
  patchEvent(context, event, times);
  syncBlockWithEvent(context, id);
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
  applyRule(context, id, { start, end, allDay, calendarId, ...fields }) {
    patchEvent(context, getWritableEvent(context, id), fields);
    if (calendarId) changeCalendar(context, id, calendarId);
    changeTimes(context, id, { start, end, allDay });
  },
});

const deleteEvent = defineEdit({
  entity: 'event',
  method: 'DELETE',
  path: '/v1/events/:id',
  schema: emptySchema,
  applyRule(context, id) {
    context.deleteRecord('event', getWritableEvent(context, id).id);
    syncBlockWithEvent(context, id);
    closeOfferOfEvent(context, id);
  },
});

/**
 * Changes only the status; the server then repeats the write or restores the provider's version.
 * An action that no longer applies, as when another phone resolved the write, changes nothing.
 */
const resolveEventWrite = defineEdit({
  entity: 'event',
  method: 'POST',
  path: '/v1/events/:id/resolve-write',
  schema: eventWriteResolutionSchema,
  applyRule(context, id, { action }) {
    const event = context.getRecord('event', id);
    if (event.writeStatus !== (action === 'acknowledge' ? 'overridden' : 'failed')) return;
    if (isDeletedAtProvider(event)) return context.deleteRecord('event', id);
    const isKeptLocally = action === 'discard' && event.failedOperation === 'create';
    context.updateRecord('event', id, {
      calendarId: isKeptLocally ? getBuiltInCalendar(context.initialRecords).id : event.calendarId,
      writeStatus: action === 'retry' ? 'pending' : 'synced',
      failedOperation: null,
    });
  },
});

export const eventEdits = { createEvent, updateEvent, deleteEvent, resolveEventWrite };
