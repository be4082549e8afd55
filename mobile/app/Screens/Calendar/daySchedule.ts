import {
  type FreeTime,
  getFreeTimeOnDate,
  getUser,
  type Hold,
  listHolds,
  listScheduleItems,
  type LocalDate,
  type RecordSet,
  type ScheduleItem,
} from '@daylark/core';
import { getGridDay, type GridDay } from '@Features/Events/timeGridLayout';

export type DaySchedule = GridDay & {
  /** The items of visible calendars, by start. */
  items: ScheduleItem[];
  holds: Hold[];
  /** Null once the date's working hours have ended. */
  freeTime: FreeTime | null;
};

/** Several parts of the screen show each date, and memoized parts compare schedules by identity. */
const scheduleCache = new WeakMap<RecordSet, { now: number; days: Map<LocalDate, DaySchedule> }>();

function getFreeTime(records: RecordSet, date: LocalDate, now: number): FreeTime | null {
  const freeTime = getFreeTimeOnDate(records, { date, now });
  return freeTime.period.end > now ? freeTime : null;
}

function buildDaySchedule(records: RecordSet, date: LocalDate, now: number): DaySchedule {
  const day = getGridDay(date, getUser(records).timeZone);
  return {
    ...day,
    items: listScheduleItems(records, day).filter((item) => item.visible),
    holds: listHolds(records, { range: day, now }),
    freeTime: getFreeTime(records, date, now),
  };
}

export function getDaySchedule(records: RecordSet, date: LocalDate, now: number): DaySchedule {
  let entry = scheduleCache.get(records);
  if (entry?.now !== now) {
    entry = { now, days: new Map() };
    scheduleCache.set(records, entry);
  }
  const day = entry.days.get(date) ?? buildDaySchedule(records, date, now);
  entry.days.set(date, day);
  return day;
}

/** The items of consecutive `days` by start, each once however many days it covers. */
export function listDistinctItems(days: readonly DaySchedule[]): ScheduleItem[] {
  const items = days.flatMap((day) => day.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export function listDayEntries({ items, holds }: DaySchedule): (ScheduleItem | Hold)[] {
  return [...items, ...holds].sort((first, second) => first.start - second.start);
}

export function getEntryKey(entry: ScheduleItem | Hold): string {
  return 'offer' in entry ? `${entry.offer.id}-${entry.start}` : entry.id;
}
