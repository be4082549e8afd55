import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildDailyPlan,
  buildEvent,
  buildGoal,
  buildInstantRange,
  buildRecords,
  buildTask,
  buildTime,
  TEST_DATE,
} from '../../test/builders.ts';
import { formatDatedHours, formatHours } from '../../test/formatIntervals.ts';
import { toInstantRange } from '../time/index.ts';
import { createNamedItemPredicate, draftPlanForDate, isPlanStale } from './index.ts';

const options = { now: buildTime('07:00'), date: TEST_DATE };
const plan = buildDailyPlan();

const PREPARATION_FIELDS = { title: 'Midterm revision', hasHardDeadline: true };

const buildProposedBlock = (fields) =>
  buildBlock({ status: 'proposed', planId: plan.id, ...fields });

function draftLines(lists) {
  const { blocks } = draftPlanForDate(buildRecords(lists), options);
  return blocks.map((block) => `${formatHours(block)} ${block.taskId ?? block.goalId}`);
}

describe('draftPlanForDate', () => {
  const twoGaps = {
    user: { workEnd: '13:30', dailyTaskCapMin: 150 },
    event: [buildEvent(buildInstantRange('11:10-12:50'))],
  };

  it('plans tasks by due date, undated ones oldest first, then goals furthest behind first', () => {
    const task = [
      buildTask({ id: 'new', createdAt: '2027-05-01T00:00:00.000Z' }),
      buildTask({ id: 'old' }),
      buildTask({ id: 'due', due: '2027-06-01' }),
    ];
    const goal = [buildGoal({ id: 'run' }), buildGoal({ id: 'study', weeklyTargetMin: 300 })];
    expect(draftLines({ task, goal })).toEqual([
      '09:00-10:00 due',
      '10:15-11:15 old',
      '11:30-12:30 new',
      '13:15-14:15 study',
      '14:30-15:30 run',
    ]);
  });

  it('moves a short task to a short gap so that a long task fits', () => {
    const task = [
      buildTask({ id: 'a', estimateMin: 30 }),
      buildTask({ id: 'b', estimateMin: 120 }),
    ];
    expect(draftLines({ ...twoGaps, task })).toEqual(['09:00-11:00 b', '13:00-13:30 a']);
  });

  it('joins the required part of a task and its work ahead into one session', () => {
    const task = [buildTask({ id: 'a', estimateMin: 180, due: '2027-05-12' })];
    const event = [
      buildEvent(buildInstantRange('11:10-17:00', '2027-05-12')),
      buildEvent(buildInstantRange('11:25-17:00')),
    ];
    expect(draftLines({ task, event })).toEqual(['09:00-10:30 a']);
  });

  it('omits a task that fits only by making an earlier one late', () => {
    const task = [
      buildTask({ id: 'a', estimateMin: 30, due: '2027-05-11T11:00:00.000Z' }),
      buildTask({ id: 'b', estimateMin: 120 }),
    ];
    expect(draftLines({ ...twoGaps, task })).toEqual(['09:00-09:30 a']);
  });

  it('omits tasks that are done, scheduled, not started or dismissed', () => {
    const task = [
      buildTask({ status: 'done' }),
      buildTask({ id: 'booked', status: 'scheduled' }),
      buildTask({ startDate: '2027-05-12' }),
      buildTask({ id: 'dismissed' }),
      buildTask({ id: 'open', startDate: TEST_DATE }),
    ];
    const block = [
      buildBlock({ taskId: 'dismissed', status: 'dismissed', planId: plan.id }),
      buildBlock({ taskId: 'booked', ...buildInstantRange('10:00-11:00', '2027-05-12') }),
    ];
    expect(draftLines({ task, block, dailyPlan: [plan] })).toEqual(['09:00-10:00 open']);
  });

  it('plans a goal in its window unless it is paused, expired, on target or booked that day', () => {
    const goal = [
      buildGoal({ status: 'paused' }),
      buildGoal({ deadline: '2027-05-10' }),
      buildGoal({ id: 'met', weeklyTargetMin: 60 }),
      buildGoal({ id: 'booked' }),
      buildGoal({ id: 'evening', windows: ['evening'] }),
    ];
    const block = [
      buildBlock({ goalId: 'booked' }),
      buildBlock({ goalId: 'met', ...buildInstantRange('10:00-11:00', '2027-05-16') }),
    ];
    expect(draftLines({ goal, block })).toEqual(['17:00-18:00 evening']);
  });

  it('counts tasks that are already booked toward the daily cap', () => {
    const task = [buildTask({ id: 'a' }), buildTask({ id: 'b', estimateMin: 30 })];
    const block = [buildBlock({ taskId: 'booked' })];
    expect(draftLines({ user: { dailyTaskCapMin: 90 }, task, block })).toEqual(['09:00-09:30 b']);
  });

  it.each([
    ['2027-05-10', 'Tue 11 May 02:00-03:00'],
    ['2027-05-11', 'Tue 11 May 22:00-23:00'],
    ['2027-05-12', 'Wed 12 May 22:00-23:00'],
  ])('plans only the overnight hours that start on %s', (date, expected) => {
    const records = buildRecords({
      user: { workStart: '22:00', workEnd: '06:00' },
      task: [buildTask()],
    });
    const { blocks } = draftPlanForDate(records, { now: buildTime('02:00'), date });
    expect(blocks.map(formatDatedHours)).toEqual([expected]);
  });
});

describe('the preparation for an imported event', () => {
  it.each([
    ['2027-05-11T09:00:00.000Z', TEST_DATE, ['09:00-10:00'], []],
    ['2027-05-11T08:45:00.000Z', TEST_DATE, [], ['noFreeTime']],
    ['2027-05-11T05:00:00.000Z', TEST_DATE, [], ['expired']],
    ['2027-05-11T14:00:00.000Z', '2027-05-12', [], ['expired']],
  ])('due %s, on %s, has the blocks %j and the causes %j', (due, date, hours, causes) => {
    const records = buildRecords({ task: [buildTask({ ...PREPARATION_FIELDS, due })] });
    const { blocks, unplannedItems } = draftPlanForDate(records, { ...options, date });
    expect(blocks.map(formatHours)).toEqual(hours);
    expect(unplannedItems.map(({ cause }) => cause)).toEqual(causes);
  });
});

describe('unplanned items', () => {
  function listNamedItems(records, draftOptions) {
    const { unplannedItems, riskIds } = draftPlanForDate(records, draftOptions);
    return unplannedItems.filter(createNamedItemPredicate(records, { date: TEST_DATE, riskIds }));
  }

  it('gives the cause for each omitted item that is due or behind', () => {
    const records = buildRecords({
      user: { dailyTaskCapMin: 180, workEnd: '12:00' },
      dailyPlan: [plan],
      block: [buildProposedBlock({ taskId: 'a' })],
      goal: [buildGoal({ id: 'run', sessionMin: 240 })],
      task: [
        buildTask({ id: 'a', due: TEST_DATE }),
        buildTask({ id: 'b', due: TEST_DATE }),
        buildTask({ id: 'c', due: TEST_DATE, estimateMin: null }),
        buildTask({ id: 'd', due: TEST_DATE, estimateMin: 90, isSingleSession: true }),
        buildTask({ id: 'e', due: '2027-05-19', estimateMin: null }),
      ],
    });
    expect(listNamedItems(records, options)).toEqual([
      { taskId: 'c', cause: 'noEstimate' },
      { taskId: 'd', cause: 'taskCap' },
      { goalId: 'run', cause: 'noFreeTime' },
    ]);
  });

  describe('with undated tasks and no free time left', () => {
    const lateOptions = { now: buildTime('16:30'), date: TEST_DATE };
    const buildPlanBlock = (fields) => buildBlock({ planId: plan.id, ...fields });
    const records = buildRecords({
      dailyPlan: [plan],
      task: ['backlog', 'missed', 'dismissed'].map((id) => buildTask({ id })),
      goal: [buildGoal({ id: 'met', weeklyTargetMin: 60 })],
      block: [
        buildPlanBlock({ taskId: 'missed', status: 'missed' }),
        buildPlanBlock({ taskId: 'dismissed', status: 'dismissed' }),
        buildPlanBlock({ taskId: 'dismissed', status: 'dismissed' }),
        buildPlanBlock({ goalId: 'met', status: 'dismissed' }),
        buildBlock({ goalId: 'met', ...buildInstantRange('10:00-11:00', '2027-05-12') }),
      ],
    });

    it('lists each missed or dismissed item that still needs time once', () => {
      expect(listNamedItems(records, lateOptions)).toEqual([
        { taskId: 'missed', cause: 'noFreeTime' },
        { taskId: 'dismissed', cause: 'dismissed' },
      ]);
    });

    it('accounts for the other tasks too', () => {
      const { unplannedItems } = draftPlanForDate(records, lateOptions);
      expect(unplannedItems.map(({ taskId }) => taskId).sort()).toEqual([
        'backlog',
        'dismissed',
        'missed',
      ]);
    });
  });
});

describe('isPlanStale', () => {
  const block = buildProposedBlock({ taskId: 'a' });

  it.each([
    [false, 'began 10 minutes ago', '10:10', {}],
    [true, 'began 11 minutes ago', '10:11', {}],
    [false, 'adjoins an event', '08:00', { event: [buildEvent(buildInstantRange('11:00-12:00'))] }],
    [true, 'overlaps an event', '08:00', { event: [buildEvent(buildInstantRange('10:59-12:00'))] }],
    [true, 'overlaps a proposed block', '08:00', { block: [block, buildProposedBlock({})] }],
    [true, 'has a finished task', '08:00', { task: [buildTask({ id: 'a', status: 'done' })] }],
  ])('is %s when a block %s', (expected, _condition, time, lists) => {
    const records = buildRecords({ task: [buildTask({ id: 'a' })], block: [block], ...lists });
    expect(isPlanStale(records, { planId: plan.id, now: buildTime(time) })).toBe(expected);
  });

  it.each([
    [false, 'nothing', {}],
    [false, 'the working hours, which still hold the task', { user: { workEnd: '11:00' } }],
    [true, 'the working hours', { user: { workStart: '10:30' } }],
    [true, 'the time zone', { user: { timeZone: 'America/New_York' } }],
    [true, 'an estimate', { task: [buildTask({ id: 'a', estimateMin: 30 })] }],
    [true, 'a start date', { task: [buildTask({ id: 'a', startDate: '2027-05-12' })] }],
    [
      true,
      'a deadline',
      { goal: [buildGoal({ id: 'run', windows: ['evening'], deadline: '2027-05-10' })] },
    ],
    [
      true,
      'the time of an exam',
      { task: [buildTask({ id: 'a', ...PREPARATION_FIELDS, due: '2027-05-11T09:30:00.000Z' })] },
    ],
    [true, 'a goal window', { goal: [buildGoal({ id: 'run', windows: ['morning'] })] }],
    [
      true,
      'a session length',
      { goal: [buildGoal({ id: 'run', windows: ['evening'], sessionMin: 45 })] },
    ],
  ])('is %s after a change to %s', (expected, _change, lists) => {
    const records = buildRecords({
      dailyPlan: [plan],
      task: [buildTask({ id: 'a' })],
      goal: [buildGoal({ id: 'run', windows: ['evening'] })],
      block: [block, buildProposedBlock({ goalId: 'run', ...buildInstantRange('18:00-19:00') })],
      ...lists,
    });
    expect(isPlanStale(records, { planId: plan.id, now: options.now })).toBe(expected);
  });

  it.each([
    ['09:10', '17:00'],
    ['23:30', '06:00'],
    ['00:00', '00:00'],
  ])('is false for a new draft in working hours %s-%s', (workStart, workEnd) => {
    const lists = {
      user: { workStart, workEnd },
      dailyPlan: [plan],
      task: [buildTask({ estimateMin: 50, goalId: 'run' })],
      goal: [buildGoal({ id: 'run', sessionMin: 240, windows: ['afternoon', 'evening'] })],
    };
    const blocks = draftPlanForDate(buildRecords(lists), options).blocks.map((draftBlock) =>
      buildProposedBlock({ ...draftBlock, ...toInstantRange(draftBlock) }),
    );
    const records = buildRecords({ ...lists, block: blocks });
    expect(blocks).toHaveLength(2);
    expect(isPlanStale(records, { planId: plan.id, now: options.now })).toBe(false);
  });
});
