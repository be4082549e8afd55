import { expect, it } from 'vitest';

import {
  buildBlock,
  buildGoal,
  buildInstantRange,
  buildRecords,
  buildTask,
  buildTime,
} from '../../test/builders.ts';
import { formatDatedHours } from '../../test/formatIntervals.ts';
import { listMisplacedBlocks, proposeBlockMoves } from './index.ts';

const now = buildTime('07:00');

function listMoves(recordLists) {
  const records = buildRecords(recordLists);
  const blocks = listMisplacedBlocks(records, { now, isChecked: () => true });
  return proposeBlockMoves(records, { blocks, now }).map(
    ({ slot }) => slot && formatDatedHours(slot),
  );
}

function listGoalMoves(goalFields, user = {}) {
  const goal = buildGoal({ windows: ['evening'], ...goalFields });
  const block = ['2027-05-12', '2027-05-14'].map((date) =>
    buildBlock({ goalId: goal.id, ...buildInstantRange('18:00-19:00', date) }),
  );
  return listMoves({ user, goal: [goal], block });
}

it('leaves sessions that fit their goal', () => {
  expect(listGoalMoves({})).toEqual([]);
});

it('moves each session into the new window on its own day', () => {
  expect(listGoalMoves({ windows: ['morning'] })).toEqual([
    'Wed 12 May 08:00-09:00',
    'Fri 14 May 08:00-09:00',
  ]);
});

it('moves a session to before an earlier deadline, and finds no slot once that has passed', () => {
  expect(listGoalMoves({ deadline: '2027-05-13' })).toEqual(['Thu 13 May 17:00-18:00']);
  expect(listGoalMoves({ deadline: '2027-05-10' })).toEqual([null, null]);
});

it('moves sessions that a new zone puts at 02:00 to its evening, 09:00 in London', () => {
  expect(listGoalMoves({}, { timeZone: 'Asia/Tokyo' })).toEqual([
    'Thu 13 May 09:00-10:00',
    'Sat 15 May 09:00-10:00',
  ]);
});

it('gives blocks distinct slots and keeps a task before its due time', () => {
  const task = [buildTask(), buildTask({ due: '2027-05-12T07:00:00.000Z' }), buildTask()];
  const block = ['04:00-05:00', '05:00-06:00', '06:00-07:00'].map((hours, index) =>
    buildBlock({ taskId: task[index].id, ...buildInstantRange(hours, '2027-05-12') }),
  );
  expect(listMoves({ task, block })).toEqual([
    'Wed 12 May 09:00-10:00',
    'Tue 11 May 09:00-10:00',
    'Wed 12 May 10:15-11:15',
  ]);
});

it('moves a task off a new day off, to the nearest work day', () => {
  const task = [buildTask()];
  const block = [
    buildBlock({ taskId: task[0].id, ...buildInstantRange('10:00-11:00', '2027-05-14') }),
  ];
  const user = { workDays: ['mon', 'tue', 'wed', 'thu'] };
  expect(listMoves({ user, task, block })).toEqual(['Thu 13 May 09:00-10:00']);
});
