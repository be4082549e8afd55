import { expect, test } from 'vitest';

import { buildRecords, buildTask, buildTime, createTestId, USER_ID } from '../../test/builders.ts';
import { applyEdit } from '../edits/index.ts';
import { getWorkload, listTaskRisks } from '../planning/index.ts';
import { applyChanges } from '../records/index.ts';

function createAccount(fields) {
  let records = buildRecords();
  const id = createTestId();
  const submitEdit = (type, editId, editFields, date = '2027-05-11') => {
    const edit = { type, id: editId, fields: editFields };
    records = applyChanges(records, applyEdit(records, edit, buildTime('12:00', date)));
  };
  submitEdit('createTask', id, { title: 'Problem set', estimateMin: 120, ...fields });
  const listOpenTasks = () => [...records.task.values()].filter(({ status }) => status !== 'done');
  const finishTask = (date) =>
    submitEdit('updateTask', listOpenTasks()[0].id, { status: 'done' }, date);
  return { id, submitEdit, listOpenTasks, finishTask };
}

const WEEKLY = { due: '2027-05-14', recurrence: 'FREQ=WEEKLY;BYDAY=FR' };

test.each([
  ['early', '2027-05-11', '2027-05-21'],
  ['on its due date', '2027-05-14', '2027-05-21'],
  ['a week late', '2027-05-21', '2027-05-28'],
])('finishing %s creates the next one due after its due date and today', (_, date, due) => {
  const { finishTask, listOpenTasks } = createAccount(WEEKLY);
  finishTask(date);
  expect(listOpenTasks()).toMatchObject([
    { title: 'Problem set', estimateMin: 120, due, startDate: '2027-05-15', status: 'todo' },
  ]);
});

test.each([
  ['FREQ=DAILY;INTERVAL=3', '2027-05-14'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR', '2027-05-17'],
])('%s keeps its phase when finished months late', (recurrence, due) => {
  const { finishTask, listOpenTasks } = createAccount({ due: '2027-01-02', recurrence });
  finishTask('2027-05-11');
  expect(listOpenTasks()).toMatchObject([{ due }]);
});

test('a second phone’s finish creates nothing more, and Undo removes the next one', () => {
  const { id, submitEdit, finishTask, listOpenTasks } = createAccount(WEEKLY);
  finishTask('2027-05-11');
  submitEdit('updateTask', id, { status: 'done' }, '2027-05-22');
  expect(listOpenTasks()).toMatchObject([{ due: '2027-05-21' }]);
  submitEdit('updateTask', id, { status: 'todo' });
  expect(listOpenTasks()).toMatchObject([{ id, ...WEEKLY }]);
});

test('reopening keeps a next occurrence that has notes, and only that one repeats', () => {
  const { id, submitEdit, finishTask, listOpenTasks } = createAccount(WEEKLY);
  finishTask('2027-05-11');
  submitEdit('updateTask', listOpenTasks()[0].id, { notes: 'Chapter 4' });
  submitEdit('updateTask', id, { status: 'todo' });
  expect(listOpenTasks()).toMatchObject([
    { id, recurrence: null },
    { notes: 'Chapter 4', recurrence: WEEKLY.recurrence },
  ]);
});

test('a due time keeps its wall-clock time across DST and a change of the account’s zone', () => {
  const account = createAccount({ due: '2027-10-29T17:00:00+01:00', recurrence: 'FREQ=WEEKLY' });
  account.submitEdit('updateUser', USER_ID, { timeZone: 'Asia/Tokyo' });
  account.finishTask('2027-10-28');
  expect(account.listOpenTasks()).toMatchObject([{ due: '2027-11-05T17:00:00.000Z' }]);
});

test('a repeat without a due date starts on its first date, and ends after COUNT', () => {
  const { finishTask, listOpenTasks } = createAccount({
    recurrence: 'FREQ=WEEKLY;BYDAY=FR;COUNT=2',
  });
  expect(listOpenTasks()).toMatchObject([{ due: '2027-05-14' }]);
  finishTask('2027-05-11');
  expect(listOpenTasks()).toMatchObject([{ due: '2027-05-21' }]);
  finishTask('2027-05-11');
  expect(listOpenTasks()).toEqual([]);
});

test('the forecast reserves time for coming occurrences, which are no tasks or risks', () => {
  const now = buildTime('08:00');
  const essay = buildTask({ due: '2027-05-14', startDate: '2027-05-13', estimateMin: 660 });
  const buildAccount = (recurrence) =>
    buildRecords({ task: [essay, buildTask({ due: '2027-05-11', estimateMin: 240, recurrence })] });
  expect(listTaskRisks(buildAccount(null), { now })).toEqual([]);
  const records = buildAccount('FREQ=DAILY;UNTIL=20270514');
  expect(listTaskRisks(records, { now })).toMatchObject([{ taskId: essay.id }]);
  expect(getWorkload(records, { now }).tasks).toHaveLength(2);
});
