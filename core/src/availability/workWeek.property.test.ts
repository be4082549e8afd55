import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildEvent, buildRecords, buildTask } from '../../test/builders.ts';
import {
  createReferenceClock,
  listMinutes,
  shiftDate,
  ZONE_DATES,
} from '../../test/referenceClock.ts';
import { draftPlanForDate } from '../planning/index.ts';
import { fromMinuteOfDay, MINUTE_MS, WEEKDAYS } from '../time/index.ts';
import { getFreeTimeOnDate } from './index.ts';

const wallTime = fc.oneof(fc.nat(287), fc.nat(48)).map((step) => fromMinuteOfDay(step * 5));
const timeRange = fc.record({ start: wallTime, end: wallTime });

describe.each(ZONE_DATES)('%s around %s', (timeZone, centerDate) => {
  const clock = createReferenceClock(timeZone, centerDate);
  const date = fc.constantFrom(shiftDate(centerDate, -1), centerDate);
  const input = fc.record({
    date,
    awayDate: fc.option(date),
    now: fc
      .integer({ min: -2880, max: 720 })
      .map((min) => Date.parse(centerDate) + min * MINUTE_MS),
    usualHours: timeRange,
    workDays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    dayHours: fc.dictionary(fc.constantFrom(...WEEKDAYS), timeRange),
    breakHours: fc.option(timeRange),
  });

  it('counts and plans only the minutes that a minute-by-minute reference leaves free', () => {
    const property = fc.property(input, ({ date, awayDate, now, usualHours, ...week }) => {
      const listDayMinutes = (day, hours) => listMinutes(clock.findPeriod(day, hours));
      const weekday = WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7];
      const takenMinutes = new Set([
        ...[-1, 0, 1].flatMap((offset) =>
          week.breakHours ? listDayMinutes(shiftDate(date, offset), week.breakHours) : [],
        ),
        ...(awayDate ? listDayMinutes(awayDate, { start: '00:00', end: '00:00' }) : []),
      ]);
      const expected = listDayMinutes(date, week.dayHours[weekday] ?? usualHours).filter(
        (minute) => minute >= now && !takenMinutes.has(minute),
      );
      const dates = awayDate && { start: awayDate, end: shiftDate(awayDate, 1) };
      const records = buildRecords({
        user: {
          ...week,
          timeZone,
          workStart: usualHours.start,
          workEnd: usualHours.end,
          awayAnswers: { trip: true },
        },
        event: dates ? [buildEvent({ ...dates, id: 'trip', allDay: true, busy: false })] : [],
        task: [30, 45, 90, 120].map((estimateMin) => buildTask({ estimateMin })),
      });

      const { freeIntervals } = getFreeTimeOnDate(records, { date, now });
      const { blocks } = draftPlanForDate(records, { date, now, mode: 'scheduled' });

      expect(freeIntervals.flatMap(listMinutes).join()).toBe(expected.join());
      const plannableMinutes = new Set(week.workDays.includes(weekday) ? expected : []);
      expect(blocks.flatMap(listMinutes).filter((minute) => !plannableMinutes.has(minute))).toEqual(
        [],
      );
    });
    fc.assert(property, { seed: 1, numRuns: 25, unbiased: true });
  });
});
