import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildEvent, buildRecords, buildTime } from '../../test/builders.ts';
import { applyChanges, toDeletion, toUpsert } from '../records/index.ts';
import { DAY_MS, HOUR_MS, padInterval, toInstantRange } from '../time/index.ts';
import { selectNearRange } from './rangeIndex.ts';

const intervalArbitrary = fc.tuple(fc.nat(300), fc.nat(100)).map(([startHour, hourCount]) => {
  const start = buildTime('00:00', '2027-12-25') + startHour * HOUR_MS;
  return { start, end: start + hourCount * HOUR_MS };
});

function toTimes(interval, allDay: boolean) {
  const { start, end } = toInstantRange(interval);
  return allDay ? { start: start.slice(0, 10), end: end.slice(0, 10), allDay } : { start, end };
}

const changeArbitrary = fc
  .tuple(fc.constantFrom(...'abcdefgh'), fc.option(intervalArbitrary), fc.boolean())
  .map(([id, interval, allDay]) =>
    interval
      ? toUpsert('event', buildEvent({ id, ...toTimes(interval, allDay) }))
      : toDeletion('event', id),
  );

function expectScanResult({ event: table }, range) {
  const sortById = (events) => events.sort((first, second) => first.id.localeCompare(second.id));
  for (const marginMs of [1, DAY_MS]) {
    const expected = [...table.values()].filter(({ start, end, allDay }) => {
      const bounds = toInstantRange(padInterval(range, allDay ? DAY_MS : marginMs));
      return start < bounds.end && end > bounds.start;
    });
    expect(sortById(selectNearRange(table, range, marginMs))).toEqual(sortById(expected));
  }
}

it('matches a full scan of each version of a table, also after later changes', () => {
  fc.assert(
    fc.property(fc.array(fc.array(changeArbitrary)), intervalArbitrary, (batches, range) => {
      const versions = [buildRecords()];
      for (const changes of batches) {
        expectScanResult(versions.at(-1), range);
        versions.push(applyChanges(versions.at(-1), changes));
      }
      versions.forEach((records) => expectScanResult(records, range));
    }),
    { numRuns: 300 },
  );
});
