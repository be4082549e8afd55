import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildBookingLink,
  buildDailyPlan,
  buildEvent,
  buildRecords,
  buildTask,
  buildTime,
  buildUser,
  USER_ID,
} from '../../test/builders.ts';
import { formatDatedHours, formatHours } from '../../test/formatIntervals.ts';
import { buildSearch, FRIDAY, SATURDAY, THURSDAY, WEDNESDAY } from '../../test/slotSearch.ts';
import { listBookingSlots } from '../booking/index.ts';
import { applyEdit } from '../edits/index.ts';
import { getHoldExpiry } from '../offers/index.ts';
import { draftPlanForDate, proposeTaskSlots } from '../planning/index.ts';
import { applyChanges, getUser } from '../records/index.ts';
import { listSlotDays, preselectSlots } from '../sharing/index.ts';
import { getWeeklyWorkHours, getWorkDate, toLocalDate } from '../time/index.ts';
import { getFreeTimeOnDate, listAwayQuestions } from './index.ts';

const now = buildTime('07:00');
const LUNCH = { start: '12:30', end: '13:30' };
const SUNDAY_TO_THURSDAY = ['mon', 'tue', 'wed', 'thu', 'sun'];

const submitEdit = (records, type, id, fields) =>
  applyChanges(records, applyEdit(records, { type, id, fields }, now));
const listDates = (slots) => [
  ...new Set(slots.map(({ start }) => toLocalDate(start, 'Europe/London'))),
];

describe('the week', () => {
  it('offers no time in the break or after a short day ends', () => {
    const user = { breakHours: LUNCH, dayHours: { fri: { start: '09:00', end: '12:00' } } };
    const days = listSlotDays(buildRecords({ user }), buildSearch());
    expect(days.slice(2, 4).map((day) => day.freeIntervals.map(formatHours))).toEqual([
      ['09:00-12:30', '13:30-17:00'],
      ['09:00-12:00'],
    ]);
  });

  it('treats Friday and Saturday as the days off of a Sunday-to-Thursday week', () => {
    const user = { workDays: SUNDAY_TO_THURSDAY };
    const records = buildRecords({ user });
    const thursdayEvening = buildTime('18:00', THURSDAY);
    const [slot] = proposeTaskSlots(records, {
      task: buildTask({ estimateMin: 30 }),
      now: thursdayEvening,
    });
    expect(formatDatedHours(slot)).toBe('Sun 16 May 09:00-09:30');
    expect(listSlotDays(records, buildSearch()).map(({ date }) => date.slice(8))).toEqual([
      '11',
      '12',
      '13',
      '16',
      '17',
    ]);
    expect(getHoldExpiry(thursdayEvening, buildUser(user))).toBe(buildTime('18:00', '2027-05-17'));
  });

  it('keeps the date of a night shift that only one weekday has', () => {
    const user = buildUser({ dayHours: { thu: { start: '22:00', end: '06:00' } } });
    expect(getWorkDate(buildTime('03:00', FRIDAY), user)).toBe(THURSDAY);
    expect(getWorkDate(buildTime('03:00', THURSDAY), user)).toBe(THURSDAY);
  });

  it.each([
    [{ workDays: [] }, 'at least one work day'],
    [{ dayHours: { fri: { start: '09:00' } } }, 'Choose a start and an end'],
    [{ breakHours: { start: '16:30', end: '17:30' } }, 'inside your working hours'],
    [{ breakHours: { start: '13:00', end: '12:00' } }, 'inside your working hours'],
    [{ workStart: '14:00' }, 'inside your working hours'],
  ])('refuses %j', (fields, message) => {
    const records = buildRecords({ user: { breakHours: LUNCH } });
    expect(() => submitEdit(records, 'updateUser', USER_ID, fields)).toThrow(message);
  });

  it('keeps the day hours and the break when another setting changes', () => {
    const user = { breakHours: LUNCH, dayHours: { fri: { start: '09:00', end: '12:00' } } };
    const records = submitEdit(buildRecords({ user }), 'updateUser', USER_ID, { name: 'Sam' });
    expect(getUser(records)).toMatchObject(user);
  });
});

describe('the plan for a day off', () => {
  const task = [
    buildTask({ id: 'due', estimateMin: 30, due: SATURDAY }),
    buildTask({ id: 'later', estimateMin: 30 }),
  ];
  const morningPlan = buildDailyPlan({ date: SATURDAY, announcedAt: '2027-05-15T06:00:00.000Z' });
  const laterBlock = buildBlock({ planId: morningPlan.id, taskId: 'later', status: 'proposed' });

  it.each([
    ['holds only what is due when scheduled', 'scheduled', {}, ['due']],
    ['is ordinary when requested', undefined, {}, ['due', 'later']],
    [
      'stays light when the morning draft is refreshed',
      undefined,
      { dailyPlan: [morningPlan] },
      ['due'],
    ],
    ['takes other tasks on request', 'allTasks', { dailyPlan: [morningPlan] }, ['due', 'later']],
    [
      'keeps other tasks once planned',
      undefined,
      { dailyPlan: [morningPlan], block: [laterBlock] },
      ['due', 'later'],
    ],
  ])('%s', (_title, mode, lists, expected) => {
    const { blocks } = draftPlanForDate(buildRecords({ task, ...lists }), {
      now,
      date: SATURDAY,
      mode,
    });
    expect(blocks.map(({ taskId }) => taskId)).toEqual(expected);
  });
});

describe('days away', () => {
  const buildAllDayEvent = (title) =>
    buildEvent({ title, allDay: true, busy: false, start: WEDNESDAY, end: SATURDAY });
  const range = { start: now, end: buildTime('00:00', SATURDAY) };
  const holiday = buildAllDayEvent('Holiday');
  const records = buildRecords({ event: [holiday, buildAllDayEvent('Holiday')] });
  const link = buildBookingLink({ windowDays: 4, hours: getWeeklyWorkHours(buildUser()) });

  it.each([
    ['PTO', 1],
    ['Annual leave', 1],
    ['Trip to Rome', 1],
    ['Leave keys with Sam', 0],
    ['Laptop return', 0],
  ])('asks about "%s" %i times', (title, expected) => {
    expect(
      listAwayQuestions(buildRecords({ event: [buildAllDayEvent(title)] }), range),
    ).toHaveLength(expected);
  });

  it('asks once about copies, and proposes nothing there until answered', () => {
    const search = buildSearch();
    expect(listAwayQuestions(records, range)).toHaveLength(1);
    expect(listDates(preselectSlots(listSlotDays(records, search), search))).toEqual([
      '2027-05-11',
      '2027-05-17',
    ]);
    expect(listDates(listBookingSlots(records, link, now))).toEqual(['2027-05-11']);
  });

  it.each([
    [true, 0, 1],
    [false, 480, 4],
  ])('applies the answer %j', (isAway, expectedFreeMin, expectedDayCount) => {
    const answered = submitEdit(records, 'answerAway', holiday.id, { isAway });
    expect(listAwayQuestions(answered, range)).toEqual([]);
    expect(getFreeTimeOnDate(answered, { date: THURSDAY, now }).freeMin).toBe(expectedFreeMin);
    expect(listDates(listBookingSlots(answered, link, now))).toHaveLength(expectedDayCount);
    expect(answered.event.get(holiday.id)).toEqual(holiday);
  });
});
