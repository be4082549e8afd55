import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildInstantRange,
  buildRecords,
  buildTime,
  TEST_DATE,
} from '../../test/builders.ts';
import { formatDatedHours, formatHours } from '../../test/formatIntervals.ts';
import {
  buildAbsence,
  buildEvents,
  buildHeldOffer,
  buildSearch,
  FRIDAY,
  SATURDAY,
  THURSDAY,
  TODAY_RANGE,
  TOMORROW_RANGE,
  WEDNESDAY,
} from '../../test/slotSearch.ts';
import type { RecordSet } from '../records/recordSet.ts';
import { toInstantRange } from '../time/intervals.ts';
import { createCustomRange, listSlotDays, preselectSlots, type SlotQuery } from './index.ts';

function getSelectedSlots(records: RecordSet, query: Partial<SlotQuery> = {}, now?: number) {
  const search = buildSearch(query, now);
  return preselectSlots(listSlotDays(records, search), search);
}

describe('preselectSlots', () => {
  it('takes the edges of the next three days in an empty calendar', () => {
    expect(getSelectedSlots(buildRecords()).map(formatDatedHours)).toEqual([
      'Wed 12 May 09:00-09:30',
      'Thu 13 May 16:30-17:00',
      'Fri 14 May 09:00-09:30',
    ]);
  });

  it('prefers round times beside events, at different times of day', () => {
    const event = [
      ...buildEvents(WEDNESDAY, '09:00-09:30', '11:30-14:00', '15:30-17:00'),
      ...buildEvents(THURSDAY, '09:00-11:00', '13:00-14:30'),
      ...buildEvents(FRIDAY, '12:00-13:30'),
    ];
    expect(getSelectedSlots(buildRecords({ event })).map(formatDatedHours)).toEqual([
      'Wed 12 May 10:00-10:30',
      'Thu 13 May 15:00-15:30',
      'Fri 14 May 09:00-09:30',
    ]);
  });

  it('takes the first free days of a long range', () => {
    const records = buildRecords({ event: [buildAbsence(27)] });
    const selectedSlots = getSelectedSlots(records, { range: createCustomRange(TEST_DATE, 60) });
    expect(selectedSlots.map(formatDatedHours)).toEqual([
      'Mon 7 Jun 09:00-09:30',
      'Tue 8 Jun 16:30-17:00',
      'Wed 9 Jun 09:00-09:30',
    ]);
  });

  it('does not skip weeks for a rounder time', () => {
    const event = [buildAbsence(27), ...buildEvents('2027-07-05', '09:00-13:45')];
    const selectedSlots = getSelectedSlots(buildRecords({ event }), {
      range: createCustomRange(TEST_DATE, 60),
    });
    expect(selectedSlots.map(formatDatedHours).at(-1)).toBe('Wed 9 Jun 09:00-09:30');
  });

  it('spreads over the hours of a single day', () => {
    expect(getSelectedSlots(buildRecords(), { range: TOMORROW_RANGE }).map(formatHours)).toEqual([
      '09:00-09:30',
      '13:30-14:00',
      '16:30-17:00',
    ]);
  });

  it('uses today when the other days are too few', () => {
    const selectedSlots = getSelectedSlots(buildRecords({ event: [buildAbsence(4, FRIDAY)] }));
    expect(selectedSlots.map((selectedSlot) => formatDatedHours(selectedSlot).slice(0, 3))).toEqual(
      ['Tue', 'Wed', 'Thu'],
    );
  });

  it('starts at least an hour from now', () => {
    const listHours = (wallTime: string) =>
      getSelectedSlots(buildRecords(), { range: TODAY_RANGE }, buildTime(wallTime)).map(
        formatHours,
      );
    expect(listHours('15:30')).toEqual(['16:30-17:00']);
    expect(listHours('15:31')).toEqual([]);
  });

  it('gives up round times when only quarter hours fit three slots', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '09:00-14:00', '16:00-17:00') });
    expect(getSelectedSlots(records, { range: TOMORROW_RANGE }).map(formatHours)).toEqual([
      '14:15-14:45',
      '14:45-15:15',
      '15:15-15:45',
    ]);
  });

  it('returns fewer slots rather than overlapping ones', () => {
    const selectedSlots = getSelectedSlots(buildRecords(), {
      range: createCustomRange(SATURDAY, 1),
      windows: ['evening'],
      durationMin: 90,
    });
    expect(selectedSlots.map(formatHours)).toEqual(['18:00-19:30', '19:30-21:00']);
  });

  it.each<[SlotQuery['windows'], number, string[]]>([
    [['morning'], 30, ['09:00-09:30', '11:00-11:30', '11:30-12:00']],
    [['afternoon'], 60, ['14:00-15:00', '16:00-17:00', '13:30-14:30']],
    [['evening'], 30, ['18:00-18:30', '20:00-20:30', '19:00-19:30']],
    [['evening'], 120, ['18:00-20:00', '19:00-21:00', '18:30-20:30']],
    [['morning', 'afternoon', 'evening'], 60, ['09:00-10:00', '14:00-15:00', '18:00-19:00']],
  ])('takes customary starts for %j and %i minutes', (windows, durationMin, expectedHours) => {
    expect(getSelectedSlots(buildRecords(), { windows, durationMin }).map(formatHours)).toEqual(
      expectedHours,
    );
  });

  it('offers one dinner time rather than two that begin at 17:00', () => {
    const selectedSlots = getSelectedSlots(buildRecords(), {
      range: createCustomRange(SATURDAY, 1),
      windows: ['evening'],
      durationMin: 120,
    });
    expect(selectedSlots.map(formatHours)).toEqual(['18:00-20:00']);
  });

  it('skips an evening that is free only at 17:00 when another evening is free', () => {
    const records = buildRecords({ event: buildEvents(SATURDAY, '18:45-21:00') });
    const selectedSlots = getSelectedSlots(records, {
      range: createCustomRange(SATURDAY, 2),
      windows: ['evening'],
      durationMin: 90,
    });
    expect(selectedSlots.map(formatDatedHours)).toEqual([
      'Sun 16 May 18:00-19:30',
      'Sun 16 May 19:30-21:00',
    ]);
  });

  it('takes 17:00 when no other evening time is free', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '17:45-21:00') });
    const selectedSlots = getSelectedSlots(records, {
      range: TOMORROW_RANGE,
      windows: ['evening'],
    });
    expect(selectedSlots.map(formatHours)).toEqual(['17:00-17:30']);
  });

  it('starts a weekend day at 10:00', () => {
    const selectedSlots = getSelectedSlots(buildRecords(), {
      range: createCustomRange(SATURDAY, 1),
      durationMin: 60,
    });
    expect(selectedSlots.map(formatHours)).toEqual(['10:00-11:00', '14:00-15:00', '16:00-17:00']);
  });

  it('takes an early start only for a recipient on another clock', () => {
    const listHours = (recipientTimeZone: string) =>
      getSelectedSlots(buildRecords(), { windows: ['morning'], recipientTimeZone }).map(
        formatHours,
      );
    expect(listHours('Australia/Sydney')).toContain('08:00-08:30');
    expect(listHours('Europe/Dublin')).toEqual(['09:00-09:30', '11:00-11:30', '11:30-12:00']);
  });

  it("stays close to the recipient's day across eight time zones", () => {
    const selectedSlots = getSelectedSlots(buildRecords(), {
      recipientTimeZone: 'America/Los_Angeles',
    });
    expect(selectedSlots.map(formatHours)).toEqual(['16:30-17:00', '16:00-16:30', '16:30-17:00']);
  });

  it('splits a stretch rather than offer three times within one hour of the day', () => {
    const selectedSlots = getSelectedSlots(buildRecords(), {
      recipientTimeZone: 'America/New_York',
    });
    expect(selectedSlots.map(formatHours)).toEqual(['16:30-17:00', '16:00-16:30', '14:00-14:30']);
  });

  it("returns nothing when every slot is in the recipient's night", () => {
    expect(getSelectedSlots(buildRecords(), { recipientTimeZone: 'Pacific/Honolulu' })).toEqual([]);
  });

  it('gives a second recipient different times', () => {
    const slots = getSelectedSlots(buildRecords()).map(toInstantRange);
    const records = buildRecords({ slotOffer: [{ ...buildHeldOffer(WEDNESDAY), slots }] });
    expect(getSelectedSlots(records).map(formatDatedHours)).toEqual([
      'Wed 12 May 10:00-10:30',
      'Thu 13 May 15:30-16:00',
      'Fri 14 May 16:30-17:00',
    ]);
  });

  it('never takes a held time, and takes a released one only as a last resort', () => {
    const event = buildEvents(WEDNESDAY, '09:40-15:50');
    const heldOffer = buildHeldOffer(WEDNESDAY, '09:00-09:30');
    const releasedOffer = { ...heldOffer, holdUntil: null };
    const listHours = (records: RecordSet) =>
      getSelectedSlots(records, { range: TOMORROW_RANGE }).map(formatHours);

    expect(listHours(buildRecords({ event, slotOffer: [heldOffer] }))).toEqual([
      '16:00-16:30',
      '16:30-17:00',
    ]);
    expect(listHours(buildRecords({ event, slotOffer: [releasedOffer] }))).toContain('09:00-09:30');
    expect(listHours(buildRecords({ slotOffer: [releasedOffer] }))).not.toContain('09:00-09:30');
  });

  it("avoids the blocks of today's draft plan unless they fill the day", () => {
    const listHours = (hours: string) => {
      const block = [buildBlock({ ...buildInstantRange(hours), status: 'proposed' })];
      return getSelectedSlots(
        buildRecords({ block }),
        { range: TODAY_RANGE },
        buildTime('07:00'),
      ).map(formatHours);
    };
    expect(listHours('09:00-13:30')).toEqual(['13:30-14:00', '15:00-15:30', '16:30-17:00']);
    expect(listHours('09:00-17:00')).toEqual(['09:00-09:30', '13:30-14:00', '16:30-17:00']);
  });
});
