import { formatCount, type Weekday } from '@daylark/core';

import { formatWeekdays } from './week';

export const SETTINGS_TEXT = {
  title: 'Settings',
  profile: 'Profile',
  name: 'Your name',
  addName: 'Add your name',
  save: 'Save',
  daySection: 'Your day',
  workHours: 'Working hours',
  calendars: 'Calendars',
  calendarAccounts: (count: number) => (count > 0 ? formatCount(count, 'account') : 'Connect'),
  timeZone: 'Time zone',
  dateOrder: 'Dates',
  dateOrders: { dayFirst: 'Day first', monthFirst: 'Month first' },
  dateOrderHints: { dayFirst: '4/5 means 4 May', monthFirst: '4/5 means April 5' },
  clockFormat: 'Clock',
  clockFormats: { '12h': '12-hour', '24h': '24-hour' },
  workStart: 'Day starts',
  workEnd: 'Day ends',
  planTime: 'Draft my plan at',
  planSection: 'Daily plan',
  taskCap: 'Task limit',
  noTaskCap: 'Automatic',
  taskCapValue: (duration: string) => `${duration} a day`,
  taskCapHint:
    'Automatic fills about two thirds of your free time, and more when a deadline needs it. A limit is never exceeded.',
  notificationsSection: 'Notifications',
  permission: 'On this phone',
  permissionValues: { granted: 'On', denied: 'Off' },
  permissionDeniedHint: 'Allow them in your phone’s settings.',
  planNotification: 'When my plan is ready',
  planNotificationSummary: (weekdays: readonly Weekday[], time: string, isDayAhead: boolean) =>
    weekdays.length > 0
      ? `${formatWeekdays(weekdays)} at ${time}${isDayAhead ? ', for the next day' : ''}`
      : 'Off. Your plan still waits on Home.',
  remindersSection: 'Reminders',
  remindersHint: 'These apply to this phone. Daylark also has widgets for your home screen.',
  blockReminder: 'Planned blocks',
  dueReminder: 'Due times',
  reminderOff: 'Off',
  reminderOnTime: 'On time',
  reminderLead: (duration: string) => `${duration} before`,
  dueDateReminder: 'Tasks due today',
  dueDateReminderHint: 'When your day starts, for tasks with no set time',
  liveActivity: 'Live countdown',
  liveActivityHint: 'Your current block on the lock screen',
  appearanceSection: 'Appearance',
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Light', system: 'Auto' },
  dataSection: 'Your data',
  exports: {
    json: { title: 'Export everything', subtitle: 'All you’ve stored, as a JSON file' },
    ics: { title: 'Export events', subtitle: 'An .ics file for any calendar app' },
  },
  exportFailed: (cause: string) => `Nothing was exported. ${cause}`,
  exportGap: {
    title: (count: number) => `Export without ${formatCount(count, 'change')}?`,
    text: (subjects: readonly string[]) =>
      `The file won’t have what is saved only on this phone: ${subjects.join(', ')}.`,
    moreSubjects: (count: number) => `and ${count} more`,
    confirm: 'Export anyway',
  },
  accountSection: 'Account',
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    text: 'This erases your tasks, goals, plans and Daylark events for good, and signs you out everywhere. Guests with upcoming bookings get a cancellation. Events in Google, Outlook and your phone’s calendars stay there.',
    subscriptionWarning:
      'It doesn’t cancel Daylark Pro. Cancel that in your app store first, or you’ll keep being charged.',
    confirm: 'Delete everything',
    cancel: 'Keep my account',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out and lose changes?',
  signOutText: (count: number) =>
    `You have ${formatCount(count, 'change')} saved only on this phone. Stay signed in to sync first.`,
  signOutConfirm: 'Sign out anyway',
};
