import { describe, expect, it } from 'vitest';

import { buildRecords, buildTime, TEST_DATE } from '../../test/builders.ts';
import { formatDatedHours, formatHours } from '../../test/formatIntervals.ts';
import {
  buildAbsence,
  buildEvents,
  buildHeldOffer,
  buildSearch,
  FRIDAY,
  SATURDAY,
  TODAY_RANGE,
  TOMORROW_RANGE,
  WEDNESDAY,
} from '../../test/slotSearch.ts';
import { createCustomRange, listSlotDays, type SlotQuery } from './index.ts';

function listMonthDays(query: Partial<SlotQuery>, now?: number) {
  return listSlotDays(buildRecords(), buildSearch(query, now)).map(({ date }) =>
    Number(date.slice(8)),
  );
}

describe('searched dates', () => {
  it.each([
    ['today', [11]],
    ['tomorrow', [12]],
    ['next7Days', [11, 12, 13, 14, 17]],
    ['nextWeek', [17, 18, 19, 20, 21]],
  ] as const)('lists the weekdays of %s', (preset, expected) => {
    expect(listMonthDays({ range: { preset } })).toEqual(expected);
  });

  it('adds weekends when the query includes them', () => {
    expect(listMonthDays({ includesWeekends: true })).toEqual([11, 12, 13, 14, 15, 16, 17]);
  });

  it('ignores includesWeekends for a range of weekend days only', () => {
    expect(listMonthDays({ range: createCustomRange(SATURDAY, 2) })).toEqual([15, 16]);
    expect(listMonthDays({ range: TOMORROW_RANGE }, buildTime('18:00', FRIDAY))).toEqual([15]);
  });

  it('starts next week tomorrow on a Sunday', () => {
    const now = buildTime('23:30', '2027-05-16');
    expect(listMonthDays({ range: { preset: 'nextWeek' } }, now)).toEqual([17, 18, 19, 20, 21]);
  });

  it('omits the past dates of a custom range', () => {
    expect(listMonthDays({ range: createCustomRange('2027-05-03', 10) })).toEqual([11, 12]);
    expect(listMonthDays({ range: createCustomRange('2027-05-03', 3) })).toEqual([]);
  });

  it('searches at most 60 days', () => {
    const range = createCustomRange(TEST_DATE, 5000);
    expect(listMonthDays({ range, includesWeekends: true })).toHaveLength(60);
  });
});

describe('listSlotDays', () => {
  it('applies buffers to slots but not to free time', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '10:00-15:30') });

    const [day] = listSlotDays(records, buildSearch({ range: TOMORROW_RANGE }));

    expect(day?.freeMin).toBe(150);
    expect(day?.freeIntervals.map(formatHours)).toEqual(['09:00-10:00', '15:30-17:00']);
    expect(day?.slots.map(formatHours)).toEqual([
      '09:00-09:30',
      '09:15-09:45',
      '15:45-16:15',
      '16:00-16:30',
      '16:15-16:45',
      '16:30-17:00',
    ]);
  });

  it('features round times from different free stretches', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '10:00-11:00', '14:00-15:30') });

    const [day] = listSlotDays(records, buildSearch({ range: TOMORROW_RANGE }));

    expect(day?.featuredSlots.map(formatHours)).toEqual([
      '09:00-09:30',
      '11:30-12:00',
      '16:00-16:30',
    ]);
  });

  it('lists a fully booked date with no slots', () => {
    const records = buildRecords({ event: [buildAbsence(1)] });
    expect(listSlotDays(records, buildSearch({ range: TODAY_RANGE }))).toMatchObject([
      { date: TEST_DATE, freeMin: 0, slots: [], featuredSlots: [] },
    ]);
  });

  it('searches the windows in place of the working hours', () => {
    const search = buildSearch({
      range: TOMORROW_RANGE,
      windows: ['evening', 'morning'],
      durationMin: 240,
    });

    const days = listSlotDays(buildRecords(), search);

    expect(days.map(({ range }) => formatHours(range))).toEqual(['08:00-21:00']);
    expect(days[0]?.slots.map(formatHours)).toEqual(['08:00-12:00', '17:00-21:00']);
  });

  it('keeps slots after midnight with the date on which the working hours start', () => {
    const records = buildRecords({ user: { workStart: '21:00', workEnd: '02:00' } });

    const [day] = listSlotDays(records, buildSearch({}, buildTime('01:10', SATURDAY)));

    expect(day?.date).toBe(FRIDAY);
    expect(day?.slots.map(formatDatedHours)).toEqual([
      'Sat 15 May 01:15-01:45',
      'Sat 15 May 01:30-02:00',
    ]);
  });

  it('lists a slot that crosses midnight once with 24-hour working hours', () => {
    const records = buildRecords({ user: { workStart: '00:00', workEnd: '00:00' } });

    const [today, tomorrow] = listSlotDays(records, buildSearch({}, buildTime('23:20')));

    expect(today?.slots.map(formatHours)).toEqual(['23:30-00:00', '23:45-00:15']);
    expect(tomorrow?.slots.map(formatHours)[0]).toBe('00:00-00:30');
  });

  it('marks the slots that overlap an open offer, except the one being sent again', () => {
    const offer = buildHeldOffer(WEDNESDAY, '09:00-09:30');
    const closedOffer = { ...buildHeldOffer(WEDNESDAY, '14:00-14:30'), status: 'closed' as const };
    const records = buildRecords({ slotOffer: [offer, closedOffer] });
    const listMarkedSlots = (offerId?: string) =>
      listSlotDays(records, { ...buildSearch(), offerId })
        .flatMap(({ slots }) => slots.filter((slot) => slot.offer))
        .map((slot) => [formatHours(slot), slot.offer?.id]);

    expect(listMarkedSlots()).toEqual([
      ['09:00-09:30', offer.id],
      ['09:15-09:45', offer.id],
    ]);
    expect(listMarkedSlots(offer.id)).toEqual([]);
  });

  it.each([
    ['America/Los_Angeles', '15:00-15:30', '16:30-17:00'],
    ['Asia/Tokyo', '09:00-09:30', '13:30-14:00'],
  ])('marks 22:00 to 07:00 in %s as night', (recipientTimeZone, first, last) => {
    const daytimeHours = listSlotDays(
      buildRecords(),
      buildSearch({ range: TOMORROW_RANGE, recipientTimeZone }),
    )
      .flatMap(({ slots }) => slots.filter((slot) => !slot.isRecipientNight))
      .map(formatHours);

    expect([daytimeHours[0], daytimeHours.at(-1)]).toEqual([first, last]);
  });
});
