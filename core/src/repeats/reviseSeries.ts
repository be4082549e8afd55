import type { EventChanges } from '../records/eventFields.ts';
import type { EventSeries, SeriesSegment } from '../schemas/entities/series.ts';
import { DomainError } from '../schemas/errors.ts';
import { addDays, addMonths, getWeekday } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import {
  getMemberRule,
  getSegment,
  getSeriesLastDate,
  listSegmentDates,
  type SeriesMember,
  sliceSegmentsBefore,
  sliceSegmentsFrom,
  toSegmentTimes,
} from './eventSeries.ts';
import { moveRule, parseRepeat } from './repeat.ts';
import { findRuleDate, getRuleLastDate, getRulePattern, setRuleLastDate } from './ruleDates.ts';

export type SeriesRevision = {
  /** Whether the occurrences before the member change too. */
  includesEarlier: boolean;
  changes: EventChanges;
  /** The number of days by which the member moves. */
  dayOffset: number;
  rule: string | undefined;
  /** The last date that has an event. */
  maxDate: LocalDate;
};

/** Gives the date that an occurrence has after a revision. */
export type DateMapper = (date: LocalDate) => LocalDate;

function getMonthIndex(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** In a weekly series, moving one weekday leaves the other weekdays where they are. */
function createDateMapper(member: SeriesMember, dayOffset: number): DateMapper {
  if (dayOffset === 0) return (date) => date;
  const { frequency } = parseRepeat(getSegment(member).pattern, member.date);
  if (frequency === 'MONTHLY' || frequency === 'YEARLY') {
    const movedDate = addDays(member.date, dayOffset);
    return (date) => addMonths(movedDate, getMonthIndex(date) - getMonthIndex(member.date));
  }
  const movesEveryDate = frequency === 'DAILY' || dayOffset % WEEK_DAY_COUNT === 0;
  return (date) =>
    movesEveryDate || getWeekday(date) === getWeekday(member.date)
      ? addDays(date, dayOffset)
      : date;
}

/**
 * Gives `segments` the dates of `rule`, started on the first segment's `firstDate`. Each keeps its
 * fields, and one that is left without a date is dropped.
 */
export function applyRuleToSegments(
  segments: readonly SeriesSegment[],
  rule: string,
  timeZone: string,
): SeriesSegment[] {
  const [{ firstDate: startDate, startMin }] = segments as [SeriesSegment];
  const pattern = getRulePattern(rule);
  const endDate = getRuleLastDate(rule, { firstDate: startDate, startMin, timeZone });
  const result = segments.reduce<SeriesSegment[]>((earlierSegments, segment) => {
    const firstDate = findRuleDate(pattern, startDate, segment.firstDate);
    if (!firstDate || (endDate && firstDate > endDate)) return earlierSegments;
    const lastSegment = { ...segment, pattern, firstDate, lastDate: endDate };
    return [...sliceSegmentsBefore(earlierSegments, firstDate), lastSegment];
  }, []);
  if (result.length > 0) return result;
  const message = 'recurrence: The repeat has no date between its start and its end.';
  throw new DomainError('invalid_input', message, 'recurrence');
}

/** Changes only the end, so that segments with different patterns keep them. */
function setSegmentsEnd(segments: SeriesSegment[], lastDate: LocalDate | null): SeriesSegment[] {
  const kept = segments.filter(({ firstDate }) => !lastDate || firstDate <= lastDate);
  return kept.map((segment) => (segment === kept.at(-1) ? { ...segment, lastDate } : segment));
}

function reviseDates(
  member: SeriesMember,
  segments: SeriesSegment[],
  { dayOffset, rule, maxDate }: SeriesRevision,
  mapDate: DateMapper,
): SeriesSegment[] {
  const { series, date } = member;
  if (dayOffset === 0) {
    if (!rule) return segments;
    const revised = applyRuleToSegments(segments, rule, series.timeZone);
    const isSamePattern = getRulePattern(rule) === getSegment(member).pattern;
    return isSamePattern ? setSegmentsEnd(segments, revised.at(-1)?.lastDate ?? null) : revised;
  }
  const dates = listSegmentDates(segments, maxDate).map(mapDate).sort();
  const lastDate = getSeriesLastDate(series);
  // The end follows the last occurrence, so that a move loses none.
  const endDate = lastDate && ([lastDate, ...dates].sort().at(-1) ?? null);
  const movedRule = moveRule(getMemberRule(member), date, addDays(date, dayOffset));
  const movedSegments = segments.map((segment, index) => ({
    ...segment,
    firstDate: (index === 0 && dates[0]) || mapDate(segment.firstDate),
  }));
  const nextRule = rule ?? setRuleLastDate(movedRule, endDate);
  return applyRuleToSegments(movedSegments, nextRule, series.timeZone);
}

/** Applies a change to `member` to the following occurrences, or to all. */
export function reviseSeries(
  member: SeriesMember,
  revision: SeriesRevision,
): { series: EventSeries; mapDate: DateMapper } {
  const { series } = member;
  const { start, end, allDay = false, ...textFields } = revision.changes;
  const times = start && end && toSegmentTimes({ start, end, allDay }, series.timeZone);
  const affected = revision.includesEarlier ? series.segments : sliceSegmentsFrom(member);
  const fromDate = affected[0]?.firstDate ?? member.date;
  const moveDate = createDateMapper(member, revision.dayOffset);
  const changed = affected.map((segment) => ({ ...segment, ...textFields, ...times }));
  const revised = reviseDates(member, changed, revision, moveDate);

  const revisedStart = revised[0]?.firstDate ?? fromDate;
  const cutDate = revisedStart < fromDate ? revisedStart : fromDate;
  const mapDate: DateMapper = (date) => (date < fromDate ? date : moveDate(date));
  const excludedDates = series.excludedDates.map(mapDate);
  return {
    series: {
      ...series,
      segments: [...sliceSegmentsBefore(series.segments, cutDate), ...revised],
      excludedDates: excludedDates.filter((date) => date !== mapDate(member.date)),
    },
    mapDate,
  };
}
