import {
  fromEpochDay,
  MONTH,
  MONTH_NAMES,
  parseWeekday,
  regex,
  scanWrittenDates,
  WRITTEN_WEEKDAY,
} from '@daylark/core';

import { countWhere } from '../collections.ts';
import { getNearestYear, matchesWeekday } from '../dates/inferYear.ts';
import { getLineText, type Line, type Segment } from './geometry.ts';

/** The month, from 1 to 12, of each segment that is a day without one. */
type SegmentMonths = [Segment, number][];

const MIN_CALENDAR_COLUMN_COUNT = 3;
const MIN_WEEKDAY_ROW_COUNT = 5;
const MAX_DAY_STEP = 3;
const MIN_LAST_DAY = 26;
/** Months from the middle of the term at which a page can start, the nearest first. */
const MONTH_OFFSETS = [0, -1, 1, -2, 2];

const WEEKDAY_ONLY = regex`^${WRITTEN_WEEKDAY}\.?$`;
const MONTH_HEADING = regex`^${MONTH}(?:,? 20\d\d)?$`;
const CALENDAR_DAY = regex`^(?:${MONTH}\.? )?\d\d?$`;
const DAY_ROW = regex`^(?:${WRITTEN_WEEKDAY}\.?,? )?(\d\d?)\t.*[a-z]`;
const WEEKDAY_ROW = regex`^(${WRITTEN_WEEKDAY})\.?,?\s(\d\d?)\t(?!${MONTH}\b)`;

function addMonths(month: number, count: number): number {
  return ((month + count + 11) % 12) + 1;
}

function parseMonth(text: string): number | null {
  const key = text.slice(0, 3).toLowerCase();
  return MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(key)) + 1 || null;
}

/** The days of a calendar's week, or none if `line` holds anything else. */
function readWeekDays({ segments }: Line): number[] {
  if (!segments.every(({ text }) => CALENDAR_DAY.test(text))) return [];
  const days = segments.map(({ text }) => Number(text.replace(/\D/g, '')));
  const isWeek = days.slice(1).every((day, index) => {
    const previous = days[index] ?? 0;
    return day > previous ? day - previous <= MAX_DAY_STEP : previous >= MIN_LAST_DAY;
  });
  return isWeek ? days : [];
}

/** In a calendar grid, the month is in a heading or an earlier cell, and ends when the days restart. */
function findCalendarMonths(lines: readonly Line[]): SegmentMonths {
  const months: SegmentMonths = [];
  let isInGrid = false;
  let month: number | null = null;
  let previousDay = 0;
  for (const line of lines) {
    const weekdayCount = countWhere(line.segments, ({ text }) => WEEKDAY_ONLY.test(text));
    isInGrid ||= weekdayCount >= MIN_CALENDAR_COLUMN_COUNT;
    if (MONTH_HEADING.test(getLineText(line))) {
      month = parseMonth(getLineText(line));
      previousDay = 0;
    }
    const days = isInGrid ? readWeekDays(line) : [];
    const startsInPreviousMonth = previousDay === 0 && (days[0] ?? 0) > (days.at(-1) ?? 0);
    if (month && startsInPreviousMonth) month = addMonths(month, -1);
    for (const [index, segment] of line.segments.slice(0, days.length).entries()) {
      const day = days[index] ?? 0;
      const printedMonth = parseMonth(segment.text);
      month = printedMonth ?? (month && addMonths(month, Number(day < previousDay)));
      previousDay = day;
      if (month && !printedMonth) months.push([segment, month]);
    }
  }
  return months;
}

/** Under the name of a month, the rows can start with only their day. */
function findListMonths(lines: readonly Line[]): SegmentMonths {
  let month: number | null = null;
  let previousDay = 0;
  return lines.flatMap((line): SegmentMonths => {
    const text = getLineText(line);
    if (MONTH_HEADING.test(text)) [month, previousDay] = [parseMonth(text), 0];
    const day = Number(DAY_ROW.exec(text)?.[1]);
    if (!month || !day || !line.segments[0]) return [];
    if (day < previousDay || scanWrittenDates(text).length > 0) month = null;
    previousDay = day;
    return month ? [[line.segments[0], month]] : [];
  });
}

/** Rows such as "Wed 23" belong to the months of the term in which all their weekdays agree. */
function findWeekdayMonths(lines: readonly Line[], termDay: number): SegmentMonths {
  let monthCount = 0;
  let previousDay = 0;
  const rows = lines.flatMap((line) => {
    const [, weekdayText, dayText] = WEEKDAY_ROW.exec(getLineText(line)) ?? [];
    const segment = line.segments.find(({ text }) => /\d$/.test(text));
    if (!weekdayText || !segment) return [];
    const day = Number(dayText);
    monthCount += Number(day < previousDay);
    previousDay = day;
    return [{ segment, day, monthCount, weekday: parseWeekday(weekdayText), year: null }];
  });
  if (rows.length < MIN_WEEKDAY_ROW_COUNT) return [];
  const termMonth = Number(fromEpochDay(termDay).slice(5, 7));
  const dates = MONTH_OFFSETS.map((offset) =>
    rows.map((row) => ({ ...row, month: addMonths(termMonth, offset + row.monthCount) })),
  ).find((reading) => reading.every((date) => matchesWeekday(date, getNearestYear(date, termDay))));
  return dates?.map(({ segment, month }) => [segment, month]) ?? [];
}

/** Adds the month to a page's bare day numbers. `termDay` is the middle of the document's term. */
export function addMissingMonths(lines: readonly Line[], termDay: number | null): Line[] {
  const months = new Map([
    ...findListMonths(lines),
    ...findCalendarMonths(lines),
    ...(termDay === null ? [] : findWeekdayMonths(lines, termDay)),
  ]);
  return lines.map((line) => ({
    ...line,
    segments: line.segments.map((segment) => {
      const name = MONTH_NAMES[(months.get(segment) ?? 0) - 1];
      return name ? { ...segment, text: segment.text.replace(/\d+$/, `${name} $&`) } : segment;
    }),
  }));
}
