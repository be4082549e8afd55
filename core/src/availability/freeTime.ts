import { getUser, type RecordSet } from '../records/recordSet.ts';
import {
  getWorkPeriod,
  getWorkPeriodOnDate,
  subtractBreaks,
  type WorkPeriod,
} from '../time/hours.ts';
import { getDurationMin, subtractIntervals } from '../time/intervals.ts';
import type { Interval, LocalDate, TimeRange } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';
import { getWorkDay } from '../time/workWeek.ts';
import { getBusyIntervals } from './busyIntervals.ts';

export type FreeTimeOptions = {
  now: number;
  timeZone: string;
  workHours: TimeRange;
  breakHours?: TimeRange | null;
  /** May be unsorted and may overlap. */
  busyIntervals: readonly Interval[];
  /** The date on which the working period starts; defaults to today. */
  date?: LocalDate;
};

export type FreeTime = {
  /** Whole minutes left, rounded down. */
  freeMin: number;
  /** The elapsed length of the working period less its break. A DST transition changes it. */
  totalMin: number;
  freeIntervals: Interval[];
  period: WorkPeriod;
};

/** The free time from the later of `now` and the start of work. Buffers do not reduce it. */
export function computeFreeTime(options: FreeTimeOptions): FreeTime {
  const { now, timeZone, workHours, busyIntervals, date } = options;
  const period = date ? getWorkPeriodOnDate({ date, timeZone, workHours }) : getWorkPeriod(options);
  const remainingInterval = { start: Math.max(now, period.start), end: period.end };
  const freeIntervals = subtractIntervals(
    subtractBreaks([remainingInterval], options),
    busyIntervals,
  );
  const freeMs = freeIntervals.reduce((sum, { start, end }) => sum + (end - start), 0);
  return {
    freeMin: Math.floor(freeMs / MINUTE_MS),
    totalMin: subtractBreaks([period], options).reduce(
      (sum, part) => sum + getDurationMin(part),
      0,
    ),
    freeIntervals,
    period,
  };
}

/** What is still free in the user's hours on `date`. */
export function getFreeTimeOnDate(
  records: RecordSet,
  { date, now }: { date: LocalDate; now: number },
): FreeTime {
  const day = getWorkDay(date, getUser(records));
  const busyIntervals = getBusyIntervals(records, getWorkPeriodOnDate(day));
  return computeFreeTime({ ...day, now, busyIntervals });
}
