import { describe, expect, it } from 'vitest';

import { buildInterval, buildRecords, TEST_TIME_ZONE } from '../../test/builders.ts';
import { buildSearch, TODAY_RANGE, WEDNESDAY } from '../../test/slotSearch.ts';
import { toInstant, toInterval } from '../time/intervals.ts';
import {
  createCustomRange,
  formatSlotLine,
  formatSlotMessage,
  listSlotDays,
  type SlotMessageOptions,
} from './index.ts';

const OPTIONS: SlotMessageOptions = {
  greeting: '',
  signOff: '',
  clockFormat: '24h',
  joinsAdjacent: false,
  showsRecipientTime: false,
  timeZone: TEST_TIME_ZONE,
  recipientTimeZone: null,
};

describe('formatSlotLine', () => {
  const slot = toInterval({ start: '2027-05-04T09:00Z', end: '2027-05-04T09:30Z' });

  it.each([
    ['Europe/London', 'Tue 4 May, 10:00–10:30 (GMT+1)'],
    ['Atlantic/Reykjavik', 'Tue 4 May, 09:00–09:30 (GMT)'],
    ['America/New_York', 'Tue 4 May, 05:00–05:30 (GMT-4)'],
    ['America/St_Johns', 'Tue 4 May, 06:30–07:00 (GMT-2:30)'],
    ['Asia/Kathmandu', 'Tue 4 May, 14:45–15:15 (GMT+5:45)'],
    ['Pacific/Honolulu', 'Mon 3 May, 23:00–23:30 (GMT-10)'],
  ])('writes the date, times and offset in %s', (timeZone, expected) => {
    expect(formatSlotLine(slot, { timeZone })).toBe(expected);
  });

  it.each([
    ['09:00-09:30', 'Tue 11 May, 9:00–9:30 AM (GMT+1)'],
    ['11:30-12:30', 'Tue 11 May, 11:30 AM–12:30 PM (GMT+1)'],
  ])('writes %s on the 12-hour clock', (hours, expected) => {
    expect(formatSlotLine(buildInterval(hours), { ...OPTIONS, clockFormat: '12h' })).toBe(expected);
  });

  it.each([
    ['Asia/Tokyo', ' · 18:00–18:30 your time (GMT+9)'],
    ['Pacific/Honolulu', ' · Mon 3 May, 23:00–23:30 your time (GMT-10)'],
    ['Europe/Lisbon', ''],
  ])('appends only what differs for a recipient in %s', (recipientTimeZone, suffix) => {
    expect(formatSlotLine(slot, { ...OPTIONS, recipientTimeZone })).toBe(
      `Tue 4 May, 10:00–10:30 (GMT+1)${suffix}`,
    );
  });
});

describe('formatSlotMessage', () => {
  const selectedSlots = [
    buildInterval('09:00-09:30', WEDNESDAY),
    buildInterval('14:30-15:00'),
    buildInterval('14:00-14:30'),
  ];

  it('puts the lines in time order between the trimmed greeting and sign-off', () => {
    const options = { ...OPTIONS, greeting: ' Hi Sam,\n', signOff: 'Thanks,\nAlex ' };
    expect(formatSlotMessage(selectedSlots, options).split('\n')).toEqual([
      'Hi Sam,',
      '',
      'Tue 11 May, 14:00–14:30 (GMT+1)',
      'Tue 11 May, 14:30–15:00 (GMT+1)',
      'Wed 12 May, 09:00–09:30 (GMT+1)',
      '',
      'Thanks,',
      'Alex',
    ]);
  });

  it('joins adjacent and overlapping slots, and omits a blank greeting', () => {
    const options = { ...OPTIONS, greeting: '  ', joinsAdjacent: true };
    expect(formatSlotMessage([...selectedSlots, buildInterval('14:45-15:15')], options)).toBe(
      'Tue 11 May, 14:00–15:15 (GMT+1)\nWed 12 May, 09:00–09:30 (GMT+1)',
    );
  });

  it("adds the recipient's time only with showsRecipientTime", () => {
    const slots = [buildInterval('16:00-16:30')];
    const options = { ...OPTIONS, recipientTimeZone: 'America/Los_Angeles' };
    expect(formatSlotMessage(slots, options)).toBe('Tue 11 May, 16:00–16:30 (GMT+1)');
    expect(formatSlotMessage(slots, { ...options, showsRecipientTime: true })).toBe(
      'Tue 11 May, 16:00–16:30 (GMT+1) · 08:00–08:30 your time (GMT-7)',
    );
  });
});

describe('lines of listed slots', () => {
  it('aligns with the local clock at an offset that is not a whole hour', () => {
    const user = { timeZone: 'Asia/Kolkata', workStart: '09:00', workEnd: '11:00' };
    const search = buildSearch(
      { range: TODAY_RANGE, durationMin: 60 },
      Date.parse('2027-05-18T04:05Z'),
    );

    const [day] = listSlotDays(buildRecords({ user }), search);

    expect(day?.freeMin).toBe(85);
    expect(day?.slots.map((slot) => formatSlotLine(slot, user))).toEqual([
      'Tue 18 May, 09:45–10:45 (GMT+5:30)',
      'Tue 18 May, 10:00–11:00 (GMT+5:30)',
    ]);
  });

  it('labels each slot with the offset of its own date', () => {
    const user = { timeZone: 'Europe/Helsinki', workStart: '08:30', workEnd: '12:00' };
    const search = buildSearch(
      { range: createCustomRange('2027-10-25', 21) },
      Date.parse('2027-10-25T12:00Z'),
    );

    const selectedSlots = listSlotDays(buildRecords({ user }), search)
      .filter(({ date }) => ['2027-10-27', '2027-11-10'].includes(date))
      .flatMap(({ slots }) => slots.slice(0, 1));

    expect(selectedSlots.map(({ start }) => toInstant(start))).toEqual([
      '2027-10-27T05:30:00.000Z',
      '2027-11-10T06:30:00.000Z',
    ]);
    expect(formatSlotMessage(selectedSlots, { ...OPTIONS, ...user })).toBe(
      'Wed 27 Oct, 08:30–09:00 (GMT+3)\nWed 10 Nov, 08:30–09:00 (GMT+2)',
    );
  });
});
