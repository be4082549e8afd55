import type { Interval, TimeRange } from '../src/time/types.ts';

/** An `Intl`-based reference that shares no code and no zone data with `core/src/time`. */

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

/**
 * DST transitions at 02:00 and at midnight, and unusual offsets. The dates are in the past because
 * Node and moment-timezone ship different tzdata releases, which disagree about future rules.
 */
export const ZONE_DATES = [
  ['America/New_York', '2024-03-10'],
  ['America/New_York', '2024-11-03'],
  ['Europe/London', '2024-03-31'],
  ['Europe/Berlin', '2024-10-27'],
  ['Australia/Lord_Howe', '2024-04-07'],
  ['Australia/Lord_Howe', '2024-10-06'],
  ['America/Havana', '2024-03-10'],
  ['America/Havana', '2024-11-03'],
  ['America/Santiago', '2024-04-07'],
  ['America/Santiago', '2024-09-08'],
  ['Pacific/Chatham', '2024-09-29'],
  ['Asia/Kathmandu', '2024-05-11'],
  ['Pacific/Kiritimati', '2024-12-31'],
  ['Pacific/Pago_Pago', '2024-02-29'],
] as const;

export function shiftDate(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * DAY).toISOString().slice(0, 10);
}

export function listMinutes({ start, end }: Interval) {
  return Array.from({ length: (end - start) / MINUTE }, (_, index) => start + index * MINUTE);
}

/** Reads the local clock at every minute within four days of `centerDate`. */
export function createReferenceClock(timeZone: string, centerDate: string) {
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const center = Date.parse(centerDate);
  const readings = new Map<number, string>();
  const firstTimes = new Map<string, number>();
  for (const time of listMinutes({ start: center - 4 * DAY, end: center + 5 * DAY })) {
    const reading = format.format(time).replace(' ', 'T');
    readings.set(time, reading);
    if (!firstTimes.has(reading)) firstTimes.set(reading, time);
  }

  /** A skipped reading is counted in elapsed minutes from the last reading before the gap. */
  function findTime(reading: string): number {
    const previousReading = new Date(Date.parse(`${reading}Z`) - MINUTE).toISOString().slice(0, 16);
    return firstTimes.get(reading) ?? findTime(previousReading) + MINUTE;
  }

  return {
    /** `YYYY-MM-DDTHH:mm`. */
    getReading: (time: number) => readings.get(time) ?? '',
    findPeriod: (date: string, { start, end }: TimeRange) => ({
      start: findTime(`${date}T${start}`),
      end: findTime(`${shiftDate(date, end <= start ? 1 : 0)}T${end}`),
    }),
  };
}
