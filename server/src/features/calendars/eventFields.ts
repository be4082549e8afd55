import type { CalendarEvent } from '@daylark/core';

/** The fields that Daylark writes to an external calendar. */
export type EventFields = Pick<
  CalendarEvent,
  'title' | 'start' | 'end' | 'allDay' | 'location' | 'busy'
>;
