export const TASKS_TEXT = {
  due: (when: string): string => `Due ${when}`,
  dayAtTime: (day: string, time: string): string => `${day} at ${time}`,
  overdueSince: (when: string): string => `Overdue since ${when}`,
  wasDue: (when: string): string => `Was due ${when}`,
  scheduled: 'Scheduled',
  missed: (time: string): string => `Missed at ${time}`,
  markDone: (title: string): string => `Mark ${title} done`,
  move: (title: string): string => `Move ${title}`,
  done: 'Task done',
  undo: 'Undo',
} as const;
