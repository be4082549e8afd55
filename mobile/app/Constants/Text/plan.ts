import { formatCount, truncateText } from '@daylark/core';

export const PLAN_TEXT = {
  todayTitle: 'Today’s plan',
  tomorrowTitle: 'Tomorrow’s plan',
  drafting: 'Finding time for what matters…',
  regenerate: 'Regenerate',
  approveAll: 'Approve all',
  planRemainder: 'Plan the rest of the day',
  unchanged: 'Nothing changed. This is still the best fit.',
  planTomorrow: 'Plan tomorrow',
  planNextDay: 'Plan the next work day',
  nothingAdded: {
    noFreeTime: 'No room left for the rest.',
    taskCap: 'The rest would pass your task limit.',
    noEstimate: 'The rest needs an estimate. Add one under “Not planned”.',
    dismissed: 'You left the rest out. Find it a time under “Not planned”.',
    noItems: 'Nothing changed. There’s nothing more to fit in.',
  },
  refreshed: 'Your day moved on, so this is a fresh draft.',
  approvalRefused: 'Your day changed, so nothing was saved. Here’s a fresh draft to approve.',
  notSaved: 'Your day changed, so nothing was saved.',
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
    undeliveredSubject: 'Approved and',
    missed: (blockCount: number): string =>
      `${formatCount(blockCount, 'block')} passed unfinished.`,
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
    stale: 'No longer fits',
    late: (due: string): string => `${due} · this ends later`,
    noDueDate: 'No due date, and there’s room',
    goalBehind: (duration: string): string => `${duration} behind this week’s goal`,
    goalSession: 'Counts toward this week’s goal',
  },
  conflict: {
    detail: (title: string, time: string): string =>
      `Now clashes with ${truncateText(title, 24)} · ${time}`,
    keep: 'Keep it',
    move: 'Move it',
    moveTitle: 'Move to a free time',
    previousTime: (slot: string): string => `Was: ${slot}`,
    confirmMove: 'Move it here',
    noSlot: (duration: string): string =>
      `Lark found no free stretch of ${duration} to move it to.`,
    pickTime: 'Pick a time yourself',
  },
  unplanned: {
    title: 'Not planned',
    noEstimate: 'How long will it take?',
    noFreeTime: (duration: string): string => `No free stretch of ${duration} is left for it.`,
    taskCap: (duration: string): string => `It would pass your ${duration} of tasks a day.`,
    notDrafted: 'There’s room for it now.',
    dismissed: 'You left it out of this plan.',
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
    },
    fullyBooked: {
      title: 'This day is fully booked',
      text: 'There’s no free time left in your working hours.',
    },
    noFit: {
      title: 'Nothing fits this day',
      text: 'Its free stretches are too short for what’s left.',
    },
    noItemsTitle: 'Nothing to plan yet',
    noItemsText: 'Add a task with an estimate, or a goal, and Lark will fit it into your day.',
    addItem: 'Add a task or goal',
    noBlocksTitle: 'Nothing is planned yet',
    noBlocksText: 'Each of these needs one thing from you first.',
  },
  success: {
    title: 'Your day is planned',
    subject: (blockCount: number): string => formatCount(blockCount, 'block'),
    viewCalendar: 'View calendar',
    done: 'Done',
  },
} as const;
