import { hasEventFields } from '../records/eventFields.ts';
import type { RecordSet } from '../records/recordSet.ts';
import type { CalendarEvent, EventFields } from '../schemas/entities/calendar.ts';
import type { EventSeries, SeriesSegment } from '../schemas/entities/series.ts';
import { addDays, countDaysBetween, toEpochDay } from '../time/dates.ts';
import { toInstant } from '../time/intervals.ts';
import type { LocalDate } from '../time/types.ts';
import { DAY_MIN, MINUTE_MS } from '../time/units.ts';
import { resolveLocalTime } from '../time/zones.ts';
import { toLocalStart } from './repeat.ts';
import { listRuleDates, setRuleLastDate } from './ruleDates.ts';

type SegmentTimes = Pick<SeriesSegment, 'allDay' | 'startMin' | 'durationMin'>;

/** An event of a series, with the series. `date` is the date that the rule gave it. */
export type SeriesMember = { series: EventSeries; date: LocalDate };

/** Odd, so that distinct offsets give distinct ids, and large, so that similar ids stay apart. */
const ID_STEP = 0x9e3779b1;

/**
 * The UUID `offset` steps from `id`. Only the first 32 bits change, so the app's cache, which
 * groups records by their last digits, rewrites one bucket for a whole series.
 */
export function deriveId(id: string, offset: number): string {
  const prefix = (parseInt(id.slice(0, 8), 16) + Math.imul(offset, ID_STEP)) >>> 0;
  return prefix.toString(16).padStart(8, '0') + id.slice(8);
}

export function getOccurrenceId({ id, originDate }: EventSeries, date: LocalDate): string {
  return deriveId(id, countDaysBetween(originDate, date));
}

export function findSeriesMember(
  records: Pick<RecordSet, 'eventSeries'>,
  event: CalendarEvent | null | undefined,
): SeriesMember | undefined {
  const series = event?.seriesId ? records.eventSeries.get(event.seriesId) : undefined;
  return series && event?.seriesDate ? { series, date: event.seriesDate } : undefined;
}

export function getSegment({ series: { segments }, date }: SeriesMember): SeriesSegment {
  return segments.reduce((match, segment) => (segment.firstDate <= date ? segment : match));
}

export function getSeriesLastDate({ segments }: EventSeries): LocalDate | null {
  return segments.at(-1)?.lastDate ?? null;
}

/** The rule of the member's segment, with the end of the whole series. */
export function getMemberRule(member: SeriesMember): string {
  return setRuleLastDate(getSegment(member).pattern, getSeriesLastDate(member.series));
}

export function toSegmentTimes(
  { start, end, allDay }: Pick<EventFields, 'start' | 'end' | 'allDay'>,
  timeZone: string,
): SegmentTimes {
  const localStart = toLocalStart(start, timeZone);
  const localEnd = toLocalStart(end, timeZone);
  const dayCount = countDaysBetween(localStart.firstDate, localEnd.firstDate);
  const wallClockMin = dayCount * DAY_MIN + localEnd.startMin - localStart.startMin;
  // In the hour that DST repeats, the end can read earlier than the start.
  const elapsedMin = Math.ceil((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
  const durationMin = wallClockMin > 0 ? wallClockMin : elapsedMin;
  return { allDay, startMin: localStart.startMin, durationMin };
}

export function getOccurrenceTimes(
  { allDay, startMin, durationMin }: SegmentTimes,
  date: LocalDate,
  timeZone: string,
): Pick<EventFields, 'start' | 'end' | 'allDay'> {
  if (allDay) return { start: date, end: addDays(date, Math.ceil(durationMin / DAY_MIN)), allDay };
  const epochDay = toEpochDay(date);
  const start = resolveLocalTime(epochDay, startMin, timeZone);
  const wallClockEnd = resolveLocalTime(epochDay, startMin + durationMin, timeZone);
  // A start that DST skips moves forward, possibly past the end.
  const end = wallClockEnd > start ? wallClockEnd : start + durationMin * MINUTE_MS;
  return { start: toInstant(start), end: toInstant(end), allDay };
}

/** The fields that the member has unless it was changed alone. */
export function getMemberFields(member: SeriesMember): EventFields {
  const segment = getSegment(member);
  const { title, location, busy } = segment;
  const { start, end, allDay } = getOccurrenceTimes(segment, member.date, member.series.timeZone);
  return { title, start, end, allDay, location, busy };
}

/**
 * The fields of `member` in a revision of its series. `source` is the event that becomes the member,
 * with its date in the previous revision; its fields that were changed alone stay.
 */
export function getRevisedFields(
  member: SeriesMember,
  source: SeriesMember & { event: EventFields },
): EventFields {
  const { event } = source;
  const previous = getSegment(source);
  const segment = getSegment(member);
  const hasSameTimes =
    source.date === member.date &&
    source.series.timeZone === member.series.timeZone &&
    previous.allDay === segment.allDay &&
    previous.startMin === segment.startMin &&
    previous.durationMin === segment.durationMin;
  const keepsTimes =
    hasSameTimes ||
    !hasEventFields(event, getOccurrenceTimes(previous, source.date, source.series.timeZone));
  const { start, end, allDay } = keepsTimes
    ? event
    : getOccurrenceTimes(segment, member.date, member.series.timeZone);
  return {
    title: (event.title === previous.title ? segment : event).title,
    start,
    end,
    allDay,
    location: (event.location === previous.location ? segment : event).location,
    busy: (event.busy === previous.busy ? segment : event).busy,
  };
}

/** The dates of `segments` up to `maxDate`, in order, including excluded ones. */
export function listSegmentDates(
  segments: readonly SeriesSegment[],
  maxDate: LocalDate,
): LocalDate[] {
  return segments.flatMap(({ pattern, firstDate, lastDate }) =>
    listRuleDates(pattern, firstDate, lastDate && lastDate < maxDate ? lastDate : maxDate),
  );
}

/** The part of `segments` before `date`. */
export function sliceSegmentsBefore(
  segments: readonly SeriesSegment[],
  date: LocalDate,
): SeriesSegment[] {
  return segments
    .filter(({ firstDate }) => firstDate < date)
    .map((segment) =>
      segment.lastDate && segment.lastDate < date
        ? segment
        : { ...segment, lastDate: addDays(date, -1) },
    );
}

/** The part of the series that starts with `member`. */
export function sliceSegmentsFrom(member: SeriesMember): SeriesSegment[] {
  const laterSegments = member.series.segments.filter(({ firstDate }) => firstDate > member.date);
  return [{ ...getSegment(member), firstDate: member.date }, ...laterSegments];
}
