import { formatCount, formatDuration, truncateText } from '@daylark/core';

const MAX_TITLE_LENGTH = 32;

function formatTasks(title: string, otherCount: number): string {
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other task')}` : '';
  return `“${truncateText(title, MAX_TITLE_LENGTH)}”${others}`;
}

export const RISK_TEXT = {
  title: (title: string): string => `${truncateText(title, MAX_TITLE_LENGTH)} won’t fit`,
  lateTitle: (title: string): string =>
    `${truncateText(title, MAX_TITLE_LENGTH)} is scheduled too late`,
  unnamedTask: 'This task',
  shortfall: (remainingMin: number, availableMin: number, limit: string): string =>
    availableMin > 0
      ? `${formatDuration(remainingMin)} left, ${formatDuration(availableMin)} free ${limit}`
      : `${formatDuration(remainingMin)} left, no free time that fits ${limit}`,
  bookedLate: (due: string): string => `It’s due ${due}, and a session ends after that`,
  today: 'today',
  byEndOf: (day: string): string => `by the end of ${day}`,
  before: (time: string): string => `before ${time}`,
  makeRoom: 'Make room',
  makeRoomLabel: (title: string): string => `Make room for ${title}`,
  changeDue: 'Change due date',
  openTask: 'Open task',
  intro: 'Any one of these puts it back on track.',
  noRemedy: 'No single change is enough. Move or drop something else, or trim this task.',
  applied: 'Back on track',
  remedies: {
    replan: 'Replan today',
    replanHint: 'Other blocks make way. You see what moves first.',
    dayOff: (duration: string): string => `Use ${duration} of a day off`,
    releaseHolds: (count: number): string => `Release ${formatCount(count, 'hold')}`,
    releaseHoldsHint: 'The times that you offered can be planned again.',
    liftCap: 'Lift your task limit',
    liftCapHint: 'Turns off “Task limit” in Settings.',
    reschedule: 'Schedule it earlier',
    allowSplitting: 'Split it into sessions',
    allowSplittingHint: 'Turns off “In one sitting”.',
    clearStartDate: 'Start right away',
    clearStartDateHint: 'Clears its start date.',
    changeDue: (due: string): string => `Make it due ${due}`,
    reduceEstimate: (duration: string): string => `Trim it to ${duration}`,
  },
  eventWarning: (title: string, otherCount: number): string =>
    `With this event, ${formatTasks(title, otherCount)} can’t be finished in time.`,
} as const;
