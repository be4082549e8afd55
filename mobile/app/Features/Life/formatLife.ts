import { GOAL_TEXT } from '@Constants/Text/goals';
import { formatCount, formatDuration, type GoalProgress } from '@daylark/core';
import { preventLineBreaks } from '@Utils/preventLineBreaks';

/** `formatDuration` on one line, with `0h` for zero: for a progress figure or a chart label. */
export function formatCompactDuration(durationMin: number): string {
  return durationMin === 0 ? '0h' : preventLineBreaks(formatDuration(durationMin));
}

export function formatProgressLabel({ doneMin, scheduledMin }: GoalProgress): string {
  return GOAL_TEXT.progressLabel(formatDuration(doneMin), formatDuration(scheduledMin));
}

/** `2 boards, 7 tasks and 1 goal`. Counts of zero are omitted, so the result may be empty. */
export function formatCounts(countsByNoun: Record<string, number>): string {
  const parts = Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ');
}
