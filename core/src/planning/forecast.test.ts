import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildEvent,
  buildGoal,
  buildInstantRange,
  buildRecords,
  buildSlotOffer,
  buildTask,
  buildTime,
} from '../../test/builders.ts';
import { formatDatedHours, formatHours } from '../../test/formatIntervals.ts';
import { draftWeekPlan } from '../assistant/weekPlan.ts';
import { listDates } from '../time/index.ts';
import {
  draftPlanForDate,
  listRemedies,
  listTaskRisks,
  proposeTaskSessions,
  proposeTaskSlots,
} from './index.ts';

const WEEK = listDates('2027-05-10', 7);
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = WEEK;
const now = buildTime('07:00', MONDAY);

const seminars = WEEK.map((date) => buildEvent(buildInstantRange('12:00-13:00', date)));
const buildEssay = (fields = {}) =>
  buildTask({ id: 'essay', estimateMin: 360, due: WEDNESDAY, ...fields });

function draftLines(lists, options = {}) {
  const { blocks } = draftPlanForDate(buildRecords(lists), { now, date: MONDAY, ...options });
  return blocks.map((block) => `${formatHours(block)} ${block.taskId ?? block.goalId}`);
}

describe('the daily draft', () => {
  const chores = Array.from({ length: 12 }, () => buildTask({ estimateMin: 45 })).map(
    (task, index) => ({ ...task, id: `chore${String(index).padStart(2, '0')}` }),
  );

  it('gives a long task its share before undated tasks, and stops at two thirds of the day', () => {
    expect(draftLines({ task: [...chores, buildEssay()], event: seminars })).toEqual([
      '09:00-10:30 essay',
      '10:45-11:30 chore00',
      '13:45-15:15 essay',
      '15:30-16:15 chore01',
    ]);
  });

  it('keeps lunch and a goal on a long day with nothing due', () => {
    const task = [
      buildEssay({ estimateMin: 390 }),
      buildTask({ id: 'slides', estimateMin: 180, due: THURSDAY }),
    ];
    const goal = [buildGoal({ id: 'gym', windows: ['evening'] })];
    expect(draftLines({ user: { workEnd: '22:00' }, task, goal })).toEqual([
      '09:00-10:30 essay',
      '10:45-12:15 essay',
      '13:15-14:15 slides',
      '17:00-18:00 gym',
    ]);
  });

  it('does today what a full tomorrow leaves no time for, beyond the load', () => {
    const event = [buildEvent(buildInstantRange('09:00-17:00', TUESDAY))];
    expect(draftLines({ task: [buildEssay({ due: TUESDAY })], event })).toEqual([
      '09:00-11:00 essay',
      '11:15-11:45 essay',
      '13:15-15:15 essay',
      '15:30-17:00 essay',
    ]);
  });

  it('takes lunch and runs a long session only when the deadline needs it', () => {
    expect(draftLines({ task: [buildEssay({ due: MONDAY, estimateMin: 480 })] })).toEqual([
      '09:00-17:00 essay',
    ]);
  });

  it('keeps a deadline that can be met ahead of overdue work', () => {
    const task = [
      buildTask({ id: 'old', due: '2027-05-07', estimateMin: 60 }),
      buildTask({ id: 'call', due: '2027-05-10T09:00:00.000Z' }),
    ];
    expect(draftLines({ task })).toEqual(['09:00-10:00 call', '10:15-11:15 old']);
  });

  it('lets short tasks follow one another', () => {
    const task = ['a', 'b'].map((id) => buildTask({ id, estimateMin: 15 }));
    expect(draftLines({ task })).toEqual(['09:00-09:15 a', '09:15-09:30 b']);
  });

  it('plans only what completed sessions leave', () => {
    const block = [
      buildBlock({
        taskId: 'essay',
        status: 'completed',
        ...buildInstantRange('09:00-14:00', '2027-05-07'),
      }),
    ];
    expect(draftLines({ task: [buildEssay()], block })).toEqual(['09:00-10:00 essay']);
  });

  it('never exceeds the cap, and reports the deadline that it costs', () => {
    const lists = { user: { dailyTaskCapMin: 90 }, task: [buildEssay()] };
    expect(draftLines(lists)).toEqual(['09:00-10:30 essay']);
    expect(listTaskRisks(buildRecords(lists), { now })).toMatchObject([
      { remainingMin: 360, availableMin: 270 },
    ]);
  });

  it('keeps a pinned block and adds no other session of its task', () => {
    const pinnedBlocks = [
      { taskId: 'essay', start: buildTime('15:00', MONDAY), end: buildTime('16:00', MONDAY) },
    ];
    expect(draftLines({ task: [buildEssay()] }, { pinnedBlocks })).toEqual(['15:00-16:00 essay']);
  });

  it('reports no free time for an undated task that no gap of the day can hold', () => {
    const task = [chores[0], buildEssay({ due: null, estimateMin: 420, isSingleSession: true })];
    const records = buildRecords({ task, event: seminars });
    expect(draftPlanForDate(records, { now, date: MONDAY }).unplannedItems).toEqual([
      { taskId: 'essay', cause: 'noFreeTime' },
    ]);
  });

  it('offers a lighter and a fuller day', () => {
    const counts = ['lighter', undefined, 'fuller'].map(
      (load) => draftLines({ task: chores, user: { workEnd: '21:00' } }, { load }).length,
    );
    expect(counts).toEqual([4, 8, 11]);
  });
});

it('spreads three sessions of a goal over Monday, Wednesday and Friday', () => {
  const records = buildRecords({ goal: [buildGoal({ weeklyTargetMin: 180 })] });
  expect(draftWeekPlan(records, { now, dates: WEEK }).blocks.map(formatDatedHours)).toEqual([
    'Mon 10 May 09:00-10:00',
    'Wed 12 May 09:00-10:00',
    'Fri 14 May 09:00-10:00',
  ]);
});

describe('risks', () => {
  it('flags the later of two tasks that do not both fit, with the time that is left for it', () => {
    const task = [
      buildEssay({ due: MONDAY }),
      buildTask({ id: 'report', estimateMin: 600, due: TUESDAY }),
    ];
    expect(listTaskRisks(buildRecords({ task }), { now })).toEqual([
      { taskId: 'report', remainingMin: 600, availableMin: 570, isBookedLate: false },
    ]);
  });

  it('flags a task whose session is booked after its due date', () => {
    const block = [buildBlock({ taskId: 'essay', ...buildInstantRange('09:00-15:00', FRIDAY) })];
    const records = buildRecords({ task: [buildEssay({ status: 'scheduled' })], block });
    expect(listRemedies(records, { taskId: 'essay', now })).toEqual([
      { type: 'unschedule' },
      { type: 'changeDue', due: FRIDAY },
    ]);
  });

  it('offers a day off, a later date or a lower estimate for work that misses Monday', () => {
    const records = buildRecords({
      task: [buildEssay({ estimateMin: 600, due: '2027-05-17T08:00:00.000Z' })],
    });
    const [dayOff, ...others] = listRemedies(records, {
      taskId: 'essay',
      now: buildTime('07:00', FRIDAY),
    });
    expect(dayOff.sessions.map(formatDatedHours)).toEqual(['Sat 15 May 09:00-11:00']);
    expect(others).toEqual([
      { type: 'changeDue', due: '2027-05-18T08:00:00.000Z' },
      { type: 'reduceEstimate', estimateMin: 480 },
    ]);
  });

  it('offers to release only the hold that is in the way', () => {
    const slotOffer = [
      buildSlotOffer({ id: 'later', slots: [buildInstantRange('12:00-13:00', TUESDAY)] }),
      buildSlotOffer({ id: 'monday', slots: [buildInstantRange('12:00-15:00', MONDAY)] }),
    ];
    const records = buildRecords({
      task: [buildEssay({ due: MONDAY, hasHardDeadline: true })],
      slotOffer,
    });
    expect(listRemedies(records, { taskId: 'essay', now })).toEqual([
      { type: 'releaseHolds', offerIds: ['monday'] },
      { type: 'reduceEstimate', estimateMin: 275 },
    ]);
  });
});

describe('Schedule it', () => {
  it('proposes sessions that finish a long task a work day early', () => {
    const task = buildEssay({ due: THURSDAY });
    expect(
      proposeTaskSessions(buildRecords({ task: [task] }), { task, now }).map(formatDatedHours),
    ).toEqual(['Mon 10 May 09:00-11:00', 'Tue 11 May 09:00-11:00', 'Wed 12 May 09:00-11:00']);
  });

  it('leaves an earlier deadline the day that it needs', () => {
    const task = buildEssay({ estimateMin: 180, due: WEDNESDAY });
    const records = buildRecords({ task: [task, buildTask({ estimateMin: 480, due: MONDAY })] });
    expect(proposeTaskSessions(records, { task, now }).map(formatDatedHours)).toEqual([
      'Tue 11 May 09:00-10:30',
      'Tue 11 May 10:45-12:15',
    ]);
  });

  it('starts from the start date, and offers nothing after a hard deadline', () => {
    const task = buildTask({ startDate: FRIDAY, due: FRIDAY, hasHardDeadline: true });
    expect(proposeTaskSlots(buildRecords(), { task, now }).map(formatDatedHours)).toEqual([
      'Fri 14 May 09:00-10:00',
      'Fri 14 May 12:00-13:00',
    ]);
  });
});
