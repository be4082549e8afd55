import { describe, expect, it } from 'vitest';

import { buildEvent, buildInstantRange, buildRecords, buildTask } from '../../test/builders.ts';
import {
  draftPlanForDate,
  getDueDate,
  isTaskOverdue,
  listOpenTasks,
  sortByDue,
} from '../planning/index.ts';
import {
  formatUtcOffset,
  getDayInterval,
  getWorkPeriodOnDate,
  toEpoch,
  toInstant,
  toLocalDate,
  toWeeklyHours,
} from '../time/index.ts';
import {
  computeFreeTime,
  findOpenSlots,
  getUnavailableIntervals,
  listScheduleItems,
} from './index.ts';

/** The free time and slot starts of the working period on `date`, which defaults to now's date. */
function queryDay({ timeZone, hours = '09:00-17:00', events = [], durationMin = 30, ...options }) {
  const now = options.now ? Date.parse(options.now) : toEpoch(options.date, '08:00', timeZone);
  const date = options.date ?? toLocalDate(now, timeZone);
  const workHours = { start: hours.slice(0, 5), end: hours.slice(6) };
  const records = buildRecords({ user: { timeZone }, event: events.map(buildEvent) });
  const range = getWorkPeriodOnDate({ date, timeZone, workHours });
  const busyIntervals = getUnavailableIntervals(records, { range, now });
  const weeklyHours = toWeeklyHours([workHours]);
  const slots = findOpenSlots({ now, timeZone, range, weeklyHours, busyIntervals, durationMin });
  const starts = slots.map(({ start }) => `${toInstant(start).slice(0, 16)}Z`);
  return {
    ...computeFreeTime({ now, timeZone, workHours, busyIntervals }),
    itemCount: listScheduleItems(records, getDayInterval(date, timeZone)).length,
    slotCount: starts.length,
    firstStart: starts[0],
    lastStart: starts.at(-1),
  };
}

describe('time zones and DST', () => {
  it.each([
    ['2027-03-27', '2027-03-27T13:00Z', '2027-03-27T15:00Z'],
    ['2027-03-28', '2027-03-28T12:00Z', '2027-03-28T14:00Z'],
    ['2027-03-29', '2027-03-29T12:00Z', '2027-03-29T14:00Z'],
  ])('keeps wall-clock hours on %s, around a transition', (date, firstStart, lastStart) => {
    const options = { timeZone: 'Europe/Berlin', hours: '14:00-17:00', now: '2027-03-26T19:00Z' };
    const day = queryDay({ ...options, date, durationMin: 60 });
    expect(day).toMatchObject({ slotCount: 9, firstStart, lastStart });
  });

  it.each([
    ['2027-03-27T23:30Z', 240],
    ['2027-10-30T22:30Z', 360],
  ])('counts elapsed minutes across the transition after %s', (now, freeMin) => {
    expect(queryDay({ timeZone: 'Europe/Berlin', hours: '01:00-06:00', now }).freeMin).toBe(
      freeMin,
    );
  });

  it('aligns slots with a local clock whose offset is not a whole hour', () => {
    const options = { timeZone: 'Asia/Kolkata', hours: '09:00-11:00', now: '2027-05-18T04:05Z' };
    expect(queryDay({ ...options, durationMin: 60 })).toMatchObject({
      freeMin: 85,
      slotCount: 2,
      firstStart: '2027-05-18T04:15Z',
      lastStart: '2027-05-18T04:30Z',
    });
  });

  it.each([
    ['2027-10-27', '2027-10-27T05:30Z', 'GMT+3'],
    ['2027-11-10', '2027-11-10T06:30Z', 'GMT+2'],
  ])('uses the offset of the future date %s', (date, firstStart, label) => {
    const options = { timeZone: 'Europe/Helsinki', hours: '08:30-12:00', now: '2027-10-25T12:00Z' };
    expect(queryDay({ ...options, date }).firstStart).toBe(firstStart);
    expect(formatUtcOffset(Date.parse(firstStart), options.timeZone)).toBe(label);
  });

  it('keeps a date-only due date on its day west of UTC', () => {
    const timeZone = 'America/Sao_Paulo';
    const dateTask = buildTask({ due: '2027-08-12' });
    const timedTask = buildTask({ due: '2027-08-12T01:30:00.000Z' });
    const records = buildRecords({ user: { timeZone }, task: [dateTask, timedTask] });
    const midnight = Date.parse('2027-08-13T03:00Z');

    expect(sortByDue([dateTask, timedTask], timeZone)).toEqual([timedTask, dateTask]);
    expect(listOpenTasks(records, Date.parse('2027-08-12T00:30Z'))).toEqual([timedTask]);
    expect(getDueDate('2027-08-12', timeZone)).toBe('2027-08-12');
    expect(isTaskOverdue(dateTask, { now: midnight - 1, timeZone })).toBe(false);
    expect(isTaskOverdue(dateTask, { now: midnight, timeZone })).toBe(true);
  });
});

describe('busy time', () => {
  it('includes an event that starts before the queried range', () => {
    const events = [{ start: '2027-02-08T14:00:00.000Z', end: '2027-02-10T10:00:00.000Z' }];
    const queryDate = (date) => queryDay({ timeZone: 'Europe/Paris', events, date });
    expect(queryDate('2027-02-09')).toMatchObject({ itemCount: 1, freeMin: 0, slotCount: 0 });
    expect(queryDate('2027-02-10')).toMatchObject({
      itemCount: 1,
      freeMin: 360,
      firstStart: '2027-02-10T10:15Z',
    });
  });

  it.each([
    { allDay: true, start: '2027-08-20', end: '2027-08-21' },
    { allDay: false, start: '2027-08-19T14:00:00.000Z', end: '2027-08-20T14:00:00.000Z' },
  ])('a whole-day event takes only its own day (allDay: $allDay)', (event) => {
    const queryDate = (date) => queryDay({ timeZone: 'Australia/Brisbane', events: [event], date });
    expect(queryDate('2027-08-19')).toMatchObject({ itemCount: 0, freeMin: 480 });
    expect(queryDate('2027-08-20')).toMatchObject({ itemCount: 1, freeMin: 0, slotCount: 0 });
    expect(queryDate('2027-08-21')).toMatchObject({
      itemCount: 0,
      freeMin: 480,
      firstStart: '2027-08-20T23:00Z',
    });
  });

  it('counts overlapping events once', () => {
    const options = { timeZone: 'Europe/Rome', date: '2027-04-20', hours: '09:00-14:00' };
    const events = ['09:00-12:00', '09:30-10:00', '11:30-12:30'].map((hours) =>
      buildInstantRange(hours, options.date, options.timeZone),
    );
    expect(queryDay({ ...options, events })).toMatchObject({
      freeMin: 90,
      slotCount: 4,
      firstStart: '2027-04-20T10:45Z',
      lastStart: '2027-04-20T11:30Z',
    });
  });
});

describe('working hours and buffers', () => {
  it('supports hours that cross midnight', () => {
    const options = { timeZone: 'America/New_York', hours: '21:00-02:00', durationMin: 120 };
    expect(queryDay({ ...options, now: '2027-01-20T01:00Z' })).toMatchObject({
      period: { end: Date.parse('2027-01-20T07:00Z') },
      freeMin: 300,
      slotCount: 13,
      firstStart: '2027-01-20T02:00Z',
      lastStart: '2027-01-20T05:00Z',
    });
  });

  it('reads an end of 00:00 as the next midnight', () => {
    const options = { timeZone: 'Europe/Warsaw', now: '2027-06-22T16:00Z', durationMin: 45 };
    expect(queryDay({ ...options, hours: '22:00-00:00' })).toMatchObject({
      freeMin: 120,
      slotCount: 6,
      firstStart: '2027-06-22T20:00Z',
      lastStart: '2027-06-22T21:15Z',
    });
    expect(queryDay({ ...options, hours: '00:00-00:00' })).toMatchObject({
      freeMin: 360,
      totalMin: 1440,
    });
  });

  it.each([
    [60, '2027-03-16T10:15Z'],
    [45, '2027-03-16T08:00Z'],
  ])('plans a %i-minute task clear of an event and its buffer', (estimateMin, start) => {
    const timeZone = 'Europe/Amsterdam';
    const date = '2027-03-16';
    const events = [buildEvent(buildInstantRange('10:00-11:00', date, timeZone))];
    const records = buildRecords({
      user: { timeZone, workEnd: '13:00' },
      event: events,
      task: [buildTask({ estimateMin })],
    });
    const { blocks } = draftPlanForDate(records, { now: Date.parse('2027-03-16T06:00Z'), date });
    expect(blocks).toMatchObject([{ start: Date.parse(start) }]);
    expect(queryDay({ timeZone, date, hours: '09:00-13:00', events }).freeMin).toBe(180);
  });
});
