import { randomUUID } from 'node:crypto';

import {
  addDays,
  DAY_MS,
  type EditFields,
  getDefaultBoard,
  getUser,
  getWeekday,
  listDates,
  type LocalDate,
  MINUTE_MS,
  toLocalDate,
  type Weekday,
} from '@daylark/core';

import type { SampleContext } from './sampleContext.ts';
import type { SampleTimes } from './sampleEvents.ts';

const HISTORY_DAY_COUNT = 21;

type BoardIds = Record<
  'inbox' | 'friends' | 'launch' | 'team' | 'statistics' | 'spanish' | 'fitness',
  string
>;

type SessionPattern = { weekdays: Weekday[]; times: SampleTimes; futureDayCount: number };

function addBoards(context: SampleContext): BoardIds {
  const inbox = getDefaultBoard(context.records);
  context.addEdit('updateArea', { color: '#FFA3C7' }, { id: inbox.areaId });
  const workId = context.addEdit('createArea', { name: 'Work', icon: 'work', color: '#6FC6FF' });
  const schoolId = context.addEdit('createArea', {
    name: 'School',
    icon: 'school',
    color: '#D5B0FF',
  });
  const healthId = context.addEdit('createArea', {
    name: 'Health',
    icon: 'health',
    color: '#5BE3A5',
  });
  const addBoard = (areaId: string, name: string): string =>
    context.addEdit('createBoard', { areaId, name });
  return {
    inbox: inbox.id,
    friends: addBoard(inbox.areaId, 'Friends and family'),
    launch: addBoard(workId, 'App launch'),
    team: addBoard(workId, 'Team'),
    statistics: addBoard(schoolId, 'Statistics'),
    spanish: addBoard(schoolId, 'Spanish'),
    fitness: addBoard(healthId, 'Fitness'),
  };
}

/** Schedules a block as of its start if that has passed, and marks it done if it has ended. */
function addBlock(
  context: SampleContext,
  subject: { taskId: string } | { goalId: string },
  date: LocalDate,
  times: SampleTimes,
): void {
  const id = randomUUID();
  const start = context.getInstant(date, times[0]);
  const end = context.getInstant(date, times[1]);
  const now = Math.min(context.now, Date.parse(start));
  context.addEdit('scheduleBlocks', { ...subject, blocks: [{ id, start, end }] }, { id, now });
  if (Date.parse(end) > context.now) return;
  context.addEdit('updateBlock', { status: 'completed' }, { id, now: Date.parse(end) });
}

function addGoals(context: SampleContext, boardIds: BoardIds): void {
  function addGoal(fields: EditFields<'createGoal'>, pattern: SessionPattern): void {
    const firstDate = context.getDate(-HISTORY_DAY_COUNT);
    const now = Date.parse(context.getInstant(firstDate, '07:00'));
    const goalId = context.addEdit('createGoal', fields, { now });
    for (const date of listDates(firstDate, HISTORY_DAY_COUNT + pattern.futureDayCount)) {
      if (pattern.weekdays.includes(getWeekday(date))) {
        addBlock(context, { goalId }, date, pattern.times);
      }
    }
  }

  // Two sessions a week leave this goal behind its target, so every plan proposes one.
  addGoal(
    {
      title: 'Run',
      boardId: boardIds.fitness,
      weeklyTargetMin: 180,
      sessionMin: 60,
      windows: ['afternoon', 'evening'],
    },
    { weekdays: ['mon', 'thu'], times: ['08:00', '09:00'], futureDayCount: 0 },
  );
  addGoal(
    {
      title: 'Spanish practice',
      boardId: boardIds.spanish,
      weeklyTargetMin: 90,
      sessionMin: 30,
      windows: ['evening'],
    },
    { weekdays: ['mon', 'wed', 'thu'], times: ['20:15', '20:45'], futureDayCount: 7 },
  );
  addGoal(
    {
      title: 'Read a novel',
      boardId: boardIds.inbox,
      weeklyTargetMin: 90,
      sessionMin: 45,
      windows: ['evening'],
    },
    { weekdays: ['tue', 'sun'], times: ['20:15', '21:00'], futureDayCount: 7 },
  );
}

function addTasks(context: SampleContext, boardIds: BoardIds): void {
  const today = toLocalDate(context.now, getUser(context.records).timeZone);
  const isMorning = context.now < Date.parse(context.getInstant(context.planDate, '12:00'));
  const eveningDue = context.getInstant(context.planDate, isMorning ? '18:00' : '23:59');

  function addTask(
    board: keyof BoardIds,
    title: string,
    fields: Partial<EditFields<'createTask'>> = {},
  ): string {
    // Distinct creation times give the tasks the same order in every sample account.
    const now = context.now - 7 * DAY_MS + context.records.task.size * MINUTE_MS;
    return context.addEdit('createTask', { ...fields, title, boardId: boardIds[board] }, { now });
  }

  /** `startDate` keeps the task out of the pending plan. */
  function addUpcomingTask(
    board: keyof BoardIds,
    title: string,
    estimateMin: number,
    dueOffset: number,
  ): string {
    const dates = { due: context.getDate(dueOffset), startDate: context.getDate(dueOffset - 2) };
    return addTask(board, title, { estimateMin, ...dates });
  }

  function scheduleTask(taskId: string, dayOffset: number): void {
    addBlock(context, { taskId }, context.getDate(dayOffset), ['16:00', '17:00']);
  }

  addTask('launch', 'Send the budget draft', {
    due: addDays(today, -1),
    estimateMin: 45,
    notes: 'Add the research costs, then send it to Priya.',
  });
  addTask('statistics', 'Statistics problem set', {
    due: eveningDue,
    estimateMin: 90,
    notes: 'Chapter 6, questions 1 to 12.',
  });
  addTask('inbox', 'Renew passport', { due: today });
  addTask('friends', 'Plan a weekend by the sea');
  const runGoal = [...context.records.goal.values()].find(({ title }) => title === 'Run');
  addTask('fitness', 'Buy new running shoes', { goalId: runGoal?.id });
  addUpcomingTask('friends', 'Print photos for Mum', 30, 3);
  addUpcomingTask('launch', 'Write the release notes', 60, 4);
  addUpcomingTask('fitness', 'Book a physio check', 15, 6);
  addUpcomingTask('statistics', 'Outline the term paper', 120, 9);
  scheduleTask(addUpcomingTask('team', 'Prepare the workshop slides', 60, 5), 3);
  scheduleTask(addTask('statistics', 'Read chapter 6', { estimateMin: 60 }), -2);
  scheduleTask(addTask('launch', 'Review the onboarding copy', { estimateMin: 60 }), -4);
  scheduleTask(addTask('team', 'Write interview feedback', { estimateMin: 60 }), -5);
}

export function seedLife(context: SampleContext): void {
  const boardIds = addBoards(context);
  addGoals(context, boardIds);
  addTasks(context, boardIds);
}
