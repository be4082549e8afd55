import type { InferType } from 'yup';

import { isLinkedCopy, listEventCopies } from '../../availability/index.ts';
import {
  type CalendarEvent,
  DomainError,
  type EventFields,
  type eventSchema,
} from '../../schemas/index.ts';
import { addDays, isLocalDate } from '../../time/index.ts';
import { getDefaultCalendar } from '../defaults.ts';
import type { EditContext } from '../editContext.ts';
import { getEventRestriction } from './eventPermissions.ts';

type EventInput = InferType<typeof eventSchema>;
type TimeField = 'start' | 'end' | 'allDay';

/** An all-day `end` equal to its `start` means one day. */
export function normalizeEventTimes({
  start,
  end,
  allDay = isLocalDate(start),
}: Pick<EventInput, TimeField>): Pick<CalendarEvent, TimeField> {
  return { start, end: allDay && end === start ? addDays(start, 1) : end, allDay };
}

export function createReadOnlyCalendarError(calendarId: string): DomainError {
  const message = `calendarId: calendar ${calendarId} is read-only.`;
  return new DomainError('read_only', message, 'calendarId');
}

export function assertCalendarWritable(context: EditContext, calendarId: string): void {
  if (!context.getRecord('calendar', calendarId, 'calendarId').writable) {
    throw createReadOnlyCalendarError(calendarId);
  }
}

/** A change to an event on an external calendar is pending until that calendar has it. */
function getWriteState(
  context: EditContext,
  calendarId: string,
): Pick<CalendarEvent, 'writeStatus' | 'failedOperation'> {
  const { accountId } = context.getRecord('calendar', calendarId, 'calendarId');
  return { writeStatus: accountId ? 'pending' : 'synced', failedOperation: null };
}

export function createAppEvent(
  context: EditContext,
  id: string,
  calendarId: string,
  fields: EventFields,
): CalendarEvent {
  return {
    id,
    calendarId,
    externalId: null,
    ...fields,
    source: 'app',
    isRecurring: false,
    seriesId: null,
    seriesDate: null,
    hasAttendees: false,
    readOnlyReason: null,
    overriddenEdit: null,
    ...getWriteState(context, calendarId),
    updatedAt: context.nowInstant,
  };
}

export function insertEvent(context: EditContext, id: string, input: EventInput): void {
  const calendarId = input.calendarId ?? getDefaultCalendar(context.initialRecords).id;
  assertCalendarWritable(context, calendarId);
  const { title, location = null, busy = true } = input;
  const fields = { title, ...normalizeEventTimes(input), location, busy };
  context.insertRecord('event', createAppEvent(context, id, calendarId, fields));
}

/** Writes nothing, and so keeps `updatedAt`, when no value in `fields` differs. */
export function patchEvent(
  context: EditContext,
  event: CalendarEvent,
  fields: Partial<CalendarEvent>,
): void {
  const fieldNames = Object.keys(fields) as (keyof CalendarEvent)[];
  if (fieldNames.every((name) => fields[name] === event[name])) return;
  const writeState = getWriteState(context, fields.calendarId ?? event.calendarId);
  // An event kept from a disconnected account is unlinked; the server suspends the write.
  const isLocalOnly = event.source === 'app' && writeState.writeStatus === 'synced';
  context.updateRecord('event', event.id, {
    externalId: isLocalOnly ? null : event.externalId,
    ...fields,
    ...writeState,
    updatedAt: context.nowInstant,
  });
}

/** `event` and those of its linked copies on other calendars that can be changed. */
export function listWritableCopies(context: EditContext, event: CalendarEvent): CalendarEvent[] {
  const copies = listEventCopies(context.initialRecords, event).filter(
    (copy) =>
      isLinkedCopy(context.initialRecords, event, copy) &&
      !getEventRestriction(copy, context.findRecord('calendar', copy.calendarId)),
  );
  return [event, ...copies];
}
