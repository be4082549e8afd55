import {
  addDays,
  countDaysBetween,
  DAY_MIN,
  type DayPart,
  getDateRangeInterval,
  getUncheckedRecords,
  getUser,
  type Interval,
  listReadings,
  listScheduleItems,
  resolveEnd,
  resolveStart,
  type ScheduleItem,
  type TimeSpec,
  toLocalDate,
  toMinuteOfDay,
  toWallTime,
  type UserTime,
} from '@daylark/core';

import {
  listKeywords,
  selectBestMatches,
  type TitleMatches,
} from '../../../language/text/matchTitle.ts';
import type { ResolutionContext } from './resolution.ts';

export const TITLE_SEARCH_DAY_COUNT = 366;
export const UPCOMING_DAY_COUNT = 7;
/** The longest period whose events are all read; a search by title reaches further. */
const MAX_PERIOD_DAY_COUNT = 31;

/** The hours in which an event of that part of the day can start. */
const DAY_PART_HOURS: Record<DayPart, [number, number]> = {
  morning: [0, 12],
  midday: [11, 15],
  afternoon: [12, 18],
  evening: [17, 24],
  night: [17, 24],
};

export function limitPeriod(when: TimeSpec): TimeSpec {
  if (!when.date || !when.lastDate) return when;
  const maxDate = addDays(when.date, MAX_PERIOD_DAY_COUNT - 1);
  return when.lastDate > maxDate ? { ...when, lastDate: maxDate } : when;
}

/** The days that `when` names, or else `defaultDayCount` days from today. */
export function getSearchRange(
  { date, lastDate }: TimeSpec,
  { now, timeZone }: UserTime,
  defaultDayCount: number,
): Interval {
  if (!date) return getDateRangeInterval(toLocalDate(now, timeZone), defaultDayCount, timeZone);
  const dayCount = countDaysBetween(date, lastDate ?? date) + 1;
  return getDateRangeInterval(date, Math.min(dayCount, TITLE_SEARCH_DAY_COUNT), timeZone);
}

function startsAt(item: ScheduleItem, when: TimeSpec, userTimeZone: string): boolean {
  const { time, endTime, bound, dayPart, timeZone = userTimeZone } = when;
  if (!time && !dayPart) return true;
  if (item.allDay) return false;
  if (time && (bound || endTime)) {
    const daySpec = { date: toLocalDate(item.start, timeZone), dayPart, endTime };
    // With `now` at the epoch no reading counts as past.
    const limit = resolveStart(time, daySpec, { now: 0, timeZone, title: '' });
    if (bound) return bound === 'after' ? item.end > limit : item.start < limit;
    return item.end > limit && item.start < resolveEnd(limit, daySpec, timeZone);
  }
  const minute = toMinuteOfDay(toWallTime(item.start, timeZone));
  const [firstHour, endHour] = dayPart ? DAY_PART_HOURS[dayPart] : [0, 24];
  const matchesTime = !time || listReadings(time).some((reading) => reading % DAY_MIN === minute);
  return matchesTime && minute >= firstHour * 60 && minute < endHour * 60;
}

/**
 * The items at `when` whose titles match `description` best, in time order. Without a date they
 * are the items that have not ended.
 */
export function searchEvents(
  { records, now }: ResolutionContext,
  description: string,
  when: TimeSpec,
): TitleMatches<ScheduleItem> {
  const { timeZone } = getUser(records);
  const keywords = listKeywords(description);
  const dayCount = keywords.length > 0 ? TITLE_SEARCH_DAY_COUNT : UPCOMING_DAY_COUNT;
  const items = listScheduleItems(
    // Of the distant events, only those that `loadDistantEvents` preselected are candidates.
    keywords.length > 0 ? getUncheckedRecords(records) : records,
    getSearchRange(when, { now, timeZone }, dayCount),
  ).filter(
    (item) =>
      (item.visible || item.busy) &&
      (when.date || item.end > now) &&
      startsAt(item, when, timeZone),
  );
  return selectBestMatches(keywords, items);
}
