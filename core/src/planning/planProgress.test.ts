import { expect, it } from 'vitest';

import { buildBlock, buildRecords, buildTask } from '../../test/builders.ts';
import { getPlanProgress } from './index.ts';

it.each([
  ['scheduled', ['approved'], { itemCount: 1, doneCount: 0, missedCount: 0 }],
  ['todo', ['missed'], { itemCount: 1, doneCount: 0, missedCount: 1 }],
  ['scheduled', ['missed', 'approved'], { itemCount: 1, doneCount: 0, missedCount: 0 }],
  ['done', ['missed', 'completed'], { itemCount: 1, doneCount: 1, missedCount: 0 }],
  ['scheduled', ['completed', 'approved'], { itemCount: 1, doneCount: 0, missedCount: 0 }],
  ['done', ['dismissed'], { itemCount: 1, doneCount: 1, missedCount: 0 }],
  ['todo', ['dismissed'], { itemCount: 0, doneCount: 0, missedCount: 0 }],
])('counts a %s task with the blocks %j as %j', (taskStatus, blockStatuses, expected) => {
  const { task } = buildRecords({ task: [buildTask({ id: 'a', status: taskStatus })] });
  const blocks = blockStatuses.map((status) => buildBlock({ taskId: 'a', status }));
  expect(getPlanProgress(blocks, task)).toEqual(expected);
});
