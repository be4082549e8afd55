import { describe, expect, it } from 'vitest';

import { buildInterval, buildRecords, buildTime } from '../../test/builders.ts';
import { formatDatedHours } from '../../test/formatIntervals.ts';
import {
  buildAbsence,
  buildEvents,
  buildHeldOffer,
  buildSearch,
  SATURDAY,
  THURSDAY,
  TOMORROW_RANGE,
  WEDNESDAY,
} from '../../test/slotSearch.ts';
import { checkPicks, createCustomRange } from './index.ts';

const PICK = buildInterval('10:00-10:30', WEDNESDAY);

function listReplacements(...parameters: Parameters<typeof checkPicks>) {
  return checkPicks(...parameters).map(
    ({ replacement }) => replacement && formatDatedHours(replacement),
  );
}

describe('checkPicks', () => {
  it('accepts a free pick, also inside a buffer or a hold', () => {
    const records = buildRecords({
      event: buildEvents(WEDNESDAY, '09:00-10:00'),
      slotOffer: [buildHeldOffer(WEDNESDAY, '10:00-10:30')],
    });
    expect(checkPicks(records, [PICK], buildSearch())).toEqual([]);
  });

  it('reports a taken pick with its conflict and the nearest free slot', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '09:30-10:15') });
    expect(checkPicks(records, [PICK], buildSearch())).toMatchObject([
      {
        slot: PICK,
        status: 'taken',
        conflicts: [{ title: 'Meeting' }],
        replacement: buildInterval('10:30-11:00', WEDNESDAY),
      },
    ]);
  });

  it('replaces a past pick with a slot at least an hour from now', () => {
    const search = buildSearch({}, buildTime('10:01', WEDNESDAY));
    expect(checkPicks(buildRecords(), [PICK], search)).toEqual([
      {
        slot: PICK,
        status: 'past',
        conflicts: [],
        replacement: buildInterval('11:15-11:45', WEDNESDAY),
      },
    ]);
  });

  it('avoids the other picks and their replacements', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '09:00-10:45') });
    const picks = ['11:00-11:30', '10:00-10:30', '09:00-09:30'].map((hours) =>
      buildInterval(hours, WEDNESDAY),
    );
    expect(listReplacements(records, picks, buildSearch())).toEqual([
      'Wed 12 May 11:30-12:00',
      'Wed 12 May 12:00-12:30',
    ]);
  });

  it('avoids a time that is held for someone else', () => {
    const offer = buildHeldOffer(WEDNESDAY, '11:00-11:30');
    const records = buildRecords({
      event: buildEvents(WEDNESDAY, '09:00-10:45'),
      slotOffer: [offer],
    });
    expect(listReplacements(records, [PICK], buildSearch())).toEqual(['Wed 12 May 11:45-12:15']);
    expect(listReplacements(records, [PICK], { ...buildSearch(), offerId: offer.id })).toEqual([
      'Wed 12 May 11:00-11:30',
    ]);
  });

  it("avoids the recipient's night unless the pick was in it", () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '10:00-10:15', '15:00-17:00') });
    const picks = [PICK, buildInterval('15:00-15:30', WEDNESDAY)];
    const search = buildSearch({ recipientTimeZone: 'America/Los_Angeles' });
    expect(listReplacements(records, picks, search)).toEqual([
      'Wed 12 May 10:30-11:00',
      'Tue 11 May 16:30-17:00',
    ]);
  });

  it('prefers the searched range to a nearer slot outside it', () => {
    const records = buildRecords({ event: [buildAbsence(1, THURSDAY)] });
    const search = buildSearch({ range: createCustomRange(WEDNESDAY, 2) });
    expect(listReplacements(records, [buildInterval('16:30-17:00', THURSDAY)], search)).toEqual([
      'Wed 12 May 16:30-17:00',
    ]);
  });

  it('searches later days when the range is full', () => {
    const records = buildRecords({ event: [buildAbsence(1, WEDNESDAY)] });
    expect(listReplacements(records, [PICK], buildSearch({ range: TOMORROW_RANGE }))).toEqual([
      'Thu 13 May 09:00-09:30',
    ]);
  });

  it('keeps the day and length of a pick added outside the query', () => {
    const records = buildRecords({ event: buildEvents(SATURDAY, '17:00-18:30') });
    expect(
      listReplacements(records, [buildInterval('18:00-20:00', SATURDAY)], buildSearch()),
    ).toEqual(['Sat 15 May 18:45-20:45']);
  });

  it('has no replacement when nothing is free', () => {
    const records = buildRecords({ event: [buildAbsence(30)] });
    expect(listReplacements(records, [PICK], buildSearch())).toEqual([null]);
  });
});
