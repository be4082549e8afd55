import { getUser, listUnsettledEvents, type RecordSet } from '../records/recordSet.ts';
import type { CalendarEvent } from '../schemas/index.ts';
import { type Interval, intervalsOverlap } from '../time/index.ts';
import { getEventInterval } from './occurrences.ts';
import { selectNearRange } from './rangeIndex.ts';

/** A busy event as its external calendar lists it now. */
export type ListedEvent = Pick<CalendarEvent, 'externalId' | 'start' | 'end' | 'allDay'>;

export type ListingDifference<Event> = {
  /** The listed events that the records lack, or hold as free or at another time. */
  newEvents: Event[];
  hasUnlistedEvents: boolean;
};

/** Compares, within `range`, an account's stored busy events with those that its calendars list. */
export function compareBusyListing<Event extends ListedEvent>(
  records: RecordSet,
  { accountId, range, events }: { accountId: string; range: Interval; events: readonly Event[] },
): ListingDifference<Event> {
  const { timeZone } = getUser(records);

  function indexEvents<Value extends ListedEvent>(values: readonly Value[]): Map<string, Value> {
    const index = new Map<string, Value>();
    for (const value of values) {
      const { start, end } = getEventInterval(value, timeZone);
      if (start < end && intervalsOverlap({ start, end }, range))
        index.set([value.externalId, start, end].join(), value);
    }
    return index;
  }

  const storedEvents = selectNearRange(records.event, range).filter(({ calendarId, busy }) => {
    const calendar = records.calendar.get(calendarId);
    return busy && calendar?.accountId === accountId && calendar.affectsAvailability;
  });
  // A calendar lists an event's previous times until it has received the user's change.
  const undeliveredIds = new Set(
    listUnsettledEvents(records.event)
      .filter(({ writeStatus }) => ['pending', 'failed'].includes(writeStatus))
      .map(({ externalId }) => externalId),
  );
  const stored = indexEvents(storedEvents);
  const listed = indexEvents(events);
  const subtractEvents = <Value extends ListedEvent>(
    index: Map<string, Value>,
    otherIndex: Map<string, unknown>,
  ): Value[] =>
    [...index].flatMap(([key, event]) =>
      otherIndex.has(key) || undeliveredIds.has(event.externalId) ? [] : [event],
    );
  return {
    newEvents: subtractEvents(listed, stored),
    hasUnlistedEvents: subtractEvents(stored, listed).length > 0,
  };
}
