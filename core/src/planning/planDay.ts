import { getUnavailableIntervals } from '../availability/busyIntervals.ts';
import { BUFFER_MIN, roundUpToSlotStep, SLOT_STEP_MS } from '../availability/openSlots.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import { listDates, toEpochDay } from '../time/dates.ts';
import {
  getWindowRanges,
  getWorkPeriodOnDate,
  resolveTimeRange,
  subtractBreaks,
} from '../time/hours.ts';
import {
  containsInterval,
  getBoundingInterval,
  intervalsOverlap,
  padInterval,
  subtractIntervals,
} from '../time/intervals.ts';
import type { DayWindow, Interval, LocalDate, TimeRange } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { getWorkDay, getWorkDayInterval, type WorkDay } from '../time/workWeek.ts';
import { getDayInterval } from '../time/zones.ts';
import { listBookedBlocks, sumBlockMinutes } from './bookedBlocks.ts';
import type { ForecastDay } from './forecast.ts';
import { MAX_SESSION_MIN, MIN_SESSION_MIN } from './taskProgress.ts';

type PlanDay = {
  date: LocalDate;
  timeZone: string;
  workHours: TimeRange;
  breakHours?: TimeRange | null;
};

export type DayContext = PlanDay & { now: number; busyIntervals: readonly Interval[] };

export type WorkloadDay = DayContext &
  WorkDay &
  ForecastDay & {
    /** Null if the day has a break, its hours do not span lunch time, or no lunch fits. */
    lunch: Interval | null;
    /** The minutes of tasks that are already booked. */
    bookedMin: number;
  };

const LUNCH_WINDOW: TimeRange = { start: '11:30', end: '14:00' };
const LUNCH_MS = 45 * MINUTE_MS;
/** Quarter hours from the start of `LUNCH_WINDOW`, by distance from 12:30. */
const LUNCH_OFFSETS = [4, 3, 5, 2, 6, 7, 1, 0];

/** The time in which blocks for `date` can lie: its working hours and its goal windows. */
export function getPlanRange(day: PlanDay): Interval {
  const { start, end } = getDayInterval(day.date, day.timeZone);
  return { start, end: Math.max(end, getWorkPeriodOnDate(day).end) };
}

/** Windows apply to any day, and working hours only to work days. */
export function isDayUsable({ isWorkDay }: WorkDay, windows: readonly DayWindow[] = []): boolean {
  return isWorkDay || windows.length > 0;
}

/** One date's open time inside `windows`, or inside the working hours if there are none. */
export function findDayIntervals(
  context: DayContext,
  windows: readonly DayWindow[] = [],
): Interval[] {
  const { date, timeZone, workHours, now, busyIntervals } = context;
  const hours = windows.length > 0 ? getWindowRanges(windows) : [workHours];
  const intervals = hours
    .map((range) => resolveTimeRange(toEpochDay(date), range, timeZone))
    .map(({ start, end }) => ({ start: Math.max(start, now), end }))
    .filter(({ start, end }) => start < end);
  return subtractIntervals(
    subtractBreaks(intervals, context),
    busyIntervals,
    BUFFER_MIN * MINUTE_MS,
  );
}

/** Reads the user's hours and unavailable time for `date`. */
export function getDayContext(
  records: RecordSet,
  options: { now: number; date: LocalDate; ignoredEventId?: string | null },
): DayContext & WorkDay {
  const { now, date, ignoredEventId } = options;
  const day = getWorkDay(date, getUser(records));
  const range = getPlanRange(day);
  const busyIntervals = getUnavailableIntervals(records, { range, now, ignoredEventId });
  return { ...day, now, busyIntervals };
}

/** A remainder that is too short for a session is lost, and one under a full session is a nuisance. */
function getFragmentCost(durationMs: number): number {
  const durationMin = durationMs / MINUTE_MS;
  return durationMin >= MAX_SESSION_MIN ? 0 : Math.max(0, Math.min(durationMin, MIN_SESSION_MIN));
}

/** The clear times for lunch, nearest to 12:30 first. */
export function listLunches(context: DayContext): Interval[] {
  const { date, timeZone, breakHours, busyIntervals } = context;
  if (breakHours) return [];
  const window = resolveTimeRange(toEpochDay(date), LUNCH_WINDOW, timeZone);
  if (!containsInterval(getWorkPeriodOnDate(context), window)) return [];
  const windowBusy = busyIntervals.filter((busy) => intervalsOverlap(busy, window));
  const lunches: Interval[] = [];
  for (const offset of LUNCH_OFFSETS) {
    const start = window.start + offset * SLOT_STEP_MS;
    const lunch = { start, end: start + LUNCH_MS };
    if (!windowBusy.some((busy) => intervalsOverlap(busy, lunch))) lunches.push(lunch);
  }
  return lunches;
}

/** The clear time for lunch that breaks up `openIntervals` least. */
function findLunch(context: DayContext, openIntervals: readonly Interval[]): Interval | null {
  let best: { lunch: Interval | null; cost: number } = { lunch: null, cost: Infinity };
  for (const lunch of listLunches(context)) {
    const gap = openIntervals.find((open) => intervalsOverlap(open, lunch)) ?? lunch;
    const cost =
      getFragmentCost(lunch.start - roundUpToSlotStep(gap.start)) +
      getFragmentCost(gap.end - lunch.end);
    if (cost < best.cost) best = { lunch, cost };
    if (cost === 0) break;
  }
  return best.lunch;
}

/** `dayCount` days from `date`, read from the records in one pass. */
export function listWorkloadDays(
  records: RecordSet,
  options: {
    now: number;
    date: LocalDate;
    dayCount: number;
    extraWorkDates?: readonly LocalDate[];
  },
): WorkloadDay[] {
  const { now, extraWorkDates } = options;
  const user = getUser(records);
  const workDays = listDates(options.date, options.dayCount).map((date) => getWorkDay(date, user));
  const ranges = workDays.map(getPlanRange);
  const range = getBoundingInterval(ranges);
  const unavailableIntervals = getUnavailableIntervals(records, { range, now });
  const taskBlocks = listBookedBlocks(records, range).filter(({ taskId }) => taskId !== null);
  const taskStarts = taskBlocks.map(({ start }) => Date.parse(start));
  let firstBusyIndex = 0;
  let dayStart = getWorkDayInterval(options.date, user).start;

  return workDays.map((workDay, index) => {
    const dayRange = ranges[index] as Interval;
    const { start, end } = padInterval(dayRange, BUFFER_MIN * MINUTE_MS);
    while ((unavailableIntervals[firstBusyIndex]?.end ?? Infinity) <= start) firstBusyIndex += 1;
    let endBusyIndex = firstBusyIndex;
    while ((unavailableIntervals[endBusyIndex]?.start ?? Infinity) < end) endBusyIndex += 1;
    const busyIntervals = unavailableIntervals.slice(firstBusyIndex, endBusyIndex);
    const context = { ...workDay, now, busyIntervals };
    const openIntervals = findDayIntervals(context);
    const lunch = findLunch(context, openIntervals);
    const bookedMin = sumBlockMinutes(
      taskBlocks.filter((_block, blockIndex) => {
        const blockStart = taskStarts[blockIndex] as number;
        return blockStart >= dayStart && blockStart < dayRange.end;
      }),
    );
    dayStart = dayRange.end;
    return {
      ...context,
      isWorkDay: workDay.isWorkDay || (extraWorkDates?.includes(workDay.date) ?? false),
      end: dayRange.end,
      openIntervals,
      relaxedIntervals: lunch ? subtractIntervals(openIntervals, [lunch]) : openIntervals,
      lunch,
      bookedMin,
      taskCapMin: (user.dailyTaskCapMin ?? Infinity) - bookedMin,
    };
  });
}
