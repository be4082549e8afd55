import { expect, test } from 'vitest';

import { buildRecords, createTestId } from '../../test/builders.ts';
import { applyEdit, findRevisionConflicts } from '../edits/index.ts';
import { applyChanges, getUser } from '../records/index.ts';
import { toEpoch, toInstant } from '../time/index.ts';
import { findSeriesConflicts } from './seriesConflicts.ts';

const NOW = Date.parse('2027-03-01T08:00:00Z');
const { timeZone } = getUser(buildRecords({}));

function toTimes(date, startTime = '10:00', endTime = '11:00') {
  const toTime = (time) => toInstant(toEpoch(date, time, timeZone));
  return { start: toTime(startTime), end: toTime(endTime), allDay: false };
}

const records = [
  { title: 'First date', ...toTimes('2027-03-01') },
  { title: 'Adjacent', ...toTimes('2027-03-08', '11:00', '12:00') },
  { title: 'Dentist', ...toTimes('2027-03-15', '10:30', '11:30') },
  { title: 'Other weekday', ...toTimes('2027-03-16') },
  { title: 'Free', ...toTimes('2027-03-22'), busy: false },
  { title: 'After DST', ...toTimes('2027-04-05') },
].reduce((current, fields) => {
  const edit = { type: 'createEvent', id: createTestId(), fields };
  return applyChanges(current, applyEdit(current, edit, NOW));
}, buildRecords({}));

test.each([
  ['FREQ=WEEKLY;BYDAY=MO', ['2027-03-15 Dentist', '2027-04-05 After DST']],
  ['FREQ=WEEKLY;BYDAY=MO;COUNT=3', ['2027-03-15 Dentist']],
  ['FREQ=WEEKLY;BYDAY=MO;UNTIL=20270314', []],
])('a new series %s has the later conflicts %j', (rule, expectedLines) => {
  const options = { rule, maxDate: '2028-03-01' };
  const conflicts = findSeriesConflicts(records, toTimes('2027-03-01'), options);
  expect(conflicts.map(({ date, item }) => `${date} ${item.title}`)).toEqual(expectedLines);
});

test.each([
  ['nothing', {}, []],
  ['the time', toTimes('2027-03-01'), ['2027-03-15 Dentist', '2027-04-05 After DST']],
  ['the day', toTimes('2027-03-02'), ['2027-03-16 Other weekday']],
  ['the rule', { recurrence: 'FREQ=WEEKLY;BYDAY=MO,TU' }, ['2027-03-16 Other weekday']],
  ['the end to before the start', { end: toTimes('2027-02-01').end }, []],
])('changing %s of a stored series gives the later conflicts', (name, changes, expectedLines) => {
  // The rule's case starts at a time whose conflicts on Mondays are not new.
  const times = name === 'the rule' ? ['10:00', '11:00'] : ['08:30', '09:00'];
  const fields = {
    title: 'Lecture',
    ...toTimes('2027-03-01', ...times),
    recurrence: 'FREQ=WEEKLY;BYDAY=MO',
  };
  const edit = { type: 'createEvent', id: createTestId(), fields };
  const stored = applyChanges(records, applyEdit(records, edit, NOW));
  const event = [...stored.event.values()].find(({ seriesDate }) => seriesDate === '2027-03-01');

  const conflicts = findRevisionConflicts(stored, event, changes, NOW);
  expect(conflicts.map(({ date, item }) => `${date} ${item.title}`)).toEqual(expectedLines);
});
