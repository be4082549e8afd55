import type { CalendarEvent } from '@daylark/core';

const FIELD_NAMES = ['title', 'start', 'end', 'allDay', 'location', 'busy'] as const;

/** The fields that Daylark writes to an external calendar. */
export type EventFields = Pick<CalendarEvent, (typeof FIELD_NAMES)[number]>;

export function pickEventFields(event: EventFields): EventFields {
  const { title, start, end, allDay, location, busy } = event;
  return { title, start, end, allDay, location, busy };
}

/** Whether `event` has every value that `fields` defines. */
export function hasEventFields(event: EventFields, fields: Partial<EventFields>): boolean {
  return FIELD_NAMES.every((name) => fields[name] === undefined || fields[name] === event[name]);
}

/** `start`, `end` and `allDay` are only valid together, so a change to one includes all three. */
export function diffEventFields(previous: EventFields, next: EventFields): Partial<EventFields> {
  const { title, start, end, allDay, location, busy } = next;
  const groups: Partial<EventFields>[] = [
    { title },
    { start, end, allDay },
    { location },
    { busy },
  ];
  return groups
    .filter((group) => !hasEventFields(previous, group))
    .reduce((fields, group) => ({ ...fields, ...group }), {});
}
