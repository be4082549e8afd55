import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildInterval, buildTime, TEST_TIME_ZONE } from '../../test/builders.ts';
import { toInstant } from '../time/intervals.ts';
import { HOUR_MS } from '../time/units.ts';
import { toWallTime } from '../time/zones.ts';
import { buildWidgetTimeline, getEntryAt, type TimelineItem } from './widgetTimeline.ts';

const timeZone = TEST_TIME_ZONE;

function buildItem(id: string, hours: string, date?: string) {
  return { id, title: id, ...buildInterval(hours, date) };
}

function formatTimeline(now: number, items: TimelineItem[]) {
  return buildWidgetTimeline({ now, timeZone, items }).map(
    ({ start, currentItem, nextItem }) =>
      `${toWallTime(start, timeZone)} ${currentItem?.id ?? '-'} ${nextItem?.id ?? '-'}`,
  );
}

test('an empty schedule has one entry, at now', () => {
  const now = buildTime('09:07');
  expect(buildWidgetTimeline({ now, timeZone, items: [] })).toEqual([
    { start: now, currentItem: null, nextItem: null },
  ]);
});

test('gaps have no current item, and adjacent items share one entry', () => {
  const items = [
    buildItem('c', '14:00-15:00'),
    buildItem('ended', '08:00-09:00'),
    buildItem('b', '11:00-11:30'),
    buildItem('a', '10:00-11:00'),
  ];
  expect(formatTimeline(buildTime('09:00'), items)).toEqual([
    '09:00 - a',
    '10:00 a b',
    '11:00 b c',
    '11:30 - c',
    '14:00 c -',
    '15:00 - -',
  ]);
});

test('an item inside a longer one interrupts it', () => {
  const items = [buildItem('long', '09:00-17:00'), buildItem('short', '10:00-10:30')];
  expect(formatTimeline(buildTime('09:00'), items)).toEqual([
    '09:00 long short',
    '10:00 short -',
    '10:30 long -',
    '17:00 - -',
  ]);
});

test('the end of an item that is not shown adds no entry', () => {
  const items = [buildItem('a', '10:00-11:00'), buildItem('b', '10:30-12:00')];
  expect(formatTimeline(buildTime('10:15'), items)).toEqual([
    '10:15 a b',
    '10:30 b -',
    '12:00 - -',
  ]);
});

test('of items that start together, the shorter is next and then current', () => {
  const items = [buildItem('long', '10:00-12:00'), buildItem('short', '10:00-10:30')];
  expect(formatTimeline(buildTime('09:00'), items)).toEqual([
    '09:00 - short',
    '10:00 short -',
    '10:30 long -',
    '12:00 - -',
  ]);
});

test('priority decides an overlap before the start time does', () => {
  const [entry] = buildWidgetTimeline({
    now: buildTime('10:45'),
    timeZone,
    items: [buildItem('block', '10:00-12:00'), buildItem('event', '10:30-11:00')],
    getPriority: ({ id }) => (id === 'block' ? 1 : 0),
  });
  expect(entry?.currentItem?.id).toBe('block');
});

test('an item of zero length is next but never current', () => {
  expect(formatTimeline(buildTime('09:00'), [buildItem('a', '10:00-10:00')])).toEqual([
    '09:00 - a',
    '10:00 - -',
  ]);
});

test('the timeline crosses midnight and stops after tomorrow', () => {
  const items = [
    {
      id: 'night',
      title: 'night',
      start: buildTime('23:00'),
      end: buildTime('01:00', '2027-05-12'),
    },
    buildItem('tomorrow', '09:00-10:00', '2027-05-12'),
    buildItem('later', '09:00-10:00', '2027-05-13'),
  ];
  expect(formatTimeline(buildTime('23:30'), items)).toEqual([
    '23:30 night tomorrow',
    '01:00 - tomorrow',
    '09:00 tomorrow later',
    '10:00 - later',
  ]);
});

test.each([
  ['23', '2027-03-27', '2027-03-28', '2027-03-29', '2027-03-28T22:45:00.000Z'],
  ['25', '2027-10-30', '2027-10-31', '2027-11-01', '2027-10-31T23:45:00.000Z'],
])(
  'a tomorrow of %s hours ends at its local midnight',
  (_hours, today, tomorrow, laterDate, lastStart) => {
    const entries = buildWidgetTimeline({
      now: buildTime('12:00', today),
      timeZone,
      items: [buildItem('a', '23:30-23:45', tomorrow), buildItem('b', '00:15-00:30', laterDate)],
    });
    expect(entries.map(({ start }) => toInstant(start)).slice(2)).toEqual([lastStart]);
  },
);

test('at any time the entry has a running item if there is one, and the earliest upcoming one', () => {
  const now = buildTime('00:00');
  const toTime = (halfHours: number) => now + (halfHours * HOUR_MS) / 2;
  const ranges = fc.array(fc.tuple(fc.integer({ min: -8, max: 100 }), fc.nat(12)), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(ranges, fc.nat(95), (itemRanges, offset) => {
      const items = itemRanges.map(([start, length], index) => ({
        id: String(index),
        title: '',
        start: toTime(start),
        end: toTime(start + length),
      }));
      const time = toTime(offset);
      const entry = getEntryAt(buildWidgetTimeline({ now, timeZone, items }), time);
      const runningItems = items.filter(({ start, end }) => start <= time && time < end);
      const upcomingStarts = items.map(({ start }) => start).filter((start) => start > time);
      expect(runningItems.length > 0 ? runningItems : [null]).toContain(entry.currentItem);
      expect(entry.nextItem?.start ?? Infinity).toBe(Math.min(...upcomingStarts));
    }),
    { seed: 1, numRuns: 300 },
  );
});
