import { getWorkPeriod, getWorkPeriodOnDate, type WorkPeriod } from '../time/hours.ts';
import { getDurationMin, subtractIntervals } from '../time/intervals.ts';
import type { Interval, LocalDate, TimeRange } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';

export type FreeTimeOptions = {
  now: number;
  timeZone: string;
  workHours: TimeRange;
  /** May be unsorted and may overlap. */
  busyIntervals: readonly Interval[];
  /** The date on which the working period starts; defaults to today. */
  date?: LocalDate;
};

export type FreeTime = {
  /** Whole minutes left, rounded down. */
  freeMin: number;
  /** The elapsed length of the working period, which differs on the day of a DST transition. */
  totalMin: number;
  freeIntervals: Interval[];
  period: WorkPeriod;
};

/** The free time from the later of `now` and the start of work. Buffers do not reduce it. */
export function computeFreeTime(options: FreeTimeOptions): FreeTime {
  const { now, timeZone, workHours, busyIntervals, date } = options;
  const period = date ? getWorkPeriodOnDate({ date, timeZone, workHours }) : getWorkPeriod(options);
  const remainingInterval = { start: Math.max(now, period.start), end: period.end };
  const freeIntervals = subtractIntervals([remainingInterval], busyIntervals);
  const freeMs = freeIntervals.reduce((sum, { start, end }) => sum + (end - start), 0);
  return {
    freeMin: Math.floor(freeMs / MINUTE_MS),
    totalMin: getDurationMin(period),
    freeIntervals,
    period,
  };
}
