import { expandWeeklyHours, subtractBreaks } from '../time/hours.ts';
import { subtractIntervals } from '../time/intervals.ts';
import type { Interval, TimeRange, WeeklyHours } from '../time/types.ts';
import { MINUTE_MS } from '../time/units.ts';

/** The time kept clear on both sides of busy time and between proposed blocks. */
export const BUFFER_MIN = 10;
export const SLOT_STEP_MIN = 15;
export const SLOT_STEP_MS = SLOT_STEP_MIN * MINUTE_MS;

export type OpenIntervalOptions = {
  now: number;
  timeZone: string;
  range: Interval;
  weeklyHours: WeeklyHours;
  breakHours?: TimeRange | null;
  /** May be unsorted and may overlap. Include those within `bufferMin` outside `range`. */
  busyIntervals: readonly Interval[];
  bufferMin?: number;
};

export type OpenSlotOptions = OpenIntervalOptions & { durationMin: number };

/** Every UTC offset in use is a multiple of 15 minutes, so all zones share their quarter hours. */
export function roundUpToSlotStep(time: number): number {
  return Math.ceil(time / SLOT_STEP_MS) * SLOT_STEP_MS;
}

/** The parts of `range` after `now` that lie inside the hours and outside buffered busy time. */
export function findOpenIntervals(options: OpenIntervalOptions): Interval[] {
  const { now, timeZone, range, weeklyHours, busyIntervals, bufferMin = BUFFER_MIN } = options;
  const futureRange = { start: Math.max(now, range.start), end: range.end };
  const hourIntervals = subtractBreaks(
    expandWeeklyHours(weeklyHours, futureRange, timeZone),
    options,
  );
  return subtractIntervals(hourIntervals, busyIntervals, bufferMin * MINUTE_MS);
}

/** Every slot of `durationMin` that starts on a quarter hour inside one of `openIntervals`. */
export function generateSlots(openIntervals: readonly Interval[], durationMin: number): Interval[] {
  if (!(durationMin > 0)) throw new RangeError(`durationMin must be positive; got ${durationMin}.`);
  const durationMs = durationMin * MINUTE_MS;
  const slots: Interval[] = [];
  for (const interval of openIntervals) {
    const lastStart = interval.end - durationMs;
    for (let start = roundUpToSlotStep(interval.start); start <= lastStart; start += SLOT_STEP_MS) {
      slots.push({ start, end: start + durationMs });
    }
  }
  return slots;
}

/** Every valid slot that lies wholly inside `range`, in time order. */
export function findOpenSlots(options: OpenSlotOptions): Interval[] {
  return generateSlots(findOpenIntervals(options), options.durationMin);
}
