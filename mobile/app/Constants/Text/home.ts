import { formatCount, type PlanProgress } from '@daylark/core';
import { preventLineBreaks } from '@Utils/preventLineBreaks';

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const HOME_TEXT = {
  title: 'Daylark',
  settings: 'Settings',
  darkTheme: 'Dark theme',
  today: 'Today',
  quickAdd: 'Quick add',
  freeTime: {
    ringLabel: (freeMin: number, totalMin: number): string =>
      `${formatCount(freeMin, 'free minute')} left today, out of ${totalMin}`,
    ringCaption: (total: string): string => `free of ${preventLineBreaks(total)}`,
    longestStretch: 'Longest free stretch',
    restOfToday: 'The rest of today',
    fullyBooked: 'Fully booked',
    dayOver: 'That’s it for today',
    freeNextDay: (duration: string, day: string): string => `${duration} free ${day}`,
    bookedNextDay: (day: string): string => `${capitalize(day)} is full`,
    sendOpenTimes: 'Send open times',
  },
  plan: {
    today: { draft: 'Today’s plan', start: 'Plan my day' },
    tomorrow: 'tomorrow',
    nextDay: (day: string): { draft: string; start: string } => ({
      draft: `${capitalize(day)}’s plan`,
      start: `Plan ${day}`,
    }),
    draftSummary: (blockCount: number, duration: string): string =>
      `${formatCount(blockCount, 'block')} · ${duration} · ready ${preventLineBreaks('to review')}`,
    approvedSummary: ({ doneCount, itemCount, missedCount }: PlanProgress): string => {
      const progress = `${doneCount} of ${formatCount(itemCount, 'block')} done`;
      return missedCount > 0 ? `${progress} · ${missedCount} missed` : `Approved · ${progress}`;
    },
    invitation: 'Fit tasks and goals around meetings',
  },
  agenda: {
    now: 'Now',
    upNext: 'Up next',
    startsIn: (duration: string): string => `in ${duration}`,
    remaining: (duration: string): string => `${duration} left`,
    markDone: 'Mark done',
    markedDone: 'Marked done',
    emptyTitle: 'Nothing coming up',
    emptyText: 'No more events to show through tomorrow.',
    addEvent: 'Add an event',
  },
  session: {
    question: 'Did this session happen?',
    confirm: 'Mark done',
    skip: 'Skipped it',
    skipped: 'Session skipped',
  },
  tasks: {
    title: 'Still open',
    count: (taskCount: number): string => formatCount(taskCount, 'task'),
    emptyTitle: 'Nothing due today',
    emptyText: 'Add a task and Lark will find time for it.',
    add: 'Add a task',
  },
  timeZone: {
    title: (deviceZone: string): string => `Your phone is on ${deviceZone} time`,
    text: (deviceTime: string, userZone: string, userTime: string): string =>
      `It’s ${deviceTime} here. Daylark plans in ${userZone} time (${userTime}).`,
    accept: 'Switch',
    acceptLabel: (zone: string): string => `Switch to ${zone} time`,
    decline: 'Not now',
    switched: (zone: string): string => `Now planning in ${zone} time`,
  },
} as const;
