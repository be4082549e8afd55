import { formatCount, formatDuration } from '@daylark/core';

export const CALENDAR_TEXT = {
  accounts: 'Calendars',
  pickDate: 'Pick a date',
  add: 'Add an event or a block',
  today: 'Today',
  goToToday: 'Go to today',
  viewSwitcher: 'Calendar view',
  views: { day: 'Day', threeDay: '3-day', week: 'Week', month: 'Month', agenda: 'Agenda' },
  stepUnits: { day: 'day', threeDay: '3 days', week: 'week', month: 'month', agenda: 'week' },
  previous: (unit: string): string => `Previous ${unit}`,
  next: (unit: string): string => `Next ${unit}`,
  thisWeek: 'This week',
  thisMonth: 'This month',
  eventCount: (count: number): string => (count === 0 ? 'No events' : formatCount(count, 'event')),
  freeTime: (duration: string): string => `${duration} free`,
  /** `45m`, `3h` or `3h05`. */
  shortDuration: (durationMin: number): string =>
    formatDuration(durationMin)
      .replace(/ (\d+)m$/, (_, minutes: string) => minutes.padStart(2, '0'))
      .replace(' min', 'm'),
  fullyBooked: 'Full',
  emptyTitles: {
    day: 'Nothing on this day',
    threeDay: 'Nothing on these days',
    week: 'Nothing in this week',
  },
  emptyText: 'Press and hold a time, or tap +, to add an event or a block.',
  hidden: {
    title: 'Events are hidden',
    text: 'To see them, open Calendars at the top left and show their calendar.',
  },
  due: 'Due',
  dueTask: (title: string): string => `Due: ${title}`,
  dueCount: (count: number): string => `${count} due`,
  agenda: {
    emptyDay: 'Nothing planned',
    until: 'Until',
    emptyTitle: 'Nothing coming up',
    emptyText: 'Add an event, or connect a calendar to see everything in one list.',
    emptyAction: 'Add something',
    end: 'That’s everything for the next 12 months.',
  },
  create: {
    title: 'Add to your calendar',
    date: 'Date',
    time: 'Time',
    event: 'New event',
    preview: 'New',
    blockHeading: 'Or block this time',
    search: 'Find a task or goal',
    searchPlaceholder: 'Type part of its name',
    task: 'Task',
    goal: 'Goal',
    shortened: (duration: string, fullDuration: string): string =>
      `${duration} of ${fullDuration} fits`,
    noSubjects: 'Add a task or a goal in Life, and you can block time for it here.',
    noMatches: 'No open task or goal has that name.',
    past: 'This time has passed. Pick a later one to block time for a task or a goal.',
    noFreeTime: 'The rest of this day is taken. Pick another time to add a block.',
  },
} as const;
