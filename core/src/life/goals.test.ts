import { expect, test } from 'vitest';

import {
  buildBlock,
  buildGoal,
  buildInstantRange,
  buildRecords,
  TEST_DATE,
} from '../../test/builders.ts';
import { applyEdit } from '../edits/index.ts';
import { applyChanges } from '../records/index.ts';
import type { BlockStatus, Goal } from '../schemas/index.ts';
import { getItemColumn } from './boardColumns.ts';
import { listCurrentSessions, listGoalWeeks } from './goalHistory.ts';
import { listGoalSummaries, sumWeeklyProgress } from './goalSummaries.ts';

const run = buildGoal({ title: 'Run', weeklyTargetMin: 180 });
const read = buildGoal({ title: 'Read', weeklyTargetMin: 30 });

function buildSession({ id }: Goal, status: BlockStatus, date: string, hours = '10:00-11:00') {
  return buildBlock({ goalId: id, status, ...buildInstantRange(hours, date) });
}

const records = buildRecords({
  goal: [
    buildGoal({ title: 'Finished', status: 'done' }),
    buildGoal({ title: 'Paused', status: 'paused' }),
    buildGoal({ title: 'Expired', deadline: '2027-05-10' }),
    read,
    run,
    buildGoal({ title: 'Due today', deadline: '2027-05-11', weeklyTargetMin: 120 }),
  ],
  block: [
    buildSession(run, 'approved', '2027-05-17'),
    buildSession(run, 'completed', '2027-05-09', '10:00-10:45'),
    buildSession(run, 'completed', '2027-05-10'),
    buildSession(run, 'missed', '2027-05-10', '15:00-16:00'),
    buildSession(run, 'proposed', '2027-05-11'),
    buildSession(run, 'dismissed', '2027-05-12'),
    buildSession(run, 'approved', '2027-05-13', '10:00-10:30'),
    buildSession(read, 'approved', '2027-05-14'),
  ],
});

test('goals are sorted by state and shortfall, and each state has a column', () => {
  const rows = listGoalSummaries(records, TEST_DATE).map((summary) => [
    summary.goal.title,
    summary.state,
    getItemColumn(summary),
  ]);
  expect(rows).toEqual([
    ['Due today', 'needsTime', 'todo'],
    ['Run', 'needsTime', 'todo'],
    ['Read', 'covered', 'scheduled'],
    ['Expired', 'pastDeadline', 'todo'],
    ['Paused', 'paused', 'todo'],
    ['Finished', 'done', 'done'],
  ]);
});

test('goals with the same state and shortfall are sorted by title', () => {
  const goals = ['Swim', 'draw', 'Cook'].map((title) => buildGoal({ title }));
  const goal = new Map(goals.map((record) => [record.id, record]));
  const summaries = listGoalSummaries({ ...records, goal }, TEST_DATE);
  expect(summaries.map((summary) => summary.goal.title)).toEqual(['Cook', 'draw', 'Swim']);
});

test('weekly progress omits inactive goals, and a surplus does not hide a shortfall', () => {
  expect(sumWeeklyProgress(listGoalSummaries(records, TEST_DATE))).toEqual({
    targetMin: 330,
    doneMin: 60,
    scheduledMin: 60,
    remainingMin: 210,
  });
});

test('hours done beyond one goal’s target do not complete another goal', () => {
  const goal = [buildGoal({ weeklyTargetMin: 60 }), buildGoal({ weeklyTargetMin: 60 })];
  const block = [buildSession(goal[0], 'completed', '2027-05-10', '10:00-12:00')];
  const summaries = listGoalSummaries(buildRecords({ goal, block }), TEST_DATE);
  expect(sumWeeklyProgress(summaries)).toMatchObject({ doneMin: 60, targetMin: 120 });
});

test('recent weeks run from Monday to Sunday and end with the current one', () => {
  expect(listGoalWeeks(records, run, { today: TEST_DATE, weekCount: 3 })).toEqual([
    { weekStart: '2027-04-26', doneMin: 0, scheduledMin: 0, remainingMin: 180 },
    { weekStart: '2027-05-03', doneMin: 45, scheduledMin: 0, remainingMin: 135 },
    { weekStart: '2027-05-10', doneMin: 60, scheduledMin: 30, remainingMin: 90 },
  ]);
});

test('current sessions include missed and later ones, but no proposed or dismissed ones', () => {
  const sessions = listCurrentSessions(records, run, TEST_DATE);
  expect(sessions.map(({ start, status }) => `${start.slice(0, 10)} ${status}`)).toEqual([
    '2027-05-10 completed',
    '2027-05-10 missed',
    '2027-05-13 approved',
    '2027-05-17 approved',
  ]);
});

test('a past week keeps the target that it ended with', () => {
  const goal = buildGoal({ weeklyTargetMin: 120 });
  const records = [
    ['2027-05-04T09:00:00Z', 600],
    ['2027-05-09T09:00:00Z', 180],
    ['2027-05-17T09:00:00Z', 60],
  ].reduce(
    (current, [time, weeklyTargetMin]) => {
      const edit = { type: 'updateGoal', id: goal.id, fields: { weeklyTargetMin } };
      return applyChanges(current, applyEdit(current, edit, Date.parse(time)));
    },
    buildRecords({ goal: [goal] }),
  );

  const options = { today: '2027-05-18', weekCount: 4 };
  const weeks = listGoalWeeks(records, records.goal.get(goal.id), options);
  expect(weeks.map(({ remainingMin }) => remainingMin)).toEqual([120, 180, 180, 60]);
});
