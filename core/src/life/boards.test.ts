import { describe, expect, test } from 'vitest';

import {
  buildArea,
  buildBlock,
  buildEvent,
  buildGoal,
  buildInstantRange,
  buildRecords,
  buildTask,
  buildTime,
  TEST_DATE,
  TEST_TIME_ZONE,
} from '../../test/builders.ts';
import { applyEdit, type Edit } from '../edits/index.ts';
import { applyChanges, type RecordSet } from '../records/index.ts';
import { groupTasksByColumn, indexTaskBlocks } from './boardColumns.ts';
import { getGoalSummary } from './goalSummaries.ts';
import { createColumnMoveEdits, createTaskStatusEdit } from './itemMoves.ts';
import { createReorderEdits, listAreas } from './ordering.ts';

const now = buildTime('09:00');

function applyEdits(records: RecordSet, edits: Edit[]) {
  return edits.reduce(
    (result, edit) => applyChanges(result, applyEdit(result, edit, now)),
    records,
  );
}

test('To do sorts by due date, Scheduled by start and Done by latest completion', () => {
  const afternoon = buildTask({ title: 'Afternoon', status: 'scheduled' });
  const morning = buildTask({ title: 'Morning', status: 'scheduled' });
  const block = [
    buildBlock({ taskId: afternoon.id, ...buildInstantRange('14:00-15:00') }),
    buildBlock({ taskId: morning.id, ...buildInstantRange('10:00-11:00') }),
  ];
  const tasks = [
    buildTask({ title: 'Undated' }),
    buildTask({ title: 'Friday', due: '2027-05-14' }),
    buildTask({ title: 'Overdue', due: '2027-05-10' }),
    afternoon,
    morning,
    buildTask({ title: 'Older', status: 'done', completedAt: '2027-05-01T10:00:00.000Z' }),
    buildTask({ title: 'Newer', status: 'done', completedAt: '2027-05-10T10:00:00.000Z' }),
  ];
  const taskBlocks = indexTaskBlocks(buildRecords({ block }));

  expect(groupTasksByColumn(tasks, { timeZone: TEST_TIME_ZONE, taskBlocks })).toMatchObject({
    todo: [{ title: 'Overdue' }, { title: 'Friday' }, { title: 'Undated' }],
    scheduled: [{ title: 'Morning' }, { title: 'Afternoon' }],
    done: [{ title: 'Newer' }, { title: 'Older' }],
  });
});

test('reordering moves an area past a sibling that has the same order', () => {
  const records = buildRecords({
    area: [buildArea({ name: 'Work', order: 1 }), buildArea({ name: 'School', order: 1 })],
  });
  const edits = createReorderEdits('updateArea', listAreas(records), { fromIndex: 2, toIndex: 1 });
  const names = listAreas(applyEdits(records, edits)).map(({ name }) => name);
  expect(names).toEqual(['Personal', 'School', 'Work']);
});

describe('moving to To do', () => {
  const move = { column: 'todo', now } as const;
  const event = buildEvent(buildInstantRange('10:00-11:00'));
  const blockFields = { id: event.id, eventId: event.id };

  test('a task that was finished early does not get its block back', () => {
    const task = buildTask({ status: 'scheduled' });
    const block = buildBlock({ ...blockFields, taskId: task.id });
    const records = applyEdits(buildRecords({ task: [task], block: [block], event: [event] }), [
      createTaskStatusEdit(task.id, 'done'),
    ]);
    const { edits } = createColumnMoveEdits(records, { ...task, status: 'done' }, move);
    const result = applyEdits(records, edits);

    expect(result.task.get(task.id)?.status).toBe('todo');
    expect(result.event.size).toBe(0);
  });

  test('a goal loses only this week’s upcoming sessions, and Undo restores them', () => {
    const goal = buildGoal();
    const block = [
      buildBlock({ goalId: goal.id, status: 'completed', ...buildInstantRange('07:00-08:00') }),
      buildBlock({ goalId: goal.id, ...blockFields }),
      buildBlock({ goalId: goal.id, ...buildInstantRange('10:00-11:00', '2027-05-17') }),
    ];
    const records = buildRecords({ goal: [goal], block, event: [event] });
    const summary = getGoalSummary(records, goal, TEST_DATE);
    const { edits, undoEdits } = createColumnMoveEdits(records, summary, move);
    const listStatuses = (result: RecordSet) => block.map(({ id }) => result.block.get(id)?.status);

    const moved = applyEdits(records, edits);
    expect(listStatuses(moved)).toEqual(['completed', 'dismissed', 'approved']);
    expect(listStatuses(applyEdits(moved, undoEdits))).toEqual([
      'completed',
      'approved',
      'approved',
    ]);
  });
});
