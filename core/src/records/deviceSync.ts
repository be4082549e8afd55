import type {
  Calendar,
  CalendarEvent,
  EventFields,
  EventWriteOperation,
} from '../schemas/entities/calendar.ts';
import type { Interval } from '../time/types.ts';

/** Replaces the title of a private event on iOS, where calendars have no privacy setting. */
export const MASKED_EVENT_TITLE = 'Busy (Daylark)';

export type DeviceCalendar = {
  externalId: string;
  name: string;
  color: string | null;
  writable: boolean;
  /** The name of the phone account that holds the calendar. */
  sourceName: string;
  /** The phone lists no events for it. */
  isHidden?: boolean;
};

/** The response to a calendar list; `window` is the range of events to upload. */
export type DeviceCalendarListing = { calendars: Calendar[]; window: Interval };

export type DeviceEvent = EventFields &
  Pick<CalendarEvent, 'isRecurring' | 'hasAttendees' | 'readOnlyReason'> & {
    externalId: string;
    /** The id of the write that created the event. */
    idempotencyKey: string | null;
  };

/** A change that the phone has yet to make in its calendar. */
export type DeviceWrite = {
  id: string;
  operation: EventWriteOperation;
  calendarId: string;
  calendarExternalId: string;
  externalId: string | null;
  /** The event as the phone last reported it; for a create, the event to create. */
  baseEvent: CalendarEvent;
  changedFields: Partial<EventFields>;
  /** Also marks the event private and removes its alarms. */
  isPrivate: boolean;
};
