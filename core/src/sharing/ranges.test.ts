import { describe, expect, it } from 'vitest';

import {
  buildInstantRange,
  buildInterval,
  buildRecords,
  buildSlotOffer,
  buildTime,
} from '../../test/builders.ts';
import {
  buildEvents,
  buildHeldOffer,
  buildSearch,
  SATURDAY,
  TOMORROW_RANGE,
  WEDNESDAY,
} from '../../test/slotSearch.ts';
import { findOfferedSlot, listOfferSlots } from '../offers/index.ts';
import { AUDIENCE_HOURS, checkSelectedSlots, listOpenStretches, listSlotDays } from './index.ts';

const RANGE = buildInterval('14:00-17:00', WEDNESDAY);

describe('listOpenStretches', () => {
  it('keeps clear of busy time and of holds', () => {
    const records = buildRecords({
      event: buildEvents(WEDNESDAY, '10:00-11:00'),
      slotOffer: [buildHeldOffer(WEDNESDAY, '14:00-14:30')],
    });
    const [day] = listSlotDays(records, buildSearch({ range: TOMORROW_RANGE }));
    expect(listOpenStretches(day)).toEqual(
      ['09:00-09:45', '11:15-13:45', '14:45-17:00'].map((hours) => buildInterval(hours, WEDNESDAY)),
    );
  });

  it('gives friends the evening after work and the whole of a day off', () => {
    const records = buildRecords({ user: { workStart: '10:00', workEnd: '19:00' } });
    const days = listSlotDays(records, buildSearch(AUDIENCE_HOURS.friends));
    const stretches = days
      .filter(({ date }) => [WEDNESDAY, SATURDAY].includes(date))
      .flatMap(listOpenStretches);
    expect(stretches).toEqual([
      buildInterval('19:00-21:00', WEDNESDAY),
      buildInterval('08:00-21:00', SATURDAY),
    ]);
  });
});

describe('a range', () => {
  it('is replaced by its longest free part once an event lands in it', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '14:30-15:00') });
    expect(checkSelectedSlots(records, [RANGE], buildSearch())).toMatchObject([
      { status: 'taken', replacement: buildInterval('15:15-17:00', WEDNESDAY) },
    ]);
  });

  it("offers slots of the meeting's length, also at its own start", () => {
    const slots = [buildInstantRange('14:00-17:00', WEDNESDAY)];
    const offer = buildSlotOffer({ slots, durationMin: 30, isJoined: true });
    expect(listOfferSlots(offer)).toHaveLength(11);
    expect(findOfferedSlot(offer, buildTime('14:00', WEDNESDAY))).toEqual(
      buildInterval('14:00-14:30', WEDNESDAY),
    );
  });
});
