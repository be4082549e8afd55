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
import { checkSelectedSlots, createCustomRange } from './index.ts';

const SELECTED_SLOT = buildInterval('10:00-10:30', WEDNESDAY);

function listReplacements(...parameters: Parameters<typeof checkSelectedSlots>) {
  return checkSelectedSlots(...parameters).map(
    ({ replacement }) => replacement && formatDatedHours(replacement),
  );
}

describe('checkSelectedSlots', () => {
  it('accepts a free slot, also inside a buffer or a hold', () => {
    const records = buildRecords({
      event: buildEvents(WEDNESDAY, '09:00-10:00'),
      slotOffer: [buildHeldOffer(WEDNESDAY, '10:00-10:30')],
    });
    expect(checkSelectedSlots(records, [SELECTED_SLOT], buildSearch())).toEqual([]);
  });

  it('reports a taken slot with its conflict and the nearest free slot', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '09:30-10:15') });
    expect(checkSelectedSlots(records, [SELECTED_SLOT], buildSearch())).toMatchObject([
      {
        slot: SELECTED_SLOT,
        status: 'taken',
        conflicts: [{ title: 'Meeting' }],
        replacement: buildInterval('10:30-11:00', WEDNESDAY),
      },
    ]);
  });

  it('replaces a past slot with a slot at least an hour from now', () => {
    const search = buildSearch({}, buildTime('10:01', WEDNESDAY));
    expect(checkSelectedSlots(buildRecords(), [SELECTED_SLOT], search)).toEqual([
      {
        slot: SELECTED_SLOT,
        status: 'past',
        conflicts: [],
        replacement: buildInterval('11:15-11:45', WEDNESDAY),
      },
    ]);
  });

  it('avoids the other slots and their replacements', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '09:00-10:45') });
    const selectedSlots = ['11:00-11:30', '10:00-10:30', '09:00-09:30'].map((hours) =>
      buildInterval(hours, WEDNESDAY),
    );
    expect(listReplacements(records, selectedSlots, buildSearch())).toEqual([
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
    expect(listReplacements(records, [SELECTED_SLOT], buildSearch())).toEqual([
      'Wed 12 May 11:45-12:15',
    ]);
    expect(
      listReplacements(records, [SELECTED_SLOT], { ...buildSearch(), offerId: offer.id }),
    ).toEqual(['Wed 12 May 11:00-11:30']);
  });

  it("avoids the recipient's night unless the pick was in it", () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '10:00-10:15', '15:00-17:00') });
    const selectedSlots = [SELECTED_SLOT, buildInterval('15:00-15:30', WEDNESDAY)];
    const search = buildSearch({ recipientTimeZone: 'America/Los_Angeles' });
    expect(listReplacements(records, selectedSlots, search)).toEqual([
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
    expect(
      listReplacements(records, [SELECTED_SLOT], buildSearch({ range: TOMORROW_RANGE })),
    ).toEqual(['Thu 13 May 09:00-09:30']);
  });

  it('keeps the day and length of a selected slot added outside the query', () => {
    const records = buildRecords({ event: buildEvents(SATURDAY, '17:00-18:30') });
    expect(
      listReplacements(
        records,
        [buildInterval('18:00-20:00', SATURDAY)],
        buildSearch({ durationMin: 120 }),
      ),
    ).toEqual(['Sat 15 May 18:45-20:45']);
  });

  it('has no replacement when nothing is free', () => {
    const records = buildRecords({ event: [buildAbsence(30)] });
    expect(listReplacements(records, [SELECTED_SLOT], buildSearch())).toEqual([null]);
  });
});
