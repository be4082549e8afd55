import { getUser, type RecordSet } from '../records/recordSet.ts';
import type { Booking } from '../schemas/entities/booking.ts';
import { type CalendarEvent, isDeletedAtProvider } from '../schemas/entities/calendar.ts';
import type { Block } from '../schemas/entities/plan.ts';
import { toInterval } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { toEpoch } from '../time/zones.ts';
import { selectNearRange } from './rangeIndex.ts';

/** An event, a block, or a block together with the event written for it. */
export type Occurrence = Interval & {
  /** The event's id, or the block's when it has no event. */
  id: string;
  /** Whether the time is taken, after the calendar's `affectsAvailability` is applied. */
  busy: boolean;
  /** Null for a block whose event is absent, as after its calendar is disconnected. */
  event: CalendarEvent | null;
  block: Block | null;
};

/** An all-day event covers its dates from midnight to midnight in `timeZone`. */
export function getEventInterval(
  event: Pick<CalendarEvent, 'start' | 'end' | 'allDay'>,
  timeZone: string,
): Interval {
  if (!event.allDay) return toInterval(event);
  return {
    start: toEpoch(event.start, '00:00', timeZone),
    end: toEpoch(event.end, '00:00', timeZone),
  };
}

const intervalCache = new WeakMap<CalendarEvent, Interval>();

/** Parses a timed event once, since every edit lists the same events again. */
function getStoredInterval(event: CalendarEvent, timeZone: string): Interval {
  let interval = intervalCache.get(event);
  if (!interval) {
    interval = getEventInterval(event, timeZone);
    if (!event.allDay) intervalCache.set(event, interval);
  }
  return interval;
}

/** Unlike `intervalsOverlap`, includes an empty interval at the start of `range`. */
function isInRange({ start, end }: Interval, range: Interval): boolean {
  return start < range.end && (end > range.start || start === range.start);
}

/** Returns a test of whether a busy event in `range` takes the user's time. */
function createAvailabilityPredicate(
  records: RecordSet,
  range: Interval,
): (event: CalendarEvent) => boolean {
  let bookings: Booking[] | undefined;
  return (event) => {
    if (records.calendar.get(event.calendarId)?.affectsAvailability ?? true) return true;
    // A guest expects the owner to come, whichever calendar holds the event.
    bookings ??= selectNearRange(records.booking, range);
    return bookings.some(({ eventId, status }) => eventId === event.id && status === 'confirmed');
  };
}

/** The events and accepted blocks in `range`, unsorted. A block takes its event's times. */
export function listOccurrences(
  records: RecordSet,
  range: Interval,
  { isBusyOnly = false } = {},
): Occurrence[] {
  const { timeZone, awayAnswers } = getUser(records);
  const affectsAvailability = createAvailabilityPredicate(records, range);
  const occurrences: Occurrence[] = [];
  const blocksByEventId = new Map<string, Block>();

  for (const block of selectNearRange(records.block, range)) {
    if (block.status === 'proposed' || block.status === 'dismissed') continue;
    if (block.eventId && records.event.has(block.eventId)) {
      blocksByEventId.set(block.eventId, block);
    } else {
      const { start, end } = toInterval(block);
      const busy = block.status === 'approved';
      if (isBusyOnly && !busy) continue;
      occurrences.push({ start, end, id: block.id, busy, event: null, block });
    }
  }

  // A margin of 1 ms includes an empty event at the start of `range`.
  for (const event of selectNearRange(records.event, range, 1)) {
    const block = blocksByEventId.get(event.id) ?? null;
    const isAway = event.allDay && awayAnswers[event.id] === true;
    const busy =
      block?.status === 'approved' || isAway || (event.busy && affectsAvailability(event));
    if ((isBusyOnly && !busy) || isDeletedAtProvider(event)) continue;
    const { start, end } = getStoredInterval(event, timeZone);
    occurrences.push({ start, end, id: event.id, busy, event, block });
  }

  return occurrences.filter((occurrence) => isInRange(occurrence, range));
}
