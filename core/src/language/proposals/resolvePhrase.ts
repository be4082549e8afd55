import { addDays, countDaysBetween, listDates, toEpochDay } from '../../time/dates.ts';
import { resolveTimeRange } from '../../time/hours.ts';
import type { Interval, LocalDate } from '../../time/types.ts';
import { HOUR_MS, WEEK_DAY_COUNT } from '../../time/units.ts';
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
type PhraseContext = UserTime & { topic: string; userTimeZone: string };

const MAX_EXPANDED_DAY_COUNT = 14;
const MAX_NIGHT_SHIFT_MS = 3 * HOUR_MS;

/** The sender's day, or the user's if the two differ only in hours of the night. */
function getSharedDay(date: LocalDate, { timeZone, userTimeZone }: PhraseContext): Interval {
  const [day, userDay] = [getDayInterval(date, timeZone), getDayInterval(date, userTimeZone)];
  return Math.abs(day.start - userDay.start) <= MAX_NIGHT_SHIFT_MS ? userDay : day;
}

function resolveOnDate(
  { clock, part }: Phrase,
  date: LocalDate,
  context: PhraseContext,
): TimeWindow {
  const { timeZone } = context;
  const bounds: Interval =
    part && !(part.isActivity && clock)
      ? resolveTimeRange(toEpochDay(date), part.hours, timeZone)
      : getSharedDay(date, context);
  if (!clock) return bounds;
  const spec = { date, endTime: clock.endTime, dayPart: part?.dayPart };
  // With `now` at 0, no reading is skipped for having passed; `resolvePhrase` decides that.
  const start = resolveStart(clock.time, spec, { timeZone, now: 0, title: context.topic });
  if (clock.endTime) return { start, end: resolveEnd(start, spec, timeZone) };
  const sharedDay = getSharedDay(date, context);
  const isInside = sharedDay.start < start && start < sharedDay.end;
  const day = isInside ? sharedDay : getDayInterval(date, timeZone);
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
    const { start } = getSharedDay(date, context);
    const mealIntervals =
      part && dates.map((each) => resolveTimeRange(toEpochDay(each), part.hours, timeZone));
    return [{ start, end: getSharedDay(day.lastDate, context).end, mealIntervals }];
  }
  const window = resolveOnDate(phrase, date, context);
  const isFixed = day && day.form !== 'weekday';
  if (isFixed || (window.end ?? window.start + 1) > now) return [window];
  return [resolveOnDate(phrase, addDays(date, day ? WEEK_DAY_COUNT : 1), context)];
}
