import { applyChanges, toUpsert } from '@daylark/core';
import { expect, test } from 'vitest';

import {
  buildBlock,
  buildEvent,
  buildRecords,
  buildTask,
  buildTime,
} from '../../../core/test/builders.ts';
import { selectRecords } from '../../../mobile/app/Store/selectors';

/** The block lasts from 10:00 to 11:00. */
const records = buildRecords({
  task: [buildTask({ id: 'task', status: 'scheduled' })],
  block: [buildBlock({ id: 'block', taskId: 'task' })],
});

function selectRecordsAt(wallTime, replicaRecords = records) {
  return selectRecords({ replica: { records: replicaRecords } }, buildTime(wallTime));
}

test('returns the replica’s records until a block ends', () => {
  expect(selectRecordsAt('10:59')).toBe(records);
});

test('reads an ended block as missed and its task as todo', () => {
  const { block, task } = selectRecordsAt('11:00');
  expect([block.get('block').status, task.get('task').status]).toEqual(['missed', 'todo']);
});

test('keeps the identity of the finalized tables across clock ticks and edits to other tables', () => {
  const finalizedRecords = selectRecordsAt('11:00');
  expect(selectRecordsAt('11:01')).toBe(finalizedRecords);

  const editedRecords = applyChanges(records, [toUpsert('event', buildEvent())]);
  expect(selectRecordsAt('11:02', editedRecords).task).toBe(finalizedRecords.task);
});
