import { describe, expect, it } from 'vitest';

import { buildRecords, buildTime } from '../../test/builders.ts';
import {
  buildAbsence,
  buildEvents,
  buildSearch,
  FRIDAY,
  SATURDAY,
  TODAY_RANGE,
  TOMORROW_RANGE,
  WEDNESDAY,
} from '../../test/slotSearch.ts';
import { createCustomRange, suggestQueryChanges } from './index.ts';

function listChanges(...parameters: Parameters<typeof suggestQueryChanges>) {
  return suggestQueryChanges(...parameters).map(({ change }) => change);
}

describe('suggestQueryChanges', () => {
  it('suggests a later range, the longest duration that fits, and other hours', () => {
    const records = buildRecords({ event: buildEvents(WEDNESDAY, '10:00-17:00') });
    const search = buildSearch({ range: TOMORROW_RANGE, durationMin: 90 });

    const suggestions = suggestQueryChanges(records, search);

    expect(suggestions.map(({ change, slotCount }) => [change, slotCount])).toEqual([
      [{ type: 'range', range: { preset: 'next7Days' } }, 108],
      [{ type: 'duration', durationMin: 45 }, 1],
      [{ type: 'windows', windows: ['evening'] }, 10],
    ]);
    expect(suggestions[1]?.query).toEqual({ ...search.query, durationMin: 45 });
  });

  it('suggests weekends only when they are free', () => {
    const weekdayAbsences = [buildAbsence(4), buildAbsence(1, '2027-05-17')];
    const nextWeek = { type: 'range', range: { preset: 'nextWeek' } };

    expect(listChanges(buildRecords({ event: weekdayAbsences }), buildSearch())).toEqual([
      nextWeek,
      { type: 'weekends', includesWeekends: true },
    ]);
    expect(listChanges(buildRecords({ event: [buildAbsence(7)] }), buildSearch())).toEqual([
      nextWeek,
    ]);
  });

  it('finds the first free week after a long absence', () => {
    expect(listChanges(buildRecords({ event: [buildAbsence(30)] }), buildSearch())).toEqual([
      {
        type: 'range',
        range: { preset: 'custom', firstDate: '2027-06-10', lastDate: '2027-06-16' },
      },
    ]);
  });

  it('suggests tomorrow after work, except on a Friday', () => {
    const getRangeChange = (date: string) =>
      listChanges(buildRecords(), buildSearch({ range: TODAY_RANGE }, buildTime('18:00', date)))[0];
    expect(getRangeChange(WEDNESDAY)).toEqual({ type: 'range', range: { preset: 'tomorrow' } });
    expect(getRangeChange(FRIDAY)).toEqual({ type: 'range', range: { preset: 'next7Days' } });
  });

  it('moves a booked Saturday to the next Saturday', () => {
    const records = buildRecords({ event: [buildAbsence(1, SATURDAY)] });
    expect(listChanges(records, buildSearch({ range: createCustomRange(SATURDAY, 1) }))).toEqual([
      {
        type: 'range',
        range: { preset: 'custom', firstDate: '2027-05-22', lastDate: '2027-05-22' },
      },
    ]);
  });

  it('suggests only hours at which the recipient is awake', () => {
    const search = buildSearch({ recipientTimeZone: 'Pacific/Honolulu' });
    expect(listChanges(buildRecords(), search)).toEqual([
      { type: 'windows', windows: ['evening'] },
    ]);
  });

  it('suggests nothing when no single change gives a slot', () => {
    expect(listChanges(buildRecords({ event: [buildAbsence(100)] }), buildSearch())).toEqual([]);
  });
});
