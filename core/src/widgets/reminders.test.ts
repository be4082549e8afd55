import { expect, test } from 'vitest';

import {
  buildBlock,
  buildInstantRange,
  buildRecords,
  buildTask,
  buildTime,
} from '../../test/builders.ts';
import type { RecordSet } from '../records/recordSet.ts';
import { BLOCK_STATUSES } from '../schemas/entities/plan.ts';
import { listDates } from '../time/dates.ts';
import { toInstant } from '../time/intervals.ts';
import { DEFAULT_REMINDER_SETTINGS, listReminders, type ReminderOptions } from './reminders.ts';

const OPTIONS = { now: buildTime('08:00'), settings: DEFAULT_REMINDER_SETTINGS };

const RECORDS = buildRecords({
  block: [buildBlock(buildInstantRange('10:00-11:00'))],
  task: [buildTask({ due: '2027-05-11T16:00:00.000Z' }), buildTask({ due: '2027-05-11' })],
});

/** Times are UTC. */
function formatReminders(records: RecordSet, options: Partial<ReminderOptions> = {}) {
  return listReminders(records, { ...OPTIONS, ...options }).map(
    ({ kind, deliverAt }) => `${kind} ${toInstant(deliverAt).slice(5, 16)}`,
  );
}

test('reminds before blocks and due times, and of a due date when work starts', () => {
  expect(formatReminders(RECORDS)).toEqual([
    'due 05-11T08:00',
    'block 05-11T08:55',
    'due 05-11T15:30',
  ]);
});

test.each([
  [{ blockLeadMin: 0, dueLeadMin: null, remindsOnDueDate: false }, 'block 05-11T09:00'],
  [{ blockLeadMin: null, dueLeadMin: 120, remindsOnDueDate: false }, 'due 05-11T14:00'],
  [{ blockLeadMin: null, dueLeadMin: null, remindsOnDueDate: true }, 'due 05-11T08:00'],
])('follows the settings %o', (settings, expected) => {
  expect(formatReminders(RECORDS, { settings })).toEqual([expected]);
});

test('a reminder is not scheduled again once its time has come', () => {
  expect(formatReminders(RECORDS, { now: buildTime('09:55') })).toEqual(['due 05-11T15:30']);
});

test('only approved blocks and unfinished tasks have reminders', () => {
  const records = buildRecords({
    block: BLOCK_STATUSES.map((status) => buildBlock({ status })),
    task: [buildTask({ due: '2027-05-12', status: 'done' }), buildTask()],
  });
  expect(listReminders(records, OPTIONS)).toMatchObject([{ block: { status: 'approved' } }]);
});

test('tasks that are due together share a reminder', () => {
  const task = ['Essay', 'Quiz'].map((title) => buildTask({ title, due: '2027-05-12' })).reverse();
  expect(listReminders(buildRecords({ task }), OPTIONS)).toMatchObject([
    { tasks: [{ title: 'Essay' }, { title: 'Quiz' }] },
  ]);
});

test('a zone switch moves the reminder of a due date but not of a due time', () => {
  const task = [buildTask({ due: '2027-05-12' }), buildTask({ due: '2027-05-12T16:00:00.000Z' })];
  expect(formatReminders(buildRecords({ task }))).toEqual(['due 05-12T08:00', 'due 05-12T15:30']);
  expect(formatReminders(buildRecords({ task, user: { timeZone: 'Asia/Kolkata' } }))).toEqual([
    'due 05-12T03:30',
    'due 05-12T15:30',
  ]);
});

test('a due date keeps its wall-clock time across a DST change', () => {
  const task = ['2027-10-30', '2027-10-31'].map((due) => buildTask({ due }));
  expect(formatReminders(buildRecords({ task }))).toEqual(['due 10-30T08:00', 'due 10-31T09:00']);
});

test('keeps the soonest reminders that fit beside the reserved notifications', () => {
  const dates = listDates('2027-05-11', 50).reverse();
  const records = buildRecords({
    block: dates.map((date) => buildBlock(buildInstantRange('10:00-11:00', date))),
    task: dates.map((due) => buildTask({ due })),
  });
  expect(formatReminders(records)).toHaveLength(60);
  expect(formatReminders(records, { reservedCount: 8 }).slice(50)).toEqual([
    'due 06-05T08:00',
    'block 06-05T08:55',
  ]);
});
