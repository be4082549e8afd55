import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createReferenceClock,
  listMinutes,
  shiftDate,
  ZONE_DATES,
} from '../../test/referenceClock.ts';
import { fromMinuteOfDay, type Interval, MINUTE_MS, WEEKDAYS } from '../time/index.ts';
import { computeFreeTime, findOpenSlots } from './index.ts';

const PARAMETERS = { seed: 1, numRuns: 40, unbiased: true };

// Half of the times fall between midnight and 04:00, where transitions occur.
const wallTime = fc.oneof(fc.nat(287), fc.nat(48)).map((step) => fromMinuteOfDay(step * 5));
const timeRange = fc.record({ start: wallTime, end: wallTime });

function toMinuteSet(intervals: Interval[]) {
  return new Set(intervals.flatMap(listMinutes));
}

describe.each(ZONE_DATES)('%s around %s', (timeZone, centerDate) => {
  const clock = createReferenceClock(timeZone, centerDate);
  const dates = [-3, -2, -1, 0, 1, 2].map((dayCount) => shiftDate(centerDate, dayCount));
  const toTime = (minute: number) => Date.parse(centerDate) + minute * MINUTE_MS;
  const time = fc.integer({ min: -1440, max: 1440 }).map(toTime);
  const busyIntervals = fc.array(
    fc.tuple(time, fc.nat(180)).map(([start, min]) => ({ start, end: start + min * MINUTE_MS })),
  );

  it('counts the same free minutes as a minute-by-minute reference', () => {
    const input = fc.record({ now: time, workHours: timeRange, busyIntervals });
    const property = fc.property(input, (options) => {
      const { now, workHours } = options;
      const period =
        dates
          .map((date) => clock.findPeriod(date, workHours))
          .find(({ start, end }) => start <= now && now < end) ??
        clock.findPeriod(clock.getReading(now).slice(0, 10), workHours);
      const busyMinutes = toMinuteSet(options.busyIntervals);
      const expected = listMinutes(period).filter((min) => min >= now && !busyMinutes.has(min));

      const freeTime = computeFreeTime({ ...options, timeZone });

      expect(freeTime.totalMin).toBe(listMinutes(period).length);
      expect(freeTime.freeMin).toBe(expected.length);
      expect(freeTime.freeIntervals.flatMap(listMinutes).join()).toBe(expected.join());
    });
    fc.assert(property, PARAMETERS);
  });

  it('finds the same slots as a minute-by-minute reference', () => {
    const input = fc.record({
      now: fc.integer({ min: -2000, max: 200 }).map(toTime),
      range: fc.record({
        start: fc.integer({ min: -1440, max: 0 }).map(toTime),
        end: fc.integer({ min: 0, max: 1440 }).map(toTime),
      }),
      weeklyHours: fc.record(
        Object.fromEntries(WEEKDAYS.map((day) => [day, fc.array(timeRange, { maxLength: 2 })])),
      ),
      busyIntervals,
      durationMin: fc.integer({ min: 1, max: 120 }),
      bufferMin: fc.constantFrom(0, 10, 25),
    });
    const property = fc.property(input, (options) => {
      const { now, range, weeklyHours, durationMin, bufferMin } = options;
      const bufferMs = bufferMin * MINUTE_MS;
      const workMinutes = toMinuteSet(
        dates.flatMap((date) => {
          const weekday = WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7];
          return weeklyHours[weekday].map((hours) => clock.findPeriod(date, hours));
        }),
      );
      const blockedMinutes = toMinuteSet(
        options.busyIntervals
          .filter(({ start, end }) => start < end)
          .map(({ start, end }) => ({ start: start - bufferMs, end: end + bufferMs })),
      );
      const isOpen = (minute: number) =>
        minute >= now &&
        minute < range.end &&
        workMinutes.has(minute) &&
        !blockedMinutes.has(minute);
      const expected = listMinutes(range)
        .filter((minute) => /:(00|15|30|45)$/.test(clock.getReading(minute)))
        .map((start) => ({ start, end: start + durationMin * MINUTE_MS }))
        .filter((slot) => listMinutes(slot).every(isOpen));

      expect(findOpenSlots({ ...options, timeZone })).toEqual(expected);
    });
    fc.assert(property, PARAMETERS);
  });
});
