import { formatCount } from '@daylark/core';

export const SCHEDULING_TEXT = {
  findTime: 'Find time',
  scheduleIt: 'Schedule it',
  consent: 'Nothing is saved until you confirm.',
  remaining: (title: string, duration: string): string => `${duration} to go for “${title}”`,
  thisWeek: 'This week',
  nextWeek: 'Next week',
  addSessions: (count: number): string =>
    count === 0 ? 'Pick a session' : `Add ${formatCount(count, 'session')}`,
  sessionsAdded: (count: number): string => `${formatCount(count, 'session')} planned`,
  noFreeTime: 'No free time that fits',
  shorterSessionsFit: 'Shorter sessions still fit this week:',
  shorterSession: (duration: string): string => `${duration} sessions`,
  usingShorterSessions: (duration: string): string =>
    `Showing ${duration} sessions, just this once.`,
  restoreSession: (duration: string): string => `Back to ${duration}`,
  nextWeekFits: 'This week is full, but next week has room.',
  bookedNextWeek: {
    title: 'Scheduled next week',
    text: 'This week is full, so the rest already has its time next week.',
  },
  nothingFits: 'Try other times of day, shorter sessions or a later deadline.',
  shortfall: (duration: string): string => `${duration} of this week’s target still has no time.`,
  targetMet: {
    title: 'This week is covered',
    text: 'Your sessions already reach the weekly target. Raise it to add more.',
  },
  pastDeadline: {
    title: 'The deadline has passed',
    text: 'Move or clear the deadline to find more time for this goal.',
  },
  misplaced: {
    banner: (count: number): string =>
      `${formatCount(count, 'session')} no longer ${count === 1 ? 'fits' : 'fit'} your times.`,
    review: 'Review',
    title: 'Move to new times?',
    cause: 'Your time zone, your hours or a goal changed after these were planned.',
    previousTime: (slot: string): string => `Was: ${slot}`,
    noSlot: 'No new time, so it’s removed',
    apply: (movedCount: number, removedCount: number): string => {
      if (movedCount === 0) return `Remove ${formatCount(removedCount, 'session')}`;
      return removedCount > 0
        ? `Move ${movedCount} and remove ${removedCount}`
        : `Move ${formatCount(movedCount, 'session')}`;
    },
    keep: 'Keep the old times',
    applied: 'Sessions updated',
  },
  ok: 'OK',
  earliestSlot: 'Your earliest free time',
  includeDaysOff: 'Include days off',
  otherTimes: 'Pick a time',
  assumedEstimate: (duration: string): string => `No estimate yet, so this takes ${duration}`,
  afterDue: 'This time is after the task is due.',
  sessions: 'Sessions',
  sessionsAfterDue: 'Not all of it fits before it’s due.',
  unplanned: (duration: string): string => `${duration} still has no time.`,
  afterDueLegend: 'After it’s due',
  afterDueLabel: (slot: string): string => `${slot}, after it’s due`,
  confirmSlot: 'Add to calendar',
  scheduled: (slot: string): string => `Scheduled: ${slot}`,
  noTaskSlot: (duration: string, dayCount: number): string =>
    `Your working hours have no ${duration} gap in the next ${dayCount} days. Try a shorter estimate.`,
} as const;
