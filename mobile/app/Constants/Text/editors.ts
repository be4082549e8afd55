import { formatCount, formatDuration, type TaskProgress } from '@daylark/core';

export const EDITOR_TEXT = {
  title: 'Title',
  board: 'Area and board',
  save: 'Save',
  delete: 'Delete',
  discardTitle: 'Discard your changes?',
  discardText: 'What you changed here hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  missingTitle: 'This is no longer here',
  missingText: 'It may have been deleted on another device.',
  goBack: 'Go back',
} as const;

export const EVENT_EDITOR_TEXT = {
  newTitle: 'New event',
  editTitle: 'Edit event',
  titlePlaceholder: 'What’s happening?',
  allDay: 'All day',
  startDate: 'Start date',
  startTime: 'Start time',
  endDate: 'End date',
  endTime: 'End time',
  calendar: 'Calendar',
  fixedCalendar: 'A synced event stays on the calendar it came from.',
  hiddenCalendar: 'This calendar is hidden, so its events don’t show in Daylark.',
  location: 'Location',
  locationPlaceholder: 'A place or a link',
  busy: 'Busy',
  busyOn: 'Nothing else gets planned at this time',
  busyAllDay: 'Takes all of the day’s free time',
  busyIgnored: (calendar: string): string =>
    `“${calendar}” doesn’t count as busy, so this time stays free`,
  busyOff: 'This time still counts as free',
  conflict: (title: string, time: string, otherCount: number): string =>
    `Overlaps “${title}” (${time})${otherCount > 0 ? ` and ${otherCount} more` : ''}`,
  saved: 'Event saved',
  delete: 'Delete event',
} as const;

export const TASK_EDITOR_TEXT = {
  newTitle: 'New task',
  editTitle: 'Edit task',
  titlePlaceholder: 'What needs doing?',
  estimate: 'Estimate',
  estimateHint: 'With an estimate, this task can join your daily plan.',
  progress: ({ doneMin, scheduledMin, remainingMin }: TaskProgress): string =>
    [
      doneMin > 0 && `${formatDuration(doneMin)} done`,
      scheduledMin > 0 && `${formatDuration(scheduledMin)} scheduled`,
      remainingMin > 0 && `${formatDuration(remainingMin)} to plan`,
    ]
      .filter(Boolean)
      .join(' · '),
  moreOptions: 'More options',
  singleSession: 'In one sitting',
  singleSessionOn: 'It waits for a gap that holds all of it.',
  singleSessionOff: 'It can be split into sessions.',
  hardDeadline: 'Hard deadline',
  hardDeadlineHint: 'Never plan it after it’s due.',
  dueDate: 'Due date',
  noDueDate: 'No due date',
  dueTime: 'Due time',
  anyTime: 'Any time',
  startDate: 'Start date',
  noStartDate: 'Right away',
  startDateHint: 'Daily plans leave it out until this day.',
  startsAfterDue: 'This task starts after it’s due.',
  goal: 'Goal',
  noGoal: 'No goal',
  notes: 'Notes',
  notesPlaceholder: 'Anything worth remembering',
  done: 'Done',
  scheduleIt: 'Schedule it',
  reschedule: 'Reschedule',
  unschedule: 'Unschedule',
  unscheduled: 'No longer scheduled',
  saved: 'Task saved',
  delete: 'Delete task',
  deleteTitle: 'Delete this task?',
  deleteText: (title: string): string =>
    `“${title}” and any time still planned for it will be removed.`,
  deleted: 'Task deleted',
} as const;

export const GOAL_EDITOR_TEXT = {
  newTitle: 'New goal',
  editTitle: 'Edit goal',
  titlePlaceholder: 'What do you want time for?',
  weeklyTarget: 'Weekly target',
  sessionLength: 'Session length',
  sessionCount: (count: number): string => `That’s ${formatCount(count, 'session')} a week.`,
  windows: 'Preferred times',
  windowNames: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' },
  windowsHint: (hours: string[]): string => `Sessions fall within ${hours.join(' or ')}.`,
  noWindowsHint: (hours: string): string => `Sessions fall within your working hours, ${hours}.`,
  deadline: 'Deadline',
  noDeadline: 'No deadline',
  status: 'Status',
  statusNames: { active: 'Active', paused: 'Paused', done: 'Finished' },
  statusHints: {
    active: 'Your daily plans make time for it.',
    paused: 'Left out of daily plans. Scheduled sessions stay.',
    done: 'Upcoming sessions become free time again.',
  },
  saved: 'Goal saved',
  delete: 'Delete goal',
  deleteTitle: 'Delete this goal?',
  deleteText: (title: string): string =>
    `“${title}” and its upcoming sessions will be removed. Past sessions stay on your calendar.`,
  deleted: 'Goal deleted',
} as const;
