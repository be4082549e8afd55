import { addDays, countDaysBetween, listDates, toEpochDay } from '../../time/dates.ts';
import { resolveTimeRange } from '../../time/hours.ts';
import type { Interval, LocalDate } from '../../time/types.ts';
import { WEEK_DAY_COUNT } from '../../time/units.ts';
import { getDayInterval, toLocalDate } from '../../time/zones.ts';
import { resolveEnd, resolveStart } from '../resolveTime.ts';
import type { UserTime } from '../timeSpec.ts';
import type { Phrase } from './phrases.ts';

/** Epoch milliseconds. `end` is null for an exact time, and set for a window. */
export type TimeWindow = {
  start: number;
  end: number | null;
  /** The hours of each day that a meal implies: "lunch next week". */
  mealIntervals?: Interval[];
};

/** `topic` is the message, whose words can imply the evening: "dinner at 7". */
type PhraseContext = UserTime & { topic: string };

const MAX_EXPANDED_DAY_COUNT = 14;

function resolveOnDate(
  { clock, part }: Phrase,
  date: LocalDate,
  context: PhraseContext,
): TimeWindow {
  const { timeZone } = context;
  const bounds: Interval =
    part && !(part.isActivity && clock)
      ? resolveTimeRange(toEpochDay(date), part.hours, timeZone)
      : getDayInterval(date, timeZone);
  if (!clock) return bounds;
  const spec = { date, endTime: clock.endTime, dayPart: part?.dayPart };
  // With `now` at 0, no reading is skipped for having passed; `resolvePhrase` decides that.
  const start = resolveStart(clock.time, spec, { timeZone, now: 0, title: context.topic });
  if (clock.endTime) return { start, end: resolveEnd(start, spec, timeZone) };
  const day = getDayInterval(date, timeZone);
  if (clock.bound === 'after') {
    return { start, end: part?.dayPart === 'morning' && bounds.end > start ? bounds.end : day.end };
  }
  if (clock.bound === 'before')
    return { start: bounds.start < start ? bounds.start : day.start, end: start };
  return { start, end: null };
}

/** A range of days is one window, or one for each day if the phrase also gives hours. */
export function resolvePhrase(phrase: Phrase, context: PhraseContext): TimeWindow[] {
  const { day, clock, part } = phrase;
  const { now, timeZone } = context;
  const date = day?.date ?? toLocalDate(now, timeZone);
  if (day?.lastDate) {
    const dayCount = Math.min(countDaysBetween(date, day.lastDate) + 1, MAX_EXPANDED_DAY_COUNT);
    const dates = listDates(date, dayCount);
    if (clock || (part && !part.isActivity))
      return dates.map((each) => resolveOnDate(phrase, each, context));
    const { start } = getDayInterval(date, timeZone);
    const mealIntervals =
      part && dates.map((each) => resolveTimeRange(toEpochDay(each), part.hours, timeZone));
    return [{ start, end: getDayInterval(day.lastDate, timeZone).end, mealIntervals }];
  }
  const window = resolveOnDate(phrase, date, context);
  const isFixed = day ? day.form !== 'weekday' : part?.isToday;
  if (isFixed || (window.end ?? window.start + 1) > now) return [window];
  return [resolveOnDate(phrase, addDays(date, day ? WEEK_DAY_COUNT : 1), context)];
}
