import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildBooking,
  buildCalendar,
  buildEvent,
  buildInstantRange,
  buildInterval,
  buildRecords,
  buildSlotOffer,
  buildTime,
  createTestId,
} from '../../test/builders.ts';
import { formatHours } from '../../test/formatIntervals.ts';
import { applyEdit } from '../edits/index.ts';
import { applyChanges } from '../records/index.ts';
import { MINUTE_MS, toInstantRange } from '../time/index.ts';
import { getSlotStatus, listAwaitingOffers, listOfferOptions } from './index.ts';

function buildSlots(...hours: string[]) {
  return hours.map((text) => buildInstantRange(text));
}

const review = buildEvent({ title: 'Review', ...buildInstantRange('11:00-11:30') });

describe('getSlotStatus', () => {
  const records = buildRecords({ event: [review], slotOffer: [buildSlotOffer()] });

  it.each([
    ['has started', 'past', '08:45-09:15', []],
    ['starts now', 'free', '09:00-09:30', []],
    ['is held', 'free', '10:00-10:30', []],
    ['ends as an event starts', 'free', '10:30-11:00', []],
    ['overlaps an event', 'taken', '11:15-11:45', ['Review']],
  ])('reports a slot that %s as %s', (_, expectedStatus, hours, expectedTitles) => {
    const { status, conflicts } = getSlotStatus(records, buildInterval(hours), buildTime('09:00'));
    expect([status, conflicts.map(({ title }) => title)]).toEqual([expectedStatus, expectedTitles]);
  });
});

it('counts a guest’s booking as taken on a calendar that does not count as busy', () => {
  const calendar = buildCalendar({ affectsAvailability: false });
  const times = buildInstantRange('11:00-11:30');
  const event = buildEvent({ calendarId: calendar.id, ...times });
  const getStatus = (booking) =>
    getSlotStatus(
      buildRecords({ calendar: [calendar], event: [event], booking }),
      buildInterval('11:00-11:30'),
      buildTime('09:00'),
    ).status;
  expect(getStatus([])).toBe('free');
  expect(getStatus([buildBooking({ eventId: event.id, ...times })])).toBe('taken');
});

describe('listOfferOptions', () => {
  function describeOptions(fields, wallTime = '09:00') {
    const records = buildRecords({ event: [review] });
    return listOfferOptions(records, buildSlotOffer(fields), buildTime(wallTime)).map((option) => [
      formatHours(option),
      option.status,
      option.freeSlots.map(formatHours),
    ]);
  }

  it('gives each selected slot of an unjoined offer its own status, in time order', () => {
    expect(
      describeOptions({ slots: buildSlots('11:00-11:30', '10:30-11:00', '08:00-08:30') }),
    ).toEqual([
      ['08:00-08:30', 'past', []],
      ['10:30-11:00', 'free', ['10:30-11:00']],
      ['11:00-11:30', 'taken', []],
    ]);
  });

  it('lists the starts of a joined range that are neither past nor taken', () => {
    const slots = buildSlots('10:00-10:30', '10:30-11:00', '11:00-11:30', '11:30-12:00');
    expect(describeOptions({ slots, isJoined: true }, '10:05')).toEqual([
      ['10:00-12:00', 'free', ['10:15-10:45', '10:30-11:00', '11:30-12:00']],
    ]);
  });

  it('keeps a selected slot that does not start on a quarter hour', () => {
    expect(describeOptions({ slots: buildSlots('14:10-14:40'), isJoined: true })).toEqual([
      ['14:10-14:40', 'free', ['14:10-14:40']],
    ]);
  });

  it('does not count the event of an accepted offer as a conflict', () => {
    const fields = { slots: buildSlots('11:00-11:30'), status: 'accepted', eventId: review.id };
    expect(describeOptions(fields)).toEqual([['11:00-11:30', 'free', ['11:00-11:30']]]);
  });

  it('lists only slots whose acceptance writes one event that overlaps no other', () => {
    const now = buildTime('10:05');
    const slotArbitrary = fc
      .tuple(fc.nat(60), fc.constantFrom(30, 45))
      .map(([stepCount, durationMin]) => {
        const start = buildTime('09:00') + stepCount * 5 * MINUTE_MS;
        return toInstantRange({ start, end: start + durationMin * MINUTE_MS });
      });
    const property = fc.property(
      fc.array(slotArbitrary, { minLength: 1, maxLength: 6 }),
      fc.array(slotArbitrary, { maxLength: 3 }),
      fc.boolean(),
      (slots, busySlots, isJoined) => {
        const offer = buildSlotOffer({ slots, isJoined });
        const records = buildRecords({ slotOffer: [offer], event: busySlots.map(buildEvent) });
        const freeSlots = listOfferOptions(records, offer, now).flatMap(
          (option) => option.freeSlots,
        );
        for (const { start, end } of freeSlots.map(toInstantRange)) {
          const fields = { eventId: createTestId(), start };
          const changes = applyEdit(
            records,
            { type: 'acceptSlotOffer', id: offer.id, fields },
            now,
          );
          const { event } = applyChanges(records, changes);
          expect(event.size).toBe(busySlots.length + 1);
          expect(event.get(fields.eventId)).toMatchObject({ start, end });
          expect(busySlots.filter((busy) => busy.start < end && start < busy.end)).toEqual([]);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

describe('listAwaitingOffers', () => {
  it('lists open offers that have a future slot, held or not, newest first', () => {
    const slotOffer = [
      buildSlotOffer({ label: 'Older', holdUntil: null, sentAt: '2027-05-10T08:00:00.000Z' }),
      buildSlotOffer({ label: 'Newer' }),
      buildSlotOffer({ label: 'Past', slots: buildSlots('08:45-09:15') }),
      buildSlotOffer({ label: 'Closed', status: 'closed' }),
      buildSlotOffer({ label: 'Accepted', status: 'accepted' }),
    ];
    const offers = listAwaitingOffers(buildRecords({ slotOffer }), buildTime('09:00'));
    expect(offers.map(({ label }) => label)).toEqual(['Newer', 'Older']);
  });
});
