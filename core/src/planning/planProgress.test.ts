import { expect, it } from 'vitest';

import { buildBlock, buildRecords, buildTask } from '../../test/builders.ts';
import { getPlanProgress } from './index.ts';

it.each([
  ['scheduled', ['approved'], { blockCount: 1, doneCount: 0, missedCount: 0 }],
  ['todo', ['missed'], { blockCount: 1, doneCount: 0, missedCount: 1 }],
  ['scheduled', ['missed', 'approved'], { blockCount: 1, doneCount: 0, missedCount: 0 }],
  ['done', ['missed', 'completed'], { blockCount: 1, doneCount: 1, missedCount: 0 }],
  ['scheduled', ['completed', 'approved'], { blockCount: 2, doneCount: 1, missedCount: 0 }],
  ['todo', ['missed', 'approved'], { blockCount: 2, doneCount: 0, missedCount: 1 }],
  ['done', ['dismissed'], { blockCount: 1, doneCount: 1, missedCount: 0 }],
  ['todo', ['dismissed'], { blockCount: 0, doneCount: 0, missedCount: 0 }],
])('counts a %s task with the blocks %j as %j', (taskStatus, blockStatuses, expected) => {
  const { task } = buildRecords({ task: [buildTask({ id: 'a', status: taskStatus })] });
  const blocks = blockStatuses.map((status) => buildBlock({ taskId: 'a', status }));
  expect(getPlanProgress(blocks, task)).toEqual(expected);
});
