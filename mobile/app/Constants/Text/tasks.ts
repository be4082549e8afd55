import { formatDuration, type SessionPosition } from '@daylark/core';
import { preventLineBreaks } from '@Utils/preventLineBreaks';

export const TASKS_TEXT = {
  due: (when: string): string => `Due ${when}`,
  dayAtTime: (day: string, time: string): string => `${day} at ${time}`,
  overdueSince: (when: string): string => `Overdue since ${when}`,
  wasDue: (when: string): string => `Was due ${when}`,
  scheduled: 'Scheduled',
  missed: (time: string): string => `Missed at ${time}`,
  missedOn: (day: string): string => `Missed ${day}`,
  progress: (doneMin: number, estimateMin: number): string =>
    `${formatDuration(doneMin)} of ${formatDuration(estimateMin)} done`,
  session: ({ sessionNumber, sessionCount }: SessionPosition): string =>
    `Session ${sessionNumber} of ${sessionCount}`,
  leftAfter: (minutes: number): string => `${formatDuration(minutes)} left after this`,
  sessionDone: (minutes: number): string =>
    `Session done · ${preventLineBreaks(`${formatDuration(minutes)} left`)}`,
  outlook: { onTrack: 'On track', atRisk: 'Won’t fit', overdue: 'Overdue', unknown: 'No estimate' },
  all: {
    title: 'All tasks',
    emptyTitle: 'No open tasks',
    emptyText: 'Add a task and Lark will find time for it.',
    add: 'Add a task',
  },
  markDone: (title: string): string => `Mark ${title} done`,
  move: (title: string): string => `Move ${title}`,
  markedDone: 'Marked done',
  done: 'Task done',
  undo: 'Undo',
} as const;
