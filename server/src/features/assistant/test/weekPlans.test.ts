import { formatTimeRange, toInterval, type WeekPlanPayload } from '@daylark/core';
import { describe, expect, it } from 'vitest';

import {
  buildGoal,
  buildRecords,
  buildTask,
  buildTime,
  TEST_TIME_ZONE,
} from '../../../../../core/test/builders.ts';
import type { Resolution } from '../resolvers/resolution.ts';
import { buildMayEvent, resolveText } from './sampleWeek.ts';

const goal = buildGoal({
  title: 'Run',
  weeklyTargetMin: 120,
  sessionMin: 60,
  windows: ['evening'],
});

function describeBlocks({ payload }: Resolution) {
  return (payload as WeekPlanPayload).blocks.map((block) => {
    const hours = formatTimeRange(toInterval(block), {
      timeZone: TEST_TIME_ZONE,
      clockFormat: '24h',
    });
    return `${block.start.slice(5, 10)} ${hours} ${block.title}`;
  });
}

describe('week plans', () => {
  it.each([
    'Plan my week',
    'Plan my weak.',
    'can you plan the rest of my week',
    'organise my week for me',
    'make me a plan for this week',
    'schedule my tasks',
  ])('spreads a goal over the days and stops at its target for "%s"', (text) => {
    const resolution = resolveText(text, { records: buildRecords({ goal: [goal] }) });
    expect(describeBlocks(resolution)).toEqual(['05-11 17:00–18:00 Run', '05-13 17:00–18:00 Run']);
  });

  it('plans all of each task, around events, and not before its start date', () => {
    const records = buildRecords({
      event: [buildMayEvent('Workshop', 11, '09:00-15:00')],
      task: [
        buildTask({ title: 'Report', estimateMin: 240, due: '2027-05-13' }),
        buildTask({ title: 'Form', estimateMin: 30 }),
        buildTask({ title: 'Pack', estimateMin: 60, startDate: '2027-05-14' }),
      ],
    });
    expect(describeBlocks(resolveText('plan my week', { records }))).toEqual([
      '05-11 15:15–16:30 Report',
      '05-12 09:00–10:30 Report',
      '05-12 10:45–12:00 Report',
      '05-12 13:15–13:45 Form',
      '05-14 09:00–10:00 Pack',
    ]);
  });

  it('keeps to the daily cap on tasks', () => {
    const task = ['A', 'B'].map((title) => buildTask({ title, estimateMin: 60 }));
    const records = buildRecords({ user: { dailyTaskCapMin: 60 }, task });
    expect(describeBlocks(resolveText('plan my week', { records }))).toEqual([
      '05-11 09:00–10:00 A',
      '05-12 09:00–10:00 B',
    ]);
  });

  it.each([
    ['plan next week', buildTime('09:00')],
    ['plan my week', buildTime('21:30', '2027-05-16')],
  ])('starts on Monday for "%s" at %i', (text, now) => {
    const resolution = resolveText(text, { records: buildRecords({ goal: [goal] }), now });
    expect(describeBlocks(resolution)).toEqual(['05-17 17:00–18:00 Run', '05-19 17:00–18:00 Run']);
  });

  it('plans one day on request', () => {
    const resolution = resolveText('plan tomorrow', { records: buildRecords({ goal: [goal] }) });
    expect(describeBlocks(resolution)).toEqual(['05-12 17:00–18:00 Run']);
  });

  it('says what is due and was left out', () => {
    const task = [
      buildTask({ title: 'Thesis', estimateMin: 600, isSingleSession: true, due: '2027-05-14' }),
      buildTask({ title: 'Essay', estimateMin: null, due: '2027-05-14' }),
    ];
    expect(resolveText('plan my week', { records: buildRecords({ task }) })).toMatchObject({
      message: 'There’s no free time that fits your tasks and goals on those days.',
      notices: ['Can’t be finished in time: Thesis.', 'Not planned without an estimate: Essay.'],
    });
  });

  it('refuses a period beyond next week', () => {
    expect(resolveText('plan next month').message).toBe(
      'I can plan from today to the end of next week.',
    );
  });
});
