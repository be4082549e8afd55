import type { RecordSet } from '../records/recordSet.ts';
import {
  type Calendar,
  type CalendarAccount,
  type CalendarEvent,
  isDeletedAtProvider,
} from '../schemas/entities/calendar.ts';
import { AREA_COLORS } from '../schemas/entities/life.ts';
import { intervalsOverlap, toInterval } from '../time/intervals.ts';
import type { Interval } from '../time/types.ts';
import { getBlockSubject } from './blockSubject.ts';
import { listOccurrences, type Occurrence } from './occurrences.ts';
import { selectNearRange } from './rangeIndex.ts';

export type ScheduleItem = Occurrence & {
  title: string;
  allDay: boolean;
  /** False on a hidden calendar. A hidden item can still be busy. */
  visible: boolean;
  /** The area's colour for a block, and the calendar's for an event. */
  color: string;
};

function getCalendar(records: RecordSet, { event }: Occurrence): Calendar | undefined {
  return event ? records.calendar.get(event.calendarId) : undefined;
}

function getAccount(records: RecordSet, calendar?: Calendar): CalendarAccount | undefined {
  return calendar?.accountId ? records.calendarAccount.get(calendar.accountId) : undefined;
}

/** On a device account, `needsReauth` means that the calendar permission was withdrawn. */
function isHiddenByPermission(records: RecordSet, occurrence: Occurrence): boolean {
  const account = getAccount(records, getCalendar(records, occurrence));
  const isWithdrawn = account?.provider === 'device' && account.status === 'needsReauth';
  return isWithdrawn && occurrence.event?.source === 'provider';
}

function toScheduleItem(records: RecordSet, occurrence: Occurrence): ScheduleItem {
  const { start, end, id, busy, event, block } = occurrence;
  const calendar = getCalendar(records, occurrence);
  const subject = block && getBlockSubject(records, block);
  return {
    start,
    end,
    id,
    busy,
    event,
    block,
    title: event?.title ?? subject?.title ?? '',
    allDay: event?.allDay ?? false,
    visible: (calendar?.visible ?? true) && !isHiddenByPermission(records, occurrence),
    color: subject?.area?.color ?? calendar?.color ?? AREA_COLORS[0],
  };
}

/** Among copies a block ranks highest, then one that takes time, a provider's, and a writable one. */
function getCopyRank(records: RecordSet, item: ScheduleItem): number {
  const calendar = getCalendar(records, item);
  const account = getAccount(records, calendar);
  const isProviderCopy = account !== undefined && account.provider !== 'device';
  const ownerRank = (item.block ? 8 : 0) + (calendar?.affectsAvailability ? 4 : 0);
  return ownerRank + (isProviderCopy ? 2 : 0) + (calendar?.writable ? 1 : 0);
}

/** Equal events on one calendar are distinct events, so that the user can see and delete each. */
function isMirroredCopy(first: ScheduleItem, second: ScheduleItem): boolean {
  return (
    first.start === second.start &&
    first.end === second.end &&
    first.title === second.title &&
    first.event?.calendarId !== second.event?.calendarId
  );
}

function mergeCopies(records: RecordSet, first: ScheduleItem, second: ScheduleItem): ScheduleItem {
  const isSecondPreferred = getCopyRank(records, second) > getCopyRank(records, first);
  const [preferred, other] = isSecondPreferred ? [second, first] : [first, second];
  return {
    ...preferred,
    busy: preferred.busy || other.busy,
    visible: preferred.visible || other.visible,
    color: preferred.visible ? preferred.color : other.color,
  };
}

function compareItems(first: ScheduleItem, second: ScheduleItem): number {
  if (first.start !== second.start) return first.start - second.start;
  if (first.end !== second.end) return second.end - first.end;
  if (first.title !== second.title) return first.title < second.title ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

/**
 * What a calendar shows in `range`, by start and then longest first. A block and its event are one
 * item, and so are the copies of an event on several calendars.
 */
export function listScheduleItems(records: RecordSet, range: Interval): ScheduleItem[] {
  const sortedItems = listOccurrences(records, range)
    .map((occurrence) => toScheduleItem(records, occurrence))
    .sort(compareItems);
  const items: ScheduleItem[] = [];
  for (const item of sortedItems) {
    const previousItem = items[items.length - 1];
    if (previousItem && isMirroredCopy(previousItem, item)) {
      items[items.length - 1] = mergeCopies(records, previousItem, item);
    } else {
      items.push(item);
    }
  }
  return items;
}

/** The busy items that overlap `interval`, including those on hidden calendars. */
export function findConflicts(
  records: RecordSet,
  interval: Interval,
  { ignoredEventId }: { ignoredEventId?: string | null } = {},
): ScheduleItem[] {
  return listScheduleItems(records, interval).filter(
    (item) =>
      item.busy &&
      item.id !== ignoredEventId &&
      item.start < item.end &&
      intervalsOverlap(item, interval),
  );
}

/**
 * The copies of `event` on other calendars, one for each. A calendar that is switched off, such as
 * a phone's mirror of a connected account, has none.
 */
export function listEventCopies(records: RecordSet, event: CalendarEvent): CalendarEvent[] {
  const copies = selectNearRange(records.event, toInterval(event)).filter((other) => {
    const isEqual =
      other.title === event.title && other.start === event.start && other.end === event.end;
    if (!isEqual || other.calendarId === event.calendarId || isDeletedAtProvider(other)) {
      return false;
    }
    const calendar = records.calendar.get(other.calendarId);
    return calendar?.visible || calendar?.affectsAvailability;
  });
  copies.sort((first, second) => (first.id < second.id ? -1 : 1));
  return [...new Map(copies.map((copy) => [copy.calendarId, copy])).values()];
}

/**
 * Whether a change to `event` is also meant for `copy`. An equal title and time are a coincidence if
 * the locations differ, or if a calendar does not count as busy, as another person's does not.
 */
export function isLinkedCopy(
  records: RecordSet,
  event: CalendarEvent,
  copy: CalendarEvent,
): boolean {
  if (event.location && copy.location && event.location !== copy.location) return false;
  return [event, copy].every(
    ({ calendarId }) => records.calendar.get(calendarId)?.affectsAvailability,
  );
}
