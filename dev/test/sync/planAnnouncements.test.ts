import { expect, test } from 'vitest';

import {
  buildBlock,
  buildDailyPlan,
  buildRecords,
  buildTask,
} from '../../../core/test/builders.ts';
import { getPlanAnnouncements } from '../../../mobile/app/Features/Widgets/planAnnouncements';

const BEFORE_PLAN_TIME = '2027-05-11T05:00:00.000Z';
const AFTER_PLAN_TIME = '2027-05-11T06:30:00.000Z';
const DELIVERED_TODAY = [{ date: '2027-05-11', deliverAt: Date.parse('2027-05-11T06:00:00Z') }];
const NEXT_TUESDAY = '2027-05-18T06:00:00.000Z';

function buildPlanRecords(status) {
  const task = buildTask();
  const plan = buildDailyPlan({ status, announcedAt: '2027-05-11T06:00:00.000Z' });
  const block = buildBlock({ taskId: task.id, planId: plan.id, status: 'proposed' });
  return { task: [task], dailyPlan: [plan], block: [block] };
}

function listDeliveryTimes(now, { user = {}, previousAnnouncements = [], ...recordLists }) {
  const records = buildRecords({
    user: { planNotificationDays: ['tue'], ...user },
    task: [buildTask()],
    ...recordLists,
  });
  const { upcoming } = getPlanAnnouncements(records, {
    now: Date.parse(now),
    previousAnnouncements,
  });
  return upcoming.map(({ deliverAt }) => new Date(deliverAt).toISOString());
}

test('announces at planTime on the chosen weekdays, across a DST change', () => {
  const user = { planNotificationDays: ['sat', 'mon'], workDays: ['mon', 'sat'] };
  expect(listDeliveryTimes('2027-03-26T12:00:00Z', { user })).toEqual([
    '2027-03-27T07:00:00.000Z',
    '2027-03-29T06:00:00.000Z',
  ]);
});

test('announces on the evening before when planTime is after working hours', () => {
  const user = { planNotificationDays: ['wed'], planTime: '20:00' };
  expect(listDeliveryTimes(BEFORE_PLAN_TIME, { user })).toEqual(['2027-05-11T19:00:00.000Z']);
});

test('does not announce a plan that would be empty', () => {
  const recordLists = { task: [buildTask({ estimateMin: null })] };
  expect(listDeliveryTimes(BEFORE_PLAN_TIME, recordLists)).toEqual([]);
});

test('announces the plan that will pick up a task whose block is missed meanwhile', () => {
  const task = [buildTask({ id: 'a', status: 'scheduled' })];
  const block = [buildBlock({ taskId: 'a' })];
  const user = { planNotificationDays: ['wed'] };
  expect(listDeliveryTimes(AFTER_PLAN_TIME, { user, task, block })).toEqual([
    '2027-05-12T06:00:00.000Z',
  ]);
});

test('does not announce a day off on which nothing is due', () => {
  const user = { planNotificationDays: ['sat'] };
  expect(listDeliveryTimes(BEFORE_PLAN_TIME, { user })).toEqual([]);
});

test('does not announce a date that was approved in advance', () => {
  const recordLists = buildPlanRecords('approved');
  expect(listDeliveryTimes(BEFORE_PLAN_TIME, recordLists)).toEqual([NEXT_TUESDAY]);
});

test('announces at once a draft that the device did not predict', () => {
  const recordLists = buildPlanRecords('draft');
  expect(listDeliveryTimes(AFTER_PLAN_TIME, recordLists)).toEqual([AFTER_PLAN_TIME, NEXT_TUESDAY]);
});

test.each([
  ['the server’s draft arrives', buildPlanRecords('draft'), NEXT_TUESDAY],
  ['planTime moves later', { user: { planTime: '08:30' } }, '2027-05-18T07:30:00.000Z'],
])('does not announce a date again when %s', (_description, options, expectedTime) => {
  expect(
    listDeliveryTimes(AFTER_PLAN_TIME, { ...options, previousAnnouncements: DELIVERED_TODAY }),
  ).toEqual([expectedTime]);
});
