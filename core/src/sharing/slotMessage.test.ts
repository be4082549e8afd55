import { describe, expect, it } from 'vitest';

import { buildInterval, buildRecords, TEST_TIME_ZONE } from '../../test/builders.ts';
import { buildSearch, TODAY_RANGE, WEDNESDAY } from '../../test/slotSearch.ts';
import { toInstant, toInterval } from '../time/intervals.ts';
import {
  createCustomRange,
  formatSlotLine,
  formatSlotMessage,
  formatSlotPhrase,
  listSlotDays,
  type SlotMessageOptions,
} from './index.ts';

const OPTIONS: SlotMessageOptions = {
  greeting: '',
  signOff: '',
  clockFormat: '24h',
  dateOrder: 'dayFirst',
  style: 'standard',
  durationMin: 30,
  now: Date.parse('2027-05-11T08:00Z'),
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
    expect(formatSlotLine(slot, { ...OPTIONS, timeZone })).toBe(expected);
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

  it('merges a range with the slots that touch it, and omits a blank greeting', () => {
    const options = { ...OPTIONS, greeting: '  ' };
    expect(formatSlotMessage([...selectedSlots, buildInterval('14:45-17:00')], options)).toBe(
      'Tue 11 May, 14:00–17:00 (GMT+1)\nWed 12 May, 09:00–09:30 (GMT+1)',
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

describe('message styles', () => {
  const createSlots = (...starts) =>
    starts.map((start) => ({ start: Date.parse(start), end: Date.parse(start) + 1_800_000 }));
  const theirTime = { ...OPTIONS, style: 'theirTime', recipientTimeZone: 'America/New_York' };
  const casual = { ...OPTIONS, style: 'casual', clockFormat: '12h' };

  it("follows the account's clock and date order in the standard style", () => {
    const options = { ...OPTIONS, clockFormat: '12h', dateOrder: 'monthFirst' };
    expect(formatSlotMessage(createSlots('2027-05-12T13:00Z'), options)).toBe(
      'Wed, May 12, 2:00–2:30 PM (GMT+1)',
    );
  });

  it("names the recipient's zone once", () => {
    expect(
      formatSlotMessage(createSlots('2027-02-16T14:00Z', '2027-02-17T16:30Z'), theirTime),
    ).toBe('Tue, Feb 16, 9–9:30 AM ET\nWed, Feb 17, 11:30 AM–12 PM');
  });

  it('names the zone again when its offset changes', () => {
    const slots = createSlots('2027-03-12T14:00Z', '2027-03-15T14:00Z', '2027-03-16T14:00Z');
    expect(formatSlotMessage(slots, theirTime).split('\n')).toEqual([
      'Fri, Mar 12, 9–9:30 AM ET (GMT-5)',
      'Mon, Mar 15, 10–10:30 AM ET (GMT-4)',
      'Tue, Mar 16, 10–10:30 AM',
    ]);
  });

  it.each([
    ['Europe/Berlin', 'Wed 12 May, 15:00–15:30 Berlin time'],
    [null, 'Wed 12 May, 14:00–14:30 London time'],
  ])('names the city for a recipient in %s', (recipientTimeZone, expected) => {
    const slots = createSlots('2027-05-12T13:00Z');
    expect(formatSlotMessage(slots, { ...theirTime, recipientTimeZone })).toBe(expected);
  });

  it.each([
    [
      ['2027-05-12T17:00Z', '2027-05-14T18:00Z', '2027-05-15T18:30Z'],
      'Wed 6pm, Fri 7pm or Sat 7:30pm?',
    ],
    [['2027-05-12T17:00Z', '2027-05-12T19:00Z'], 'Wed 6pm or 8pm?'],
    [['2027-05-18T17:00Z'], 'Tue 18 May at 6pm?'],
  ])('writes %j as one casual question', (starts, expected) => {
    expect(formatSlotMessage(createSlots(...starts), casual)).toBe(expected);
  });

  it("writes a casual range on the recipient's clock", () => {
    const options = { ...casual, recipientTimeZone: 'Europe/Berlin' };
    expect(formatSlotMessage([buildInterval('14:00-17:00', WEDNESDAY)], options)).toBe(
      'Wed 3–6pm your time?',
    );
  });

  it('writes an agreed time as a phrase', () => {
    const [slot] = createSlots('2027-05-13T13:00Z');
    expect(formatSlotPhrase(slot, theirTime)).toBe('Thursday, May 13 at 9 AM ET');
    expect(formatSlotPhrase(slot, casual)).toBe('Thu 2pm');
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
    expect(day?.slots.map((slot) => formatSlotLine(slot, { ...OPTIONS, ...user }))).toEqual([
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
