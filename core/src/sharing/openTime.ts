import { listAwayQuestions } from '../availability/awayQuestions.ts';
import { getBusyIntervals } from '../availability/busyIntervals.ts';
import { BUFFER_MIN } from '../availability/openSlots.ts';
import { listOfferedSlots, type OfferedSlot } from '../offers/index.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import { getWeekday, toEpochDay } from '../time/dates.ts';
import {
  expandWeeklyHours,
  getWindowRanges,
  resolveTimeRange,
  subtractBreaks,
  toWeeklyHours,
} from '../time/hours.ts';
import {
  containsInterval,
  getBoundingInterval,
  padInterval,
  subtractIntervals,
} from '../time/intervals.ts';
import { DAY_WINDOWS, type Interval, type Weekday, type WeeklyHours } from '../time/types.ts';
import { DAY_MS, MINUTE_MS } from '../time/units.ts';
import { getWeeklyWorkHours, getWorkDate, type WorkSettings } from '../time/workWeek.ts';
import { MIN_NOTICE_MIN } from './preselection.ts';
import { listQueryDates } from './slotQuery.ts';
import type { SlotDay, SlotQuery, SlotSearch } from './types.ts';

/** The result of a search before its slots are generated and ranked. Intervals are sorted. */
export type OpenTime = {
  days: Pick<SlotDay, 'date' | 'range'>[];
  /** From the start of the first day, or from now if that is later, to the end of the last. */
  range: Interval;
  /** The searched hours after now. */
  hourIntervals: Interval[];
  /** Covers at least `range`. */
  busyIntervals: Interval[];
  /** `hourIntervals` less busy time and its buffers. */
  openIntervals: Interval[];
  /** `openIntervals` less the minimum notice, buffered holds and the dates of away questions. */
  proposableIntervals: Interval[];
  offeredSlots: OfferedSlot[];
};

/** `bounds` limits `range` and the intervals, but not `days`. */
export type OpenTimeFinder = (query: SlotQuery, bounds?: Interval) => OpenTime;

type BusyTimeReader = (range: Interval) => Interval[];

const BUFFER_MS = BUFFER_MIN * MINUTE_MS;
const UNBOUNDED: Interval = { start: -Infinity, end: Infinity };

function getQueryHours(query: SlotQuery, weekdays: Weekday[], user: WorkSettings): WeeklyHours {
  if (query.windows.length === 0) return getWeeklyWorkHours(user, weekdays);
  const daysOff = weekdays.filter((day) => query.isLeisure && !user.workDays.includes(day));
  return {
    ...toWeeklyHours(getWindowRanges(query.windows), weekdays),
    ...toWeeklyHours(getWindowRanges(DAY_WINDOWS), daysOff),
  };
}

function findOpenTime(
  records: RecordSet,
  { query, now, offerId }: SlotSearch,
  { bounds, readBusyTime }: { bounds: Interval; readBusyTime: BusyTimeReader },
): OpenTime {
  const user = getUser(records);
  const { timeZone } = user;
  const dates = listQueryDates(query, getWorkDate(now, user), user);
  const weekdays = dates.map(getWeekday);
  const weeklyHours = getQueryHours(query, weekdays, user);
  const days = dates.map((date) => {
    const epochDay = toEpochDay(date);
    const dayHours = weeklyHours[getWeekday(date)] ?? [];
    const intervals = dayHours.map((hours) => resolveTimeRange(epochDay, hours, timeZone));
    return { date, range: getBoundingInterval(intervals) };
  });
  const dayBounds = getBoundingInterval(days.map((day) => day.range));
  const start = days.length > 0 ? Math.max(now, bounds.start, dayBounds.start) : now;
  const range = { start, end: Math.max(start, Math.min(bounds.end, dayBounds.end)) };

  const paddedRange = padInterval(range, BUFFER_MS);
  const offeredSlots = listOfferedSlots(records, { range: paddedRange, now }).filter(
    ({ offer }) => offer.id !== offerId,
  );
  const queryIntervals = expandWeeklyHours(weeklyHours, range, timeZone);
  const hourIntervals = query.isLeisure
    ? subtractIntervals(
        queryIntervals,
        expandWeeklyHours(getWeeklyWorkHours(user, user.workDays), range, timeZone),
      )
    : subtractBreaks(queryIntervals, user);
  const busyIntervals = readBusyTime(paddedRange);
  const openIntervals = subtractIntervals(hourIntervals, busyIntervals, BUFFER_MS);
  const proposableIntervals = subtractIntervals(openIntervals, [
    { start: now, end: now + MIN_NOTICE_MIN * MINUTE_MS },
    ...listAwayQuestions(records, range),
    ...offeredSlots.filter(({ isHeld }) => isHeld).map((hold) => padInterval(hold, BUFFER_MS)),
  ]);
  return {
    days,
    range,
    hourIntervals,
    busyIntervals,
    openIntervals,
    proposableIntervals,
    offeredSlots,
  };
}

/** Reads a day past each end of `range`, so that other hours of the same dates hit the cache. */
function createBusyTimeReader(records: RecordSet): BusyTimeReader {
  const cache: { range: Interval; intervals: Interval[] }[] = [];
  return (range) => {
    const entry = cache.find((other) => containsInterval(other.range, range));
    if (entry) return entry.intervals;
    const paddedRange = padInterval(range, DAY_MS);
    const intervals = getBusyIntervals(records, paddedRange);
    cache.push({ range: paddedRange, intervals });
    return intervals;
  };
}

/** The finder is memoized, because callers try several variations of one query. */
export function createOpenTimeFinder(records: RecordSet, search: SlotSearch): OpenTimeFinder {
  const readBusyTime = createBusyTimeReader(records);
  const cache = new Map<string, OpenTime>();
  return (query, bounds = UNBOUNDED) => {
    const key = JSON.stringify([
      query.range,
      query.windows,
      query.includesWeekends,
      query.isLeisure,
      bounds,
    ]);
    const openTime =
      cache.get(key) ?? findOpenTime(records, { ...search, query }, { bounds, readBusyTime });
    cache.set(key, openTime);
    return openTime;
  };
}
