import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildDailyPlan,
  buildGoal,
  buildInstantRange,
  buildInterval,
  buildRecords,
  buildSlotOffer,
  buildTask,
  buildTime,
  buildUser,
  TEST_DATE,
} from '../../test/builders.ts';
import { formatHours } from '../../test/formatIntervals.ts';
import {
  getBusyIntervals,
  getUnavailableIntervals,
  listScheduleItems,
} from '../availability/index.ts';
import {
  draftPlanForDate,
  isPlanStale,
  proposeGoalSessions,
  proposeTaskSlots,
} from '../planning/index.ts';
import { getHoldExpiry, listHolds, listOfferedSlots } from './index.ts';

const now = buildTime('08:00');
const range = buildInterval('09:00-17:00');

describe('getHoldExpiry', () => {
  it.each([
    ['on Tuesday', 'Europe/London', '2027-05-11T09:00+01:00', '2027-05-13T09:00+01:00'],
    ['as Thursday starts', 'Europe/London', '2027-05-13T00:00+01:00', '2027-05-15T00:00+01:00'],
    ['on Thursday', 'Europe/London', '2027-05-13T16:00+01:00', '2027-05-17T16:00+01:00'],
    ['on Friday', 'Europe/London', '2027-05-14T23:30+01:00', '2027-05-18T23:30+01:00'],
    ['on Sunday', 'Europe/London', '2027-05-16T12:00+01:00', '2027-05-19T00:00+01:00'],
    [
      'on a Saturday that is Friday in UTC',
      'Asia/Kathmandu',
      '2027-05-15T02:00+05:45',
      '2027-05-19T00:00+05:45',
    ],
    [
      'before DST starts on a Sunday',
      'Europe/London',
      '2027-03-26T10:00Z',
      '2027-03-30T10:00+01:00',
    ],
    [
      'before DST starts on a Friday',
      'Asia/Jerusalem',
      '2027-03-24T10:00+02:00',
      '2027-03-26T11:00+03:00',
    ],
  ])('counts 48 weekday hours for a message sent %s', (_, timeZone, sentAt, expectedExpiry) => {
    expect(getHoldExpiry(Date.parse(sentAt), buildUser({ timeZone }))).toBe(
      Date.parse(expectedExpiry),
    );
  });
});

describe('listHolds and listOfferedSlots', () => {
  it.each([
    ['held', {}, 1, 1],
    ['released', { holdUntil: null }, 0, 1],
    ['at its expiry', { holdUntil: '2027-05-11T07:00:00.000Z' }, 0, 1],
    ['closed', { status: 'closed' }, 0, 0],
    ['accepted', { status: 'accepted' }, 0, 0],
  ] as const)('count the slot of an offer that is %s', (_, fields, holdCount, offeredCount) => {
    const records = buildRecords({ slotOffer: [buildSlotOffer(fields)] });
    expect(listHolds(records, { range, now })).toHaveLength(holdCount);
    expect(listOfferedSlots(records, { range, now })).toHaveLength(offeredCount);
  });

  it('sort by start, and omit slots that have ended or lie outside the range', () => {
    const hours = ['15:00-15:30', '17:00-17:30', '09:00-09:30', '11:45-12:15'];
    const slots = hours.map((text) => buildInstantRange(text));
    const records = buildRecords({ slotOffer: [buildSlotOffer({ slots })] });
    const holds = listHolds(records, { range, now: buildTime('12:00') });
    expect(holds.map(formatHours)).toEqual(['11:45-12:15', '15:00-15:30']);
  });
});

describe('a hold from 09:00 to 10:00', () => {
  const offer = buildSlotOffer({ slots: [buildInstantRange('09:00-10:00')], durationMin: 60 });
  const task = buildTask();
  const records = buildRecords({ slotOffer: [offer], task: [task] });

  it('is unavailable, but is neither busy time nor a schedule item', () => {
    expect(getUnavailableIntervals(records, { range, now }).map(formatHours)).toEqual([
      '09:00-10:00',
    ]);
    expect(getBusyIntervals(records, range)).toEqual([]);
    expect(listScheduleItems(records, range)).toEqual([]);
  });

  it('is avoided, with a buffer, by the daily plan, Find time and Schedule it', () => {
    const firstSlots = [
      draftPlanForDate(records, { now, date: TEST_DATE }).blocks[0],
      proposeGoalSessions(records, { goal: buildGoal(), now }).sessions[0],
      proposeTaskSlots(records, { task, now })[0],
    ];
    expect(firstSlots.map(formatHours)).toEqual(['10:15-11:15', '10:15-11:15', '10:15-11:15']);
  });

  it.each([
    ['09:45-10:45', true],
    ['10:00-11:00', false],
  ])('makes a draft with a block at %s stale: %s', (hours, isStale) => {
    const plan = buildDailyPlan();
    const block = buildBlock({ planId: plan.id, status: 'proposed', ...buildInstantRange(hours) });
    const planRecords = buildRecords({ slotOffer: [offer], dailyPlan: [plan], block: [block] });
    expect(isPlanStale(planRecords, { planId: plan.id, now })).toBe(isStale);
  });
});
