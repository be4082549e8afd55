import { describe, expect, it } from 'vitest';

import {
  buildInstantRange,
  buildInterval,
  buildRecords,
  buildSlotOffer,
  buildTime,
  buildUser,
} from '../../test/builders.ts';
import { buildEvents, WEDNESDAY } from '../../test/slotSearch.ts';
import {
  createResendQuery,
  listLatestOffers,
  listSlotDays,
  preselectResendSlots,
} from './index.ts';

const NOW = buildTime('09:00');

function buildOffer(...dates) {
  return buildSlotOffer({ slots: dates.map((date) => buildInstantRange('10:00-10:30', date)) });
}

describe('createResendQuery', () => {
  it.each([
    [['2027-05-10'], { preset: 'next7Days' }],
    [[WEDNESDAY, '2027-05-17'], { preset: 'next7Days' }],
    [['2027-05-17', '2027-05-19'], { preset: 'nextWeek' }],
    [['2027-06-01'], { preset: 'custom', firstDate: '2027-06-01', lastDate: '2027-06-07' }],
  ])('searches the days of an offer on %j', (dates, expected) => {
    expect(createResendQuery(buildOffer(...dates), buildUser(), NOW).range).toEqual(expected);
  });
});

describe('preselectResendSlots', () => {
  it('keeps the free times and replaces the taken one on another day', () => {
    const offer = buildOffer('2027-05-17', '2027-05-18', '2027-05-19');
    const records = buildRecords({
      slotOffer: [offer],
      event: buildEvents('2027-05-18', '09:00-17:00'),
    });
    const query = createResendQuery(offer, buildUser(), NOW);
    const search = { query, now: NOW, offerId: offer.id, offer, keepsFreeTimes: true };

    expect(preselectResendSlots(records, listSlotDays(records, search), search)).toEqual([
      buildInterval('10:00-10:30', '2027-05-17'),
      buildInterval('10:00-10:30', '2027-05-19'),
      buildInterval('09:00-09:30', '2027-05-20'),
    ]);
  });
});

describe('listLatestOffers', () => {
  it('lists each name once, by its latest offer', () => {
    const slotOffer = [
      buildSlotOffer({ label: 'sam', sentAt: '2027-05-01T09:00:00.000Z' }),
      buildSlotOffer({ label: 'Dana', sentAt: '2027-05-02T09:00:00.000Z' }),
      buildSlotOffer({ label: 'Sam', sentAt: '2027-05-03T09:00:00.000Z' }),
      buildSlotOffer({ label: null, sentAt: '2027-05-04T09:00:00.000Z' }),
    ];
    const labels = listLatestOffers(buildRecords({ slotOffer })).map(({ label }) => label);
    expect(labels).toEqual(['Sam', 'Dana']);
  });
});
