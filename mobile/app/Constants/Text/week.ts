import { formatWeekday, type Weekday, WEEKDAYS } from '@daylark/core';

/** `Every day`, a run such as `Mon–Fri` or `Sun–Thu`, or a list such as `Tue, Thu`. */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  if (weekdays.length === WEEKDAYS.length) return 'Every day';
  const run = WEEKDAYS.map((_, index) =>
    [...WEEKDAYS, ...WEEKDAYS].slice(index, index + weekdays.length),
  ).find((days) => days.every((day) => weekdays.includes(day)));
  const names = (run ?? WEEKDAYS.filter((day) => weekdays.includes(day))).map(formatWeekday);
  return run && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export const HOURS_TEXT = {
  formatTitle: (weekday: string) => `${weekday} hours`,
  start: 'From',
  end: 'Until',
  overnight: 'The next day',
  add: 'Add more hours',
  formatRemoveLabel: (range: string) => `Remove ${range}`,
  copy: 'Use on all available days',
} as const;

export const WEEK_TEXT = {
  days: 'Work days',
  dayOff: 'Day off',
  break: 'Daily break',
  breakHint: 'Kept clear, such as for lunch',
  breakStart: 'Break starts',
  breakEnd: 'Break ends',
  errors: {
    workDays: 'Choose at least one work day.',
    breakHours: 'Choose a break inside your working hours.',
  },
  formatUnsaved: (error: string) => `Not saved yet. ${error}`,
  planOtherTasks: 'Plan other tasks',
  dayOffPlan: 'It’s your day off, so this holds only goals and what’s due.',
} as const;

export const AWAY_TEXT = {
  question: 'Are you away?',
  yes: 'I’m away',
  no: 'No',
  switchHint: 'Makes these days busy in Daylark only',
  busyHint: 'This event already takes these days',
  allDay: 'All day',
  away: 'Away',
} as const;
