import { GOAL_TEXT } from '@Constants/Text/goals';
import { formatDuration, type GoalProgress } from '@daylark/core';
import { formatCount } from '@Utils/formatCount';

/** `0h`, `45m`, `1.5h` or `1h 15m`, for a grid card or a chart label. */
export function formatCompactDuration(durationMin: number): string {
  if (durationMin > 0 && durationMin < 60) return `${Math.round(durationMin)}m`;
  return durationMin % 30 === 0 ? `${durationMin / 60}h` : formatDuration(durationMin);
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
