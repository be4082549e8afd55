import { formatCount } from '@daylark/core';

export const PLAN_TEXT = {
  todayTitle: 'Today’s plan',
  tomorrowTitle: 'Tomorrow’s plan',
  drafting: 'Finding time for what matters…',
  regenerate: 'Regenerate',
  approveAll: 'Approve all',
  planRemainder: 'Plan the rest of the day',
  unchanged: 'Nothing changed. This is still the best fit.',
  nothingToAdd: 'Nothing changed. There’s nothing more to fit in.',
  refreshed: 'Your day moved on, so this is a fresh draft.',
  approvalRefused: 'Your day changed, so nothing was saved. Here’s a fresh draft to approve.',
  staleOffline:
    'This draft is out of date. Reconnect for a fresh one, or switch off what no longer fits.',
  needsConnection: 'A new draft needs a connection.',
  tryAgain: 'Try again',
  summary: {
    title: (blockCount: number, meetingCount: number): string =>
      meetingCount === 0
        ? `${formatCount(blockCount, 'block')}, no meetings`
        : `${formatCount(blockCount, 'block')} around ${formatCount(meetingCount, 'meeting')}`,
    draft: 'Nothing is saved until you approve.',
    approved: 'Approved and on your calendar.',
    noSelectionTitle: 'Every block is switched off',
    noSelectionText: 'Switch one on, or regenerate.',
    planned: (duration: string): string => `${duration} planned`,
    free: (duration: string): string => `${duration} stays free`,
  },
  block: {
    include: (title: string): string => `Include ${title}`,
    dismissed: 'Left out of this plan',
    completed: 'Done',
    missed: 'Missed',
    late: (due: string): string => `${due} · this ends later`,
    noDueDate: 'No due date, and there’s room',
    goalBehind: (duration: string): string => `${duration} behind this week’s goal`,
    goalSession: 'Counts toward this week’s goal',
  },
  withMissedCount: (summary: string, missedCount: number): string =>
    missedCount > 0 ? `${summary} · ${missedCount} missed` : summary,
  conflict: {
    detail: (title: string, time: string): string => `Now clashes with ${title} · ${time}`,
    keep: 'Keep it',
    move: 'Move it',
  },
  unplanned: {
    title: 'Not planned',
    noEstimate: 'How long will it take?',
    noFreeTime: (duration: string): string => `No free stretch of ${duration} is left for it.`,
    taskCap: (duration: string): string => `It would pass your ${duration} of tasks a day.`,
    notDrafted: 'There’s room for it now.',
    dismissed: 'You left it out, and its time is taken now.',
    addToPlan: 'Add to plan',
    scheduleTask: 'Schedule it',
    findTime: 'Find time',
    editTask: 'Edit task',
    editGoal: 'Edit goal',
    showMore: 'Show more',
  },
  empty: {
    offlineTitle: 'You’re offline',
    offlineText: 'Lark will draft your plan as soon as you’re connected again.',
    errorTitle: 'Couldn’t draft your plan',
    dayOver: {
      title: 'That’s it for today',
      text: 'Your working hours are over. Get a head start on tomorrow.',
      actionLabel: 'Plan tomorrow',
    },
    fullyBooked: {
      title: 'This day is fully booked',
      text: 'There’s no free time left in your working hours.',
      actionLabel: 'Plan the next day',
    },
    noItemsTitle: 'Nothing to plan yet',
    noItemsText: 'Add a task with an estimate, or a goal, and Lark will fit it into your day.',
    addItem: 'Add a task or goal',
    noBlocksTitle: 'Nothing is planned yet',
    noBlocksText: 'Each of these needs one thing from you first.',
  },
  success: {
    title: 'Your day is planned',
    saved: (blockCount: number, calendarName: string): string =>
      `${formatCount(blockCount, 'block')} added to your ${calendarName} calendar.`,
    queued: (blockCount: number): string =>
      `${formatCount(blockCount, 'block')} saved on this phone. We’ll check the times and sync once you’re connected.`,
    viewCalendar: 'View calendar',
    done: 'Done',
  },
} as const;
