import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildGoal,
  buildInstantRange,
  buildRecords,
  buildTask,
  buildTime,
} from '../../test/builders.ts';
import {
  finalizeEndedBlocks,
  getGoalProgress,
  listOpenTasks,
  listUnmarkedSessions,
} from './index.ts';

describe('finalizeEndedBlocks', () => {
  function listStatusChanges(time, status, otherBlocks = []) {
    const records = buildRecords({
      task: [buildTask({ id: 'a', status })],
      block: [buildBlock({ taskId: 'a' }), ...otherBlocks],
    });
    return finalizeEndedBlocks(records, buildTime(time)).map(
      ({ entity, record }) => `${entity} ${record.status}`,
    );
  }

  it('leaves a block approved until it ends', () => {
    expect(listStatusChanges('10:59', 'scheduled')).toEqual([]);
  });

  it('completes the block of a finished task', () => {
    expect(listStatusChanges('11:00', 'done')).toEqual(['block completed']);
  });

  it('returns the task of a missed block to todo', () => {
    expect(listStatusChanges('11:00', 'scheduled')).toEqual(['block missed', 'task todo']);
  });

  it('returns a scheduled task to todo when its blocks do not cover its estimate', () => {
    const records = buildRecords({
      task: [buildTask({ id: 'a', status: 'scheduled', estimateMin: 600 })],
      block: [buildBlock({ taskId: 'a' })],
    });
    expect(finalizeEndedBlocks(records, buildTime('09:00'))).toMatchObject([
      { entity: 'task', record: { status: 'todo' } },
    ]);
  });

  it('keeps a task scheduled while it has a later block', () => {
    const laterBlock = buildBlock({ taskId: 'a', ...buildInstantRange('14:00-15:00') });
    expect(listStatusChanges('11:00', 'scheduled', [laterBlock])).toEqual(['block missed']);
  });
});

describe('listOpenTasks', () => {
  it.each([
    [1, 'todo', '2027-05-11'],
    [0, 'scheduled', '2027-05-11'],
    [0, 'done', '2027-05-11'],
    [1, 'todo', '2027-05-12'],
  ])('lists %i undated %s task on %s after a block missed on 11 May', (count, status, date) => {
    const records = buildRecords({
      task: [buildTask({ id: 'a', status }), buildTask()],
      block: [buildBlock({ taskId: 'a', status: 'missed' })],
    });
    expect(listOpenTasks(records, buildTime('12:00', date))).toHaveLength(count);
  });

  it('omits a missed task once a later session is completed', () => {
    const records = buildRecords({
      task: [buildTask({ id: 'a', estimateMin: 600 })],
      block: [
        buildBlock({ taskId: 'a', status: 'missed' }),
        buildBlock({ taskId: 'a', status: 'completed', ...buildInstantRange('14:00-15:00') }),
      ],
    });
    expect(listOpenTasks(records, buildTime('16:00'))).toEqual([]);
  });

  it('lists a task due on the calendar date while working hours run past midnight', () => {
    const task = buildTask({ due: '2027-05-12' });
    const records = buildRecords({ user: { workStart: '22:00', workEnd: '06:00' }, task: [task] });
    expect(listOpenTasks(records, buildTime('23:00'))).toEqual([]);
    expect(listOpenTasks(records, buildTime('02:00', '2027-05-12'))).toEqual([task]);
  });
});

describe('goal sessions', () => {
  const goal = buildGoal({ weeklyTargetMin: 240 });
  const buildSession = (id, status, date) =>
    buildBlock({ id, status, goalId: goal.id, ...buildInstantRange('10:00-11:00', date) });
  const records = buildRecords({
    goal: [goal],
    block: [
      buildSession('lastWeek', 'missed', '2027-05-09'),
      buildSession('done', 'completed', '2027-05-10'),
      buildSession('missed', 'missed', '2027-05-11'),
      buildSession('ended', 'approved', '2027-05-12'),
      buildSession('future', 'approved', '2027-05-16'),
      buildSession('nextWeek', 'approved', '2027-05-17'),
    ],
  });

  it("counts the week's completed and approved minutes, but not missed ones", () => {
    const progress = getGoalProgress(records, goal, '2027-05-10');
    expect(progress).toEqual({ doneMin: 60, scheduledMin: 120, remainingMin: 60 });
  });

  it("lists this week's sessions that ended unmarked, latest first", () => {
    const sessions = listUnmarkedSessions(records, buildTime('12:00', '2027-05-12'));
    expect(sessions.map(({ id }) => id)).toEqual(['ended', 'missed']);
  });
});
