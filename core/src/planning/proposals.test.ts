import { describe, expect, it } from 'vitest';

import {
  buildBlock,
  buildEvent,
  buildGoal,
  buildInstantRange,
  buildRecords,
  buildTask,
  buildTime,
} from '../../test/builders.ts';
import { formatDatedHours } from '../../test/formatIntervals.ts';
import {
  proposeBlockSlots,
  proposeGoalSessions,
  proposeTaskSessions,
  proposeTaskSlots,
} from './index.ts';

const SUNDAY_AFTERNOON = buildTime('16:15', '2027-05-16');

describe('proposeGoalSessions', () => {
  function proposeSessions(fields, { now = buildTime('07:00'), block = [] } = {}) {
    const goal = buildGoal({ id: 'run', ...fields });
    const proposal = proposeGoalSessions(buildRecords({ block }), { goal, now });
    return { ...proposal, lines: proposal.sessions.map(formatDatedHours) };
  }

  it("leaves a day between sessions, at the earliest slot in the goal's window", () => {
    const { lines } = proposeSessions({ windows: ['evening'] });
    expect(lines).toEqual(['Tue 11 May 17:00-18:00', 'Thu 13 May 17:00-18:00']);
  });

  it('joins adjacent windows', () => {
    const fields = { windows: ['afternoon', 'morning'], weeklyTargetMin: 60 };
    const { lines } = proposeSessions(fields, { now: buildTime('11:20') });
    expect(lines).toEqual(['Tue 11 May 11:30-12:30']);
  });

  it('subtracts approved minutes and prefers a day with no session', () => {
    const { lines } = proposeSessions({}, { block: [buildBlock({ goalId: 'run' })] });
    expect(lines).toEqual(['Thu 13 May 09:00-10:00']);
  });

  it('uses a day again only when the days before the deadline run out', () => {
    const { lines } = proposeSessions({ weeklyTargetMin: 180, deadline: '2027-05-12' });
    expect(lines).toEqual([
      'Tue 11 May 09:00-10:00',
      'Tue 11 May 10:15-11:15',
      'Wed 12 May 09:00-10:00',
    ]);
  });

  it('reports the overflow as booked once next week holds it', () => {
    const block = [
      buildBlock({ goalId: 'run', ...buildInstantRange('09:00-10:00', '2027-05-17') }),
    ];
    const options = { now: SUNDAY_AFTERNOON, block };
    expect(proposeSessions({ weeklyTargetMin: 60 }, options)).toMatchObject({
      outcome: 'bookedNextWeek',
      lines: [],
    });
    expect(proposeSessions({}, options)).toMatchObject({ outcome: 'noFreeTime', shortfallMin: 0 });
  });

  it('offers next week and shorter sessions when nothing fits this week', () => {
    expect(proposeSessions({}, { now: buildTime('16:15', '2027-05-14') })).toMatchObject({
      outcome: 'noFreeTime',
      lines: ['Mon 17 May 09:00-10:00', 'Wed 19 May 09:00-10:00'],
      sessions: [{ isNextWeek: true }, { isNextWeek: true }],
      shorterSessionMins: [45, 30, 15],
    });
  });

  it('does not propose a confirmed overflow again', () => {
    const block = [
      buildBlock({ goalId: 'run', ...buildInstantRange('09:00-11:00', '2027-05-17') }),
    ];
    expect(proposeSessions({}, { now: SUNDAY_AFTERNOON, block }).lines).toEqual([]);
  });

  it.each([
    ['targetMet', { weeklyTargetMin: 60 }],
    ['pastDeadline', { deadline: '2027-05-10' }],
  ])('proposes nothing with the outcome %s', (outcome, fields) => {
    const proposal = proposeSessions(fields, { block: [buildBlock({ goalId: 'run' })] });
    expect(proposal).toMatchObject({ outcome, sessions: [] });
  });
});

describe('proposeTaskSlots', () => {
  const task = buildTask({ due: '2027-05-11' });
  const now = buildTime('09:05');

  it('proposes the earliest slot, then alternatives, and flags those after the due date', () => {
    const slots = proposeTaskSlots(buildRecords({ event: [buildEvent()] }), { task, now });
    expect(slots.slice(0, 3).map((slot) => [formatDatedHours(slot), slot.isAfterDue])).toEqual([
      ['Tue 11 May 11:15-12:15', false],
      ['Tue 11 May 14:15-15:15', false],
      ['Wed 12 May 09:00-10:00', true],
    ]);
  });

  it.each([
    ['2027-05-24', 2],
    ['2027-05-25', 0],
  ])('searches 14 days: busy until %s leaves %i slots', (end, slotCount) => {
    const records = buildRecords({
      event: [buildEvent({ allDay: true, start: '2027-04-01', end })],
    });
    expect(proposeTaskSlots(records, { task, now })).toHaveLength(slotCount);
  });
});

describe('proposeBlockSlots', () => {
  function listSlotLines(hours, meetingHours, subject, lists) {
    const event = buildEvent(buildInstantRange(hours));
    const block = buildBlock({ ...subject, ...buildInstantRange(hours), eventId: event.id });
    const meeting = buildEvent(buildInstantRange(meetingHours));
    const records = buildRecords({ ...lists, block: [block], event: [event, meeting] });
    return proposeBlockSlots(records, { block, now: buildTime('08:00') }).map(formatDatedHours);
  }

  it('keeps the length of the block, and counts its own time as free', () => {
    const task = [buildTask({ id: 'a', estimateMin: 30 })];
    const [firstLine] = listSlotLines('09:00-12:00', '09:00-09:15', { taskId: 'a' }, { task });
    expect(firstLine).toBe('Tue 11 May 09:30-12:30');
  });

  it('keeps a session inside the windows and the deadline of its goal', () => {
    const goal = [buildGoal({ id: 'run', windows: ['evening'], deadline: '2027-05-12' })];
    expect(listSlotLines('17:00-18:00', '17:00-19:00', { goalId: 'run' }, { goal })).toEqual([
      'Tue 11 May 19:15-20:15',
      'Wed 12 May 17:00-18:00',
      'Wed 12 May 20:00-21:00',
    ]);
  });
});

describe.each([
  [false, []],
  [true, ['Sat', 'Sun']],
])('with includesDaysOff %s', (includesDaysOff, expectedDays) => {
  const task = buildTask({ estimateMin: 600, due: '2027-05-19' });
  const records = buildRecords({
    user: { workDays: ['mon', 'tue', 'wed', 'thu', 'fri'] },
    task: [task],
  });
  const options = { now: buildTime('07:00'), includesDaysOff };
  const listDaysOff = (slots) =>
    [...new Set(slots.map((slot) => formatDatedHours(slot).slice(0, 3)))].filter((day) =>
      day.startsWith('S'),
    );

  it.each([
    ['Schedule it', () => proposeTaskSlots(records, { ...options, task: buildTask() })],
    ['Schedule it for a long task', () => proposeTaskSessions(records, { ...options, task })],
    ['Move it', () => proposeBlockSlots(records, { ...options, block: buildBlock() })],
  ])(`%s proposes the days off [${expectedDays}]`, (_name, proposeSlots) => {
    expect(listDaysOff(proposeSlots())).toEqual(expectedDays);
  });
});

it('leaves another deadline its work days when one task may use days off', () => {
  const task = buildTask({ estimateMin: 240, due: '2027-05-18' });
  const records = buildRecords({
    user: { workDays: ['mon', 'tue', 'wed', 'thu', 'fri'], dailyTaskCapMin: 240 },
    task: [task, buildTask({ estimateMin: 480, due: '2027-05-17' })],
  });
  const options = { task, now: buildTime('07:00', '2027-05-14'), includesDaysOff: true };
  const days = proposeTaskSessions(records, options).map((slot) =>
    formatDatedHours(slot).slice(0, 3),
  );
  expect(new Set(days)).toEqual(new Set(['Sat', 'Sun', 'Tue']));
});
