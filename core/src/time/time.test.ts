import { describe, expect, it } from 'vitest';

import { buildUser } from '../../test/builders.ts';
import {
  addDays,
  addMonths,
  formatDuration,
  formatRelativeDate,
  formatUtcOffset,
  formatWallTimeRange,
  getWeekStart,
  getWorkDate,
  isLocalDate,
  isTimeZone,
  toEpoch,
} from './index.ts';

describe('dates', () => {
  it('crosses month and year ends, and clamps to a shorter month', () => {
    expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
    expect(addMonths('2028-01-31', 1)).toBe('2028-02-29');
    expect(addMonths('2027-01-15', -2)).toBe('2026-11-15');
  });

  it('starts a week on Monday', () => {
    expect(getWeekStart('2027-05-16')).toBe('2027-05-10');
    expect(getWeekStart('2027-05-17')).toBe('2027-05-17');
  });

  it('accepts only dates that exist', () => {
    const texts = ['2028-02-29', '2027-02-29', '2027-13-01', '2027-5-1', '2027-05-01T00:00Z', ''];
    expect(texts.filter(isLocalDate)).toEqual(['2028-02-29']);
  });
});

describe('zones', () => {
  it('accepts only IANA zone names', () => {
    const names = ['UTC', 'Asia/Calcutta', 'Mars/Olympus', 'constructor', '+01:00', ''];
    expect(names.filter(isTimeZone)).toEqual(['UTC', 'Asia/Calcutta']);
  });

  it('moves a skipped time forward and takes the first occurrence of a repeated one', () => {
    expect(toEpoch('2027-03-28', '02:30', 'Europe/Berlin')).toBe(Date.parse('2027-03-28T01:30Z'));
    expect(toEpoch('2027-10-31', '02:30', 'Europe/Berlin')).toBe(Date.parse('2027-10-31T00:30Z'));
  });

  it('keeps the starting date as today until overnight hours end', () => {
    const user = buildUser({ timeZone: 'UTC', workStart: '22:00', workEnd: '06:00' });
    expect(getWorkDate(Date.parse('2027-05-12T05:59Z'), user)).toBe('2027-05-11');
    expect(getWorkDate(Date.parse('2027-05-12T06:00Z'), user)).toBe('2027-05-12');
  });
});

describe('formatting', () => {
  it.each([
    ['10:00', '11:00', '10:00–11:00 AM'],
    ['11:30', '12:15', '11:30 AM–12:15 PM'],
    ['23:00', '00:00', '11:00 PM–12:00 AM'],
  ])('writes %s to %s on the 12-hour clock as %s', (start, end, expected) => {
    expect(formatWallTimeRange({ start, end }, '12h')).toBe(expected);
  });

  it.each([
    ['2027-05-10', 'Yesterday'],
    ['2027-05-12', 'Tomorrow'],
    ['2027-09-03', 'Fri 3 Sep'],
    ['2028-01-03', 'Mon 3 Jan 2028'],
  ])('writes %s as %s on 11 May 2027', (date, expected) => {
    expect(formatRelativeDate(date, '2027-05-11')).toBe(expected);
  });

  it('writes durations in hours and minutes', () => {
    expect([0, 45, 60, 330].map(formatDuration)).toEqual(['0 min', '45 min', '1h', '5h 30m']);
  });

  it.each([
    ['UTC', 'GMT'],
    ['Asia/Kolkata', 'GMT+5:30'],
    ['America/St_Johns', 'GMT-2:30'],
  ])('labels %s as %s in May', (timeZone, expected) => {
    expect(formatUtcOffset(Date.parse('2027-05-11'), timeZone)).toBe(expected);
  });
});
