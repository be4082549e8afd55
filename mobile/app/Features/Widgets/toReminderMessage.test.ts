import { DEFAULT_REMINDER_SETTINGS, listReminders } from '@daylark/core';

import {
  buildBlock,
  buildGoal,
  buildRecords,
  buildTask,
  buildTime,
} from '../../../../core/test/builders';
import { toReminderMessage } from './toReminderMessage';

function listMessages(recordLists, settings = DEFAULT_REMINDER_SETTINGS) {
  const records = buildRecords(recordLists);
  return listReminders(records, { now: buildTime('08:00'), settings }).map((reminder) =>
    toReminderMessage(records, reminder),
  );
}

test.each([
  [5, 'Starts in 5 min · 10:00–11:00'],
  [0, 'Starts now · 10:00–11:00'],
])('a goal’s block with a lead of %i minutes reads "%s"', (blockLeadMin, body) => {
  const goal = buildGoal();
  const recordLists = { goal: [goal], block: [buildBlock({ goalId: goal.id })] };
  expect(listMessages(recordLists, { ...DEFAULT_REMINDER_SETTINGS, blockLeadMin })).toMatchObject([
    { title: 'Run', body, path: `goal-progress?goalId=${goal.id}` },
  ]);
});

test('a due time is worded for the day of delivery', () => {
  const task = ['2027-05-13T16:00:00.000Z', '2027-05-13T23:15:00.000Z'].map((due) =>
    buildTask({ due }),
  );
  expect(listMessages({ task }).map(({ body }) => body)).toEqual([
    'Due today at 17:00',
    'Due tomorrow at 00:15',
  ]);
});

test('a group of due tasks lists three titles and opens Home', () => {
  const task = ['A', 'B', 'C', 'D', 'E'].map((title) => buildTask({ title, due: '2027-05-12' }));
  expect(listMessages({ task })).toMatchObject([
    { title: '5 tasks due today', body: 'A, B, C and 2 more', path: '' },
  ]);
});

test('a session’s reminder says what is left of its task', () => {
  const task = buildTask({ estimateMin: 240 });
  expect(listMessages({ task: [task], block: [buildBlock({ taskId: task.id })] })).toMatchObject([
    { body: 'Starts in 5 min · 10:00–11:00 · Session 1 of 4 · 3h left after this' },
  ]);
});
