import { describe, expect, test } from 'vitest';

import { buildRecords, createTestId, USER_ID } from '../../test/builders.ts';
import { addEditBase, applyEdit, createSeriesUndoEdit } from '../edits/index.ts';
import { formatRecurrenceRule } from '../language/index.ts';
import { applyChanges, pickEventFields } from '../records/index.ts';
import { toEpoch, toInstant, toLocalDate, toWallTime } from '../time/index.ts';

const NOW = Date.parse('2027-01-01T12:00:00Z');

function createAccount(timeZone = 'Europe/London') {
  let records = buildRecords({});
  const submitEdit = (type, id, fields = {}) => {
    records = applyChanges(
      records,
      applyEdit(records, addEditBase(records, { type, id, fields }), NOW),
    );
  };
  const toTime = (text) =>
    text.includes(' ') ? toInstant(toEpoch(...text.split(' '), timeZone)) : text;
  const toTimes = (start, end) => ({ start: toTime(start), end: toTime(end) });
  const listEvents = () =>
    [...records.event.values()].sort((a, b) => a.start.localeCompare(b.start));
  const formatEvent = ({ start, title }) =>
    `${toLocalDate(Date.parse(start), timeZone).slice(5)} ${toWallTime(Date.parse(start), timeZone)} ${title}`;
  const findId = (date) => listEvents().find(({ seriesDate }) => seriesDate === date).id;
  submitEdit('updateUser', USER_ID, { timeZone });
  return {
    submitEdit,
    toTimes,
    listEvents,
    getRecords: () => records,
    listTimes: () =>
      listEvents().map(({ start, end }) => `${start.slice(0, 16)} ${end.slice(0, 16)}`),
    listDates: () => listEvents().map(({ seriesDate }) => seriesDate),
    listLines: () => listEvents().map(formatEvent),
    createSeries(start, end, recurrence) {
      const id = createTestId();
      submitEdit('createEvent', id, { title: 'Chem', ...toTimes(start, end), recurrence });
      return id;
    },
    updateEvent: (date, fields) => submitEdit('updateEvent', findId(date), fields),
    deleteEvent: (date, scope) => submitEdit('deleteEvent', findId(date), { scope }),
  };
}

/** Mondays and Wednesdays at 10:00, from 4 to 20 January. */
function createTimetable() {
  const account = createAccount();
  const rule = 'FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20270120';
  return { ...account, id: account.createSeries('2027-01-04 10:00', '2027-01-04 11:00', rule) };
}

describe('expansion', () => {
  test('a series keeps its wall-clock time across both DST changes', () => {
    const account = createAccount();
    account.createSeries('2027-03-22 10:00', '2027-03-22 11:30', 'FREQ=WEEKLY');
    expect(account.listTimes()).toEqual(
      expect.arrayContaining([
        '2027-03-22T10:00 2027-03-22T11:30',
        '2027-03-29T09:00 2027-03-29T10:30',
        '2027-10-25T09:00 2027-10-25T10:30',
        '2027-11-01T10:00 2027-11-01T11:30',
      ]),
    );
  });

  test('a skipped time moves forward on that date only, and a repeated one occurs once', () => {
    const account = createAccount('America/New_York');
    account.createSeries('2027-03-13 02:30', '2027-03-13 03:00', 'FREQ=DAILY;COUNT=3');
    account.createSeries('2027-11-07 01:00', '2027-11-07 01:30', 'FREQ=DAILY;COUNT=2');
    expect(account.listTimes()).toEqual([
      '2027-03-13T07:30 2027-03-13T08:00',
      '2027-03-14T07:30 2027-03-14T08:00',
      '2027-03-15T06:30 2027-03-15T07:00',
      '2027-11-07T05:00 2027-11-07T05:30',
      '2027-11-08T06:00 2027-11-08T06:30',
    ]);
  });

  test.each([
    ['20270112T040000Z', 2],
    ['20270112T035959Z', 1],
    ['20270111', 2],
  ])('an evening series follows its local weekday, and ends at UNTIL=%s', (until, count) => {
    const account = createAccount('America/Los_Angeles');
    account.createSeries(
      '2027-01-04 20:00',
      '2027-01-04 21:00',
      `FREQ=WEEKLY;BYDAY=MO;UNTIL=${until}`,
    );
    expect(account.listTimes()).toEqual(
      ['2027-01-05T04:00 2027-01-05T05:00', '2027-01-12T04:00 2027-01-12T05:00'].slice(0, count),
    );
  });

  test('an overnight series keeps its end time on the night of a DST change', () => {
    const account = createAccount();
    account.createSeries('2027-03-26 22:00', '2027-03-27 06:00', 'FREQ=DAILY;COUNT=3');
    expect(account.listTimes()).toEqual([
      '2027-03-26T22:00 2027-03-27T06:00',
      '2027-03-27T22:00 2027-03-28T05:00',
      '2027-03-28T21:00 2027-03-29T05:00',
    ]);
  });

  test('an all-day series stays on dates', () => {
    const account = createAccount('Pacific/Auckland');
    account.createSeries('2027-03-27', '2027-03-29', 'FREQ=WEEKLY;INTERVAL=2;COUNT=2');
    expect(account.listTimes()).toEqual(['2027-03-27 2027-03-29', '2027-04-10 2027-04-12']);
  });

  test.each([
    ['2027-01-31', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
    ['2027-01-30', ['2027-01-30', '2027-02-28', '2027-03-30', '2027-04-30']],
    ['2027-01-29', ['2027-01-29', '2027-02-28', '2027-03-29', '2027-04-29']],
  ])('the app’s monthly rule from %s takes a shorter month’s last day', (date, expected) => {
    const account = createAccount();
    const repeat = { frequency: 'MONTHLY', interval: 1, weekdays: [] };
    account.createSeries(date, date, formatRecurrenceRule(repeat, date, '2027-04-30'));
    expect(account.listDates()).toEqual(expected);
  });

  test('a plain monthly rule skips the months that lack its date, as RFC 5545 says', () => {
    const account = createAccount();
    account.createSeries('2027-01-31', '2027-01-31', 'rrule:freq=monthly;count=3');
    expect(account.listDates()).toEqual(['2027-01-31', '2027-03-31', '2027-05-31']);
  });

  test('the app’s yearly rule from 29 February takes the 28th in other years', () => {
    const account = createAccount();
    const rule = formatRecurrenceRule(
      { frequency: 'YEARLY', interval: 1, weekdays: [] },
      '2024-02-29',
    );
    account.createSeries('2024-02-29', '2024-02-29', rule);
    expect(account.listDates()).toEqual(['2024-02-29', '2025-02-28', '2026-02-28', '2027-02-28']);
  });

  test('a start that the rule does not match moves to the first match, which has the given id', () => {
    const account = createAccount();
    const id = account.createSeries(
      '2027-01-05 10:00',
      '2027-01-05 11:00',
      'FREQ=WEEKLY;BYDAY=MO,WE',
    );
    expect(account.listEvents()[0]).toMatchObject({ id, seriesId: id, seriesDate: '2027-01-06' });
    expect(account.listDates().at(-1)).toBe('2027-12-29');
  });

  test('a series stays in its zone after the account’s zone changes', () => {
    const account = createAccount();
    account.createSeries('2027-03-08 10:00', '2027-03-08 11:00', 'FREQ=WEEKLY;COUNT=2');
    account.submitEdit('updateUser', USER_ID, { timeZone: 'America/New_York' });
    account.updateEvent('2027-03-08', { scope: 'all', recurrence: 'FREQ=WEEKLY;COUNT=4' });
    expect(account.listLines()).toEqual(
      ['03-08', '03-15', '03-22', '03-29'].map((date) => `${date} 10:00 Chem`),
    );
  });

  test.each([
    ['FREQ=HOURLY', 'FREQ=HOURLY'],
    ['FREQ=DAILY;BYHOUR=9,10', 'BYHOUR'],
    ['BYDAY=MO', 'FREQ is missing'],
    ['FREQ=DAILY;INTERVAL=0', 'INTERVAL=0'],
    ['FREQ=WEEKLY;BYDAY=XX', 'BYDAY=XX'],
    ['FREQ=WEEKLY;BYDAY=2MO', 'BYDAY=2MO'],
    ['FREQ=DAILY;FREQ=WEEKLY', 'FREQ appears twice'],
    ['FREQ=DAILY;COUNT=2;UNTIL=20270301', 'COUNT and UNTIL'],
    ['FREQ=DAILY;UNTIL=20270231', 'UNTIL is not a real date'],
    ['FREQ=DAILY;UNTIL=20260101', 'has no date between'],
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'BYMONTHDAY'],
    ['FREQ=DAILY;INTERVAL=7;BYDAY=TU', 'BYDAY=TU'],
    ['', 'An empty part'],
  ])('the rule "%s" is refused with "%s"', (rule, text) => {
    expect(() => createAccount().createSeries('2027-01-04', '2027-01-04', rule)).toThrow(text);
  });

  test('a daily series from the distant past is refused', () => {
    expect(() => createAccount().createSeries('1970-01-04', '1970-01-04', 'FREQ=DAILY')).toThrow(
      'start: A repeat can add at most 5000 events.',
    );
  });
});

describe('changes', () => {
  test('an occurrence changed or deleted alone keeps that through a change to all', () => {
    const { updateEvent, deleteEvent, toTimes, listLines } = createTimetable();
    updateEvent('2027-01-06', { title: 'Lab' });
    updateEvent('2027-01-11', toTimes('2027-01-12 15:00', '2027-01-12 16:00'));
    deleteEvent('2027-01-13');
    const times = toTimes('2027-01-18 09:00', '2027-01-18 10:00');
    updateEvent('2027-01-18', { scope: 'all', title: 'Bio', ...times });
    expect(listLines()).toEqual([
      '01-04 09:00 Bio',
      '01-06 09:00 Lab',
      '01-12 15:00 Bio',
      '01-18 09:00 Bio',
      '01-20 09:00 Bio',
    ]);
  });

  test('"all" reaches both sides of an earlier "following" change, and keeps that change', () => {
    const { updateEvent, toTimes, listLines } = createTimetable();
    updateEvent('2027-01-18', {
      scope: 'following',
      ...toTimes('2027-01-18 14:00', '2027-01-18 15:00'),
    });
    updateEvent('2027-01-20', { scope: 'all', title: 'Bio' });
    expect(listLines().slice(3)).toEqual(['01-13 10:00 Bio', '01-18 14:00 Bio', '01-20 14:00 Bio']);
  });

  test('moving a weekday moves its exceptions and the last occurrence, and no other weekday', () => {
    const { updateEvent, deleteEvent, toTimes, listLines } = createTimetable();
    deleteEvent('2027-01-13');
    updateEvent('2027-01-20', { title: 'Exam' });
    updateEvent('2027-01-06', { scope: 'all', ...toTimes('2027-01-07 10:00', '2027-01-07 11:00') });
    expect(listLines()).toEqual([
      '01-04 10:00 Chem',
      '01-07 10:00 Chem',
      '01-11 10:00 Chem',
      '01-18 10:00 Chem',
      '01-21 10:00 Exam',
    ]);
  });

  test('moving a monthly occurrence moves the others to the same day of their month', () => {
    const account = createAccount();
    account.createSeries('2027-01-15', '2027-01-15', 'FREQ=MONTHLY;COUNT=3');
    account.updateEvent('2027-02-15', { scope: 'all', start: '2027-03-03', end: '2027-03-04' });
    expect(account.listDates()).toEqual(['2027-02-03', '2027-03-03', '2027-04-03']);
  });

  test.each([
    ['FREQ=WEEKLY;BYDAY=FR;UNTIL=20270122', ['04', '06', '15', '22']],
    ['FREQ=WEEKLY;BYDAY=MO,WE;UNTIL=20270125', ['04', '06', '11', '13', '18', '20', '25']],
    [null, ['04', '06', '11']],
  ])('the rule %s for the following leaves the earlier occurrences', (recurrence, days) => {
    const { updateEvent, listDates } = createTimetable();
    updateEvent('2027-01-11', { scope: 'following', recurrence });
    expect(listDates()).toEqual(days.map((day) => `2027-01-${day}`));
  });

  test('a single event starts and stops repeating under its own id', () => {
    const account = createAccount();
    const id = account.createSeries('2027-01-04 10:00', '2027-01-04 11:00', null);
    account.submitEdit('updateEvent', id, { recurrence: 'FREQ=DAILY;COUNT=2' });
    expect(account.listDates()).toEqual(['2027-01-04', '2027-01-05']);
    expect(() => account.submitEdit('updateEvent', id, { recurrence: null })).toThrow('scope:');
    account.submitEdit('updateEvent', id, { scope: 'all', recurrence: null });
    expect(account.listEvents()).toMatchObject([{ id, seriesId: null, isRecurring: false }]);
    expect(account.getRecords().eventSeries.size).toBe(0);
  });

  test.each([
    ['single', 5],
    ['following', 2],
    ['all', 0],
  ])('deleting with the scope %s leaves %i events', (scope, count) => {
    const { deleteEvent, listEvents } = createTimetable();
    deleteEvent('2027-01-11', scope);
    expect(listEvents()).toHaveLength(count);
  });

  test('deleting the only remaining event of an ended series deletes the series', () => {
    const { deleteEvent, listDates, getRecords } = createTimetable();
    listDates().forEach((date) => deleteEvent(date));
    expect(getRecords().eventSeries.size).toBe(0);
  });

  const tuesday = { start: '2027-01-12T08:00:00Z', end: '2027-01-12T09:00:00Z' };
  test.each(
    ['single', 'following', 'all'].flatMap((scope) => [
      ['deleteEvent', { scope }],
      ['updateEvent', { scope, title: 'Lab', location: 'B2' }],
      ['updateEvent', { scope, ...tuesday }],
      ...(scope === 'single'
        ? []
        : [
            ['updateEvent', { scope, recurrence: null }],
            ['updateEvent', { scope, recurrence: 'FREQ=DAILY' }],
          ]),
    ]),
  )('Undo of %s %o restores every event', (type, fields) => {
    const account = createTimetable();
    const listFields = () =>
      account.listEvents().map((event) => [event.id, event.seriesId, pickEventFields(event)]);
    account.updateEvent('2027-01-18', { title: 'Lab' });
    account.deleteEvent('2027-01-20');
    const [previousRecords, expected] = [account.getRecords(), listFields()];
    account.submitEdit(type, account.listEvents()[2].id, fields);
    expect(listFields()).not.toEqual(expected);
    const undo = createSeriesUndoEdit(previousRecords, account.getRecords(), account.id);
    account.submitEdit(undo.type, undo.id, undo.fields);
    expect(listFields()).toEqual(expected);
  });
});
