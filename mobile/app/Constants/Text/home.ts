import { formatCount, type PlanProgress } from '@daylark/core';
import { preventLineBreaks } from '@Utils/preventLineBreaks';

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const HOME_TEXT = {
  settings: 'Settings',
  quickAdd: 'Quick add',
  freeTime: {
    ringLabel: (freeMin: number, totalMin: number): string =>
      `${formatCount(freeMin, 'free minute')} left today, out of ${totalMin}`,
    ringCaption: (total: string): string => `free of ${preventLineBreaks(total)}`,
    longestStretch: 'Longest free stretch',
    restOfToday: 'The rest of today',
    fullyBooked: 'Fully booked',
    away: 'You’re away',
    noSlot: 'No free half hour left',
    awayNextDay: (day: string): string => `Away ${day}`,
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
    approvedSummary: ({ doneCount, blockCount, missedCount }: PlanProgress): string => {
      const progress = `${doneCount} of ${formatCount(blockCount, 'block')} done`;
      return missedCount > 0 ? `${progress} · ${missedCount} missed` : `Approved · ${progress}`;
    },
    invitation: 'Fit tasks and goals around your events',
  },
  agenda: {
    now: 'Now',
    upNext: 'Up next',
    startsIn: (duration: string): string => `in ${duration}`,
    remaining: (duration: string): string => `${duration} left`,
    markDone: 'Mark done',
    markSessionDone: (title: string): string => `Mark this session of ${title} done`,
    restOfToday: 'Rest of today',
    replan: 'Replan',
    gap: (duration: string): string => `${duration} free`,
    nothingElse: 'Nothing else on your calendar today.',
  },
  session: {
    question: 'Did this session happen?',
    confirm: 'Mark done',
    skip: 'Skipped it',
    skipped: 'Session skipped',
    lastQuestion: 'Did you finish?',
    finished: 'Finished',
    needsMoreTime: 'Needs more time',
    notStarted: 'Didn’t get to it',
    moreTimeTitle: 'How much longer?',
    timeAdded: (duration: string): string => `${duration} more to plan`,
  },
  tasks: {
    title: 'Due soon',
    seeAll: 'See all',
    seeAllLabel: 'See all tasks',
    emptyTitle: 'Nothing due in the next 7 days',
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
