import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { SHARING_ZONE_DATES } from '../../test/slotSearch.ts';
import { CLOCK_FORMATS, type ClockFormat, type Interval, MINUTE_MS } from '../time/index.ts';
import { formatSlotLine } from './index.ts';

const PARAMETERS = { seed: 3, numRuns: 150, unbiased: true };

/** Formats the parts of a line with `Intl` alone. */
function createReferenceFormatter(timeZone: string) {
  const createReader = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat('en-US', { timeZone, ...options });
    return (time: number) =>
      Object.fromEntries(format.formatToParts(time).map(({ type, value }) => [type, value]));
  };
  const readDate = createReader({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZoneName: 'shortOffset',
  });
  const clockReaders = {
    '24h': createReader({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
    '12h': createReader({ hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }),
  };
  const formatClock = (time: number, clockFormat: ClockFormat) => {
    const { hour, minute, dayPeriod } = clockReaders[clockFormat](time);
    return { digits: `${hour}:${minute}`, suffix: dayPeriod ? ` ${dayPeriod}` : '' };
  };

  return (slot: Interval, clockFormat: ClockFormat) => {
    const { weekday, day, month, timeZoneName } = readDate(slot.start);
    const start = formatClock(slot.start, clockFormat);
    const end = formatClock(slot.end, clockFormat);
    const isAscending = formatClock(slot.start, '24h').digits < formatClock(slot.end, '24h').digits;
    const startSuffix = isAscending && start.suffix === end.suffix ? '' : start.suffix;
    return {
      date: `${weekday} ${day} ${month}`,
      times: `${start.digits}${startSuffix}–${end.digits}${end.suffix}`,
      // ICU versions differ on whether a zero offset is `GMT` or `GMT+0`.
      offset: timeZoneName === 'GMT+0' ? 'GMT' : timeZoneName,
    };
  };
}

function createZone(timeZone: string) {
  return { timeZone, formatParts: createReferenceFormatter(timeZone) };
}

const otherZone = fc.constantFrom(...[...new Map(SHARING_ZONE_DATES).keys()].map(createZone));
const clockFormat = fc.constantFrom(...CLOCK_FORMATS);

describe.each(SHARING_ZONE_DATES)('slot lines in %s around %s', (timeZone, centerDate) => {
  const zone = createZone(timeZone);
  const slot = fc
    .tuple(fc.integer({ min: -96, max: 128 }), fc.constantFrom(15, 30, 50, 90, 240))
    .map(([step, durationMin]) => {
      const start = Date.parse(centerDate) + step * 15 * MINUTE_MS;
      return { start, end: start + durationMin * MINUTE_MS };
    });

  it("agrees with Intl on the sender's day, times and offset", () => {
    const property = fc.property(fc.record({ slot, clockFormat }), (input) => {
      const { date, times, offset } = zone.formatParts(input.slot, input.clockFormat);
      expect(
        formatSlotLine(input.slot, {
          timeZone,
          clockFormat: input.clockFormat,
          dateOrder: 'dayFirst',
        }),
      ).toBe(`${date}, ${times} (${offset})`);
    });
    fc.assert(property, PARAMETERS);
  });

  it("agrees with Intl on both clocks, as the sender's zone or the recipient's", () => {
    const inputs = fc.record({ slot, clockFormat, otherZone, isSender: fc.boolean() });
    const property = fc.property(inputs, (input) => {
      const senderZone = input.isSender ? zone : input.otherZone;
      const recipientZone = input.isSender ? input.otherZone : zone;
      const sender = senderZone.formatParts(input.slot, input.clockFormat);
      const recipient = recipientZone.formatParts(input.slot, input.clockFormat);
      const datePrefix = recipient.date === sender.date ? '' : `${recipient.date}, `;
      const isSameClock = JSON.stringify(sender) === JSON.stringify(recipient);

      const [senderText, recipientText] = formatSlotLine(input.slot, {
        dateOrder: 'dayFirst',
        timeZone: senderZone.timeZone,
        recipientTimeZone: recipientZone.timeZone,
        clockFormat: input.clockFormat,
      }).split(' · ');

      expect(senderText).toBe(`${sender.date}, ${sender.times} (${sender.offset})`);
      expect(recipientText).toBe(
        isSameClock ? undefined : `${datePrefix}${recipient.times} your time (${recipient.offset})`,
      );
    });
    fc.assert(property, PARAMETERS);
  });
});
