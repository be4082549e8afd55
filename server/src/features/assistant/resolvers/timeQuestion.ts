import {
  countDaysBetween,
  DAY_PART_RANGES,
  DEFAULT_DURATION_MIN,
  findOpenSlots,
  formatTime,
  getDateRangeInterval,
  getUnavailableIntervals,
  getUser,
  getWeeklyWorkHours,
  inferDayPart,
  listDates,
  type LocalDate,
  omitDates,
  type TimeSpec,
  toLocalDate,
  toMinuteOfDay,
  toWallTime,
  toWeeklyHours,
  WEEK_DAY_COUNT,
  WEEKDAYS,
} from '@daylark/core';

import { TEXT } from '../text.ts';
import { formatPeriod, getToday, toLabel } from './formatTimes.ts';
import type { Choice, Question, ResolutionContext } from './resolution.ts';
import { pickRepeat } from './resolveRepeat.ts';

const SLOT_CHOICE_COUNT = 4;
const UNDATED_SEARCH_DAY_COUNT = 3;

function listDayChoices(context: ResolutionContext, when: TimeSpec, dates: LocalDate[]): Choice[] {
  return dates.map((date) => ({
    label: toLabel(formatPeriod(context, date)),
    changes: { when: { ...omitDates(when), date } },
  }));
}

export function createDayQuestion(context: ResolutionContext, when: TimeSpec): Question {
  const today = getToday(context);
  const firstDate = when.date && when.date > today ? when.date : today;
  const dayCount = when.lastDate ? countDaysBetween(firstDate, when.lastDate) + 1 : WEEK_DAY_COUNT;
  const dates = listDates(firstDate, Math.max(1, Math.min(dayCount, WEEK_DAY_COUNT)));
  return { text: TEXT.askDay, subject: 'when', choices: listDayChoices(context, when, dates) };
}

/** Asks about a date that cannot be right as it was said. */
export function findDateQuestion(context: ResolutionContext, when: TimeSpec): Question | undefined {
  const { date, conflictingDate, hasInvalidDate } = when;
  if (!date)
    return hasInvalidDate
      ? { ...createDayQuestion(context, when), text: TEXT.askValidDay }
      : undefined;
  if (!conflictingDate) return undefined;
  const choices = listDayChoices(context, when, [date, conflictingDate].sort());
  return { text: TEXT.askConflictingDay, subject: 'when', choices };
}

/** Free times on the hour or half hour, spread over the day in `when` or over the next days. */
export function listSlotChoices(
  context: ResolutionContext,
  when: TimeSpec,
  title: string,
): Choice[] {
  const { records, now } = context;
  const user = getUser(records);
  const { timeZone } = user;
  const dayPart = when.dayPart ?? inferDayPart(title);
  const range = getDateRangeInterval(
    when.date ?? getToday(context),
    when.date ? 1 : UNDATED_SEARCH_DAY_COUNT,
    timeZone,
  );
  const slots = findOpenSlots({
    now,
    timeZone,
    range,
    weeklyHours: dayPart
      ? toWeeklyHours([DAY_PART_RANGES[dayPart]])
      : getWeeklyWorkHours(user, when.date ? WEEKDAYS : user.workDays),
    // A request that names a part of the day, such as lunch, may use the break.
    breakHours: dayPart ? null : user.breakHours,
    busyIntervals: getUnavailableIntervals(records, { range, now }),
    durationMin: when.durationMin || DEFAULT_DURATION_MIN,
  }).filter(({ start }) => /:[03]0$/.test(toWallTime(start, timeZone)));

  const step = Math.ceil(slots.length / SLOT_CHOICE_COUNT);
  return slots
    .filter((_, index) => index % step === 0)
    .map(({ start }) => {
      const date = toLocalDate(start, timeZone);
      const time = { minuteOfDay: toMinuteOfDay(toWallTime(start, timeZone)), isExact: true };
      const dayLabel = when.date ? '' : `${toLabel(formatPeriod(context, date))}, `;
      return {
        label: dayLabel + formatTime(start, user),
        changes: { when: { date, time, durationMin: when.durationMin, ...pickRepeat(when) } },
      };
    });
}
