import { NOTIFICATIONS_TEXT } from '@Constants/Text/notifications';
import { TASKS_TEXT } from '@Constants/Text/tasks';
import {
  type BlockReminder,
  type DueReminder,
  formatDuration,
  formatTimeRange,
  getBlockSubject,
  getDurationMin,
  getTaskProgress,
  getUser,
  type RecordSet,
  type Reminder,
  toInterval,
  toLocalDate,
} from '@daylark/core';
import { formatDue } from '@Features/Tasks/formatDue';
import { formatSessionProgress } from '@Features/Tasks/formatSessionProgress';
import type { PushMessage, ScheduledPushMessage } from '@Types/services';

import { getBlockPath, getTaskPath, HOME_PATH } from './linkPaths';

const LISTED_TITLE_COUNT = 3;

function createBlockMessage(records: RecordSet, { block, deliverAt }: BlockReminder): PushMessage {
  const user = getUser(records);
  const interval = toInterval(block);
  const timeText = [formatTimeRange(interval, user), formatSessionProgress(records, block)]
    .filter(Boolean)
    .join(' · ');
  const leadMin = getDurationMin({ start: deliverAt, end: interval.start });
  return {
    id: `block:${block.id}`,
    title: getBlockSubject(records, block).title,
    body:
      leadMin > 0
        ? NOTIFICATIONS_TEXT.blockBody(formatDuration(leadMin), timeText)
        : NOTIFICATIONS_TEXT.blockStartBody(timeText),
    path: getBlockPath(block, user.timeZone),
  };
}

function createDueMessage(records: RecordSet, reminder: DueReminder): PushMessage {
  const { due, tasks, deliverAt } = reminder;
  const user = getUser(records);
  const id = `due:${due}`;
  // Relative to the day of delivery, not of scheduling.
  const dueText = formatDue(due, toLocalDate(deliverAt, user.timeZone), user);
  if (tasks.length === 1) {
    const [task] = tasks;
    const { doneMin } = getTaskProgress(records, task, deliverAt);
    const progressText =
      task.estimateMin && doneMin > 0 && TASKS_TEXT.progress(doneMin, task.estimateMin);
    const body = [NOTIFICATIONS_TEXT.dueBody(dueText), progressText].filter(Boolean).join(' · ');
    return { id, title: task.title, body, path: getTaskPath(task.id) };
  }
  const titles = tasks.slice(0, LISTED_TITLE_COUNT).map(({ title }) => title);
  return {
    id,
    title: NOTIFICATIONS_TEXT.dueGroupTitle(tasks.length, dueText),
    body: NOTIFICATIONS_TEXT.dueGroupBody(titles, tasks.length - titles.length),
    path: HOME_PATH,
  };
}

export function toReminderMessage(records: RecordSet, reminder: Reminder): ScheduledPushMessage {
  const message =
    reminder.kind === 'block'
      ? createBlockMessage(records, reminder)
      : createDueMessage(records, reminder);
  return { ...message, deliverAt: reminder.deliverAt };
}
